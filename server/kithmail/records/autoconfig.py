from dataclasses import dataclass
from typing import Literal

from kithmail.records.fields import Line
from kithmail.records.gateway import ServerSettings

SettingsSource = Literal["autoconfig", "srv", "guess"]


@dataclass(frozen=True)
class AutoconfigQuery:
    email: Line


@dataclass(frozen=True)
class ProviderHint:
    """Names a provider that does not accept the account's ordinary password."""

    name: str
    requirement: Literal["app_password", "oauth"]


@dataclass(frozen=True)
class DiscoveredSettings:
    imap: ServerSettings | None
    smtp: ServerSettings | None
    source: SettingsSource | None
    provider: ProviderHint | None
