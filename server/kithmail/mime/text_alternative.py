"""Derives the text/plain alternative of an outgoing message from its HTML."""

from dataclasses import replace
from itertools import groupby

from kithmail.mime.blocks import render_text
from kithmail.mime.html_lines import convert_html_to_lines
from kithmail.mime.images import ImageRegistry
from kithmail.mime.lines import Line
from kithmail.mime.plain_lines import SIGNATURE_DELIMITER


def build_text_alternative(html: str) -> str:
    lines = [_convert_line(line) for line in convert_html_to_lines(html, ImageRegistry({}))]
    for index, line in enumerate(lines):
        if line.region == "signature" and line.has_text and not line.quote_depth:
            has_own_delimiter = line.text.strip() == SIGNATURE_DELIMITER.strip()
            lines[index : index + 1] = [
                Line(),
                Line(SIGNATURE_DELIMITER),
                *([] if has_own_delimiter else [line]),
            ]
            break
    return render_text(lines) + "\n"


def _convert_line(line: Line) -> Line:
    links = groupby(line.spans or [], lambda span: span.href)
    text = "".join(_format_link("".join(span.text for span in spans), href) for href, spans in links)
    if line.image and line.image.alt_text:
        text = f"[{line.image.alt_text}]"
    list_marker = "-" if line.list_marker == "•" else line.list_marker
    return replace(line, text=text.replace("\N{NO-BREAK SPACE}", " "), list_marker=list_marker)


def _format_link(text: str, href: str | None) -> str:
    if href is None or text.strip(" /") in (href.rstrip("/"), href.partition(":")[2].strip("/")):
        return text
    return f"{text} <{href}>"
