"""Relays the changes of an account to the app as the Socket.IO event "changed"."""

from collections.abc import Iterable, Iterator
from contextlib import suppress
from dataclasses import asdict
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

import gevent
from flask import Flask, request
from flask_socketio import SocketIO
from socketio.exceptions import ConnectionRefusedError

from kithmail.authentication import find_store_provider
from kithmail.errors import ApiError, InvalidTokenError
from kithmail.records.changes import ChangeNotice

# A client sends nothing but its token.
MAX_PACKET_BYTES = 64 * 1024


class ChangeRelay:
    def __init__(self, server: SocketIO) -> None:
        self._server = server
        self._watchers: dict[str, gevent.Greenlet] = {}

    def start_watcher(self, auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        if not isinstance(token, str):
            raise ConnectionRefusedError(InvalidTokenError.code)
        try:
            notices = find_store_provider(token).watch_changes(token)
        except ApiError as error:
            raise ConnectionRefusedError(error.code) from error
        session_id = _get_session_id()
        self._watchers[session_id] = gevent.spawn(self._relay_notices, session_id, notices)

    def stop_watcher(self, _reason: str) -> None:
        if watcher := self._watchers.pop(_get_session_id(), None):
            watcher.kill(block=False)

    def _relay_notices(self, session_id: str, notices: Iterator[ChangeNotice]) -> None:
        try:
            # The app learns the cause of a failure from its next HTTP request.
            with suppress(ApiError):
                for notice in notices:
                    self._server.emit("changed", asdict(notice), to=session_id)
        finally:
            if self._watchers.pop(session_id, None):
                self._server.server.disconnect(session_id)  # type: ignore[attr-defined]


def _get_session_id() -> str:
    session_id: str = request.sid  # type: ignore[attr-defined]
    return session_id


def _decline_websocket_compression(application: WSGIApplication) -> WSGIApplication:
    """A notice has about 30 bytes, whereas the zlib state of each connection has over 100 kB."""

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return application(environ, start_response)

    return handle_request


def init_live_updates(app: Flask) -> None:
    server = SocketIO(  # type: ignore[call-arg]
        app,
        async_mode="gevent",
        # HTTP long-polling would need sticky sessions.
        transports=["websocket"],
        # The token is in the payload and not in a cookie, so another origin gains nothing by connecting.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_PACKET_BYTES,
    )
    app.wsgi_app = _decline_websocket_compression(app.wsgi_app)  # type: ignore[method-assign,assignment]
    relay = ChangeRelay(server)
    server.on_event("connect", relay.start_watcher)
    server.on_event("disconnect", relay.stop_watcher)
