"""Fetches and parses message bodies: small messages whole, large ones without their attachments."""

from collections.abc import Iterator
from contextlib import suppress
from functools import partial

from kithmail.cooperative import run_in_native_thread
from kithmail.errors import NotFoundError, OperationRefusedError, TooLargeError
from kithmail.gateway.imap.connection import FetchItems, ImapConnection, get_section_content
from kithmail.gateway.imap.skeleton import Skeleton
from kithmail.gateway.imap.structure import fetch_structure
from kithmail.gateway.imap.transport import MAX_LITERAL_BYTES
from kithmail.mime import build_placeholder_body, parse_body
from kithmail.mime.limits import MAX_PART_COUNT
from kithmail.records.bodies import MAX_BODY_PAGE_BYTES, BodyQuery, FetchedBody, MessageBody

# Up to this size, the attachments cost less time than the round trip that would avoid them.
SMALL_MESSAGE_BYTES = 256 * 1024
BATCH_BYTES = 4 * 1024 * 1024
MAX_CONTENT_BYTES = 16 * 1024 * 1024
SECTIONS_PER_COMMAND = 100
JSON_BYTES_PER_RECORD = 80


class BodyPage:
    def __init__(self) -> None:
        self.bodies: dict[int, MessageBody] = {}
        self._byte_count = 0

    @property
    def is_full(self) -> bool:
        return self._byte_count >= MAX_BODY_PAGE_BYTES

    def add_body(self, uid: int, body: MessageBody) -> None:
        self.bodies[uid] = body
        self._byte_count += _estimate_json_size(body)

    def parse_messages(self, fetched: dict[int, FetchItems]) -> None:
        for uid, items in fetched.items():
            if not self.is_full:
                self.add_body(uid, parse_body(get_section_content(items)))


def fetch_bodies(connection: ImapConnection, query: BodyQuery) -> list[FetchedBody]:
    connection.select_reference(query)
    sizes = {
        uid: items[b"RFC822.SIZE"] or 0 for uid, items in connection.fetch_messages(query.uids, "").items()
    }
    small_sizes = {uid: size for uid, size in sizes.items() if size <= SMALL_MESSAGE_BYTES}

    page = BodyPage()
    for batch in _split_by_size(small_sizes):
        # One unreadable message fails the command, after which the messages are fetched one by one.
        with suppress(OperationRefusedError):
            run_in_native_thread(
                partial(page.parse_messages, connection.fetch_messages(batch, "BODY.PEEK[]"))
            )
        if page.is_full:
            break
    for uid in sizes.keys() - page.bodies.keys():
        if page.is_full:
            break
        try:
            page.add_body(uid, _fetch_single_body(connection, uid, sizes[uid]))
        except OperationRefusedError:
            page.add_body(uid, build_placeholder_body("unparseable"))
        except TooLargeError:
            page.add_body(uid, build_placeholder_body("too_large"))
        except NotFoundError:
            continue
    return [FetchedBody(uid, page.bodies[uid]) for uid in dict.fromkeys(query.uids) if uid in page.bodies]


def _estimate_json_size(body: MessageBody) -> int:
    blocks = body.blocks + body.quoted_blocks
    spans = [span for block in blocks for span in block.spans]
    texts = [body.visible_text, body.quoted_text, body.html, body.calendar_text, *body.remote_image_urls]
    texts += [text for span in spans for text in (span.text, span.href)]
    record_count = len(blocks) + len(spans) + len(body.attachments)
    return sum(len(text) for text in texts if text) + JSON_BYTES_PER_RECORD * record_count


def _split_by_size(sizes: dict[int, int]) -> Iterator[list[int]]:
    batch: list[int] = []
    batch_size = 0
    for uid, size in sizes.items():
        batch.append(uid)
        batch_size += size
        if batch_size >= BATCH_BYTES:
            yield batch
            batch, batch_size = [], 0
    yield batch


def _fetch_single_body(connection: ImapConnection, uid: int, size: int) -> MessageBody:
    root = fetch_structure(connection, uid)
    if root and len(list(root.iterate_parts())) > MAX_PART_COUNT:
        return build_placeholder_body("too_complex")
    if root:
        skeleton = Skeleton(root)
        if skeleton.content_size > MAX_CONTENT_BYTES:
            return build_placeholder_body("too_large")
        items = _fetch_sections(connection, uid, skeleton.sections)
        if raw := run_in_native_thread(partial(skeleton.assemble_message, items)):
            return run_in_native_thread(partial(parse_body, raw, skeleton.omitted_part_sizes))
    if size > MAX_CONTENT_BYTES:
        return build_placeholder_body("too_large")
    return run_in_native_thread(
        partial(parse_body, get_section_content(_fetch_sections(connection, uid, [""])))
    )


def _fetch_sections(connection: ImapConnection, uid: int, sections: list[str]) -> FetchItems:
    items: FetchItems = {}
    for offset in range(0, len(sections), SECTIONS_PER_COMMAND):
        batch = sections[offset : offset + SECTIONS_PER_COMMAND]
        items |= connection.fetch_message(uid, " ".join(f"BODY.PEEK[{section}]" for section in batch))
        # BODYSTRUCTURE does not state the size of the headers of the parts.
        if sum(len(value) for value in items.values() if isinstance(value, bytes)) > MAX_LITERAL_BYTES:
            raise TooLargeError(f"The sections of UID {uid} exceed {MAX_LITERAL_BYTES} bytes.")
    return items
