"""Turns the bytes of bodies and header fields into text that JSON, SQLite and PostgreSQL accept."""

import codecs
import re
from email.errors import HeaderParseError
from email.header import decode_header

import webencodings

# The labels whose meaning in mail differs from the WHATWG table. Senders label UTF-8 as its ASCII subset.
MAIL_ENCODINGS = {
    label: webencodings.Encoding(label, codecs.lookup(codec_name))
    for label, codec_name in {
        "ascii": "utf-8",
        "us-ascii": "utf-8",
        "ansi_x3.4-1968": "utf-8",
        "utf-7": "utf-7",
        "unicode-1-1-utf-7": "utf-7",
        "iso-2022-jp": "iso2022_jp_ext",
        "iso-2022-kr": "iso2022_kr",
        "hz-gb-2312": "hz",
        "cp850": "cp850",
        "cp932": "cp932",
        "cp936": "gb18030",
        "cp949": "cp949",
    }.items()
}
REPLACEMENT_CHARACTER = "\ufffd"
UNPRINTABLE_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f\ud800-\udfff\ufffe\uffff]")
# RFC 2047 section 6.2: white space between adjacent encoded words is not displayed.
ENCODED_WORD = r"=\?[\w.:*-]{1,60}\?[bq]\?[ ->@-~]*\?="
ENCODED_WORD_RUN = re.compile(rf"{ENCODED_WORD}(?:\s*{ENCODED_WORD}){{0,200}}", re.ASCII | re.IGNORECASE)
ESCAPED_DELIMITERS = {code: f"={code:02X}" for code in b'()<>[]:;@,"'}


def remove_unprintable(text: str) -> str:
    return UNPRINTABLE_CHARACTERS.sub("", text)


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def decode_text(content: bytes, charset: str | None) -> str:
    """Decode `content`. A missing or unknown `charset` means UTF-8."""
    label = (charset or "").lower()
    encoding = (
        MAIL_ENCODINGS.get(label) or webencodings.lookup(remove_unprintable(label)) or webencodings.UTF8
    )
    text, _ = webencodings.decode(content, encoding, errors="replace")
    return remove_unprintable(text)


def decode_field_bytes(content: bytes, charset: str | None) -> str:
    """A field is in UTF-8 (RFC 6532 section 3.2) or, from older senders, in the `charset` of the body."""
    text = decode_text(content, "utf-8")
    return decode_text(content, charset) if REPLACEMENT_CHARACTER in text else text


def decode_raw_field(value: str, charset: str | None = None) -> str:
    """Unfold a field, and decode the 8-bit bytes that the `email` parser has escaped."""
    if value.isprintable():
        return value.strip()
    return collapse_whitespace(decode_field_bytes(value.encode("utf-8", "surrogateescape"), charset))


def decode_encoded_words(value: str) -> str:
    if "=?" not in value:
        return value
    return collapse_whitespace(ENCODED_WORD_RUN.sub(_decode_word_run, value))


def escape_encoded_words(value: str) -> str:
    """Encode the address delimiters that senders leave in an encoded name against RFC 2047 section 5."""
    return ENCODED_WORD_RUN.sub(lambda match: match[0].translate(ESCAPED_DELIMITERS), value)


def _decode_word_run(match: re.Match[str]) -> str:
    try:
        words = decode_header(match[0])
    except HeaderParseError:
        return match[0]
    # RFC 2231 section 5: a language tag may follow the charset.
    return "".join(decode_text(content, (charset or "").partition("*")[0]) for content, charset in words)
