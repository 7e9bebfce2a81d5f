"""A submission server for the users of a local IMAP server. It relays nothing to other hosts."""

import logging
import warnings
from collections.abc import Callable, Collection, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from functools import partial
from typing import Literal

from aiosmtpd.smtp import SMTP, AuthResult, Envelope, LoginPassword, Session

from dev.servers.certificates import Certificates
from dev.servers.event_loop import run_event_loop, start_listener
from dev.servers.imap_server import ImapServer
from dev.servers.ports import LOOPBACK_HOST

MAX_MESSAGE_BYTES = 50 * 1024 * 1024

# aiosmtpd logs a warning about its own deprecated attribute on every login.
logging.getLogger("mail.log").setLevel(logging.ERROR)
# aiosmtpd recognizes only STARTTLS as TLS, so it warns about the implicit TLS listener.
warnings.filterwarnings("ignore", message="Requiring AUTH while not requiring TLS")


@dataclass(frozen=True)
class SmtpBehavior:
    """How the server treats the submissions of one user."""

    refused_recipients: Collection[str] = ()
    #: A 4xx or 5xx reply, such as "451 4.3.0 Try again later", that rejects the message data.
    data_reply: str | None = None
    saves_sent_copy: bool = False
    #: "after_data" accepts and delivers the message, and closes the connection before the reply.
    disconnect: Literal["before_data", "after_data"] | None = None


@dataclass(frozen=True)
class AcceptedMessage:
    user: str
    sender: str
    recipients: list[str]
    raw: bytes


@dataclass
class SmtpServer:
    """The server's state and its aiosmtpd handler, which defines the names of the `handle_` methods."""

    imap: ImapServer
    tls_port: int = 0
    starttls_port: int = 0
    accepted: list[AcceptedMessage] = field(default_factory=list)
    behaviors: dict[str, SmtpBehavior] = field(default_factory=dict)
    #: Receives each recipient and message, in place of delivery to the users of `imap`.
    deliver_to_recipient: Callable[[str, bytes], None] | None = None

    def authenticate_user(
        self, _server: SMTP, _session: Session, _envelope: Envelope, _mechanism: str, login: LoginPassword
    ) -> AuthResult:
        email = login.login.decode()
        is_valid = self.imap.passwords.get(email) == login.password.decode()
        return AuthResult(success=is_valid, handled=False, auth_data=email)

    async def handle_RCPT(  # noqa: N802
        self, server: SMTP, session: Session, envelope: Envelope, address: str, _options: list[str]
    ) -> str:
        behavior = self._get_behavior(session)
        if behavior.disconnect == "before_data":
            server.transport.abort()
        if address in behavior.refused_recipients:
            return f"550 5.1.1 <{address}>: Recipient address rejected"
        envelope.rcpt_tos.append(address)
        return "250 2.1.5 OK"

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        behavior = self._get_behavior(session)
        if behavior.data_reply:
            return behavior.data_reply
        message = AcceptedMessage(session.auth_data, envelope.mail_from, envelope.rcpt_tos, envelope.content)
        await server.loop.run_in_executor(None, self._accept_message, message, behavior)
        if behavior.disconnect == "after_data":
            server.transport.abort()
        return "250 2.0.0 Accepted"

    def _get_behavior(self, session: Session) -> SmtpBehavior:
        return self.behaviors.get(session.auth_data, SmtpBehavior())

    def _accept_message(self, message: AcceptedMessage, behavior: SmtpBehavior) -> None:
        for recipient in {recipient.lower() for recipient in message.recipients}:
            if self.deliver_to_recipient:
                self.deliver_to_recipient(recipient, message.raw)
            elif recipient in self.imap.passwords:
                self.imap.deliver_message(recipient, message.raw)
        if behavior.saves_sent_copy:
            self.imap.deliver_message(message.user, message.raw, "Sent", [r"\Seen"])
        self.accepted.append(message)


@contextmanager
def run_smtp_server(
    certificates: Certificates, imap: ImapServer, tls_port: int = 0, starttls_port: int = 0
) -> Iterator[SmtpServer]:
    server = SmtpServer(imap)
    context = certificates.create_server_context()
    with run_event_loop() as loop:
        create_protocol = partial(
            SMTP,
            server,
            hostname="localhost",
            loop=loop,
            authenticator=server.authenticate_user,
            auth_required=True,
            enable_SMTPUTF8=True,
            data_size_limit=MAX_MESSAGE_BYTES,
        )
        create_tls_protocol = partial(create_protocol, auth_require_tls=False)
        create_starttls_protocol = partial(create_protocol, tls_context=context, require_starttls=True)
        server.tls_port = start_listener(
            loop, loop.create_server(create_tls_protocol, LOOPBACK_HOST, tls_port, ssl=context)
        )
        server.starttls_port = start_listener(
            loop, loop.create_server(create_starttls_protocol, LOOPBACK_HOST, starttls_port)
        )
        yield server
