"""Queries on the messages of one mailbox."""

from dataclasses import replace
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from kithmail.database import db
from kithmail.errors import NotFoundError
from kithmail.records.bodies import MAX_BODY_PAGE_BYTES, FetchedBody
from kithmail.records.changes import MailboxChanges, UidRange, compress_uids
from kithmail.records.operations import SearchQuery
from kithmail.records.summaries import MessageHeaders, MessageSummary, SummaryPage, SummaryQuery
from kithmail.vendor_server.mail.contents import load_body, load_headers, normalize_search_text
from kithmail.vendor_server.mail.models import ContentRow, MailboxRow, MessageRow


def add_envelope_recipient(headers: MessageHeaders, delivered_to: str | None) -> MessageHeaders:
    if delivered_to is None or delivered_to in headers.delivered_to:
        return headers
    return replace(headers, delivered_to=[*headers.delivered_to, delivered_to])


def select_summaries(
    mailbox: MailboxRow, conditions: list[ColumnElement[bool]], limit: int
) -> list[MessageSummary]:
    rows = db.session.execute(
        select(MessageRow.__table__, ContentRow.size, ContentRow.headers_json)
        .join(ContentRow)
        .where(MessageRow.mailbox_id == mailbox.id, *conditions)
        .order_by(MessageRow.uid.desc())
        .limit(limit)
    )
    return [
        MessageSummary(
            uid=row.uid,
            headers=add_envelope_recipient(load_headers(row.content_id, row.headers_json), row.delivered_to),
            received_at=row.received_at,
            size=row.size,
            is_seen=row.is_seen,
            is_flagged=row.is_flagged,
            is_draft=row.is_draft,
        )
        for row in rows
    ]


def fetch_summaries(mailbox: MailboxRow, query: SummaryQuery) -> SummaryPage:
    conditions = [MessageRow.uid >= query.min_uid, MessageRow.uid <= query.max_uid]
    summaries = select_summaries(mailbox, conditions, query.limit + 1)
    next_max_uid = summaries[query.limit].uid if len(summaries) > query.limit else None
    return SummaryPage(summaries[: query.limit], next_max_uid)


def search_messages(mailbox: MailboxRow, query: SearchQuery) -> list[MessageSummary]:
    # Substrings match as in IMAP (RFC 3501 section 6.4.4), also in scripts that have no word separators.
    words = set(normalize_search_text(query.text).split())
    conditions = [ContentRow.search_text.contains(word, autoescape=True) for word in words]
    return select_summaries(mailbox, conditions, query.limit) if words else []


def select_existing_uids(mailbox: MailboxRow) -> list[UidRange]:
    assigned_uids = func.multirange(func.int8range(1, MailboxRow.uid_next))
    statement = select(func.unnest(assigned_uids.op("-")(MailboxRow.removed_uids)))
    ranges = db.session.scalars(statement.where(MailboxRow.id == mailbox.id))
    return [UidRange(uid_range.lower, uid_range.upper - 1) for uid_range in ranges]


def fetch_changes(mailbox: MailboxRow, since_modseq: int) -> MailboxChanges:
    uids = func.array_agg(MessageRow.uid)
    uid_lists = db.session.execute(
        select(uids, uids.filter(MessageRow.is_seen), uids.filter(MessageRow.is_flagged)).where(
            MessageRow.mailbox_id == mailbox.id, MessageRow.modseq > since_modseq
        )
    ).one()
    changed_uids, seen_uids, flagged_uids = (compress_uids(list(uid_list or ())) for uid_list in uid_lists)
    existing_uids = select_existing_uids(mailbox) if since_modseq else changed_uids
    return MailboxChanges(existing_uids, changed_uids, seen_uids, flagged_uids)


def fetch_bodies(mailbox: MailboxRow, uids: list[int]) -> list[FetchedBody]:
    size = func.octet_length(ContentRow.body_json)
    offset = (func.sum(size).over(order_by=MessageRow.uid) - size).label("byte_offset")
    bodies = (
        select(MessageRow.uid, ContentRow.id, ContentRow.body_json, offset)
        .join(ContentRow)
        .where(MessageRow.mailbox_id == mailbox.id, MessageRow.uid.in_(uids))
        .subquery()
    )
    statement = select(bodies.c.uid, bodies.c.id, bodies.c.body_json).order_by(bodies.c.uid)
    rows = db.session.execute(statement.where(bodies.c.byte_offset < MAX_BODY_PAGE_BYTES))
    return [FetchedBody(uid, load_body(content_id, body_json)) for uid, content_id, body_json in rows]


def get_content_id(mailbox: MailboxRow, uid: int) -> UUID:
    content_id = db.session.scalar(select(MessageRow.content_id).filter_by(mailbox_id=mailbox.id, uid=uid))
    if content_id is None:
        raise NotFoundError(f"The mailbox has no message with UID {uid}.")
    return content_id
