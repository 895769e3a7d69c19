"""Add opening hours, contact details and diets to the catalog"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    for name in ("hours", "phone", "website"):
        op.add_column("places", sa.Column(name, sa.Text(), nullable=True))
    op.add_column("places", sa.Column("diets", sa.ARRAY(sa.Text()), nullable=True))


def downgrade() -> None:
    for name in ("hours", "phone", "website", "diets"):
        op.drop_column("places", name)
