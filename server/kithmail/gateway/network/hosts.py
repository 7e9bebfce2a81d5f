"""Normalization and comparison of host names."""

import re
from ipaddress import IPv4Address, IPv6Address, ip_address

import idna

from kithmail.errors import InvalidRequestError

# IDNA forbids the underscore, which some private host names contain.
ASCII_HOST = re.compile(r"(?=.{1,253}$)[a-z0-9_-]{1,63}(\.[a-z0-9_-]{1,63})*")


def parse_ip_address(host: str) -> IPv4Address | IPv6Address | None:
    try:
        return ip_address(host.removeprefix("[").removesuffix("]"))
    except ValueError:
        return None


def normalize_host(host: str) -> str:
    """Return `host` as an IP address or as a lower-case ASCII name without a final dot."""
    name = host.strip().lower().removesuffix(".")
    if (address := parse_ip_address(name)) is not None:
        return str(address)
    if ASCII_HOST.fullmatch(name):
        return name
    try:
        return idna.encode(name, uts46=True).decode()
    except UnicodeError as error:
        raise InvalidRequestError(f"{host!r} is not a valid host name.") from error


def is_within_domain(host: str, domain: str) -> bool:
    """Return True when `host` equals `domain` or is its subdomain. Both must be normalized."""
    return host == domain or host.endswith(f".{domain}")
