"""Converts HTML into the lines that a browser would display."""

import re
from collections.abc import Iterator
from itertools import count, groupby, repeat

from lxml import etree
from lxml.html import HtmlElement

from kithmail.mime.css import find_hidden_selectors
from kithmail.mime.decoding import collapse_whitespace, remove_unprintable
from kithmail.mime.html_context import HEADING_TAGS, Context, derive_context, get_compact_style, is_hidden
from kithmail.mime.html_document import collect_style_sheets, parse_html
from kithmail.mime.images import ImageRegistry
from kithmail.mime.limits import MAX_CSS_LENGTH, MAX_LINE_COUNT, LimitExceededError
from kithmail.mime.lines import SIGNATURE_DELIMITER, Line
from kithmail.mime.sanitizer import EMBEDDED_IMAGE
from kithmail.records.bodies import BlockImage, TextSpan

BLOCK_TAGS = HEADING_TAGS | {
    "address", "article", "aside", "blockquote", "caption", "center", "dd", "details", "div", "dl", "dt",
    "fieldset", "figcaption", "figure", "footer", "form", "header", "hr", "li", "main", "nav", "ol", "p",
    "pre", "section", "summary", "table", "tr", "ul",
}  # fmt: skip
COLLAPSIBLE_WHITESPACE = re.compile(r"[ \t\r\n]+")
ZERO_MARGIN = re.compile(r"margin(?:-bottom)?:0(?![.\d])")
SMALL_INTEGER = re.compile(r"\s*([0-9]{1,5})(?:px)?\s*")


def convert_html_to_lines(
    source: str, images: ImageRegistry, max_css_length: int = MAX_CSS_LENGTH
) -> list[Line]:
    root = parse_html(source)
    hidden_selectors = find_hidden_selectors(collect_style_sheets(root)[:max_css_length])
    writer = LineWriter(images)
    walker = etree.iterwalk(root, events=("start", "end"))
    hidden_element = None
    for event, element in walker:
        if event == "end":
            if element is not hidden_element:
                writer.close_element(element)
            writer.write_text(element.tail)
            continue
        style = get_compact_style(element)
        if is_hidden(element, style, hidden_selectors):
            hidden_element = element
            walker.skip_subtree()
        else:
            writer.open_element(element, style)
            writer.write_text(element.text)
    writer.end_line()
    return writer.lines


class LineWriter:
    def __init__(self, images: ImageRegistry) -> None:
        self.lines: list[Line] = []
        self._images = images
        self._contexts = [Context()]
        self._fragments: list[tuple[str, Context]] = []
        self._list_markers: list[Iterator[str]] = [repeat("•")]
        self._pending_marker: str | None = None

    def open_element(self, element: HtmlElement, style: str) -> None:
        tag = element.tag
        if tag in BLOCK_TAGS:
            self._end_block(element)
        self._contexts.append(derive_context(self._contexts[-1], element, style))
        if tag == "br":
            self.end_line(keep_empty=True)
        elif tag == "img":
            self._write_image(element)
        elif tag == "hr":
            self._append_line(self._contexts[-1], []).kind = "rule"
        elif tag == "ul":
            self._list_markers.append(repeat("•"))
        elif tag == "ol":
            self._list_markers.append(f"{number}." for number in count(_get_integer(element, "start") or 1))
        elif tag == "li":
            self._pending_marker = next(self._list_markers[-1])

    def close_element(self, element: HtmlElement) -> None:
        tag = element.tag
        self._contexts.pop()
        if tag in BLOCK_TAGS:
            self._end_block(element)
        if tag in ("td", "th"):
            self.write_text(" ")
        elif tag in ("ul", "ol"):
            self._list_markers.pop()
        elif tag == "li":
            self._pending_marker = None

    def write_text(self, text: str | None) -> None:
        context = self._contexts[-1]
        if not text or context.is_text_hidden:
            return
        text = remove_unprintable(text)
        if context.preserves_line_breaks:
            for index, line_text in enumerate(text.replace("\r", "").split("\n")):
                if index > 0:
                    self.end_line(keep_empty=True)
                if line_text:
                    self._fragments.append((line_text, context))
            return
        text = COLLAPSIBLE_WHITESPACE.sub(" ", text)
        if not self._fragments or self._fragments[-1][0].endswith(" "):
            text = text.lstrip(" ")
        if text:
            self._fragments.append((text, context))

    def end_line(self, *, keep_empty: bool = False) -> None:
        fragments, self._fragments = self._fragments, []
        if not fragments and not keep_empty:
            return
        if "".join(text for text, _ in fragments).replace("\N{NO-BREAK SPACE}", " ") == SIGNATURE_DELIMITER:
            self._append_line(fragments[0][1], [TextSpan(SIGNATURE_DELIMITER, [], None)])
            return
        while fragments and fragments[-1][0].isspace():
            fragments.pop()
        if not fragments:
            self._append_line(self._contexts[-1], [])
            return
        last_text, last_context = fragments[-1]
        fragments[-1] = (last_text.rstrip(), last_context)
        spans = [
            TextSpan("".join(text for text, _ in group), list(styles), href)
            for (styles, href), group in groupby(fragments, lambda item: (item[1].styles, item[1].href))
        ]
        self._append_line(fragments[0][1], spans).list_marker = self._pending_marker
        self._pending_marker = None

    def _end_block(self, element: HtmlElement) -> None:
        self.end_line()
        if _has_margin(element) and not self._contexts[-1].list_depth:
            self._append_line(self._contexts[-1], [])

    def _append_line(self, context: Context, spans: list[TextSpan]) -> Line:
        if len(self.lines) >= MAX_LINE_COUNT:
            raise LimitExceededError("too_large", f"The HTML renders more than {MAX_LINE_COUNT} lines.")
        line = Line(
            text="".join(span.text for span in spans),
            spans=spans,
            kind=context.kind,
            quote_depth=context.quote_depth,
            list_depth=context.list_depth,
            region=context.region,
            is_designed=context.is_designed,
            requires_html=context.requires_html,
        )
        self.lines.append(line)
        return line

    def _write_image(self, element: HtmlElement) -> None:
        source = element.get("src", "")
        width, height = _get_integer(element, "width"), _get_integer(element, "height")
        alt_text = collapse_whitespace(remove_unprintable(element.get("alt", "")))
        if element.get("data-emoji") or element.get("goomoji"):
            # Gmail sends an emoji as a remote image whose alternative text is the character.
            self.write_text(alt_text)
            return
        remote_url, part_id = self._images.resolve_source(source)
        is_embedded = EMBEDDED_IMAGE.fullmatch(source) is not None
        if not (remote_url or part_id or is_embedded):
            self.write_text(alt_text)
            return
        self.end_line()
        line = self._append_line(self._contexts[-1], [])
        line.kind = "image"
        line.requires_html |= is_embedded
        line.image = None if is_embedded else BlockImage(remote_url, part_id, alt_text, width, height)


def _has_margin(element: HtmlElement) -> bool:
    if element.tag != "p":
        return element.tag in HEADING_TAGS
    # Outlook writes each line as a paragraph whose class removes the margin.
    return "Mso" not in element.get("class", "") and not ZERO_MARGIN.search(get_compact_style(element))


def _get_integer(element: HtmlElement, attribute_name: str) -> int | None:
    match = SMALL_INTEGER.fullmatch(element.get(attribute_name, ""))
    return int(match[1]) if match else None
