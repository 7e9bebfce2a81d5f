"""A `requests` session whose connections go through the outbound policy."""

import io
import socket
from contextlib import ExitStack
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
from kithmail.gateway.network.deadline import limit_duration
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

    def request(self, *arguments: Any, **options: Any) -> None:
        self.adapter.start_deadline(self.sock)
        super().request(*arguments, **options)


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
        self._exchange_stack = ExitStack()
        self._pools: dict[str, PolicyConnectionPool] = {}

    def open_socket(self, host: str, port: int) -> socket.socket:
        return self._open_tls_socket(host, port, timeout=min(self._timeout, CONNECT_TIMEOUT_SECONDS))

    def start_deadline(self, connection: socket.socket) -> None:
        self._exchange_stack.enter_context(limit_duration(connection, self._timeout))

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
        with self._exchange_stack:
            response = super().send(request, timeout=self._timeout)
            body = self._read_body(response)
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
        except (requests.RequestException, urllib3.exceptions.HTTPError, TimeoutError) as error:
            raise ServerUnreachableError(f"The HTTPS request failed: {type(error).__name__}.") from None
