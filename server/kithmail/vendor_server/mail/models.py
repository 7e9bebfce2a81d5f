from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Text, UniqueConstraint, func
from sqlalchemy.dialects.postgresql import INT8MULTIRANGE
from sqlalchemy.orm import Mapped, mapped_column

from kithmail.database import Model
from kithmail.records.mailboxes import MailboxRole
from kithmail.vendor_server.accounts.models import PrimaryKey, UserForeignKey

Counter = Annotated[int, mapped_column(BigInteger)]
ContentForeignKey = Annotated[UUID, mapped_column(ForeignKey("message_contents.id"), index=True)]


class MailboxRow(Model):
    """A change to the messages of a mailbox locks this row and updates its counters."""

    __tablename__ = "mailboxes"
    __table_args__ = (UniqueConstraint("user_id", "name"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey]
    name: Mapped[str]
    role: Mapped[MailboxRole] = mapped_column(Text)
    uid_validity: Mapped[Counter]
    uid_next: Mapped[Counter] = mapped_column(default=1)
    highest_modseq: Mapped[Counter] = mapped_column(default=1)
    message_count: Mapped[int] = mapped_column(default=0)
    unseen_count: Mapped[int] = mapped_column(default=0)
    # Every other UID below `uid_next` exists. Only SQL expressions use this column.
    removed_uids: Mapped[object] = mapped_column(INT8MULTIRANGE, server_default="{}", deferred=True)


class ContentRow(Model):
    """A parsed message, shared by all of its recipients. `id` is the blob key of the raw message."""

    __tablename__ = "message_contents"
    __table_args__ = (
        Index(None, "search_text", postgresql_using="gin", postgresql_ops={"search_text": "gin_trgm_ops"}),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    size: Mapped[int]
    headers_json: Mapped[str]
    body_json: Mapped[str]
    search_text: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class MessageRow(Model):
    __tablename__ = "messages"
    __table_args__ = (Index(None, "mailbox_id", "modseq"),)

    mailbox_id: Mapped[PrimaryKey] = mapped_column(ForeignKey("mailboxes.id", ondelete="CASCADE"))
    uid: Mapped[PrimaryKey]
    modseq: Mapped[Counter]
    content_id: Mapped[ContentForeignKey]
    # The envelope recipient, which the headers of a blind copy do not show.
    delivered_to: Mapped[str | None]
    received_at: Mapped[datetime]
    is_seen: Mapped[bool] = mapped_column(default=False)
    is_flagged: Mapped[bool] = mapped_column(default=False)
    is_draft: Mapped[bool] = mapped_column(default=False)
