"""Finds the lines with which a client introduces quoted or forwarded content."""

import re
from dataclasses import dataclass
from typing import Literal

from kithmail.mime.decoding import collapse_whitespace
from kithmail.mime.lines import INVISIBLE_CHARACTERS, Line
from kithmail.mime.quotes.attributions import (
    MAX_ATTRIBUTION_LENGTH,
    MAX_ATTRIBUTION_LINE_COUNT,
    count_attribution_lines,
    is_attribution,
    is_unambiguous_attribution,
)
from kithmail.mime.quotes.budget import MatchingBudget
from kithmail.mime.quotes.header_blocks import MAX_HEADER_BLOCK_LINE_COUNT, count_header_block_lines
from kithmail.mime.quotes.vocabulary import FORWARDED_MESSAGE, ORIGINAL_MESSAGE

FORMAT_CHARACTERS = re.compile(rf"[{INVISIBLE_CHARACTERS}\u202a-\u202e\u2066-\u2069]")
NON_ASCII_DIGIT = re.compile(r"[^\D0-9]")
# Every marker has one of these in its first line, which lets most lines skip all other patterns.
MARKER_HINT = re.compile(r"[:@]|\d|[-_=‐—]{2}|wrote|Original")
TITLED_SEPARATOR = re.compile(r"[*# ]*(?:[-_=‐—]{2,}|#-) ?([^-_=‐—].{2,100}?) ?(?:[-_=‐—]{2,}|-#)")

# attribution: introduces lines that have quote markers. history: introduces unmarked lines, up to the end.
MarkerKind = Literal["attribution", "history", "forward"]


@dataclass(frozen=True)
class Marker:
    kind: MarkerKind
    start: int
    end: int


def normalize_text(text: str) -> str:
    text = text[: 2 * MAX_ATTRIBUTION_LENGTH]
    if not text.isascii():
        text = FORMAT_CHARACTERS.sub("", text).replace("：", ":")
        text = NON_ASCII_DIGIT.sub(lambda match: str(int(match[0])), text)
    return collapse_whitespace(text)


def annotate_markers(lines: list[Line]) -> list[Marker]:
    """Return the markers outside quotes or at the start of one, and set the region of their lines."""
    finder = MarkerFinder(lines)
    markers: list[Marker] = []
    previous = Line()
    for index, line in enumerate(lines):
        text = finder.texts[index]
        if not text or line.region == "fenced_code":
            continue
        is_inside_quote = line.quote_depth and previous.quote_depth
        if not is_inside_quote and not (markers and index < markers[-1].end):
            if MARKER_HINT.search(text) and (marker := finder.match_marker(index)):
                markers.append(marker)
            elif line.region == "reply_header" and previous.region != "reply_header" and not line.quote_depth:
                markers.append(Marker("history", index, index + 1))
        # An editor copies the attribution's markup to a line that the author types next to it.
        if line.region == "attribution" and not text.endswith(":"):
            line.region = None
        previous = line
    for marker in markers:
        for line in lines[marker.start : marker.end]:
            line.region = "attribution"
    return markers


def _is_author_title(title: str) -> bool:
    """Android clients write "---- Jane wrote ----"."""
    return not title.endswith(":") and is_attribution(title)


class MarkerFinder:
    def __init__(self, lines: list[Line]) -> None:
        self.texts = [normalize_text(line.text) for line in lines]
        self._lines = lines
        self._budget = MatchingBudget()

    def match_marker(self, start: int) -> Marker | None:
        text = self.texts[start]
        if not self._budget.charge_text(text):
            return None
        separator = TITLED_SEPARATOR.match(text)
        is_bare_title = ORIGINAL_MESSAGE.fullmatch(text.rstrip(" :")) is not None
        if separator or is_bare_title or text.endswith(":"):
            title = separator[1] if separator else text
            block_end = self._match_header_block(self._skip_blank_lines(start + 1))
            # Gmail uses its attribution markup with a separator only in a forward.
            is_gmail_forward = separator and self._lines[start].region == "attribution"
            if (separator and ORIGINAL_MESSAGE.search(title)) or (is_bare_title and block_end):
                return self._build_marker(start, block_end or start + 1, is_unambiguous=True)
            if is_gmail_forward or ((separator or block_end) and FORWARDED_MESSAGE.search(title)):
                return Marker("forward", start, block_end or start + 1)
            if separator and (block_end or _is_author_title(title)):
                return self._build_marker(start, block_end or start + 1, is_unambiguous=True)
        if end := self._match_header_block(start):
            return self._build_marker(start, end, is_unambiguous=True)
        texts = self._get_window(start, MAX_ATTRIBUTION_LINE_COUNT)
        if texts[1:3] == ["", "<"]:
            # A converter from HTML put the author's link into a paragraph of its own.
            texts[1] = " "
        texts = texts[: texts.index("")] if "" in texts else texts
        if line_count := count_attribution_lines(texts):
            is_unambiguous = is_unambiguous_attribution(" ".join(texts[:line_count]))
            return self._build_marker(start, start + line_count, is_unambiguous=is_unambiguous)
        return None

    def _build_marker(self, start: int, end: int, *, is_unambiguous: bool) -> Marker | None:
        next_index = self._skip_blank_lines(end)
        if any(line.quote_depth for line in self._lines[start : next_index + 1]):
            return Marker("attribution", start, end)
        return Marker("history", start, end) if is_unambiguous else None

    def _match_header_block(self, start: int) -> int | None:
        """Return the end index of the header block at `start`."""
        if start == len(self.texts) or ":" not in self.texts[start][:30]:
            return None
        line_count = count_header_block_lines(self._get_window(start, MAX_HEADER_BLOCK_LINE_COUNT))
        return start + line_count if line_count else None

    def _get_window(self, start: int, max_line_count: int) -> list[str]:
        """Return the texts from `start` for as long as the quote depth stays the same."""
        limit = min(start + max_line_count, len(self._lines))
        depth = self._lines[start].quote_depth
        end = next((index for index in range(start, limit) if self._lines[index].quote_depth != depth), limit)
        return self.texts[start:end]

    def _skip_blank_lines(self, start: int) -> int:
        return next((index for index in range(start, len(self.texts)) if self.texts[index]), len(self.texts))
