"""Lists the calendars, task lists and address books of an account."""

import re
from contextlib import suppress
from urllib.parse import urlsplit

from kithmail.errors import NotFoundError, OperationRefusedError
from kithmail.gateway.dav.dialects import CALDAV, DIALECTS
from kithmail.gateway.dav.multistatus import RESOURCE_TYPE, Resource, fetch_properties
from kithmail.gateway.dav.session import DavSession
from kithmail.gateway.dav.urls import get_object_name
from kithmail.records.collections import Collection, ObjectKind
from kithmail.records.gateway import VerifiedDavLogin

DISPLAY_NAME = "{DAV:}displayname"
PRIVILEGES = "{DAV:}current-user-privilege-set"
COMPONENTS = f"{CALDAV}supported-calendar-component-set"
COLOR = "{http://apple.com/ns/ical/}calendar-color"

KINDS_BY_COMPONENT: dict[str, ObjectKind] = {"VEVENT": "event", "VTODO": "task"}
WRITE_PRIVILEGES = ("{DAV:}all", "{DAV:}write", "{DAV:}write-content")


def read_calendar_kinds(resource: Resource) -> list[ObjectKind]:
    names = {
        element.get("name", "").upper() for element in resource.find_elements(COMPONENTS, f"{CALDAV}comp")
    }
    # RFC 4791 section 5.2.3: a calendar without the property accepts every component.
    return [kind for name, kind in KINDS_BY_COMPONENT.items() if name in names or not names]


def read_color(resource: Resource) -> str | None:
    # Apple's clients append an alpha channel.
    match = re.match(r"#[0-9A-F]{6}", resource.get_text(COLOR).upper())
    return match[0] if match else None


def is_read_only(resource: Resource) -> bool:
    is_writable = any(resource.find_elements(PRIVILEGES, privilege) for privilege in WRITE_PRIVILEGES)
    return PRIVILEGES in resource.properties and not is_writable


def detect_server_scheduling(session: DavSession, home_url: str) -> bool:
    try:
        # RFC 6638 section 2.
        return "calendar-auto-schedule" in session.options(home_url).headers.get("DAV", "")
    except (NotFoundError, OperationRefusedError):
        return False


def list_collections(session: DavSession, login: VerifiedDavLogin) -> list[Collection]:
    collections = {collection.id: collection for collection in list_home_set(session, login.url, login.type)}
    for home_url in login.additional_home_urls:
        # Access to a shared home set can be withdrawn.
        with suppress(NotFoundError, OperationRefusedError):
            for collection in list_home_set(session, home_url, login.type):
                collections.setdefault(collection.id, collection)
    return list(collections.values())


def list_home_set(session: DavSession, home_url: str, service: str) -> list[Collection]:
    property_tags = [RESOURCE_TYPE, DISPLAY_NAME, PRIVILEGES, COMPONENTS, COLOR]
    resources = fetch_properties(session, home_url, property_tags, depth=1).resources
    is_caldav = service == "caldav"
    has_server_scheduling = is_caldav and detect_server_scheduling(session, home_url)
    collections = [
        Collection(
            id=urlsplit(resource.url).path,
            name=resource.get_text(DISPLAY_NAME) or get_object_name(resource.url.rstrip("/")),
            kinds=read_calendar_kinds(resource) if is_caldav else ["contact"],
            color=read_color(resource),
            is_read_only=is_read_only(resource),
            has_server_scheduling=has_server_scheduling,
        )
        for resource in resources
        if resource.has_type(DIALECTS[service].collection_tag)
    ]
    return [collection for collection in collections if collection.kinds]
