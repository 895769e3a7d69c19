from datetime import UTC, date, datetime, timedelta

import pytest

from forkroll.restaurants.visits.history import PAGE_SIZE
from tests.support.clients import fetch_error
from tests.support.photos import list_keys, upload_photos
from tests.support.plans import build_start_time, create_plan, set_start_time

DAY = "2024-05-01"
RECENT_DAY = datetime.now(UTC).date() - timedelta(days=1)


@pytest.fixture
def path(group, restaurant):
    return group.build_restaurant_path(restaurant)


async def record_visit(user, path, day=DAY, attendees=()):
    await user.put(f"{path}/visits/{day}")
    await user.patch(f"{path}/visits/{day}/attendees", addedIds=[other.id for other in attendees])


async def fetch_history(group, user=None, **parameters):
    return await (user or group.owner).fetch_json(f"{group.path}/history", **parameters)


async def list_values(group, name, user=None):
    return [visit[name] for visit in (await fetch_history(group, user))["visits"]]


async def list_attendee_ids(group):
    [attendees] = await list_values(group, "attendees")
    return {attendee["id"] for attendee in attendees}


async def test_history_of_a_new_group_is_empty(group):
    assert await fetch_history(group) == {
        "visits": [],
        "nextBefore": None,
        "visitCount": 0,
        "restaurantCount": 0,
    }


async def test_visits_on_any_past_day_are_listed_newest_first(group, owner, path):
    for day in ["2019-12-31", DAY, "1999-01-01"]:
        await record_visit(owner, path, day)

    assert await list_values(group, "visitedOn") == [DAY, "2019-12-31", "1999-01-01"]


async def test_history_leaves_out_other_groups(owner, path):
    await record_visit(owner, path)

    assert (await fetch_history(await owner.create_group("Office Lunch")))["visits"] == []


async def test_pages_list_every_visit_once_when_a_day_crosses_the_page_size(group, owner):
    day_count = PAGE_SIZE // 3 + 2
    for restaurant_id in await group.save_restaurants(owner, 3):
        for days_ago in range(day_count):
            day = date(2024, 5, 1) - timedelta(days_ago)
            await owner.put(f"{group.path}/restaurants/{restaurant_id}/visits/{day}")

    first = await fetch_history(group)
    second = await fetch_history(group, before=first["nextBefore"])

    ids = [visit["id"] for visit in first["visits"] + second["visits"]]
    assert len(ids) == len(set(ids)) == 3 * day_count
    assert second["nextBefore"] is None


async def test_totals_cover_every_page(group, owner, path):
    await record_visit(owner, path, DAY)
    await record_visit(owner, path, "2024-06-01")

    history = await fetch_history(group, before="2024-06-01")

    assert (len(history["visits"]), history["visitCount"], history["restaurantCount"]) == (1, 2, 1)


async def test_visit_stays_when_its_restaurant_is_removed(group, member, path):
    await record_visit(member, path)

    await member.delete(path)

    assert await list_values(group, "visitedOn") == [DAY]


async def test_visit_has_only_its_own_photos(group, owner, path):
    await record_visit(owner, path, "2024-06-01")
    await record_visit(owner, path, DAY)
    visit_key, other_key = await upload_photos(group, owner, 2)
    await owner.post(f"{path}/photos", photoKeys=[visit_key], visitedOn=DAY)
    await owner.post(f"{path}/photos", photoKeys=[other_key])

    assert [list_keys(photos) for photos in await list_values(group, "photos")] == [[], [visit_key]]


async def test_visit_of_a_plan_has_its_choice_method(server, group, owner, restaurant):
    plan_path = await create_plan(group, owner, restaurantId=restaurant["id"])
    await set_start_time(server, group, build_start_time(hours=-3))

    await owner.put(f"{plan_path}/outcome", isVisited=True)

    assert await list_values(group, "choiceMethod") == ["manual"]


async def test_second_recording_keeps_the_choice_method(group, owner, path):
    await owner.put(f"{path}/visits/{DAY}?choiceMethod=dice")

    await owner.put(f"{path}/visits/{DAY}")

    assert await list_values(group, "choiceMethod") == ["dice"]


async def test_non_member_does_not_become_an_attendee(group, owner, non_member, path):
    await record_visit(owner, path, attendees=[owner, non_member])

    assert await list_attendee_ids(group) == {owner.id}


async def test_attendee_edit_keeps_a_concurrent_edit(group, owner, member, path):
    await record_visit(owner, path, attendees=[owner])
    await member.patch(f"{path}/visits/{DAY}/attendees", addedIds=[member.id], guestCount=2)

    await owner.patch(f"{path}/visits/{DAY}/attendees", removedIds=[owner.id])

    assert await list_attendee_ids(group) == {member.id}
    assert await list_values(group, "guestCount") == [2]


async def test_repeated_attendee_edit_changes_nothing(group, owner, path):
    await record_visit(owner, path)

    for _ in range(2):
        await owner.patch(f"{path}/visits/{DAY}/attendees", addedIds=[owner.id], guestCount=2)

    assert await list_values(group, "guestCount") == [2]


async def test_attendee_edit_of_a_deleted_visit_is_refused(owner, path):
    request = owner.patch(f"{path}/visits/{DAY}/attendees", addedIds=[owner.id])

    assert await fetch_error(request) == (404, "visit_not_found")


async def test_only_an_attendee_is_invited_to_rate(group, owner, member, path):
    await record_visit(owner, path, attendees=[member])

    assert await list_values(group, "isRatingInvited", member) == [True]
    assert await list_values(group, "isRatingInvited", owner) == [False]


async def test_recent_visit_without_attendees_invites_every_member(group, owner, member, path):
    await record_visit(owner, path, RECENT_DAY)

    assert await list_values(group, "isRatingInvited", member) == [True]


async def test_recent_visit_with_other_attendees_invites_no_rating(group, owner, member, path):
    await record_visit(owner, path, RECENT_DAY, attendees=[owner])

    assert await list_values(group, "isRatingInvited", member) == [False]


async def test_only_the_latest_attended_visit_invites_a_rating(group, owner, path):
    await record_visit(owner, path, "2024-07-01")
    await record_visit(owner, path, "2024-06-01", attendees=[owner])
    await record_visit(owner, path, DAY, attendees=[owner])

    assert await list_values(group, "isRatingInvited") == [False, True, False]


async def test_review_ends_the_invitation_to_rate(group, owner, path):
    await record_visit(owner, path, attendees=[owner])

    await owner.put(f"{path}/review", rating=4)

    assert await list_values(group, "isRatingInvited") == [False]


async def test_history_does_not_reveal_that_another_attendee_has_rated(group, owner, member, path):
    await record_visit(owner, path, attendees=[owner, member])
    history = await fetch_history(group, owner)

    await member.put(f"{path}/review", rating=1)

    assert await fetch_history(group, owner) == history
