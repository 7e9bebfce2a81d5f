import hashlib
from datetime import UTC, datetime

import pytest
from werkzeug import Response

from kithmail.errors import CertificateInvalidError, TlsUnavailableError

OTHER_FINGERPRINT = "0" * 64


def fetch_peer_fingerprint(network, host="test.example", fingerprint=None):
    with network.open_tls_socket(host, 443, "dav", fingerprint) as tls_socket:
        return hashlib.sha256(tls_socket.getpeercert(binary_form=True)).hexdigest()


@pytest.fixture
def untrusted_fingerprint(serve_https, untrusted_certificates):
    serve_https(lambda request: Response(), certificates=untrusted_certificates)
    return untrusted_certificates.compute_fingerprint()


@pytest.fixture
def trusted_fingerprint(serve_https, certificates):
    serve_https(lambda request: Response())
    return certificates.compute_fingerprint()


def test_accepts_a_certificate_of_the_configured_authority(network, trusted_fingerprint):
    assert fetch_peer_fingerprint(network) == trusted_fingerprint


@pytest.mark.usefixtures("trusted_fingerprint")
def test_refuses_a_certificate_of_another_host(network):
    with pytest.raises(CertificateInvalidError):
        fetch_peer_fingerprint(network, host="other.example")


def test_reports_the_details_of_an_untrusted_certificate(network, untrusted_fingerprint):
    with pytest.raises(CertificateInvalidError) as raised:
        fetch_peer_fingerprint(network)

    details = raised.value.details
    assert datetime.fromisoformat(details.pop("expiresAt")) > datetime.now(UTC)
    assert details == {
        "protocol": "dav",
        "host": "test.example",
        "subject": "CN=localhost,OU=Mail,O=Kithmail development",
        "issuer": "OU=Authority,O=Kithmail development",
        "fingerprint": untrusted_fingerprint,
    }


def test_accepts_the_pinned_certificate(network, untrusted_fingerprint):
    assert fetch_peer_fingerprint(network, fingerprint=untrusted_fingerprint) == untrusted_fingerprint


@pytest.mark.usefixtures("untrusted_fingerprint")
def test_a_pin_does_not_trust_another_invalid_certificate(network):
    with pytest.raises(CertificateInvalidError):
        fetch_peer_fingerprint(network, fingerprint=OTHER_FINGERPRINT)


def test_a_pin_does_not_apply_to_the_next_connection(network, untrusted_fingerprint):
    fetch_peer_fingerprint(network, fingerprint=untrusted_fingerprint)

    with pytest.raises(CertificateInvalidError):
        fetch_peer_fingerprint(network)


def test_accepts_a_valid_certificate_that_replaced_the_pinned_one(network, trusted_fingerprint):
    assert fetch_peer_fingerprint(network, fingerprint=OTHER_FINGERPRINT) == trusted_fingerprint


def test_reports_a_port_that_has_no_implicit_tls(network, resolver, imap_server):
    resolver.port_map[993] = imap_server.starttls_port

    with pytest.raises(TlsUnavailableError):
        network.open_tls_socket("test.example", 993, "imap")
