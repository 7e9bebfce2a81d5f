"""The interface that the local IMAP servers share. It reads and writes mail as an IMAP client."""

import socket
from abc import ABC, abstractmethod
from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime

from imapclient import IMAPClient

from dev.servers.certificates import Certificates
from dev.servers.ports import LOOPBACK_HOST

DEFAULT_MAILBOXES = ("Sent", "Drafts", "Trash", "Junk", "Archive")


@dataclass(frozen=True)
class Delivery:
    raw: bytes
    mailbox: str = "INBOX"
    flags: Sequence[str] = ()
    received_at: datetime | None = None


@dataclass(frozen=True)
class StoredMessage:
    uid: int
    flags: list[str]
    raw: bytes
    received_at: datetime


class ImapServer(ABC):
    def __init__(self, certificates: Certificates, tls_port: int, starttls_port: int) -> None:
        self.tls_port = tls_port
        self.starttls_port = starttls_port
        self.passwords: dict[str, str] = {}
        self._client_context = certificates.create_client_context()

    @abstractmethod
    def _store_password(self, email: str, password: str) -> None: ...

    def set_password(self, email: str, password: str) -> None:
        self._store_password(email, password)
        self.passwords[email] = password

    def add_user(self, email: str, password: str, mailboxes: Iterable[str] = DEFAULT_MAILBOXES) -> None:
        self.set_password(email, password)
        with self.connect_client(email) as client:
            create_missing_mailboxes(client, mailboxes)

    @contextmanager
    def connect_client(self, email: str) -> Iterator[IMAPClient]:
        """Yield a client that is logged in as `email`."""
        with IMAPClient(LOOPBACK_HOST, self.tls_port, ssl_context=self._client_context) as client:
            client.normalise_times = False
            # imaplib writes a literal and its line ending separately; Nagle's algorithm adds 40 ms to that.
            client.socket().setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
            client.plain_login(email, self.passwords[email])
            yield client

    def deliver_message(
        self,
        email: str,
        raw: bytes,
        mailbox: str = "INBOX",
        flags: Sequence[str] = (),
        received_at: datetime | None = None,
    ) -> None:
        self.deliver_all(email, [Delivery(raw, mailbox, flags, received_at)])

    def deliver_all(self, email: str, deliveries: Sequence[Delivery]) -> None:
        """Append `deliveries` in order, and create the mailboxes that they name."""
        with self.connect_client(email) as client:
            create_missing_mailboxes(client, {delivery.mailbox for delivery in deliveries})
            for delivery in deliveries:
                received_at = delivery.received_at or datetime.now(UTC)
                client.append(delivery.mailbox, delivery.raw, delivery.flags, received_at)

    def list_messages(self, email: str, mailbox: str = "INBOX") -> list[StoredMessage]:
        r"""Return the messages of `mailbox` in UID order, without the session flag \Recent."""
        with self.connect_client(email) as client:
            client.select_folder(mailbox, readonly=True)
            responses = client.fetch(client.search(), ["FLAGS", "INTERNALDATE", "BODY.PEEK[]"])
        return [
            StoredMessage(
                uid=uid,
                flags=sorted(flag.decode() for flag in response[b"FLAGS"] if flag != rb"\Recent"),
                raw=response[b"BODY[]"],
                received_at=response[b"INTERNALDATE"],
            )
            for uid, response in sorted(responses.items())
        ]

    def change_flags(
        self, email: str, mailbox: str, uids: list[int], add: Sequence[str] = (), remove: Sequence[str] = ()
    ) -> None:
        with self.connect_client(email) as client:
            client.select_folder(mailbox)
            client.add_flags(uids, add)
            client.remove_flags(uids, remove)

    def move_messages(self, email: str, mailbox: str, uids: list[int], destination: str) -> None:
        with self.connect_client(email) as client:
            create_missing_mailboxes(client, [destination])
            client.select_folder(mailbox)
            client.copy(uids, destination)
        self.expunge_messages(email, mailbox, uids)

    def expunge_messages(self, email: str, mailbox: str, uids: list[int]) -> None:
        r"""Delete `uids`, and like a client without UIDPLUS, every other message that has \Deleted."""
        with self.connect_client(email) as client:
            client.select_folder(mailbox)
            client.delete_messages(uids)
            client.expunge()

    def change_uid_validity(self, email: str, mailbox: str = "INBOX") -> None:
        """Recreate `mailbox` with its messages in reverse order, so that old UIDs name other messages."""
        messages = reversed(self.list_messages(email, mailbox))
        self._recreate_mailbox(email, mailbox)
        self.deliver_all(
            email,
            [Delivery(message.raw, mailbox, message.flags, message.received_at) for message in messages],
        )

    @abstractmethod
    def _recreate_mailbox(self, email: str, mailbox: str) -> None:
        """Replace `mailbox` by an empty one with another UIDVALIDITY."""


def create_missing_mailboxes(client: IMAPClient, mailboxes: Iterable[str]) -> None:
    existing_mailboxes = {name for _attributes, _delimiter, name in client.list_folders()}
    for mailbox in sorted(set(mailboxes) - existing_mailboxes):
        client.create_folder(mailbox)
