"""Request handling that the blueprints of the control API share."""

from http import HTTPStatus
from typing import Any

from flask import current_app, request
from pydantic.alias_generators import to_snake

from dev.servers.stack.running_stack import RunningStack

NO_CONTENT = ("", HTTPStatus.NO_CONTENT)


def get_stack() -> RunningStack:
    return current_app.extensions["stack"]


def get_arguments() -> dict[str, Any]:
    """Return the camel-case fields of the JSON body as keyword arguments."""
    return {to_snake(name): value for name, value in request.json.items()}
