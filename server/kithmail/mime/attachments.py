"""Describes the files of a message and extracts their content."""

import mimetypes
import re
from collections.abc import Iterator
from pathlib import PurePosixPath

from kithmail.errors import NotFoundError
from kithmail.mime.limits import LimitExceededError
from kithmail.mime.parts import MESSAGE_TYPES, Part, parse_message
from kithmail.mime.smime import unwrap_signed_data
from kithmail.mime.tnef import parse_tnef
from kithmail.records.bodies import Attachment

GENERIC_TYPE = "application/octet-stream"
MEDIA_TYPE = re.compile(r"[a-z0-9][\w.+-]{0,126}/[a-z0-9][\w.+-]{0,126}", re.ASCII)
# Bidirectional controls can make "exe" appear in the middle of a name.
UNSAFE_FILENAME_CHARACTERS = re.compile(r'[\x00-\x1f<>:"|?*\u202a-\u202e\u2066-\u2069]')
MAX_STEM_BYTES = 200
MAX_SUFFIX_LENGTH = 12
# "1#0.2" is section 2 of the entity that is signed in section 1. That entity can contain a winmail.dat.
SIGNED_ENTITY_SUFFIX = "#0"
MAX_CONTAINER_DEPTH = 2


def build_attachment(part_id: str, filename: str, mime_type: str, size: int) -> Attachment:
    path = PurePosixPath(filename.replace("\\", "/"))
    path = PurePosixPath(UNSAFE_FILENAME_CHARACTERS.sub("_", path.name).strip().rstrip(". "))
    if mime_type == GENERIC_TYPE or not MEDIA_TYPE.fullmatch(mime_type):
        mime_type = mimetypes.guess_type(f"file{path.suffix}")[0] or GENERIC_TYPE
    if path.name:
        filename = (
            path.stem.encode()[:MAX_STEM_BYTES].decode(errors="ignore") + path.suffix[:MAX_SUFFIX_LENGTH]
        )
    else:
        filename = f"attachment-{part_id.replace('#', '-')}{mimetypes.guess_extension(mime_type) or ''}"
    return Attachment(part_id, filename, mime_type, size, is_inline=False)


def extract_attachment(raw: bytes, part_id: str) -> bytes:
    """Return the decoded content of the part `part_id`, or raise NotFoundError."""
    return b"".join(extract_attachment_chunks(raw, part_id))


def extract_attachment_chunks(raw: bytes, part_id: str) -> Iterator[bytes]:
    """Find the part at once, and decode it as the result is consumed."""
    section, separator, file_index = part_id.partition("#")
    error = NotFoundError(f"The message has no part {part_id!r}.")
    try:
        part = _find_part(*parse_message(raw), target_section=section)
    except LimitExceededError as cause:
        raise error from cause
    if part is None or part_id.count("#") > MAX_CONTAINER_DEPTH:
        raise error
    if not separator:
        return part.decode_chunks()
    content = part.decode_content()
    if entity := unwrap_signed_data(content):
        return extract_attachment_chunks(entity, part_id.removeprefix(f"{section}{SIGNED_ENTITY_SUFFIX}."))
    container = parse_tnef(content)
    for index, file in enumerate(container.files if container else []):
        if str(index) == file_index:
            return iter([file.content])
    raise error


def _find_part(part: Part, section: str, target_section: str) -> Part | None:
    if part.is_multipart():
        for child, child_section in part.iterate_children(section):
            if f"{target_section}.".startswith(f"{child_section}."):
                return _find_part(child, child_section, target_section)
    elif section == target_section:
        return part
    elif part.mime_type in MESSAGE_TYPES:
        return _find_part(*parse_message(part.decode_content(), section, part), target_section)
    return None
