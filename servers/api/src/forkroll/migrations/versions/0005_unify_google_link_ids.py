"""Store the cid in place of a Google feature id, so that every form of a link has one id"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

SELECT_RESTAURANTS = sa.text("""
    SELECT id, link_id FROM restaurants
    WHERE link_id ~* :pattern ORDER BY removed_at NULLS FIRST, created_at
""").bindparams(pattern="^google:0x[0-9a-f]{1,16}:0x(?!0+$)[0-9a-f]{1,16}$")
# A group that saved both forms keeps both restaurants, whose place ids must differ.
UPDATE_PLACE_ID = sa.text("""
    UPDATE restaurants SET place_id = :place_id
    WHERE id = :id AND place_id = 'link:' || link_id AND NOT EXISTS (
        SELECT FROM restaurants AS other
        WHERE other.group_id = restaurants.group_id AND other.place_id = :place_id
    )
""")
UPDATE_LINK_ID = sa.text("UPDATE restaurants SET link_id = :link_id WHERE id = :id")


def upgrade() -> None:
    connection = op.get_bind()
    for restaurant_id, old_link_id in connection.execute(SELECT_RESTAURANTS).all():
        link_id = f"google:{int(old_link_id.rpartition(':')[2], 16)}"
        connection.execute(UPDATE_PLACE_ID, {"id": restaurant_id, "place_id": f"link:{link_id}"})
        connection.execute(UPDATE_LINK_ID, {"id": restaurant_id, "link_id": link_id})


def downgrade() -> None:
    """A cid is a valid identifier in the earlier schema too."""
