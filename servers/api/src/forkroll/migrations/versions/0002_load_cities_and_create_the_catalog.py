"""Load the cities and create the place catalog"""

from dataclasses import asdict

import sqlalchemy as sa
from alembic import op

from forkroll.cities.table import load_cities

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    cities = sa.Table("cities", sa.MetaData(), autoload_with=op.get_bind())
    op.bulk_insert(cities, [asdict(city) for city in load_cities()])
    op.create_table(
        "places",
        sa.Column("row_id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("place_id", sa.Text(), nullable=False),
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=True),
        sa.Column("name_zh", sa.Text(), nullable=True),
        sa.Column("name_ja", sa.Text(), nullable=True),
        sa.Column("branch", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("area", sa.Text(), nullable=True),
        sa.Column("cuisine", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("search_names", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_places_city_id")),
        sa.PrimaryKeyConstraint("row_id", name=op.f("pk_places")),
        sa.UniqueConstraint("place_id", name=op.f("uq_places_place_id")),
    )
    op.create_index(op.f("ix_places_lat_lng"), "places", ["lat", "lng"])
    op.create_table(
        "place_terms",
        sa.Column("city_id", sa.Uuid(), nullable=False),
        sa.Column("term", sa.Text(collation="C"), nullable=False),
        sa.Column("place_row_id", sa.BigInteger(), nullable=False),
        sa.Column("signature", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["place_row_id"],
            ["places.row_id"],
            name=op.f("fk_place_terms_place_row_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "city_id",
            "term",
            "place_row_id",
            name=op.f("pk_place_terms"),
            postgresql_include=["signature"],
        ),
    )
    op.create_index(op.f("ix_place_terms_place_row_id"), "place_terms", ["place_row_id"])


def downgrade() -> None:
    op.drop_table("place_terms")
    op.drop_table("places")
    op.execute("DELETE FROM cities")
