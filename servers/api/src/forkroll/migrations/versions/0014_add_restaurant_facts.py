"""Add a price band, hours, contact details, diets and a tip to saved restaurants"""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"

TEXT_COLUMNS = ("hours", "phone", "website", "tip")


def upgrade() -> None:
    for name in TEXT_COLUMNS:
        op.add_column("restaurants", sa.Column(name, sa.Text(), nullable=True))
    op.add_column("restaurants", sa.Column("price_band", sa.SmallInteger(), nullable=True))
    op.add_column("restaurants", sa.Column("diets", sa.ARRAY(sa.Text()), nullable=True))
    op.add_column(
        "restaurants",
        sa.Column("edited_facts", sa.ARRAY(sa.Text()), server_default="{}", nullable=False),
    )


def downgrade() -> None:
    for name in (*TEXT_COLUMNS, "price_band", "diets", "edited_facts"):
        op.drop_column("restaurants", name)
