"""The control API's routes for the mail of one account. `raw` fields are Base64."""

import base64
from datetime import datetime
from typing import Any

from flask import Blueprint, request

from dev.servers.imap_server import Delivery
from dev.servers.smtp_server import SmtpBehavior
from dev.servers.stack.control_requests import NO_CONTENT, get_arguments, get_stack

blueprint = Blueprint("mail", __name__, url_prefix="/accounts/<email>")


def parse_delivery(message: dict[str, Any]) -> Delivery:
    return Delivery(
        raw=base64.b64decode(message["raw"]),
        mailbox=message.get("mailbox", "INBOX"),
        flags=message.get("flags", []),
        received_at=datetime.fromisoformat(message["receivedAt"]) if "receivedAt" in message else None,
    )


@blueprint.post("/messages")
def deliver_messages(email: str) -> tuple[str, int]:
    deliveries = [parse_delivery(message) for message in request.json["messages"]]
    get_stack().find_mail_server(email).deliver_all(email, deliveries)
    return NO_CONTENT


@blueprint.get("/messages")
def list_messages(email: str) -> list[dict[str, Any]]:
    messages = get_stack().find_mail_server(email).list_messages(email, request.args.get("mailbox", "INBOX"))
    return [
        {"uid": message.uid, "flags": message.flags, "raw": base64.b64encode(message.raw).decode()}
        for message in messages
    ]


@blueprint.put("/password")
def set_password(email: str) -> tuple[str, int]:
    get_stack().find_mail_server(email).set_password(email, **get_arguments())
    return NO_CONTENT


@blueprint.post("/flag-changes")
def change_flags(email: str) -> tuple[str, int]:
    get_stack().imap.change_flags(email, **get_arguments())
    return NO_CONTENT


@blueprint.post("/moves")
def move_messages(email: str) -> tuple[str, int]:
    get_stack().imap.move_messages(email, **get_arguments())
    return NO_CONTENT


@blueprint.post("/expunges")
def expunge_messages(email: str) -> tuple[str, int]:
    get_stack().imap.expunge_messages(email, **get_arguments())
    return NO_CONTENT


@blueprint.post("/uid-validity-changes")
def change_uid_validity(email: str) -> tuple[str, int]:
    get_stack().imap.change_uid_validity(email, **get_arguments())
    return NO_CONTENT


@blueprint.put("/smtp-behavior")
def set_smtp_behavior(email: str) -> tuple[str, int]:
    get_stack().smtp.behaviors[email] = SmtpBehavior(**get_arguments())
    return NO_CONTENT


@blueprint.get("/submissions")
def list_submissions(email: str) -> list[dict[str, Any]]:
    return [
        {
            "envelope": {"sender": message.sender, "recipients": message.recipients},
            "raw": base64.b64encode(message.raw).decode(),
        }
        for message in get_stack().smtp.accepted
        if email in (message.user, message.sender)
    ]
