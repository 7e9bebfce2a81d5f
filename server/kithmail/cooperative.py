"""Keeps long computations, and C extensions that gevent cannot patch, from blocking a whole worker."""

from collections.abc import Callable
from contextvars import copy_context
from functools import cache
from typing import TypeVar

import psycopg2.extensions
from gevent import monkey
from gevent.socket import wait_read, wait_write
from gevent.threadpool import ThreadPool
from gevent.util import wrap_errors

# libpq applies no connect_timeout to a connection that a wait callback drives.
POSTGRESQL_TIMEOUT_SECONDS = 20
MAX_THREAD_COUNT = 16

Result = TypeVar("Result")


@cache
def get_thread_pool() -> ThreadPool:
    """gevent's own pool stays free for `getaddrinfo`, which each new connection needs."""
    return ThreadPool(MAX_THREAD_COUNT)


def run_in_native_thread(function: Callable[[], Result]) -> Result:
    """Call `function`, which must use no socket, while the other greenlets continue."""
    if not monkey.is_module_patched("socket"):
        return function()
    # gevent would print the message of an exception, which can quote mail, to standard error.
    result: Result | Exception = get_thread_pool().apply(
        copy_context().run, [wrap_errors(Exception, function)]
    )
    if isinstance(result, Exception):
        raise result
    return result


def wait_for_postgresql(connection: psycopg2.extensions.connection) -> None:
    while (state := connection.poll()) != psycopg2.extensions.POLL_OK:
        wait_until_ready = wait_read if state == psycopg2.extensions.POLL_READ else wait_write
        try:
            wait_until_ready(connection.fileno(), timeout=POSTGRESQL_TIMEOUT_SECONDS)
        except TimeoutError as error:
            raise psycopg2.OperationalError("PostgreSQL did not respond in time.") from error


def make_psycopg2_cooperative() -> None:
    psycopg2.extensions.set_wait_callback(wait_for_postgresql)
