import pytest

from tests.support.clients import read_json
from tests.support.plans import build_start_time, create_plan, post_plan, set_start_time


@pytest.fixture
async def list_pending(server, group, owner):
    """Returns a function that lists the owner's unacknowledged notifications about plans."""
    await owner.register_device()

    async def list_pending():
        await server.deliver_pushes(owner)
        notifications = await owner.fetch_json("/notifications")
        return [item for item in notifications if item["channel"] == "plans"]

    return list_pending


async def test_notification_opens_the_plan(list_pending, plan_path):
    [notification] = await list_pending()

    assert notification["target"] == "plan"
    assert plan_path.endswith(notification["planId"])


async def test_other_activity_does_not_replace_it(list_pending, group, member, plan_path):
    before = await list_pending()

    await group.pick_restaurant(member)
    await group.send_text(member)

    assert await list_pending() == before != []


async def test_another_plan_does_not_replace_it(list_pending, group, member, plan_path):
    await post_plan(group, member)

    assert len(await list_pending()) == 2


async def test_move_replaces_it(list_pending, member, plan_path):
    await list_pending()

    await member.patch(plan_path, startsAt=build_start_time(days=2))

    [notification] = await list_pending()
    assert notification["body"].startswith("Kenji moved the plan")


async def test_toggle_silences_it(list_pending, owner, plan_path):
    await owner.patch("/account", notifyPlans=False)

    assert await list_pending() == []


async def test_result_of_a_poll_for_a_plan_uses_its_channel(list_pending, group, member):
    plan = read_json(await post_plan(group, member))
    option_ids = await group.save_restaurants(member, 2)
    message = read_json(await group.post_poll(member, option_ids, planId=plan["id"]))

    await member.post(f"{group.path}/polls/{message['pollId']}/close")

    [notification] = await list_pending()
    assert notification["body"].startswith("The vote is in")


@pytest.mark.parametrize(
    ("language", "expected_time"),
    [("en", "Thu, Jan 15, 7:30 PM"), ("zh", "1月15日周四 19:30"), ("ja", "1月15日(木) 19:30")],
)
async def test_text_has_the_time_of_the_city(
    server, list_pending, group, owner, member, plan_path, language, expected_time
):
    await owner.patch("/account", language=language)
    await set_start_time(server, group, "2026-01-15T10:30:00Z")

    await member.post(f"{plan_path}/cancel")

    [notification] = await list_pending()
    assert expected_time in " ".join(notification["body"].split())


@pytest.mark.parametrize(("is_attendee", "expected_count"), [(True, 1), (False, 0)])
async def test_only_an_attendee_is_invited_to_rate(
    list_pending, group, owner, member, restaurant, is_attendee, expected_count
):
    path = await create_plan(
        group, owner, restaurantId=restaurant["id"], startsAt=build_start_time()
    )

    await member.put(f"{path}/outcome", isVisited=True, memberIds=[owner.id] if is_attendee else [])

    bodies = [notification["body"] for notification in await list_pending()]
    assert bodies == ["How was Forno Piccolo? Rate it for the group."] * expected_count
