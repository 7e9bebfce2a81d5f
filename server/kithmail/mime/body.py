"""Turns a raw message into the content of its bubble."""

import logging
from collections.abc import Mapping
from dataclasses import replace
from html import escape

from kithmail.mime.blocks import build_blocks, build_snippet, render_text
from kithmail.mime.content import MessageContent, TextPart
from kithmail.mime.images import ImageRegistry
from kithmail.mime.limits import MAX_MESSAGE_BYTES, LimitExceededError
from kithmail.mime.lines import Line
from kithmail.mime.parts import parse_message
from kithmail.mime.quotes.intent import detect_intent
from kithmail.mime.sanitizer import sanitize_html
from kithmail.mime.text_parts import separate_parts, share_css_limit
from kithmail.mime.unsubscribe import parse_unsubscribe_options
from kithmail.records.bodies import BodyStatus, MessageBody

logger = logging.getLogger(__name__)

# A table with less text than this, below ordinary text, is a signature or a disclaimer.
MAX_SIGNATURE_TABLE_LENGTH = 600


def parse_body(raw: bytes, omitted_part_sizes: Mapping[str, int] | None = None) -> MessageBody:
    """Parse any bytes without raising.

    `omitted_part_sizes` maps the section of each part whose content is absent from `raw` to its decoded size.
    """
    if len(raw) > MAX_MESSAGE_BYTES:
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
    text_parts = share_css_limit(content.text_parts)
    try:
        visible_lines, quoted_lines = separate_parts(text_parts, detect_intent(root), images)
    except LimitExceededError as error:
        return replace(build_placeholder_body(error.status), attachments=content.attachments)
    html = _render_html(text_parts, images) if _is_designed(visible_lines) else None
    return MessageBody(
        status="ok",
        snippet=build_snippet(visible_lines),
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


def _is_designed(visible_lines: list[Line]) -> bool:
    """Decide by the new text alone, so that a reply to a newsletter is still personal mail."""
    lines = [line for line in visible_lines if not line.is_blank]
    if any(line.requires_html for line in lines):
        return True
    designed_length = sum(len(line.text) + 1 for line in lines if line.is_designed)
    ordinary_length = sum(len(line.text) + 1 for line in lines if not line.is_designed)
    if designed_length <= ordinary_length:
        return False
    return lines[0].is_designed or designed_length > MAX_SIGNATURE_TABLE_LENGTH


def _render_html(text_parts: list[TextPart], images: ImageRegistry) -> str:
    # The line feed keeps the ends of two parts from forming a placeholder.
    return "\n".join(_render_part(part, images) for part in text_parts)


def _render_part(part: TextPart, images: ImageRegistry) -> str:
    if part.format == "html":
        return sanitize_html(part.text, images.build_placeholder, part.max_css_length)
    source = f'<div style="white-space:pre-wrap">{escape(part.text)}</div>'
    return sanitize_html(source, images.build_placeholder)
