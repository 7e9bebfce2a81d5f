"""Gives every failure the same JSON shape."""

from dataclasses import asdict, dataclass
from typing import Any

from flask import Flask, Response, jsonify
from werkzeug.exceptions import HTTPException

from kithmail.errors import ApiError, InvalidRequestError, NotFoundError, RateLimitedError, TooLargeError

CODES_BY_STATUS: dict[int, str] = {
    error_class.status: error_class.code for error_class in (NotFoundError, TooLargeError, RateLimitedError)
} | {500: "internal_error"}


@dataclass(frozen=True)
class ErrorResponse:
    code: str
    message: str
    details: dict[str, Any]


def render_api_error(error: ApiError) -> tuple[Response, int]:
    return jsonify(asdict(ErrorResponse(error.code, str(error), error.details))), error.status


def render_http_exception(error: HTTPException) -> tuple[Response, int, list[tuple[str, str]]]:
    status = error.code or 500
    # flask-smorest attaches the validation messages of a request as `data`.
    field_errors = getattr(error, "data", {}).get("messages")
    message = f"The request has invalid fields: {field_errors}" if field_errors else str(error.description)
    body = ErrorResponse(CODES_BY_STATUS.get(status, InvalidRequestError.code), message, {})
    headers = [(name, value) for name, value in error.get_headers() if name != "Content-Type"]
    return jsonify(asdict(body)), status, headers


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, render_api_error)
    app.register_error_handler(HTTPException, render_http_exception)
