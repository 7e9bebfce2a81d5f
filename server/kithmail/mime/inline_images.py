"""Finds the attachments that the HTML of an outgoing message displays."""

from uuid import uuid4

from kithmail.mime.urls import normalize_image_url
from kithmail.records.outgoing import OutgoingAttachment


class InlineImages:
    def __init__(self, attachments: list[OutgoingAttachment]) -> None:
        self.content_ids_by_index: dict[int, str] = {}
        self._indexes_by_url = {
            f"cid:{attachment.content_id}": index
            for index, attachment in enumerate(attachments)
            if attachment.content_id
        }

    def rewrite_source(self, source: str) -> str | None:
        index = self._indexes_by_url.get(source)
        if index is None:
            return normalize_image_url(source)
        # RFC 2045 section 7: a Content-ID is globally unique, which the value of the request is not.
        content_id = self.content_ids_by_index.setdefault(index, f"{uuid4()}@kithmail.invalid")
        return f"cid:{content_id}"
