"""An authenticated IMAP connection and the state of its selected mailbox."""

import re
from collections.abc import Collection, Iterator
from contextlib import suppress
from dataclasses import dataclass
from functools import partial
from typing import Any

from imapclient.response_parser import parse_fetch_response, parse_message_list, parse_response

from kithmail.errors import NotFoundError, ServerUnreachableError, UidValidityChangedError
from kithmail.gateway.imap.syntax import encode_mailbox_name, format_uid_range, format_uid_set, parse_uid_set
from kithmail.gateway.imap.transport import (
    ERROR_DETAILS,
    ConnectionLostError,
    ImapTransport,
    Responses,
    parse_lines,
)
from kithmail.records.changes import UidRange, compress_uids
from kithmail.records.mailboxes import MailboxReference

# RFC 7162 section 4 recommends command lines of at most 8192 bytes, and a UID has up to 10 digits.
MAX_UIDS_PER_COMMAND = 700
MAX_WINDOW_SIZE = 50_000
# A server takes longer to open a mailbox with this many messages than to accept another connection.
LARGE_MAILBOX_SIZE = 10_000
HEADER_FIELD_NAMES = re.compile(rb"\.FIELDS \([\w -]*\)(?=\])")

FetchItems = dict[bytes, Any]


@dataclass
class SelectedMailbox:
    name: str
    uid_validity: int
    # The value at the time of SELECT, so a lower bound.
    uid_next: int
    message_count: int
    is_read_only: bool


def split_uids(uids: Collection[int]) -> Iterator[list[int]]:
    sorted_uids = sorted(set(uids))
    for offset in range(0, len(sorted_uids), MAX_UIDS_PER_COMMAND):
        yield sorted_uids[offset : offset + MAX_UIDS_PER_COMMAND]


