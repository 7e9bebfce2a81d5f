"""Fetches and parses message bodies: small messages whole, large ones without their attachments."""

from collections.abc import Iterator

from kithmail.gateway.imap.connection import FetchItems, ImapConnection, get_section_content
from kithmail.gateway.imap.skeleton import Skeleton
from kithmail.gateway.imap.structure import parse_structure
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

    bodies: dict[int, MessageBody | None] = {}
    for batch in _split_by_size(small_sizes):
        for uid, items in connection.fetch_messages(batch, "BODY.PEEK[]").items():
            bodies[uid] = parse_body(get_section_content(items))
    for uid, items in connection.fetch_messages(sizes.keys() - small_sizes.keys(), "BODYSTRUCTURE").items():
        bodies[uid] = _fetch_large_body(connection, uid, items)
    return [FetchedBody(uid, body) for uid in dict.fromkeys(query.uids) if (body := bodies.get(uid))]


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


def _fetch_large_body(connection: ImapConnection, uid: int, description: FetchItems) -> MessageBody | None:
    """Return None when the message was expunged after its `description` was fetched."""
    root = parse_structure(description.get(b"BODYSTRUCTURE"))
    parts = list(root.iterate_parts()) if root else []
    if len(parts) > MAX_PART_COUNT:
        return build_placeholder_body("too_complex")
    if root is None or any(part.children and not part.boundary for part in parts):
        if description[b"RFC822.SIZE"] > MAX_CONTENT_BYTES:
            return build_placeholder_body("too_large")
        items = _fetch_sections(connection, uid, [""])
        return parse_body(get_section_content(items)) if items else None

    skeleton = Skeleton(root)
    if skeleton.content_size > MAX_CONTENT_BYTES:
        return build_placeholder_body("too_large")
    items = _fetch_sections(connection, uid, skeleton.sections)
    return parse_body(skeleton.assemble_message(items), skeleton.omitted_part_sizes) if items else None


def _fetch_sections(connection: ImapConnection, uid: int, sections: list[str]) -> FetchItems | None:
    items: FetchItems = {}
    for offset in range(0, len(sections), SECTIONS_PER_COMMAND):
        batch = sections[offset : offset + SECTIONS_PER_COMMAND]
        fetched = connection.fetch_messages([uid], " ".join(f"BODY.PEEK[{section}]" for section in batch))
        if uid not in fetched:
            return None
        items |= fetched[uid]
    return items
