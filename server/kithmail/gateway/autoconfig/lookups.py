"""The independent lookups of automatic setup. Each finds some settings, returns None or raises `ApiError`."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from typing import Literal
from urllib.parse import urlencode

from kithmail.gateway.autoconfig.document import MAX_DOCUMENT_BYTES, parse_document
from kithmail.gateway.autoconfig.providers import find_provider_by_mx
from kithmail.gateway.autoconfig.templates import EmailAddress, Security, ServerTemplate
from kithmail.gateway.network import OutboundNetwork
from kithmail.gateway.network.https import PolicySession
from kithmail.records.autoconfig import DiscoveredSettings, SettingsSource

LOOKUP_TIMEOUT_SECONDS = 3

Lookup = Callable[[], DiscoveredSettings | None]


@dataclass(frozen=True)
class Service:
    protocol: Literal["imap", "smtp"]
    security: Security
    srv_label: str
    standard_port: int

    def build_settings(
        self, address: EmailAddress, host: str, port: int, source: SettingsSource
    ) -> DiscoveredSettings:
        server = ServerTemplate(host, port, self.security).build_settings(address)
        imap, smtp = (server, None) if self.protocol == "imap" else (None, server)
        return DiscoveredSettings(imap, smtp, source, provider=None)


# RFC 6186 section 3 and RFC 8314 section 5.1, which prefers implicit TLS.
SERVICES = (
    Service("imap", "ssl", "_imaps", 993),
    Service("imap", "starttls", "_imap", 143),
    Service("smtp", "ssl", "_submissions", 465),
    Service("smtp", "starttls", "_submission", 587),
)


def fetch_document(network: OutboundNetwork, address: EmailAddress, url: str) -> DiscoveredSettings | None:
    with PolicySession(
        network, "https", timeout=LOOKUP_TIMEOUT_SECONDS, max_response_bytes=MAX_DOCUMENT_BYTES
    ) as session:
        response = session.get(url)
    return parse_document(response.content, address) if response.ok else None


def look_up_srv(
    network: OutboundNetwork, address: EmailAddress, service: Service
) -> DiscoveredSettings | None:
    records = network.resolver.resolve_srv(f"{service.srv_label}._tcp.{address.domain}")
    record = next((record for record in records if record.port), None)
    return service.build_settings(address, record.host, record.port, "srv") if record else None


def look_up_mx(network: OutboundNetwork, address: EmailAddress) -> DiscoveredSettings | None:
    provider = find_provider_by_mx(network.resolver.resolve_mx(address.domain))
    return provider.build_settings(address) if provider else None


def probe_host(
    network: OutboundNetwork, address: EmailAddress, service: Service, host: str, *, should_verify: bool
) -> DiscoveredSettings:
    open_socket = network.open_tls_socket if should_verify else network.open_socket
    with open_socket(host, service.standard_port, service.protocol, timeout=LOOKUP_TIMEOUT_SECONDS):
        return service.build_settings(address, host, service.standard_port, "guess")


def list_published_lookups(network: OutboundNetwork, address: EmailAddress) -> list[Lookup]:
    """Return the lookups of what the domain publishes, in order of preference."""
    # Plain HTTP is never tried: whoever alters the document receives the password.
    urls = (
        f"https://autoconfig.{address.domain}/.well-known/client-autoconfig.xml",
        f"https://autoconfig.{address.domain}/mail/config-v1.1.xml?{urlencode({'emailaddress': address})}",
        f"https://{address.domain}/.well-known/autoconfig/mail/config-v1.1.xml",
    )
    return [
        *(partial(fetch_document, network, address, url) for url in urls),
        *(partial(look_up_srv, network, address, service) for service in SERVICES),
        partial(look_up_mx, network, address),
    ]


def list_guess_lookups(network: OutboundNetwork, address: EmailAddress) -> list[Lookup]:
    """Return the probes of common host names, in order of preference."""
    # With wildcard DNS every name accepts connections, so one that has a valid certificate comes first.
    return [
        partial(probe_host, network, address, service, prefix + address.domain, should_verify=should_verify)
        for should_verify in (True, False)
        for service in SERVICES
        if service.security == "ssl" or not should_verify
        for prefix in (f"{service.protocol}.", "mail.", "")
    ]
