import re

from sqlalchemy import exists, select

from kithmail.database import db
from kithmail.vendor_server.accounts.models import AddressRow

SUBADDRESS_TAG = re.compile(r"\+[^@]*(?=@)")


def normalize_address(email: str) -> str:
    return email.strip().lower()


def get_domain(email: str) -> str:
    return normalize_address(email).rpartition("@")[2]


def is_hosted_domain(domain: str) -> bool:
    return bool(db.session.scalar(select(exists().where(AddressRow.domain == domain))))


def find_user_id(email: str) -> int | None:
    """Return the user whose primary address or alias is `email`."""
    return db.session.scalar(select(AddressRow.user_id).where(AddressRow.email == normalize_address(email)))


def find_recipient_id(email: str) -> int | None:
    """Return the user who receives mail for `email`, which may have a "+tag" (RFC 5233)."""
    return find_user_id(email) or find_user_id(SUBADDRESS_TAG.sub("", email))


def list_addresses(user_id: int) -> list[str]:
    """Return the primary address, followed by the aliases."""
    statement = select(AddressRow.email).where(AddressRow.user_id == user_id)
    return list(db.session.scalars(statement.order_by(AddressRow.is_primary.desc(), AddressRow.email)))
