"""DNS lookups, behind an interface that development and tests replace."""

from dataclasses import dataclass
from functools import cached_property
from typing import Any, Protocol

import dns.exception
import dns.resolver

LOOKUP_TIMEOUT_SECONDS = 4
CACHE_ENTRY_COUNT = 10_000

# An IP address and a port.
SocketAddress = tuple[str, int]


@dataclass(frozen=True)
class ServiceRecord:
    host: str
    port: int


class Resolver(Protocol):
    """Each method returns its results in order of preference, and an empty list when the lookup fails."""

    def resolve_addresses(self, host: str, port: int) -> list[SocketAddress]: ...

    def resolve_srv(self, name: str) -> list[ServiceRecord]: ...

    def resolve_mx(self, domain: str) -> list[str]: ...


class DnsResolver:
    """Queries the system's name servers. Unlike `getaddrinfo`, it has a timeout and yields to gevent."""

    @cached_property
    def _resolver(self) -> dns.resolver.Resolver:
        resolver = dns.resolver.Resolver()
        resolver.lifetime = LOOKUP_TIMEOUT_SECONDS
        resolver.cache = dns.resolver.LRUCache(CACHE_ENTRY_COUNT)
        return resolver

    def resolve_addresses(self, host: str, port: int) -> list[SocketAddress]:
        # RFC 6761 section 6.3: "localhost" is never sent to a name server.
        if host == "localhost":
            return [("127.0.0.1", port)]
        records = self._query_records(host, "A") + self._query_records(host, "AAAA")
        return [(record.address, port) for record in records]

    def resolve_srv(self, name: str) -> list[ServiceRecord]:
        records = self._query_records(name, "SRV")
        return [
            ServiceRecord(record.target.to_text(omit_final_dot=True).lower(), record.port)
            for record in sorted(records, key=lambda record: (record.priority, -record.weight))
            # RFC 2782: the target "." means that the service is not offered.
            if record.target.to_text() != "."
        ]

    def resolve_mx(self, domain: str) -> list[str]:
        records = sorted(self._query_records(domain, "MX"), key=lambda record: record.preference)
        return [record.exchange.to_text(omit_final_dot=True).lower() for record in records]

    def _query_records(self, name: str, record_type: str) -> list[Any]:
        try:
            return list(self._resolver.resolve(name, record_type, search=False))
        except dns.exception.DNSException:
            return []
