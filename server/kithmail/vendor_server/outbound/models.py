from datetime import datetime

from sqlalchemy import ARRAY, Text, func
from sqlalchemy.orm import Mapped, mapped_column

from kithmail.database import Model
from kithmail.vendor_server.accounts.models import PrimaryKey, UserForeignKey
from kithmail.vendor_server.mail.models import ContentForeignKey


class SubmissionRow(Model):
    """Proves that an idempotency key was used. It never expires, because an app can retry at any time."""

    __tablename__ = "submissions"

    user_id: Mapped[UserForeignKey] = mapped_column(primary_key=True)
    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    refused_addresses: Mapped[list[str]] = mapped_column(ARRAY(Text))


class OutboundRow(Model):
    """A message that the SMTP relay has yet to accept. This table is the queue; Celery only triggers it."""

    __tablename__ = "outbound_messages"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserForeignKey]
    content_id: Mapped[ContentForeignKey]
    sender: Mapped[str]
    recipients: Mapped[list[str]] = mapped_column(ARRAY(Text))
    attempt_count: Mapped[int] = mapped_column(default=0)
    # True from before the DATA command until its outcome is committed.
    is_data_started: Mapped[bool] = mapped_column(default=False)
    next_attempt_at: Mapped[datetime] = mapped_column(server_default=func.now())
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
