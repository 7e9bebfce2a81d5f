"""Keeps a large outgoing message out of memory for the duration of its upload."""

import io
from collections.abc import Iterator
from contextlib import ExitStack
from datetime import datetime
from tempfile import SpooledTemporaryFile
from typing import IO

from kithmail.cooperative import run_in_native_thread
from kithmail.mime import write_message
from kithmail.records.outgoing import OutgoingMessage

MAX_IN_MEMORY_BYTES = 512 * 1024
# The timeout of a socket applies to a whole `sendall` call, so a slow upload needs small chunks.
CHUNK_BYTES = 64 * 1024


class SpooledMessage:
    def __init__(self, file: IO[bytes]) -> None:
        self._file = file
        self._size = file.seek(0, io.SEEK_END)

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
    with ExitStack() as cleanup:
        # The file has no name, so it disappears when it is closed or the process ends.
        file = cleanup.enter_context(SpooledTemporaryFile(MAX_IN_MEMORY_BYTES))
        run_in_native_thread(
            lambda: write_message(file, message, contents, include_bcc=include_bcc, date=date)
        )
        cleanup.pop_all()
    return SpooledMessage(file)
