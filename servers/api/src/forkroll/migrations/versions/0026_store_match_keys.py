"""Store the keys that select each restaurant as a candidate duplicate"""

import sqlalchemy as sa
from alembic import op

from forkroll.restaurants.identity.comparison import PlaceDescription
from forkroll.restaurants.identity.match_keys import list_own_keys

revision = "0026"
down_revision = "0025"

SELECT_RESTAURANTS = sa.text("""
    SELECT id, place_id, link_id, name, name_en, name_zh, name_ja, branch, address, lat, lng
    FROM restaurants
""")
UPDATE_KEYS = sa.text("UPDATE restaurants SET match_keys = :match_keys WHERE id = :id")


def upgrade() -> None:
    op.add_column("restaurants", sa.Column("match_keys", sa.ARRAY(sa.Text()), nullable=True))
    connection = op.get_bind()
    updates = [
        {"id": row.id, "match_keys": list_own_keys(PlaceDescription.from_attributes(row))}
        for row in connection.execute(SELECT_RESTAURANTS)
    ]
    if updates:
        connection.execute(UPDATE_KEYS, updates)
    op.alter_column("restaurants", "match_keys", nullable=False)


def downgrade() -> None:
    op.drop_column("restaurants", "match_keys")
