"""Add the pending email address, the decoy password and the recipient of a mail"""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"

COLUMNS = (
    ("users", "pending_email"),
    ("users", "decoy_password_hash"),
    ("queued_mails", "recipient"),
)


def upgrade() -> None:
    for table_name, column_name in COLUMNS:
        op.add_column(table_name, sa.Column(column_name, sa.Text(), nullable=True))


def downgrade() -> None:
    for table_name, column_name in COLUMNS:
        op.drop_column(table_name, column_name)
