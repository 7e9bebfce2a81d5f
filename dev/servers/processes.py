"""Child processes that end with their context."""

import subprocess
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

SHUTDOWN_TIMEOUT_SECONDS = 10


@contextmanager
def run_process(command: list[str], **popen_options: Any) -> Iterator[subprocess.Popen]:
    process = subprocess.Popen(command, stdin=subprocess.DEVNULL, **popen_options)
    try:
        yield process
    finally:
        process.terminate()
        try:
            process.wait(SHUTDOWN_TIMEOUT_SECONDS)
        except subprocess.TimeoutExpired:
            process.kill()
            process.wait()
