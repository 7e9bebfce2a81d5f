"""Create the table of the gateway's send attempts."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "send_attempts",
        sa.Column("key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("claim_id", sa.Uuid(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("refusal_codes", sa.JSON(), nullable=False),
        sa.Column("is_sent_copy_saved", sa.Boolean(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name="pk_send_attempts"),
    )
    op.create_index("ix_send_attempts_lease_expires_at", "send_attempts", ["lease_expires_at"])


def downgrade() -> None:
    op.drop_table("send_attempts")
