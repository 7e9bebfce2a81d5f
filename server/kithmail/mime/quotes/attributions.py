"""Recognizes the sentence that introduces a quote, such as "On 3 May 2026, Jane wrote:"."""

import re
from collections.abc import Sequence

from kithmail.mime.quotes.vocabulary import DATE_PREPOSITION, WRITING_VERB

MAX_ATTRIBUTION_LENGTH = 400
MAX_ATTRIBUTION_LINE_COUNT = 5
# Two lines that are shorter than this together were not produced by wrapping.
MIN_WRAPPED_LENGTH = 55
MAX_NAME_WORD_COUNT = 8
NAME_PARTICLES = frozenset({"van", "der", "den", "von", "de", "da", "dos", "del", "la", "via"})
DATE = re.compile(r"(?<!\d)(?:(?:19|20|25)\d\d|\d{1,2}([./-])\w{1,3}\1\d\d)(?!\d)")
TIME = re.compile(r"(?<![\d.])\d{1,2}[:.h]\d\d(?!\.?\d)")
EMAIL_ADDRESS = re.compile(r"\w@[\w-]+\.\w")
FINAL_ADDRESS = re.compile(r"@[\w.-]+[ >)\]\"]*:?$")
LEADING_DATE = re.compile(rf"[\W_]*(?:{DATE_PREPOSITION}\b.{{0,28}}?|(?:\S+ ){{0,2}})\d")
LEADING_PREPOSITION = re.compile(rf"{DATE_PREPOSITION}\b")
TIMESTAMP_REMAINDER = re.compile(r"(?:20\d\d,? )?(?:[a-zà]{1,3} )?\d\d?:\d\d")
SENTENCE_END = re.compile(r"(?:[!?]|[a-z]{4}\.|\d\.)$")
FINAL_TIME = re.compile(r"\d:\d\d(?: [AP]M)?(?: [+-]\d{4})?(?: \(?[A-Z]{3,4}\)?)?,?$")
BRACKETED_ADDRESS = re.compile(r"(?:<|\[mailto:) ?[^\s<>()]+@")
# A sentence boundary, the first person, or four lower-case words in a row.
PROSE = re.compile(
    r"[a-zа-я]{5}[.!?] +[A-ZА-Я][a-zа-я]* [a-zа-я]{2}|\b(?:I|[Ww]e) +[a-z:]"
    r"|(?<!\S)(?:[a-zß-ÿа-я]{2,}[ :]+){4}"
)
BRACKETED_TEXT = re.compile(
    r'^In (?:message|article) |<[^<>]*>|\([^()]*\)|\[[^\[\]]*\]|"[^"]*"|(?<![^\s>)\]"])\S+@\S+'
)
USENET_REFERENCE = re.compile(r" (?:in message|im Newsbeitrag) news:\S+$")


def count_attribution_lines(texts: Sequence[str]) -> int:
    """Return how many of the leading `texts` form one attribution, or 0."""
    if not _can_continue(texts):
        return int(is_attribution(texts[0]))
    line_count = 0
    for end in range(1, len(texts) + 1):
        text = " ".join(texts[:end])
        if len(text) > MAX_ATTRIBUTION_LENGTH:
            break
        remainder = " ".join(texts[1:end])
        if DATE.search(remainder) and DATE.search(texts[0]) and _has_author(remainder):
            break
        is_complete = _is_complete(text)
        if (is_complete or not line_count) and is_attribution(text):
            line_count = end
            if text.endswith(":"):
                break
    return line_count


