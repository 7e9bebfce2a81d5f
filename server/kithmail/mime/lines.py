"""The line model that plain text and HTML share, so that one algorithm separates the quotes of both."""

import re
from dataclasses import dataclass, field, replace
from typing import Literal

from kithmail.records.bodies import BlockImage, BlockKind, TextSpan

# What a line is, according to the sending client's markup or to the text's structure.
Region = Literal["attribution", "reply_header", "history", "signature", "forward", "fenced_code"]
SIGNATURE_DELIMITER = "-- "
# Newsletters pad their preview text with these characters.
INVISIBLE_CHARACTERS = "\u00ad\u034f\u200b\u200c\u200d\u200e\u200f\u2060\ufeff"
VISIBLE_CHARACTER = re.compile(rf"[^\s{INVISIBLE_CHARACTERS}]")


@dataclass(slots=True)
class Line:
    text: str = ""
    # None for plain text, whose links are found after wrapped lines are joined.
    spans: list[TextSpan] | None = None
    kind: BlockKind = "paragraph"
    quote_depth: int = 0
    list_depth: int = 0
    list_marker: str | None = None
    image: BlockImage | None = None
    region: Region | None = None
    # True inside a table or a styled container.
    is_designed: bool = False
    # True for content that blocks cannot represent: a data table, or an image in a "data:" URL.
    requires_html: bool = False
    # True when format=flowed already joined the line, so that its end is a deliberate break.
    is_flowed: bool = False
    has_text: bool = field(init=False)

    def __post_init__(self) -> None:
        self.has_text = VISIBLE_CHARACTER.search(self.text) is not None

    @property
    def is_blank(self) -> bool:
        return not self.has_text and self.kind not in ("image", "rule")

    def slice_text(self, start: int, end: int) -> "Line":
        """Return a copy with the characters from `start` to `end`, in their styles."""
        spans = []
        offset = 0
        for span in self.spans or []:
            if text := span.text[max(start - offset, 0) : max(end - offset, 0)]:
                spans.append(replace(span, text=text))
            offset += len(span.text)
        return replace(self, text=self.text[start:end], spans=None if self.spans is None else spans)
