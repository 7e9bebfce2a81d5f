"""Opens an encrypted, authenticated SMTP connection."""

import base64
import socket
from collections.abc import Iterator
from contextlib import closing, contextmanager, suppress

from kithmail.errors import (
    OperationRefusedError,
    ServerUnreachableError,
    TlsUnavailableError,
    WrongPasswordError,
)
from kithmail.gateway.endpoint import (
    COMMAND_TIMEOUT_SECONDS,
    OPERATION_TIMEOUT_SECONDS,
    Endpoint,
    TlsUpgrade,
    build_account_key,
)
from kithmail.gateway.network.deadline import limit_duration
from kithmail.gateway.sending.smtp_client import ERROR_DETAILS, SmtpClient, check_reply
from kithmail.rate_limits import limit_failed_logins


@contextmanager
def open_smtp_connection(endpoint: Endpoint) -> Iterator[SmtpClient]:
    account_key = build_account_key("smtp", endpoint.settings.host, endpoint.settings.username)
    with closing(endpoint.connect_client(_create_client)) as client:
        try:
            client.connected_socket.settimeout(COMMAND_TIMEOUT_SECONDS)
            with limit_duration(client.connected_socket, OPERATION_TIMEOUT_SECONDS):
                # A token can name an SMTP login that was never tested, so sending counts failures too.
                with limit_failed_logins(account_key):
                    _send_credentials(client, endpoint)
                yield client
        except OSError as error:
            raise ServerUnreachableError(f"The SMTP connection failed: {error}", ERROR_DETAILS) from error
        with suppress(OSError):
            client.putcmd("QUIT")


def _create_client(connected_socket: socket.socket, upgrade_to_tls: TlsUpgrade | None) -> SmtpClient:
    client = SmtpClient(connected_socket)
    check_reply(client.getreply(), ServerUnreachableError)
    check_reply(client.ehlo(), ServerUnreachableError)
    if upgrade_to_tls is None:
        return client
    if not client.has_extn("STARTTLS"):
        raise TlsUnavailableError("The SMTP server does not offer STARTTLS.", ERROR_DETAILS)
    check_reply(client.docmd("STARTTLS"), TlsUnavailableError)
    # RFC 3207 section 4.2: whatever was received in plaintext must be discarded.
    client = SmtpClient(upgrade_to_tls())
    check_reply(client.ehlo(), ServerUnreachableError)
    return client


def _send_credentials(client: SmtpClient, endpoint: Endpoint) -> None:
    # `SMTP.login` cannot encode a non-ASCII password, and repeats a wrong one with each mechanism.
    mechanisms = client.esmtp_features.get("auth", "").upper().split()
    if "PLAIN" in mechanisms:
        reply = client.docmd("AUTH PLAIN", base64.b64encode(endpoint.build_plain_response()).decode())
    elif "LOGIN" in mechanisms:
        reply = client.docmd("AUTH LOGIN")
        for credential in (endpoint.settings.username, endpoint.password):
            check_reply(reply, WrongPasswordError, expected_digit=3)
            reply = client.docmd(base64.b64encode(credential.encode()).decode())
    else:
        raise OperationRefusedError("The SMTP server does not accept passwords.", ERROR_DETAILS)
    check_reply(reply, WrongPasswordError)
