"""Turns a raw message into the content of its bubble."""

import logging
from collections.abc import Mapping
from dataclasses import replace
from html import escape

from kithmail.mime import limits
from kithmail.mime.blocks import build_blocks, build_snippet, render_text
from kithmail.mime.content import MessageContent, TextPart
from kithmail.mime.decoding import decode_encoded_words
from kithmail.mime.html_lines import convert_html_to_lines
from kithmail.mime.images import ImageRegistry
from kithmail.mime.limits import LimitExceededError
from kithmail.mime.lines import Line
from kithmail.mime.parts import parse_message
from kithmail.mime.plain_layout import format_plain_lines
from kithmail.mime.plain_lines import convert_text_to_lines
from kithmail.mime.quotes import select_own_lines, separate_quotes
from kithmail.mime.sanitizer import sanitize_html
from kithmail.mime.unsubscribe import parse_unsubscribe_options
from kithmail.records.bodies import BodyStatus, MessageBody

logger = logging.getLogger(__name__)

# A table with less text than this, below ordinary text, is a signature or a disclaimer.
MAX_SIGNATURE_TABLE_LENGTH = 600


def parse_body(raw: bytes, omitted_part_sizes: Mapping[str, int] | None = None) -> MessageBody:
    """Parse any bytes without raising.

    `omitted_part_sizes` maps the section of each part whose content is absent from `raw` to its decoded size.
    """
    if len(raw) > limits.MAX_MESSAGE_BYTES:
        return build_placeholder_body("too_large")
    try:
        return _parse_body(raw, omitted_part_sizes or {})
    except LimitExceededError as error:
        return build_placeholder_body(error.status)
    except RecursionError:
        return build_placeholder_body("too_complex")
    except Exception as error:  # noqa: BLE001 - One message must never stop a sync.
        # The exception's message may contain mail content, so only its type is logged.
        logger.warning("Message parsing failed with %s.", type(error).__name__)
        return build_placeholder_body("unparseable")


def build_placeholder_body(status: BodyStatus) -> MessageBody:
    return MessageBody(
        status=status,
        snippet="",
        visible_text="",
        quoted_text="",
        blocks=[],
        quoted_blocks=[],
        html=None,
        remote_image_urls=[],
        attachments=[],
        unsubscribe=None,
        calendar_text=None,
    )


def _parse_body(raw: bytes, omitted_part_sizes: Mapping[str, int]) -> MessageBody:
    root, section = parse_message(raw)
    content = MessageContent(omitted_part_sizes)
    content.add_part(root, section)
    if content.is_encrypted and not content.text_parts:
        return replace(build_placeholder_body("encrypted"), attachments=content.attachments)

    images = ImageRegistry(content.part_ids_by_url)
    subject = decode_encoded_words(root.get_field("subject"))
    try:
        _check_text_limits(content.text_parts)
        visible_lines, quoted_lines = _separate_parts(content.text_parts, subject, images)
    except LimitExceededError as error:
        return replace(build_placeholder_body(error.status), attachments=content.attachments)
    html = _render_html(content.text_parts, images) if _is_designed(visible_lines) else None
    return MessageBody(
        status="ok",
        snippet=build_snippet(select_own_lines(visible_lines) or visible_lines),
        visible_text=render_text(visible_lines),
        quoted_text=render_text(quoted_lines),
        blocks=build_blocks(visible_lines) if html is None else [],
        quoted_blocks=build_blocks(quoted_lines) if html is None else [],
        html=html,
        remote_image_urls=list(images.remote_indexes),
        attachments=[
            replace(attachment, is_inline=attachment.part_id in images.inline_part_ids)
            for attachment in content.attachments
        ],
        unsubscribe=parse_unsubscribe_options(root),
        calendar_text=content.calendar_text,
    )


def _check_text_limits(text_parts: list[TextPart]) -> None:
    text_length = sum(len(part.text) for part in text_parts)
    if text_length > limits.MAX_TEXT_LENGTH:
        raise LimitExceededError("too_large", f"The text has {text_length} characters.")
    line_count = sum(len(part.text.splitlines()) for part in text_parts if part.format != "html")
    if line_count > limits.MAX_LINE_COUNT:
        raise LimitExceededError("too_large", f"The text has {line_count} lines.")
    tag_count = sum(part.text.count("<") for part in text_parts if part.format == "html")
    if tag_count > limits.MAX_HTML_TAG_COUNT:
        raise LimitExceededError("too_complex", f"The HTML has {tag_count} tags.")


def _separate_parts(
    text_parts: list[TextPart], subject: str, images: ImageRegistry
) -> tuple[list[Line], list[Line]]:
    """Separate each part on its own, because a list appends its footer as a part below the history."""
    visible_lines: list[Line] = []
    quoted_lines: list[Line] = []
    for part in text_parts:
        is_html = part.format == "html"
        lines = (
            convert_html_to_lines(part.text, images)
            if is_html
            else convert_text_to_lines(part.text, part.format)
        )
        if part.role == "own":
            visible, quoted = separate_quotes(lines, subject)
        else:
            visible, quoted = ([], lines) if part.role == "report" and visible_lines else (lines, [])
        visible_lines += [*(visible if is_html else format_plain_lines(visible)), Line()]
        quoted_lines += [*(quoted if is_html else format_plain_lines(quoted)), Line()]
    return visible_lines, quoted_lines


def _is_designed(visible_lines: list[Line]) -> bool:
    """Decide by the new text alone, so that a reply to a newsletter is still personal mail."""
    lines = [line for line in visible_lines if not line.is_blank]
    # A block cannot carry an image that is embedded as a "data:" URL.
    if any(line.kind == "image" and line.image is None for line in lines):
        return True
    designed_length = sum(len(line.text) + 1 for line in lines if line.is_designed)
    ordinary_length = sum(len(line.text) + 1 for line in lines if not line.is_designed)
    if designed_length <= ordinary_length:
        return False
    return lines[0].is_designed or designed_length > MAX_SIGNATURE_TABLE_LENGTH


def _render_html(text_parts: list[TextPart], images: ImageRegistry) -> str:
    sources = (
        part.text if part.format == "html" else f'<div style="white-space:pre-wrap">{escape(part.text)}</div>'
        for part in text_parts
    )
    # The line feed keeps the ends of two parts from forming a placeholder.
    return "\n".join(sanitize_html(source, images.build_placeholder) for source in sources)
