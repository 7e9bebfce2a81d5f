"""Changes flags, deletes messages and stores new ones."""

from collections.abc import Collection

from kithmail.errors import OperationRefusedError, ServerUnreachableError
from kithmail.gateway.imap.connection import ImapConnection, split_uids
from kithmail.gateway.imap.mailboxes import ensure_mailbox, fetch_status
from kithmail.gateway.imap.search import find_headers_by_message_id
from kithmail.gateway.imap.syntax import encode_mailbox_name, format_uid_set
from kithmail.gateway.imap.transport import ERROR_DETAILS
from kithmail.gateway.spooling import SpooledMessage
from kithmail.records.mailboxes import MailboxReference
from kithmail.records.operations import FlagResult, FlagUpdate, MessageFlag, MessageSelection
from kithmail.records.outgoing import DraftMessage, SavedDraft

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


def set_flags(connection: ImapConnection, update: FlagUpdate) -> FlagResult:
    select_writable_mailbox(connection, update)
    action = "+FLAGS.SILENT" if update.value else "-FLAGS.SILENT"
    missing_uids = set(update.uids)
    for uid_set in map(format_uid_set, split_uids(update.uids)):
        connection.run_command("UID", "STORE", uid_set, action, f"({SYSTEM_FLAGS[update.flag]})")
        # RFC 3501 section 6.4.8: STORE ignores a UID that does not exist, without an error.
        missing_uids.difference_update(connection.search_uids("UID", uid_set, "UNDELETED"))
    return FlagResult(sorted(missing_uids))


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


def save_draft(connection: ImapConnection, draft: DraftMessage, content: SpooledMessage) -> SavedDraft:
    mailbox = ensure_mailbox(connection, "drafts")
    # The previous version is deleted only once the new one is stored.
    append_message(connection, mailbox.name, r"\Draft \Seen", content)
    headers_by_uid = find_headers_by_message_id(connection, mailbox.name, draft.message_id)
    if not headers_by_uid:
        raise ServerUnreachableError(
            "The IMAP server does not list the draft that it accepted.", ERROR_DETAILS
        )
    # Another client can have appended its version after this one.
    saved_uid = max(headers_by_uid, key=lambda uid: (headers_by_uid[uid].date == draft.date, uid))
    replaced_uids = [
        uid
        for uid, headers in headers_by_uid.items()
        if uid != saved_uid and draft.replaces_copy(mailbox.uid_validity, uid, headers.date)
    ]
    delete_uids(connection, replaced_uids)
    return SavedDraft(mailbox.name, mailbox.uid_validity, saved_uid)
