"""Decodes a Content-Transfer-Encoding from chunks that can end at any byte."""

import binascii
import string
from collections.abc import Callable, Iterator

IDENTITY_ENCODINGS = (b"7bit", b"8bit", b"binary")
BASE64_ALPHABET = (string.ascii_letters + string.digits + "+/").encode()
NON_BASE64_BYTES = bytes(set(range(256)) - set(BASE64_ALPHABET))


def decode_base64(chunks: Iterator[bytes]) -> Iterator[bytes]:
    pending = b""
    for chunk in chunks:
        # RFC 2045 section 6.8: "=" ends the data, and other characters outside the alphabet are ignored.
        encoded, padding, _ = chunk.partition(b"=")
        pending += encoded.translate(None, NON_BASE64_BYTES)
        end = len(pending) - len(pending) % 4
        yield binascii.a2b_base64(pending[:end])
        pending = pending[end:]
        if padding:
            break
    # Truncated content can end in a single character, which is less than a byte.
    if len(pending) > 1:
        yield binascii.a2b_base64(pending + b"==")


def decode_quoted_printable(chunks: Iterator[bytes]) -> Iterator[bytes]:
    pending = b""
    for chunk in chunks:
        pending += chunk
        # An escape has three bytes, so one that starts in the last two is incomplete.
        escape_index = pending.find(b"=", -2)
        end = len(pending) if escape_index < 0 else escape_index
        yield binascii.a2b_qp(pending[:end])
        pending = pending[end:]
    yield binascii.a2b_qp(pending)


DECODERS: dict[bytes, Callable[[Iterator[bytes]], Iterator[bytes]]] = {
    b"base64": decode_base64,
    b"quoted-printable": decode_quoted_printable,
    **dict.fromkeys(IDENTITY_ENCODINGS, iter),
}
