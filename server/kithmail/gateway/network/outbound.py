"""Opens the TCP and TLS connections that the policy allows."""

import socket
import ssl
from collections.abc import Callable
from contextlib import suppress
from typing import TypeVar

from flask import current_app

from kithmail.errors import (
    CertificateInvalidError,
    DestinationRefusedError,
    ServerUnreachableError,
    TlsUnavailableError,
)
from kithmail.gateway.network.deadline import limit_duration
from kithmail.gateway.network.hosts import normalize_host, parse_ip_address
from kithmail.gateway.network.policy import OutboundProtocol, is_address_allowed, is_port_allowed
from kithmail.gateway.network.resolver import Resolver, SocketAddress
from kithmail.gateway.network.tls import create_pinned_context, create_verifying_context
from kithmail.settings import OutboundSettings

CONNECT_TIMEOUT_SECONDS = 10.0
MAX_ADDRESS_COUNT = 4

Connection = TypeVar("Connection")
Connector = Callable[[SocketAddress, float], socket.socket]


class OutboundNetwork:
    def __init__(
        self, settings: OutboundSettings, resolver: Resolver, connector: Connector | None = None
    ) -> None:
        self.resolver = resolver
        self._settings = settings
        self._connector = connector or socket.create_connection
        self._verifying_context = create_verifying_context(settings.outbound_ca_file)

    def open_socket(
        self, host: str, port: int, protocol: OutboundProtocol, timeout: float = CONNECT_TIMEOUT_SECONDS
    ) -> socket.socket:
        """Connect to a checked address of `host`. `timeout` remains set on the returned socket."""
        addresses = self._resolve_allowed_addresses(normalize_host(host), port, protocol)
        last_error = None
        for address in addresses:
            try:
                # The connector receives an IP address, so no second lookup can change the destination.
                tcp_socket = self._connector(address, timeout / len(addresses))
            except OSError as error:
                last_error = error
                continue
            tcp_socket.settimeout(timeout)
            # imaplib and http.client write one command in several segments.
            tcp_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
            return tcp_socket
        raise ServerUnreachableError(
            f"Cannot connect to {host} on port {port}.", {"protocol": protocol, "host": host}
        ) from last_error

    def open_tls_socket(
        self,
        host: str,
        port: int,
        protocol: OutboundProtocol,
        fingerprint: str | None = None,
        timeout: float = CONNECT_TIMEOUT_SECONDS,
    ) -> ssl.SSLSocket:
        """Connect with implicit TLS."""

        def open_connection(context: ssl.SSLContext) -> ssl.SSLSocket:
            with (
                self.open_socket(host, port, protocol, timeout) as tcp_socket,
                limit_duration(tcp_socket, timeout),
            ):
                return context.wrap_socket(tcp_socket, server_hostname=normalize_host(host))

        return self.connect_with_tls(host, protocol, fingerprint, open_connection)

    def connect_with_tls(
        self,
        host: str,
        protocol: OutboundProtocol,
        fingerprint: str | None,
        open_connection: Callable[[ssl.SSLContext], Connection],
    ) -> Connection:
        """Return a connection whose certificate is valid or has the pinned `fingerprint`.

        `open_connection` also completes the handshake, with the given context. It can be
        called again, because the `ssl` module does not expose a certificate that fails verification.
        """
        details = {"protocol": protocol, "host": host}
        try:
            if fingerprint:
                # A pinned certificate is often replaced by a valid one, which needs no new consent.
                with suppress(CertificateInvalidError):
                    return open_connection(create_pinned_context(protocol, fingerprint))
            try:
                return open_connection(self._verifying_context)
            except ssl.SSLCertVerificationError:
                return open_connection(create_pinned_context(protocol, fingerprint))
        except OSError as error:
            if isinstance(error, ssl.SSLError) and error.errno == ssl.SSL_ERROR_SSL:
                raise TlsUnavailableError(f"The TLS handshake with {host} failed.", details) from error
            raise ServerUnreachableError(f"The connection to {host} failed.", details) from error

    def _resolve_allowed_addresses(
        self, host: str, port: int, protocol: OutboundProtocol
    ) -> list[SocketAddress]:
        details = {"protocol": protocol, "host": host}
        if not is_port_allowed(self._settings, port, protocol):
            raise DestinationRefusedError(f"Port {port} is not allowed for {protocol.upper()}.", details)
        addresses = [(host, port)] if parse_ip_address(host) else self.resolver.resolve_addresses(host, port)
        if not addresses:
            raise ServerUnreachableError(f"The host name {host} cannot be resolved.", details)
        allowed_addresses = [
            address for address in addresses if is_address_allowed(self._settings, address[0])
        ]
        if not allowed_addresses:
            raise DestinationRefusedError(f"{host} has no public IP address.", details)
        return allowed_addresses[:MAX_ADDRESS_COUNT]


def get_outbound_network() -> OutboundNetwork:
    network: OutboundNetwork = current_app.extensions["outbound_network"]
    return network
