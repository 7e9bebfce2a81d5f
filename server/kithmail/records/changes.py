from dataclasses import dataclass, field
from typing import Literal

from marshmallow import validate

from kithmail.records.mailboxes import MailboxReference


@dataclass(frozen=True, slots=True)
class UidRange:
    """Consecutive UIDs from `first` to `last`, both inclusive."""

    first: int
    last: int


@dataclass(frozen=True)
class ChangeQuery(MailboxReference):
    since_modseq: str | None = field(metadata={"validate": validate.Regexp(r"^[0-9]{1,19}$(?!\n)")})


@dataclass(frozen=True)
class MailboxChanges:
    """The state of a mailbox as ascending UID ranges.

    A UID in `changed_uids` has a flag exactly when it is in `seen_uids` or `flagged_uids`. Without
    `since_modseq`, or on a server that does not track changes, `changed_uids` equals `existing_uids`.
    """

    existing_uids: list[UidRange]
    changed_uids: list[UidRange]
    seen_uids: list[UidRange]
    flagged_uids: list[UidRange]


@dataclass(frozen=True)
class ChangeNotice:
    """The payload of the Socket.IO event "changed"."""

    scope: Literal["mail", "collections"]


def compress_uids(uids: list[int]) -> list[UidRange]:
    """Return the shortest ascending list of ranges that contains exactly `uids`."""
    bounds: list[list[int]] = []
    for uid in sorted(uids):
        if bounds and uid <= bounds[-1][1] + 1:
            bounds[-1][1] = uid
        else:
            bounds.append([uid, uid])
    return [UidRange(first, last) for first, last in bounds]
