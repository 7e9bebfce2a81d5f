"""A limit on the total duration of an exchange. A socket timeout restarts with each received byte."""

import socket
import threading
from collections.abc import Iterator
from contextlib import contextmanager, suppress


@contextmanager
def limit_duration(connection: socket.socket, timeout: float) -> Iterator[None]:
    """Shut `connection` down after `timeout` seconds, and raise `TimeoutError` when the block ends."""
    has_expired = threading.Event()

    def shut_down_connection() -> None:
        has_expired.set()
        with suppress(OSError):
            duplicate.shutdown(socket.SHUT_RDWR)

    # The duplicate remains valid when a TLS socket takes over the descriptor of `connection`.
    with socket.fromfd(connection.fileno(), connection.family, connection.type) as duplicate:
        timer = threading.Timer(timeout, shut_down_connection)
        timer.start()
        try:
            yield
        finally:
            timer.cancel()
    # A reader takes the shutdown for the end of a response that has no declared length.
    if has_expired.is_set():
        raise TimeoutError(f"The exchange exceeded {timeout} seconds.")
