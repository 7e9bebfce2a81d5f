import hashlib
import re
import secrets
from contextlib import suppress
from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from kithmail.database import db
from kithmail.errors import ConflictError, NotFoundError, OperationRefusedError, TooLargeError
from kithmail.records.collections import (
    MAX_OBJECT_PAGE_BYTES,
    Collection,
    CollectionChangeQuery,
    CollectionChanges,
    CollectionCreation,
    CollectionObject,
    CollectionReference,
    CollectionUpdate,
    ObjectDeletion,
    ObjectKind,
    ObjectQuery,
    ObjectVersion,
    ObjectWrite,
)
from kithmail.vendor_server.collections.models import CollectionRow, ObjectRow
from kithmail.vendor_server.collections.validation import validate_object
from kithmail.vendor_server.notices import commit_and_notify

COLLECTION_NAMES: dict[ObjectKind, str] = {"event": "calendar", "task": "tasks", "contact": "contacts"}
MAX_COLLECTION_COUNT = 100


def generate_epoch() -> str:
    return secrets.token_hex(8)


def create_collections(user_id: int) -> None:
    db.session.add_all(
        CollectionRow(user_id=user_id, name=name, kind=kind, epoch=generate_epoch())
        for kind, name in COLLECTION_NAMES.items()
    )


def parse_sync_token(collection: CollectionRow, sync_token: str | None) -> int | None:
    """Return the revision in `sync_token`, or None when `collection` did not issue the token."""
    match = re.fullmatch(rf"{collection.epoch}:([0-9]{{1,18}})", sync_token or "")
    return int(match[1]) if match and int(match[1]) <= collection.revision else None


@dataclass(frozen=True)
class VendorCollectionStore:
    """The `CollectionStore` of one user. A collection's id in the API is `CollectionRow.name`."""

    user_id: int

    def list_collections(self) -> list[Collection]:
        statement = select(CollectionRow).filter_by(user_id=self.user_id).order_by(CollectionRow.id)
        return [
            Collection(
                id=row.name,
                name=row.display_name or row.name.capitalize(),
                kinds=[row.kind],
                color=row.color,
                is_read_only=False,
                has_server_scheduling=False,
            )
            for row in db.session.scalars(statement)
        ]

    def create_collection(self, creation: CollectionCreation) -> CollectionReference:
        names = db.session.scalars(select(CollectionRow.name).filter_by(user_id=self.user_id))
        if len({*names, creation.key}) > MAX_COLLECTION_COUNT:
            raise OperationRefusedError(f"An account can have at most {MAX_COLLECTION_COUNT} collections.")
        statement = insert(CollectionRow).values(
            user_id=self.user_id,
            name=creation.key,
            display_name=creation.name,
            color=creation.color,
            kind=creation.kind,
            epoch=generate_epoch(),
        )
        db.session.execute(statement.on_conflict_do_nothing())
        commit_and_notify([self.user_id], "collections")
        return CollectionReference(creation.key)

    def update_collection(self, update: CollectionUpdate) -> None:
        collection = self._get_collection(update.collection_id, for_update=True)
        collection.display_name = update.name or collection.display_name
        collection.color = update.color or collection.color
        commit_and_notify([self.user_id], "collections")

    def delete_collection(self, reference: CollectionReference) -> None:
        with suppress(NotFoundError):
            collection = self._get_collection(reference.collection_id, for_update=True)
            if collection.kind == "contact":
                raise OperationRefusedError("The address book cannot be deleted.")
            db.session.delete(collection)
            commit_and_notify([self.user_id], "collections")

    def fetch_changes(self, query: CollectionChangeQuery) -> CollectionChanges:
        collection = self._get_collection(query.collection_id)
        since_revision = parse_sync_token(collection, query.sync_token)
        is_full_listing = since_revision is None
        rows = db.session.execute(
            select(ObjectRow.name, ObjectRow.etag)
            .where(ObjectRow.collection_id == collection.id, ObjectRow.revision > (since_revision or 0))
            .order_by(ObjectRow.revision)
        ).all()
        return CollectionChanges(
            sync_token=f"{collection.epoch}:{collection.revision}",
            is_full_listing=is_full_listing,
            versions=[ObjectVersion(name, etag) for name, etag in rows if etag],
            deleted_names=[] if is_full_listing else [name for name, etag in rows if not etag],
        )

    def fetch_objects(self, query: ObjectQuery) -> list[CollectionObject]:
        collection = self._get_collection(query.collection_id)
        statement = (
            select(ObjectRow).filter_by(collection_id=collection.id).where(ObjectRow.name.in_(query.names))
        )
        byte_count = db.session.scalar(
            statement.with_only_columns(func.sum(func.octet_length(ObjectRow.text)))
        )
        if byte_count and byte_count > MAX_OBJECT_PAGE_BYTES:
            raise TooLargeError(f"The requested objects exceed {MAX_OBJECT_PAGE_BYTES} bytes.")
        rows = db.session.scalars(statement)
        return [CollectionObject(row.name, row.etag, row.text) for row in rows if row.etag and row.text]

    def put_object(self, write: ObjectWrite) -> ObjectVersion:
        collection = self._get_collection(write.collection_id, for_update=True)
        validate_object(write.name, write.text, collection.kind)
        etag = f'"{hashlib.sha256(write.text.encode()).hexdigest()[:32]}"'
        row = db.session.get(ObjectRow, (collection.id, write.name))
        row = row or ObjectRow(collection_id=collection.id, name=write.name)
        self._replace_object(collection, row, write.etag, etag, write.text)
        return ObjectVersion(write.name, etag)

    def delete_object(self, deletion: ObjectDeletion) -> None:
        collection = self._get_collection(deletion.collection_id, for_update=True)
        if row := db.session.get(ObjectRow, (collection.id, deletion.name)):
            self._replace_object(collection, row, deletion.etag, None, None)

    def _replace_object(
        self,
        collection: CollectionRow,
        row: ObjectRow,
        expected_etag: str | None,
        etag: str | None,
        text: str | None,
    ) -> None:
        # RFC 9110 section 13.1.1: a change that was already applied, with a lost response, is no conflict.
        if row.etag not in (expected_etag, etag):
            raise ConflictError(f"The object {row.name!r} was changed by another client.")
        collection.revision += 1
        row.revision, row.etag, row.text = collection.revision, etag, text
        db.session.add(row)
        commit_and_notify([self.user_id], "collections")

    def _get_collection(self, name: str, *, for_update: bool = False) -> CollectionRow:
        statement = select(CollectionRow).filter_by(user_id=self.user_id, name=name)
        collection = db.session.scalar(statement.with_for_update() if for_update else statement)
        if collection is None:
            raise NotFoundError(f"The collection {name!r} does not exist.")
        return collection
