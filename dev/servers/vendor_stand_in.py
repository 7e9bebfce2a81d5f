"""A vendor server that accepts one password, returns a fixed token, and fails on request.

`PUT /fault` with {"fault": "401"}, "500", "hang" or null selects the failure. Without a fault, the
stand-in forwards authorized requests to one account of the real API, so the app has mail to cache.
"""

import threading
from datetime import UTC, datetime, timedelta

import requests
from flask import Flask, Response, request
from flask_cors import CORS
from werkzeug.exceptions import InternalServerError

from kithmail.api.error_responses import register_error_handlers
from kithmail.authentication import get_bearer_token
from kithmail.errors import InvalidRequestError, InvalidTokenError, WrongPasswordError

FIXED_TOKEN = "vendor.stand-in-token"
FAULTS = ("401", "500", "hang", None)
SESSION_LIFETIME = timedelta(days=30)
UPSTREAM_TIMEOUT_SECONDS = 60


class VendorStandIn:
    def __init__(self, password: str, upstream_url: str, upstream_token: str) -> None:
        self._password = password
        self._upstream_url = upstream_url
        self._upstream_token = upstream_token
        self._fault: str | None = None
        self._fault_changed = threading.Condition()

    def create_app(self) -> Flask:
        app = Flask(__name__, static_folder=None)
        CORS(app)
        register_error_handlers(app)
        app.before_request(self._apply_fault)
        app.put("/fault")(self._set_fault)
        app.post("/session")(self._create_session)
        app.post("/session/renewal")(describe_session)
        app.delete("/session")(lambda: Response(status=204))
        app.route("/<path:_path>", methods=["GET", "POST", "PUT", "DELETE"])(self._forward_request)
        return app

    def _set_fault(self) -> Response:
        fault = request.json["fault"]
        if fault not in FAULTS:
            raise InvalidRequestError(f"fault must be one of {FAULTS}, not {fault!r}")
        with self._fault_changed:
            self._fault = fault
            self._fault_changed.notify_all()
        return Response(status=204)

    def _apply_fault(self) -> None:
        # A browser reports a failed CORS preflight as a network error, whatever its status.
        if request.path == "/fault" or request.method == "OPTIONS":
            return
        with self._fault_changed:
            self._fault_changed.wait_for(lambda: self._fault != "hang")
        if self._fault == "401":
            raise InvalidTokenError("The session has expired.")
        if self._fault == "500":
            raise InternalServerError

    def _create_session(self) -> dict[str, str]:
        if request.json["password"] != self._password:
            raise WrongPasswordError("The address or password is wrong.")
        return describe_session()

    def _forward_request(self, _path: str) -> Response:
        if get_bearer_token() != FIXED_TOKEN:
            raise InvalidTokenError("The bearer token is not the token of the stand-in.")
        response = requests.request(
            request.method,
            self._upstream_url + request.full_path,
            data=request.get_data(),
            headers={**request.headers, "Authorization": f"Bearer {self._upstream_token}"},
            timeout=UPSTREAM_TIMEOUT_SECONDS,
        )
        return Response(
            response.content, response.status_code, content_type=response.headers.get("Content-Type")
        )


def describe_session() -> dict[str, str]:
    return {"token": FIXED_TOKEN, "expiresAt": (datetime.now(UTC) + SESSION_LIFETIME).isoformat()}
