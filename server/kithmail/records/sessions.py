from dataclasses import dataclass, field
from datetime import datetime

from kithmail.records.fields import Line


@dataclass(frozen=True)
class Session:
    token: str = field(repr=False)
    expires_at: datetime


@dataclass(frozen=True)
class VendorLogin:
    email: Line
    password: Line = field(repr=False)


@dataclass(frozen=True)
class AccountProfile:
    """What the server knows about the signed-in user. The first address is the primary one."""

    display_name: str
    addresses: list[str]
