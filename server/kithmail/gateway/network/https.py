"""A `requests` session whose connections go through the outbound policy."""

import io
import socket
import threading
import time
from contextlib import suppress
from functools import partial
from typing import Any
from urllib.parse import urlsplit

import requests
import urllib3
from requests.adapters import HTTPAdapter
from urllib3.connection import HTTPSConnection

from kithmail.errors import (
    DestinationRefusedError,
    InvalidRequestError,
    ServerUnreachableError,
    TooLargeError,
)
from kithmail.gateway.network.outbound import CONNECT_TIMEOUT_SECONDS, OutboundNetwork
from kithmail.gateway.network.policy import OutboundProtocol

MAX_REDIRECT_COUNT = 5
CHUNK_BYTES = 64 * 1024


class PolicyConnection(HTTPSConnection):
    def __init__(self, *arguments: Any, adapter: "PolicyAdapter", **options: Any) -> None:
        super().__init__(*arguments, **options)
        self.adapter = adapter

    def connect(self) -> None:
        self.sock = self.adapter.open_socket(self.host, self.port)
        self.is_verified = True


class PolicyConnectionPool(urllib3.HTTPSConnectionPool):
    ConnectionCls = PolicyConnection


class PolicyAdapter(HTTPAdapter):
    """Limits the total duration of each exchange and the decoded size of its response."""

    def __init__(
        self,
        network: OutboundNetwork,
        protocol: OutboundProtocol,
        fingerprint: str | None,
        timeout: float,
        max_response_bytes: int,
    ) -> None:
        super().__init__()
        self._open_tls_socket = partial(network.open_tls_socket, protocol=protocol, fingerprint=fingerprint)
        self._timeout = timeout
        self._max_response_bytes = max_response_bytes
        self._sockets: list[socket.socket] = []
        self._pools: dict[str, PolicyConnectionPool] = {}

    def open_socket(self, host: str, port: int) -> socket.socket:
        tls_socket = self._open_tls_socket(host, port, timeout=min(self._timeout, CONNECT_TIMEOUT_SECONDS))
        self._sockets.append(tls_socket)
        return tls_socket

    def get_connection_with_tls_context(
        self, request: requests.PreparedRequest, verify: Any, proxies: Any = None, cert: Any = None
    ) -> PolicyConnectionPool:
        url = urlsplit(request.url or "")
        if url.scheme != "https" or not url.hostname:
            raise DestinationRefusedError("Only HTTPS URLs are allowed.")
        if url.netloc not in self._pools:
            self._pools[url.netloc] = PolicyConnectionPool(url.hostname, url.port or 443, adapter=self)
        return self._pools[url.netloc]

    def send(self, request: requests.PreparedRequest, *arguments: Any, **options: Any) -> requests.Response:
        # A socket timeout applies to each read, so it does not stop a server that sends single bytes.
        deadline = time.monotonic() + self._timeout
        timer = threading.Timer(self._timeout, self._shut_down_sockets)
        timer.start()
        try:
            response = super().send(request, timeout=self._timeout)
            body = self._read_body(response)
        finally:
            timer.cancel()
        if time.monotonic() >= deadline:
            raise requests.Timeout(request=request)
        response.raw = urllib3.HTTPResponse(body, preload_content=False)
        return response

    def close(self) -> None:
        for pool in self._pools.values():
            pool.close()
        super().close()

    def _read_body(self, response: requests.Response) -> io.BytesIO:
        body = io.BytesIO()
        for chunk in response.raw.stream(CHUNK_BYTES, decode_content=True):
            body.write(chunk)
            if body.tell() > self._max_response_bytes:
                response.close()
                raise TooLargeError(f"The server's response exceeds {self._max_response_bytes} bytes.")
        body.seek(0)
        return body

    def _shut_down_sockets(self) -> None:
        for tls_socket in self._sockets:
            # `SSLSocket.shutdown` disables encryption first, while another thread may still be writing.
            with suppress(OSError):
                socket.socket.shutdown(tls_socket, socket.SHUT_RDWR)


class PolicySession(requests.Session):
    """Reports failures as `ApiError`. `requests` drops credentials at a redirect to another origin."""

    def __init__(
        self,
        network: OutboundNetwork,
        protocol: OutboundProtocol,
        *,
        timeout: float,
        max_response_bytes: int,
        fingerprint: str | None = None,
    ) -> None:
        super().__init__()
        # Proxy variables and .netrc belong to the operator, not to the user who named the host.
        self.trust_env = False
        self.max_redirects = MAX_REDIRECT_COUNT
        self.headers["User-Agent"] = "Kithmail"
        self.adapters.clear()
        # The empty prefix matches every URL, including the target of each redirect.
        self.mount("", PolicyAdapter(network, protocol, fingerprint, timeout, max_response_bytes))

    def request(self, *arguments: Any, **options: Any) -> requests.Response:
        # The original exceptions are not chained: they contain the URL, which can contain a secret.
        try:
            return super().request(*arguments, **options)
        except ValueError:
            raise InvalidRequestError("The URL is malformed.") from None
        except (requests.RequestException, urllib3.exceptions.HTTPError) as error:
            raise ServerUnreachableError(f"The HTTPS request failed: {type(error).__name__}.") from None
