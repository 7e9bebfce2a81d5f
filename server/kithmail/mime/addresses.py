"""Parses received address fields and validates the addresses of outgoing mail."""

import email.utils
import re
from functools import lru_cache

import idna

from kithmail.errors import InvalidRequestError
from kithmail.mime.decoding import decode_encoded_words, escape_encoded_words
from kithmail.records.outgoing import OutgoingMessage
from kithmail.records.summaries import Address

# Where Python has strict parsing, it discards a whole field because of one malformed address.
LENIENT_PARSING = {"strict": False} if getattr(email.utils, "supports_strict_parsing", False) else {}
# The `email` package parses a group in quadratic time.
MAX_FIELD_LENGTH = 64 * 1024
MAX_COMMA_COUNT = 3000
MAX_CACHED_FIELD_LENGTH = 300
RECEIVED_ADDRESS = re.compile(r'(?:"[^"]+"|[^\s@<>"]+)@[^\s@<>"]+')
# In "boss@example.org <other@example.net>", the first address is only a display name.
UNQUOTED_NAME_WITH_ADDRESS = re.compile(r'("(?:\\.|[^"\\])*"?)|(?<![^,])[^",:;<>()@]*+@[^",:;<>()]*+(?=<)')
ATOM = r"[A-Za-z0-9!#$%&'*+/=?^_`{|}~-]+"
# RFC 5321 sections 4.1.2 and 4.5.3.1.3.
LOCAL_PART = re.compile(rf'{ATOM}(?:\.{ATOM})*|"[ !#-\[\]-~]+"')
MAX_ADDRESS_LENGTH = 254


def parse_addresses(value: str) -> list[Address]:
    """Return the distinct addresses of an unfolded address field."""
    if not value:
        return []
    if len(value) <= MAX_CACHED_FIELD_LENGTH:
        return list(_parse_cached_field(value))
    return list(_parse_field(",".join(value[:MAX_FIELD_LENGTH].split(",")[:MAX_COMMA_COUNT])))


def _parse_field(value: str) -> tuple[Address, ...]:
    if "@" not in value:
        # Some senders encode the address together with the name.
        value = decode_encoded_words(value)
    value = UNQUOTED_NAME_WITH_ADDRESS.sub(
        lambda match: match[1] or f'"{match[0]}"', escape_encoded_words(value)
    )
    try:
        pairs = email.utils.getaddresses([value], **LENIENT_PARSING)
    except RecursionError:
        return ()

    addresses: dict[str, Address] = {}
    name_fragments: list[str] = []
    for name, address in pairs:
        if " " in address and "@" in address and not name and '"' not in address:
            # The angle brackets are missing: "Jane Doe jane@example.org".
            name, _, address = address.rpartition(" ")
        if not RECEIVED_ADDRESS.fullmatch(address):
            # An unquoted comma splits "Doe, Jane <jane@example.org>" into two entries.
            if address and not name and "@" not in address:
                name_fragments.append(address)
            continue
        address = address.lower()
        if address not in addresses or not addresses[address].name:
            full_name = ", ".join([*name_fragments, name]) if name else ""
            addresses[address] = Address(_decode_name(full_name), address)
        name_fragments = []
    return tuple(addresses.values()) or _get_local_address(pairs)


# Most fields of a mailbox repeat, and address parsing dominates the time of a first sync.
_parse_cached_field = lru_cache(maxsize=4096)(_parse_field)


def _get_local_address(pairs: list[tuple[str, str]]) -> tuple[Address, ...]:
    """Keep a sole address without a domain, such as the MAILER-DAEMON of a bounce."""
    if len(pairs) != 1 or not LOCAL_PART.fullmatch(pairs[0][1]):
        return ()
    name, address = pairs[0]
    return () if "undisclosed" in address.lower() else (Address(_decode_name(name), address.lower()),)


def _decode_name(name: str) -> str:
    name = decode_encoded_words(name).strip()
    is_quoted = len(name) > 1 and name[0] == name[-1] and name[0] in "'\""
    return name[1:-1] if is_quoted else name


def encode_email_address(address: str) -> str:
    """Return the ASCII form of `address` for a header or an SMTP envelope."""
    local_part, _, domain = address.strip().rpartition("@")
    error = InvalidRequestError(f"{address} is not a valid e-mail address.", {"address": address})
    try:
        encoded_address = f"{local_part}@{idna.encode(domain, uts46=True).decode()}"
    except UnicodeError as cause:
        raise error from cause
    is_too_long = len(encoded_address) > MAX_ADDRESS_LENGTH
    if is_too_long or encoded_address.endswith(".") or not LOCAL_PART.fullmatch(local_part):
        raise error
    return encoded_address


def list_recipients(message: OutgoingMessage) -> list[str]:
    """Return each distinct address once, as the user wrote it."""
    recipients: dict[str, str] = {}
    for address in (*message.to, *message.cc, *message.bcc):
        recipients.setdefault(encode_email_address(address.email).lower(), address.email)
    if not recipients:
        raise InvalidRequestError("The message has no recipient.")
    return list(recipients.values())
