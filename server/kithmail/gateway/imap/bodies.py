"""Fetches and parses message bodies: small messages whole, large ones without their attachments."""

from collections.abc import Iterator
from contextlib import suppress

from kithmail.errors import NotFoundError, OperationRefusedError
from kithmail.gateway.imap.connection import FetchItems, ImapConnection, get_section_content
from kithmail.gateway.imap.skeleton import Skeleton
from kithmail.gateway.imap.structure import fetch_structure
from kithmail.mime import build_placeholder_body, parse_body
from kithmail.mime.limits import MAX_PART_COUNT
from kithmail.records.bodies import BodyQuery, FetchedBody, MessageBody

# Up to this size, the attachments cost less time than the round trip that would avoid them.
SMALL_MESSAGE_BYTES = 256 * 1024
BATCH_BYTES = 4 * 1024 * 1024
MAX_CONTENT_BYTES = 16 * 1024 * 1024
SECTIONS_PER_COMMAND = 100


def fetch_bodies(connection: ImapConnection, query: BodyQuery) -> list[FetchedBody]:
    connection.select_reference(query)
    sizes = {
        uid: items[b"RFC822.SIZE"] or 0 for uid, items in connection.fetch_messages(query.uids, "").items()
    }
    small_sizes = {uid: size for uid, size in sizes.items() if size <= SMALL_MESSAGE_BYTES}

    bodies: dict[int, MessageBody] = {}
    for batch in _split_by_size(small_sizes):
        # One unreadable message fails the command, after which the messages are fetched one by one.
        with suppress(OperationRefusedError):
            for uid, items in connection.fetch_messages(batch, "BODY.PEEK[]").items():
                bodies[uid] = parse_body(get_section_content(items))
    for uid in sizes.keys() - bodies.keys():
        try:
            bodies[uid] = _fetch_single_body(connection, uid, sizes[uid])
        except OperationRefusedError:
            bodies[uid] = build_placeholder_body("unparseable")
        except NotFoundError:
            continue
    return [FetchedBody(uid, bodies[uid]) for uid in dict.fromkeys(query.uids) if uid in bodies]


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
        if raw := skeleton.assemble_message(_fetch_sections(connection, uid, skeleton.sections)):
            return parse_body(raw, skeleton.omitted_part_sizes)
    if size > MAX_CONTENT_BYTES:
        return build_placeholder_body("too_large")
    return parse_body(get_section_content(_fetch_sections(connection, uid, [""])))


def _fetch_sections(connection: ImapConnection, uid: int, sections: list[str]) -> FetchItems:
    items: FetchItems = {}
    for offset in range(0, len(sections), SECTIONS_PER_COMMAND):
        batch = sections[offset : offset + SECTIONS_PER_COMMAND]
        items |= connection.fetch_message(uid, " ".join(f"BODY.PEEK[{section}]" for section in batch))
    return items
