from dataclasses import dataclass, field
from datetime import UTC, datetime
from typing import Literal

from marshmallow import validate

from kithmail.records.fields import SINGLE_LINE, Line

MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024
RECIPIENT_LIST_LENGTH = validate.Length(max=500)


@dataclass(frozen=True)
class OutgoingAddress:
    name: str = field(metadata={"validate": [validate.Length(max=1000), SINGLE_LINE]})
    email: Line


@dataclass(frozen=True)
class OutgoingAttachment:
    filename: Line
    # A media type, optionally with parameters, such as "text/calendar; method=REPLY".
    mime: Line
    # The file is an inline image when `html` has the URL "cid:" followed by this value.
    content_id: Line | None = None


@dataclass(frozen=True)
class OutgoingMessage:
    """A message to send or to save as a draft. Message identifiers have no angle brackets."""

    message_id: Line
    sender: OutgoingAddress
    to: list[OutgoingAddress] = field(metadata={"validate": RECIPIENT_LIST_LENGTH})
    cc: list[OutgoingAddress] = field(metadata={"validate": RECIPIENT_LIST_LENGTH})
    bcc: list[OutgoingAddress] = field(metadata={"validate": RECIPIENT_LIST_LENGTH})
    subject: str = field(metadata={"validate": [validate.Length(max=2000), SINGLE_LINE]})
    # The complete body, with signature and quote. The server derives the text alternative from it.
    html: str
    in_reply_to: Line | None
    references: list[Line] = field(metadata={"validate": validate.Length(max=100)})
    attachments: list[OutgoingAttachment] = field(metadata={"validate": validate.Length(max=200)})


# in_progress: another request with the same idempotency key is still submitting the message.
# delivery_unknown: the connection ended after DATA, and the Sent mailbox does not prove acceptance.
SendStatus = Literal["sent", "in_progress", "delivery_unknown"]


@dataclass(frozen=True)
class RefusedRecipient:
    email: str
    reason: str


@dataclass(frozen=True)
class SendResult:
    status: SendStatus
    refused_recipients: list[RefusedRecipient]
    # When False for a sent message, repeating the request saves the copy without submitting again.
    is_sent_copy_saved: bool


@dataclass(frozen=True)
class DraftVersion:
    """Other clients keep the Message-ID when they save a draft, so its UID or its Date names a version."""

    # The Date header in Unix time, or 0 for a message without one.
    timestamp: int
    # Both are None when the response to the upload was lost.
    uid_validity: int | None
    uid: int | None


@dataclass(frozen=True)
class DraftMessage(OutgoingMessage):
    # The Date header in Unix time.
    timestamp: int = field(metadata={"validate": validate.Range(1, 2**32)})
    replaced_versions: list[DraftVersion] = field(metadata={"validate": validate.Length(max=100)})

    @property
    def date(self) -> datetime:
        return datetime.fromtimestamp(self.timestamp, UTC)

    def replaces_copy(self, uid_validity: int, uid: int, date: datetime | None) -> bool:
        """Return whether a copy with this Message-ID is a replaced version or a repetition of this one."""
        timestamp = date.timestamp() if date else 0
        return timestamp == self.timestamp or any(
            version.uid == uid if version.uid_validity == uid_validity else version.timestamp == timestamp
            for version in self.replaced_versions
        )


@dataclass(frozen=True)
class SavedDraft:
    mailbox: str
    uid_validity: int
    uid: int
