"""Add each city's time zone"""

import sqlalchemy as sa
from alembic import op

from forkroll.cities.table import load_cities

revision = "0004"
down_revision = "0003"

UPDATE_TIME_ZONES = sa.text("""
    UPDATE cities SET time_zone = bundled.time_zone
    FROM unnest(CAST(:ids AS uuid[]), CAST(:time_zones AS text[])) AS bundled (id, time_zone)
    WHERE cities.id = bundled.id
""")


def upgrade() -> None:
    op.add_column("cities", sa.Column("time_zone", sa.Text(), nullable=True))
    cities = load_cities()
    op.get_bind().execute(
        UPDATE_TIME_ZONES,
        {"ids": [city.id for city in cities], "time_zones": [city.time_zone for city in cities]},
    )
    op.alter_column("cities", "time_zone", nullable=False)


def downgrade() -> None:
    op.drop_column("cities", "time_zone")
