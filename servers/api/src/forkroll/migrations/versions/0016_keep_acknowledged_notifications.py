"""Keep acknowledged notifications, so that they can be withdrawn"""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.add_column(
        "device_notifications",
        sa.Column("is_acknowledged", sa.Boolean(), server_default="false", nullable=False),
    )


def downgrade() -> None:
    op.execute("DELETE FROM queued_notifications WHERE type = 'withdrawal'")
    op.execute("DELETE FROM device_notifications WHERE is_acknowledged OR type = 'withdrawal'")
    op.drop_column("device_notifications", "is_acknowledged")
