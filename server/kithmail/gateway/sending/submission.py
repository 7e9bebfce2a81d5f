"""Sends a message at most once. A repeated request continues from the recorded state."""

from contextlib import closing
from typing import IO

from kithmail.errors import ApiError
from kithmail.gateway.endpoint import Endpoint
from kithmail.gateway.sending.attempts import AttemptClaim
from kithmail.gateway.sending.sent_copies import SentCopy
from kithmail.gateway.sending.smtp_client import Reply
from kithmail.gateway.sending.smtp_login import open_smtp_connection
from kithmail.gateway.sending.smtp_transaction import commit_message, describe_refusals, upload_message
from kithmail.gateway.spooling import SpooledMessage, spool_message
from kithmail.mime import list_recipients
from kithmail.records.outgoing import OutgoingMessage, SendResult


class Submission:
    def __init__(
        self, smtp: Endpoint, sent_copy: SentCopy, message: OutgoingMessage, contents: list[IO[bytes]]
    ) -> None:
        self._smtp = smtp
        self._sent_copy = sent_copy
        self._message = message
        self._contents = contents
        self._recipients = list_recipients(message)
        self._refusals: dict[str, Reply] = {}

    def complete_attempt(self, claim: AttemptClaim) -> SendResult:
        if claim.has_lease:
            try:
                self._advance_attempt(claim)
            finally:
                claim.release_lease()
        if claim.state != "sent":
            return SendResult("delivery_unknown" if claim.has_lease else "in_progress", [], False)
        # The text of a reply usually contains the address, so only its code is stored.
        codes = dict(claim.refusal_codes)
        refusals = self._refusals or {
            recipient: (codes[index], b"")
            for index, recipient in enumerate(self._recipients)
            if index in codes
        }
        return SendResult("sent", describe_refusals(refusals), claim.is_sent_copy_saved)

    def _advance_attempt(self, claim: AttemptClaim) -> None:
        if claim.state == "pending":
            self._submit_message(claim)
        if claim.has_lease and claim.state == "unconfirmed" and self._sent_copy.is_saved():
            claim.state, claim.is_sent_copy_saved = "sent", True
        if claim.state == "sent" and not claim.is_sent_copy_saved:
            claim.is_sent_copy_saved = self._sent_copy.save_once(
                self._smtp.settings.host, lambda: self._spool_message(claim, include_bcc=True)
            )

    def _submit_message(self, claim: AttemptClaim) -> None:
        with (
            closing(self._spool_message(claim, include_bcc=False)) as message,
            open_smtp_connection(self._smtp) as client,
        ):
            self._refusals = upload_message(client, self._message.sender.email, self._recipients, message)
            claim.refusal_codes = [
                (self._recipients.index(recipient), reply[0]) for recipient, reply in self._refusals.items()
            ]
            # Committed before the final dot, so that a crash after it can never cause a second submission.
            if not claim.save_state("unconfirmed"):
                claim.has_lease = False
                return
            try:
                is_accepted = commit_message(client)
            except ApiError:
                claim.state = "pending"
                raise
        if is_accepted:
            # If this commit fails, releasing the lease stores the state.
            claim.state = "sent"
            claim.save_state(claim.state)

    def _spool_message(self, claim: AttemptClaim, *, include_bcc: bool) -> SpooledMessage:
        return spool_message(self._message, self._contents, include_bcc=include_bcc, date=claim.submitted_at)
