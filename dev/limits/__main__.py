"""Exceeds each limit and each deadline, and checks that the cost of accepted input grows linearly."""

import sys

from dev.limits.api_requests import REQUEST_CASES, REQUEST_GROWTH_CASES
from dev.limits.case import GrowthCase
from dev.limits.deadlines import DEADLINE_CASES
from dev.limits.measurement import start_case
from dev.limits.messages import MESSAGE_CASES, MESSAGE_GROWTH_CASES
from dev.limits.responses import RESPONSE_CASES, RESPONSE_GROWTH_CASES

GROWTH_FACTOR = 10
# Quadratic growth would give a ratio of 100.
MAX_COST_RATIO = 20
# Smaller values are within the resolution of the measurement.
MIN_MILLISECONDS = 2
MIN_MEBIBYTES = 2
DEADLINE_TOLERANCE_SECONDS = 3


def has_linear_growth(case: GrowthCase) -> bool:
    usual, large = (start_case(case.build_case(factor))() for factor in (1, GROWTH_FACTOR))
    return (
        usual is not None
        and large is not None
        and large.cpu_milliseconds <= MAX_COST_RATIO * max(usual.cpu_milliseconds, MIN_MILLISECONDS)
        and large.mebibytes <= MAX_COST_RATIO * max(usual.mebibytes, MIN_MEBIBYTES)
    )


def list_missed_deadlines() -> list[str]:
    """These cases only wait, so they run concurrently."""
    runs = [(seconds, case, start_case(case)) for seconds, case in DEADLINE_CASES]
    return [
        case.name
        for seconds, case, finish_case in runs
        if not (result := finish_case())
        or not -0.5 < result.wall_seconds - seconds < DEADLINE_TOLERANCE_SECONDS
    ]


def main() -> str | None:
    growth_cases = MESSAGE_GROWTH_CASES + REQUEST_GROWTH_CASES + RESPONSE_GROWTH_CASES
    failed_names = [
        *(case.name for case in MESSAGE_CASES + REQUEST_CASES + RESPONSE_CASES if not start_case(case)()),
        *(case.name for case in growth_cases if not has_linear_growth(case)),
        *list_missed_deadlines(),
    ]
    return f"Failed: {'; '.join(failed_names)}" if failed_names else None


if __name__ == "__main__":
    sys.exit(main())
