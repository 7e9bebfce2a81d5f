from collections.abc import Callable
from dataclasses import dataclass
from typing import Any


@dataclass(frozen=True)
class Case:
    """Only `get_outcome` is measured. It receives the result of `build_input`."""

    name: str
    expected_outcome: str
    get_outcome: Callable[[Any], str]
    build_input: Callable[[], Any]
