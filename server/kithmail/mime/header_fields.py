"""Splits header blocks into unfolded fields."""

import re

from fast_mail_parser import ParseError, parse_many

from kithmail.mime.addresses import parse_addresses
from kithmail.mime.decoding import REPLACEMENT_CHARACTER, decode_field_bytes, decode_raw_field
from kithmail.mime.limits import MAX_HEADER_BYTES
from kithmail.records.summaries import Address

HEADER_END = re.compile(rb"\n\r?\n")
# RFC 5322 section 4.5 allows white space before the colon.
OBSOLETE_FIELD_NAME = re.compile(rb"^([\w-]+)[ \t]+:", re.MULTILINE)
UNINDENTED_CONTINUATION = re.compile(rb"\n(?![!-9;-~]+:|[ \t]|--)")
LAST_FIELD_START = re.compile(rb".*\n[!-9;-~]+:", re.DOTALL)
# An mbox separator, or the continuation of a field that is missing.
LEADING_LINES = re.compile(rb"\A(?:(?:From |[ \t]).*\n)+")
CHARSET_PARAMETER = re.compile(
    rb"^content-type:(?:.|\n[ \t]){0,300}?charset ?= ?\"?([\w.:-]{1,40})", re.IGNORECASE | re.MULTILINE
)
CHARSET_SEARCH_BYTES = 32 * 1024
# One header can have fields in UTF-8 and fields in another charset.
MAX_SEPARATELY_DECODED_LINE_COUNT = 1000
# The parser decodes encoded words. RFC 2047 section 6.2 allows that only after a field is split into
# addresses, because a decoded name can look like an address. This start of an encoded word hides it.
MASKED_WORD_START = "=\0?"


class HeaderFields:
    """The unfolded fields of a message, by lower-case name."""

    def __init__(self, values_by_name: dict[str, list[str]]) -> None:
        self._values: dict[str, list[str]] = {}
        for name, values in values_by_name.items():
            self._values.setdefault(name.lower(), []).extend(values)

    def has_field(self, name: str) -> bool:
        return name in self._values

    def get_value(self, name: str) -> str:
        values = self._values.get(name)
        return _unmask_value(values[0]) if values else ""

    def get_addresses(self, name: str) -> list[Address]:
        values = self._values.get(name)
        return parse_addresses(_unmask_value(", ".join(values))) if values else []


def read_header_fields(messages: list[bytes]) -> list[HeaderFields]:
    """Return the fields of each of `messages`, which are header blocks or whole messages."""
    results = parse_many([_prepare_header_block(raw) for raw in messages], mode="metadata", threads=1)
    return [HeaderFields({} if isinstance(result, ParseError) else result.headers) for result in results]


def find_charset(raw: bytes) -> str | None:
    """Return the first charset that the message or one of its first parts declares."""
    match = CHARSET_PARAMETER.search(raw, 0, CHARSET_SEARCH_BYTES)
    return match[1].decode() if match else None


def requires_part_charset(header_block: bytes) -> bool:
    """Return whether `read_header_fields` needs the start of the body to decode `header_block`."""
    if header_block.isascii() or find_charset(header_block):
        return False
    return REPLACEMENT_CHARACTER in header_block.decode(errors="replace")


def repair_header_block(raw: bytes) -> bytes:
    """Fix the malformed lines that a parser would take for the start of the body."""
    header_block = _get_header_block(raw)
    if not UNINDENTED_CONTINUATION.search(b"\n" + header_block.rstrip()):
        return raw
    repaired_block = OBSOLETE_FIELD_NAME.sub(rb"\1:", header_block.removeprefix(b"\xef\xbb\xbf"))
    has_header = b":" in repaired_block.partition(b"\n")[0]
    if not has_header:
        return raw
    if match := LAST_FIELD_START.match(repaired_block):
        repaired_block = UNINDENTED_CONTINUATION.sub(b"\n ", match[0]) + repaired_block[match.end() :]
    return raw if repaired_block == header_block else repaired_block + raw[len(header_block) :]


def _get_header_block(raw: bytes) -> bytes:
    match = HEADER_END.search(raw, 0, MAX_HEADER_BYTES)
    return raw[: match.start() + 1 if match else MAX_HEADER_BYTES]


def _prepare_header_block(raw: bytes) -> str:
    header_block = LEADING_LINES.sub(b"", repair_header_block(_get_header_block(raw)))
    if header_block.isascii():
        text = header_block.decode()
    else:
        charset = find_charset(raw)
        lines = header_block.split(b"\n", MAX_SEPARATELY_DECODED_LINE_COUNT)
        text = "\n".join(decode_field_bytes(line, charset) for line in lines)
    return text.replace("\r\n", "\n").replace("\r", "\n").replace("=?", MASKED_WORD_START)


def _unmask_value(value: str) -> str:
    return decode_raw_field(value.replace(MASKED_WORD_START, "=?"))
