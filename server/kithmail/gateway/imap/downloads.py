"""Streams a message or an attachment with partial fetches, so that neither is held in memory."""

import binascii
import string
from collections.abc import Iterator
from itertools import chain

from kithmail.errors import NotFoundError, TooLargeError
from kithmail.gateway.endpoint import Endpoint
from kithmail.gateway.imap.bodies import MAX_CONTENT_BYTES, SMALL_MESSAGE_BYTES
from kithmail.gateway.imap.connection import FetchItems, ImapConnection, get_section_content
from kithmail.gateway.imap.pool import ConnectionPool
from kithmail.gateway.imap.skeleton import IDENTITY_ENCODINGS
from kithmail.gateway.imap.structure import BodyPart, parse_structure
from kithmail.mime import extract_attachment
from kithmail.records.bodies import MessageReference

CHUNK_BYTES = 2 * 1024 * 1024
BASE64_ALPHABET = (string.ascii_letters + string.digits + "+/").encode()
NON_BASE64_BYTES = bytes(set(range(256)) - set(BASE64_ALPHABET))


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
        description = self._fetch_items("BODYSTRUCTURE")
        message_size = description[b"RFC822.SIZE"]
        section, separator, file_index = part_id.partition("#")
        # The part identifiers of a small message come from Kithmail's parser, and not from the server's.
        part = _find_leaf(description, section) if message_size > SMALL_MESSAGE_BYTES else None
        if part is None:
            return iter([extract_attachment(self._read_section("", message_size), part_id)])
        if not separator and part.encoding in IDENTITY_ENCODINGS:
            return self.stream_section(part.section)
        if not separator and part.encoding in DECODERS:
            return DECODERS[part.encoding](self.stream_section(part.section))
        # winmail.dat and uuencoded content can be decoded only as a whole.
        header = b"Content-Transfer-Encoding: %b\r\n\r\n" % part.encoding
        entity = header + self._read_section(part.section, part.encoded_size)
        return iter([extract_attachment(entity, f"1{separator}{file_index}")])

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
        reference = self._reference

        def fetch_message(connection: ImapConnection) -> FetchItems:
            connection.select_reference(reference)
            fetched = connection.fetch_messages([reference.uid], items)
            if reference.uid not in fetched:
                raise NotFoundError(f"{reference.mailbox!r} has no message with UID {reference.uid}.")
            return fetched[reference.uid]

        return self._pool.run_operation(self._endpoint, reference.mailbox, fetch_message)


def _find_leaf(description: FetchItems, section: str) -> BodyPart | None:
    root = parse_structure(description.get(b"BODYSTRUCTURE"))
    parts = root.iterate_parts() if root else ()
    return next((part for part in parts if part.section == section and not part.children), None)


def decode_base64(chunks: Iterator[bytes]) -> Iterator[bytes]:
    pending = b""
    for chunk in chunks:
        # RFC 2045 section 6.8: characters outside the alphabet are ignored.
        pending += chunk.translate(None, NON_BASE64_BYTES)
        end = len(pending) - len(pending) % 4
        yield binascii.a2b_base64(pending[:end])
        pending = pending[end:]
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


DECODERS = {b"base64": decode_base64, b"quoted-printable": decode_quoted_printable}
