"""A DNS stand-in that sends no query."""

from dataclasses import dataclass, field

from dev.servers.ports import LOOPBACK_HOST
from kithmail.gateway.network.resolver import ServiceRecord, SocketAddress

FIRST_UNPRIVILEGED_PORT = 1024


@dataclass
class LocalResolver:
    """Resolves `localhost` and every `*.example` name to loopback, and no other name."""

    # Maps a standard port, such as 443, to the port of the local server that stands in for it.
    port_map: dict[int, int] = field(default_factory=dict)
    srv_records: dict[str, list[ServiceRecord]] = field(default_factory=dict)
    mx_records: dict[str, list[str]] = field(default_factory=dict)

    def resolve_addresses(self, host: str, port: int) -> list[SocketAddress]:
        local_port = self.port_map.get(port, port)
        is_local_host = host == "localhost" or host.endswith(".example")
        # A listener on a privileged port is a service of the machine, not one of the local servers.
        return (
            [(LOOPBACK_HOST, local_port)] if is_local_host and local_port >= FIRST_UNPRIVILEGED_PORT else []
        )

    def resolve_srv(self, name: str) -> list[ServiceRecord]:
        return self.srv_records.get(name, [])

    def resolve_mx(self, domain: str) -> list[str]:
        return self.mx_records.get(domain, [])
