"""Encodes the header fields of an outgoing message.

This uses the compat32 API. `email.policy.default` decodes typed text that looks like an encoded word, which
can add a header line, and it encodes long message identifiers, which breaks threading.
"""

import re
from datetime import datetime
from email.header import Header
from email.utils import format_datetime, formataddr
from urllib.parse import quote

from kithmail.errors import InvalidRequestError
from kithmail.mime.addresses import encode_email_address
from kithmail.mime.decoding import collapse_whitespace, remove_unprintable
from kithmail.records.outgoing import OutgoingAddress, OutgoingMessage

MESSAGE_IDENTIFIER = re.compile(r"[!-;=?-~]{1,900}")
# Non-ASCII text, a literal encoded word, or a word that is too long to fold.
REQUIRES_ENCODING = re.compile(r"[^ -~]|=\?|\S{200}")
PLAIN_FILENAME = re.compile(r"[\w .,()+-]{1,60}", re.ASCII)
FILENAME_SEGMENT_LENGTH = 60


def build_header_fields(message: OutgoingMessage, date: datetime, *, include_bcc: bool) -> dict[str, str]:
    if not MESSAGE_IDENTIFIER.fullmatch(message.message_id):
        raise InvalidRequestError(f"message_id {message.message_id!r} is not a valid message identifier.")
    # Bcc addresses are validated even when the field is left out.
    bcc = _format_addresses(message.bcc)
    fields = {
        "Date": format_datetime(date),
        "From": _format_addresses([message.sender]),
        "To": _format_addresses(message.to),
        "Cc": _format_addresses(message.cc),
        "Bcc": bcc if include_bcc else "",
        "Subject": _encode_text(message.subject),
        "Message-ID": _format_identifiers([message.message_id]),
        "In-Reply-To": _format_identifiers([message.in_reply_to or ""]),
        "References": _format_identifiers(message.references or [message.in_reply_to or ""]),
    }
    if message.bcc and not message.to and not message.cc:
        fields["To"] = "undisclosed-recipients:;"
    return {name: value for name, value in fields.items() if value}


def format_filename_parameter(filename: str) -> str:
    filename = _normalize_text(filename)
    if PLAIN_FILENAME.fullmatch(filename):
        return f'filename="{filename}"'
    if len(filename) <= FILENAME_SEGMENT_LENGTH:
        return f"filename*=utf-8''{quote(filename, safe='')}"
    # RFC 2231 section 4.1: continuations keep each line below the limit of 998 characters.
    offsets = range(0, len(filename), FILENAME_SEGMENT_LENGTH)
    segments = [quote(filename[offset : offset + FILENAME_SEGMENT_LENGTH], safe="") for offset in offsets]
    segments[0] = f"utf-8''{segments[0]}"
    return "; ".join(f"filename*{index}*={segment}" for index, segment in enumerate(segments))


def _normalize_text(text: str) -> str:
    return collapse_whitespace(remove_unprintable(text))


def _encode_text(text: str) -> str:
    text = _normalize_text(text)
    if not REQUIRES_ENCODING.search(text):
        return text
    # The generator folds the field again, at the spaces between the encoded words.
    return collapse_whitespace(Header(text, "utf-8").encode(maxlinelen=66))


def _format_addresses(addresses: list[OutgoingAddress]) -> str:
    return ", ".join(
        formataddr((_encode_text(address.name), encode_email_address(address.email))) for address in addresses
    )


def _format_identifiers(identifiers: list[str]) -> str:
    """Skip a malformed identifier, which comes from the answered message and must not prevent a reply."""
    return " ".join(
        f"<{identifier}>" for identifier in identifiers if MESSAGE_IDENTIFIER.fullmatch(identifier)
    )
