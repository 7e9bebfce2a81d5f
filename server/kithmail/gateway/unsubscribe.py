"""One-click unsubscription (RFC 8058)."""

from http import HTTPStatus

from kithmail.errors import OperationRefusedError, ServerUnreachableError
from kithmail.gateway.network import OutboundNetwork
from kithmail.gateway.network.https import PolicySession

TIMEOUT_SECONDS = 15
MAX_RESPONSE_BYTES = 2 * 1024 * 1024


def send_unsubscribe_request(network: OutboundNetwork, url: str) -> None:
    """POST the fixed one-click body to `url`. The response body never reaches the caller."""
    with PolicySession(
        network, "https", timeout=TIMEOUT_SECONDS, max_response_bytes=MAX_RESPONSE_BYTES
    ) as session:
        response = session.post(url.strip(), data={"List-Unsubscribe": "One-Click"}, allow_redirects=False)
    status = response.status_code
    # Section 3.1 forbids redirects, but senders do answer a processed POST with their confirmation page.
    if status < HTTPStatus.MULTIPLE_CHOICES or status in (HTTPStatus.FOUND, HTTPStatus.SEE_OTHER):
        return
    is_transient = status >= HTTPStatus.INTERNAL_SERVER_ERROR or status == HTTPStatus.TOO_MANY_REQUESTS
    error_class = ServerUnreachableError if is_transient else OperationRefusedError
    raise error_class(f"The sender answered the unsubscribe request with status {status}.")
