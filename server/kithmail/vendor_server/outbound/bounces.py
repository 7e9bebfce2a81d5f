"""Builds the delivery status notification (RFC 3464) that tells a sender about undelivered mail."""

from datetime import UTC, datetime
from email.message import Message
from email.mime.base import MIMEBase
from email.mime.multipart import MIMEMultipart
from email.mime.text import MIMEText
from email.parser import HeaderParser
from email.utils import format_datetime, make_msgid

from kithmail.mime.building import SMTP_POLICY
from kithmail.vendor_server.accounts.addresses import get_domain
from kithmail.vendor_server.outbound.relay import RelayOutcome


def describe_failure(recipient: str, outcome: RelayOutcome) -> str:
    if outcome.status == "unknown":
        return f"Your message may not have reached {recipient}. It was not sent again.\n\n{outcome.reason}\n"
    return f"Your message could not be delivered to {recipient}.\n\n{outcome.reason}\n"


def build_status_part(domain: str, failures: dict[str, RelayOutcome]) -> Message:
    part = MIMEBase("message", "delivery-status")
    message_fields = Message()
    message_fields["Reporting-MTA"] = f"dns; {domain}"
    part.attach(message_fields)
    for recipient, outcome in failures.items():
        recipient_fields = Message()
        recipient_fields["Final-Recipient"] = f"rfc822; {recipient}"
        recipient_fields["Action"] = "failed"
        recipient_fields["Status"] = "5.0.0" if outcome.status == "refused" else "4.0.0"
        recipient_fields["Diagnostic-Code"] = f"smtp; {outcome.reason}"
        part.attach(recipient_fields)
    return part


def build_bounce(sender: str, raw: bytes, failures: dict[str, RelayOutcome]) -> bytes:
    """`raw` is the undelivered message as `build_message` returned it."""
    header_block = raw[: raw.index(b"\r\n\r\n")].decode("ascii")
    original = HeaderParser().parsestr(header_block)
    domain = get_domain(sender)
    is_unknown = all(outcome.status == "unknown" for outcome in failures.values())
    subject = f"{'Delivery unknown' if is_unknown else 'Not delivered'}: {original.get('Subject', '')}"
    explanation = "\n".join(describe_failure(recipient, outcome) for recipient, outcome in failures.items())

    bounce = MIMEMultipart("report", report_type="delivery-status")
    bounce["Date"] = format_datetime(datetime.now(UTC))
    bounce["From"] = f"Mail Delivery System <mailer-daemon@{domain}>"
    bounce["To"] = sender
    bounce["Subject"] = " ".join(subject.split())
    bounce["Message-ID"] = make_msgid(domain=domain)
    # Puts the bounce in the conversation of the undelivered message.
    bounce["In-Reply-To"] = bounce["References"] = original["Message-ID"].strip()
    bounce["Auto-Submitted"] = "auto-replied"
    bounce.attach(MIMEText(explanation))
    bounce.attach(build_status_part(domain, failures))
    bounce.attach(MIMEText(header_block, "rfc822-headers"))
    return bounce.as_bytes(policy=SMTP_POLICY)
