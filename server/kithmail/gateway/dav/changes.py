"""Finds the changed objects of a collection: by sync-collection (RFC 6578), else by listing ETags."""

from contextlib import suppress

from kithmail.errors import ConflictError, NotFoundError, OperationRefusedError
from kithmail.gateway.dav.multistatus import (
    ETAG,
    Resource,
    build_query,
    fetch_properties,
    fetch_resource,
    send_query,
)
from kithmail.gateway.dav.session import DavSession
from kithmail.records.collections import CollectionChanges, ObjectVersion

CTAG = "{http://calendarserver.org/ns/}getctag"
# Marks a token that holds the collection's CTag, which changes whenever one of its objects does.
CTAG_TOKEN_PREFIX = "ctag:"
MAX_PAGE_COUNT = 200
MAX_CHANGE_COUNT = 100_000

# RFC 6578 section 3.2 gives an expired token no status of its own, and servers use 400 to 412.
REPORT_REFUSALS = (OperationRefusedError, NotFoundError, ConflictError)


def read_versions(resources: list[Resource]) -> list[ObjectVersion]:
    return [ObjectVersion(resource.name, etag) for resource in resources if (etag := resource.get_text(ETAG))]


def report_changes(session: DavSession, url: str, sync_token: str | None) -> CollectionChanges:
    is_full_listing = sync_token is None
    # None marks a deleted object. A later page supersedes an earlier one.
    etags: dict[str, str | None] = {}
    for _ in range(MAX_PAGE_COUNT):
        parameters = {"{DAV:}sync-token": sync_token, "{DAV:}sync-level": "1"}
        page = send_query(session, url, build_query("{DAV:}sync-collection", [ETAG], parameters), depth=0)
        sync_token = page.sync_token
        objects = page.list_objects()
        etags |= {resource.name: None for resource in objects if " 404" in resource.status}
        etags |= {version.name: version.etag for version in read_versions(objects)}
        # RFC 6578 section 3.6: status 507 marks a truncated result, which the new token continues.
        if not any(" 507" in resource.status for resource in page.resources):
            versions = [ObjectVersion(name, etag) for name, etag in etags.items() if etag]
            deleted_names = [] if is_full_listing else [name for name, etag in etags.items() if not etag]
            return CollectionChanges(sync_token, is_full_listing, versions, deleted_names)
        if len(etags) > MAX_CHANGE_COUNT:
            break
    raise OperationRefusedError("The sync-collection report exceeds the page or change limit.")


def list_versions(session: DavSession, url: str, previous_token: str | None) -> CollectionChanges:
    # The CTag is read first, so that a change during the listing shows in the next sync.
    ctag = fetch_resource(session, url, [CTAG]).get_text(CTAG)
    sync_token = CTAG_TOKEN_PREFIX + ctag if ctag else None
    if sync_token and sync_token == previous_token:
        return CollectionChanges(sync_token, is_full_listing=False, versions=[], deleted_names=[])
    versions = read_versions(fetch_properties(session, url, [ETAG], depth=1).list_objects())
    return CollectionChanges(sync_token, is_full_listing=True, versions=versions, deleted_names=[])


def fetch_changes(session: DavSession, url: str, sync_token: str | None) -> CollectionChanges:
    if sync_token and sync_token.startswith(CTAG_TOKEN_PREFIX):
        return list_versions(session, url, sync_token)
    if sync_token:
        with suppress(*REPORT_REFUSALS):
            return report_changes(session, url, sync_token)
    with suppress(*REPORT_REFUSALS):
        return report_changes(session, url, None)
    return list_versions(session, url, None)
