"""Walks the MIME tree and sorts its parts into displayed text and attachments."""

import re
from collections.abc import Mapping
from dataclasses import dataclass, replace
from typing import Literal

from kithmail.mime.attachments import GENERIC_TYPE, SIGNED_ENTITY_SUFFIX, build_attachment
from kithmail.mime.decoding import decode_encoded_words, decode_text
from kithmail.mime.headers import parse_headers
from kithmail.mime.limits import MAX_CSS_LENGTH
from kithmail.mime.parts import MESSAGE_TYPES, Part, is_attached_file, parse_message
from kithmail.mime.smime import SMIME_TYPES, unwrap_signed_data
from kithmail.mime.tnef import TNEF_TYPES, parse_tnef
from kithmail.records.bodies import Attachment

CALENDAR_TYPES = frozenset({"text/calendar", "application/ics"})
REPORT_TYPES = frozenset({
    "message/delivery-status", "message/global-delivery-status", "message/disposition-notification",
    "message/feedback-report", "message/global-headers", "text/rfc822-headers",
})  # fmt: skip
TEXT_TYPES = REPORT_TYPES | {"text/plain", "text/html"}
SIGNATURE_TYPES = frozenset(
    {"application/pgp-signature", "application/pkcs7-signature", "application/x-pkcs7-signature"}
)
HTML_DOCUMENT_START = re.compile(rb"\s*<(?:!doctype )?html[\s>]", re.IGNORECASE)
META_CHARSET = re.compile(rb"<meta[^<>]{1,200}charset=[\"']?([\w-]+)", re.IGNORECASE)
# Each level of enclosure is parsed again, so messages beyond this total are listed as files.
MAX_EXPANDED_BYTES = 8 * 1024 * 1024
MAX_CALENDAR_BYTES = 1024 * 1024

TextFormat = Literal["html", "plain", "flowed", "flowed_delsp"]
# enclosed: belongs to a forwarded message or a digest. report: the technical details of a bounce.
TextRole = Literal["own", "enclosed", "report"]


@dataclass(frozen=True)
class TextPart:
    text: str
    format: TextFormat
    role: TextRole = "own"
    plain_alternative: "TextPart | None" = None
    max_css_length: int = MAX_CSS_LENGTH


def is_content_required(mime_type: str, is_attachment: bool) -> bool:
    """Return whether `parse_body` reads the content of such a part, and not only its header."""
    mime_type = mime_type.lower()
    if mime_type in CALENDAR_TYPES | SMIME_TYPES | TNEF_TYPES:
        return True
    return not is_attachment and mime_type.startswith(("text/", "message/", "multipart/"))


