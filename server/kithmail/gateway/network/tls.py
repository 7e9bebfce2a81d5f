"""The TLS contexts of outbound connections."""

import hashlib
import ssl
from pathlib import Path
from typing import Any

from cryptography import x509

from kithmail.errors import CertificateInvalidError, TlsUnavailableError
from kithmail.gateway.network.policy import OutboundProtocol


def describe_certificate(der_certificate: bytes) -> dict[str, str]:
    try:
        certificate = x509.load_der_x509_certificate(der_certificate)
        return {
            "subject": certificate.subject.rfc4514_string(),
            "issuer": certificate.issuer.rfc4514_string(),
            "expiresAt": certificate.not_valid_after_utc.isoformat(),
        }
    except (ValueError, x509.InvalidVersion) as error:
        raise TlsUnavailableError("The server's certificate is malformed.") from error


class PinnedContext(ssl.SSLContext):
    """Accepts only the certificate that has `fingerprint`, and reports the details of any other."""

    fingerprint: str | None
    outbound_protocol: OutboundProtocol

    def wrap_socket(self, *arguments: Any, **options: Any) -> ssl.SSLSocket:
        tls_socket = super().wrap_socket(*arguments, **options)
        der_certificate = tls_socket.getpeercert(binary_form=True) or b""
        fingerprint = hashlib.sha256(der_certificate).hexdigest()
        if fingerprint == self.fingerprint:
            return tls_socket
        host = tls_socket.server_hostname
        tls_socket.close()
        details = {"protocol": self.outbound_protocol, "host": host, "fingerprint": fingerprint}
        raise CertificateInvalidError(
            f"The certificate of {host} is not trusted.", details | describe_certificate(der_certificate)
        )


def create_pinned_context(protocol: OutboundProtocol, fingerprint: str | None) -> ssl.SSLContext:
    context = PinnedContext(ssl.PROTOCOL_TLS_CLIENT)
    context.check_hostname = False
    context.verify_mode = ssl.CERT_NONE
    context.fingerprint = fingerprint
    context.outbound_protocol = protocol
    return context


def create_verifying_context(extra_ca_file: Path | None) -> ssl.SSLContext:
    context = ssl.create_default_context()
    if extra_ca_file:
        context.load_verify_locations(extra_ca_file)
    return context
