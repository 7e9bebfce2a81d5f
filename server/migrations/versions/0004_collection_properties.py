"""Store the name and color that a user gives a collection."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("collections", sa.Column("display_name", sa.Text()))
    op.add_column("collections", sa.Column("color", sa.Text()))


def downgrade() -> None:
    op.drop_column("collections", "color")
    op.drop_column("collections", "display_name")
