"""Converts the text parts of a message into its visible and its collapsed lines."""

import re
from dataclasses import replace
from itertools import pairwise

from kithmail.mime.content import TextPart
from kithmail.mime.html_limits import check_html_structure
from kithmail.mime.html_lines import convert_html_to_lines
from kithmail.mime.images import ImageRegistry
from kithmail.mime.limits import (
    MAX_CSS_LENGTH,
    MAX_HTML_TAG_COUNT,
    MAX_LINE_COUNT,
    MAX_QUOTE_DEPTH_CHANGE_COUNT,
    MAX_TEXT_LENGTH,
    LimitExceededError,
)
from kithmail.mime.lines import Line
from kithmail.mime.plain_layout import format_plain_lines
from kithmail.mime.plain_lines import convert_text_to_lines
from kithmail.mime.quotes.intent import Intent
from kithmail.mime.quotes.markers import annotate_markers
from kithmail.mime.quotes.separation import separate_quotes

WORD = re.compile(r"[^\W_]+")


def separate_parts(
    parts: list[TextPart], intent: Intent, images: ImageRegistry
) -> tuple[list[Line], list[Line]]:
    """Separate each part on its own, because a list appends its footer as a part below the history."""
    check_text_limits(parts + [part.plain_alternative for part in parts if part.plain_alternative])
    visible_lines: list[Line] = []
    quoted_lines: list[Line] = []
    follows_text = False
    for part in parts:
        visible, quoted = _separate_part(part, intent, images, follows_text=follows_text)
        if part.plain_alternative:
            visible = _recover_plain_text(part.plain_alternative, intent, visible, quoted) + visible
        visible_lines += [*visible, Line()]
        quoted_lines += [*quoted, Line()]
        follows_text = follows_text or _has_text(visible)
    return visible_lines, quoted_lines


def share_css_limit(parts: list[TextPart]) -> list[TextPart]:
    """Give each part the share of the CSS limit that it has of the message's HTML."""
    html_length = sum(len(part.text) for part in parts if part.format == "html") or 1
    return [replace(part, max_css_length=MAX_CSS_LENGTH * len(part.text) // html_length) for part in parts]


def check_text_limits(parts: list[TextPart]) -> None:
    text_length = sum(len(part.text) for part in parts)
    if text_length > MAX_TEXT_LENGTH:
        raise LimitExceededError("too_large", f"The text exceeds {MAX_TEXT_LENGTH} characters.")
    line_count = sum(len(part.text.splitlines()) for part in parts if part.format != "html")
    if line_count > MAX_LINE_COUNT:
        raise LimitExceededError("too_large", f"The text exceeds {MAX_LINE_COUNT} lines.")
    tag_count = sum(part.text.count("<") for part in parts if part.format == "html")
    if tag_count > MAX_HTML_TAG_COUNT:
        raise LimitExceededError("too_complex", f"The HTML exceeds {MAX_HTML_TAG_COUNT} tags.")
    for part in parts:
        if part.format == "html":
            check_html_structure(part.text)


def _separate_part(
    part: TextPart, intent: Intent, images: ImageRegistry, *, follows_text: bool
) -> tuple[list[Line], list[Line]]:
    if part.format == "html":
        lines = convert_html_to_lines(part.text, images, part.max_css_length)
    else:
        lines = convert_text_to_lines(part.text, part.format)
    depth_change_count = sum(line.quote_depth != following.quote_depth for line, following in pairwise(lines))
    if depth_change_count > MAX_QUOTE_DEPTH_CHANGE_COUNT:
        raise LimitExceededError("too_complex", f"The quote depth changes {depth_change_count} times.")
    if part.role == "own":
        visible, quoted = separate_quotes(lines, intent, follows_text=follows_text)
    else:
        annotate_markers(lines)
        visible, quoted = ([], lines) if part.role == "report" and follows_text else (lines, [])
    if part.format == "html":
        return visible, quoted
    return format_plain_lines(visible), format_plain_lines(quoted)


def _recover_plain_text(
    part: TextPart, intent: Intent, html_visible: list[Line], html_quoted: list[Line]
) -> list[Line]:
    """Return the new text of the plain alternative if the HTML is blank, or is a reply that lacks this text.

    Software that edits a message often changes only one of its alternatives.
    """
    is_blank = all(line.is_blank for line in html_visible)
    if not is_blank and not _has_text(html_quoted):
        return []
    html_words = _collect_words(html_visible)
    first_word = WORD.search(part.text)
    if first_word and first_word[0] in html_words:
        return []
    visible, quoted = _separate_part(part, intent, ImageRegistry({}), follows_text=False)
    is_missing = is_blank or (
        _has_text(quoted) and html_words and html_words.isdisjoint(_collect_words(visible))
    )
    return [*visible, Line()] if is_missing else []


def _collect_words(lines: list[Line]) -> set[str]:
    return {word for line in lines for word in WORD.findall(line.text)}


def _has_text(lines: list[Line]) -> bool:
    return any(line.has_text for line in lines)
