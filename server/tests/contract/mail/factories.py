import uuid
from email.message import EmailMessage
from email.policy import SMTP


def build_raw_message(subject="Hello", text="Lunch at noon?", attachments=()):
    """Return an incoming message. `attachments` has (filename, content) pairs."""
    message = EmailMessage(policy=SMTP)
    message["From"] = "Mara Lind <mara@home.example>"
    message["To"] = "user@test.example"
    message["Subject"] = subject
    message["Date"] = "Tue, 05 Jan 2027 10:00:00 +0100"
    message["Message-ID"] = f"<{uuid.uuid4().hex}@home.example>"
    message.set_content(text)
    for filename, content in attachments:
        message.add_attachment(content, "application", "octet-stream", filename=filename)
    return message.as_bytes()


def build_raw_messages(*subjects):
    return [build_raw_message(subject) for subject in subjects]


def build_addresses(*emails):
    return [{"name": "", "email": email} for email in emails]


def build_outgoing_message(sender_email, *recipient_emails, **fields):
    return {
        "messageId": f"{uuid.uuid4().hex}@test.example",
        "sender": {"name": "Jörg Sender", "email": sender_email},
        "to": build_addresses(*recipient_emails),
        "cc": [],
        "bcc": [],
        "subject": "Plans",
        "html": "<p>See you soon.</p>",
        "inReplyTo": None,
        "references": [],
        "attachments": [],
    } | fields
