"""Turns a server description with placeholders into the settings of one address."""

import re
from dataclasses import dataclass
from typing import Literal

from kithmail.errors import InvalidRequestError
from kithmail.gateway.network.hosts import normalize_host
from kithmail.records.gateway import ServerSettings

Security = Literal["ssl", "starttls"]

# Phone keyboards add a space after a completed word.
TYPED_ADDRESS = re.compile(r"\s*([^\s@<>]+)\s*@([^@<>]+\.[^@<>]+)")


@dataclass(frozen=True)
class EmailAddress:
    local_part: str
    domain: str

    def __str__(self) -> str:
        return f"{self.local_part}@{self.domain}"


def parse_address(email: str) -> EmailAddress:
    match = TYPED_ADDRESS.fullmatch(email.lower())
    if not match:
        raise InvalidRequestError("The e-mail address must have the form name@example.org.")
    return EmailAddress(match[1], normalize_host(re.sub(r"\s*\.\s*", ".", match[2])))


def replace_placeholders(text: str, address: EmailAddress) -> str:
    values = {"ADDRESS": str(address), "LOCALPART": address.local_part, "DOMAIN": address.domain}
    return re.sub(r"%EMAIL(ADDRESS|LOCALPART|DOMAIN)%", lambda match: values[match[1]], text)


@dataclass(frozen=True)
class ServerTemplate:
    host: str
    port: int
    security: Security = "ssl"
    username: str = "%EMAILADDRESS%"

    def build_settings(self, address: EmailAddress) -> ServerSettings:
        return ServerSettings(
            host=normalize_host(replace_placeholders(self.host, address)),
            port=self.port,
            security=self.security,
            username=replace_placeholders(self.username, address),
            certificate_fingerprint=None,
        )
