"""Add plans, their RSVPs and notifications, and who came to a visit"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0018"
down_revision = "0017"

TIMESTAMP = sa.DateTime(timezone=True)
OLD_NOTIFICATION_KEY = "uq_device_notifications_device_token_group_id_channel"


def upgrade() -> None:
    op.create_table(
        "plans",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "group_id", sa.Uuid(), sa.ForeignKey("groups.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column(
            "organizer_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("starts_at", TIMESTAMP, nullable=False),
        sa.Column(
            "restaurant_id",
            sa.Uuid(),
            sa.ForeignKey("restaurants.id", ondelete="SET NULL"),
            index=True,
        ),
        sa.Column("choice_method", sa.String(32)),
        sa.Column("poll_id", sa.Uuid()),
        sa.Column("note", sa.Text()),
        sa.Column("move_count", sa.Integer(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("updated_at", TIMESTAMP, server_default=sa.func.now(), nullable=False),
        sa.Column(
            "visit_id", sa.Uuid(), sa.ForeignKey("visits.id", ondelete="SET NULL"), index=True
        ),
        sa.Index("ix_plans_group_id_starts_at", "group_id", "starts_at"),
    )
    op.create_table(
        "rsvps",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "plan_id", sa.Uuid(), sa.ForeignKey("plans.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), index=True),
        sa.Column("guest_name", sa.Text()),
        sa.Column("status", sa.String(32)),
        sa.Column("companion_count", sa.SmallInteger(), nullable=False),
        sa.Column("created_at", TIMESTAMP, server_default=sa.func.now(), nullable=False),
        sa.UniqueConstraint("plan_id", "user_id"),
        sa.CheckConstraint("(user_id IS NULL) <> (guest_name IS NULL)", name="member_or_guest"),
    )
    op.create_table(
        "visit_attendees",
        sa.Column(
            "visit_id", sa.Uuid(), sa.ForeignKey("visits.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            primary_key=True,
            index=True,
        ),
    )
    op.add_column("visits", sa.Column("choice_method", sa.String(32)))
    op.add_column(
        "visits", sa.Column("guest_count", sa.Integer(), server_default="0", nullable=False)
    )
    op.add_column("messages", sa.Column("plan_id", sa.Uuid()))
    op.add_column("messages", sa.Column("plan_time", postgresql.JSONB(none_as_null=True)))
    op.add_column(
        "users", sa.Column("notify_plans", sa.Boolean(), server_default="true", nullable=False)
    )
    op.add_column("queued_notifications", sa.Column("plan_id", sa.Uuid()))
    op.add_column("device_notifications", sa.Column("plan_id", sa.Uuid()))
    op.drop_constraint(op.f(OLD_NOTIFICATION_KEY), "device_notifications")
    op.create_index(
        "ix_device_notifications_replacement",
        "device_notifications",
        ["device_token", "channel", sa.text("coalesce(plan_id, group_id)")],
        unique=True,
    )


def downgrade() -> None:
    op.drop_index("ix_device_notifications_replacement")
    for table in ("queued_notifications", "device_notifications"):
        op.execute(f"DELETE FROM {table} WHERE channel = 'plans'")
        op.drop_column(table, "plan_id")
    op.create_unique_constraint(
        op.f(OLD_NOTIFICATION_KEY), "device_notifications", ["device_token", "group_id", "channel"]
    )
    op.drop_column("users", "notify_plans")
    op.drop_column("messages", "plan_time")
    op.drop_column("messages", "plan_id")
    op.drop_column("visits", "guest_count")
    op.drop_column("visits", "choice_method")
    for table in ("visit_attendees", "rsvps", "plans"):
        op.drop_table(table)
