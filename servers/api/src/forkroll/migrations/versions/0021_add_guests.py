"""Add guests, their links and votes, and the setting that lets members invite"""

from typing import Any
from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0021"
down_revision = "0020"

TIMESTAMP = sa.DateTime(timezone=True)


def build_reference(name: str, table: str, **options: Any) -> sa.Column[UUID]:
    foreign_key = sa.ForeignKey(f"{table}.id", ondelete="CASCADE")
    return sa.Column(name, sa.Uuid(), foreign_key, nullable=False, **options)


def upgrade() -> None:
    op.add_column(
        "groups",
        sa.Column("can_members_invite", sa.Boolean(), server_default="false", nullable=False),
    )
    op.create_table(
        "guest_links",
        sa.Column("token", sa.Text(), primary_key=True),
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("meal_id", sa.Uuid(), nullable=False),
        build_reference("sharer_id", "users", index=True),
        sa.Column("language", sa.String(32), nullable=False),
        sa.Column("created_at", TIMESTAMP, server_default=sa.func.now(), nullable=False),
        sa.UniqueConstraint("meal_id", "sharer_id"),
        sa.ForeignKeyConstraint(
            ["group_id", "sharer_id"],
            ["memberships.group_id", "memberships.user_id"],
            ondelete="CASCADE",
        ),
    )
    op.create_table(
        "guests",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_reference("group_id", "groups", index=True),
        sa.Column("meal_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("created_at", TIMESTAMP, server_default=sa.func.now(), nullable=False),
        sa.Column("removed_at", TIMESTAMP),
        sa.UniqueConstraint("meal_id", "key_hash"),
    )
    op.create_table(
        "guest_votes",
        build_reference("poll_id", "polls", primary_key=True),
        build_reference("guest_id", "guests", primary_key=True, index=True),
        build_reference("restaurant_id", "restaurants", primary_key=True, index=True),
    )
