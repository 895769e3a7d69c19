"""Add each place's landmark and Latin readings, which the next import fills"""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.add_column("places", sa.Column("landmark", sa.Text(), nullable=True))
    op.add_column("places", sa.Column("landmark_en", sa.Text(), nullable=True))
    op.add_column(
        "places", sa.Column("search_readings", sa.Text(), server_default="", nullable=False)
    )
    # Link matching looks places up by name.
    op.drop_index(op.f("ix_places_lat_lng"), "places")


def downgrade() -> None:
    op.create_index(op.f("ix_places_lat_lng"), "places", ["lat", "lng"])
    for name in ("search_readings", "landmark_en", "landmark"):
        op.drop_column("places", name)
