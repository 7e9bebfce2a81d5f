"""Session tokens. A token is valid until it expires or until the `SessionRow` that it names is deleted."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID, uuid4

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import delete, select, update

from kithmail.database import db
from kithmail.errors import InvalidTokenError, WrongPasswordError
from kithmail.records.sessions import Session, VendorLogin
from kithmail.vendor_server.accounts.addresses import normalize_address
from kithmail.vendor_server.accounts.models import AddressRow, SessionRow, UserRow
from kithmail.vendor_server.accounts.passwords import hash_password, verify_password
from kithmail.vendor_server.configuration import get_settings
from kithmail.vendor_server.notices import commit_and_notify

TOKEN_PREFIX = "vendor"
WRONG_PASSWORD_MESSAGE = "The e-mail address or the password is wrong."


@dataclass(frozen=True)
class TokenClaims:
    user_id: int
    session_id: UUID
    expires_at: datetime


def decode_claims(token: str) -> TokenClaims:
    try:
        claims = decode_token(token.removeprefix(f"{TOKEN_PREFIX}."))
    except (PyJWTError, JWTExtendedException, UnicodeError) as error:
        raise InvalidTokenError("The session token is malformed or expired.") from error
    return TokenClaims(int(claims["sub"]), UUID(claims["sid"]), datetime.fromtimestamp(claims["exp"], UTC))


def authenticate_token(token: str) -> TokenClaims:
    claims = decode_claims(token)
    session_id = db.session.scalar(select(SessionRow.id).where(SessionRow.id == claims.session_id))
    # Returns the connection to the pool, because the request may still have a slow upload to read.
    db.session.rollback()
    if session_id is None:
        raise InvalidTokenError("The session was revoked.")
    return claims


def issue_token(user_id: int, session_id: UUID) -> Session:
    jwt = create_access_token(str(user_id), additional_claims={"sid": str(session_id)})
    expires_at = datetime.fromtimestamp(decode_token(jwt, allow_expired=True)["exp"], UTC)
    return Session(f"{TOKEN_PREFIX}.{jwt}", expires_at)


def create_session(login: VendorLogin) -> Session:
    statement = select(UserRow.id, UserRow.password_hash).join(AddressRow)
    statement = statement.where(AddressRow.email == normalize_address(login.email))
    user = db.session.execute(statement).first()
    # Returns the connection to the pool while bcrypt runs.
    db.session.rollback()
    if user is None:
        # Takes as long as a wrong password, so that the response time does not reveal the address.
        hash_password(login.password, get_settings().bcrypt_cost)
    if user is None or not verify_password(login.password, user.password_hash):
        raise WrongPasswordError(WRONG_PASSWORD_MESSAGE)
    # A password change during the verification would not revoke the new session.
    if db.session.execute(statement.with_for_update(read=True, of=UserRow)).first() != user:
        raise WrongPasswordError(WRONG_PASSWORD_MESSAGE)

    session_id = uuid4()
    session = issue_token(user.id, session_id)
    db.session.add(SessionRow(id=session_id, user_id=user.id, expires_at=session.expires_at))
    db.session.commit()
    return session


def renew_session(token: str) -> Session:
    """Issue a new token. `token` stays valid until it expires, because the response can be lost."""
    claims = authenticate_token(token)
    session = issue_token(claims.user_id, claims.session_id)
    db.session.execute(
        update(SessionRow).where(SessionRow.id == claims.session_id).values(expires_at=session.expires_at)
    )
    db.session.commit()
    return session


def revoke_session(token: str) -> None:
    claims = authenticate_token(token)
    db.session.execute(delete(SessionRow).where(SessionRow.id == claims.session_id))
    commit_and_notify([claims.user_id], "sessions")


def delete_expired_sessions() -> None:
    db.session.execute(delete(SessionRow).where(SessionRow.expires_at < datetime.now(UTC)))
    db.session.commit()
