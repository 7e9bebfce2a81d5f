"""Lists and creates mailboxes."""

from contextlib import suppress
from typing import Any

from imapclient.response_parser import parse_response

from kithmail.errors import InvalidRequestError, NotFoundError, OperationRefusedError
from kithmail.gateway.imap.connection import LARGE_MAILBOX_SIZE, ImapConnection
from kithmail.gateway.imap.roles import ROLE_NAMES, ListEntry, assign_roles
from kithmail.gateway.imap.syntax import decode_mailbox_name, encode_mailbox_name
from kithmail.gateway.imap.transport import Responses, parse_lines
from kithmail.records.mailboxes import Mailbox, MailboxRole

# A virtual mailbox only repeats the messages of the others.
HIDDEN_ATTRIBUTES = frozenset({r"\noselect", r"\nonexistent", r"\flagged", r"\important", r"\all"})
# Gmail's All Mail is the only mailbox that contains archived messages.
GMAIL_HIDDEN_ATTRIBUTES = HIDDEN_ATTRIBUTES - {r"\all"}

Status = dict[bytes, int]


def list_mailboxes(connection: ImapConnection) -> list[Mailbox]:
    # STATUS reports the selected mailbox as of the last poll, and has to open every other mailbox.
    if connection.has_large_inbox:
        connection.select_mailbox("INBOX")
    else:
        connection.poll_selection()
    responses = connection.run_command("LIST", '""', '"*"', *_get_list_options(connection))
    entries = _parse_entries(connection, responses)
    statuses = _parse_statuses(responses)
    roles = assign_roles(entries)

    mailboxes = []
    for entry in entries:
        # The mailbox can be deleted after LIST, or be visible without being readable.
        with suppress(NotFoundError):
            status = statuses.get(entry.name) or fetch_status(connection, entry.name)
            mailboxes.append(_build_mailbox(entry, roles.get(entry.name, "other"), status))
    connection.has_large_inbox = any(
        mailbox.role == "inbox" and mailbox.message_count >= LARGE_MAILBOX_SIZE for mailbox in mailboxes
    )
    return mailboxes


def fetch_status(connection: ImapConnection, name: str) -> Status:
    responses = connection.run_command(
        "STATUS", encode_mailbox_name(name), _get_status_items(connection), refusal_class=NotFoundError
    )
    statuses = list(_parse_statuses(responses).values())
    if not statuses:
        raise NotFoundError(f"The IMAP server reported no status for {name!r}.")
    status = statuses[-1]
    if b"UIDNEXT" not in status:
        # NetEase omits UIDNEXT, from which the app learns that there is new mail.
        has_messages = connection.select_mailbox(name).message_count > 0
        status[b"UIDNEXT"] = max(connection.search_uids("*") if has_messages else [], default=0) + 1
    return status


def find_entry(connection: ImapConnection, role: MailboxRole) -> ListEntry | None:
    entries = _parse_entries(connection, connection.run_command("LIST", '""', '"*"'))
    roles = assign_roles(entries)
    return next((entry for entry in entries if roles.get(entry.name) == role), None)


def ensure_entry(connection: ImapConnection, role: MailboxRole) -> ListEntry:
    if role not in ROLE_NAMES:
        raise InvalidRequestError(f"The role {role!r} does not identify one mailbox.")
    if entry := find_entry(connection, role):
        return entry
    name = encode_mailbox_name(_fetch_personal_prefix(connection) + ROLE_NAMES[role][0])
    refusal = OperationRefusedError(f"The IMAP server does not list the new {role} mailbox.")
    try:
        connection.run_command("CREATE", name)
        # Many clients show only subscribed mailboxes.
        connection.run_command("SUBSCRIBE", name)
    except OperationRefusedError as error:
        # A concurrent request may have created it.
        refusal = error
    if entry := find_entry(connection, role):
        return entry
    raise refusal


def ensure_mailbox(connection: ImapConnection, role: MailboxRole) -> Mailbox:
    connection.poll_selection()
    entry = ensure_entry(connection, role)
    return _build_mailbox(entry, role, fetch_status(connection, entry.name))


def _fetch_personal_prefix(connection: ImapConnection) -> str:
    if "NAMESPACE" not in connection.capabilities:
        return ""
    personal_namespaces = parse_response(connection.run_command("NAMESPACE")["NAMESPACE"])[0]
    return decode_mailbox_name(personal_namespaces[0][0]) if personal_namespaces else ""


def _get_list_options(connection: ImapConnection) -> list[str]:
    if "LIST-STATUS" not in connection.capabilities:
        return []
    # RFC 6154 section 2: an extended LIST need not return the special-use attributes unless asked.
    special_use = "SPECIAL-USE " if "SPECIAL-USE" in connection.capabilities else ""
    return [f"RETURN ({special_use}STATUS {_get_status_items(connection)})"]


def _get_status_items(connection: ImapConnection) -> str:
    modseq_item = " HIGHESTMODSEQ" if "CONDSTORE" in connection.capabilities else ""
    return f"(MESSAGES UNSEEN UIDNEXT UIDVALIDITY{modseq_item})"


def _parse_entries(connection: ImapConnection, responses: Responses) -> list[ListEntry]:
    hidden_attributes = GMAIL_HIDDEN_ATTRIBUTES if connection.is_gmail else HIDDEN_ATTRIBUTES
    # imaplib returns the rest of a line that follows a literal as a separate item.
    lines = [line for line in responses.get("LIST", []) if isinstance(line, tuple) or line.startswith(b"(")]
    entries = {}
    for attributes, delimiter, name, *_extensions in parse_lines(_parse_each_line, lines):
        entry = ListEntry(
            decode_mailbox_name(name),
            (delimiter or b"").decode(),
            frozenset(attribute.decode().lower() for attribute in attributes),
        )
        if entry.name and not entry.attributes & hidden_attributes:
            entries[entry.name] = entry
    return list(entries.values())


def _parse_each_line(lines: list[Any]) -> list[Any]:
    return [parse_response([line]) for line in lines]


def _parse_statuses(responses: Responses) -> dict[str, Status]:
    fields = parse_lines(parse_response, responses.get("STATUS", []))
    return {
        decode_mailbox_name(name): dict(zip(map(bytes.upper, items[::2]), items[1::2], strict=True))
        for name, items in zip(fields[::2], fields[1::2], strict=True)
    }


def _build_mailbox(entry: ListEntry, role: MailboxRole, status: Status) -> Mailbox:
    # RFC 7162 section 3.1.7: zero means that the mailbox does not store modification sequences.
    highest_modseq = status.get(b"HIGHESTMODSEQ")
    return Mailbox(
        name=entry.name,
        display_name=entry.display_name,
        role=role,
        uid_validity=status.get(b"UIDVALIDITY") or 1,
        uid_next=status.get(b"UIDNEXT") or 1,
        message_count=status.get(b"MESSAGES", 0),
        unseen_count=status.get(b"UNSEEN", 0),
        highest_modseq=str(highest_modseq) if highest_modseq else None,
    )
