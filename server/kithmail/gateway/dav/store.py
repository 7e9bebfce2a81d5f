from functools import partial

from kithmail.gateway.dav import calendars, changes, collections, objects
from kithmail.gateway.dav.dialects import DIALECTS
from kithmail.gateway.dav.session import DavSession
from kithmail.gateway.dav.urls import build_collection_url
from kithmail.gateway.network import OutboundNetwork
from kithmail.records.collections import (
    Collection,
    CollectionChangeQuery,
    CollectionChanges,
    CollectionCreation,
    CollectionObject,
    CollectionReference,
    CollectionUpdate,
    ObjectDeletion,
    ObjectQuery,
    ObjectVersion,
    ObjectWrite,
)
from kithmail.records.gateway import VerifiedDavLogin


class DavCollectionStore:
    """The `CollectionStore` of a CalDAV or CardDAV account."""

    def __init__(self, network: OutboundNetwork, login: VerifiedDavLogin, password: str) -> None:
        self._login = login
        self._dialect = DIALECTS[login.type]
        self._open_session = partial(DavSession, network, login, password)

    def list_collections(self) -> list[Collection]:
        with self._open_session() as session:
            return collections.list_collections(session, self._login)

    def create_collection(self, creation: CollectionCreation) -> CollectionReference:
        with self._open_session() as session:
            return CollectionReference(calendars.create_calendar(session, self._login, creation))

    def update_collection(self, update: CollectionUpdate) -> None:
        url = build_collection_url(self._login.home_urls, update.collection_id)
        with self._open_session() as session:
            calendars.update_calendar(session, url, update)

    def delete_collection(self, reference: CollectionReference) -> None:
        url = build_collection_url(self._login.home_urls, reference.collection_id)
        with self._open_session() as session:
            calendars.delete_calendar(session, url)

    def fetch_changes(self, query: CollectionChangeQuery) -> CollectionChanges:
        url = build_collection_url(self._login.home_urls, query.collection_id)
        with self._open_session() as session:
            return changes.fetch_changes(session, url, query.sync_token)

    def fetch_objects(self, query: ObjectQuery) -> list[CollectionObject]:
        url = build_collection_url(self._login.home_urls, query.collection_id)
        with self._open_session() as session:
            return objects.fetch_objects(session, url, query.names, self._dialect)

    def put_object(self, write: ObjectWrite) -> ObjectVersion:
        url = build_collection_url(self._login.home_urls, write.collection_id)
        with self._open_session() as session:
            return ObjectVersion(write.name, objects.put_object(session, url, write, self._dialect))

    def delete_object(self, deletion: ObjectDeletion) -> None:
        url = build_collection_url(self._login.home_urls, deletion.collection_id)
        with self._open_session() as session:
            objects.delete_object(session, url, deletion)
