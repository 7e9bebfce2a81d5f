"""Sends PROPFIND, PROPPATCH and REPORT, and reads their multistatus responses (RFC 4918 section 13)."""

from dataclasses import dataclass
from typing import cast
from xml.etree.ElementTree import Element, SubElement, tostring

from caldav.davclient import DAVClient

from kithmail.cooperative import run_in_native_thread
from kithmail.errors import TooLargeError
from kithmail.gateway.dav.session import DavSession
from kithmail.gateway.dav.urls import get_decoded_path, get_object_name, resolve_reference

ETAG = "{DAV:}getetag"
RESOURCE_TYPE = "{DAV:}resourcetype"
METHODS_BY_ROOT_TAG = {"{DAV:}propfind": "PROPFIND", "{DAV:}propertyupdate": "PROPPATCH"}
XML_CONTENT_TYPE = "application/xml; charset=utf-8"
# The home sets are part of the token, which has to fit into a header field.
MAX_HREF_COUNT = 16
MAX_RESOURCE_COUNT = 60_000


@dataclass(frozen=True)
class Resource:
    base_url: str
    href: str
    # The status line of the whole resource; empty when each property has its own.
    status: str
    # The properties that the server found, by tag.
    properties: dict[str, Element]

    @property
    def url(self) -> str:
        """Resolved on demand, because that is slow and a listing of objects needs only `name`."""
        return resolve_reference(self.base_url, self.href)

    @property
    def name(self) -> str:
        return get_object_name(self.href)

    def get_text(self, tag: str) -> str:
        return (self.properties[tag].text or "").strip() if tag in self.properties else ""

    def find_elements(self, tag: str, descendant_tag: str) -> list[Element]:
        return list(self.properties[tag].iter(descendant_tag)) if tag in self.properties else []

    def find_urls(self, tag: str) -> list[str]:
        hrefs = self.find_elements(tag, "{DAV:}href")[:MAX_HREF_COUNT]
        return [resolve_reference(self.url, href.text) for href in hrefs if href.text]

    def has_type(self, type_tag: str) -> bool:
        return bool(self.find_elements(RESOURCE_TYPE, type_tag))


@dataclass(frozen=True)
class Multistatus:
    url: str
    resources: list[Resource]
    sync_token: str | None

    def list_objects(self) -> list[Resource]:
        """Return the resources other than the requested collection and its child collections."""
        collection_path = get_decoded_path(self.url)
        collection_name = get_object_name(self.url.rstrip("/"))
        return [
            resource
            for resource in self.resources
            if resource.name not in ("", ".", "..")
            and (resource.name != collection_name or get_decoded_path(resource.url) != collection_path)
        ]


def build_query(
    root_tag: str, property_tags: list[str], parameters: dict[str, str | None] | None = None
) -> Element:
    query = Element(root_tag)
    for tag, text in (parameters or {}).items():
        SubElement(query, tag).text = text
    SubElement(query, "{DAV:}prop").extend([Element(tag) for tag in property_tags])
    return query


def read_resource(response: Element, base_url: str) -> Resource:
    properties = {
        element.tag: element
        for propstat in response.iterfind("{DAV:}propstat")
        if " 200" in propstat.findtext("{DAV:}status", "")
        for element in propstat.iterfind("{DAV:}prop/*")
    }
    href = response.findtext("{DAV:}href", "").strip()
    return Resource(base_url, href, response.findtext("{DAV:}status", ""), properties)


def send_query(session: DavSession, url: str, query: Element, depth: int) -> Multistatus:
    client = DAVClient(url, headers={"User-Agent": str(session.headers["User-Agent"])})
    client.session = session
    method = METHODS_BY_ROOT_TAG.get(query.tag, "REPORT")
    headers = {"Depth": str(depth), "Content-Type": XML_CONTENT_TYPE}
    # `find_objects_and_props` raises for a forbidden property and for a truncated result, so read the tree.
    tree = cast(Element, client.request(url, method, tostring(query, encoding="unicode"), headers).tree)
    responses = tree.findall("{DAV:}response")
    if len(responses) > MAX_RESOURCE_COUNT:
        raise TooLargeError(f"The DAV server lists more than {MAX_RESOURCE_COUNT} resources.")
    resources = run_in_native_thread(
        lambda: [read_resource(response, session.response_url) for response in responses]
    )
    return Multistatus(session.response_url, resources, tree.findtext("{DAV:}sync-token", "").strip() or None)


def fetch_properties(session: DavSession, url: str, property_tags: list[str], depth: int) -> Multistatus:
    return send_query(session, url, build_query("{DAV:}propfind", property_tags), depth)


def fetch_resource(session: DavSession, url: str, property_tags: list[str]) -> Resource:
    resources = fetch_properties(session, url, property_tags, depth=0).resources
    return resources[0] if resources else Resource(url, href="", status="", properties={})
