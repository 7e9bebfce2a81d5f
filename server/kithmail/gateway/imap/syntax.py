"""Command arguments and sequence sets (RFC 3501 section 9)."""

from collections.abc import Iterable, Iterator

from imapclient import imap_utf7

from kithmail.records.changes import UidRange, compress_uids


def quote_string(value: bytes) -> bytes:
    return b'"' + value.replace(b"\\", b"\\\\").replace(b'"', b'\\"') + b'"'


def encode_mailbox_name(name: str) -> bytes:
    return quote_string(imap_utf7.encode(name))


def decode_mailbox_name(name: bytes | int | None) -> str:
    """Return an empty string for a name that is not modified UTF-7, because it could not be sent back."""
    # imapclient parses the unquoted names NIL and 2024 as None and as a number.
    if name is None:
        return "NIL"
    try:
        return str(name if isinstance(name, int) else imap_utf7.decode(name))
    except UnicodeError:
        return ""


def format_uid_range(uid_range: UidRange) -> str:
    return (
        str(uid_range.first) if uid_range.first == uid_range.last else f"{uid_range.first}:{uid_range.last}"
    )


def format_uid_set(uids: Iterable[int]) -> str:
    return ",".join(map(format_uid_range, compress_uids(list(uids))))


def parse_uid_set(uid_set: bytes | int) -> list[UidRange]:
    """Return the ranges in the order given, on which COPYUID depends."""
    if isinstance(uid_set, int):
        return [UidRange(uid_set, uid_set)]
    bound_lists = ([int(bound) for bound in item.split(b":")] for item in uid_set.split(b","))
    return [UidRange(min(bounds), max(bounds)) for bounds in bound_lists]


def expand_ranges(ranges: Iterable[UidRange]) -> Iterator[int]:
    return (uid for item in ranges for uid in range(item.first, item.last + 1))
