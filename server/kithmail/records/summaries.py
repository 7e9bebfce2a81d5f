from dataclasses import dataclass, field
from datetime import datetime

from marshmallow import validate

from kithmail.records.fields import Uid
from kithmail.records.mailboxes import MailboxReference


@dataclass(frozen=True)
class Address:
    """`name` is empty when the header has none. `email` is lower-case."""

    name: str
    email: str


@dataclass(frozen=True)
class MessageHeaders:
    """Decoded header fields. Message identifiers have no angle brackets."""

    message_id: str | None
    in_reply_to: str | None
    references: list[str]
    # The first address of the From field.
    sender: Address | None
    reply_to: list[Address]
    to: list[Address]
    cc: list[Address]
    bcc: list[Address]
    # X-Original-To addresses followed by Delivered-To addresses.
    delivered_to: list[str]
    subject: str
    # None when the Date field is missing or invalid.
    date: datetime | None
    list_id: str | None
    list_name: str | None
    list_post: str | None
    # True with a List-Unsubscribe field or "Precedence: bulk".
    is_bulk: bool
    # True for multipart/mixed. The attachment list of the body is authoritative.
    has_attachments: bool


@dataclass(frozen=True)
class MessageSummary:
    uid: int
    headers: MessageHeaders
    received_at: datetime
    size: int
    is_seen: bool
    is_flagged: bool
    is_draft: bool


@dataclass(frozen=True)
class SummaryQuery(MailboxReference):
    """Selects the `limit` highest UIDs from `min_uid` to `max_uid`, both inclusive."""

    min_uid: Uid
    max_uid: Uid
    limit: int = field(metadata={"validate": validate.Range(1, 2000)})


@dataclass(frozen=True)
class SummaryPage:
    """Summaries in descending UID order, without messages that are flagged as deleted."""

    summaries: list[MessageSummary]
    # The `max_uid` of the next page, or None when the range is exhausted.
    next_max_uid: int | None
