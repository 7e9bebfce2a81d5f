"""The names in which CalDAV (RFC 4791) and CardDAV (RFC 6352) differ."""

from dataclasses import dataclass

CALDAV = "{urn:ietf:params:xml:ns:caldav}"
CARDDAV = "{urn:ietf:params:xml:ns:carddav}"


@dataclass(frozen=True)
class Dialect:
    home_set_tag: str
    collection_tag: str
    multiget_tag: str
    data_tag: str
    content_type: str


DIALECTS = {
    "caldav": Dialect(
        home_set_tag=f"{CALDAV}calendar-home-set",
        collection_tag=f"{CALDAV}calendar",
        multiget_tag=f"{CALDAV}calendar-multiget",
        data_tag=f"{CALDAV}calendar-data",
        content_type="text/calendar; charset=utf-8",
    ),
    "carddav": Dialect(
        home_set_tag=f"{CARDDAV}addressbook-home-set",
        collection_tag=f"{CARDDAV}addressbook",
        multiget_tag=f"{CARDDAV}addressbook-multiget",
        data_tag=f"{CARDDAV}address-data",
        content_type="text/vcard; charset=utf-8",
    ),
}
