"""Converts plain text into lines with their quote depth."""

import re
from collections.abc import Iterable, Iterator

from kithmail.mime.content import TextFormat
from kithmail.mime.lines import Line

QUOTE_PREFIX = re.compile(r" {0,3}>(?: {0,2}>)* ?")
SIGNATURE_DELIMITER = "-- "
# RFC 4880 section 7.
CLEARTEXT_HEADER = re.compile(r"\s*-----BEGIN PGP SIGNED MESSAGE-----\r?\n(?:\w+: .*\n)*\r?\n")


def convert_text_to_lines(text: str, text_format: TextFormat) -> list[Line]:
    lines = map(_parse_line, _remove_pgp_armor(text).splitlines())
    if text_format == "plain":
        return list(lines)
    return list(_join_flowed_lines(lines, deletes_space=text_format == "flowed_delsp"))


def _parse_line(text: str) -> Line:
    if prefix := QUOTE_PREFIX.match(text):
        return Line(text[prefix.end() :], quote_depth=prefix[0].count(">"))
    return Line(text)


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
            yield Line("".join(fragments), quote_depth=quote_depth, is_flowed=len(fragments) > 1)
            fragments = []
    if fragments:
        yield Line("".join(fragments), quote_depth=quote_depth, is_flowed=True)
