"""Reuses IMAP connections. The key includes the password, so a connection is never shared without it."""

import threading
import time
from collections.abc import Callable
from dataclasses import dataclass, field
from typing import TypeVar

from kithmail.errors import ApiError, ServerUnreachableError
from kithmail.gateway.endpoint import OPERATION_TIMEOUT_SECONDS, Endpoint
from kithmail.gateway.imap.connection import LARGE_MAILBOX_SIZE, ImapConnection
from kithmail.gateway.imap.login import open_imap_connection
from kithmail.gateway.imap.transport import (
    ERROR_DETAILS,
    ConnectionLostError,
    TransientRefusalError,
    translate_errors,
)
from kithmail.gateway.network.deadline import limit_duration

# Yahoo allows 5 connections per account, and the IDLE watcher takes one more.
MAX_ACCOUNT_CONNECTION_COUNT = 4
MAX_IDLE_CONNECTION_COUNT = 1000
IDLE_TIMEOUT_SECONDS = 240
EXPIRY_INTERVAL_SECONDS = 30
CHECKOUT_TIMEOUT_SECONDS = 30

Result = TypeVar("Result")


@dataclass
class AccountConnections:
    availability: threading.Condition
    idle: list[ImapConnection] = field(default_factory=list)
    # Includes connections that are still being opened.
    busy_count: int = 0
    request_count: int = 0
    limit: int = MAX_ACCOUNT_CONNECTION_COUNT

    @property
    def open_count(self) -> int:
        return self.busy_count + len(self.idle)

    def choose_idle(self, mailbox: str | None) -> ImapConnection | None:
        """Return None when the caller, which `busy_count` already includes, should open a connection."""
        for connection in reversed(self.idle):
            if connection.selected_name == mailbox:
                return connection
        cheapest = min(self.idle, key=lambda item: item.selected_message_count, default=None)
        if (
            cheapest
            and cheapest.selected_message_count >= LARGE_MAILBOX_SIZE
            and self.open_count <= self.limit
        ):
            return None
        return cheapest


class ConnectionPool:
    def __init__(self) -> None:
        self._lock = threading.RLock()
        self._accounts: dict[Endpoint, AccountConnections] = {}
        # The endpoint and the check-in time of each idle connection, oldest first.
        self._idle: dict[ImapConnection, tuple[Endpoint, float]] = {}
        self._expiry_thread: threading.Thread | None = None

    def verify_login(self, endpoint: Endpoint) -> None:
        """Log in on a new connection, because a pooled one outlives a password change, and keep it."""
        connection = open_imap_connection(endpoint)
        with self._lock:
            self._add_idle(endpoint, self._get_account(endpoint), connection)

    def run_operation(
        self, endpoint: Endpoint, mailbox: str | None, operation: Callable[[ImapConnection], Result]
    ) -> Result:
        """Call `operation` with a connection, preferably one that has `mailbox` selected.

        When a pooled connection turns out to be unusable, `operation` is called again with another,
        unless it has cleared `is_operation_repeatable`.
        """
        with self._lock:
            account = self._get_account(endpoint)
            account.request_count += 1
        try:
            while True:
                connection, is_reused = self._check_out(endpoint, account, mailbox)
                connection.is_operation_repeatable = True
                try:
                    return self._run_and_check_in(endpoint, account, connection, operation)
                except ConnectionLostError:
                    if not is_reused or not connection.is_operation_repeatable:
                        raise
        finally:
            with self._lock:
                account.request_count -= 1
                self._forget_unused_account(endpoint)

    def close_idle_connections(self, min_idle_seconds: float) -> None:
        with self._lock:
            for connection, (_endpoint, checked_in_at) in list(self._idle.items()):
                if time.monotonic() - checked_in_at >= min_idle_seconds:
                    self._close_idle(connection)

    def _get_account(self, endpoint: Endpoint) -> AccountConnections:
        if endpoint not in self._accounts:
            self._accounts[endpoint] = AccountConnections(threading.Condition(self._lock))
        return self._accounts[endpoint]

    def _forget_unused_account(self, endpoint: Endpoint) -> None:
        account = self._accounts[endpoint]
        if not account.idle and not account.request_count:
            del self._accounts[endpoint]

    def _check_out(
        self, endpoint: Endpoint, account: AccountConnections, mailbox: str | None
    ) -> tuple[ImapConnection, bool]:
        """Return a connection, and whether it was taken from the pool."""
        with self._lock:
            if not account.availability.wait_for(
                lambda: account.busy_count < account.limit, CHECKOUT_TIMEOUT_SECONDS
            ):
                raise ServerUnreachableError("Every connection to the IMAP server is busy.", ERROR_DETAILS)
            account.busy_count += 1
            if connection := account.choose_idle(mailbox):
                account.idle.remove(connection)
                del self._idle[connection]
                return connection, True
        try:
            return open_imap_connection(endpoint), False
        except BaseException as error:
            with self._lock:
                self._release_slot(account)
                if not isinstance(error, TransientRefusalError) or not account.open_count:
                    raise
                # The server allows no further connection, so the requests share the open ones.
                account.limit = min(account.open_count, account.limit)
        return self._check_out(endpoint, account, mailbox)

    def _run_and_check_in(
        self,
        endpoint: Endpoint,
        account: AccountConnections,
        connection: ImapConnection,
        operation: Callable[[ImapConnection], Result],
    ) -> Result:
        is_reusable = True
        try:
            with translate_errors(), limit_duration(connection.transport.sock, OPERATION_TIMEOUT_SECONDS):
                return operation(connection)
        except BaseException as error:
            is_reusable = isinstance(error, ApiError) and not isinstance(error, ConnectionLostError)
            raise
        finally:
            with self._lock:
                self._release_slot(account)
                if is_reusable:
                    self._add_idle(endpoint, account, connection)
                else:
                    connection.close()
                    # Whatever ended this connection has probably ended the others too.
                    for idle_connection in list(account.idle):
                        self._close_idle(idle_connection)

    def _release_slot(self, account: AccountConnections) -> None:
        account.busy_count -= 1
        account.availability.notify()

    def _add_idle(self, endpoint: Endpoint, account: AccountConnections, connection: ImapConnection) -> None:
        account.idle.append(connection)
        self._idle[connection] = (endpoint, time.monotonic())
        if account.open_count > account.limit:
            self._close_idle(account.idle[0])
        if len(self._idle) > MAX_IDLE_CONNECTION_COUNT:
            self._close_idle(next(iter(self._idle)))
        # Started on first use, because a thread does not survive the fork of a worker.
        if self._expiry_thread is None:
            self._expiry_thread = threading.Thread(target=self._expire_periodically, daemon=True)
            self._expiry_thread.start()

    def _close_idle(self, connection: ImapConnection) -> None:
        endpoint, _checked_in_at = self._idle.pop(connection)
        self._accounts[endpoint].idle.remove(connection)
        self._forget_unused_account(endpoint)
        connection.close()

    def _expire_periodically(self) -> None:
        while True:
            time.sleep(EXPIRY_INTERVAL_SECONDS)
            self.close_idle_connections(IDLE_TIMEOUT_SECONDS)
