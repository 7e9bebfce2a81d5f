"""Changes to messages. The caller holds the lock of each mailbox that it passes, and commits."""

from collections.abc import Sequence

from sqlalchemy import literal, select

from kithmail.database import db
from kithmail.records.operations import MessageFlag, MovedMessage
from kithmail.vendor_server.mail.models import MailboxRow, MessageRow


def load_messages(mailbox: MailboxRow, uids: list[int]) -> Sequence[MessageRow]:
    statement = select(MessageRow).where(MessageRow.mailbox_id == mailbox.id, MessageRow.uid.in_(uids))
    return db.session.scalars(statement.order_by(MessageRow.uid)).all()


def update_counters(mailbox: MailboxRow, message: MessageRow, increment: int) -> None:
    mailbox.highest_modseq += 1
    mailbox.message_count += increment
    if not message.is_seen:
        mailbox.unseen_count += increment


def append_message(mailbox: MailboxRow, message: MessageRow) -> None:
    update_counters(mailbox, message, 1)
    message.mailbox_id = mailbox.id
    message.modseq = mailbox.highest_modseq
    message.uid = mailbox.uid_next
    mailbox.uid_next += 1
    db.session.add(message)


def record_removal(mailbox: MailboxRow, messages: Sequence[MessageRow]) -> None:
    for message in messages:
        update_counters(mailbox, message, -1)
    uid_ranges = ",".join(f"[{message.uid},{message.uid}]" for message in messages)
    mailbox.removed_uids = MailboxRow.removed_uids.op("+")(literal(f"{{{uid_ranges}}}"))


def move_messages(source: MailboxRow, destination: MailboxRow, uids: list[int]) -> list[MovedMessage]:
    messages = load_messages(source, uids)
    source_uids = [message.uid for message in messages]
    if source is not destination:
        record_removal(source, messages)
        for message in messages:
            append_message(destination, message)
    return [MovedMessage(uid, message.uid) for uid, message in zip(source_uids, messages, strict=True)]


def expunge_messages(mailbox: MailboxRow, uids: list[int]) -> None:
    messages = load_messages(mailbox, uids)
    record_removal(mailbox, messages)
    for message in messages:
        db.session.delete(message)


def set_flag(mailbox: MailboxRow, message: MessageRow, flag: MessageFlag, value: bool) -> None:
    if flag == "seen" and message.is_seen != value:
        message.is_seen = value
        mailbox.unseen_count += -1 if value else 1
    elif flag == "flagged" and message.is_flagged != value:
        message.is_flagged = value
    else:
        return
    mailbox.highest_modseq += 1
    message.modseq = mailbox.highest_modseq
