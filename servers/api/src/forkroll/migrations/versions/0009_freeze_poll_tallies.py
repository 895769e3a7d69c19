"""Store the tally of each closed poll, and the deadline that a countdown replaces"""

import json
from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0009"
down_revision = "0008"

# A deleted account leaves null in the message about its joining, or about its transfer of the
# group that it created.
SELECT_CLOSED_POLLS = sa.text("""
    SELECT polls.id, winner_id::text, result.pick_decision,
        (SELECT count(DISTINCT user_id) FROM poll_votes WHERE poll_id = polls.id) AS voter_count,
        polls.group_id IN (
            SELECT group_id FROM messages
            WHERE (system_type = 'member_joined' AND subject_id IS NULL)
                OR (system_type = 'owner_changed' AND sender_id IS NULL)
        ) AS has_deleted_member,
        (
            SELECT jsonb_agg(jsonb_build_object(
                'restaurant_id', restaurants.id,
                'vote_count', (
                    SELECT count(*) FROM poll_votes
                    WHERE poll_id = polls.id AND restaurant_id = restaurants.id
                ),
                'is_vetoed', EXISTS (
                    SELECT FROM poll_vetoes
                    WHERE poll_id = polls.id AND restaurant_id = restaurants.id
                ),
                'is_removed', coalesce(removed_at <= closed_at, false)
            ) ORDER BY array_position(restaurant_ids, restaurants.id))
            FROM restaurants WHERE restaurants.id = ANY (restaurant_ids)
        ) AS options
    FROM polls LEFT JOIN messages AS result ON result.poll_id = polls.id AND result.kind = 'pick'
    WHERE closed_at IS NOT NULL
""")
UPDATE_TALLY = sa.text("UPDATE polls SET final_tally = CAST(:tally AS jsonb) WHERE id = :id")
UPDATE_DECISIONS = """
    UPDATE messages SET pick_decision = 'favorites_excluded'
    WHERE pick_decision = 'no_votes' AND poll_id IN (SELECT poll_id FROM poll_votes)
"""


def reconstruct_tally(poll: sa.Row[Any]) -> dict[str, Any]:
    """Makes the smallest change to the current counts that agrees with the posted result.

    They disagree if a removed option was restored, or if a voter's account was deleted.
    """
    winner = next((item for item in poll.options if item["restaurant_id"] == poll.winner_id), None)
    rivals = [
        item
        for item in poll.options
        if item is not winner and not item["is_vetoed"] and not item["is_removed"]
    ]
    if winner is None or poll.pick_decision == "last_option":
        removed_rivals = rivals
    elif poll.pick_decision == "no_votes":
        removed_rivals = [rival for rival in rivals if rival["vote_count"] > 0]
    else:
        min_lead = 1 if poll.pick_decision == "most_votes" else 0
        if poll.has_deleted_member:
            winner["vote_count"] = max(
                1, winner["vote_count"], *(rival["vote_count"] + min_lead for rival in rivals)
            )
        removed_rivals = [
            rival for rival in rivals if rival["vote_count"] + min_lead > winner["vote_count"]
        ]
    for rival in removed_rivals:
        rival["is_removed"] = True
    voter_count = max(poll.voter_count, *(item["vote_count"] for item in poll.options))
    return {"options": poll.options, "voter_count": voter_count}


def upgrade() -> None:
    op.add_column("polls", sa.Column("original_closes_at", sa.DateTime(timezone=True)))
    op.add_column("polls", sa.Column("final_tally", JSONB(none_as_null=True)))
    connection = op.get_bind()
    for poll in connection.execute(SELECT_CLOSED_POLLS).all():
        tally = json.dumps(reconstruct_tally(poll))
        connection.execute(UPDATE_TALLY, {"id": poll.id, "tally": tally})
    op.execute(UPDATE_DECISIONS)


def downgrade() -> None:
    op.execute(
        "UPDATE messages SET pick_decision = 'no_votes' WHERE pick_decision = 'favorites_excluded'"
    )
    op.drop_column("polls", "final_tally")
    op.drop_column("polls", "original_closes_at")
