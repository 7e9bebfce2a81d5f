"""The correspondents of the demo user."""

from collections.abc import Sequence
from dataclasses import dataclass
from email.headerregistry import Address

from dev.demo.data_files import load_data


@dataclass(frozen=True)
class Person:
    name: str
    email: str
    client: str | None = None
    signature: str | None = None
    organization: str | None = None
    phones: Sequence[str] = ()
    postal_address: dict[str, str] | None = None
    birthday: str | None = None
    note: str | None = None
    is_user: bool = False

    @property
    def address(self) -> Address:
        username, _, domain = self.email.partition("@")
        return Address(self.name, username, domain)


def load_people(user_name: str = "", user_email: str = "") -> dict[str, Person]:
    entries = load_data("people.yaml", name=user_name, email=user_email)
    return {key: Person(**entry) for key, entry in entries.items()}
