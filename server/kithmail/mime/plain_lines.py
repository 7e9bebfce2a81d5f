"""Converts plain text into lines with their quote depth."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import replace

from kithmail.mime.content import TextFormat
from kithmail.mime.lines import SIGNATURE_DELIMITER, Line

QUOTE_PREFIX = re.compile(r" {0,3}>(?: {0,2}>)* ?")
# The rest of an attribution that was wrapped before the closing bracket of its address.
WRAPPED_BRACKET = re.compile(r">[^<>]{0,30}:\s*")
# An mbox file's escape of "From " (RFC 4155 section 2), a comparison, or an emoticon.
LITERAL_BRACKET = re.compile(r">(?:From |[\d=_.:])")
UNCLOSED_URL = re.compile(r"[(<\[]https?://[^\s()<>\[\]]*$")
URL_END = re.compile(r"\S*\w/?[)>\]]\W?")
MAX_URL_LENGTH = 1000
MIN_OVERFLOW_COLUMN = 72
MAX_OVERFLOW_LENGTH = 15
# RFC 4880 section 7.
CLEARTEXT_HEADER = re.compile(r"\s*-----BEGIN PGP SIGNED MESSAGE-----\r?\n(?:\w+: .*\n)*\r?\n")


def convert_text_to_lines(text: str, text_format: TextFormat) -> list[Line]:
    lines = _parse_lines(_remove_pgp_armor(text).splitlines())
    if text_format == "plain":
        return list(lines)
    return list(_join_flowed_lines(lines, deletes_space=text_format == "flowed_delsp"))


def match_quote_prefix(text: str) -> str:
    match = QUOTE_PREFIX.match(text)
    # GroupWise encloses its attribution in ">>>".
    is_enclosed = text.startswith(">>> ") and text.rstrip().endswith(" >>>") and bool(text.strip("> "))
    return match[0] if match and not is_enclosed else ""


def _parse_lines(texts: list[str]) -> Iterator[Line]:
    depth = 0
    fenced_indexes = _find_fenced_indexes(texts)
    for index, text in enumerate(texts):
        if index in fenced_indexes:
            depth = 0
            yield Line(text, kind="preformatted", region="fenced_code")
            continue
        prefix = match_quote_prefix(text)
        if prefix and not depth and _is_false_quote(texts, index):
            prefix = ""
        if prefix or not (depth and _is_wrapped_quote(texts, index)):
            depth = prefix.count(">")
        yield Line(text[len(prefix) :], quote_depth=depth)


def _find_fenced_indexes(texts: list[str]) -> set[int]:
    fences = [index for index, text in enumerate(texts) if text.startswith("```") and text.count("```") == 1]
    return {
        index
        for start, end in zip(fences[::2], fences[1::2], strict=False)
        for index in range(start, end + 1)
    }


def _is_false_quote(texts: list[str], index: int) -> bool:
    if LITERAL_BRACKET.match(texts[index]):
        return not "".join(texts[index + 1 : index + 2]).startswith(">")
    preceding_text = "".join(texts[max(index - 2, 0) : index])
    return bool(WRAPPED_BRACKET.fullmatch(texts[index])) and preceding_text.count("<") > preceding_text.count(
        ">"
    )


def _is_wrapped_quote(texts: list[str], index: int) -> bool:
    """Return whether an unmarked line between two quoted ones is the overflow of the first of them."""
    previous_text, text, next_text = texts[index - 1], texts[index], "".join(texts[index + 1 : index + 2])
    if not text.strip() or not next_text.startswith(">"):
        return False
    if UNCLOSED_URL.search(previous_text[-MAX_URL_LENGTH:]) and URL_END.fullmatch(text):
        return True
    if len(previous_text) + 1 + len(text.split()[0]) <= MIN_OVERFLOW_COLUMN:
        return False
    if previous_text.endswith("=") and " " not in text:
        return True
    if not (previous_text[-1].isalpha() or previous_text.endswith(",")) or not text[0].islower():
        return False
    closes_quotation = previous_text.count('"') % 2 == 1 and text.count('"') % 2 == 1
    is_inside_sentence = len(text) <= MAX_OVERFLOW_LENGTH and next_text.lstrip("> ")[:1].islower()
    return closes_quotation or (is_inside_sentence and text[-1] not in ".!?")


def _remove_pgp_armor(text: str) -> str:
    header = CLEARTEXT_HEADER.match(text)
    if header is None:
        return text
    signed_text, _, remainder = text[header.end() :].partition("\n-----BEGIN PGP SIGNATURE-----")
    _, end_marker, footer = remainder.partition("\n-----END PGP SIGNATURE-----")
    return re.sub(r"(?m)^- ", "", signed_text) + footer if end_marker else text


def _join_flowed_lines(lines: Iterable[Line], *, deletes_space: bool) -> Iterator[Line]:
    """RFC 3676 section 4: a trailing space continues the line, unless the quote depth changes."""
    fragments: list[str] = []
    quote_depth = 0
    for line in lines:
        text = line.text if line.quote_depth else line.text.removeprefix(" ")
        if fragments and (line.quote_depth != quote_depth or text in ("", SIGNATURE_DELIMITER)):
            yield Line("".join(fragments), quote_depth=quote_depth, is_flowed=True)
            fragments = []
        quote_depth = line.quote_depth
        is_continued = text.endswith(" ") and text != SIGNATURE_DELIMITER and not text.isspace()
        fragments.append(text[:-1] if is_continued and deletes_space else text)
        if not is_continued:
            yield replace(line, text="".join(fragments), is_flowed=len(fragments) > 1)
            fragments = []
    if fragments:
        yield Line("".join(fragments), quote_depth=quote_depth, is_flowed=True)
