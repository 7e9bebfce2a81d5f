"""The ports, hosts and storage of one stack."""

import random
from dataclasses import astuple, dataclass, fields
from pathlib import Path
from typing import Self

from dev.servers.ports import LOOPBACK_HOST, is_port_free

# Below the ephemeral ranges of Linux and macOS, so that no outgoing connection takes a chosen port.
FREE_PORT_RANGE = range(20000, 32000, 20)


@dataclass(frozen=True)
class Ports:
    """Consecutive ports in field order. The dev entry point expects `api` to be `app` + 1."""

    app: int
    api: int
    control: int
    imap_tls: int
    imap_starttls: int
    smtp_tls: int
    smtp_starttls: int
    untrusted_imap: int
    images: int
    dav: int
    autoconfig: int
    lmtp: int
    vendor_stand_in: int
    closed: int
    #: The gateway may connect to these two. The benchmarks serve delaying proxies on them.
    imap_proxy: int
    smtp_proxy: int

    @classmethod
    def from_first(cls, first_port: int) -> Self:
        return cls(*range(first_port, first_port + len(fields(cls))))

    @classmethod
    def find_free(cls) -> Self:
        candidates = map(cls.from_first, random.sample(FREE_PORT_RANGE, len(FREE_PORT_RANGE)))
        return next(ports for ports in candidates if all(map(is_port_free, astuple(ports))))


@dataclass(frozen=True)
class StackConfig:
    ports: Ports
    state_directory: Path
    database_url: str
    redis_prefix: str
    #: This machine's address on the local network. When set, the API and the images are served there too.
    network_host: str | None
    #: An exported web build to serve on `ports.app`.
    web_directory: Path | None
    #: Omits the Celery worker and the LMTP listener.
    gateway_only: bool
    reloads_api: bool

    @property
    def bind_host(self) -> str:
        return "0.0.0.0" if self.network_host else LOOPBACK_HOST

    @property
    def log_path(self) -> Path:
        return self.state_directory / "server.log"


def format_url(port: int, host: str | None = None) -> str:
    return f"http://{host or LOOPBACK_HOST}:{port}"
