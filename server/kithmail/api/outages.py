"""Reports an outage of PostgreSQL, Redis or S3 as a transient failure."""

import logging
from http import HTTPStatus

import botocore.exceptions
import redis
import sqlalchemy.exc
from flask import Flask, Response

from kithmail.api.error_responses import render_api_error
from kithmail.errors import ServerUnreachableError
from kithmail.schema_revision import SchemaRevisionError

OUTAGE_ERRORS = (
    botocore.exceptions.ConnectionError,
    botocore.exceptions.HTTPClientError,
    redis.ConnectionError,
    redis.TimeoutError,
    SchemaRevisionError,
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
)

logger = logging.getLogger(__name__)


class ServiceUnavailableError(ServerUnreachableError):
    status = HTTPStatus.SERVICE_UNAVAILABLE


def render_outage(error: Exception) -> tuple[Response, int]:
    logger.error("A backing service is unavailable.", exc_info=error)
    return render_api_error(ServiceUnavailableError("The server is temporarily unavailable."))


def register_outage_handlers(app: Flask) -> None:
    for error_class in OUTAGE_ERRORS:
        app.register_error_handler(error_class, render_outage)
