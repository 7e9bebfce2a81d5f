"""Store the removed UIDs of each mailbox, so that a change query does not scan its messages."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import INT8MULTIRANGE

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("mailboxes", sa.Column("removed_uids", INT8MULTIRANGE, server_default="{}", nullable=False))
    op.execute("""
        UPDATE mailboxes SET removed_uids = multirange(int8range(1, uid_next)) - (
            SELECT coalesce(range_agg(int8range(uid, uid + 1)), '{}')
            FROM messages WHERE mailbox_id = mailboxes.id
        )
    """)


def downgrade() -> None:
    op.drop_column("mailboxes", "removed_uids")
