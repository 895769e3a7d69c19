"""Add the change feed"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.add_column(
        "groups", sa.Column("revision", sa.BigInteger(), server_default="0", nullable=False)
    )
    op.create_table(
        "changes",
        sa.Column("group_id", sa.Uuid(), nullable=False),
        sa.Column("entity_type", sa.String(32), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["group_id"], ["groups.id"], name=op.f("fk_changes_group_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("group_id", "entity_type", "entity_id", name=op.f("pk_changes")),
    )
    op.create_index(op.f("ix_changes_group_id_revision"), "changes", ["group_id", "revision"])


def downgrade() -> None:
    op.drop_table("changes")
    op.drop_column("groups", "revision")
