"""Tells from its header whether a message answers or forwards another one."""

import re
from typing import Literal

from kithmail.mime.decoding import decode_encoded_words
from kithmail.mime.parts import Part
from kithmail.mime.quotes.vocabulary import AMBIGUOUS_SUBJECT, FORWARD_SUBJECT

Intent = Literal["reply", "forward", "reply_if_finnish", "new"]

# "Re:" in any language.
SUBJECT_PREFIX = re.compile(r"(?:^|[\]:] ?)\w{1,6}(?:\[\d+\])?\.? ?[:：]")


def detect_intent(message: Part) -> Intent:
    """A message counts as a reply unless both its subject and its lack of references show that it is new."""
    subject = decode_encoded_words(message.get_field("subject"))
    if FORWARD_SUBJECT.match(subject):
        return "forward"
    if AMBIGUOUS_SUBJECT.match(subject):
        return "reply_if_finnish"
    has_parent = "in-reply-to" in message or "references" in message
    return "reply" if has_parent or not subject or SUBJECT_PREFIX.search(subject) else "new"
