"""Keeps large files out of the `email` parser, which needs several times their size in memory."""

import re
import secrets

# Such a line is neither a boundary, a header field nor blank, so replacing it preserves the MIME structure.
BASE64_LINES = re.compile(rb"^(?:[A-Za-z0-9+/]{60,998}\r?\n){1,4096}", re.MULTILINE)
MIN_RUN_BYTES = 16 * 1024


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
