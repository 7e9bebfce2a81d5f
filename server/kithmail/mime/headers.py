"""Parses the header fields that a message summary needs."""

import re
from datetime import UTC, datetime
from email.message import Message
from email.parser import BytesHeaderParser
from email.utils import parsedate_to_datetime
from urllib.parse import unquote

from kithmail.mime.addresses import parse_addresses
from kithmail.mime.decoding import REPLACEMENT_CHARACTER, decode_encoded_words, decode_raw_field
from kithmail.mime.limits import MAX_HEADER_BYTES
from kithmail.records.summaries import Address, MessageHeaders

SUMMARY_HEADER_FIELDS = (
    "Message-ID", "In-Reply-To", "References", "From", "Reply-To", "To", "Cc", "Bcc", "X-Original-To",
    "Delivered-To", "Subject", "Date", "List-Id", "List-Post", "List-Unsubscribe", "Precedence",
    "Content-Type",
)  # fmt: skip
MAX_REFERENCE_COUNT = 100
MAX_SUBJECT_LENGTH = 1000
HEADER_END = re.compile(rb"\n\r?\n")
# RFC 5322 section 4.5 allows white space before the colon.
OBSOLETE_FIELD_NAME = re.compile(rb"^([\w-]+)[ \t]+:", re.MULTILINE)
UNINDENTED_CONTINUATION = re.compile(rb"\n(?![!-9;-~]+:|[ \t]|--)")
LAST_FIELD_START = re.compile(rb".*\n[!-9;-~]+:", re.DOTALL)
BRACKETED_VALUE = re.compile(r"<([^<>]{1,900})>")
COMMENT = re.compile(r"(?<![^\s>])\([^()]*\)")
# Old clients write 'Message from Jane <jane@example.org> of "date" <id@example.org>'.
PARENT_AUTHOR = re.compile(r"\bfrom [^<>]{0,200}<[^<>]*>")
BARE_IDENTIFIER = re.compile(r"[^\s<>]{1,900}")
MAILTO_ADDRESS = re.compile(r"mailto:([^>?,\s]+)", re.IGNORECASE)
CHARSET_PARAMETER = re.compile(
    rb"^content-type:(?:.|\n[ \t]){0,300}?charset ?= ?\"?([\w.:-]{1,40})", re.IGNORECASE | re.MULTILINE
)
CHARSET_SEARCH_BYTES = 32 * 1024


class HeaderFields:
    """The unfolded fields of a message, by lower-case name."""

    def __init__(self, message: Message, charset: str | None) -> None:
        self._charset = charset
        self._values: dict[str, list[str]] = {}
        for name, value in message.raw_items():
            self._values.setdefault(name.lower(), []).append(value)

    def has_field(self, name: str) -> bool:
        return name in self._values

    def get_value(self, name: str) -> str:
        values = self._values.get(name)
        return decode_raw_field(values[0], self._charset) if values else ""

    def get_addresses(self, name: str) -> list[Address]:
        values = self._values.get(name)
        return parse_addresses(decode_raw_field(", ".join(values), self._charset)) if values else []


def parse_headers(raw: bytes) -> MessageHeaders:
    """Parse a header block or a whole message. A malformed field yields its empty value."""
    header_block = raw[: _find_header_end(raw)]
    message = BytesHeaderParser().parsebytes(header_block)
    if message.defects:
        message = BytesHeaderParser().parsebytes(repair_header_block(header_block))
    return _read_headers(HeaderFields(message, None if header_block.isascii() else find_charset(raw)))


def find_charset(raw: bytes) -> str | None:
    """Return the first charset that the message or one of its first parts declares."""
    match = CHARSET_PARAMETER.search(raw, 0, CHARSET_SEARCH_BYTES)
    return match[1].decode() if match else None


def requires_part_charset(header_block: bytes) -> bool:
    """Return whether `parse_headers` needs the start of the body to decode `header_block`."""
    if header_block.isascii() or find_charset(header_block):
        return False
    return REPLACEMENT_CHARACTER in header_block.decode(errors="replace")


def repair_header_block(raw: bytes) -> bytes:
    """Fix the malformed lines that the `email` parser would take for the start of the body."""
    header_block = raw[: _find_header_end(raw)]
    repaired_block = OBSOLETE_FIELD_NAME.sub(rb"\1:", header_block.removeprefix(b"\xef\xbb\xbf"))
    has_header = b":" in repaired_block.partition(b"\n")[0]
    if not has_header:
        return raw
    if match := LAST_FIELD_START.match(repaired_block):
        repaired_block = UNINDENTED_CONTINUATION.sub(b"\n ", match[0]) + repaired_block[match.end() :]
    return raw if repaired_block == header_block else repaired_block + raw[len(header_block) :]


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
        subject=decode_encoded_words(fields.get_value("subject"))[:MAX_SUBJECT_LENGTH],
        date=_parse_date(fields.get_value("date")),
        list_id=list_id,
        list_name=list_name,
        list_post=_parse_list_post(fields.get_value("list-post")),
        is_bulk=fields.has_field("list-unsubscribe") or fields.get_value("precedence").lower() == "bulk",
        has_attachments=fields.get_value("content-type").lower().startswith("multipart/mixed"),
    )


def _find_header_end(raw: bytes) -> int:
    match = HEADER_END.search(raw, 0, MAX_HEADER_BYTES)
    return match.start() + 1 if match else MAX_HEADER_BYTES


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
