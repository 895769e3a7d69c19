"""Record the failures of the rows that jobs process"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "row_failures",
        sa.Column("queue_name", sa.Text(), nullable=False),
        sa.Column("row_id", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("error_type", sa.Text(), nullable=False),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("queue_name", "row_id", name=op.f("pk_row_failures")),
    )
    op.drop_column("queued_mails", "attempt_count")
    op.add_column(
        "queued_notifications",
        sa.Column(
            "created_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
    )


def downgrade() -> None:
    op.drop_column("queued_notifications", "created_at")
    op.add_column(
        "queued_mails", sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False)
    )
    op.drop_table("row_failures")
