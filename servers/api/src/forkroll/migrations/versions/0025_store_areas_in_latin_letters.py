"""Store each restaurant's area in Latin letters"""

import sqlalchemy as sa
from alembic import op

from forkroll.places.romanization import romanize_area_at

revision = "0025"
down_revision = "0024"

SELECT_AREAS = sa.text("SELECT id, area, lat, lng, city_id FROM restaurants WHERE area IS NOT NULL")
UPDATE_AREA = sa.text("UPDATE restaurants SET area_en = :area_en WHERE id = :id")


def upgrade() -> None:
    op.add_column("restaurants", sa.Column("area_en", sa.Text(), nullable=True))
    connection = op.get_bind()
    updates = [
        {"id": row.id, "area_en": area_en}
        for row in connection.execute(SELECT_AREAS)
        if (area_en := romanize_area_at(row.area, row.lat, row.lng, row.city_id))
    ]
    if updates:
        connection.execute(UPDATE_AREA, updates)


def downgrade() -> None:
    op.drop_column("restaurants", "area_en")
