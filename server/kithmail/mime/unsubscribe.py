"""Reads List-Unsubscribe (RFC 2369 section 3.2)."""

import re

from kithmail.mime.decoding import decode_encoded_words
from kithmail.mime.parts import Part
from kithmail.mime.urls import normalize_link_url
from kithmail.records.bodies import UnsubscribeOptions


def parse_unsubscribe_options(message: Part) -> UnsubscribeOptions | None:
    value = decode_encoded_words(message.get_field("list-unsubscribe")).replace(" ", "")
    urls = [
        url for url in map(normalize_link_url, re.findall(r"<([^<>]+)>", value) or value.split(",")) if url
    ]

    def find_url(prefix: str) -> str | None:
        return next((url for url in urls if url.startswith(prefix)), None)

    mailto_url, web_url = find_url("mailto:"), find_url("https:") or find_url("http:")
    if not mailto_url and not web_url:
        return None
    # RFC 8058 section 3.1: one-click requires this exact value and an HTTPS URL.
    is_one_click = message.get_field("list-unsubscribe-post").lower() == "list-unsubscribe=one-click"
    return UnsubscribeOptions(find_url("https:") if is_one_click else None, mailto_url, web_url)
