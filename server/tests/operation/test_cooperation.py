"""`run_in_native_thread` in a process that gevent has patched, as in a gunicorn worker."""

import subprocess
import sys

from dev.servers.databases import SERVER_DIRECTORY
from tests.operation.server_processes import TIMEOUT_SECONDS

PROLOG = """
import gevent.monkey
gevent.monkey.patch_all()
from kithmail.cooperative import run_in_native_thread
"""
BUSY_LOOP_SCRIPT = """
other_request = gevent.spawn_later(0, print, "served")
def run_busy_loop():
    while not other_request.dead:
        pass
run_in_native_thread(run_busy_loop)
"""
FAILURE_SCRIPT = """
try:
    run_in_native_thread(lambda: int("confidential"))
except ValueError:
    print("raised")
"""


def run_script(script):
    result = subprocess.run(
        [sys.executable, "-c", PROLOG + script],
        cwd=SERVER_DIRECTORY,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
        check=True,
    )
    return result.stdout + result.stderr


def test_computation_does_not_block_another_greenlet():
    assert run_script(BUSY_LOOP_SCRIPT) == "served\n"


def test_exception_reaches_the_caller_without_being_printed():
    assert run_script(FAILURE_SCRIPT) == "raised\n"
