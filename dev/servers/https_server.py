"""Serves a WSGI application over HTTPS on loopback."""

import threading
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from wsgiref.types import WSGIApplication

from werkzeug.serving import WSGIRequestHandler, make_server

from dev.servers.certificates import Certificates
from dev.servers.ports import LOOPBACK_HOST, POLL_INTERVAL_SECONDS


class SilentRequestHandler(WSGIRequestHandler):
    disable_nagle_algorithm = True

    def log(self, *arguments: Any) -> None:
        """Keep the access log out of the terminal."""


@contextmanager
def run_https_server(
    certificates: Certificates, application: WSGIApplication, port: int = 0
) -> Iterator[int]:
    """Serve `application` on a thread and yield its port."""
    server = make_server(
        LOOPBACK_HOST,
        port,
        application,
        threaded=True,
        request_handler=SilentRequestHandler,
        ssl_context=certificates.create_server_context(),
    )
    thread = threading.Thread(target=server.serve_forever, args=(POLL_INTERVAL_SECONDS,), daemon=True)
    thread.start()
    try:
        yield server.port
    finally:
        server.shutdown()
        thread.join()
