"""Servers on loopback that run until the process of their case ends, and a network that reaches only them."""

import socket
import threading
from collections.abc import Callable
from contextlib import ExitStack, suppress
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Literal

from werkzeug import Response

from dev.servers.certificates import create_certificates
from dev.servers.http_server import run_http_server
from dev.servers.imap_server import DEFAULT_MAILBOXES, ImapServer
from dev.servers.ports import LOOPBACK_HOST
from dev.servers.pymap_server import run_pymap_server
from dev.servers.resolver import LocalResolver
from kithmail.gateway.endpoint import Endpoint
from kithmail.gateway.network import OutboundNetwork
from kithmail.records.gateway import ServerSettings
from kithmail.settings import OutboundSettings

HOST = "test.example"
EMAIL = f"ann@{HOST}"
PASSWORD = "limits"
STANDARD_PORTS = {"imap": 993, "smtp": 465}

certificate_directory = TemporaryDirectory()
certificates = create_certificates(Path(certificate_directory.name))
running_servers = ExitStack()
resolver = LocalResolver()
network = OutboundNetwork(
    OutboundSettings(outbound_allowed_networks=[LOOPBACK_HOST], outbound_ca_file=certificates.ca_path),
    resolver,
)


def create_endpoint(protocol: Literal["imap", "smtp"], local_port: int) -> Endpoint:
    resolver.port_map[STANDARD_PORTS[protocol]] = local_port
    return Endpoint(
        network, protocol, ServerSettings(HOST, STANDARD_PORTS[protocol], "ssl", EMAIL, None), PASSWORD
    )


def start_imap_server() -> ImapServer:
    server = running_servers.enter_context(run_pymap_server(certificates))
    server.add_user(EMAIL, PASSWORD, DEFAULT_MAILBOXES)
    return server


def serve_response(response: Response) -> str:
    """Return a URL that answers each request with `response`."""
    resolver.port_map[443] = running_servers.enter_context(
        run_http_server(response, ssl_context=certificates.create_server_context())
    )
    return f"https://{HOST}/"


def serve_tls_connection(handle_connection: Callable[[socket.socket], None]) -> int:
    """Return the port of a server that accepts one connection."""
    listener = socket.create_server((LOOPBACK_HOST, 0))

    def accept_connection() -> None:
        with suppress(OSError):
            handle_connection(
                certificates.create_server_context().wrap_socket(listener.accept()[0], server_side=True)
            )

    threading.Thread(target=accept_connection, daemon=True).start()
    return listener.getsockname()[1]
