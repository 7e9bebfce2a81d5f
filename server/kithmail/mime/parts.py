"""The MIME tree of a message, with IMAP section numbers (RFC 3501 section 6.4.5)."""

from collections.abc import Iterator
from email.feedparser import BytesFeedParser
from email.message import Message
from email.policy import Compat32
from functools import cached_property
from io import BytesIO
from itertools import count
from typing import Any, cast

from kithmail.mime.base64_runs import Base64Runs
from kithmail.mime.decoding import (
    decode_encoded_words,
    decode_raw_field,
    decode_text,
)
from kithmail.mime.header_fields import HEADER_END, find_charset, repair_header_block
from kithmail.mime.limits import (
    MAX_HEADER_BYTES,
    MAX_MESSAGE_LINE_COUNT,
    MAX_MIME_DEPTH,
    MAX_PART_COUNT,
    LimitExceededError,
)
from kithmail.mime.transfer_encodings import decode_base64

MESSAGE_TYPES = frozenset({"message/rfc822", "message/global"})
FEED_CHUNK_BYTES = 64 * 1024
# The `email` package splits parameters in quadratic time.
MAX_MIME_FIELD_LENGTH = 8192
MAX_PARAMETER_COUNT = 100


class RawFieldPolicy(Compat32):
    """Returns each field as an unfolded string. Compat32 would replace its 8-bit bytes."""

    def header_fetch_parse(self, name: str, value: str) -> str:
        segments = value[:MAX_MIME_FIELD_LENGTH].split(";")
        return ";".join(segments[:MAX_PARAMETER_COUNT]).replace("\r", "").replace("\n", "").strip()


RAW_FIELD_POLICY = RawFieldPolicy()


class Part(Message):
    """A MIME entity that enforces the depth and part count limits while the parser builds the tree."""

    def __init__(self, policy: Any, runs: Base64Runs, field_charset: str | None) -> None:
        super().__init__(policy)
        self.depth = 0
        self.part_counter = count(1)
        self._runs = runs
        self._field_charset = field_charset

    def attach(self, payload: Any) -> None:
        payload.set_parent(self)
        super().attach(payload)

    def set_parent(self, parent: "Part") -> None:
        self.depth = parent.depth + 1
        self.part_counter = parent.part_counter
        if self.depth > MAX_MIME_DEPTH:
            raise LimitExceededError("too_complex", f"The MIME depth exceeds {MAX_MIME_DEPTH}.")
        if next(self.part_counter) > MAX_PART_COUNT:
            raise LimitExceededError("too_complex", f"The part count exceeds {MAX_PART_COUNT}.")

    def get_content_type(self) -> str:
        # The parser keeps the exact bytes of an enclosed message only if it does not recognize the type.
        mime_type = self.mime_type
        return "application/octet-stream" if mime_type.startswith("message/") else mime_type

    def get_param(
        self, param: str, failobj: Any = None, header: str = "content-type", unquote: bool = True
    ) -> Any:
        try:
            return super().get_param(param, failobj, header, unquote)
        except TypeError:
            # The `email` package fails on a parameter that occurs both with and without a section number.
            return failobj

    @cached_property
    def mime_type(self) -> str:
        """The parser reads this only after it has added every field."""
        return decode_raw_field(super().get_content_type()).partition(" ")[0]

    @cached_property
    def filename(self) -> str:
        return self.get_parameter("filename", "content-disposition") or self.get_parameter("name")

    def get_field(self, name: str) -> str:
        return decode_raw_field(self.get(name, ""), self._field_charset)

    def get_parameter(self, name: str, field_name: str = "content-type") -> str:
        if name not in self.get(field_name, "").lower():
            return ""
        value = self.get_param(name, "", field_name)
        if isinstance(value, tuple):
            # RFC 2231 section 4. The `email` package maps each percent-encoded byte to one character.
            charset, _, text = value
            value = decode_text(text.encode("latin-1", "surrogateescape"), charset)
        return decode_encoded_words(decode_raw_field(value, self._field_charset))

    def decode_content(self) -> bytes:
        output = BytesIO()
        # Joining the chunks would hold the content twice.
        output.writelines(self.decode_chunks())
        return output.getvalue()

    def count_content_bytes(self) -> int:
        return sum(map(len, self.decode_chunks()))

    def decode_chunks(self) -> Iterator[bytes]:
        if self._runs.is_empty or self.get_field("content-transfer-encoding").lower() != "base64":
            payload = cast(bytes | None, self.get_payload(decode=True)) or b""
            return map(bytes, self._runs.restore_runs(payload))
        payload = str(self.get_payload()).encode("ascii", "ignore")
        return decode_base64(map(bytes, self._runs.restore_runs(payload)))

    def iterate_children(self, section: str) -> Iterator[tuple["Part", str]]:
        """Yield each child of a multipart entity with its section number."""
        for number, child in enumerate(cast(list[Part], self.get_payload()), start=1):
            yield child, join_section(section, number)


def is_attached_file(disposition: str | None, *, has_filename: bool) -> bool:
    return disposition == "attachment" or (has_filename and disposition != "inline")


def join_section(section: str, number: int) -> str:
    return f"{section}.{number}" if section else str(number)


def parse_message(raw: bytes, section: str = "", parent: Part | None = None) -> tuple[Part, str]:
    """Return the root entity of `raw` and its section. `parent` is the part that encloses the message."""
    runs = Base64Runs()
    field_charset = None if raw.isascii() else find_charset(raw)

    def create_part(policy: Any = RAW_FIELD_POLICY) -> Part:
        part = Part(policy, runs, field_charset)
        if parent is not None:
            part.depth, part.part_counter = parent.depth + 1, parent.part_counter
        return part

    if len(raw) > MAX_HEADER_BYTES and not HEADER_END.search(raw, 0, MAX_HEADER_BYTES):
        raise LimitExceededError("too_large", f"The header exceeds {MAX_HEADER_BYTES} bytes.")
    if max(raw.count(b"\n"), raw.count(b"\r")) > MAX_MESSAGE_LINE_COUNT:
        raise LimitExceededError("too_large", f"The message exceeds {MAX_MESSAGE_LINE_COUNT} lines.")
    parser = BytesFeedParser(create_part, policy=cast(Any, RAW_FIELD_POLICY))
    raw = repair_header_block(runs.remove_runs(raw))
    for offset in range(0, len(raw), FEED_CHUNK_BYTES):
        parser.feed(raw[offset : offset + FEED_CHUNK_BYTES])
    root = parser.close()
    if parent is not None:
        root.set_parent(parent)
    return root, section if root.is_multipart() else join_section(section, 1)
