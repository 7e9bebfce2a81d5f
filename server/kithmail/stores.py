"""The interfaces that the gateway and the vendor server both implement."""

from collections.abc import Iterator
from typing import IO, Protocol

from kithmail.records.bodies import AttachmentReference, BodyQuery, FetchedBody, MessageReference
from kithmail.records.changes import ChangeNotice, ChangeQuery, MailboxChanges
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
from kithmail.records.mailboxes import Mailbox, MailboxRole
from kithmail.records.operations import (
    FlagResult,
    FlagUpdate,
    MessageSelection,
    MoveRequest,
    MoveResult,
    SearchQuery,
)
from kithmail.records.outgoing import DraftMessage, OutgoingMessage, SavedDraft, SendResult
from kithmail.records.sessions import AccountProfile
from kithmail.records.summaries import MessageSummary, SummaryPage, SummaryQuery


class MailStore(Protocol):
    """The mail of one account. Methods report failures as `ApiError`, and reading never sets a flag."""

    def get_profile(self) -> AccountProfile: ...

    def list_mailboxes(self) -> list[Mailbox]: ...

    def ensure_mailbox(self, role: MailboxRole) -> Mailbox:
        """Return the mailbox that has `role`, and create it when there is none."""

    def fetch_summaries(self, query: SummaryQuery) -> SummaryPage: ...

    def fetch_changes(self, query: ChangeQuery) -> MailboxChanges: ...

    def fetch_bodies(self, query: BodyQuery) -> list[FetchedBody]:
        """Return the bodies of `query` that still exist, up to `MAX_BODY_PAGE_BYTES`.

        The caller asks again for the omitted UIDs, until the result is empty.
        """

    def stream_attachment(self, reference: AttachmentReference) -> Iterator[bytes]:
        """Return the decoded content. A missing part raises before the first chunk is requested."""

    def stream_source(self, reference: MessageReference) -> Iterator[bytes]:
        """Return the raw message. A missing message raises before the first chunk is requested."""

    def search_messages(self, query: SearchQuery) -> list[MessageSummary]:
        """Return the newest messages whose headers or body contain every word of `query.text`."""

    def set_flags(self, update: FlagUpdate) -> FlagResult: ...

    def move_messages(self, request: MoveRequest) -> MoveResult: ...

    def expunge_messages(self, selection: MessageSelection) -> None:
        """Permanently delete the selected messages and no others."""

    def send_message(
        self, idempotency_key: str, message: OutgoingMessage, contents: list[IO[bytes]]
    ) -> SendResult:
        """Submit `message` at most once per `idempotency_key`. Raise only when it was not accepted.

        `contents` has one file for each entry of `message.attachments`.
        """

    def save_draft(self, message: DraftMessage, contents: list[IO[bytes]]) -> SavedDraft:
        """Store `message` in the Drafts mailbox, in place of its `replaced_versions`."""


class CollectionStore(Protocol):
    """The calendars, task lists and address books of one account. A stale ETag raises `ConflictError`."""

    def list_collections(self) -> list[Collection]: ...

    def create_collection(self, creation: CollectionCreation) -> CollectionReference: ...

    def update_collection(self, update: CollectionUpdate) -> None: ...

    def delete_collection(self, reference: CollectionReference) -> None:
        """Delete a calendar or task list with its objects. One that no longer exists is not an error."""

    def fetch_changes(self, query: CollectionChangeQuery) -> CollectionChanges: ...

    def fetch_objects(self, query: ObjectQuery) -> list[CollectionObject]:
        """Return one entry for each name of `query` that still exists."""

    def put_object(self, write: ObjectWrite) -> ObjectVersion: ...

    def delete_object(self, deletion: ObjectDeletion) -> None:
        """Delete the object. An object that no longer exists is not an error."""


class StoreProvider(Protocol):
    """Opens the stores of a bearer token. An invalid or expired token raises `InvalidTokenError`."""

    def open_mail_store(self, token: str) -> MailStore: ...

    def open_collection_store(self, token: str) -> CollectionStore: ...

    def watch_changes(self, token: str) -> Iterator[ChangeNotice]:
        """Validate `token`, then return an iterator that blocks until the account's next change."""
