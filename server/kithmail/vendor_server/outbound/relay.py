"""One SMTP transaction with the configured relay."""

import logging
import smtplib
import socket
import ssl
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Literal

from kithmail.vendor_server.configuration import get_settings

SMTP_TIMEOUT_SECONDS = 120

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class RelayOutcome:
    """The result for one recipient. Only "deferred" is safe to retry."""

    status: Literal["accepted", "deferred", "refused", "unknown"]
    reason: str


UNREACHABLE = RelayOutcome("deferred", "The outgoing mail server was unreachable.")
UNCONFIRMED = RelayOutcome("unknown", "The outgoing mail server did not confirm the message.")


def classify_reply(code: int, text: bytes) -> RelayOutcome:
    reason = f"{code} {' '.join(text.decode('ascii', 'ignore').split())}"
    if 200 <= code < 300:
        return RelayOutcome("accepted", reason)
    if not 400 <= code < 600:
        raise smtplib.SMTPResponseException(code, text)
    return RelayOutcome("deferred" if code < 500 else "refused", reason)


@contextmanager
def connect_relay() -> Iterator[smtplib.SMTP]:
    settings = get_settings()
    if settings.smtp_relay_host is None:
        raise smtplib.SMTPServerDisconnected("SMTP_RELAY_HOST is not set.")
    context = ssl.create_default_context(cafile=settings.smtp_relay_ca_file)
    arguments = (settings.smtp_relay_host, settings.smtp_relay_port, socket.gethostname())
    with (
        smtplib.SMTP_SSL(*arguments, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        if settings.smtp_relay_security == "ssl"
        else smtplib.SMTP(*arguments, timeout=SMTP_TIMEOUT_SECONDS)
    ) as client:
        if settings.smtp_relay_security == "starttls":
            client.starttls(context=context)
        client.ehlo_or_helo_if_needed()
        if settings.smtp_relay_username:
            client.login(settings.smtp_relay_username, settings.smtp_relay_password.get_secret_value())
        yield client


def send_data(client: smtplib.SMTP, raw: bytes) -> RelayOutcome:
    try:
        return classify_reply(*client.data(raw))
    except smtplib.SMTPDataError as error:
        return classify_reply(error.smtp_code, b"The DATA command was rejected.")


def relay_message(
    sender: str, recipients: list[str], raw: bytes, start_data: Callable[[], bool]
) -> dict[str, RelayOutcome]:
    """Return the outcome for each recipient. The data is sent only if `start_data` returns True."""
    outcomes = dict.fromkeys(recipients, UNREACHABLE)
    try:
        with connect_relay() as client:
            sender_outcome = classify_reply(*client.mail(sender))
            if sender_outcome.status != "accepted":
                return dict.fromkeys(recipients, sender_outcome)
            replies = {recipient: classify_reply(*client.rcpt(recipient)) for recipient in recipients}
            accepted_recipients = [
                recipient for recipient in recipients if replies[recipient].status == "accepted"
            ]
            outcomes = replies | dict.fromkeys(accepted_recipients, UNREACHABLE)
            if accepted_recipients and start_data():
                outcomes |= dict.fromkeys(accepted_recipients, UNCONFIRMED)
                outcomes |= dict.fromkeys(accepted_recipients, send_data(client, raw))
    except OSError as error:
        # Includes every SMTPException and SSLError.
        logger.warning("The SMTP relay failed with %s.", type(error).__name__)
    return outcomes
