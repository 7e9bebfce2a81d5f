"""Creates, fills and reads accounts in the database of the real vendor server."""

import threading
from collections.abc import Sequence
from typing import Any

from flask import Flask

from dev.demo.mail import NewsletterUrls, build_demo_mail
from dev.demo.organizer import build_demo_collections
from dev.servers.imap_server import Delivery, StoredMessage
from dev.servers.stack.logins import DEMO_USER_NAME, PASSWORD, VENDOR_DOMAIN, choose_address
from kithmail.errors import NotFoundError
from kithmail.records.bodies import MessageReference
from kithmail.records.collections import ObjectWrite
from kithmail.records.mailboxes import MailboxRole
from kithmail.records.sessions import VendorLogin
from kithmail.records.summaries import MessageSummary, SummaryQuery
from kithmail.vendor_server.accounts import sessions, users
from kithmail.vendor_server.accounts.addresses import find_user_id
from kithmail.vendor_server.collections.store import COLLECTION_NAMES, VendorCollectionStore
from kithmail.vendor_server.mail.delivery import import_message
from kithmail.vendor_server.mail.mailboxes import MAILBOX_NAMES
from kithmail.vendor_server.mail.store import VendorMailStore

ROLES_BY_MAILBOX_NAME = {name: role for role, name in MAILBOX_NAMES.items()} | {"Junk": "spam"}


class VendorAccounts:
    """Has the methods `deliver_all`, `list_messages` and `set_password` in common with `ImapServer`."""

    def __init__(self, app: Flask, api_url: str, newsletter_urls: NewsletterUrls) -> None:
        self._app = app
        self._api_url = api_url
        self._newsletter_urls = newsletter_urls
        self._creation_lock = threading.Lock()

    def create_account(
        self,
        email: str | None = None,
        password: str = PASSWORD,
        display_name: str = DEMO_USER_NAME,
        aliases: Sequence[str] = (),
        demo: bool = False,
    ) -> dict[str, Any]:
        with self._creation_lock, self._app.app_context():
            email = email or choose_address(VENDOR_DOMAIN, is_demo=demo, is_taken=self.has_account)
            user_id = users.create_user(email, display_name, password)
            for alias in aliases:
                users.add_alias(email, alias)
        if demo:
            self.deliver_all(email, build_demo_mail("vendor", display_name, email, self._newsletter_urls))
            self._add_demo_collections(VendorCollectionStore(user_id))
        return {"email": email, "password": password, "displayName": display_name, "serverUrl": self._api_url}

    def _add_demo_collections(self, store: VendorCollectionStore) -> None:
        with self._app.app_context():
            for collection in build_demo_collections():
                for name, text in collection.objects.items():
                    store.put_object(ObjectWrite(COLLECTION_NAMES[collection.kind], name, None, text))

    def has_account(self, email: str) -> bool:
        with self._app.app_context():
            return find_user_id(email) is not None

    def create_token(self, email: str, password: str) -> str:
        with self._app.app_context():
            return sessions.create_session(VendorLogin(email, password)).token

    def set_password(self, email: str, password: str) -> None:
        with self._app.app_context():
            users.set_password(email, password)

    def deliver_all(self, email: str, deliveries: Sequence[Delivery]) -> None:
        with self._app.app_context():
            for delivery in deliveries:
                import_message(
                    email,
                    delivery.raw,
                    get_mailbox_role(delivery.mailbox),
                    is_seen=r"\Seen" in delivery.flags,
                    is_flagged=r"\Flagged" in delivery.flags,
                    received_at=delivery.received_at,
                )

    def list_messages(self, email: str, mailbox: str = "INBOX") -> list[StoredMessage]:
        with self._app.app_context():
            store = VendorMailStore(users.get_user_id(email))
            status = store.ensure_mailbox(get_mailbox_role(mailbox))
            query = SummaryQuery(
                status.name, status.uid_validity, 1, status.uid_next, status.message_count + 1
            )
            return [
                StoredMessage(
                    summary.uid,
                    list_flags(summary),
                    b"".join(
                        store.stream_source(MessageReference(status.name, status.uid_validity, summary.uid))
                    ),
                    summary.received_at,
                )
                for summary in reversed(store.fetch_summaries(query).summaries)
            ]


def get_mailbox_role(mailbox: str) -> MailboxRole:
    if mailbox not in ROLES_BY_MAILBOX_NAME:
        raise NotFoundError(f"A vendor mailbox is one of {', '.join(ROLES_BY_MAILBOX_NAME)}, not {mailbox}.")
    return ROLES_BY_MAILBOX_NAME[mailbox]


def list_flags(summary: MessageSummary) -> list[str]:
    conditions = {r"\Draft": summary.is_draft, r"\Flagged": summary.is_flagged, r"\Seen": summary.is_seen}
    return [flag for flag, is_set in conditions.items() if is_set]
