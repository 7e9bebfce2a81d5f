"""Reports which messages exist and whose flags changed: with CONDSTORE (RFC 7162), else in full."""

from contextlib import suppress

from kithmail.errors import OperationRefusedError
from kithmail.gateway.imap.connection import ImapConnection
from kithmail.records.changes import ChangeQuery, MailboxChanges


def fetch_changes(connection: ImapConnection, query: ChangeQuery) -> MailboxChanges:
    selected = connection.select_reference(query)
    criteria = "UNDELETED"
    existing_uids = changed_uids = connection.search_uid_ranges(selected, criteria)
    if query.since_modseq is not None and "CONDSTORE" in connection.capabilities:
        modseq_criteria = f"UNDELETED MODSEQ {int(query.since_modseq) + 1}"
        # RFC 7162 section 3.1.2.2: a mailbox without modification sequences refuses this search.
        with suppress(OperationRefusedError):
            changed_uids = connection.search_uid_ranges(selected, modseq_criteria)
            criteria = modseq_criteria
    if not changed_uids:
        return MailboxChanges(existing_uids, [], [], [])
    return MailboxChanges(
        existing_uids,
        changed_uids,
        seen_uids=connection.search_uid_ranges(selected, f"{criteria} SEEN"),
        flagged_uids=connection.search_uid_ranges(selected, f"{criteria} FLAGGED"),
    )
