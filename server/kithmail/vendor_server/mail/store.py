from collections.abc import Iterator
from dataclasses import dataclass
from typing import IO
from uuid import UUID

from kithmail.cooperative import run_in_native_thread
from kithmail.database import db
from kithmail.errors import InvalidRequestError
from kithmail.mime import extract_attachment_chunks
from kithmail.records.bodies import AttachmentReference, BodyQuery, FetchedBody, MessageReference
from kithmail.records.changes import ChangeQuery, MailboxChanges
from kithmail.records.mailboxes import Mailbox, MailboxReference, MailboxRole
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
from kithmail.vendor_server.accounts.addresses import list_addresses
from kithmail.vendor_server.accounts.models import UserRow
from kithmail.vendor_server.mail import reading, writing
from kithmail.vendor_server.mail.contents import open_content, read_content
from kithmail.vendor_server.mail.drafts import save_draft
from kithmail.vendor_server.mail.mailboxes import (
    check_uid_validity,
    get_mailbox,
    list_mailboxes,
    lock_mailboxes,
)
from kithmail.vendor_server.mail.models import MailboxRow
from kithmail.vendor_server.notices import commit_and_notify
from kithmail.vendor_server.outbound.submission import submit_message

CHUNK_BYTES = 256 * 1024


def read_chunks(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        while chunk := file.read(CHUNK_BYTES):
            yield chunk


@dataclass(frozen=True)
class VendorMailStore:
    """The `MailStore` of one user. It reaches a message only through a mailbox that has `user_id`."""

    user_id: int

    def get_profile(self) -> AccountProfile:
        return AccountProfile(
            db.session.get_one(UserRow, self.user_id).display_name, list_addresses(self.user_id)
        )

    def list_mailboxes(self) -> list[Mailbox]:
        return list_mailboxes(self.user_id)

    def ensure_mailbox(self, role: MailboxRole) -> Mailbox:
        for mailbox in self.list_mailboxes():
            if mailbox.role == role:
                return mailbox
        raise InvalidRequestError(f"The role {role!r} does not identify a mailbox.")

    def fetch_summaries(self, query: SummaryQuery) -> SummaryPage:
        return reading.fetch_summaries(get_mailbox(self.user_id, query), query)

    def fetch_changes(self, query: ChangeQuery) -> MailboxChanges:
        return reading.fetch_changes(get_mailbox(self.user_id, query), int(query.since_modseq or 0))

    def fetch_bodies(self, query: BodyQuery) -> list[FetchedBody]:
        return reading.fetch_bodies(get_mailbox(self.user_id, query), query.uids)

    def stream_attachment(self, reference: AttachmentReference) -> Iterator[bytes]:
        raw = read_content(self._get_content_id(reference))
        return run_in_native_thread(lambda: extract_attachment_chunks(raw, reference.part_id))

    def stream_source(self, reference: MessageReference) -> Iterator[bytes]:
        return read_chunks(open_content(self._get_content_id(reference)))

    def search_messages(self, query: SearchQuery) -> list[MessageSummary]:
        return reading.search_messages(get_mailbox(self.user_id, query), query)

    def set_flags(self, update: FlagUpdate) -> FlagResult:
        [mailbox] = self._lock_mailboxes(update)
        messages = writing.load_messages(mailbox, update.uids)
        for message in messages:
            writing.set_flag(mailbox, message, update.flag, update.value)
        result = FlagResult(sorted(set(update.uids) - {message.uid for message in messages}))
        commit_and_notify([self.user_id], "mail")
        return result

    def move_messages(self, request: MoveRequest) -> MoveResult:
        source, destination = self._lock_mailboxes(request, request.destination)
        moved_messages = writing.move_messages(source, destination, request.uids)
        result = MoveResult(destination.uid_validity, moved_messages)
        commit_and_notify([self.user_id], "mail")
        return result

    def expunge_messages(self, selection: MessageSelection) -> None:
        [mailbox] = self._lock_mailboxes(selection)
        writing.expunge_messages(mailbox, selection.uids)
        commit_and_notify([self.user_id], "mail")

    def send_message(
        self, idempotency_key: str, message: OutgoingMessage, contents: list[IO[bytes]]
    ) -> SendResult:
        return submit_message(self.user_id, idempotency_key, message, contents)

    def save_draft(self, message: DraftMessage, contents: list[IO[bytes]]) -> SavedDraft:
        return save_draft(self.user_id, message, contents)

    def _lock_mailboxes(self, reference: MailboxReference, *other_names: str) -> list[MailboxRow]:
        mailboxes = lock_mailboxes([(self.user_id, name) for name in (reference.mailbox, *other_names)])
        check_uid_validity(mailboxes[0], reference)
        return mailboxes

    def _get_content_id(self, reference: MessageReference) -> UUID:
        content_id = reading.get_content_id(get_mailbox(self.user_id, reference), reference.uid)
        # Returns the connection to the pool, because a download lasts as long as the client needs.
        db.session.rollback()
        return content_id
