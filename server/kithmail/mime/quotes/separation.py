"""Decides which lines collapse. Hiding new text is worse than showing old text, so doubt keeps a line."""

import re
from dataclasses import dataclass
from itertools import groupby

from kithmail.mime.lines import Line
from kithmail.mime.quotes.header_blocks import has_all_header_fields
from kithmail.mime.quotes.intent import Intent
from kithmail.mime.quotes.markers import annotate_markers, normalize_text
from kithmail.mime.quotes.normalization import normalize_quotes
from kithmail.mime.quotes.signatures import annotate_signatures
from kithmail.mime.quotes.vocabulary import FINNISH_MARKER, INLINE_ANSWER_NOTICE, SALUTATION, SIGN_OFF

SEPARATOR = re.compile(r"\s*[-_=*~—]{2,}\s*")
FULL_NAME = re.compile(r"[A-ZА-Я]\w+(?: [A-ZА-Я][\w.-]*){1,2}(?<!\.)|[-–—~] ?[A-ZА-Я]\w+")
MAX_SHORT_LINE_LENGTH = 45
MAX_SIGN_OFF_LINE_COUNT = 4


@dataclass(frozen=True)
class Segment:
    """A run of non-blank lines that are either all quoted or all new."""

    is_quote: bool
    indexes: list[int]
    lines: list[Line]


def separate_quotes(
    lines: list[Line], intent: Intent, *, follows_text: bool
) -> tuple[list[Line], list[Line]]:
    """Return the visible and the collapsed lines. `follows_text` means that an earlier part has new text."""
    lines = normalize_quotes(lines)
    end, history_start = _find_boundaries(lines, intent)
    head = lines[:end]
    annotate_signatures(head)
    if _is_greeting([line for line in head if _is_new(line)]):
        # The author typed the message into the signature.
        for line in head:
            line.region = None if line.region == "signature" else line.region

    if not follows_text and not any(_is_new(line) and not _is_separator(line) for line in head):
        return lines[:history_start], lines[history_start:]
    collapsed_indexes = {index for index, line in enumerate(head) if _is_signature(line)}
    for segment in _select_collapsed_segments(_build_segments(head)):
        collapsed_indexes.update(range(_skip_separators(head, segment.indexes[0]), segment.indexes[-1] + 1))
    visible = [line for index, line in enumerate(head) if index not in collapsed_indexes or line.is_blank]
    collapsed = [line for index, line in enumerate(head) if index in collapsed_indexes or line.is_blank]
    return visible + lines[end:history_start], collapsed + lines[history_start:]


def _find_boundaries(lines: list[Line], intent: Intent) -> tuple[int, int]:
    """Return where the author's own section ends and where unmarked history starts.

    The lines between the two indexes, such as a forwarded message, stay visible as they are.
    """
    end = next((index for index, line in enumerate(lines) if line.region == "forward"), len(lines))
    for marker in annotate_markers(lines):
        if marker.start >= end:
            break
        texts = [normalize_text(line.text) for line in lines[marker.start : marker.end]]
        if intent == "reply_if_finnish":
            intent = "reply" if any(map(FINNISH_MARKER.search, texts)) else "forward"
        if marker.kind == "forward" or intent == "forward":
            return marker.start, len(lines)
        if marker.kind == "history" and intent == "new" and not has_all_header_fields(texts):
            # A contact form, a memo or a notification has some of the fields of a header block.
            return marker.start, len(lines)
        if marker.kind == "history":
            end = _skip_separators(lines, marker.start)
            if not _has_answer_below(lines[:end]):
                return end, end
            last = _build_segments(lines)[-1]
            is_older_history = last.indexes[0] > marker.end and last.is_quote and _is_attributed(last)
            return end, last.indexes[0] if is_older_history else len(lines)
    if intent in ("forward", "reply_if_finnish"):
        end = next((index for index, line in enumerate(lines[:end]) if line.quote_depth), end)
    return end, len(lines)


def _has_answer_below(lines: list[Line]) -> bool:
    new_lines = [line for line in lines if not line.is_blank and not _is_quoted(line)]
    if _is_greeting(new_lines) or _is_introduction(new_lines[-1]):
        return True
    return INLINE_ANSWER_NOTICE.search(" ".join(line.text for line in new_lines)) is not None


