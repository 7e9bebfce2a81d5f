"""Creates, changes and deletes calendar collections, which hold events or tasks."""

from contextlib import suppress
from urllib.parse import urlsplit
from xml.etree.ElementTree import Element, SubElement, tostring

from kithmail.errors import NotFoundError, OperationRefusedError
from kithmail.gateway.dav.collections import COLOR, COMPONENTS, DISPLAY_NAME, KINDS_BY_COMPONENT
from kithmail.gateway.dav.dialects import CALDAV, DIALECTS
from kithmail.gateway.dav.multistatus import RESOURCE_TYPE, XML_CONTENT_TYPE, fetch_resource, send_query
from kithmail.gateway.dav.session import DavSession
from kithmail.records.collections import CollectionCreation, CollectionUpdate
from kithmail.records.gateway import VerifiedDavLogin

COMPONENTS_BY_KIND = {kind: name for name, kind in KINDS_BY_COMPONENT.items()}


def build_text_property(tag: str, text: str) -> Element:
    element = Element(tag)
    element.text = text
    return element


def build_assignment(root_tag: str, properties: list[Element]) -> Element:
    root = Element(root_tag)
    SubElement(SubElement(root, "{DAV:}set"), "{DAV:}prop").extend(properties)
    return root


def check_is_calendar(session: DavSession, url: str) -> None:
    if not fetch_resource(session, url, [RESOURCE_TYPE]).has_type(DIALECTS["caldav"].collection_tag):
        raise OperationRefusedError(f"{urlsplit(url).path!r} is not a calendar collection.")


def create_calendar(session: DavSession, login: VerifiedDavLogin, creation: CollectionCreation) -> str:
    """Create the calendar in the user's own home set (RFC 4791 section 5.3.1), and return its id."""
    if login.type != "caldav":
        raise OperationRefusedError("A CardDAV account cannot have calendars.")
    url = f"{login.url.rstrip('/')}/{creation.key}/"
    try:
        check_is_calendar(session, url)
    except (NotFoundError, OperationRefusedError):
        components = Element(COMPONENTS)
        SubElement(components, f"{CALDAV}comp", name=COMPONENTS_BY_KIND[creation.kind])
        properties = [
            build_text_property(DISPLAY_NAME, creation.name),
            build_text_property(COLOR, creation.color),
            components,
        ]
        body = tostring(build_assignment(f"{CALDAV}mkcalendar", properties), encoding="utf-8")
        session.request("MKCALENDAR", url, data=body, headers={"Content-Type": XML_CONTENT_TYPE})
    return urlsplit(url).path


def update_calendar(session: DavSession, url: str, update: CollectionUpdate) -> None:
    # PROPPATCH is atomic (RFC 4918 section 9.2). With one request each, a server without colors can rename.
    for tag, text in {DISPLAY_NAME: update.name, COLOR: update.color}.items():
        if text is None:
            continue
        assignment = build_assignment("{DAV:}propertyupdate", [build_text_property(tag, text)])
        resources = send_query(session, url, assignment, depth=0).resources
        if not any(tag in resource.properties for resource in resources):
            raise OperationRefusedError(f"The DAV server refused to change {tag.partition('}')[2]}.")


def delete_calendar(session: DavSession, url: str) -> None:
    with suppress(NotFoundError):
        # DELETE is recursive, so it must never reach a home set.
        check_is_calendar(session, url)
        session.delete(url)
