"""Opens an encrypted, authenticated SMTP connection."""

import base64
import smtplib
import socket
from collections.abc import Iterator
from contextlib import closing, contextmanager, suppress

from kithmail.errors import (
    ApiError,
    OperationRefusedError,
    ServerUnreachableError,
    TlsUnavailableError,
    WrongPasswordError,
)
from kithmail.gateway.endpoint import COMMAND_TIMEOUT_SECONDS, Endpoint, TlsUpgrade, build_account_key
from kithmail.rate_limits import limit_failed_logins

ERROR_DETAILS = {"protocol": "smtp"}
# The name appears in the Received field of each message, so it must not identify the gateway's host.
CLIENT_NAME = "[127.0.0.1]"
MAX_REPLY_LENGTH = 500

Reply = tuple[int, bytes]


def is_permanent_failure(reply: Reply) -> bool:
    return reply[0] // 100 == 5


def format_reply(reply: Reply) -> str:
    return f"{reply[0]} {' '.join(reply[1].decode(errors='replace').split())}"[:MAX_REPLY_LENGTH]


def check_reply(reply: Reply, refusal_class: type[ApiError], expected_digit: int = 2) -> None:
    """Raise unless the first digit of the code is `expected_digit`: `refusal_class` for 5, else transient."""
    if reply[0] // 100 != expected_digit:
        error_class = refusal_class if is_permanent_failure(reply) else ServerUnreachableError
        raise error_class(f"The SMTP server replied: {format_reply(reply)}", ERROR_DETAILS)


@contextmanager
def open_smtp_connection(endpoint: Endpoint) -> Iterator[smtplib.SMTP]:
    account_key = build_account_key("smtp", endpoint.settings.host, endpoint.settings.username)
    with closing(endpoint.connect_client(_create_client)) as client:
        try:
            set_timeout(client, COMMAND_TIMEOUT_SECONDS)
            # A token can name an SMTP login that was never tested, so sending counts failures too.
            with limit_failed_logins(account_key):
                _authenticate(client, endpoint)
            yield client
        except OSError as error:
            raise ServerUnreachableError(f"The SMTP connection failed: {error}", ERROR_DETAILS) from error
        with suppress(OSError):
            client.putcmd("QUIT")


def set_timeout(client: smtplib.SMTP, timeout_seconds: float) -> None:
    if client.sock:
        client.sock.settimeout(timeout_seconds)


def _create_client(connected_socket: socket.socket, upgrade_to_tls: TlsUpgrade | None) -> smtplib.SMTP:
    client = smtplib.SMTP(local_hostname=CLIENT_NAME)
    client.sock = connected_socket
    check_reply(client.getreply(), ServerUnreachableError)
    check_reply(client.ehlo(), ServerUnreachableError)
    if upgrade_to_tls is None:
        return client
    if not client.has_extn("STARTTLS"):
        raise TlsUnavailableError("The SMTP server does not offer STARTTLS.", ERROR_DETAILS)
    check_reply(client.docmd("STARTTLS"), TlsUnavailableError)
    # RFC 3207 section 4.2: whatever was received in plaintext must be discarded.
    client = smtplib.SMTP(local_hostname=CLIENT_NAME)
    client.sock = upgrade_to_tls()
    check_reply(client.ehlo(), ServerUnreachableError)
    return client


def _authenticate(client: smtplib.SMTP, endpoint: Endpoint) -> None:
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
