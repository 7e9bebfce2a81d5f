"""Reads and writes the iCalendar and vCard text of objects."""

from contextlib import suppress
from urllib.parse import urlsplit
from xml.etree.ElementTree import SubElement

from kithmail.errors import ConflictError, NotFoundError, OperationRefusedError, TooLargeError
from kithmail.gateway.dav.dialects import Dialect
from kithmail.gateway.dav.multistatus import ETAG, build_query, fetch_resource, send_query
from kithmail.gateway.dav.session import DavSession
from kithmail.gateway.dav.urls import build_object_url
from kithmail.records.collections import MAX_OBJECT_PAGE_BYTES, CollectionObject, ObjectDeletion, ObjectWrite


def fetch_etag(session: DavSession, object_url: str) -> str:
    return fetch_resource(session, object_url, [ETAG]).get_text(ETAG)


def restore_line_endings(text: str) -> str:
    # RFC 4791 section 9.6: XML parsing turns the CRLF that ends each content line into LF.
    return text.replace("\r\n", "\n").replace("\n", "\r\n") + "\r\n"


def fetch_with_multiget(
    session: DavSession, collection_url: str, names: list[str], dialect: Dialect
) -> list[CollectionObject]:
    query = build_query(dialect.multiget_tag, [ETAG, dialect.data_tag])
    for name in names:
        SubElement(query, "{DAV:}href").text = urlsplit(build_object_url(collection_url, name)).path
    return [
        CollectionObject(resource.name, resource.get_text(ETAG), restore_line_endings(text))
        for resource in send_query(session, collection_url, query, depth=0).list_objects()
        if (text := resource.get_text(dialect.data_tag))
    ]


def fetch_individually(session: DavSession, collection_url: str, names: list[str]) -> list[CollectionObject]:
    objects = []
    byte_count = 0
    for name in names:
        url = build_object_url(collection_url, name)
        try:
            # The ETag is read first: an older ETag causes a conflict, a newer one a lost update.
            etag = fetch_etag(session, url)
            content = session.get(url).content
        except NotFoundError:
            continue
        byte_count += len(content)
        if byte_count > MAX_OBJECT_PAGE_BYTES:
            raise TooLargeError(f"The requested objects exceed {MAX_OBJECT_PAGE_BYTES} bytes.")
        objects.append(CollectionObject(name, etag, content.decode(errors="replace")))
    return objects


def fetch_objects(
    session: DavSession, collection_url: str, names: list[str], dialect: Dialect
) -> list[CollectionObject]:
    try:
        return fetch_with_multiget(session, collection_url, names, dialect)
    except OperationRefusedError:
        # A control character in one object makes the whole multiget response malformed XML.
        return fetch_individually(session, collection_url, names)


def put_object(session: DavSession, collection_url: str, write: ObjectWrite, dialect: Dialect) -> str:
    """Store the text and return its ETag."""
    url = build_object_url(collection_url, write.name)
    precondition = {"If-Match": write.etag.encode()} if write.etag else {"If-None-Match": b"*"}
    headers = {"Content-Type": dialect.content_type.encode(), **precondition}
    try:
        # `DAVClient.put` would rewrite the line endings of the text.
        etag = session.put(url, data=write.text.encode(), headers=headers).headers.get("ETag")
    except ConflictError:
        # RFC 9110 section 13.1.1: the repetition of a write whose response was lost is no conflict.
        for stored in fetch_objects(session, collection_url, [write.name], dialect):
            if stored.text.splitlines() == write.text.splitlines():
                return stored.etag
        raise
    # RFC 4791 section 5.3.4: a server that alters the text returns no strong ETag.
    return etag if etag and not etag.startswith("W/") else fetch_etag(session, url)


def delete_object(session: DavSession, collection_url: str, deletion: ObjectDeletion) -> None:
    url = build_object_url(collection_url, deletion.name)
    with suppress(NotFoundError):
        try:
            session.delete(url, headers={"If-Match": deletion.etag.encode()})
        except ConflictError:
            # RFC 9110 section 13.1.1: If-Match also fails for a missing object, for which this call raises.
            fetch_etag(session, url)
            raise
