"""Changes flags, deletes messages and stores new ones."""

from collections.abc import Collection

from kithmail.errors import OperationRefusedError, ServerUnreachableError
from kithmail.gateway.imap.connection import ImapConnection, split_uids
from kithmail.gateway.imap.mailboxes import ensure_mailbox, fetch_status
from kithmail.gateway.imap.search import find_uids_by_message_id
from kithmail.gateway.imap.syntax import encode_mailbox_name, format_uid_set
from kithmail.gateway.imap.transport import ERROR_DETAILS
from kithmail.gateway.spooling import SpooledMessage
from kithmail.records.mailboxes import MailboxReference
from kithmail.records.operations import FlagUpdate, MessageFlag, MessageSelection
from kithmail.records.outgoing import SavedDraft

SYSTEM_FLAGS: dict[MessageFlag, str] = {"seen": r"\Seen", "flagged": r"\Flagged"}


def select_writable_mailbox(connection: ImapConnection, reference: MailboxReference) -> None:
    was_selected = connection.selected_name == reference.mailbox
    selected = connection.select_reference(reference)
    # RFC 2180 section 3.4: a selection can follow its mailbox through a rename, which NOOP does not report.
    if was_selected and fetch_status(connection, selected.name).get(b"UIDVALIDITY") != selected.uid_validity:
        connection.selected = None
        selected = connection.select_reference(reference)
    # Some servers answer OK to a STORE that they ignore.
    if selected.is_read_only:
        raise OperationRefusedError(f"The mailbox {reference.mailbox!r} is read-only.", ERROR_DETAILS)


def set_flags(connection: ImapConnection, update: FlagUpdate) -> None:
    select_writable_mailbox(connection, update)
    action = "+FLAGS.SILENT" if update.value else "-FLAGS.SILENT"
    for uid_set in map(format_uid_set, split_uids(update.uids)):
        connection.run_command("UID", "STORE", uid_set, action, f"({SYSTEM_FLAGS[update.flag]})")


def expunge_messages(connection: ImapConnection, selection: MessageSelection) -> None:
    select_writable_mailbox(connection, selection)
    delete_uids(connection, selection.uids)


def delete_uids(connection: ImapConnection, uids: Collection[int]) -> None:
    for uid_set in map(format_uid_set, split_uids(uids)):
        connection.run_command("UID", "STORE", uid_set, "+FLAGS.SILENT", r"(\Deleted)")
        # RFC 4315 section 2.1: a plain EXPUNGE would also destroy messages that another client flagged.
        if "UIDPLUS" in connection.capabilities:
            connection.run_command("UID", "EXPUNGE", uid_set)


def append_message(connection: ImapConnection, mailbox: str, flags: str, message: SpooledMessage) -> None:
    connection.is_operation_repeatable = False
    connection.run_command("APPEND", encode_mailbox_name(mailbox), f"({flags})", literal=message)


def save_draft(connection: ImapConnection, message_id: str, message: SpooledMessage) -> SavedDraft:
    drafts = ensure_mailbox(connection, "drafts")
    # The previous version is deleted only once the new one is stored.
    append_message(connection, drafts.name, r"\Draft \Seen", message)
    uids = find_uids_by_message_id(connection, drafts.name, message_id)
    if not uids:
        raise ServerUnreachableError(
            "The IMAP server does not list the draft that it accepted.", ERROR_DETAILS
        )
    delete_uids(connection, uids[:-1])
    return SavedDraft(drafts.name, drafts.uid_validity, uids[-1])
