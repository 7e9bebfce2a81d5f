"""Renders lines as the app's blocks, as text and as a snippet."""

import re
from collections.abc import Iterator
from itertools import groupby

from kithmail.mime.decoding import collapse_whitespace
from kithmail.mime.lines import INVISIBLE_CHARACTERS, Line
from kithmail.mime.urls import link_bare_urls
from kithmail.records.bodies import Block, TextSpan

SNIPPET_LENGTH = 200
MAX_RENDERED_DEPTH = 20
# A joiner inside a word or an emoji sequence is content, not padding.
PADDING = re.compile(rf"(?<!\S)[{INVISIBLE_CHARACTERS}]+")
DECORATION = re.compile(r"[-_=*~#]{3,}")
LINE_BREAK = TextSpan("\n", [], None)


def build_blocks(lines: list[Line]) -> list[Block]:
    return [
        _build_block(group) for group in _group_lines(lines) if group[0].kind != "image" or group[0].image
    ]


def render_text(lines: list[Line]) -> str:
    """Return the text of `lines` with quote and list markers, and without repeated blank lines."""
    output: list[str] = []
    blank_depth: int | None = None
    for line in lines:
        quote_depth = min(line.quote_depth, MAX_RENDERED_DEPTH)
        if not line.has_text:
            blank_depth = quote_depth if blank_depth is None else min(blank_depth, quote_depth)
            continue
        if output and blank_depth is not None and output[-1].startswith(">" * blank_depth):
            output.append(">" * min(blank_depth, quote_depth))
        blank_depth = None
        quote_prefix = f"{'>' * quote_depth} " if quote_depth else ""
        indentation = "  " * min(line.list_depth - 1, MAX_RENDERED_DEPTH)
        list_prefix = f"{indentation}{line.list_marker or ' '} " if line.list_depth else ""
        output.append(f"{quote_prefix}{list_prefix}{line.text}")
    return "\n".join(output)


def build_snippet(lines: list[Line]) -> str:
    """Return the start of the new text or, in a message without any, of the text that it shows."""
    content_lines = [line for line in lines if line.region != "attribution" and line.has_text]
    snippet = ""
    for line in [line for line in content_lines if not line.quote_depth] or content_lines or lines:
        text = DECORATION.sub(" ", PADDING.sub("", line.text))
        snippet = collapse_whitespace(f"{snippet} {text}")
        if len(snippet) >= SNIPPET_LENGTH:
            break
    return snippet[:SNIPPET_LENGTH].rstrip()


def _group_lines(lines: list[Line]) -> Iterator[list[Line]]:
    group: list[Line] = []
    blank_lines: list[Line] = []
    for line in lines:
        if line.is_blank:
            blank_lines.append(line)
            continue
        if group and _is_same_block(group[0], line) and (not blank_lines or line.kind == "preformatted"):
            group += [*blank_lines, line]
        else:
            if group:
                yield group
            group = [line]
        blank_lines = []
    if group:
        yield group


def _is_same_block(first: Line, line: Line) -> bool:
    if line.kind in ("image", "rule") or line.list_marker:
        return False
    return (first.kind, first.quote_depth, first.list_depth) == (line.kind, line.quote_depth, line.list_depth)


def _build_block(lines: list[Line]) -> Block:
    first = lines[0]
    spans = [] if first.kind in ("image", "rule") else _join_spans(lines)
    list_marker = "•" if first.list_marker in ("-", "*") else first.list_marker
    quote_depth, list_depth = (
        min(first.quote_depth, MAX_RENDERED_DEPTH),
        min(first.list_depth, MAX_RENDERED_DEPTH),
    )
    return Block(first.kind, spans, quote_depth, list_depth, list_marker, first.image)


def _join_spans(lines: list[Line]) -> list[TextSpan]:
    fragments: list[TextSpan] = []
    for line in lines:
        fragments += [LINE_BREAK, *(line.spans or [TextSpan(line.text.expandtabs(), [], None)])]
    spans: list[TextSpan] = []
    for (styles, href), group in groupby(fragments[1:], lambda span: (span.styles, span.href)):
        spans += link_bare_urls(TextSpan("".join(span.text for span in group), styles, href))
    return spans
