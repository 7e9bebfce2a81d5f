"""Fits plain text to a narrow screen: joins hard-wrapped prose, and marks lists, code and tables."""

import re
from collections.abc import Iterator
from dataclasses import replace
from itertools import groupby
from unicodedata import east_asian_width

from kithmail.mime.lines import Line

LIST_ITEM = re.compile(r"( {0,8})([-*•]|\d{1,2}[.)]) {1,3}(?=\S)")
DASHED_NAME = re.compile(r"- \w+")
PATCH_START = re.compile(r"diff -|Index: \S+$|@@ -\d|--- \S+/|\+\+\+ \S")
PATCH_LINE = re.compile(
    r"[-+ \t\\]|@@ |index |={20}|(?:new|deleted|old) (?:file )?mode|similarity |rename |$"
)
# A shell prompt, a table border, a diffstat row, or the end of a statement in a C-like language.
CODE_OR_TABLE = re.compile(r"\$ |\s*[|+].*[|+]$|.*(?:[{}]|\);)$|[^|]*+\| +\d+ [+-]*$")
COLUMN_GAP = re.compile(r"   (?<=[^\s.!?]   )|\t")
RULE = re.compile(r"\s*([-_=*~])\1{7,}\s*")
FIELD_LABEL = re.compile(r"[A-ZА-Я][\w-]{0,20} ?: |\[\d+\]")
# Clients and editors wrap between these columns.
MIN_WRAP_WIDTH = 60
MAX_WRAP_WIDTH = 82
# People who wrap by hand break a line a few columns early.
WRAP_TOLERANCE = 4


def format_plain_lines(lines: list[Line]) -> list[Line]:
    lines = [replace(line, text=line.text.rstrip()) if line.text[-1:].isspace() else line for line in lines]
    _mark_patches(lines)
    output: list[Line] = []
    for (kind, has_text, _), group in groupby(
        lines, lambda line: (line.kind, line.has_text, line.quote_depth)
    ):
        paragraph = list(group)
        if kind != "paragraph" or not has_text:
            output += paragraph
        elif _is_code_or_table(paragraph):
            output += [replace(line, kind="preformatted") for line in paragraph]
        elif len(paragraph) == 1 and DASHED_NAME.fullmatch(paragraph[0].text) and not _ends_with_list(output):
            output += paragraph
        else:
            output += map(_classify_line, _join_wrapped_lines(paragraph))
    return output


def _ends_with_list(lines: list[Line]) -> bool:
    return any(line.list_marker or line.text.endswith(":") for line in lines[-2:])


def _mark_patches(lines: list[Line]) -> None:
    for _, group in groupby(lines, lambda line: line.quote_depth):
        is_in_patch = False
        for line in group:
            is_in_patch = bool(PATCH_START.match(line.text) or (is_in_patch and PATCH_LINE.match(line.text)))
            if is_in_patch:
                line.kind = "preformatted"


def _is_code_or_table(paragraph: list[Line]) -> bool:
    if LIST_ITEM.match(paragraph[0].text):
        return False
    matching_count = sum(
        line.text.startswith("    ") or bool(COLUMN_GAP.search(line.text) or CODE_OR_TABLE.match(line.text))
        for line in paragraph
        if len(line.text) <= 2 * MAX_WRAP_WIDTH
    )
    if len(paragraph) == 1:
        return matching_count == 1 and paragraph[0].text.endswith((";", "{", "}"))
    return matching_count >= 2 and matching_count * 2 >= len(paragraph)


def _join_wrapped_lines(paragraph: list[Line]) -> Iterator[Line]:
    # A line without a space, such as a URL, can exceed the wrap width.
    wrap_width = max((len(line.text) for line in paragraph if " " in line.text.strip()), default=0)
    is_wrapped = wrap_width + 2 * paragraph[0].quote_depth >= MIN_WRAP_WIDTH and wrap_width <= MAX_WRAP_WIDTH
    if not is_wrapped or any(line.is_flowed for line in paragraph):
        yield from paragraph
        return
    start = 0
    for end in range(1, len(paragraph) + 1):
        if end == len(paragraph) or not _is_soft_break(
            paragraph[end - 1].text, paragraph[end].text, wrap_width
        ):
            texts = [paragraph[start].text, *(line.text.lstrip() for line in paragraph[start + 1 : end])]
            yield replace(paragraph[start], text=" ".join(texts))
            start = end


def _is_soft_break(text: str, next_text: str, wrap_width: int) -> bool:
    """Return whether the line ended only because the next word did not fit."""
    if LIST_ITEM.match(next_text) or FIELD_LABEL.match(next_text) or next_text.startswith("--"):
        return False
    if RULE.match(text) or RULE.match(next_text) or east_asian_width(text[-1]) in "WF":
        return False
    next_word = next_text.split()[0]
    continues_sentence = next_word[0].islower() and text[-1] not in ".!?:"
    tolerance = 3 * WRAP_TOLERANCE if continues_sentence else WRAP_TOLERANCE
    return len(text) + 1 + len(next_word) > wrap_width - tolerance


def _classify_line(line: Line) -> Line:
    if RULE.fullmatch(line.text):
        return replace(line, kind="rule")
    if item := LIST_ITEM.match(line.text):
        indentation, marker = item.groups()
        list_depth = 1 + len(indentation) // 4
        return replace(
            line, text=line.text[item.end() :], kind="list_item", list_depth=list_depth, list_marker=marker
        )
    return line