def is_attribution(text: str) -> bool:
    """Return whether `text` is an attribution, given that a marked quote follows it."""
    if len(text) > MAX_ATTRIBUTION_LENGTH or _is_prose(text):
        return False
    if is_unambiguous_attribution(text):
        return True
    has_leading_date = bool(LEADING_DATE.match(text))
    has_timestamp = bool(DATE.search(text) and TIME.search(text))
    has_date_and_address = has_leading_date and bool(DATE.search(text) and FINAL_ADDRESS.search(text))
    if not _is_complete(text):
        return (has_date_and_address and text.endswith(">")) or (
            has_timestamp and bool(WRITING_VERB.search(text))
        )
    if WRITING_VERB.search(text):
        return has_leading_date or has_timestamp or _is_name(WRITING_VERB.split(text)[0])
    if FINAL_ADDRESS.search(text):
        return has_date_and_address or _is_name(text)
    return has_timestamp and _is_name(re.split(r"\d", text)[0])


def is_unambiguous_attribution(text: str) -> bool:
    """Return whether only a mail client writes `text`, so that even unmarked lines below it are history."""
    if len(text) > MAX_ATTRIBUTION_LENGTH or not _is_complete(text) or _is_prose(text):
        return False
    detail_count = sum(bool(pattern.search(text)) for pattern in (DATE, TIME, EMAIL_ADDRESS))
    has_leading_date = bool(LEADING_DATE.match(text))
    if text.startswith(">>>"):
        return detail_count >= 2
    verb = WRITING_VERB.search(text)
    if verb is None:
        address = BRACKETED_ADDRESS.search(text)
        return (
            detail_count == 3
            and address is not None
            and (has_leading_date or _is_name(text[: address.start()]))
        )
    author = text[: verb.start()].strip()
    if _is_name(author):
        return detail_count >= 2 or (detail_count == 1 and author.endswith(">"))
    return detail_count == 3 or (detail_count == 2 and has_leading_date)


def _is_prose(text: str) -> bool:
    before_bracket, _, ending = text.rpartition(">")
    if WRITING_VERB.fullmatch(ending.strip(" :")) and (time := TIME.search(before_bracket)):
        # What stands between the time and the address is a display name, which can be any text.
        text = text[: time.end()]
    return PROSE.search(WRITING_VERB.sub("", BRACKETED_TEXT.sub("_", text))) is not None


def _is_complete(text: str) -> bool:
    text = text.rstrip(" -*.")
    if text.endswith((":", ">>>")) or USENET_REFERENCE.search(text):
        return True
    ending = text[-20:]
    return any(match.end() == len(ending) for match in WRITING_VERB.finditer(ending))


def _has_author(text: str) -> bool:
    return bool(WRITING_VERB.search(text) or EMAIL_ADDRESS.search(text))


def _can_continue(texts: Sequence[str]) -> bool:
    """Return whether the first of `texts` can be the start of a wrapped attribution."""
    if len(texts) < 2 or SENTENCE_END.search(texts[0]):
        return False
    first, second = texts[:2]
    if LEADING_PREPOSITION.match(first) and LEADING_DATE.match(first):
        is_inside_timestamp = not TIME.search(first) and TIMESTAMP_REMAINDER.match(second)
        if is_inside_timestamp or (DATE.search(first) and FINAL_TIME.search(first)):
            return True
    is_split_at_author = first.endswith("<") or second.startswith(("<", " ")) or WRITING_VERB.match(second)
    if len(first) + len(second) < MIN_WRAPPED_LENGTH and not is_split_at_author:
        return False
    if LEADING_DATE.match(first) and DATE.search(first):
        return True
    name, bracket, remainder = first.partition("<")
    has_date_or_verb = DATE.search(remainder.partition(">")[2]) or WRITING_VERB.search(first)
    return bool(bracket and _is_name(name) and (has_date_or_verb or WRITING_VERB.match(second)))


def _is_name(text: str) -> bool:
    """Return whether `text` is a person's name or handle, as opposed to a part of a sentence."""
    words = re.findall(r"[^\W\d_][\w.'-]*", BRACKETED_TEXT.sub("", text))
    lower_case_count = sum(word.islower() and word not in NAME_PARTICLES for word in words)
    return len(words) <= MAX_NAME_WORD_COUNT and lower_case_count <= 1
