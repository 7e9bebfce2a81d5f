from collections.abc import Iterator

from kithmail.records.changes import ChangeNotice
from kithmail.stores import CollectionStore, MailStore
from kithmail.vendor_server.accounts.sessions import authenticate_token
from kithmail.vendor_server.collections.store import VendorCollectionStore
from kithmail.vendor_server.mail.store import VendorMailStore
from kithmail.vendor_server.watching import watch_changes


class VendorStoreProvider:
    def open_mail_store(self, token: str) -> MailStore:
        return VendorMailStore(authenticate_token(token).user_id)

    def open_collection_store(self, token: str) -> CollectionStore:
        return VendorCollectionStore(authenticate_token(token).user_id)

    def watch_changes(self, token: str) -> Iterator[ChangeNotice]:
        return watch_changes(token)
