"""Keeps large files out of the `email` parser, which needs several times their size in memory."""

import binascii
import re
import secrets
from io import BytesIO

# Such a line is neither a boundary, a header field nor blank, so replacing it preserves the MIME structure.
BASE64_LINES = re.compile(rb"^(?:[A-Za-z0-9+/]{60,998}\r?\n){1,4096}", re.MULTILINE)
MIN_RUN_BYTES = 16 * 1024
NON_BASE64_BYTES = re.sub(rb"[A-Za-z0-9+/]", b"", bytes(range(256)))


def decode_base64_segments(segments: list[bytes | memoryview]) -> bytes:
    """Decode one segment at a time, because joining them would copy the whole encoded file."""
    output = BytesIO()
    remainder = b""
    for segment in segments:
        encoded, padding, _ = bytes(segment).partition(b"=")
        encoded = remainder + encoded.translate(None, NON_BASE64_BYTES)
        complete_length = len(encoded) // 4 * 4
        output.write(binascii.a2b_base64(encoded[:complete_length]))
        remainder = encoded[complete_length:]
        # RFC 2045 section 6.8: "=" marks the end of the data.
        if padding:
            break
    # Truncated content can end in a single character, which is less than a byte.
    if len(remainder) > 1:
        output.write(binascii.a2b_base64(remainder + b"=="))
    return output.getvalue()


class Base64Runs:
    def __init__(self) -> None:
        self._marker = secrets.token_hex(16)
        self._runs: list[memoryview] = []

    def remove_runs(self, raw: bytes) -> bytes:
        """Return `raw` with one marker line in place of each long run of base64 lines."""

        def replace_run(match: re.Match[bytes]) -> bytes:
            if match.end() - match.start() < MIN_RUN_BYTES:
                return match[0]
            # The last line break stays, because it may belong to a boundary.
            end = match.end() - (2 if raw.endswith(b"\r\n", 0, match.end()) else 1)
            self._runs.append(memoryview(raw)[match.start() : end])
            return f"{self._marker}{len(self._runs) - 1}{self._marker}".encode() + raw[end : match.end()]

        return BASE64_LINES.sub(replace_run, raw) if len(raw) >= MIN_RUN_BYTES else raw

    def restore_runs(self, payload: bytes) -> list[bytes | memoryview]:
        segments = payload.split(self._marker.encode())
        return [self._runs[int(segment)] if index % 2 else segment for index, segment in enumerate(segments)]

    @property
    def is_empty(self) -> bool:
        return not self._runs
