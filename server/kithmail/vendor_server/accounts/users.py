"""The operator's changes to users. Each function commits."""

import re

from sqlalchemy import delete, select, update

from kithmail.database import db
from kithmail.errors import InvalidRequestError, NotFoundError
from kithmail.vendor_server.accounts.addresses import (
    find_user_id,
    get_domain,
    list_addresses,
    normalize_address,
)
from kithmail.vendor_server.accounts.models import AddressRow, SessionRow, UserRow
from kithmail.vendor_server.accounts.passwords import hash_password
from kithmail.vendor_server.collections.store import create_collections
from kithmail.vendor_server.configuration import get_settings
from kithmail.vendor_server.mail.mailboxes import create_mailboxes
from kithmail.vendor_server.notices import commit_and_notify

# "+" is absent because it starts a subaddress tag.
ADDRESS_PATTERN = re.compile(r"[\w'-]+(\.[\w'-]+)*@[a-z0-9-]+(\.[a-z0-9-]+)+", re.ASCII)
PASSWORD_PATTERN = re.compile(r"[^\x00-\x1f\x7f]{8,1000}")


def get_user_id(email: str) -> int:
    user_id = find_user_id(email)
    if user_id is None:
        raise NotFoundError(f"No user has the address {email}.")
    return user_id


def validate_new_address(email: str) -> str:
    address = normalize_address(email)
    if not ADDRESS_PATTERN.fullmatch(address):
        raise InvalidRequestError(f"{email} is not an ASCII address of the form name@example.org.")
    if find_user_id(address) is not None:
        raise InvalidRequestError(f"The address {address} already exists.")
    return address


def hash_new_password(password: str) -> str:
    if not PASSWORD_PATTERN.fullmatch(password):
        raise InvalidRequestError("A password has 8 to 1000 characters and no control characters.")
    return hash_password(password, get_settings().bcrypt_cost)


def create_user(email: str, display_name: str, password: str) -> int:
    address = validate_new_address(email)
    user = UserRow(display_name=display_name, password_hash=hash_new_password(password))
    db.session.add(user)
    db.session.flush()
    user_id = user.id
    db.session.add(AddressRow(email=address, domain=get_domain(address), user_id=user_id, is_primary=True))
    create_mailboxes(user_id)
    create_collections(user_id)
    db.session.commit()
    return user_id


def list_users() -> list[UserRow]:
    return list(db.session.scalars(select(UserRow).order_by(UserRow.id)))


def add_alias(email: str, alias: str) -> None:
    user_id = get_user_id(email)
    address = validate_new_address(alias)
    db.session.add(AddressRow(email=address, domain=get_domain(address), user_id=user_id, is_primary=False))
    commit_and_notify([user_id], "mail")


def remove_alias(alias: str) -> None:
    address = db.session.get(AddressRow, normalize_address(alias))
    if address is None or address.is_primary:
        raise NotFoundError(f"No user has the alias {alias}.")
    db.session.delete(address)
    commit_and_notify([address.user_id], "mail")


def set_password(email: str, password: str) -> None:
    """Change the password and revoke all sessions of the user."""
    user_id = get_user_id(email)
    password_hash = hash_new_password(password)
    db.session.execute(update(UserRow).where(UserRow.id == user_id).values(password_hash=password_hash))
    db.session.execute(delete(SessionRow).where(SessionRow.user_id == user_id))
    commit_and_notify([user_id], "sessions")


def delete_user(email: str) -> None:
    """Delete the user's rows. The scheduled cleanup then deletes the message contents."""
    user_id = get_user_id(email)
    primary_address = list_addresses(user_id)[0]
    if primary_address != normalize_address(email):
        raise InvalidRequestError(f"{email} is an alias of {primary_address}, not a primary address.")
    db.session.execute(delete(UserRow).where(UserRow.id == user_id))
    commit_and_notify([user_id], "sessions")
