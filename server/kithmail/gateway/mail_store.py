"""The `MailStore` of an account on the user's own IMAP and SMTP servers."""

from collections.abc import Callable, Iterator
from contextlib import closing
from dataclasses import dataclass, replace
from functools import partial
from typing import IO, TypeVar

from kithmail.gateway.endpoint import Endpoint
from kithmail.gateway.imap import bodies, changes, mailboxes, moves, search, summaries, updates
from kithmail.gateway.imap.connection import ImapConnection
from kithmail.gateway.imap.downloads import MessageDownload
from kithmail.gateway.imap.pool import ConnectionPool
from kithmail.gateway.imap.transport import ResponseTooLargeError
from kithmail.gateway.sending.attempts import claim_attempt
from kithmail.gateway.sending.sent_copies import SentCopy
from kithmail.gateway.sending.submission import Submission
from kithmail.gateway.spooling import spool_message
from kithmail.mime import build_placeholder_body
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

Request = TypeVar("Request", bound=MailboxReference)
Result = TypeVar("Result")


@dataclass(frozen=True)
class GatewayMailStore:
    pool: ConnectionPool
    email: str
    imap: Endpoint
    smtp: Endpoint

    def _run_request(
        self, operation: Callable[[ImapConnection, Request], Result], request: Request
    ) -> Result:
        return self.pool.run_operation(
            self.imap, request.mailbox, lambda connection: operation(connection, request)
        )

    def _run_summary_request(self, operation: Callable[..., Result], request: Request) -> Result:
        try:
            return self._run_request(operation, request)
        except ResponseTooLargeError:
            # Anyone can send mail with a huge header, which must not stop the sync.
            return self._run_request(partial(operation, items=summaries.TRUNCATED_SUMMARY_ITEMS), request)

    def get_profile(self) -> AccountProfile:
        return AccountProfile(display_name="", addresses=[self.email.lower()])

    def list_mailboxes(self) -> list[Mailbox]:
        return self.pool.run_operation(self.imap, "INBOX", mailboxes.list_mailboxes)

    def ensure_mailbox(self, role: MailboxRole) -> Mailbox:
        return self.pool.run_operation(
            self.imap, None, lambda connection: mailboxes.ensure_mailbox(connection, role)
        )

    def fetch_summaries(self, query: SummaryQuery) -> SummaryPage:
        return self._run_summary_request(summaries.fetch_summary_page, query)

    def fetch_changes(self, query: ChangeQuery) -> MailboxChanges:
        return self._run_request(changes.fetch_changes, query)

    def fetch_bodies(self, query: BodyQuery) -> list[FetchedBody]:
        try:
            return self._run_request(bodies.fetch_bodies, query)
        except ResponseTooLargeError:
            if len(query.uids) == 1:
                return [FetchedBody(query.uids[0], build_placeholder_body("too_complex"))]
        middle = len(query.uids) // 2
        first_half = self.fetch_bodies(replace(query, uids=query.uids[:middle]))
        return first_half or self.fetch_bodies(replace(query, uids=query.uids[middle:]))

    def stream_attachment(self, reference: AttachmentReference) -> Iterator[bytes]:
        return MessageDownload(self.pool, self.imap, reference).stream_attachment(reference.part_id)

    def stream_source(self, reference: MessageReference) -> Iterator[bytes]:
        return MessageDownload(self.pool, self.imap, reference).stream_section("")

    def search_messages(self, query: SearchQuery) -> list[MessageSummary]:
        return self._run_summary_request(search.search_messages, query)

    def set_flags(self, update: FlagUpdate) -> FlagResult:
        return self._run_request(updates.set_flags, update)

    def move_messages(self, request: MoveRequest) -> MoveResult:
        return self._run_request(moves.move_messages, request)

    def expunge_messages(self, selection: MessageSelection) -> None:
        self._run_request(updates.expunge_messages, selection)

    def send_message(
        self, idempotency_key: str, message: OutgoingMessage, contents: list[IO[bytes]]
    ) -> SendResult:
        submission = Submission(
            self.smtp, SentCopy(self.pool, self.imap, message.message_id), message, contents
        )
        return submission.complete_attempt(claim_attempt(self.email, idempotency_key))

    def save_draft(self, message: DraftMessage, contents: list[IO[bytes]]) -> SavedDraft:
        with closing(spool_message(message, contents, include_bcc=True, date=message.date)) as draft:
            return self.pool.run_operation(
                self.imap, None, lambda connection: updates.save_draft(connection, message, draft)
            )
