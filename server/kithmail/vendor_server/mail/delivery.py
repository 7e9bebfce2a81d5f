"""Stores incoming and imported mail. Each function returns only after the commit."""

from datetime import UTC, datetime
from email.parser import BytesHeaderParser
from uuid import UUID

from kithmail.errors import NotFoundError
from kithmail.mime.header_fields import HEADER_END
from kithmail.mime.limits import MAX_HEADER_BYTES
from kithmail.records.mailboxes import MailboxRole
from kithmail.vendor_server.accounts.addresses import find_recipient_id, normalize_address
from kithmail.vendor_server.mail.contents import store_content
from kithmail.vendor_server.mail.mailboxes import MAILBOX_NAMES, MailboxKey, lock_mailboxes
from kithmail.vendor_server.mail.models import MessageRow
from kithmail.vendor_server.mail.writing import append_message
from kithmail.vendor_server.notices import commit_and_notify

# SpamAssassin and Rspamd start the value of these fields with "Yes".
SPAM_FIELD_NAMES = ("X-Spam-Flag", "X-Spam-Status", "X-Spam")


def is_marked_as_spam(raw: bytes) -> bool:
    fields = BytesHeaderParser().parsebytes(HEADER_END.split(raw[:MAX_HEADER_BYTES], maxsplit=1)[0])
    values = [str(value) for name in SPAM_FIELD_NAMES for value in fields.get_all(name, [])]
    return any(value.strip().lower().startswith("yes") for value in values)


def get_recipient_id(email: str) -> int:
    user_id = find_recipient_id(email)
    if user_id is None:
        raise NotFoundError(f"No user receives mail for {email}.")
    return user_id


def build_recipient_messages(
    content_id: UUID, addresses_by_user_id: dict[int, str], role: MailboxRole = "inbox"
) -> dict[MailboxKey, MessageRow]:
    return {
        (user_id, MAILBOX_NAMES[role]): MessageRow(
            content_id=content_id, delivered_to=normalize_address(address), received_at=datetime.now(UTC)
        )
        for user_id, address in addresses_by_user_id.items()
    }


def commit_messages(messages: dict[MailboxKey, MessageRow]) -> None:
    """Append each message to its mailbox, commit the current transaction and notify the owners."""
    for mailbox, message in zip(lock_mailboxes(list(messages)), messages.values(), strict=True):
        append_message(mailbox, message)
    commit_and_notify([user_id for user_id, _ in messages], "mail")


def deliver_to_recipients(emails: list[str], raw: bytes) -> None:
    """A user who has several of `emails` receives one copy, at the first of them."""
    addresses_by_user_id = {get_recipient_id(email): email for email in reversed(emails)}
    role: MailboxRole = "spam" if is_marked_as_spam(raw) else "inbox"
    commit_messages(build_recipient_messages(store_content(raw), addresses_by_user_id, role))


def import_message(
    email: str,
    raw: bytes,
    role: MailboxRole = "inbox",
    is_seen: bool = False,
    is_flagged: bool = False,
    received_at: datetime | None = None,
) -> None:
    user_id = get_recipient_id(email)
    message = MessageRow(
        content_id=store_content(raw),
        received_at=received_at or datetime.now(UTC),
        is_seen=is_seen,
        is_flagged=is_flagged,
        is_draft=role == "drafts",
    )
    commit_messages({(user_id, MAILBOX_NAMES[role]): message})
