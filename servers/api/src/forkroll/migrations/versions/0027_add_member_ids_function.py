"""Add the function that lets one statement lock a group and then read its members"""

from alembic import op

revision = "0027"
down_revision = "0026"


def upgrade() -> None:
    # PostgreSQL gives a volatile function's query a new snapshot. PL/pgSQL caches the query's plan.
    op.execute("""
        CREATE FUNCTION list_member_ids(uuid) RETURNS uuid[] LANGUAGE plpgsql VOLATILE AS $$
        BEGIN
            RETURN ARRAY(SELECT user_id FROM memberships WHERE group_id = $1);
        END $$
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION list_member_ids")
