"""Builds the bytes of an outgoing message."""

import base64
import re
import secrets
from datetime import UTC, datetime
from email.charset import QP, Charset
from email.message import Message
from email.mime.base import MIMEBase
from email.mime.multipart import MIMEMultipart
from email.policy import compat32
from io import BytesIO
from typing import IO

from kithmail.errors import TooLargeError
from kithmail.mime.attachments import GENERIC_TYPE, MEDIA_TYPE
from kithmail.mime.content import TextPart
from kithmail.mime.css import ImageRewriter
from kithmail.mime.decoding import remove_unprintable
from kithmail.mime.inline_images import InlineImages
from kithmail.mime.limits import LimitExceededError
from kithmail.mime.outgoing_headers import build_header_fields, format_filename_parameter
from kithmail.mime.parts import MESSAGE_TYPES
from kithmail.mime.sanitizer import sanitize_html
from kithmail.mime.text_alternative import build_text_alternative
from kithmail.mime.text_parts import check_text_limits
from kithmail.records.outgoing import OutgoingAttachment, OutgoingMessage

SMTP_POLICY = compat32.clone(linesep="\r\n")
# 57 bytes fill one base64 line.
BASE64_CHUNK_BYTES = 57 * 4096
# RFC 2045 section 2.7.
SEVEN_BIT_DATA = re.compile(rb"(?:[^\x00\r\n\x80-\xff]{0,998}+(?:\r?\n|\Z))*+")


def build_message(
    message: OutgoingMessage, contents: list[IO[bytes]], *, include_bcc: bool, date: datetime | None = None
) -> bytes:
    """Return 7-bit bytes with CRLF line ends. `contents` has one seekable file per attachment."""
    output = BytesIO()
    write_message(output, message, contents, include_bcc=include_bcc, date=date)
    return output.getvalue()


def write_message(
    output: IO[bytes],
    message: OutgoingMessage,
    contents: list[IO[bytes]],
    *,
    include_bcc: bool,
    date: datetime | None,
) -> None:
    fields = build_header_fields(message, date or datetime.now(UTC), include_bcc=include_bcc)
    images = InlineImages(message.attachments)
    alternatives = _build_alternatives(message.html, images.rewrite_source)
    # The generator copies a payload several times, so it gets a marker that is replaced afterwards.
    marker = secrets.token_hex(16)
    file_parts = []
    image_parts = []
    encodings = []
    for index, attachment in enumerate(message.attachments):
        part = _build_file_part(attachment, contents[index], payload=f"{marker}{index}{marker}")
        encodings.append(part["Content-Transfer-Encoding"])
        if part.get_content_type() == "text/calendar" and part.get_param("method") == "REPLY":
            # RFC 6047 section 2.4. Outlook processes an iTIP message only as an alternative of the body.
            alternatives.attach(part)
        elif index in images.content_ids_by_index:
            part["Content-ID"] = f"<{images.content_ids_by_index[index]}>"
            part["Content-Disposition"] = f"inline; {format_filename_parameter(attachment.filename)}"
            image_parts.append(part)
        else:
            part["Content-Disposition"] = f"attachment; {format_filename_parameter(attachment.filename)}"
            file_parts.append(part)

    root = alternatives
    if image_parts:
        root = MIMEMultipart("related", None, [root, *image_parts], type="multipart/alternative")
    if file_parts:
        root = MIMEMultipart("mixed", None, [root, *file_parts])
    for name, value in fields.items():
        root[name] = value
    for index, segment in enumerate(root.as_bytes(policy=SMTP_POLICY).split(marker.encode())):
        if index % 2:
            _write_content(contents[int(segment)], encodings[int(segment)], output)
        else:
            output.write(segment)


def _build_alternatives(source: str, rewrite_image: ImageRewriter) -> MIMEMultipart:
    try:
        check_text_limits([TextPart(source, "html")])
        html = sanitize_html(remove_unprintable(source), rewrite_image)
        text = build_text_alternative(html)
    except (LimitExceededError, RecursionError) as error:
        raise TooLargeError(f"html is too large or too deeply nested. {error}") from error
    return MIMEMultipart(
        "alternative", None, [_build_text_part("plain", text), _build_text_part("html", html)]
    )


def _build_text_part(subtype: str, text: str) -> Message:
    charset = Charset("utf-8")
    charset.body_encoding = QP
    part = MIMEBase("text", subtype)
    part.set_payload(text, charset)
    return part


def _build_file_part(attachment: OutgoingAttachment, content: IO[bytes], payload: str) -> Message:
    declared = Message()
    declared["Content-Type"] = attachment.mime.encode("ascii", "ignore").decode()
    mime_type = _select_mime_type(attachment, content)
    main_type, subtype = mime_type.split("/")
    part = MIMEBase(main_type, subtype)
    if charset := declared.get_content_charset("utf-8" if mime_type == "text/calendar" else None):
        part.set_param("charset", charset)
    if method := declared.get_param("method"):
        part.set_param("method", str(method).upper())
    part["Content-Transfer-Encoding"] = "7bit" if mime_type == "message/rfc822" else "base64"
    part.set_payload(payload)
    return part


def _select_mime_type(attachment: OutgoingAttachment, content: IO[bytes]) -> str:
    mime_type = attachment.mime.partition(";")[0].strip().lower()
    if mime_type in MESSAGE_TYPES or attachment.filename.lower().endswith(".eml"):
        content.seek(0)
        # RFC 2046 section 5.2.1 forbids base64 for message/rfc822; RFC 6532 section 3.7 adds a type for it.
        return "message/rfc822" if SEVEN_BIT_DATA.fullmatch(content.read()) else "message/global"
    # RFC 2045 section 6.4 forbids base64 for the other composite types.
    is_composite = mime_type.startswith(("multipart/", "message/"))
    return mime_type if MEDIA_TYPE.fullmatch(mime_type) and not is_composite else GENERIC_TYPE


def _write_content(content: IO[bytes], encoding: str, output: IO[bytes]) -> None:
    content.seek(0)
    if encoding == "7bit":
        output.writelines(line.replace(b"\r", b"").replace(b"\n", b"\r\n") for line in content)
        return
    while chunk := content.read(BASE64_CHUNK_BYTES):
        output.write(base64.encodebytes(chunk).replace(b"\n", b"\r\n"))
