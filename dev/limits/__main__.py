"""Runs each case in a process of its own, under a memory and a CPU time cap, and prints a table."""

import multiprocessing
import resource
import sys
import time

from dev.limits.case import Case
from dev.limits.messages import MESSAGE_CASES
from dev.limits.network import NETWORK_CASES

MEMORY_CAP_BYTES = 1024**3
CPU_CAP_SECONDS = 10


def get_peak_mebibytes() -> float:
    return resource.getrusage(resource.RUSAGE_SELF).ru_maxrss / 1024


def measure_case(case: Case) -> None:
    resource.setrlimit(resource.RLIMIT_AS, (MEMORY_CAP_BYTES, MEMORY_CAP_BYTES))
    resource.setrlimit(resource.RLIMIT_CPU, (CPU_CAP_SECONDS, CPU_CAP_SECONDS))
    case_input = case.build_input()
    start_mebibytes, start_time = get_peak_mebibytes(), time.process_time()
    outcome = case.get_outcome(case_input)
    milliseconds = (time.process_time() - start_time) * 1000
    mebibytes = get_peak_mebibytes() - start_mebibytes
    print(f"{case.name:40} {outcome:20} {milliseconds:6.0f} ms {mebibytes:5.0f} MiB", flush=True)
    if outcome != case.expected_outcome:
        sys.exit(f"Expected the outcome {case.expected_outcome}.")


def main() -> str | None:
    failed_names = []
    for case in MESSAGE_CASES + NETWORK_CASES:
        process = multiprocessing.get_context("fork").Process(target=measure_case, args=[case])
        process.start()
        process.join()
        if process.exitcode:
            failed_names.append(case.name)
    return f"Failed: {'; '.join(failed_names)}" if failed_names else None


if __name__ == "__main__":
    sys.exit(main())
