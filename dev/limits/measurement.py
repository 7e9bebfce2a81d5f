"""Runs a case in a process of its own, under a memory, a CPU time and a wall time cap."""

import multiprocessing
import resource
import signal
import sys
import time
from collections.abc import Callable
from dataclasses import dataclass
from multiprocessing.connection import Connection

from dev.limits.case import Case

MEMORY_CAP_BYTES = 1024**3
CPU_CAP_SECONDS = 10
WALL_CAP_SECONDS = 180


@dataclass(frozen=True)
class Measurement:
    cpu_milliseconds: float
    wall_seconds: float
    mebibytes: float


def get_peak_mebibytes() -> float:
    return resource.getrusage(resource.RUSAGE_SELF).ru_maxrss / 1024


def measure_case(case: Case, connection: Connection) -> None:
    resource.setrlimit(resource.RLIMIT_AS, (MEMORY_CAP_BYTES, MEMORY_CAP_BYTES))
    resource.setrlimit(resource.RLIMIT_CPU, (CPU_CAP_SECONDS, CPU_CAP_SECONDS))
    signal.alarm(WALL_CAP_SECONDS)
    case_input = case.build_input()
    # The local servers run on other threads of this process.
    start_mebibytes, start_cpu_time, start_time = get_peak_mebibytes(), time.thread_time(), time.monotonic()
    outcome = case.get_outcome(case_input)
    measurement = Measurement(
        (time.thread_time() - start_cpu_time) * 1000,
        time.monotonic() - start_time,
        get_peak_mebibytes() - start_mebibytes,
    )
    if outcome != case.expected_outcome:
        sys.exit(f"{case.name}: expected the outcome {case.expected_outcome}, got {outcome}.")
    connection.send(measurement)


def start_case(case: Case) -> Callable[[], Measurement | None]:
    """Return the function that waits for the case and prints its row. It returns None for a failure."""
    receiver, sender = multiprocessing.Pipe(duplex=False)
    process = multiprocessing.get_context("fork").Process(target=measure_case, args=[case, sender])
    process.start()

    def finish_case() -> Measurement | None:
        process.join()
        if process.exitcode:
            print(f"{case.name:48} exit code {process.exitcode}", flush=True)
            return None
        result: Measurement = receiver.recv()
        figures = (
            f"{result.cpu_milliseconds:7.1f} ms CPU {result.wall_seconds:6.1f} s {result.mebibytes:5.0f} MiB"
        )
        print(f"{case.name:48} {case.expected_outcome:20} {figures}", flush=True)
        return result

    return finish_case
