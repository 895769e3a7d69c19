from tests.support.clients import fetch_error, fetch_status, read_json
from tests.support.plans import build_start_time, list_statuses, set_rsvp


async def insert_guest(server, plan_path):
    await server.execute_sql(
        """INSERT INTO rsvps (id, plan_id, guest_name, status, companion_count)
        VALUES (gen_random_uuid(), :plan_id, 'Tom', 'going', 1)""",
        plan_id=plan_path.rpartition("/")[2],
    )


async def test_headcount_includes_companions(owner, plan_path):
    plan = read_json(await set_rsvp(owner, plan_path, "going", companionCount=2))

    assert (plan["goingCount"], plan["maybeCount"]) == (4, 0)


async def test_headcount_omits_the_companions_of_a_declined_answer(owner, plan_path):
    await set_rsvp(owner, plan_path, "going", companionCount=2)

    assert read_json(await set_rsvp(owner, plan_path, "declined"))["goingCount"] == 1


async def test_other_status_keeps_the_companions(owner, plan_path):
    await set_rsvp(owner, plan_path, "going", companionCount=2)

    assert read_json(await set_rsvp(owner, plan_path, "maybe"))["maybeCount"] == 3


async def test_companions_are_limited(owner, plan_path):
    assert await fetch_status(set_rsvp(owner, plan_path, "going", companionCount=10)) == 422


async def test_headcount_includes_a_guest(server, owner, plan_path):
    await insert_guest(server, plan_path)

    plan = await owner.fetch_json(plan_path)

    assert plan["goingCount"] == 3
    assert [invitee["isGuest"] for invitee in plan["invitees"]] == [False, True, False]


async def test_move_asks_a_guest_again(server, member, plan_path):
    await insert_guest(server, plan_path)

    await member.patch(plan_path, startsAt=build_start_time(days=2))

    assert ("Tom", None) in await list_statuses(member, plan_path)


async def test_answer_to_an_earlier_time_is_refused(owner, member, plan_path):
    await member.patch(plan_path, startsAt=build_start_time(days=2))

    assert await fetch_error(set_rsvp(owner, plan_path, "going")) == (409, "plan_moved")


async def test_answer_to_a_cancelled_plan_is_refused(owner, member, plan_path):
    await member.post(f"{plan_path}/cancel")

    assert await fetch_error(set_rsvp(owner, plan_path, "going")) == (409, "plan_closed")


async def test_group_summary_has_the_status_of_its_reader(group, owner, member, plan_path):
    await set_rsvp(owner, plan_path, "maybe")

    summaries = [(await group.find_card(user))["plans"][0] for user in (owner, member)]

    assert [summary["ownStatus"] for summary in summaries] == ["maybe", "going"]


async def test_removed_member_leaves_the_plan(group, owner, member, plan_path):
    await group.remove_member(member)

    assert await list_statuses(owner, plan_path) == [("Mei", None)]


async def test_new_member_has_not_answered(group, non_member, plan_path):
    await group.add_member(non_member)

    assert ("Sora", None) in await list_statuses(non_member, plan_path)


async def test_group_summary_names_the_first_three_who_are_going(server, group, owner, plan_path):
    await set_rsvp(owner, plan_path, "maybe")
    for name in ("Yuna", "Wei", "Alex"):
        user = await server.create_user(name)
        await group.add_member(user)
        await set_rsvp(user, plan_path, "going")

    [summary] = (await group.find_card(owner))["plans"]

    assert [invitee["name"] for invitee in summary["firstGoing"]] == ["Kenji", "Yuna", "Wei"]
