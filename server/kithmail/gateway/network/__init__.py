"""The outbound network policy. Every connection to a host that a user names is opened here."""

from kithmail.gateway.network.outbound import OutboundNetwork, get_outbound_network
from kithmail.gateway.network.resolver import DnsResolver, Resolver

__all__ = ["DnsResolver", "OutboundNetwork", "Resolver", "get_outbound_network"]
