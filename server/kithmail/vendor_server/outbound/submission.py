"""Accepts a user's message. One transaction stores the Sent copy, the local copies and the relay entry."""

import hashlib
from dataclasses import dataclass, field
from datetime import UTC, datetime
from functools import partial
from typing import IO

from sqlalchemy.dialects.postgresql import insert

from kithmail.cooperative import run_in_native_thread
from kithmail.database import db
from kithmail.errors import MessageRefusedError
from kithmail.mime import build_message, encode_email_address, list_recipients
from kithmail.rate_limits import count_relayed_recipients
from kithmail.records.outgoing import OutgoingMessage, RefusedRecipient, SendResult
from kithmail.vendor_server.accounts.addresses import find_recipient_id, get_domain, is_hosted_domain
from kithmail.vendor_server.configuration import get_settings
from kithmail.vendor_server.mail.contents import store_content
from kithmail.vendor_server.mail.delivery import build_recipient_messages, commit_messages
from kithmail.vendor_server.mail.mailboxes import MAILBOX_NAMES
from kithmail.vendor_server.mail.models import MessageRow
from kithmail.vendor_server.outbound.models import OutboundRow, SubmissionRow
from kithmail.vendor_server.outbound.queue import enqueue_relay_task


@dataclass
class Routes:
    local_addresses_by_user_id: dict[int, str] = field(default_factory=dict)
    relayed_addresses: list[str] = field(default_factory=list)
    refused_addresses: list[str] = field(default_factory=list)


def describe_refusals(addresses: list[str]) -> list[RefusedRecipient]:
    return [
        RefusedRecipient(
            address,
            "No such user"
            if is_hosted_domain(get_domain(address))
            else "This server sends only to its users",
        )
        for address in addresses
    ]


def route_recipients(message: OutgoingMessage) -> Routes:
    routes = Routes()
    for address in map(encode_email_address, list_recipients(message)):
        if user_id := find_recipient_id(address):
            routes.local_addresses_by_user_id.setdefault(user_id, address)
        elif get_settings().smtp_relay_host and not is_hosted_domain(get_domain(address)):
            routes.relayed_addresses.append(address)
        else:
            routes.refused_addresses.append(address)
    if not routes.local_addresses_by_user_id and not routes.relayed_addresses:
        details = {"refusedRecipients": describe_refusals(routes.refused_addresses)}
        raise MessageRefusedError(
            f"Mail cannot be delivered to {', '.join(routes.refused_addresses)}.", details
        )
    return routes


def claim_idempotency_key(user_id: int, key_hash: bytes, refused_addresses: list[str]) -> bool:
    """Return False when another request committed the key. The insert waits for a concurrent one."""
    values = {"user_id": user_id, "key_hash": key_hash, "refused_addresses": refused_addresses}
    statement = insert(SubmissionRow).values(values).on_conflict_do_nothing()
    return db.session.scalar(statement.returning(SubmissionRow.user_id)) is not None


def store_submission(
    user_id: int, key_hash: bytes, message: OutgoingMessage, contents: list[IO[bytes]]
) -> None:
    sender = encode_email_address(message.sender.email)
    if find_recipient_id(sender) != user_id:
        raise MessageRefusedError(f"{sender} is not an address of this account.")
    routes = route_recipients(message)
    # Returns the connection to the pool while the message is built.
    db.session.rollback()
    count_relayed_recipients(user_id, len(routes.relayed_addresses))
    build_raw = partial(build_message, message, contents, date=datetime.now(UTC))
    content_id = store_content(run_in_native_thread(partial(build_raw, include_bcc=False)))
    sent_content_id = content_id
    if message.bcc:
        sent_content_id = store_content(run_in_native_thread(partial(build_raw, include_bcc=True)))
    if not claim_idempotency_key(user_id, key_hash, routes.refused_addresses):
        return

    outbound_id = None
    if routes.relayed_addresses:
        statement = insert(OutboundRow).values(
            user_id=user_id, content_id=content_id, sender=sender, recipients=routes.relayed_addresses
        )
        outbound_id = db.session.scalar(statement.returning(OutboundRow.id))
    sent_copy = MessageRow(content_id=sent_content_id, received_at=datetime.now(UTC), is_seen=True)
    local_copies = build_recipient_messages(content_id, routes.local_addresses_by_user_id)
    commit_messages({(user_id, MAILBOX_NAMES["sent"]): sent_copy} | local_copies)
    if outbound_id:
        enqueue_relay_task(outbound_id)


def submit_message(
    user_id: int, idempotency_key: str, message: OutgoingMessage, contents: list[IO[bytes]]
) -> SendResult:
    key_hash = hashlib.sha256(idempotency_key.encode()).digest()
    if db.session.get(SubmissionRow, (user_id, key_hash)) is None:
        store_submission(user_id, key_hash, message, contents)
    submission = db.session.get_one(SubmissionRow, (user_id, key_hash))
    return SendResult("sent", describe_refusals(submission.refused_addresses), is_sent_copy_saved=True)
