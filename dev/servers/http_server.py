"""Serves a WSGI application on a background thread."""

import ssl
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from wsgiref.types import WSGIApplication

from werkzeug.serving import WSGIRequestHandler, make_server

from dev.servers.ports import LOOPBACK_HOST

SHUTDOWN_POLL_SECONDS = 0.1


class SilentRequestHandler(WSGIRequestHandler):
    disable_nagle_algorithm = True

    def log(self, *arguments: object) -> None:
        """Keep the access log out of the terminal."""


@contextmanager
def run_http_server(
    app: WSGIApplication, port: int = 0, host: str = LOOPBACK_HOST, ssl_context: ssl.SSLContext | None = None
) -> Iterator[int]:
    """Yield the port on which `app` is served."""
    server = make_server(
        host, port, app, threaded=True, request_handler=SilentRequestHandler, ssl_context=ssl_context
    )
    threading.Thread(target=server.serve_forever, args=[SHUTDOWN_POLL_SECONDS], daemon=True).start()
    try:
        yield server.port
    finally:
        server.shutdown()
