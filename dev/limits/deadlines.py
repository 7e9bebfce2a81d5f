"""Servers that never finish. Most keep sending, so that only a total deadline ends the exchange."""

import socket
import time
from collections.abc import Iterator
from unittest.mock import patch

import dns.resolver
from werkzeug import Response

from dev.limits.api_requests import app
from dev.limits.case import Case, catch_error_code
from dev.limits.local_servers import (
    HOST,
    certificates,
    create_endpoint,
    running_servers,
    serve_response,
    serve_tls_connection,
    start_imap_server,
)
from dev.limits.responses import fetch_autoconfig_document, list_dav_resources, post_unsubscription
from dev.servers.ports import LOOPBACK_HOST
from dev.servers.smtp_server import run_smtp_server
from kithmail.gateway import unsubscribe
from kithmail.gateway.autoconfig import lookups
from kithmail.gateway.dav import session as dav_session
from kithmail.gateway.endpoint import HANDSHAKE_TIMEOUT_SECONDS, Endpoint
from kithmail.gateway.imap import pool
from kithmail.gateway.imap.connection import ImapConnection
from kithmail.gateway.network.outbound import CONNECT_TIMEOUT_SECONDS
from kithmail.gateway.network.resolver import LOOKUP_TIMEOUT_SECONDS, DnsResolver
from kithmail.gateway.sending import smtp_login

# Replaces the 10 minutes of an IMAP request and of an SMTP session.
OPERATION_TIMEOUT_SECONDS = 45


def generate_slow_bytes() -> Iterator[bytes]:
    while True:
        yield b"x"
        time.sleep(1)


def send_endless_greeting(connection: socket.socket) -> None:
    for chunk in generate_slow_bytes():
        connection.sendall(chunk)


def serve_endless_response() -> str:
    return serve_response(Response(generate_slow_bytes()))


def create_silent_name_server() -> dns.resolver.Resolver:
    listener = running_servers.enter_context(socket.socket(type=socket.SOCK_DGRAM))
    listener.bind((LOOPBACK_HOST, 0))
    client = dns.resolver.Resolver(configure=False)
    client.port = listener.getsockname()[1]
    client.nameservers = [LOOPBACK_HOST]
    return client


def query_name_server(client: dns.resolver.Resolver) -> str:
    with patch.object(dns.resolver, "Resolver", lambda: client):
        return "ok" if DnsResolver().resolve_mx(HOST) else "no_records"


def create_endpoint_with_full_backlog() -> Endpoint:
    listener = running_servers.enter_context(socket.create_server((LOOPBACK_HOST, 0), backlog=0))
    running_servers.enter_context(socket.create_connection(listener.getsockname()))
    return create_endpoint("imap", listener.getsockname()[1])


def start_smtp_server() -> Endpoint:
    server = running_servers.enter_context(run_smtp_server(certificates, start_imap_server()))
    return create_endpoint("smtp", server.tls_port)


@catch_error_code
def run_endless_imap_operation(endpoint: Endpoint) -> None:
    def repeat_command(connection: ImapConnection) -> None:
        while True:
            connection.run_command("NOOP")
            time.sleep(0.5)

    with patch.object(pool, "OPERATION_TIMEOUT_SECONDS", OPERATION_TIMEOUT_SECONDS):
        pool.ConnectionPool().run_operation(endpoint, None, repeat_command)


@catch_error_code
def run_endless_smtp_session(endpoint: Endpoint) -> None:
    with (
        patch.object(smtp_login, "OPERATION_TIMEOUT_SECONDS", OPERATION_TIMEOUT_SECONDS),
        app.test_request_context(),
        smtp_login.open_smtp_connection(endpoint) as client,
    ):
        while True:
            client.noop()
            time.sleep(0.5)


UNREACHABLE = "server_unreachable"

# Each case follows the number of seconds after which it must end.
DEADLINE_CASES = [
    (LOOKUP_TIMEOUT_SECONDS, Case("DNS query", "no_records", query_name_server, create_silent_name_server)),
    (
        CONNECT_TIMEOUT_SECONDS,
        Case("TCP connection", UNREACHABLE, run_endless_imap_operation, create_endpoint_with_full_backlog),
    ),
    (
        HANDSHAKE_TIMEOUT_SECONDS,
        Case(
            "IMAP greeting",
            UNREACHABLE,
            run_endless_imap_operation,
            lambda: create_endpoint("imap", serve_tls_connection(send_endless_greeting)),
        ),
    ),
    (
        HANDSHAKE_TIMEOUT_SECONDS,
        Case(
            "SMTP greeting",
            UNREACHABLE,
            run_endless_smtp_session,
            lambda: create_endpoint("smtp", serve_tls_connection(send_endless_greeting)),
        ),
    ),
    (
        OPERATION_TIMEOUT_SECONDS,
        Case(
            "IMAP commands",
            UNREACHABLE,
            run_endless_imap_operation,
            lambda: create_endpoint("imap", start_imap_server().tls_port),
        ),
    ),
    (
        OPERATION_TIMEOUT_SECONDS,
        Case("SMTP session", UNREACHABLE, run_endless_smtp_session, start_smtp_server),
    ),
    (
        dav_session.TIMEOUT_SECONDS,
        Case("DAV request", UNREACHABLE, list_dav_resources, serve_endless_response),
    ),
    (
        lookups.LOOKUP_TIMEOUT_SECONDS,
        Case("Autoconfig request", UNREACHABLE, fetch_autoconfig_document, serve_endless_response),
    ),
    (
        unsubscribe.TIMEOUT_SECONDS,
        Case("Unsubscription request", UNREACHABLE, post_unsubscription, serve_endless_response),
    ),
]
