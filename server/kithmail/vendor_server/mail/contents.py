"""Parses a message once, when it is stored, so that reads need neither the blob nor the parser.

A record that an earlier version stored with other fields is parsed from its blob until `reparse_contents`.
"""

import unicodedata
from datetime import timedelta
from typing import IO, Any
from uuid import UUID, uuid4

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import delete, exists, func, insert, select, text, update

from kithmail.cooperative import run_in_native_thread
from kithmail.database import db
from kithmail.errors import TooLargeError
from kithmail.mime import MAX_MESSAGE_BYTES, parse_body, parse_headers
from kithmail.records.bodies import MessageBody
from kithmail.records.summaries import MessageHeaders
from kithmail.vendor_server.blob_storage import get_blob_storage
from kithmail.vendor_server.mail.models import ContentRow, MessageRow
from kithmail.vendor_server.outbound.models import OutboundRow

# Longer than any delivery takes from storing a content to referencing it.
UNREFERENCED_CONTENT_AGE = timedelta(hours=1)
CLEANUP_BATCH_SIZE = 1000

HEADERS_ADAPTER = TypeAdapter(MessageHeaders)
BODY_ADAPTER = TypeAdapter(MessageBody)


def normalize_search_text(search_text: str) -> str:
    # PostgreSQL text cannot contain NUL.
    return unicodedata.normalize("NFKC", search_text).casefold().replace("\x00", "")


def build_search_text(headers: MessageHeaders, body: MessageBody) -> str:
    """Return each distinct word of the message once."""
    addresses = [headers.sender, *headers.to, *headers.cc, *headers.bcc]
    texts = [
        headers.subject,
        *(f"{address.name} {address.email}" for address in addresses if address),
        *(attachment.filename for attachment in body.attachments),
        body.visible_text,
        body.quoted_text,
    ]
    return " ".join(dict.fromkeys(normalize_search_text(" ".join(texts)).split()))


def parse_content_columns(raw: bytes) -> dict[str, Any]:
    headers = parse_headers(raw)
    body = parse_body(raw)
    return {
        "headers_json": HEADERS_ADAPTER.dump_json(headers).decode(),
        "body_json": BODY_ADAPTER.dump_json(body).decode(),
        "search_text": build_search_text(headers, body),
    }


def store_content(raw: bytes) -> UUID:
    """Commit a `ContentRow` and write its blob. The cleanup deletes both unless a row references them."""
    if len(raw) > MAX_MESSAGE_BYTES:
        raise TooLargeError(f"The message has {len(raw)} bytes; the limit is {MAX_MESSAGE_BYTES}.")
    content_id = uuid4()
    columns = {"id": content_id, "size": len(raw), **run_in_native_thread(lambda: parse_content_columns(raw))}
    # The commit that references the content flushes this one too, which saves a disk write.
    db.session.execute(text("SET LOCAL synchronous_commit = off"))
    db.session.execute(insert(ContentRow), columns)
    # The row precedes the blob, so that a crash leaves no blob that the cleanup cannot find.
    db.session.commit()
    get_blob_storage().write_blob(content_id.hex, raw)
    return content_id


def open_content(content_id: UUID) -> IO[bytes]:
    return get_blob_storage().open_blob(content_id.hex)


def read_content(content_id: UUID) -> bytes:
    with open_content(content_id) as file:
        return file.read()


def load_headers(content_id: UUID, headers_json: str) -> MessageHeaders:
    try:
        return HEADERS_ADAPTER.validate_json(headers_json)
    except ValidationError:
        return parse_headers(read_content(content_id))


def load_body(content_id: UUID, body_json: str) -> MessageBody:
    try:
        return BODY_ADAPTER.validate_json(body_json)
    except ValidationError:
        return parse_body(read_content(content_id))


def reparse_contents() -> int:
    """Parse every stored message again, and return their number."""
    statement = select(ContentRow.id).where(exists().where(MessageRow.content_id == ContentRow.id))
    content_ids = db.session.scalars(statement).all()
    for content_id in content_ids:
        columns = parse_content_columns(read_content(content_id))
        db.session.execute(update(ContentRow).where(ContentRow.id == content_id).values(columns))
        db.session.commit()
    return len(content_ids)


def delete_unreferenced_contents() -> None:
    statement = (
        select(ContentRow.id)
        .where(
            ContentRow.created_at < func.now() - UNREFERENCED_CONTENT_AGE,
            ~exists().where(MessageRow.content_id == ContentRow.id),
            ~exists().where(OutboundRow.content_id == ContentRow.id),
        )
        .limit(CLEANUP_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    while content_ids := db.session.scalars(statement).all():
        # The foreign keys make this fail, before any blob is deleted, if a content gained a reference.
        db.session.execute(delete(ContentRow).where(ContentRow.id.in_(content_ids)))
        for content_id in content_ids:
            get_blob_storage().delete_blob(content_id.hex)
        db.session.commit()
