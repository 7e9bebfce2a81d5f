"""The resolver and the connector are fakes, so these tests send no packet."""

import socket

import pytest

from kithmail.errors import DestinationRefusedError, InvalidRequestError, ServerUnreachableError
from kithmail.gateway.network import OutboundNetwork
from kithmail.settings import OutboundSettings

PUBLIC_ADDRESS = "93.184.216.34"
PUBLIC_IPV6_ADDRESS = "2606:2800:220:1::1"
NON_PUBLIC_ADDRESSES = [
    *("0.0.0.0", "127.0.0.1", "10.1.2.3", "172.16.0.1", "192.168.1.1", "169.254.1.1", "100.64.0.1"),
    *("192.0.0.100", "198.18.0.1", "224.0.0.1", "255.255.255.255"),
    *("::", "::1", "fe80::1", "fd00::1", "fec0::1", "ff0e::1"),
    *("::10.1.2.3", "::ffff:10.1.2.3", "64:ff9b::10.1.2.3", "2002:a01:203::1"),
]


class FakeNetwork:
    """Acts as the resolver and the connector, and records their calls."""

    def __init__(self, *addresses, unreachable_address=None, **settings):
        self.resolved_hosts = []
        self.connections = []
        self._addresses = addresses
        self._unreachable_address = unreachable_address
        self._network = OutboundNetwork(OutboundSettings(**settings), self, self.record_connection)

    def resolve_addresses(self, host, port):
        self.resolved_hosts.append(host)
        return [(address, port) for address in self._addresses]

    def record_connection(self, address, timeout):
        if address[0] == self._unreachable_address:
            raise ConnectionRefusedError
        self.connections.append(address)
        return socket.socket()

    def open_socket(self, host="mail.test.example", port=993, protocol="imap"):
        self._network.open_socket(host, port, protocol).close()


@pytest.mark.parametrize("address", NON_PUBLIC_ADDRESSES)
def test_refuses_a_host_that_resolves_to_a_non_public_address(address):
    network = FakeNetwork(address)

    with pytest.raises(DestinationRefusedError):
        network.open_socket()
    assert network.connections == []


@pytest.mark.parametrize("host", ["10.1.2.3", "[::1]", "127.0.0.1."])
def test_refuses_a_non_public_address_literal(host):
    with pytest.raises(DestinationRefusedError):
        FakeNetwork(PUBLIC_ADDRESS).open_socket(host)


@pytest.mark.parametrize("address", [PUBLIC_ADDRESS, PUBLIC_IPV6_ADDRESS, f"64:ff9b::{PUBLIC_ADDRESS}"])
def test_resolves_once_and_connects_to_the_checked_address(address):
    network = FakeNetwork(address)

    network.open_socket()

    assert (network.resolved_hosts, network.connections) == (["mail.test.example"], [(address, 993)])


def test_does_not_fall_back_to_the_private_address_of_a_host():
    network = FakeNetwork(PUBLIC_ADDRESS, "10.1.2.3", unreachable_address=PUBLIC_ADDRESS)

    with pytest.raises(ServerUnreachableError):
        network.open_socket()
    assert network.connections == []


def test_falls_back_to_the_next_public_address():
    network = FakeNetwork(PUBLIC_ADDRESS, PUBLIC_IPV6_ADDRESS, unreachable_address=PUBLIC_ADDRESS)

    network.open_socket()

    assert network.connections == [(PUBLIC_IPV6_ADDRESS, 993)]


def test_allows_only_the_configured_private_network():
    network = FakeNetwork("10.2.0.1", "10.1.2.3", outbound_allowed_networks=["10.1.0.0/16"])

    network.open_socket()

    assert network.connections == [("10.1.2.3", 993)]


@pytest.mark.parametrize(("protocol", "port"), [("imap", 587), ("smtp", 993), ("dav", 80), ("https", 8443)])
def test_refuses_a_port_that_the_protocol_does_not_use(protocol, port):
    with pytest.raises(DestinationRefusedError, match=f"Port {port}"):
        FakeNetwork(PUBLIC_ADDRESS).open_socket(port=port, protocol=protocol)


@pytest.mark.parametrize("allowed_ports", [[1993], [(1990, 1993)]])
def test_allows_a_configured_port(allowed_ports):
    network = FakeNetwork(PUBLIC_ADDRESS, outbound_allowed_ports=allowed_ports)

    network.open_socket(port=1993)

    assert network.connections == [(PUBLIC_ADDRESS, 1993)]


def test_an_unknown_host_is_unreachable():
    with pytest.raises(ServerUnreachableError, match="cannot be resolved"):
        FakeNetwork().open_socket()


@pytest.mark.parametrize(
    ("host", "expected"),
    [(" Mail.Test.Example. ", "mail.test.example"), ("Bücher.example", "xn--bcher-kva.example")],
)
def test_normalizes_a_typed_host_name(host, expected):
    network = FakeNetwork(PUBLIC_ADDRESS)

    network.open_socket(host)

    assert network.resolved_hosts == [expected]


@pytest.mark.parametrize("host", [" ", "mail..example", "mail example", "mail.example/path", "a" * 64])
def test_rejects_a_malformed_host_name(host):
    with pytest.raises(InvalidRequestError, match="not a valid host name"):
        FakeNetwork(PUBLIC_ADDRESS).open_socket(host)
