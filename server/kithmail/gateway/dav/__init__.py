"""The CalDAV and CardDAV gateway."""

from kithmail.gateway.dav.discovery import verify_dav_login
from kithmail.gateway.dav.store import DavCollectionStore

__all__ = ["DavCollectionStore", "verify_dav_login"]
