"""Add the idempotency key of group creation"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("groups", sa.Column("client_group_id", sa.Uuid(), nullable=True))


def downgrade() -> None:
    op.drop_column("groups", "client_group_id")
