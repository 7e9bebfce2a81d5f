import time

from sqlalchemy import select, tuple_

from kithmail.database import db
from kithmail.errors import NotFoundError, UidValidityChangedError
from kithmail.records.mailboxes import Mailbox, MailboxReference, MailboxRole
from kithmail.vendor_server.mail.models import MailboxRow

# A user id and a mailbox name.
MailboxKey = tuple[int, str]

MAILBOX_NAMES: dict[MailboxRole, str] = {
    "inbox": "INBOX",
    "sent": "Sent",
    "drafts": "Drafts",
    "archive": "Archive",
    "spam": "Spam",
    "trash": "Trash",
}


def create_mailboxes(user_id: int) -> None:
    db.session.add_all(
        MailboxRow(user_id=user_id, name=name, role=role, uid_validity=int(time.time()))
        for role, name in MAILBOX_NAMES.items()
    )


def list_mailboxes(user_id: int) -> list[Mailbox]:
    rows = db.session.scalars(select(MailboxRow).filter_by(user_id=user_id).order_by(MailboxRow.id))
    return [
        Mailbox(
            name=row.name,
            display_name=row.name.capitalize(),
            role=row.role,
            uid_validity=row.uid_validity,
            uid_next=row.uid_next,
            message_count=row.message_count,
            unseen_count=row.unseen_count,
            highest_modseq=str(row.highest_modseq),
        )
        for row in rows
    ]


def check_uid_validity(mailbox: MailboxRow, reference: MailboxReference) -> None:
    if mailbox.uid_validity != reference.uid_validity:
        raise UidValidityChangedError(f"The mailbox has UIDVALIDITY {mailbox.uid_validity}.")


def get_mailbox(user_id: int, reference: MailboxReference) -> MailboxRow:
    mailbox = db.session.scalar(select(MailboxRow).filter_by(user_id=user_id, name=reference.mailbox))
    if mailbox is None:
        raise NotFoundError(f"The mailbox {reference.mailbox!r} does not exist.")
    check_uid_validity(mailbox, reference)
    return mailbox


def lock_mailboxes(keys: list[MailboxKey]) -> list[MailboxRow]:
    """Lock mailboxes until the transaction ends, and return one for each entry of `keys`."""
    # Every transaction locks in ascending id order, which excludes a deadlock.
    rows = db.session.scalars(
        select(MailboxRow)
        .where(tuple_(MailboxRow.user_id, MailboxRow.name).in_(keys))
        .order_by(MailboxRow.id)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    mailboxes = {(row.user_id, row.name): row for row in rows}
    for user_id, name in keys:
        if (user_id, name) not in mailboxes:
            raise NotFoundError(f"The mailbox {name!r} does not exist.")
    return [mailboxes[key] for key in keys]
