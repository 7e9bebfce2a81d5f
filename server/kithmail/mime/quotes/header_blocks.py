"""Recognizes the From, Sent, To and Subject lines that Outlook and its imitators put above history."""

import re
from collections.abc import Sequence

from kithmail.mime.quotes.attributions import BRACKETED_ADDRESS, DATE, EMAIL_ADDRESS, TIME
from kithmail.mime.quotes.vocabulary import FIELD_LABELS

MAX_HEADER_BLOCK_LINE_COUNT = 30
MAX_CONTINUATION_COUNT = 2
# Asterisks are the plain-text form of a bold label.
FIELD = re.compile(r"[*|]? ?([^\W\d_][^:*<>@/,]{0,24}?) ?\*?:(?!//)")
EMBEDDED_LABEL = re.compile(r"([A-ZА-Я][a-zа-я]{1,12}) ?: ")


def count_header_block_lines(texts: Sequence[str]) -> int:
    """Return how many of the leading `texts` form one header block, or 0."""
    first_field = FIELD.match(texts[0])
    if not first_field or not (_get_role(first_field[1]) or BRACKETED_ADDRESS.search(texts[0])):
        return 0
    fields, line_count = _read_fields(texts)
    if _is_patch_header(fields):
        return 0
    if _get_role(first_field[1]):
        return line_count if _has_known_fields(fields) else 0
    return line_count if _has_header_structure(fields) else 0


def has_all_header_fields(texts: Sequence[str]) -> bool:
    roles = {_get_role(field[1]) for field in map(FIELD.match, texts) if field}
    return roles >= FIELD_LABELS.keys() and any(map(TIME.search, texts))


def _get_role(label: str) -> str | None:
    return next((role for role, pattern in FIELD_LABELS.items() if pattern.fullmatch(label)), None)


def _read_fields(texts: Sequence[str]) -> tuple[list[tuple[str | None, str]], int]:
    """Return the role and the text of each field, and the number of lines up to the last field."""
    fields: list[tuple[str | None, str]] = []
    line_count = continuation_count = 0
    follows_blank_line = False
    for index, text in enumerate(texts):
        if not text:
            follows_blank_line = True
            continue
        field = FIELD.match(text)
        role = _get_role(field[1]) if field else None
        is_repeated = role != "to" and any(role == known_role for known_role, _ in fields)
        if (role and is_repeated) or (follows_blank_line and not role):
            break
        follows_blank_line = False
        if field:
            fields.append((role, text))
            line_count, continuation_count = index + 1, 0
            continue
        continuation_count += "@" not in text
        if continuation_count > MAX_CONTINUATION_COUNT:
            break
        fields[-1] = (fields[-1][0], f"{fields[-1][1]} {text}")
    return fields, line_count


def _is_patch_header(fields: list[tuple[str | None, str]]) -> bool:
    """The output of `git format-patch` starts with From, Date and Subject, and it is new text."""
    return any("[PATCH" in text for _, text in fields) and all(role != "to" for role, _ in fields)


def _has_known_fields(fields: list[tuple[str | None, str]]) -> bool:
    """An itinerary also has From, To and Date, but neither a subject nor an address in those fields."""
    roles = {role for role, _ in fields}
    has_address = any(role in ("from", "to") and EMAIL_ADDRESS.search(text) for role, text in fields)
    if not has_address:
        has_outlook_order = [role for role, _ in fields[:2]] == ["from", "date"]
        if has_outlook_order and DATE.search(fields[1][1]) and TIME.search(fields[1][1]):
            return True
        return {"from", "date", "subject"} <= roles or {"from", "to", "subject"} <= roles
    # Yahoo's text part has all fields on one line.
    roles |= set(map(_get_role, EMBEDDED_LABEL.findall(fields[0][1])))
    if {"from", "to"} <= roles and BRACKETED_ADDRESS.search(fields[0][1]):
        return True
    return "date" in roles or {"from", "subject"} <= roles


def _has_header_structure(fields: list[tuple[str | None, str]]) -> bool:
    """Recognize a block in a language without known labels by its addresses and its timestamp."""
    texts = [text for role, text in fields if role is None]
    address_count = sum(bool(EMAIL_ADDRESS.search(text)) for text in texts)
    return (
        len(texts) >= 4
        and address_count >= 2
        and any(DATE.search(text) and TIME.search(text) for text in texts)
    )
