"""Add saved filters and routines"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0023"
down_revision = "0022"

TIMESTAMP = sa.DateTime(timezone=True)


def create_group_table(name: str, *columns: sa.schema.SchemaItem) -> None:
    group_key = sa.ForeignKey("groups.id", ondelete="CASCADE")
    op.create_table(
        name,
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("group_id", sa.Uuid(), group_key, nullable=False, index=True),
        sa.Column("name", sa.Text(), nullable=False),
        *columns,
        sa.Column("created_at", TIMESTAMP, server_default=sa.func.now(), nullable=False),
    )


def upgrade() -> None:
    create_group_table("saved_filters", sa.Column("criteria", postgresql.JSONB(), nullable=False))
    filter_key = sa.ForeignKey("saved_filters.id", deferrable=True, initially="DEFERRED")
    create_group_table(
        "routines",
        sa.Column(
            "creator_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True
        ),
        sa.Column("action", sa.String(32), nullable=False),
        sa.Column("filter_id", sa.Uuid(), filter_key, index=True),
        sa.Column("weekdays", sa.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("minute_of_day", sa.SmallInteger(), nullable=False),
        sa.Column("lead_minutes", sa.SmallInteger(), nullable=False),
        sa.Column("skipped_dates", sa.ARRAY(sa.Date()), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("next_run_at", TIMESTAMP, index=True),
        sa.Column("last_run_on", sa.Date()),
        sa.Column("last_plan_id", sa.Uuid()),
        sa.Column("last_poll_id", sa.Uuid()),
        sa.Column("turnout_check_at", TIMESTAMP, index=True),
        sa.Column("idle_run_count", sa.SmallInteger(), nullable=False),
    )
    op.add_column("messages", sa.Column("routine_name", sa.Text()))


def downgrade() -> None:
    op.drop_column("messages", "routine_name")
    op.drop_table("routines")
    op.drop_table("saved_filters")
