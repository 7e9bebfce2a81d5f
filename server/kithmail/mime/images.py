"""Resolves the image sources of a message and records which of them the body uses."""

from collections.abc import Mapping
from urllib.parse import unquote

from kithmail.mime.urls import normalize_image_url


class ImageRegistry:
    def __init__(self, part_ids_by_url: Mapping[str, str]) -> None:
        self.remote_indexes: dict[str, int] = {}
        self.inline_part_ids: set[str] = set()
        self._part_ids_by_url = {url.lower(): part_id for url, part_id in part_ids_by_url.items()}

    def resolve_source(self, source: str) -> tuple[str | None, str | None]:
        """Return `(remote_url, part_id)`, of which at most one is set."""
        url = source.strip().lower()
        # RFC 2392 section 2: a "cid:" URL is the percent-encoded Content-ID.
        if part_id := self._part_ids_by_url.get(url) or self._part_ids_by_url.get(unquote(url)):
            self.inline_part_ids.add(part_id)
            return None, part_id
        if remote_url := normalize_image_url(source):
            self.remote_indexes.setdefault(remote_url, len(self.remote_indexes))
        return remote_url, None

    def build_placeholder(self, source: str) -> str | None:
        remote_url, part_id = self.resolve_source(source)
        if remote_url:
            return f"kithmail-remote:{self.remote_indexes[remote_url]}"
        return f"kithmail-part:{part_id}" if part_id else None
