"""Fetches pages of message summaries, at a cost that depends on the page and not on the mailbox."""

from datetime import UTC, datetime

from kithmail.gateway.imap.connection import (
    FetchItems,
    ImapConnection,
    SelectedMailbox,
    get_section_content,
    iterate_sequence_windows,
)
from kithmail.mime import SUMMARY_HEADER_FIELDS, parse_headers
from kithmail.records.summaries import MessageSummary, SummaryPage, SummaryQuery

SUMMARY_ITEMS = f"FLAGS INTERNALDATE BODY.PEEK[HEADER.FIELDS ({' '.join(SUMMARY_HEADER_FIELDS)})]"
UID_WINDOW_GROWTH_FACTOR = 32


def fetch_summary_page(connection: ImapConnection, query: SummaryQuery) -> SummaryPage:
    selected = connection.select_reference(query)
    if query.min_uid > query.max_uid or not selected.message_count:
        return SummaryPage([], None)
    if query.max_uid - query.min_uid < query.limit:
        return SummaryPage(_fetch_range(connection, query.min_uid, query.max_uid), None)

    uids = _find_highest_uids(connection, selected, query)
    page_uids = uids[: query.limit]
    summaries = _fetch_range(connection, page_uids[-1], page_uids[0]) if page_uids else []
    return SummaryPage(summaries, uids[query.limit] if len(uids) > query.limit else None)


def fetch_summaries(connection: ImapConnection, uids: list[int]) -> list[MessageSummary]:
    return _build_summaries(connection.fetch_messages(uids, SUMMARY_ITEMS))


def _find_highest_uids(connection: ImapConnection, selected: SelectedMailbox, query: SummaryQuery) -> list[int]:
    """Return the UIDs of the range in descending order: all of them, or more than `query.limit`."""
    # Sequence numbers have no gaps, however sparse the UIDs are.
    is_newest_page = query.max_uid >= selected.uid_next - 1
    last_number = selected.message_count if is_newest_page else _find_last_sequence_number(connection, query)
    uids: set[int] = set()
    for window in iterate_sequence_windows(last_number, query.limit + 1):
        window_uids = connection.search_uids(window, "UNDELETED")
        uids.update(uid for uid in window_uids if query.min_uid <= uid <= query.max_uid)
        if len(uids) > query.limit or any(uid <= query.min_uid for uid in window_uids):
            break
    return sorted(uids, reverse=True)


def _find_last_sequence_number(connection: ImapConnection, query: SummaryQuery) -> int:
    """Return the sequence number of the highest UID of the range, or 0 when the range is empty."""
    window_size = UID_WINDOW_GROWTH_FACTOR
    while True:
        first_uid = max(query.max_uid - window_size, query.min_uid)
        numbers = connection.search_sequence_numbers(f"UID {first_uid}:{query.max_uid}")
        if numbers or first_uid == query.min_uid:
            return max(numbers, default=0)
        window_size *= UID_WINDOW_GROWTH_FACTOR


def _fetch_range(connection: ImapConnection, first_uid: int, last_uid: int) -> list[MessageSummary]:
    fetched = connection.fetch_set(f"{first_uid}:{last_uid}", f"RFC822.SIZE {SUMMARY_ITEMS}")
    return _build_summaries(
        {
            uid: items
            for uid, items in fetched.items()
            if first_uid <= uid <= last_uid and b"RFC822.SIZE" in items
        }
    )


def _build_summaries(fetched: dict[int, FetchItems]) -> list[MessageSummary]:
    summaries = []
    for uid in sorted(fetched, reverse=True):
        items = fetched[uid]
        # imapclient parses a keyword that has only digits as a number.
        flags = {flag.lower() for flag in items.get(b"FLAGS", ()) if isinstance(flag, bytes)}
        if rb"\deleted" in flags:
            continue
        headers = parse_headers(get_section_content(items))
        summary = MessageSummary(
            uid=uid,
            headers=headers,
            received_at=items.get(b"INTERNALDATE") or headers.date or datetime.now(UTC),
            size=items[b"RFC822.SIZE"] or 0,
            is_seen=rb"\seen" in flags,
            is_flagged=rb"\flagged" in flags,
            is_draft=rb"\draft" in flags,
        )
        summaries.append(summary)
    return summaries
