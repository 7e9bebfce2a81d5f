from dataclasses import dataclass
from typing import Literal

from kithmail.records.fields import Line, Uid

MailboxRole = Literal["inbox", "sent", "drafts", "trash", "spam", "archive", "other"]


@dataclass(frozen=True)
class Mailbox:
    """A selectable mailbox and its counters. Only the role `other` occurs more than once in an account."""

    name: str
    display_name: str
    role: MailboxRole
    uid_validity: int
    uid_next: int
    message_count: int
    unseen_count: int
    # A string because the value can exceed 2**53. None when the server does not track changes.
    highest_modseq: str | None


@dataclass(frozen=True)
class MailboxReference:
    """Names a mailbox. The request fails with `uid_validity_changed` when `uid_validity` is stale."""

    mailbox: Line
    uid_validity: Uid


@dataclass(frozen=True)
class MailboxCreation:
    role: MailboxRole
