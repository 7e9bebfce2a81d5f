from collections.abc import Callable
from typing import Any

from flask_smorest import Blueprint
from pydantic.alias_generators import to_camel

from kithmail.api.request_parser import RequestParser


class ApiBlueprint(Blueprint):  # type: ignore[misc]
    """Uses the name of each route function as its OpenAPI operationId."""

    ARGUMENTS_PARSER = RequestParser()

    def add_url_rule(
        self, rule: str, endpoint: str | None, view_func: Callable[..., Any], **options: Any
    ) -> None:
        documented_function = self.doc(operationId=to_camel(view_func.__name__))(view_func)
        super().add_url_rule(rule, endpoint, documented_function, **options)
