from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kithmail.database import Model

PrimaryKey = Annotated[int, mapped_column(BigInteger, primary_key=True)]
UserForeignKey = Annotated[int, mapped_column(BigInteger, ForeignKey("users.id", ondelete="CASCADE"))]


class UserRow(Model):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    display_name: Mapped[str]
    password_hash: Mapped[str]


class AddressRow(Model):
    """The primary address or an alias of a user, in normalized form."""

    __tablename__ = "addresses"

    email: Mapped[str] = mapped_column(primary_key=True)
    domain: Mapped[str] = mapped_column(index=True)
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    is_primary: Mapped[bool]


class SessionRow(Model):
    """One sign-in. Every token that it issued is revoked when the row is deleted."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserForeignKey] = mapped_column(index=True)
    expires_at: Mapped[datetime]
