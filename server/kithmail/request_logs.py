"""Gives each request an id, and logs its route without the URL, headers or body."""

import logging
import re
import time
import uuid

from flask import Flask, Response, g, request

from kithmail.structured_logs import request_id

REQUEST_ID_HEADER = "X-Request-ID"
# The format of nginx's $request_id, or a UUID.
REQUEST_ID_PATTERN = re.compile(r"[0-9a-f-]{32,36}")

logger = logging.getLogger(__name__)


def start_request() -> None:
    proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
    request_id.set(proxy_request_id if REQUEST_ID_PATTERN.fullmatch(proxy_request_id) else uuid.uuid4().hex)
    g.request_start_time = time.monotonic()


def log_response(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = request_id.get() or ""
    error_body = response.get_json(silent=True) if response.status_code >= 400 else None
    request_fields = {
        "method": request.method if request.url_rule else None,
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "error_code": error_body["code"] if error_body else None,
        "duration_ms": round((time.monotonic() - g.request_start_time) * 1000, 1),
        "client_address": request.remote_addr,
    }
    level = logging.WARNING if response.status_code >= 500 else logging.INFO
    logger.log(level, "Request finished.", extra={"request_fields": request_fields})
    return response


def init_request_logs(app: Flask) -> None:
    """Call this first, because another extension's `before_request` function can end the request."""
    app.before_request(start_request)
    app.after_request(log_response)
