import asyncio
from collections import Counter
from itertools import pairwise
from random import Random

from hypothesis import given
from hypothesis import strategies as st

from forkroll.picks.service import draw_restaurant
from tests.support.clients import create_id, fetch_error, fetch_response, read_error

# The 0.999 quantile of the chi-squared distribution with 8 degrees of freedom.
CHI_SQUARED_THRESHOLD = 26.12


def test_draw_is_uniform_over_the_other_candidates():
    random = Random(7)

    counts = Counter(draw_restaurant(range(10), 0, random) for _ in range(90_000))

    chi_squared = sum((counts[candidate] - 10_000) ** 2 / 10_000 for candidate in range(1, 10))
    assert chi_squared < CHI_SQUARED_THRESHOLD


@given(
    candidates=st.lists(st.integers(0, 5), min_size=1, unique=True),
    previous=st.none() | st.integers(0, 5),
    random=st.randoms(),
)
def test_draw_repeats_only_the_sole_candidate(candidates, previous, random):
    picked = draw_restaurant(candidates, previous, random)

    assert picked in candidates
    assert (picked == previous) == (candidates == [previous])


async def test_pick_is_posted_to_the_chat(group, owner, member, restaurant):
    pick = await group.pick_restaurant(member)

    assert (pick["kind"], pick["restaurant"]["id"]) == ("pick", restaurant["id"])
    assert (await group.list_messages(owner))[-1] == pick


async def test_concurrent_picks_never_repeat_in_a_row(group, owner, member):
    await group.save_restaurants(owner, 2)

    picks = await asyncio.gather(*(group.pick_restaurant(user) for user in [owner, member] * 10))

    picks.sort(key=lambda pick: pick["sequenceNumber"])
    assert all(first["restaurant"] != second["restaurant"] for first, second in pairwise(picks))


async def test_pick_stays_within_the_candidates(group, member):
    candidate_ids = (await group.save_restaurants(member, 6))[:2]

    picks = [await group.pick_restaurant(member, candidateIds=candidate_ids) for _ in range(6)]

    assert {pick["restaurant"]["id"] for pick in picks} == set(candidate_ids)


async def test_group_without_restaurants_has_no_candidates(group, member):
    assert await fetch_error(group.post_pick(member)) == (409, "no_candidates")


async def test_removed_restaurant_is_not_a_candidate(group, member, restaurant):
    await member.delete(group.build_restaurant_path(restaurant))

    assert await fetch_error(group.post_pick(member)) == (409, "no_candidates")


async def test_another_groups_restaurant_is_not_a_candidate(owner, restaurant):
    other_group = await owner.create_group()

    response = await fetch_response(other_group.post_pick(owner, candidateIds=[restaurant["id"]]))

    assert read_error(response) == (409, "no_candidates")


async def test_retry_returns_the_original_pick(group, member):
    await group.save_restaurants(member, 3)
    client_message_id = create_id()

    picks = [
        await group.pick_restaurant(member, clientMessageId=client_message_id) for _ in range(2)
    ]

    assert picks[0] == picks[1]
