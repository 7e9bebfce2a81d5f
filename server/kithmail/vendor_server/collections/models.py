from sqlalchemy import BigInteger, ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kithmail.database import Model
from kithmail.records.collections import ObjectKind
from kithmail.vendor_server.accounts.models import PrimaryKey, UserForeignKey


class CollectionRow(Model):
    """A change to the objects of a collection locks this row and increments `revision`."""

    __tablename__ = "collections"
    __table_args__ = (UniqueConstraint("user_id", "name"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey]
    name: Mapped[str]
    display_name: Mapped[str | None]
    color: Mapped[str | None]
    kind: Mapped[ObjectKind] = mapped_column(Text)
    # A sync token has the form "EPOCH:REVISION". A new epoch invalidates all earlier tokens.
    epoch: Mapped[str]
    revision: Mapped[int] = mapped_column(BigInteger, default=0)


class ObjectRow(Model):
    """A deleted object keeps its row, without `etag` and `text`, so that a sync can report the deletion."""

    __tablename__ = "collection_objects"

    collection_id: Mapped[PrimaryKey] = mapped_column(ForeignKey("collections.id", ondelete="CASCADE"))
    name: Mapped[str] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    etag: Mapped[str | None]
    text: Mapped[str | None]
