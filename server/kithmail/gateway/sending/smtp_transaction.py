"""An SMTP mail transaction in two steps, of which only the second can deliver the message."""

from dataclasses import asdict

from kithmail.errors import MessageRefusedError
from kithmail.gateway.sending.smtp_client import (
    ERROR_DETAILS,
    Reply,
    SmtpClient,
    check_reply,
    format_reply,
    is_permanent_failure,
)
from kithmail.gateway.spooling import SpooledMessage
from kithmail.mime import encode_email_address
from kithmail.records.outgoing import RefusedRecipient

# RFC 5321 section 4.5.3.2.6: the server may scan the message before it replies.
ACCEPTANCE_TIMEOUT_SECONDS = 180


def upload_message(
    client: SmtpClient, sender: str, recipients: list[str], message: SpooledMessage
) -> dict[str, Reply]:
    """Send all but the final dot, and return the reply to each recipient that was refused permanently."""
    options = [f"SIZE={len(message)}"] if client.has_extn("SIZE") else []
    check_reply(client.mail(encode_email_address(sender), options), MessageRefusedError)

    refusals = {}
    for recipient in recipients:
        reply = client.rcpt(encode_email_address(recipient))
        if is_permanent_failure(reply):
            refusals[recipient] = reply
        else:
            # A deferred recipient defers the whole message, because it is submitted only once.
            check_reply(reply, MessageRefusedError)
    if len(refusals) == len(recipients):
        refused_recipients = [asdict(recipient) for recipient in describe_refusals(refusals)]
        raise MessageRefusedError(
            f"The SMTP server refused every recipient: {format_reply(refusals[recipients[0]])}",
            {**ERROR_DETAILS, "refusedRecipients": refused_recipients},
        )

    check_reply(client.docmd("DATA"), MessageRefusedError, expected_digit=3)
    # RFC 5321 section 4.5.2: a dot at the start of a line is doubled.
    for chunk in message.iterate_chunks():
        client.send((b"\n" + chunk).replace(b"\n.", b"\n..")[1:])
    return refusals


def commit_message(client: SmtpClient) -> bool:
    """Send the final dot. Return False when the outcome is unknown, and raise when the server refuses."""
    try:
        client.connected_socket.settimeout(ACCEPTANCE_TIMEOUT_SECONDS)
        reply = client.docmd(".")
    except OSError:
        return False
    if reply[0] // 100 not in (2, 4, 5):
        return False
    check_reply(reply, MessageRefusedError)
    return True


def describe_refusals(refusals: dict[str, Reply]) -> list[RefusedRecipient]:
    return [RefusedRecipient(email, format_reply(reply).strip()) for email, reply in refusals.items()]
