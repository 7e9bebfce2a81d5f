"""What the IMAP and SMTP clients share."""

import socket
import ssl
from collections.abc import Callable
from contextlib import ExitStack
from dataclasses import dataclass, field
from typing import Literal, TypeVar

from kithmail.gateway.network import OutboundNetwork
from kithmail.gateway.network.deadline import limit_duration
from kithmail.gateway.network.hosts import normalize_host
from kithmail.records.gateway import ServerSettings

# The longest silence of a server.
COMMAND_TIMEOUT_SECONDS = 60
# The total durations of the greeting with the TLS handshake, and of a request's commands with any upload.
HANDSHAKE_TIMEOUT_SECONDS = 30
OPERATION_TIMEOUT_SECONDS = 600

Client = TypeVar("Client")
TlsUpgrade = Callable[[], socket.socket]


@dataclass(frozen=True)
class Endpoint:
    """One server of an account, and the credentials for it."""

    network: OutboundNetwork
    protocol: Literal["imap", "smtp"]
    settings: ServerSettings
    password: str = field(repr=False)

    def connect_client(self, create_client: Callable[[socket.socket, TlsUpgrade | None], Client]) -> Client:
        """Pass `create_client` a TLS socket, or a plain one and the function to call after STARTTLS."""
        host = normalize_host(self.settings.host)

        def open_connection(context: ssl.SSLContext) -> Client:
            with ExitStack() as cleanup:
                tcp_socket = cleanup.enter_context(
                    self.network.open_socket(host, self.settings.port, self.protocol)
                )

                def upgrade_to_tls() -> socket.socket:
                    return cleanup.enter_context(context.wrap_socket(tcp_socket, server_hostname=host))

                with limit_duration(tcp_socket, HANDSHAKE_TIMEOUT_SECONDS):
                    if self.settings.security == "starttls":
                        client = create_client(tcp_socket, upgrade_to_tls)
                    else:
                        client = create_client(upgrade_to_tls(), None)
                cleanup.pop_all()
            return client

        return self.network.connect_with_tls(
            host, self.protocol, self.settings.certificate_fingerprint, open_connection
        )

    def build_plain_response(self) -> bytes:
        """Return the message of the SASL mechanism PLAIN (RFC 4616 section 2)."""
        return f"\0{self.settings.username}\0{self.password}".encode()


def build_account_key(protocol: str, host: str, username: str) -> str:
    """Return the key under which the failed logins of an account are counted."""
    return f"{protocol}:{host}:{username.strip().lower()}"
