"""Parses the header fields that a message summary needs."""

import re
from datetime import UTC, datetime
from email.utils import parsedate_to_datetime
from urllib.parse import unquote

from kithmail.mime.addresses import parse_addresses
from kithmail.mime.decoding import collapse_whitespace, decode_encoded_words, decode_raw_field
from kithmail.mime.header_fields import HeaderFields, read_header_fields
from kithmail.records.summaries import MessageHeaders

SUMMARY_HEADER_FIELDS = (
    "Message-ID", "In-Reply-To", "References", "From", "Reply-To", "To", "Cc", "Bcc", "X-Original-To",
    "Delivered-To", "Subject", "Date", "List-Id", "List-Post", "List-Unsubscribe", "Precedence",
    "Content-Type",
)  # fmt: skip
MAX_REFERENCE_COUNT = 100
MAX_SUBJECT_LENGTH = 1000
BRACKETED_VALUE = re.compile(r"<([^<>]{1,900})>")
COMMENT = re.compile(r"(?<![^\s>])\([^()]*\)")
# Old clients write 'Message from Jane <jane@example.org> of "date" <id@example.org>'.
PARENT_AUTHOR = re.compile(r"\bfrom [^<>]{0,200}<[^<>]*>")
BARE_IDENTIFIER = re.compile(r"[^\s<>]{1,900}")
MAILTO_ADDRESS = re.compile(r"mailto:([^>?,\s]+)", re.IGNORECASE)


def parse_header_blocks(messages: list[bytes]) -> list[MessageHeaders]:
    """Parse header blocks or whole messages. A malformed field yields its empty value."""
    return [_read_headers(fields) for fields in read_header_fields(messages)]


def parse_headers(raw: bytes) -> MessageHeaders:
    return parse_header_blocks([raw])[0]


def _read_headers(fields: HeaderFields) -> MessageHeaders:
    references = _parse_identifiers(fields.get_value("references"))
    # The first reference is the thread's root, and the last ones are the nearest ancestors.
    del references[1 : 1 - MAX_REFERENCE_COUNT]
    list_id, list_name = _parse_list_id(fields.get_value("list-id"))
    return MessageHeaders(
        message_id=next(iter(_parse_identifiers(fields.get_value("message-id"))), None),
        in_reply_to=next(iter(_parse_identifiers(fields.get_value("in-reply-to"))), None),
        references=references,
        sender=next(iter(fields.get_addresses("from")), None),
        reply_to=fields.get_addresses("reply-to"),
        to=fields.get_addresses("to"),
        cc=fields.get_addresses("cc"),
        bcc=fields.get_addresses("bcc"),
        delivered_to=[
            address.email
            for address in fields.get_addresses("x-original-to") + fields.get_addresses("delivered-to")
        ],
        subject=collapse_whitespace(decode_encoded_words(fields.get_value("subject")))[:MAX_SUBJECT_LENGTH],
        date=_parse_date(fields.get_value("date")),
        list_id=list_id,
        list_name=list_name,
        list_post=_parse_list_post(fields.get_value("list-post")),
        is_bulk=fields.has_field("list-unsubscribe") or fields.get_value("precedence").lower() == "bulk",
        has_attachments=fields.get_value("content-type").lower().startswith("multipart/mixed"),
    )


def _parse_identifiers(value: str) -> list[str]:
    if not value:
        return []
    if "(" in value or "from " in value:
        value = PARENT_AUTHOR.sub("", COMMENT.sub("", value)).strip()
    if BARE_IDENTIFIER.fullmatch(value):
        return [value]
    return BRACKETED_VALUE.findall(value.replace(" ", ""))


def _parse_date(value: str) -> datetime | None:
    try:
        date = parsedate_to_datetime(value)
        # RFC 5322 sections 3.3 and 4.3: "-0000" and unknown zones mean UTC.
        return date.astimezone(UTC) if date.tzinfo else date.replace(tzinfo=UTC)
    except (ValueError, OverflowError, IndexError):
        return None


def _parse_list_id(value: str) -> tuple[str | None, str | None]:
    """Return the identifier and the name of a List-Id field (RFC 2919 section 3)."""
    if not value:
        return None, None
    name, _, identifier = decode_encoded_words(value).rpartition("<")
    return identifier.partition(">")[0].strip().lower() or None, name.strip(' "') or None


def _parse_list_post(value: str) -> str | None:
    """RFC 2369 section 3.4: a list that does not allow posting has the value "NO"."""
    match = MAILTO_ADDRESS.search(COMMENT.sub("", value)) if value else None
    addresses = parse_addresses(decode_raw_field(unquote(match[1]))) if match else []
    return addresses[0].email if addresses else None
