"""The servers of a running stack, and the operations that involve several of them."""

import secrets
import subprocess
from contextlib import ExitStack
from dataclasses import asdict, dataclass
from typing import Any

from pydantic.alias_generators import to_camel

from dev.demo.organizer import build_demo_collections
from dev.servers.autoconfig_server import AutoconfigServer
from dev.servers.certificates import Certificates
from dev.servers.dav_server import DavServer
from dev.servers.dovecot_server import DovecotServer
from dev.servers.http_server import run_http_server
from dev.servers.imap_server import Delivery, ImapServer
from dev.servers.smtp_server import SmtpServer
from dev.servers.stack.config import StackConfig, format_url
from dev.servers.stack.imap_accounts import ImapAccounts
from dev.servers.stack.logins import PASSWORD
from dev.servers.stack.vendor_accounts import VendorAccounts
from dev.servers.vendor_stand_in import VendorStandIn
from kithmail.errors import NotFoundError


@dataclass(frozen=True)
class RunningStack:
    config: StackConfig
    exit_stack: ExitStack
    certificates: Certificates
    processes: dict[str, subprocess.Popen]
    imap: ImapServer
    smtp: SmtpServer
    dav: DavServer
    autoconfig: AutoconfigServer
    image_requests: list[str]
    imap_accounts: ImapAccounts
    vendor_accounts: VendorAccounts

    def describe_servers(self) -> dict[str, Any]:
        ports = self.config.ports
        is_dovecot = isinstance(self.imap, DovecotServer)
        return {
            "appUrl": format_url(ports.app, "localhost"),
            "apiUrl": format_url(ports.api),
            "controlUrl": format_url(ports.control),
            "imageUrl": format_url(ports.images),
            "davUrl": self.dav.url,
            "ports": {to_camel(name): port for name, port in asdict(ports).items()},
            "caPath": str(self.certificates.ca_path),
            "logPath": str(self.config.log_path),
            "processIds": {name: process.pid for name, process in self.processes.items()},
            "dovecot": {"directory": str(self.imap.directory), "lmtpPort": self.imap.lmtp_port}
            if is_dovecot
            else None,
        }

    def find_mail_server(self, email: str) -> ImapServer | VendorAccounts:
        if self.imap_accounts.has_account(email):
            return self.imap
        if self.vendor_accounts.has_account(email):
            return self.vendor_accounts
        raise NotFoundError(f"No IMAP or vendor account has the address {email}.")

    def deliver_to_recipient(self, email: str, raw: bytes) -> None:
        """Deliver submitted mail. An unknown recipient gets an IMAP account, in which it can be read."""
        if not self.imap_accounts.has_account(email) and not self.vendor_accounts.has_account(email):
            self.imap.add_user(email, PASSWORD, mailboxes=())
        self.find_mail_server(email).deliver_all(email, [Delivery(raw)])

    def create_dav_account(
        self, username: str | None = None, password: str = PASSWORD, demo: bool = False
    ) -> dict[str, str]:
        username = username or f"sam-{secrets.token_hex(3)}"
        if demo:
            self.dav.set_password(username, password)
            self._add_demo_collections(username)
        else:
            self.dav.add_user(username, password)
        return {"url": self.dav.url, "username": username, "password": password}

    def _add_demo_collections(self, username: str) -> None:
        for collection in build_demo_collections():
            self.dav.create_collection(
                username, collection.id, collection.kind, collection.name, collection.color
            )
            for name, text in collection.objects.items():
                self.dav.put_object(username, collection.id, name, text)

    def start_vendor_stand_in(self, email: str, port: int = 0) -> str:
        """Start a stand-in in front of the vendor account `email`, and return its URL."""
        token = self.vendor_accounts.create_token(email, PASSWORD)
        app = VendorStandIn(PASSWORD, format_url(self.config.ports.api), token).create_app()
        return format_url(self.exit_stack.enter_context(run_http_server(app, port)))
