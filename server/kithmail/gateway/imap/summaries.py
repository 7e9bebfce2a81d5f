"""Fetches pages of message summaries, at a cost that depends on the page and not on the mailbox."""

from contextlib import suppress
from datetime import UTC, datetime

from kithmail.cooperative import run_in_native_thread
from kithmail.errors import OperationRefusedError
from kithmail.gateway.imap.connection import FetchItems, ImapConnection, get_section_content
from kithmail.mime import SUMMARY_HEADER_FIELDS, parse_header_blocks
from kithmail.mime.header_fields import CHARSET_SEARCH_BYTES, requires_part_charset
from kithmail.records.summaries import MessageSummary, SummaryPage, SummaryQuery

SUMMARY_ITEMS = f"FLAGS INTERNALDATE BODY.PEEK[HEADER.FIELDS ({' '.join(SUMMARY_HEADER_FIELDS)})]"
# With this much of each header, the largest page fits into one response.
TRUNCATED_SUMMARY_ITEMS = f"{SUMMARY_ITEMS}<0.16000>"
UID_WINDOW_GROWTH_FACTOR = 32


def fetch_summary_page(
    connection: ImapConnection, query: SummaryQuery, items: str = SUMMARY_ITEMS
) -> SummaryPage:
    selected = connection.select_reference(query)
    if query.min_uid > query.max_uid or not selected.message_count:
        return SummaryPage([], None)
    if query.max_uid - query.min_uid < query.limit:
        return SummaryPage(_fetch_range(connection, query.min_uid, query.max_uid, items), None)

    is_newest_page = query.max_uid >= selected.uid_next - 1
    last_number = selected.message_count if is_newest_page else _find_last_sequence_number(connection, query)
    summaries: list[MessageSummary] = []
    for index, window in enumerate(connection.iterate_uid_windows(selected, last_number, query.limit)):
        first_uid, last_uid = max(window.first, query.min_uid), min(window.last, query.max_uid)
        if first_uid <= last_uid and index == 0:
            summaries = _fetch_range(connection, first_uid, last_uid, items)
        elif first_uid <= last_uid:
            # Messages of the first window were flagged as deleted or were above `max_uid`.
            uids = sorted(connection.search_uids(f"UID {first_uid}:{last_uid} UNDELETED"))
            missing_count = query.limit - len(summaries)
            first_uid = uids[-missing_count] if len(uids) > missing_count else first_uid
            summaries += fetch_summaries(connection, uids[-missing_count:], items)
        if first_uid == query.min_uid:
            break
        if len(summaries) >= query.limit:
            return SummaryPage(summaries, first_uid - 1)
    return SummaryPage(summaries, None)


def fetch_summaries(connection: ImapConnection, uids: list[int], items: str) -> list[MessageSummary]:
    return _parse_summaries(connection, connection.fetch_messages(uids, items))


def _find_last_sequence_number(connection: ImapConnection, query: SummaryQuery) -> int:
    """Return the sequence number of the highest UID of the range, or 0 when the range is empty."""
    window_size = UID_WINDOW_GROWTH_FACTOR
    while True:
        first_uid = max(query.max_uid - window_size, query.min_uid)
        numbers = connection.search_sequence_numbers(f"UID {first_uid}:{query.max_uid}")
        if numbers or first_uid == query.min_uid:
            return max(numbers, default=0)
        window_size *= UID_WINDOW_GROWTH_FACTOR


def _fetch_range(
    connection: ImapConnection, first_uid: int, last_uid: int, items: str
) -> list[MessageSummary]:
    fetched = connection.fetch_set(f"{first_uid}:{last_uid}", f"RFC822.SIZE {items}")
    return _parse_summaries(
        connection,
        {
            uid: data
            for uid, data in fetched.items()
            if first_uid <= uid <= last_uid and b"RFC822.SIZE" in data
        },
    )


def _parse_summaries(connection: ImapConnection, fetched: dict[int, FetchItems]) -> list[MessageSummary]:
    header_blocks = {uid: get_section_content(items) for uid, items in fetched.items()}
    uids = [uid for uid, header_block in header_blocks.items() if requires_part_charset(header_block)]
    with suppress(OperationRefusedError):
        for uid, items in connection.fetch_messages(
            uids, f"BODY.PEEK[TEXT]<0.{CHARSET_SEARCH_BYTES}>"
        ).items():
            header_blocks[uid] += b"\r\n" + get_section_content(items)
    return run_in_native_thread(lambda: _build_summaries(fetched, header_blocks))


def _build_summaries(fetched: dict[int, FetchItems], header_blocks: dict[int, bytes]) -> list[MessageSummary]:
    summaries = []
    uids = sorted(fetched, reverse=True)
    for uid, headers in zip(uids, parse_header_blocks([header_blocks[uid] for uid in uids]), strict=True):
        items = fetched[uid]
        # imapclient parses a keyword that has only digits as a number.
        flags = {flag.lower() for flag in items.get(b"FLAGS", ()) if isinstance(flag, bytes)}
        if rb"\deleted" in flags:
            continue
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
