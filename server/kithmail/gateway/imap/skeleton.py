"""Rebuilds a message from its headers and text parts, without the content of its attachments."""

from kithmail.gateway.imap.connection import FetchItems
from kithmail.gateway.imap.structure import BodyPart
from kithmail.mime import is_content_required
from kithmail.mime.content import TEXT_TYPES
from kithmail.mime.parts import parse_message
from kithmail.mime.transfer_encodings import IDENTITY_ENCODINGS

# A larger part that is not the text of the message, such as winmail.dat, is listed as a file.
MAX_CONTAINER_BYTES = 12 * 1024 * 1024
# RFC 2046 section 5.1: only a part of these types can have an empty header.
DEFAULT_TYPES = ("text/plain", "message/rfc822")


class Skeleton:
    def __init__(self, root: BodyPart) -> None:
        self.omitted_part_sizes: dict[str, int] = {}
        self.content_size = 0
        # A string names a section to fetch, and bytes are copied.
        self._segments: list[str | bytes] = []
        self._non_empty_sections: list[str] = []
        self._boundaries: dict[str, str] = {}
        self._add_entity("HEADER", root)

    @property
    def sections(self) -> list[str]:
        return [segment for segment in self._segments if isinstance(segment, str)]

    def assemble_message(self, items: FetchItems) -> bytes | None:
        """Return None when the server's sections contradict its BODYSTRUCTURE."""
        contents = {section: items.get(f"BODY[{section}]".encode()) or b"" for section in self.sections}
        if not all(contents[section] for section in self._non_empty_sections):
            return None
        for section, boundary in self._boundaries.items():
            if parse_message(contents[section])[0].get_boundary() != boundary:
                return None
        return b"".join(
            contents[segment] if isinstance(segment, str) else segment for segment in self._segments
        )

    def _add_entity(self, header_section: str, part: BodyPart) -> None:
        self._segments.append(header_section)
        if part.children:
            self._boundaries[header_section] = part.boundary.decode("ascii", "surrogateescape")
            for child in part.children:
                self._segments.append(b"--%b\r\n" % part.boundary)
                if child.mime_type not in DEFAULT_TYPES:
                    self._non_empty_sections.append(f"{child.section}.MIME")
                self._add_entity(f"{child.section}.MIME", child)
                self._segments.append(b"\r\n")
            self._segments.append(b"--%b--\r\n" % part.boundary)
        elif not _is_displayed(part):
            self.omitted_part_sizes[part.section] = part.decoded_size
        elif part.enclosed and part.encoding in IDENTITY_ENCODINGS:
            self._add_entity(f"{part.section}.HEADER", part.enclosed)
        elif part.encoded_size > MAX_CONTAINER_BYTES and part.mime_type not in TEXT_TYPES:
            self.omitted_part_sizes[part.section] = part.decoded_size
        elif part.encoded_size:
            self._segments.append(part.section)
            self._non_empty_sections.append(part.section)
            self.content_size += part.encoded_size


def _is_displayed(part: BodyPart) -> bool:
    return is_content_required(part.mime_type, part.is_attachment) or part.filename.lower() == b"winmail.dat"
