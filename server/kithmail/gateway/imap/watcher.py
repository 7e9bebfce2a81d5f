"""Waits for changes on a connection of its own: with IDLE (RFC 2177), else by polling the Inbox."""

import time
from collections.abc import Iterator
from contextlib import closing, suppress
from datetime import UTC, datetime

from kithmail.errors import OperationRefusedError
from kithmail.gateway.endpoint import Endpoint
from kithmail.gateway.imap.connection import ImapConnection
from kithmail.gateway.imap.login import open_imap_connection
from kithmail.gateway.imap.transport import ERROR_DETAILS, ConnectionLostError, translate_errors
from kithmail.records.changes import ChangeNotice

# RFC 2177 section 3: a server may end a connection that has been idle for 30 minutes.
MAX_IDLE_SECONDS = 29 * 60
POLL_INTERVAL_SECONDS = 20
CHANGE_RESPONSES = frozenset({"EXISTS", "EXPUNGE", "FETCH", "STATUS"})
NOTIFY_EVENTS = "(MessageNew MessageExpunge FlagChange)"
MAIL_NOTICE = ChangeNotice("mail")


def watch_mail(endpoint: Endpoint, expires_at: datetime) -> Iterator[ChangeNotice]:
    """Yield a notice once watching has started, for the changes made until then, and one per change."""
    deadline = time.monotonic() + min((expires_at - datetime.now(UTC)).total_seconds(), MAX_IDLE_SECONDS)
    with closing(open_imap_connection(endpoint)) as connection:
        connection.select_mailbox("INBOX")
        if "NOTIFY" in connection.capabilities:
            # RFC 5465 extends the notifications to the other mailboxes.
            with suppress(OperationRefusedError):
                connection.run_command("NOTIFY", f"SET (selected {NOTIFY_EVENTS}) (personal {NOTIFY_EVENTS})")
        watch = _watch_with_idle if "IDLE" in connection.capabilities else _watch_with_polling
        yield from watch(connection, deadline)


def _watch_with_idle(connection: ImapConnection, deadline: float) -> Iterator[ChangeNotice]:
    transport = connection.transport
    with translate_errors(), suppress(TimeoutError):
        transport.send(b"W IDLE\r\n")
        while (remaining_seconds := deadline - time.monotonic()) > 0:
            transport.sock.settimeout(remaining_seconds)
            line = transport.readline().decode(errors="replace").upper()
            if not line.startswith(("+", "* ")) or line.startswith("* BYE"):
                raise ConnectionLostError("The IMAP server ended IDLE.", ERROR_DETAILS)
            if line.startswith("+") or CHANGE_RESPONSES.intersection(line.split()[1:3]):
                yield MAIL_NOTICE


def _watch_with_polling(connection: ImapConnection, deadline: float) -> Iterator[ChangeNotice]:
    yield MAIL_NOTICE
    while (remaining_seconds := deadline - time.monotonic()) > 0:
        time.sleep(min(remaining_seconds, POLL_INTERVAL_SECONDS))
        if CHANGE_RESPONSES.intersection(connection.run_command("NOOP")):
            yield MAIL_NOTICE
