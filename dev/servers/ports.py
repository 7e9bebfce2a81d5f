"""Loopback ports of the local servers."""

import socket
import subprocess
import time
from collections.abc import Callable

LOOPBACK_HOST = "127.0.0.1"
STARTUP_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.02


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return listener.getsockname()[1]


def is_port_free(port: int) -> bool:
    try:
        socket.create_server((LOOPBACK_HOST, port)).close()
    except OSError:
        return False
    return True


def is_port_listening(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_HOST, port)) == 0


def wait_until(is_ready: Callable[[], bool], description: str) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while not is_ready():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Waited more than {STARTUP_TIMEOUT_SECONDS} s for {description}")
        time.sleep(POLL_INTERVAL_SECONDS)


def wait_for_port(port: int, process: subprocess.Popen) -> None:
    """Return when `port` accepts connections. Raise when `process` exits first."""
    wait_until(lambda: process.poll() is not None or is_port_listening(port), f"a listener on port {port}")
    if process.returncode is not None:
        raise subprocess.CalledProcessError(process.returncode, process.args)