class ImapConnection:
    def __init__(self, transport: ImapTransport, capabilities: frozenset[str]) -> None:
        self.transport = transport
        self.capabilities = capabilities
        self.selected: SelectedMailbox | None = None
        # False once the current operation has sent a command that must not be sent twice.
        self.is_operation_repeatable = True
        self.has_large_inbox = False

    @property
    def is_gmail(self) -> bool:
        return "X-GM-EXT-1" in self.capabilities

    @property
    def selected_name(self) -> str | None:
        return self.selected.name if self.selected else None

    @property
    def selected_message_count(self) -> int:
        return self.selected.message_count if self.selected else 0

    def close(self) -> None:
        # The reply to LOGOUT is not awaited, so that closing never blocks.
        with suppress(OSError):
            self.transport.sock.setblocking(False)
            self.transport.send(b"Z LOGOUT\r\n")
        self.transport.shutdown()

    def run_command(self, command: str, *arguments: str | bytes, **options: Any) -> Responses:
        responses = self.transport.run_command(command, *arguments, **options)
        if self.selected:
            self._track_selection(self.selected, responses)
        return responses

    def _track_selection(self, selected: SelectedMailbox, responses: Responses) -> None:
        # imaplib does not keep the order of EXISTS and EXPUNGE, without which the count is ambiguous.
        if "UIDVALIDITY" in responses or {"EXISTS", "EXPUNGE"} <= responses.keys():
            self.selected = None
        elif "EXISTS" in responses:
            selected.message_count = int(responses["EXISTS"][-1])
        else:
            selected.message_count -= len(responses.get("EXPUNGE", []))

    def poll_selection(self) -> None:
        """Bring the server's view of the selected mailbox, if there is one, up to date."""
        if self.transport.state != "SELECTED":
            return
        responses = self.run_command("NOOP", refusal_class=ConnectionLostError)
        # After a mailbox is replaced on disk, Dovecot sends an untagged NO and keeps reporting the old one.
        if "NO" in responses and not responses.keys() & {"ALERT", "OVERQUOTA"}:
            raise ConnectionLostError("The IMAP server lost the selected mailbox.", ERROR_DETAILS)

    def select_mailbox(self, name: str) -> SelectedMailbox:
        """Select the current state of the mailbox `name`."""
        if self.selected_name == name:
            self.poll_selection()
        if self.selected and self.selected.name == name:
            return self.selected
        # RFC 3501 section 6.3.1: a failed SELECT leaves no mailbox selected.
        self.selected, self.transport.state = None, "AUTH"
        responses = self.run_command("SELECT", encode_mailbox_name(name), refusal_class=NotFoundError)
        self.transport.state = "SELECTED"
        self.selected = SelectedMailbox(
            name,
            uid_validity=int(responses.get("UIDVALIDITY", [1])[-1]) or 1,
            uid_next=int(responses.get("UIDNEXT", [1])[-1]),
            message_count=int(responses.get("EXISTS", [0])[-1]),
            is_read_only="READ-ONLY" in responses,
        )
        return self.selected

    def select_reference(self, reference: MailboxReference) -> SelectedMailbox:
        """Select the mailbox of `reference`, unless its UIDs now name other messages."""
        if self.selected and self.selected.uid_validity != reference.uid_validity:
            self.selected = None
        selected = self.select_mailbox(reference.mailbox)
        if selected.uid_validity != reference.uid_validity:
            raise UidValidityChangedError(
                f"{selected.name!r} has UIDVALIDITY {selected.uid_validity}, not {reference.uid_validity}."
            )
        return selected

    def fetch_set(self, uid_set: str, items: str) -> dict[int, FetchItems]:
        """Return the data by UID. It can include the flags of other messages (RFC 3501 section 7.4.2)."""
        return _parse_fetch(self.run_command("UID", "FETCH", uid_set, f"({items})"))

    def fetch_messages(self, uids: Collection[int], items: str) -> dict[int, FetchItems]:
        """Return `items` and RFC822.SIZE for each of `uids` that exists."""
        fetched: dict[int, FetchItems] = {}
        for batch in split_uids(uids):
            data_by_uid = self.fetch_set(format_uid_set(batch), f"RFC822.SIZE {items}".strip())
            fetched |= {uid: data_by_uid[uid] for uid in batch if b"RFC822.SIZE" in data_by_uid.get(uid, {})}
        return fetched

    def fetch_message(self, uid: int, items: str) -> FetchItems:
        fetched = self.fetch_messages([uid], items)
        if uid not in fetched:
            raise NotFoundError(f"The mailbox has no message with UID {uid}.")
        return fetched[uid]

    def search_uids(self, *criteria: str | bytes, literal: bytes | None = None) -> list[int]:
        return _parse_search(self.run_command("UID", "SEARCH", *criteria, literal=literal))

    def search_sequence_numbers(self, criteria: str) -> list[int]:
        return _parse_search(self.run_command("SEARCH", criteria))

    def search_uid_ranges(self, selected: SelectedMailbox, criteria: str) -> list[UidRange]:
        """Search a whole mailbox of any size."""
        if "ESEARCH" in self.capabilities:
            responses = self.run_command("UID", "SEARCH", "RETURN (ALL)", criteria)
            fields = parse_lines(parse_response, responses.get("ESEARCH", []))
            ranges = parse_uid_set(fields[fields.index(b"ALL") + 1]) if b"ALL" in fields else []
            return sorted(ranges, key=lambda item: item.first)
        uids: list[int] = []
        for window in self.iterate_uid_windows(selected, selected.message_count, MAX_WINDOW_SIZE):
            uids += self.search_uids("UID", format_uid_range(window), criteria)
        return compress_uids(uids)

    def iterate_uid_windows(
        self, selected: SelectedMailbox, last_number: int, size: int
    ) -> Iterator[UidRange]:
        """Yield adjacent UID ranges from the message with the sequence number `last_number` down to UID 1.

        Sequence numbers have no gaps, so the first range has `size` messages however sparse their UIDs are.
        Each further range has twice as many, up to a limit.
        """
        last_uid = None
        while (last_number := min(last_number, selected.message_count)) > 0:
            first_number = max(last_number - size + 1, 1)
            fetched = _parse_fetch(self.run_command("FETCH", f"{first_number},{last_number}", "(UID)"))
            uids = {items[b"SEQ"]: uid for uid, items in fetched.items()}
            if not {first_number, last_number} <= uids.keys():
                raise ServerUnreachableError(f"{selected.name!r} changed during the request.", ERROR_DETAILS)
            first_uid = 1 if first_number == 1 else uids[first_number]
            last_uid = last_uid or uids[last_number]
            # An expunge renumbers the messages, after which a window can lie within the previous one.
            if first_uid <= last_uid:
                yield UidRange(first_uid, last_uid)
                last_uid = first_uid - 1
            last_number, size = first_number - 1, min(size * 2, MAX_WINDOW_SIZE)


def get_section_content(items: FetchItems, key_prefix: bytes = b"BODY[") -> bytes:
    """Return the first item whose key has `key_prefix`. Servers differ in how they echo a section name."""
    return next((value for key, value in items.items() if key.startswith(key_prefix)), None) or b""


def _parse_fetch(responses: Responses) -> dict[int, FetchItems]:
    # The echoed field names are two thirds of what imapclient's lexer would read for a summary.
    lines: list[Any] = [
        (HEADER_FIELD_NAMES.sub(b"", line[0]), line[1]) if isinstance(line, tuple) else line
        for line in responses.get("FETCH", [])
    ]
    return dict(
        parse_lines(partial(parse_fetch_response, normalise_times=False, skip_missing_uid=True), lines)
    )


def _parse_search(responses: Responses) -> list[int]:
    return [number for line in responses.get("SEARCH", []) for number in parse_message_list([line.strip()])]
