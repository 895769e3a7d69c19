"""Add replies, reactions, mentions, muting and the chat's search index

The worker fills the index.
"""

from uuid import UUID

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0022"
down_revision = "0021"


def build_key_column(name: str, target: str) -> sa.Column[UUID]:
    return sa.Column(name, sa.Uuid(), sa.ForeignKey(target, ondelete="CASCADE"), primary_key=True)


def upgrade() -> None:
    op.add_column("memberships", sa.Column("muted_until", sa.DateTime(timezone=True)))
    op.add_column("messages", sa.Column("mentions", JSONB()))
    op.add_column("messages", sa.Column("reply_to_id", sa.Uuid()))
    op.create_index(
        "ix_messages_reply_to_id",
        "messages",
        ["reply_to_id"],
        postgresql_where=sa.text("reply_to_id IS NOT NULL"),
    )
    op.create_table(
        "message_reactions",
        build_key_column("message_id", "messages.id"),
        build_key_column("user_id", "users.id"),
        sa.Column("emoji", sa.Text(), primary_key=True),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
    )
    op.create_index("ix_message_reactions_user_id", "message_reactions", ["user_id"])
    op.create_table(
        "message_search_texts",
        build_key_column("group_id", "groups.id"),
        sa.Column("sequence_number", sa.Integer(), primary_key=True),
        sa.Column("text", sa.Text(), nullable=False),
    )
    op.create_table(
        "message_terms",
        build_key_column("group_id", "groups.id"),
        sa.Column("term", sa.Text(), primary_key=True),
        sa.Column("sequence_number", sa.Integer(), primary_key=True),
    )


def downgrade() -> None:
    op.drop_table("message_terms")
    op.drop_table("message_search_texts")
    op.drop_table("message_reactions")
    op.drop_column("messages", "reply_to_id")
    op.drop_column("messages", "mentions")
    op.drop_column("memberships", "muted_until")
