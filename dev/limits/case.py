from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from kithmail.errors import ApiError


@dataclass(frozen=True)
class Case:
    """Only `get_outcome` is measured. It receives the result of `build_input`."""

    name: str
    expected_outcome: str
    get_outcome: Callable[[Any], str]
    build_input: Callable[[], Any]


@dataclass(frozen=True)
class GrowthCase:
    """An accepted input, of which `build_input` returns the usual size and ten times that size."""

    name: str
    usual_size: int
    get_outcome: Callable[[Any], str]
    build_input: Callable[[int], Any]

    def build_case(self, factor: int) -> Case:
        size = factor * self.usual_size
        return Case(f"{self.name}: {size:,}", "ok", self.get_outcome, lambda: self.build_input(size))


def catch_error_code(function: Callable[[Any], object]) -> Callable[[Any], str]:
    def get_outcome(argument: Any) -> str:
        try:
            function(argument)
        except ApiError as error:
            return error.code
        except OSError:
            return "disconnected"
        return "ok"

    return get_outcome
