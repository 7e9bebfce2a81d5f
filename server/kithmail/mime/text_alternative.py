"""Derives the text/plain alternative of an outgoing message from its HTML."""

from dataclasses import replace
from itertools import dropwhile, groupby

from kithmail.mime.blocks import render_text
from kithmail.mime.html_lines import convert_html_to_lines
from kithmail.mime.images import ImageRegistry
from kithmail.mime.lines import SIGNATURE_DELIMITER, Line


def build_text_alternative(html: str) -> str:
    lines: list[Line] = []
    for region, group in groupby(convert_html_to_lines(html, ImageRegistry({})), lambda line: line.region):
        section = [_convert_line(line) for line in group]
        if region == "signature" and not section[0].quote_depth:
            section = list(dropwhile(lambda line: line.text.strip() in ("", "--"), section))
            lines += [Line(), Line(SIGNATURE_DELIMITER)] if section else []
        elif region in ("attribution", "forward"):
            lines.append(Line())
        lines += section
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
