"""Validates link and image URLs, and finds bare URLs in text."""

import re
from urllib.parse import quote

from kithmail.records.bodies import TextSpan

LINK_URL = re.compile(r"(https?://[^/\\?#\s]|mailto:|tel:).*", re.IGNORECASE)
WEB_URL = re.compile(r"https?://", re.IGNORECASE)
# The WHATWG URL parser ignores these characters.
IGNORED_URL_CHARACTERS = re.compile(r"[\t\r\n]")
BARE_URL = re.compile(
    r"(?<![\w@.+-])(?:(?P<web>(?:https?://|www\.)(?u:\w)[^\s<>\"\u3000-\u303f\uff00-\uff65]*)"
    r"|[\w.+-]{1,64}@[a-z0-9-]{1,63}(?:\.[a-z0-9-]{1,63}){0,8}\.[a-z]{2,24}\b)",
    re.IGNORECASE | re.ASCII,
)
# Once the app has substituted a URL into markup, these would read as a placeholder or a character reference.
SUBSTITUTION_HAZARD = re.compile(r"kithmail-\w+:|&(?=#|\w+;|(?:quot|amp|lt|gt)(?![a-z0-9=]))", re.IGNORECASE)
TRAILING_PUNCTUATION = ".,;:!?'*»”’…"
OPENING_BRACKETS = {")": "(", "]": "[", "}": "{"}


def normalize_link_url(url: str) -> str | None:
    """Return `url` if it is an absolute http, https, mailto or tel URL."""
    url = IGNORED_URL_CHARACTERS.sub("", url).strip()
    if url.startswith("//"):
        url = f"https:{url}"
    elif url[:4].lower() == "www.":
        url = f"https://{url}"
    scheme, _, remainder = url.partition(":")
    return f"{scheme.lower()}:{remainder}" if LINK_URL.fullmatch(url) else None


def normalize_image_url(url: str) -> str | None:
    """Return an http or https `url` without the characters that end an attribute or a CSS url()."""
    link_url = normalize_link_url(url)
    if link_url is None or not WEB_URL.match(link_url):
        return None
    encoded_url = quote(link_url, safe="%/:?#[]@!$&*+,;=~")
    return SUBSTITUTION_HAZARD.sub(lambda match: quote(match[0]), encoded_url)


def link_bare_urls(span: TextSpan) -> list[TextSpan]:
    text = span.text
    if span.href or not ("://" in text or "@" in text or "www." in text):
        return [span]
    spans = []
    position = 0
    for match in BARE_URL.finditer(text):
        url = _trim_url(match[0].split()[0])
        href = normalize_link_url(url) if match["web"] else f"mailto:{url}"
        spans += [
            TextSpan(text[position : match.start()], span.styles, None),
            TextSpan(url, span.styles, href),
        ]
        position = match.start() + len(url)
    spans.append(TextSpan(text[position:], span.styles, None))
    return [span for span in spans if span.text]


def _trim_url(url: str) -> str:
    """Remove the punctuation and the unbalanced brackets that belong to the surrounding sentence."""
    excess_counts = {
        closing: url.count(closing) - url.count(opening) for closing, opening in OPENING_BRACKETS.items()
    }
    end = len(url)
    while (character := url[end - 1]) in TRAILING_PUNCTUATION or excess_counts.get(character, 0) > 0:
        if character in excess_counts:
            excess_counts[character] -= 1
        end -= 1
    return url[:end]
