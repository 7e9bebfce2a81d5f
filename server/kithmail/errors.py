"""The errors that the API reports. The app maps each stable `code` to the user's words."""

from http import HTTPStatus
from typing import Any, ClassVar


class ApiError(Exception):
    code: ClassVar[str]
    status: ClassVar[HTTPStatus]

    def __init__(self, message: str, details: dict[str, Any] | None = None) -> None:
        super().__init__(message)
        self.details = details or {}


class InvalidRequestError(ApiError):
    code = "invalid_request"
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class InvalidTokenError(ApiError):
    """The bearer token is missing, malformed, expired or revoked."""

    code = "invalid_token"
    status = HTTPStatus.UNAUTHORIZED


class WrongPasswordError(ApiError):
    code = "wrong_password"
    status = HTTPStatus.UNAUTHORIZED


class DestinationRefusedError(ApiError):
    """The outbound network policy forbids the host or port."""

    code = "destination_refused"
    status = HTTPStatus.FORBIDDEN


class OperationRefusedError(ApiError):
    """The mail or DAV server refused the operation, and a retry would be refused too."""

    code = "operation_refused"
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    code = "not_found"
    status = HTTPStatus.NOT_FOUND


class UidValidityChangedError(ApiError):
    code = "uid_validity_changed"
    status = HTTPStatus.CONFLICT


class ConflictError(ApiError):
    """The object's current ETag differs from the one in the request."""

    code = "conflict"
    status = HTTPStatus.PRECONDITION_FAILED


class TooLargeError(ApiError):
    code = "too_large"
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class CertificateInvalidError(ApiError):
    """`details` has protocol, host, subject, issuer, expiresAt and the hexadecimal SHA-256 fingerprint."""

    code = "certificate_invalid"
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class TlsUnavailableError(ApiError):
    """The server does not offer the requested TLS mode, so no credentials were sent."""

    code = "tls_unavailable"
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class MessageRefusedError(ApiError):
    """The SMTP server refused the message permanently. `details` may have refusedRecipients."""

    code = "message_refused"
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class RateLimitedError(ApiError):
    code = "rate_limited"
    status = HTTPStatus.TOO_MANY_REQUESTS


class ServerUnreachableError(ApiError):
    """A transient failure of a server that this one depends on."""

    code = "server_unreachable"
    status = HTTPStatus.BAD_GATEWAY
