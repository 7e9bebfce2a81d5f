"""Streams a message or an attachment with partial fetches, so that neither is held in memory."""

from collections.abc import Callable, Iterator
from itertools import chain

from kithmail.cooperative import run_in_native_thread
from kithmail.errors import TooLargeError
from kithmail.gateway.endpoint import Endpoint
from kithmail.gateway.imap.bodies import MAX_CONTENT_BYTES, SMALL_MESSAGE_BYTES
from kithmail.gateway.imap.connection import FetchItems, ImapConnection, get_section_content
from kithmail.gateway.imap.pool import ConnectionPool, Result
from kithmail.gateway.imap.structure import BodyPart, fetch_structure
from kithmail.mime import extract_attachment
from kithmail.mime.transfer_encodings import DECODERS
from kithmail.records.bodies import MessageReference

CHUNK_BYTES = 2 * 1024 * 1024


class MessageDownload:
    """Takes a connection for each chunk only, so that a slow reader never occupies one."""

    def __init__(self, pool: ConnectionPool, endpoint: Endpoint, reference: MessageReference) -> None:
        self._pool = pool
        self._endpoint = endpoint
        self._reference = reference

    def stream_section(self, section: str) -> Iterator[bytes]:
        """Return the encoded content. The first chunk is fetched at once, so that errors are raised here."""
        chunks = self._iterate_chunks(section)
        return chain([next(chunks)], chunks)

    def stream_attachment(self, part_id: str) -> Iterator[bytes]:
        message_size = self._fetch_items("")[b"RFC822.SIZE"]
        section, separator, file_index = part_id.partition("#")
        # The part identifiers of a small message come from Kithmail's parser, and not from the server's.
        part = self._find_leaf(section) if message_size > SMALL_MESSAGE_BYTES else None
        if part and (separator or part.encoding not in DECODERS):
            # winmail.dat, signed and uuencoded content can be decoded only as a whole.
            header = b"Content-Transfer-Encoding: %b\r\n\r\n" % part.encoding
            entity = header + self._read_section(part.section, part.encoded_size)
            return _extract_whole_part(entity, f"1{separator}{file_index}")
        if part:
            chunks = self._iterate_chunks(part.section)
            # Some servers describe the parts of an enclosed message, but return nothing for them.
            if (first_chunk := next(chunks)) or not part.encoded_size:
                return DECODERS[part.encoding](chain([first_chunk], chunks))
        return _extract_whole_part(self._read_section("", message_size), part_id)

    def _find_leaf(self, section: str) -> BodyPart | None:
        root = self._run_operation(lambda connection: fetch_structure(connection, self._reference.uid))
        parts = root.iterate_parts() if root else ()
        return next((part for part in parts if part.section == section and not part.children), None)

    def _read_section(self, section: str, size: int) -> bytes:
        if size > MAX_CONTENT_BYTES:
            raise TooLargeError(
                f"The part is inside {size} bytes that cannot be streamed; the limit is {MAX_CONTENT_BYTES}."
            )
        return get_section_content(self._fetch_items(f"BODY.PEEK[{section}]"))

    def _iterate_chunks(self, section: str) -> Iterator[bytes]:
        offset = 0
        while True:
            chunk = get_section_content(self._fetch_items(f"BODY.PEEK[{section}]<{offset}.{CHUNK_BYTES}>"))
            yield chunk
            # A longer chunk is the whole section, from a server that ignores the range.
            if len(chunk) != CHUNK_BYTES:
                return
            offset += CHUNK_BYTES

    def _fetch_items(self, items: str) -> FetchItems:
        return self._run_operation(lambda connection: connection.fetch_message(self._reference.uid, items))

    def _run_operation(self, operation: Callable[[ImapConnection], Result]) -> Result:
        def select_and_run(connection: ImapConnection) -> Result:
            connection.select_reference(self._reference)
            return operation(connection)

        return self._pool.run_operation(self._endpoint, self._reference.mailbox, select_and_run)


def _extract_whole_part(raw: bytes, part_id: str) -> Iterator[bytes]:
    return iter([run_in_native_thread(lambda: extract_attachment(raw, part_id))])
