"""Names the fields of a parsed BODYSTRUCTURE (RFC 3501 section 7.4.2)."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from typing import Any

from imapclient.exceptions import ProtocolError
from imapclient.response_types import BodyData

from kithmail.errors import OperationRefusedError
from kithmail.gateway.imap.connection import ImapConnection
from kithmail.gateway.imap.transport import RESPONSE_SHAPE_ERRORS
from kithmail.mime.parts import is_attached_file, join_section

# The index of the disposition follows the fields that only some media types have.
BASIC_DISPOSITION_INDEX = 8
TEXT_DISPOSITION_INDEX = 9
MESSAGE_DISPOSITION_INDEX = 11
ENCLOSED_STRUCTURE_INDEX = 8


@dataclass(frozen=True)
class BodyPart:
    section: str
    mime_type: str
    boundary: bytes = b""
    children: list["BodyPart"] = field(default_factory=list)
    # The root part of the message that a message/rfc822 part contains.
    enclosed: "BodyPart | None" = None
    encoding: bytes = b""
    encoded_size: int = 0
    filename: bytes = b""
    is_attachment: bool = False

    @property
    def decoded_size(self) -> int:
        """An estimate: a base64 line has 78 bytes and encodes 57."""
        return self.encoded_size * 57 // 78 if self.encoding == b"base64" else self.encoded_size

    def iterate_parts(self) -> Iterator["BodyPart"]:
        yield self
        for child in [self.enclosed] if self.enclosed else self.children:
            yield from child.iterate_parts()


def fetch_structure(connection: ImapConnection, uid: int) -> BodyPart | None:
    """Return the root part, or None when the server cannot describe the message or does so incorrectly."""
    try:
        return parse_structure(connection.fetch_message(uid, "BODYSTRUCTURE")[b"BODYSTRUCTURE"])
    except (*RESPONSE_SHAPE_ERRORS, ProtocolError, RecursionError, OperationRefusedError):
        return None


def parse_structure(data: Any, section: str = "") -> BodyPart:
    return _parse_part(data, section if data.is_multipart else join_section(section, 1))


def _parse_part(data: Any, section: str) -> BodyPart:
    if not data.is_multipart:
        return _parse_leaf(data, section)
    return BodyPart(
        section,
        f"multipart/{data[1].decode().lower()}",
        boundary=_parse_parameters(data[2]).get(b"boundary", b""),
        children=[
            _parse_part(child, join_section(section, number)) for number, child in enumerate(data[0], 1)
        ],
    )


def _parse_leaf(data: Any, section: str) -> BodyPart:
    main_type, subtype, type_parameters, _content_id, _description, encoding, size = data[:7]
    mime_type = b"/".join((main_type, subtype)).decode(errors="replace").lower()
    enclosed = None
    disposition_index = TEXT_DISPOSITION_INDEX if mime_type.startswith("text/") else BASIC_DISPOSITION_INDEX
    if mime_type == "message/rfc822" and isinstance(data[7], tuple):
        enclosed = parse_structure(BodyData.create(data[ENCLOSED_STRUCTURE_INDEX]), section)
        disposition_index = MESSAGE_DISPOSITION_INDEX

    has_disposition = len(data) > disposition_index and isinstance(data[disposition_index], tuple)
    disposition, disposition_parameters = data[disposition_index] if has_disposition else (b"", None)
    parameters = _parse_parameters(disposition_parameters) | _parse_parameters(type_parameters)
    # RFC 2231 appends "*" and a segment number to the name of an encoded parameter.
    filenames = [value for name, value in parameters.items() if name.split(b"*")[0] in (b"filename", b"name")]
    return BodyPart(
        section,
        mime_type,
        enclosed=enclosed,
        encoding=(encoding or b"7bit").lower(),
        encoded_size=int(size),
        filename=(filenames[0] or b"") if filenames else b"",
        is_attachment=is_attached_file(disposition.decode("latin-1").lower(), has_filename=bool(filenames)),
    )


def _parse_parameters(parameters: Any) -> dict[bytes, bytes]:
    parameters = parameters or ()
    return dict(zip(map(bytes.lower, parameters[::2]), parameters[1::2], strict=True))
