"""Opens an encrypted, authenticated IMAP connection."""

import base64
import socket
from contextlib import ExitStack, suppress

from kithmail.errors import (
    OperationRefusedError,
    ServerUnreachableError,
    TlsUnavailableError,
    WrongPasswordError,
)
from kithmail.gateway.endpoint import COMMAND_TIMEOUT_SECONDS, Endpoint, TlsUpgrade
from kithmail.gateway.imap.connection import ImapConnection
from kithmail.gateway.imap.syntax import quote_string
from kithmail.gateway.imap.transport import ERROR_DETAILS, ImapTransport, Responses, translate_errors
from kithmail.gateway.network.deadline import limit_duration


def open_imap_connection(endpoint: Endpoint) -> ImapConnection:
    with ExitStack() as cleanup, translate_errors(ServerUnreachableError):
        transport, capabilities = endpoint.connect_client(_create_transport)
        cleanup.callback(transport.shutdown)
        transport.sock.settimeout(COMMAND_TIMEOUT_SECONDS)
        with limit_duration(transport.sock, COMMAND_TIMEOUT_SECONDS):
            capabilities = _read_capabilities(transport, _send_credentials(transport, endpoint, capabilities))
            if "ID" in capabilities:
                # NetEase refuses SELECT until the client has sent ID (RFC 2971).
                with suppress(OperationRefusedError):
                    transport.run_command("ID", '("name" "Kithmail")')
        cleanup.pop_all()
    return ImapConnection(transport, capabilities)


def _create_transport(
    connected_socket: socket.socket, upgrade_to_tls: TlsUpgrade | None
) -> tuple[ImapTransport, frozenset[str]]:
    transport = ImapTransport(connected_socket)
    if upgrade_to_tls is None:
        return transport, frozenset(transport.capabilities)
    # RFC 9051 section 7.1.4: STARTTLS is not possible after a PREAUTH greeting.
    if "STARTTLS" not in transport.capabilities or transport.state != "NONAUTH":
        raise TlsUnavailableError("The IMAP server does not offer STARTTLS.", ERROR_DETAILS)
    transport.run_command("STARTTLS", refusal_class=TlsUnavailableError)
    transport.attach_socket(upgrade_to_tls())
    # RFC 3501 section 6.2.1: the capabilities that were received in plaintext must be discarded.
    return transport, _read_capabilities(transport, {})


def _send_credentials(
    transport: ImapTransport, endpoint: Endpoint, capabilities: frozenset[str]
) -> Responses:
    responses: Responses = {}
    if {"AUTH=PLAIN", "SASL-IR"} <= capabilities:
        response = base64.b64encode(endpoint.build_plain_response())
        responses = transport.run_command("AUTHENTICATE", "PLAIN", response, refusal_class=WrongPasswordError)
    elif "AUTH=PLAIN" in capabilities:
        with translate_errors(WrongPasswordError):
            transport.authenticate("PLAIN", lambda _challenge: endpoint.build_plain_response())
    elif "LOGINDISABLED" in capabilities:
        raise OperationRefusedError("The IMAP server does not accept passwords.", ERROR_DETAILS)
    else:
        username = quote_string(endpoint.settings.username.encode())
        password = endpoint.password.encode()
        responses = transport.run_command(
            "LOGIN", username, literal=password, refusal_class=WrongPasswordError
        )
    transport.state = "AUTH"
    return responses


def _read_capabilities(transport: ImapTransport, responses: Responses) -> frozenset[str]:
    if "CAPABILITY" not in responses:
        responses = transport.run_command("CAPABILITY")
    return frozenset(responses.get("CAPABILITY", [b""])[-1].decode().upper().split())
