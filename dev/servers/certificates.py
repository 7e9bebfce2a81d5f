"""A private certificate authority and the TLS certificate that the local servers present."""

import hashlib
import ssl
from dataclasses import dataclass
from pathlib import Path

import trustme

# OpenSSL does not match a wildcard directly below a top-level domain, so each domain is listed.
DOMAINS = ("work.example", "home.example", "kithmail.example", "test.example")
HOSTS = ("localhost", "127.0.0.1", *DOMAINS, *(f"*.{domain}" for domain in DOMAINS))


@dataclass(frozen=True)
class Certificates:
    """The PEM files that `create_certificates` wrote to `directory`."""

    directory: Path

    @property
    def ca_path(self) -> Path:
        return self.directory / "ca.pem"

    @property
    def certificate_path(self) -> Path:
        return self.directory / "certificate.pem"

    @property
    def key_path(self) -> Path:
        return self.directory / "key.pem"

    def compute_fingerprint(self) -> str:
        return hashlib.sha256(ssl.PEM_cert_to_DER_cert(self.certificate_path.read_text())).hexdigest()

    def create_server_context(self) -> ssl.SSLContext:
        context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        context.load_cert_chain(self.certificate_path, self.key_path)
        return context

    def create_client_context(self) -> ssl.SSLContext:
        return ssl.create_default_context(cafile=self.ca_path)


def create_certificates(directory: Path, hosts: tuple[str, ...] = HOSTS) -> Certificates:
    """Write a new authority, and a certificate for `hosts` that it signed, to `directory`."""
    directory.mkdir(parents=True, exist_ok=True)
    certificates = Certificates(directory)
    authority = trustme.CA(organization_name="Kithmail development", organization_unit_name="Authority")
    certificate = authority.issue_cert(
        *hosts, common_name=hosts[0], organization_name="Kithmail development", organization_unit_name="Mail"
    )
    authority.cert_pem.write_to_path(certificates.ca_path)
    certificate.cert_chain_pems[0].write_to_path(certificates.certificate_path)
    certificate.private_key_pem.write_to_path(certificates.key_path)
    return certificates
