"""The HTTP side of DAV: authentication, redirects and error statuses."""

from http import HTTPStatus
from typing import Any

import requests
from lxml import etree
from requests.auth import AuthBase, HTTPBasicAuth, HTTPDigestAuth

from kithmail import errors
from kithmail.gateway.dav.urls import get_host, is_related_host, resolve_reference
from kithmail.gateway.network import OutboundNetwork
from kithmail.gateway.network.https import PolicySession
from kithmail.records.collections import MAX_OBJECT_PAGE_BYTES
from kithmail.records.gateway import DavLogin

TIMEOUT_SECONDS = 60
# An element needs about thirty times the memory of its shortest markup.
MAX_TAG_COUNT = 750_000

ERRORS_BY_STATUS: dict[int, type[errors.ApiError]] = {
    HTTPStatus.UNAUTHORIZED: errors.WrongPasswordError,
    HTTPStatus.NOT_FOUND: errors.NotFoundError,
    HTTPStatus.REQUEST_TIMEOUT: errors.ServerUnreachableError,
    HTTPStatus.GONE: errors.NotFoundError,
    HTTPStatus.PRECONDITION_FAILED: errors.ConflictError,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: errors.TooLargeError,
    HTTPStatus.LOCKED: errors.ServerUnreachableError,
    HTTPStatus.TOO_MANY_REQUESTS: errors.ServerUnreachableError,
    HTTPStatus.NOT_IMPLEMENTED: errors.OperationRefusedError,
    HTTPStatus.INSUFFICIENT_STORAGE: errors.OperationRefusedError,
}


class UnrelatedHostError(errors.OperationRefusedError):
    """The server refers to a host that must not receive the credentials."""


def check_status(method: str, status: int) -> None:
    if status < HTTPStatus.MULTIPLE_CHOICES:
        return
    is_server_error = status >= HTTPStatus.INTERNAL_SERVER_ERROR
    default_class = errors.ServerUnreachableError if is_server_error else errors.OperationRefusedError
    error_class = ERRORS_BY_STATUS.get(status, default_class)
    raise error_class(f"The DAV server answered {method} with status {status}.", {"protocol": "dav"})


def check_multistatus(body: bytes) -> None:
    """Refuse what `caldav` must not parse: it expands internal entities and logs a malformed body."""
    if body.count(b"<") > MAX_TAG_COUNT:
        raise errors.TooLargeError(f"The DAV server's response has more than {MAX_TAG_COUNT} tags.")
    try:
        root = etree.fromstring(body, etree.XMLParser(resolve_entities=False))
    except etree.XMLSyntaxError:
        raise errors.OperationRefusedError("The DAV server's response is not well-formed XML.") from None
    if root.getroottree().docinfo.doctype or root.tag != "{DAV:}multistatus":
        raise errors.OperationRefusedError("The DAV server's response is not a multistatus without a DTD.")


class DavSession(PolicySession):
    """Returns only successful responses, and contacts only hosts that are related to that of the login."""

    def __init__(self, network: OutboundNetwork, login: DavLogin, password: str) -> None:
        super().__init__(
            network,
            "dav",
            timeout=TIMEOUT_SECONDS,
            max_response_bytes=MAX_OBJECT_PAGE_BYTES,
            fingerprint=login.certificate_fingerprint,
        )
        # The URL of the latest response, after redirects.
        self.response_url = login.url
        self._login_host = get_host(login.url)
        # RFC 7617 section 2.1. `requests` would encode a string as Latin-1.
        self._authentication: AuthBase = HTTPBasicAuth(login.username.encode(), password.encode())
        self._digest_authentication = HTTPDigestAuth(login.username, password)

    def request(self, method: str, url: str, **options: Any) -> requests.Response:  # type: ignore[override]
        # `requests` would follow a redirect without the body, which a DAV method needs.
        for _ in range(self.max_redirects + 1):
            response = self._send_authenticated(method, url, options)
            if not response.is_redirect:
                break
            url = resolve_reference(url, response.headers["Location"])
        check_status(method, response.status_code)
        if method in ("PROPFIND", "PROPPATCH", "REPORT"):
            check_multistatus(response.content)
        self.response_url = url
        return response

    def _send_authenticated(self, method: str, url: str, options: dict[str, Any]) -> requests.Response:
        host = get_host(url)
        if not is_related_host(host, self._login_host):
            raise UnrelatedHostError(
                f"{self._login_host} refers to {host}. If you trust that server, enter its address instead."
            )
        options = options | {"auth": self._authentication, "allow_redirects": False}
        response = super().request(method, url, **options)
        challenge = response.headers.get("WWW-Authenticate", "").lower()
        needs_digest = response.status_code == HTTPStatus.UNAUTHORIZED and challenge.startswith("digest")
        if needs_digest and self._authentication is not self._digest_authentication:
            self._authentication = self._digest_authentication
            return self._send_authenticated(method, url, options)
        return response
