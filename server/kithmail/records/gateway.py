from dataclasses import dataclass, field
from typing import Literal

from marshmallow import validate

from kithmail.records.fields import Line

SHA256_FINGERPRINT = validate.Regexp(r"^[0-9a-f]{64}$(?!\n)")


@dataclass(frozen=True)
class ServerSettings:
    host: Line
    port: int = field(metadata={"validate": validate.Range(1, 65535)})
    security: Literal["ssl", "starttls"]
    username: Line
    # The fingerprint of a certificate that the user chose to trust for this host.
    certificate_fingerprint: str | None = field(metadata={"validate": SHA256_FINGERPRINT})


@dataclass(frozen=True)
class MailLogin:
    email: Line
    imap: ServerSettings
    smtp: ServerSettings
    # False for a renewal, which logs in to IMAP only.
    should_test_smtp: bool = field(compare=False)


@dataclass(frozen=True)
class DavLogin:
    type: Literal["caldav", "carddav"]
    url: Line
    username: Line
    certificate_fingerprint: str | None = field(metadata={"validate": SHA256_FINGERPRINT})


@dataclass(frozen=True)
class VerifiedDavLogin(DavLogin):
    """`url` lists the account's collections, as do the further home sets that a server may name."""

    additional_home_urls: list[str] = field(default_factory=list)

    @property
    def home_urls(self) -> list[str]:
        return [self.url, *self.additional_home_urls]


@dataclass(frozen=True)
class GatewayLogin:
    """Exactly one of `mail` and `dav` is set."""

    password: Line = field(repr=False)
    mail: MailLogin | None
    dav: DavLogin | None
