"""Decides which addresses and ports the gateway may connect to."""

from ipaddress import IPv4Address, IPv6Address, ip_address, ip_network
from typing import Literal

from kithmail.settings import OutboundSettings

OutboundProtocol = Literal["imap", "smtp", "dav", "https"]

STANDARD_PORTS: dict[OutboundProtocol, set[int]] = {
    "imap": {143, 993},
    "smtp": {25, 465, 587, 2525},
    # Includes the TLS ports of cPanel, Synology, Radicale and Apple's Calendar and Contacts Server.
    "dav": {443, 2080, 5001, 5232, 8443, 8843},
    "https": {443},
}

GLOBAL_UNICAST_NETWORK = ip_network("2000::/3")
NAT64_NETWORK = ip_network("64:ff9b::/96")
# `is_global` accepts IETF protocol assignments and 6to4 addresses before Python 3.11.10.
SPECIAL_PURPOSE_NETWORKS = (ip_network("192.0.0.0/24"), ip_network("2002::/16"))


def unwrap_ipv4_address(address: IPv4Address | IPv6Address) -> IPv4Address | IPv6Address:
    """Return the IPv4 destination of a mapped (RFC 4291 section 2.5.5.2) or NAT64 (RFC 6052) address."""
    if isinstance(address, IPv4Address):
        return address
    if address in NAT64_NETWORK:
        return IPv4Address(address.packed[-4:])
    return address.ipv4_mapped or address


def is_public_address(address: IPv4Address | IPv6Address) -> bool:
    if isinstance(address, IPv6Address) and address not in GLOBAL_UNICAST_NETWORK:
        return False
    is_special_purpose = any(address in network for network in SPECIAL_PURPOSE_NETWORKS)
    return address.is_global and not address.is_multicast and not is_special_purpose


def is_address_allowed(settings: OutboundSettings, address: str) -> bool:
    destination = unwrap_ipv4_address(ip_address(address))
    return is_public_address(destination) or any(
        destination in network for network in settings.outbound_allowed_networks
    )


def is_port_allowed(settings: OutboundSettings, port: int, protocol: OutboundProtocol) -> bool:
    return port in STANDARD_PORTS[protocol] or any(
        port == entry if isinstance(entry, int) else entry[0] <= port <= entry[1]
        for entry in settings.outbound_allowed_ports
    )
