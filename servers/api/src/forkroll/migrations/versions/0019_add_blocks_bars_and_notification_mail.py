"""Add blocks, bars, suspension and the mail for unacknowledged notifications"""

from datetime import datetime

import sqlalchemy as sa
from alembic import op

revision = "0019"
down_revision = "0018"


def build_creation_column() -> sa.Column[datetime]:
    return sa.Column(
        "created_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
    )


def upgrade() -> None:
    op.add_column(
        "users", sa.Column("notify_by_mail", sa.Boolean(), server_default="true", nullable=False)
    )
    op.add_column(
        "users",
        sa.Column("blocked_user_ids", sa.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
    )
    op.add_column(
        "users", sa.Column("is_suspended", sa.Boolean(), server_default="false", nullable=False)
    )
    op.create_table(
        "bars",
        sa.Column(
            "group_id", sa.Uuid(), sa.ForeignKey("groups.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
        build_creation_column(),
    )
    op.create_table(
        "notification_mails",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column(
            "group_id",
            sa.Uuid(),
            sa.ForeignKey("groups.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("channel", sa.String(32), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("message_id", sa.Uuid()),
        sa.Column("join_request_id", sa.Uuid()),
        sa.Column("plan_id", sa.Uuid()),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False, index=True),
        build_creation_column(),
    )
    op.create_index(
        "ix_notification_mails_replacement",
        "notification_mails",
        ["user_id", "channel", sa.text("coalesce(plan_id, group_id)")],
        unique=True,
    )


def downgrade() -> None:
    op.drop_table("notification_mails")
    op.drop_table("bars")
    for name in ("is_suspended", "blocked_user_ids", "notify_by_mail"):
        op.drop_column("users", name)
