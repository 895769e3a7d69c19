"""Correct the cities' names, translate their regions, and add a city to each territory"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import insert

from forkroll.cities.table import load_cities

revision = "0010"
down_revision = "0009"

REGION_COLUMNS = ("region_zh", "region_ja")


def upgrade() -> None:
    for name in REGION_COLUMNS:
        op.add_column("cities", sa.Column(name, sa.Text(), nullable=True))
    cities = sa.Table("cities", sa.MetaData(), autoload_with=op.get_bind())
    statement = insert(cities)
    op.get_bind().execute(
        statement.on_conflict_do_update(index_elements=["id"], set_=dict(statement.excluded)),
        [
            {column.name: getattr(city, column.name) for column in cities.c}
            for city in load_cities()
        ],
    )
    for name in REGION_COLUMNS:
        op.alter_column("cities", name, nullable=False)


def downgrade() -> None:
    for name in REGION_COLUMNS:
        op.drop_column("cities", name)
