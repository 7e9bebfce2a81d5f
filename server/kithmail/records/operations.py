from dataclasses import dataclass, field
from typing import Literal

from marshmallow import validate

from kithmail.records.fields import Line, Uid
from kithmail.records.mailboxes import MailboxReference

MessageFlag = Literal["seen", "flagged"]


@dataclass(frozen=True)
class MessageSelection(MailboxReference):
    """Messages of one mailbox. A UID that no longer exists is ignored."""

    uids: list[Uid] = field(metadata={"validate": validate.Length(1, 1000)})


@dataclass(frozen=True)
class FlagUpdate(MessageSelection):
    flag: MessageFlag
    value: bool


@dataclass(frozen=True)
class FlagResult:
    # Another client has moved or deleted these messages, so they may not have the new value.
    missing_uids: list[int]


@dataclass(frozen=True)
class MoveRequest(MessageSelection):
    destination: Line


@dataclass(frozen=True)
class MovedMessage:
    source_uid: int
    destination_uid: int


@dataclass(frozen=True)
class MoveResult:
    destination_uid_validity: int
    # Omits a message whose new UID the server cannot determine.
    moved_messages: list[MovedMessage]


@dataclass(frozen=True)
class SearchQuery(MailboxReference):
    text: Line
    limit: int = field(metadata={"validate": validate.Range(1, 200)})
