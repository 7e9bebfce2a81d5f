"""Keeps a large outgoing message out of memory for the duration of its upload."""

import io
from collections.abc import Iterator
from datetime import datetime
from tempfile import TemporaryFile
from typing import IO

from kithmail.cooperative import run_in_native_thread
from kithmail.mime import build_message
from kithmail.records.outgoing import OutgoingMessage

MAX_IN_MEMORY_BYTES = 512 * 1024
# The timeout of a socket applies to a whole `sendall` call, so a slow upload needs small chunks.
CHUNK_BYTES = 64 * 1024


class SpooledMessage:
    def __init__(self, raw: bytes) -> None:
        self._size = len(raw)
        # The file has no name, so it disappears when it is closed or the process ends.
        self._file: IO[bytes] = TemporaryFile() if self._size > MAX_IN_MEMORY_BYTES else io.BytesIO()  # noqa: SIM115
        self._file.write(raw)

    def __len__(self) -> int:
        return self._size

    def iterate_chunks(self) -> Iterator[bytes]:
        """Yield the message in chunks that each start at the start of a line."""
        self._file.seek(0)
        while chunk := self._file.read(CHUNK_BYTES) + self._file.readline():
            yield chunk

    def close(self) -> None:
        self._file.close()


def spool_message(
    message: OutgoingMessage, contents: list[IO[bytes]], *, include_bcc: bool, date: datetime | None = None
) -> SpooledMessage:
    return run_in_native_thread(
        lambda: SpooledMessage(build_message(message, contents, include_bcc=include_bcc, date=date))
    )
