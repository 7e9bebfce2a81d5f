"""Creates accounts on the local IMAP and SMTP servers."""

import threading
from collections.abc import Sequence
from typing import Any

from dev.demo.mail import NewsletterUrls, build_demo_mail
from dev.servers.imap_server import DEFAULT_MAILBOXES, ImapServer
from dev.servers.smtp_server import SmtpServer
from dev.servers.stack.logins import DEMO_USER_NAME, PASSWORD, choose_address
from kithmail.errors import InvalidRequestError

DEMO_DATA_SETS = ("work", "home")


class ImapAccounts:
    def __init__(self, imap: ImapServer, smtp: SmtpServer, newsletter_urls: NewsletterUrls) -> None:
        self._imap = imap
        self._smtp = smtp
        self._newsletter_urls = newsletter_urls
        self._creation_lock = threading.Lock()

    def create_account(
        self,
        email: str | None = None,
        password: str = PASSWORD,
        demo: str | None = None,
        mailboxes: Sequence[str] = DEFAULT_MAILBOXES,
    ) -> dict[str, Any]:
        """Create an account and return its login. `demo` names the data set that fills it."""
        if demo and demo not in DEMO_DATA_SETS:
            raise InvalidRequestError(f"demo must be one of {DEMO_DATA_SETS}, not {demo!r}")
        with self._creation_lock:
            domain = f"{demo or 'test'}.example"
            email = email or choose_address(domain, is_demo=bool(demo), is_taken=self.has_account)
            if self.has_account(email):
                raise InvalidRequestError(f"The IMAP account {email} already exists.")
            self._imap.add_user(email, password, mailboxes)
        if demo:
            self._imap.deliver_all(email, build_demo_mail(demo, DEMO_USER_NAME, email, self._newsletter_urls))
        server = {"host": "localhost", "username": email, "certificateFingerprint": None}
        return {
            "email": email,
            "password": password,
            "displayName": DEMO_USER_NAME,
            "imap": {**server, "port": self._imap.tls_port, "security": "ssl"},
            "smtp": {**server, "port": self._smtp.starttls_port, "security": "starttls"},
        }

    def has_account(self, email: str) -> bool:
        return email in self._imap.passwords
