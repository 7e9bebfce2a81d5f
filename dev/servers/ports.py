"""Loopback ports of the local servers."""

import socket
import subprocess
import time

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


def wait_for_port(port: int, process: subprocess.Popen) -> None:
    """Return when `port` accepts connections. Raise when `process` exits first."""
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        if process.poll() is not None:
            raise subprocess.CalledProcessError(process.returncode, process.args)
        with socket.socket() as client:
            if client.connect_ex((LOOPBACK_HOST, port)) == 0:
                return
        time.sleep(POLL_INTERVAL_SECONDS)
    raise TimeoutError(f"{process.args} did not listen on port {port} within {STARTUP_TIMEOUT_SECONDS} s")
