import pytest

from forkroll.plans.service import MAX_ACTIVE_PLAN_COUNT
from tests.support.clients import create_id, fetch_error, read_json
from tests.support.plans import (
    build_start_time,
    create_plan,
    list_statuses,
    post_plan,
    set_rsvp,
    set_start_time,
)


async def list_plan_events(group):
    messages = await group.list_messages(group.owner)
    return [message["systemType"] for message in messages if "planTime" in message]


async def test_organizer_is_going_and_others_have_not_answered(owner, plan_path):
    assert await list_statuses(owner, plan_path) == [("Kenji", "going"), ("Mei", None)]


async def test_retry_creates_one_plan_and_one_message(group, member):
    body = {"clientMessageId": create_id(), "startsAt": build_start_time(days=1)}

    paths = {await create_plan(group, member, **body) for _ in range(2)}

    assert len(paths) == 1
    assert await list_plan_events(group) == ["plan_created"]


async def test_edited_retry_edits_the_plan(group, member):
    body = {"clientMessageId": create_id(), "startsAt": build_start_time(days=1)}
    path = await create_plan(group, member, **body)

    await create_plan(group, member, **body, note="West exit")

    assert (await member.fetch_json(path))["note"] == "West exit"


async def test_client_message_id_of_a_text_is_refused(group, member):
    message = await group.send_text(member)

    request = post_plan(group, member, clientMessageId=message["clientMessageId"])

    assert await fetch_error(request) == (409, "conflict")


@pytest.mark.parametrize(
    "starts_at",
    [build_start_time(hours=-2), build_start_time(days=400), "0001-01-01T00:00:00+14:00"],
    ids=["past", "next year", "minimum"],
)
async def test_start_time_out_of_range_is_refused(group, member, starts_at):
    request = post_plan(group, member, startsAt=starts_at)

    assert await fetch_error(request) == (422, "plan_time_invalid")


async def test_restaurant_of_another_group_is_refused(owner, restaurant):
    request = post_plan(await owner.create_group(), owner, restaurantId=restaurant["id"])

    assert await fetch_error(request) == (404, "restaurant_not_found")


async def test_active_plans_are_limited(group, member):
    for _ in range(MAX_ACTIVE_PLAN_COUNT):
        await post_plan(group, member)

    assert await fetch_error(post_plan(group, member)) == (409, "plan_limit_reached")


async def test_move_asks_everyone_except_its_author_again(owner, member, plan_path):
    await set_rsvp(owner, plan_path, "declined")

    await member.patch(plan_path, startsAt=build_start_time(days=2))

    assert await list_statuses(owner, plan_path) == [("Kenji", "going"), ("Mei", None)]


async def test_other_restaurant_is_a_move(group, member, plan_path):
    other = await group.save_restaurant(member, "Koharu")

    await member.patch(plan_path, restaurantId=other["id"])

    assert await list_plan_events(group) == ["plan_created", "plan_moved"]


async def test_repeated_move_posts_one_message(group, member, plan_path):
    starts_at = build_start_time(days=2)

    for _ in range(2):
        await member.patch(plan_path, startsAt=starts_at)

    assert await list_plan_events(group) == ["plan_created", "plan_moved"]


async def test_note_edit_keeps_the_answers(owner, member, plan_path):
    await set_rsvp(owner, plan_path, "maybe")

    await member.patch(plan_path, note="Booked under Sato")

    assert await list_statuses(owner, plan_path) == [("Kenji", "going"), ("Mei", "maybe")]


async def test_first_restaurant_keeps_the_answers(group, owner, member, restaurant):
    path = await create_plan(group, member)
    await set_rsvp(owner, path, "maybe")

    await member.patch(path, restaurantId=restaurant["id"])

    assert await list_statuses(owner, path) == [("Kenji", "going"), ("Mei", "maybe")]
    assert await list_plan_events(group) == ["plan_created", "plan_decided"]


async def test_owner_cancels_a_plan_of_another_member(owner, plan_path):
    assert read_json(await owner.post(f"{plan_path}/cancel"))["status"] == "cancelled"


async def test_repeated_cancellation_posts_one_message(group, member, plan_path):
    for _ in range(2):
        await member.post(f"{plan_path}/cancel")

    assert await list_plan_events(group) == ["plan_created", "plan_cancelled"]


async def test_cancelled_plan_cannot_be_moved(member, plan_path):
    await member.post(f"{plan_path}/cancel")

    request = member.patch(plan_path, startsAt=build_start_time(days=2))

    assert await fetch_error(request) == (409, "plan_closed")


async def test_plan_keeps_a_removed_restaurant(group, member, restaurant, plan_path):
    await member.delete(group.build_restaurant_path(restaurant))

    assert (await member.fetch_json(plan_path))["restaurant"]["name"] == "Forno Piccolo"


async def test_plan_survives_the_deletion_of_its_organizer(owner, member, plan_path):
    await member.delete_account()

    plan = await owner.fetch_json(plan_path)
    assert (plan["organizerId"], plan["canManage"], plan["goingCount"]) == (None, True, 0)


async def test_group_with_a_plan_can_be_deleted(group, owner, plan_path):
    await owner.delete(group.path)

    assert await group.find_card(owner) is None


async def test_group_summary_lists_plans_earliest_first(group, owner, member):
    paths = [
        await create_plan(group, member, startsAt=build_start_time(days=days)) for days in (2, 1)
    ]

    plans = (await group.find_card(owner))["plans"]

    assert [f"{group.path}/plans/{plan['id']}" for plan in plans] == paths[::-1]


async def test_group_summary_omits_a_cancelled_plan(group, member, plan_path):
    await member.post(f"{plan_path}/cancel")

    assert (await group.find_card(member))["plans"] == []


async def test_group_summary_omits_an_old_plan(server, group, member, plan_path):
    await set_start_time(server, group, build_start_time(days=-4))

    assert (await group.find_card(member))["plans"] == []


async def test_feed_carries_an_answer(group, owner, member, plan_path):
    revision = (await group.find_card(member))["revision"]

    await set_rsvp(owner, plan_path, "going")

    changes = await member.fetch_json(f"{group.path}/changes", after=revision)
    assert changes["entities"]["plans"]["updated"] == [await member.fetch_json(plan_path)]