def _is_introduction(line: Line) -> bool:
    """Return whether `line` is a sentence with which the author presents the lines below it."""
    text = line.text.strip()
    return text.endswith(":") and " " in text and text.rstrip(" \N{NO-BREAK SPACE}:")[-1:].isalpha()


def _build_segments(lines: list[Line]) -> list[Segment]:
    indexes = [index for index, line in enumerate(lines) if not line.is_blank and not _is_signature(line)]
    runs = [
        (is_quote, list(run)) for is_quote, run in groupby(indexes, lambda index: _is_quoted(lines[index]))
    ]
    return [Segment(is_quote, run, [lines[index] for index in run]) for is_quote, run in runs]


def _select_collapsed_segments(segments: list[Segment]) -> list[Segment]:
    segments = list(segments)
    collapsed = []
    ends_with_text = len(segments) >= 3 and not segments[-1].is_quote
    if ends_with_text and (_is_closing(segments[-1].lines) or _is_top_post(segments)):
        segments.pop()
    if segments and segments[-1].is_quote and _is_history(segments):
        collapsed.append(segments.pop())
    if segments and not segments[0].is_quote and _is_greeting(segments[0].lines):
        del segments[0]
    is_above_whole_answer = len(segments) == 2 and segments[0].is_quote
    if is_above_whole_answer and _is_attributed(segments[0]):
        collapsed.append(segments[0])
    return collapsed


def _is_history(segments: list[Segment]) -> bool:
    """Return whether the last segment is history, as opposed to a citation that the author inserted."""
    quote = segments[-1]
    if _is_attributed(quote):
        return True
    first_line = quote.lines[0]
    has_reply_markup = first_line.spans is None or first_line.region == "history"
    is_introduced = len(segments) > 1 and _is_introduction(segments[-2].lines[-1])
    # A depth of 3 on its own is the prompt of a pasted Python session.
    is_prompt = all(line.quote_depth == 3 for line in quote.lines)
    return has_reply_markup and not is_introduced and not is_prompt


def _is_closing(lines: list[Line]) -> bool:
    """Return whether `lines` are a sign-off or a footer, which does not answer the quote above it."""
    texts = [line.text.strip() for line in lines if line.has_text]
    if not texts or _is_separator(lines[0]):
        return True
    if len(texts) > MAX_SIGN_OFF_LINE_COUNT or any(len(text) > MAX_SHORT_LINE_LENGTH for text in texts):
        return False
    return bool(SIGN_OFF.match(texts[0]))


def _is_top_post(segments: list[Segment]) -> bool:
    """Return whether the only quote is a whole message, so that the text below it is not an inline answer."""
    quote = segments[1]
    if len(segments) != 3 or not _is_attributed(quote):
        return False
    is_untrimmed = quote.lines[-1].quote_depth > 1 or any(
        line.text.strip() == "--" or SIGN_OFF.fullmatch(line.text.strip()) for line in quote.lines
    )
    return is_untrimmed or FULL_NAME.fullmatch(segments[2].lines[0].text.strip()) is not None


def _is_greeting(lines: list[Line]) -> bool:
    """Return whether `lines` hold at most a salutation, so that the answer must be elsewhere."""
    lines = [line for line in lines if not _is_separator(line) and not (line.image and line.image.remote_url)]
    if len(lines) != 1:
        return not lines
    text = lines[0].text.strip()
    if len(text) > MAX_SHORT_LINE_LENGTH or SIGN_OFF.match(text):
        return False
    return text.endswith(",") or SALUTATION.fullmatch(text) is not None


def _skip_separators(lines: list[Line], start: int) -> int:
    """Move `start` back over the blank lines and separators that precede it."""
    while start > 0 and (lines[start - 1].is_blank or _is_separator(lines[start - 1])):
        start -= 1
    return start


def _is_attributed(quote: Segment) -> bool:
    return next((line.region == "attribution" for line in quote.lines if line.has_text), False)


def _is_separator(line: Line) -> bool:
    return line.kind == "rule" or SEPARATOR.fullmatch(line.text) is not None


def _is_quoted(line: Line) -> bool:
    return line.quote_depth > 0 or line.region == "attribution"


def _is_signature(line: Line) -> bool:
    return line.region == "signature" and not line.quote_depth


def _is_new(line: Line) -> bool:
    return not (line.is_blank or _is_quoted(line) or _is_signature(line))
