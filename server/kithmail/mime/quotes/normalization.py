"""Rewrites unusual forms of quoting into the usual one: an attribution above lines with a quote depth."""

import re
from collections.abc import Iterator
from itertools import groupby, pairwise

from kithmail.mime.lines import INVISIBLE_CHARACTERS, Line
from kithmail.mime.plain_lines import match_quote_prefix
from kithmail.mime.quotes.attributions import (
    DATE,
    MAX_ATTRIBUTION_LENGTH,
    is_attribution,
    is_unambiguous_attribution,
)
from kithmail.mime.quotes.budget import MatchingBudget
from kithmail.mime.quotes.markers import normalize_text
from kithmail.mime.quotes.vocabulary import DATE_PREPOSITION, WRITING_VERB

# Supercite's "Jane> ", a vertical bar, or the indentation of Outlook for Mac.
ALTERNATIVE_PREFIX = re.compile(r" {0,4}[A-Z][A-Za-z]{0,11}>(?= |$)|\||\t| {4}")
AMBIGUOUS_PREFIXES = {"|", "\t", "    "}
ATTRIBUTION_START = re.compile(rf"(?:--- ?)?{DATE_PREPOSITION} (?=.{{0,25}}\d)")
ATTRIBUTION_END = re.compile(rf"(?:{WRITING_VERB.pattern})\s?:")
CONTENT_CHARACTER = re.compile(rf"[^-_=*\s{INVISIBLE_CHARACTERS}]")
QUOTATION_MARKS = tuple("\"'`“„«")
MAX_SPLIT_LINE_LENGTH = 5000


def normalize_quotes(lines: list[Line]) -> list[Line]:
    budget = MatchingBudget()
    lines = [part for line in lines for part in _split_attribution(_read_literal_prefix(line), budget)]
    return list(_read_alternative_prefixes(lines))


def _read_literal_prefix(line: Line) -> Line:
    """Some clients convert a plain-text reply to HTML with its ">" characters."""
    is_html_prose = line.spans and line.kind == "paragraph"
    prefix = match_quote_prefix(line.text) if is_html_prose else ""
    return _convert_to_quote(line, len(prefix), prefix.count(">")) if prefix else line


def _convert_to_quote(line: Line, prefix_length: int, depth: int) -> Line:
    quoted_line = line.slice_text(prefix_length, len(line.text))
    quoted_line.quote_depth += depth
    quoted_line.region = line.region or "history"
    return quoted_line


def _split_attribution(line: Line, budget: MatchingBudget) -> list[Line]:
    """Give an attribution a line of its own when it shares one with the new text or with the quote."""
    text = line.text
    if line.quote_depth or ":" not in text or len(text) > MAX_SPLIT_LINE_LENGTH or not DATE.search(text):
        return [line]
    if not budget.charge_text(text):
        return [line]
    ending = ATTRIBUTION_END.search(text)
    end = ending.end() if ending else len(text)
    starts = [
        match.start() for match in ATTRIBUTION_START.finditer(text, max(end - MAX_ATTRIBUTION_LENGTH, 0), end)
    ]
    for start in reversed(starts):
        attribution = normalize_text(text[start:end])
        if (
            DATE.search(attribution)
            and budget.charge_text(attribution)
            and is_unambiguous_attribution(attribution)
        ):
            has_text_before = CONTENT_CHARACTER.search(text, 0, start)
            has_text_after = CONTENT_CHARACTER.search(text, end)
            # A sentence that continues may be the author's own account of a message.
            if has_text_after and ("@" not in attribution or text[:start].endswith(QUOTATION_MARKS)):
                break
            offsets = {0, start if has_text_before else 0, end if has_text_after else 0, len(text)}
            return [line.slice_text(*bounds) for bounds in pairwise(sorted(offsets))]
    return [line]


def _get_alternative_prefix(line: Line) -> str:
    match = None if line.quote_depth else ALTERNATIVE_PREFIX.match(line.text)
    return match[0] if match else ""


def _read_alternative_prefixes(lines: list[Line]) -> Iterator[Line]:
    """Prompts, tables and code have these prefixes too, so the prefix alone does not make a quote."""
    quote_prefixes: set[str] = set()
    previous_text = ""
    budget = MatchingBudget()
    for prefix, group in groupby(lines, _get_alternative_prefix):
        run = list(group)
        is_candidate = prefix and prefix not in quote_prefixes and budget.charge_text(previous_text)
        if is_candidate and _is_quote(run, prefix, normalize_text(previous_text)):
            quote_prefixes.add(prefix)
        elif not prefix and any(line.has_text for line in run):
            quote_prefixes -= AMBIGUOUS_PREFIXES
        for line in run:
            yield _convert_to_quote(line, len(prefix), 1) if prefix in quote_prefixes else line
        previous_text = next((line.text for line in reversed(run) if line.has_text), previous_text)


def _is_quote(run: list[Line], prefix: str, introduction: str) -> bool:
    if prefix not in AMBIGUOUS_PREFIXES:
        return is_attribution(introduction) or any(line.text.rstrip() == prefix for line in run[:-1])
    is_indented_further = prefix.isspace() and run[0].text[len(prefix) :].startswith(" ")
    return not is_indented_further and bool(DATE.search(introduction)) and is_attribution(introduction)
