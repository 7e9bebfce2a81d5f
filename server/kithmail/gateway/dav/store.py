from contextlib import suppress
from functools import partial

from kithmail.errors import ConflictError, NotFoundError
from kithmail.gateway.dav import changes, collections, objects
from kithmail.gateway.dav.dialects import DIALECTS
from kithmail.gateway.dav.session import DavSession
from kithmail.gateway.dav.urls import build_collection_url, build_object_url
from kithmail.gateway.network import OutboundNetwork
from kithmail.records.collections import (
    Collection,
    CollectionChangeQuery,
    CollectionChanges,
    CollectionObject,
    ObjectDeletion,
    ObjectQuery,
    ObjectVersion,
    ObjectWrite,
)
from kithmail.records.gateway import DavLogin


class DavCollectionStore:
    """The `CollectionStore` of a CalDAV or CardDAV account. `login` is a result of `verify_dav_login`."""

    def __init__(self, network: OutboundNetwork, login: DavLogin, password: str) -> None:
        self._login = login
        self._dialect = DIALECTS[login.type]
        self._open_session = partial(DavSession, network, login, password)

    def list_collections(self) -> list[Collection]:
        with self._open_session() as session:
            return collections.list_collections(session, self._login)

    def fetch_changes(self, query: CollectionChangeQuery) -> CollectionChanges:
        url = build_collection_url(self._login.url, query.collection_id)
        with self._open_session() as session:
            return changes.fetch_changes(session, url, query.sync_token)

    def fetch_objects(self, query: ObjectQuery) -> list[CollectionObject]:
        url = build_collection_url(self._login.url, query.collection_id)
        with self._open_session() as session:
            return objects.fetch_objects(session, url, query.names, self._dialect)

    def put_object(self, write: ObjectWrite) -> ObjectVersion:
        url = build_object_url(build_collection_url(self._login.url, write.collection_id), write.name)
        precondition = {"If-Match": write.etag.encode()} if write.etag else {"If-None-Match": b"*"}
        headers = {"Content-Type": self._dialect.content_type.encode(), **precondition}
        with self._open_session() as session:
            # `DAVClient.put` would rewrite the line endings of the text.
            etag = session.put(url, data=write.text.encode(), headers=headers).headers.get("ETag")
            # RFC 4791 section 5.3.4: a server that alters the text returns no strong ETag.
            if not etag or etag.startswith("W/"):
                etag = objects.fetch_etag(session, url)
        return ObjectVersion(write.name, etag)

    def delete_object(self, deletion: ObjectDeletion) -> None:
        url = build_object_url(build_collection_url(self._login.url, deletion.collection_id), deletion.name)
        with self._open_session() as session, suppress(NotFoundError):
            try:
                session.delete(url, headers={"If-Match": deletion.etag.encode()})
            except ConflictError:
                # RFC 9110 section 13.1.1: If-Match also fails for a missing object, which raises here.
                objects.fetch_etag(session, url)
                raise
