"""Keeps exactly one copy of a message in Sent, whether or not the provider saves its own."""

import logging
import threading
from collections.abc import Callable
from contextlib import closing
from dataclasses import dataclass

from kithmail.errors import ApiError
from kithmail.gateway.endpoint import Endpoint
from kithmail.gateway.imap.connection import ImapConnection
from kithmail.gateway.imap.mailboxes import ensure_entry, find_entry
from kithmail.gateway.imap.pool import ConnectionPool
from kithmail.gateway.imap.search import find_headers_by_message_id
from kithmail.gateway.imap.updates import append_message, delete_uids
from kithmail.gateway.spooling import SpooledMessage

GMAIL_HOSTS = frozenset({"imap.gmail.com", "imap.googlemail.com", "smtp.gmail.com", "smtp.googlemail.com"})
LATE_COPY_CHECK_DELAYS_SECONDS = (10, 120)

logger = logging.getLogger(__name__)


def schedule_call(delay_seconds: float, function: Callable[[], object]) -> None:
    timer = threading.Timer(delay_seconds, function)
    timer.daemon = True
    timer.start()


@dataclass(frozen=True)
class SentCopy:
    """No method raises `ApiError`, because the message may have been delivered already."""

    pool: ConnectionPool
    imap: Endpoint
    message_id: str

    def is_saved(self) -> bool:
        return self._try_operation(lambda connection: bool(self._find_uids(connection)))

    def save_once(self, smtp_host: str, spool_message: Callable[[], SpooledMessage]) -> bool:
        """Append the copy unless there is one. Return False when that failed."""
        # Gmail saves its own copy, but not on another provider's IMAP server.
        if GMAIL_HOSTS.issuperset([smtp_host, self.imap.settings.host]):
            return True

        def append_missing_copy(connection: ImapConnection) -> bool:
            mailbox = ensure_entry(connection, "sent").name
            if not find_headers_by_message_id(connection, mailbox, self.message_id):
                with closing(spool_message()) as message:
                    append_message(connection, mailbox, r"\Seen", message)
                # Some providers save their own copy only after they have accepted the message.
                for delay_seconds in LATE_COPY_CHECK_DELAYS_SECONDS:
                    schedule_call(delay_seconds, self.delete_duplicates)
            return True

        return self._try_operation(append_missing_copy)

    def delete_duplicates(self) -> bool:
        def delete_later_copies(connection: ImapConnection) -> bool:
            delete_uids(connection, self._find_uids(connection)[1:])
            return True

        return self._try_operation(delete_later_copies)

    def _find_uids(self, connection: ImapConnection) -> list[int]:
        entry = find_entry(connection, "sent")
        return sorted(find_headers_by_message_id(connection, entry.name, self.message_id)) if entry else []

    def _try_operation(self, operation: Callable[[ImapConnection], bool]) -> bool:
        try:
            return self.pool.run_operation(self.imap, None, operation)
        except ApiError as error:
            logger.warning("An operation on the Sent mailbox failed with %s.", error.code)
            return False
