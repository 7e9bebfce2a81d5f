"""Rejects HTML whose tree would take more than linear time or memory to build."""

import re
from collections.abc import Mapping
from typing import Any, cast

from lxml import etree

from kithmail.mime.limits import (
    MAX_ATTRIBUTE_COUNT,
    MAX_HTML_DEPTH,
    MAX_MISPLACED_NODE_COUNT,
    MAX_REPEATED_MARKUP_LENGTH,
    LimitExceededError,
)

FORMATTING_TAG = re.compile(
    r"<(/?)(a|b|big|code|em|font|i|nobr|s|small|strike|strong|tt|u)(?=[\s/>])[^>]*", re.IGNORECASE
)
ROW_CONTAINER_TAGS = frozenset({"table", "thead", "tbody", "tfoot", "tr"})
TABLE_PART_TAGS = ROW_CONTAINER_TAGS | {"td", "th", "caption", "colgroup", "col"}


class StructureChecker:
    """An lxml parser target, which sees each tag without building a tree."""

    def __init__(self) -> None:
        self._open_tags: list[str] = []
        self._misplaced_node_count = 0

    def start(self, tag: str, attributes: Mapping[str, str]) -> None:
        if tag not in TABLE_PART_TAGS:
            self._count_misplaced_node()
        self._open_tags.append(tag)
        if len(self._open_tags) > MAX_HTML_DEPTH:
            raise LimitExceededError("too_complex", f"The HTML depth exceeds {MAX_HTML_DEPTH}.")
        if len(attributes) > MAX_ATTRIBUTE_COUNT:
            raise LimitExceededError("too_complex", f"An element exceeds {MAX_ATTRIBUTE_COUNT} attributes.")

    def end(self, tag: str) -> None:
        self._open_tags.pop()

    def data(self, text: str) -> None:
        if text.strip(" \t\r\n"):
            self._count_misplaced_node()

    def _count_misplaced_node(self) -> None:
        """An HTML5 parser scans the siblings of a table for each node in it that is outside a cell."""
        if self._open_tags and self._open_tags[-1] in ROW_CONTAINER_TAGS:
            self._misplaced_node_count += 1
            if self._misplaced_node_count > MAX_MISPLACED_NODE_COUNT:
                raise LimitExceededError("too_complex", "Too much table content is outside the cells.")

    def close(self) -> None:
        """lxml requires this method."""


def check_html_structure(source: str) -> None:
    parser = etree.HTMLParser(encoding="utf-8", huge_tree=True, target=cast(Any, StructureChecker()))
    etree.fromstring(source.encode() or b" ", parser)
    if _estimate_repeated_markup(source) > MAX_REPEATED_MARKUP_LENGTH:
        raise LimitExceededError("too_complex", "Unclosed formatting tags span too many elements.")


def _estimate_repeated_markup(source: str) -> int:
    """An HTML5 parser copies each open formatting element into every later block, as blocks copy a link."""
    open_tags: dict[str, dict[str, None]] = {}
    open_length = repeated_length = position = 0
    for match in FORMATTING_TAG.finditer(source):
        repeated_length += open_length * source.count("<", position, match.end())
        position = match.end()
        # The parser limits identical tags itself, so only distinct ones count.
        tags = open_tags.setdefault(match[2].lower(), {})
        if match[1] and tags:
            open_length -= len(tags.popitem()[0])
        elif not match[1] and match[0] not in tags:
            tags[match[0]] = None
            open_length += len(match[0])
    return repeated_length + open_length * source.count("<", position)
