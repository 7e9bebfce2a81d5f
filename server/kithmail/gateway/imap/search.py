"""Finds messages by their text or by their Message-ID."""

import unicodedata
from contextlib import suppress

from kithmail.errors import OperationRefusedError
from kithmail.gateway.imap.connection import ImapConnection, get_section_content
from kithmail.gateway.imap.summaries import SUMMARY_ITEMS, fetch_summaries
from kithmail.gateway.imap.syntax import format_uid_range, quote_string
from kithmail.mime import parse_headers
from kithmail.records.operations import SearchQuery
from kithmail.records.summaries import MessageHeaders, MessageSummary

# A server without a full-text index reads every message of a window, so the search starts with a small one.
FIRST_WINDOW_SIZE = 2000
NEWEST_CANDIDATE_COUNT = 20


def search_messages(
    connection: ImapConnection, query: SearchQuery, items: str = SUMMARY_ITEMS
) -> list[MessageSummary]:
    selected = connection.select_reference(query)
    words = sorted({word.encode() for word in unicodedata.normalize("NFC", query.text).split()})
    if not words:
        return []
    uids: set[int] = set()
    for window in connection.iterate_uid_windows(selected, selected.message_count, FIRST_WINDOW_SIZE):
        uids |= _search_window(connection, format_uid_range(window), words)
        if len(uids) >= query.limit:
            break
    return fetch_summaries(connection, sorted(uids)[-query.limit :], items)


def _search_window(connection: ImapConnection, uid_set: str, words: list[bytes]) -> set[int]:
    criteria: list[str | bytes] = ["UID", uid_set, "UNDELETED"]
    criteria += [b"TEXT " + quote_string(word) for word in words if word.isascii()]
    # A non-ASCII word has to be a literal, and imaplib sends one literal per command.
    results = [
        set(connection.search_uids("CHARSET UTF-8", *criteria, "TEXT", literal=word))
        for word in words
        if not word.isascii()
    ]
    return set.intersection(*results) if results else set(connection.search_uids(*criteria))


def search_newest_uids(connection: ImapConnection, mailbox: str, count: int) -> list[int]:
    """Select `mailbox`, and return those of its last `count` messages that are not flagged as deleted."""
    selected = connection.select_mailbox(mailbox)
    window = next(connection.iterate_uid_windows(selected, selected.message_count, count), None)
    return connection.search_uids("UID", format_uid_range(window), "UNDELETED") if window else []


def find_headers_by_message_id(
    connection: ImapConnection, mailbox: str, message_id: str
) -> dict[int, MessageHeaders]:
    """Select `mailbox`, and return by UID the Message-ID and Date of the exact matches of `message_id`."""
    # A search index can lag behind or match loosely, so the newest messages are candidates too, and
    # the header of each candidate is compared.
    uids = search_newest_uids(connection, mailbox, NEWEST_CANDIDATE_COUNT)
    with suppress(OperationRefusedError):
        identifier = quote_string(f"<{message_id}>".encode())
        uids += connection.search_uids("UNDELETED HEADER Message-ID", identifier)[-NEWEST_CANDIDATE_COUNT:]
    candidates = connection.fetch_messages(uids, "BODY.PEEK[HEADER.FIELDS (Message-ID Date)]")
    headers_by_uid = {uid: parse_headers(get_section_content(items)) for uid, items in candidates.items()}
    return {uid: headers for uid, headers in headers_by_uid.items() if headers.message_id == message_id}
