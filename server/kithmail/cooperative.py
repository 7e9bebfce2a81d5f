"""Keeps C extensions, which gevent cannot patch, from blocking the other requests of a worker."""

from collections.abc import Callable
from typing import TypeVar

import gevent
import psycopg2.extensions
from gevent import monkey
from gevent.socket import wait_read, wait_write

# libpq applies no connect_timeout to a connection that a wait callback drives.
POSTGRESQL_TIMEOUT_SECONDS = 20

Result = TypeVar("Result")


def run_in_native_thread(function: Callable[[], Result]) -> Result:
    """Call `function`, which must release the GIL, while the other greenlets continue."""
    if not monkey.is_module_patched("socket"):
        return function()
    result: Result = gevent.get_hub().threadpool.apply(function)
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