class MessageContent:
    def __init__(self, omitted_part_sizes: Mapping[str, int]) -> None:
        self.text_parts: list[TextPart] = []
        self.attachments: list[Attachment] = []
        # The keys are "cid:" URLs and Content-Location values (RFC 2557 section 8).
        self.part_ids_by_url: dict[str, str] = {}
        self.calendar_text: str | None = None
        self.is_encrypted = False
        self._omitted_part_sizes = omitted_part_sizes
        self._expanded_byte_count = 0

    def add_part(self, part: Part, section: str) -> None:
        if not part.is_multipart():
            self._add_leaf(part, section)
        elif part.mime_type == "multipart/alternative":
            self._add_alternatives(part, section)
        else:
            for index, (child, child_section) in enumerate(part.iterate_children(section)):
                start = len(self.text_parts)
                if part.mime_type != "multipart/signed" or child.mime_type not in SIGNATURE_TYPES:
                    self.add_part(child, child_section)
                # RFC 6522 section 3: only the first part of a report is written for people.
                if part.mime_type == "multipart/report" and index > 0:
                    self._set_role(start, "report")

    def _set_role(self, start: int, role: TextRole) -> None:
        self.text_parts[start:] = [replace(text_part, role=role) for text_part in self.text_parts[start:]]

    def _add_alternatives(self, part: Part, section: str) -> None:
        """Keep the text of the richest alternative and the files of all of them."""
        start = len(self.text_parts)
        best_parts: list[TextPart] = []
        for child, child_section in part.iterate_children(section):
            is_supported = child.mime_type in TEXT_TYPES | CALENDAR_TYPES or child.filename
            if best_parts and child.mime_type.startswith("text/") and not is_supported:
                continue
            self.add_part(child, child_section)
            candidate_parts = self.text_parts[start:]
            del self.text_parts[start:]
            if len(best_parts) == len(candidate_parts) == 1 and _has_html(candidate_parts) > _has_html(
                best_parts
            ):
                best_parts = [replace(candidate_parts[0], plain_alternative=best_parts[0])]
            elif candidate_parts and _has_html(candidate_parts) >= _has_html(best_parts):
                best_parts = candidate_parts
        self.text_parts += best_parts

    def _add_leaf(self, part: Part, section: str) -> None:
        mime_type = part.mime_type
        if mime_type in SMIME_TYPES and self._display_signed_entity(part, section):
            return
        is_smime_envelope = mime_type in SMIME_TYPES and part.get_parameter("smime-type") != "signed-data"
        self.is_encrypted |= is_smime_envelope or mime_type == "application/pgp-encrypted"
        if mime_type == "application/pgp-encrypted" and not part.filename:
            return
        size = self._omitted_part_sizes.get(section)
        filename = part.filename
        if size is None:
            if self._display_content(part, section):
                return
            size = part.count_content_bytes()
            if mime_type in MESSAGE_TYPES and not filename:
                subject = parse_headers(part.decode_content()).subject
                filename = f"{subject.replace('/', '_') or 'message'}.eml"
        attachment = build_attachment(section, filename, mime_type, size)
        self._add_attachment(attachment, part.get_field("content-id"), part.get_field("content-location"))

    def _add_attachment(self, attachment: Attachment, content_id: str, location: str = "") -> None:
        self.attachments.append(attachment)
        if attachment.mime.startswith(("image/", GENERIC_TYPE)):
            for url in filter(None, [f"cid:{content_id.strip('<> ') or attachment.filename}", location]):
                self.part_ids_by_url.setdefault(url, attachment.part_id)

    def _display_content(self, part: Part, section: str) -> bool:
        """Add what the body displays of `part`. Return False when the part is to be listed as a file."""
        mime_type = part.mime_type
        is_attachment = is_attached_file(part.get_content_disposition(), has_filename=bool(part.filename))
        if mime_type in CALENDAR_TYPES:
            if self.calendar_text is None and part.count_content_bytes() <= MAX_CALENDAR_BYTES:
                self.calendar_text = decode_text(part.decode_content(), part.get_parameter("charset"))
                return not is_attachment
            return False
        if mime_type in TNEF_TYPES or part.filename.lower() == "winmail.dat":
            return self._display_tnef(section, part.decode_content())
        if mime_type in SMIME_TYPES or not is_content_required(mime_type, is_attachment):
            return False
        if mime_type in MESSAGE_TYPES:
            return self._display_enclosed_message(part, section, part.decode_content())
        if (part.filename or mime_type.startswith("message/")) and mime_type not in TEXT_TYPES:
            return False
        role: TextRole = "report" if mime_type in REPORT_TYPES else "own"
        content = part.decode_content()
        self._add_text(
            TextPart(decode_text(content, _get_charset(part, content)), _get_format(part, content), role)
        )
        return True

    def _add_text(self, text_part: TextPart) -> None:
        text = text_part.text.strip()
        if text.startswith("-----BEGIN PGP MESSAGE-----") and text.endswith("-----END PGP MESSAGE-----"):
            self.is_encrypted = True
        elif text:
            self.text_parts.append(text_part)

    def _display_enclosed_message(self, part: Part, section: str, content: bytes) -> bool:
        self._expanded_byte_count += len(content)
        if self._expanded_byte_count > MAX_EXPANDED_BYTES:
            return False
        root, root_section = parse_message(content, section, part)
        start = len(self.text_parts)
        fields = [(name, root.get_field(name)) for name in ("From", "Date", "Subject", "To")]
        header_lines = [f"{name}: {decode_encoded_words(value)}" for name, value in fields if value]
        self._add_text(TextPart("\n".join(header_lines), "plain"))
        self.add_part(root, root_section)
        self._set_role(start, "enclosed")
        return True

    def _display_signed_entity(self, part: Part, section: str) -> bool:
        is_nested = SIGNED_ENTITY_SUFFIX in section
        entity = None if is_nested else unwrap_signed_data(part.decode_content())
        if entity:
            self.add_part(*parse_message(entity, section + SIGNED_ENTITY_SUFFIX, part))
        return bool(entity)

    def _display_tnef(self, section: str, content: bytes) -> bool:
        container = parse_tnef(content)
        if container is None:
            return False
        # A text part before the container is a rendition of the container's body.
        if not self.text_parts:
            self._add_text(TextPart(container.html or container.text, "html" if container.html else "plain"))
        for index, file in enumerate(container.files):
            attachment = build_attachment(
                f"{section}#{index}", file.filename, GENERIC_TYPE, len(file.content)
            )
            self._add_attachment(attachment, file.content_id)
        return True


def _has_html(text_parts: list[TextPart]) -> bool:
    return any(text_part.format == "html" for text_part in text_parts)


def _get_charset(part: Part, content: bytes) -> str:
    charset = part.get_parameter("charset")
    if not charset and part.mime_type == "text/html" and (match := META_CHARSET.search(content, 0, 2048)):
        return match[1].decode()
    return charset


def _get_format(part: Part, content: bytes) -> TextFormat:
    if part.mime_type == "text/html" or ("content-type" not in part and HTML_DOCUMENT_START.match(content)):
        return "html"
    if part.get_parameter("format").lower() != "flowed":
        return "plain"
    return "flowed_delsp" if part.get_parameter("delsp").lower() == "yes" else "flowed"
