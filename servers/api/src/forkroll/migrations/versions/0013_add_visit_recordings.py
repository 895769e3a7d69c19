"""Give a visit an id and its recordings, and drop the restaurant's stored name key"""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.drop_column("restaurants", "search_name")
    op.add_column(
        "visits",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
    )
    op.add_column(
        "visits",
        sa.Column(
            "recording_ids",
            sa.ARRAY(sa.Uuid()),
            server_default=sa.text("ARRAY[gen_random_uuid()]"),
            nullable=False,
        ),
    )
    op.drop_constraint(op.f("pk_visits"), "visits")
    op.create_primary_key(op.f("pk_visits"), "visits", ["id"])
    op.create_unique_constraint(
        op.f("uq_visits_restaurant_id_visited_on"), "visits", ["restaurant_id", "visited_on"]
    )


def downgrade() -> None:
    op.drop_constraint(op.f("uq_visits_restaurant_id_visited_on"), "visits")
    op.drop_column("visits", "recording_ids")
    op.drop_column("visits", "id")
    op.create_primary_key(op.f("pk_visits"), "visits", ["restaurant_id", "visited_on"])
    op.add_column("restaurants", sa.Column("search_name", sa.Text()))
    op.execute("UPDATE restaurants SET search_name = lower(name)")
    op.alter_column("restaurants", "search_name", nullable=False)
