"""The tally of a poll that closed before tallies were stored."""

from uuid import uuid4

import psycopg
import pytest

from dev.database import create_scratch_database
from forkroll.migrations import upgrade_database
from forkroll.polls.tally import Tally

INSERT_USER = """
    INSERT INTO users (id, email, password_hash, is_verified, display_name, language,
        notify_activity, notify_requests, notify_messages, auto_city)
    VALUES (%(id)s, %(id)s::text, '', true, 'Mei', 'system', true, true, true, true)
"""
INSERT_GROUP = """
    INSERT INTO groups (id, name, search_name, city_id, owner_id, invite_code, is_searchable)
    SELECT %s, 'Lunch', 'lunch', id, %s, %s, true FROM cities LIMIT 1
"""
INSERT_RESTAURANT = """
    INSERT INTO restaurants (id, group_id, city_id, place_id, name, search_name, tags, removed_at)
    SELECT %(id)s, id, city_id, %(id)s::text, 'Koharu', 'koharu', '{}', now() + %(offset)s::interval
    FROM groups WHERE id = %(group_id)s
"""
INSERT_POLL = """
    INSERT INTO polls (id, group_id, restaurant_ids, closes_at, closed_at, winner_id)
    VALUES (%s, %s, %s, now(), now(), %s)
"""
INSERT_MESSAGE = """
    INSERT INTO messages (id, group_id, sequence_number, created_at, kind, system_type, poll_id,
        pick_decision, has_map_link, is_deleted)
    VALUES (gen_random_uuid(), %s, %s, clock_timestamp(), %s, %s, %s, %s, false, false)
"""
# The arguments of `insert_poll`. The first option has won, unless `decision` is None.
POLLS = {
    "unchanged": {"decision": "most_votes", "vote_counts": [2, 1]},
    "leader restored": {"decision": "most_votes", "vote_counts": [1, 2]},
    "voter deleted": {"decision": "most_votes", "vote_counts": [0, 1], "has_deleted_member": True},
    "tie, voter deleted": {
        "decision": "tie_break",
        "vote_counts": [0, 1],
        "has_deleted_member": True,
    },
    "removed later": {"decision": "most_votes", "vote_counts": [2, 1], "removal_offset": "1 day"},
    "removed earlier": {
        "decision": "most_votes",
        "vote_counts": [2, 1],
        "removal_offset": "-1 day",
    },
    "rival restored": {"decision": "last_option", "vote_counts": [1, 0]},
    "favorite restored": {"decision": "no_votes", "vote_counts": [0, 2, 0]},
    "cancelled": {"decision": None, "vote_counts": [1, 0]},
}


def insert_poll(connection, decision, vote_counts, has_deleted_member=False, removal_offset=None):
    """`removal_offset` is the time from the closing to the removal of the last option."""
    group_id, poll_id, user_ids = uuid4(), uuid4(), [uuid4(), uuid4()]
    option_ids = [uuid4() for _ in vote_counts]
    for user_id in user_ids:
        connection.execute(INSERT_USER, {"id": user_id})
    connection.execute(INSERT_GROUP, [group_id, user_ids[0], group_id.hex[:8]])
    connection.execute(INSERT_POLL, [poll_id, group_id, option_ids, decision and option_ids[0]])
    for option_id, vote_count in zip(option_ids, vote_counts, strict=True):
        offset = removal_offset if option_id == option_ids[-1] else None
        values = {"id": option_id, "group_id": group_id, "offset": offset}
        connection.execute(INSERT_RESTAURANT, values)
        for user_id in user_ids[:vote_count]:
            connection.execute(
                "INSERT INTO poll_votes (poll_id, user_id, restaurant_id) VALUES (%s, %s, %s)",
                [poll_id, user_id, option_id],
            )
    if decision:
        connection.execute(INSERT_MESSAGE, [group_id, 1, "pick", None, poll_id, decision])
    if has_deleted_member:
        connection.execute(INSERT_MESSAGE, [group_id, 2, "system", "member_joined", None, None])
    return poll_id


@pytest.fixture(scope="module")
def upgraded_polls():
    """Maps each name in `POLLS` to its stored tally and its decision."""
    with (
        create_scratch_database(revision="0003") as settings,
        psycopg.connect(settings.database_url, autocommit=True) as connection,
    ):
        names = {insert_poll(connection, **options): name for name, options in POLLS.items()}
        upgrade_database(settings.database_url)
        rows = connection.execute(
            "SELECT polls.id, final_tally, pick_decision"
            " FROM polls LEFT JOIN messages ON poll_id = polls.id"
        )
        return {
            names[poll_id]: (Tally.model_validate(tally), decision)
            for poll_id, tally, decision in rows
        }


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("unchanged", [2, 1]),
        ("leader restored", [1, "removed"]),
        ("voter deleted", [2, 1]),
        ("tie, voter deleted", [1, 1]),
        ("removed later", [2, 1]),
        ("removed earlier", [2, "removed"]),
        ("rival restored", [1, "removed"]),
        ("favorite restored", [0, "removed", 0]),
        ("cancelled", ["removed", "removed"]),
    ],
)
def test_tally_agrees_with_the_posted_result(upgraded_polls, name, expected):
    tally, _ = upgraded_polls[name]

    assert ["removed" if item.is_removed else item.vote_count for item in tally.options] == expected


def test_turnout_covers_the_winners_votes(upgraded_polls):
    tally, _ = upgraded_polls["voter deleted"]

    assert tally.voter_count == 2


def test_poll_with_voters_no_longer_says_that_nobody_voted(upgraded_polls):
    _, decision = upgraded_polls["favorite restored"]

    assert decision == "favorites_excluded"
