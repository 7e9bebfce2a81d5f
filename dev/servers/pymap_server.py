"""An in-memory IMAP server. It offers IDLE, MOVE and UIDPLUS, and neither CONDSTORE nor SPECIAL-USE."""

import asyncio
import logging
import uuid
from argparse import Namespace
from collections.abc import Iterator
from contextlib import contextmanager

from proxyprotocol.reader import ProxyProtocolReader
from pymap.backend.dict import Config, Login
from pymap.backend.dict.mailbox import MailboxData
from pymap.concurrent import Event
from pymap.imap import IMAPServer
from pymap.selected import SelectedMailbox
from pymap.user import Passwords, UserMetadata
from pysasl.hashing import BuiltinHash

from dev.servers.certificates import Certificates
from dev.servers.event_loop import run_coroutine, run_event_loop, start_listener
from dev.servers.imap_server import ImapServer, create_missing_mailboxes
from dev.servers.ports import LOOPBACK_HOST

# asyncio warns about every write of pymap to a client that has disconnected.
logging.getLogger("asyncio").setLevel(logging.ERROR)

_update_selected = MailboxData.update_selected


async def report_pending_changes(
    mailbox: MailboxData, selected: SelectedMailbox, *, wait_on: Event | None = None
) -> SelectedMailbox:
    """pymap's IDLE waits only for future changes, and misses one that happened while it wrote a response."""
    previous_mod_sequence = selected.mod_sequence
    await _update_selected(mailbox, selected)
    if wait_on is None or selected.mod_sequence != previous_mod_sequence:
        return selected
    return await _update_selected(mailbox, selected, wait_on=wait_on)


MailboxData.update_selected = report_pending_changes


class PymapServer(ImapServer):
    def __init__(
        self, certificates: Certificates, loop: asyncio.AbstractEventLoop, tls_port: int, starttls_port: int
    ) -> None:
        self._loop = loop
        self._login = Login(create_config(certificates, offers_starttls=False))
        super().__init__(
            certificates,
            tls_port=self._start_listener(certificates, tls_port, offers_starttls=False),
            starttls_port=self._start_listener(certificates, starttls_port, offers_starttls=True),
        )

    def _start_listener(self, certificates: Certificates, port: int, *, offers_starttls: bool) -> int:
        config = create_config(certificates, offers_starttls=offers_starttls)
        callback = ProxyProtocolReader(config.proxy_protocol).get_callback(IMAPServer(self._login, config))
        ssl_context = None if offers_starttls else config.ssl_context
        return start_listener(
            self._loop, asyncio.start_server(callback, LOOPBACK_HOST, port, ssl=ssl_context)
        )

    def _store_password(self, email: str, password: str) -> None:
        config = self._login.config
        password_hash = run_coroutine(self._loop, Passwords(config).hash_password(password))
        self._login.users_dict[email] = UserMetadata(config, email, password=password_hash)

    def _recreate_mailbox(self, email: str, mailbox: str) -> None:
        # RFC 3501 section 6.3.5: INBOX cannot be deleted, but renaming it leaves an empty INBOX.
        temporary_name = uuid.uuid4().hex
        with self.connect_client(email) as client:
            client.rename_folder(mailbox, temporary_name)
            client.delete_folder(temporary_name)
            create_missing_mailboxes(client, [mailbox])


def create_config(certificates: Certificates, *, offers_starttls: bool) -> Config:
    return Config(
        Namespace(proxy_protocol=None),
        host=LOOPBACK_HOST,
        port=0,
        ssl_context=certificates.create_server_context(),
        tls_enabled=offers_starttls,
        hash_context=BuiltinHash(rounds=1),
        invalid_user_sleep=0,
        demo_data=False,
        demo_user="",
        demo_password="",
    )


@contextmanager
def run_pymap_server(
    certificates: Certificates, tls_port: int = 0, starttls_port: int = 0
) -> Iterator[PymapServer]:
    with run_event_loop() as loop:
        yield PymapServer(certificates, loop, tls_port, starttls_port)
