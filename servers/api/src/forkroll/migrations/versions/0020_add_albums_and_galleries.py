"""Add albums, restaurant galleries and photo placeholders"""

import sqlalchemy as sa
from alembic import op

revision = "0020"
down_revision = "0019"

TABLES_BY_COLUMN = {"message_id": "messages", "restaurant_id": "restaurants", "visit_id": "visits"}


def upgrade() -> None:
    op.add_column("photos", sa.Column("blurhash", sa.Text()))
    op.add_column("photos", sa.Column("caption", sa.Text()))
    op.add_column(
        "photos",
        sa.Column(
            "created_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
    )
    op.add_column(
        "photos", sa.Column("is_cover", sa.Boolean(), server_default="false", nullable=False)
    )
    for column, table in TABLES_BY_COLUMN.items():
        foreign_key = sa.ForeignKey(f"{table}.id", ondelete="SET NULL")
        op.add_column("photos", sa.Column(column, sa.Uuid(), foreign_key, index=True))
    op.create_index(
        "ix_photos_without_thumbnail", "photos", ["created_at"], postgresql_where="blurhash IS NULL"
    )
    op.execute(
        "UPDATE photos SET message_id = messages.id, created_at = messages.created_at "
        "FROM messages WHERE (messages.photo ->> 'photoKey')::uuid = photos.key"
    )
    op.alter_column("messages", "photo", new_column_name="photos")
    op.execute("UPDATE messages SET photos = jsonb_build_array(photos) WHERE photos IS NOT NULL")


def downgrade() -> None:
    """A message keeps its first photo."""
    op.execute("UPDATE messages SET photos = photos -> 0 WHERE photos IS NOT NULL")
    op.alter_column("messages", "photos", new_column_name="photo")
    for column in ("blurhash", "caption", "created_at", "is_cover", *TABLES_BY_COLUMN):
        op.drop_column("photos", column)
