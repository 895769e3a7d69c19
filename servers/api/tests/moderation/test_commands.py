import pytest

from tests.support.clients import create_id, fetch_error, fetch_status
from tests.support.guests import add_guest, build_meal_path, list_guests
from tests.support.plans import create_plan


@pytest.fixture
def remove_target(run_command, file_report, owner):
    async def remove_target(target_type, target_id, **body):
        report = await file_report(owner, target_type, target_id, **body)
        return await run_command("reports", "remove", report.id, "--yes")

    return remove_target


async def test_resolved_report_is_listed_only_on_request(run_command, file_report, owner, member):
    report_id = str((await file_report(owner, "member", member.id)).id)
    assert report_id in (await run_command("reports", "list")).output

    await run_command("reports", "resolve", report_id)

    assert report_id not in (await run_command("reports", "list")).output
    assert report_id in (await run_command("reports", "list", "--all")).output


async def test_output_escapes_control_characters(run_command, file_report, group, owner, member):
    message = await group.send_text(member, "a\x1b[2J\nAuthor: b")
    report = await file_report(owner, "message", message["id"], details="c\x1b[2J")

    output = (await run_command("reports", "show", report.id)).output

    assert r"'a\x1b[2J\nAuthor: b'" in output
    assert r"'c\x1b[2J'" in output


async def test_unknown_report_is_an_error(run_command):
    result = await run_command("reports", "show", create_id())

    assert (result.exit_code, "was not found" in result.output) == (1, True)


async def test_removal_erases_a_message(remove_target, group, member):
    await remove_target("message", (await group.send_text(member))["id"])

    message = (await group.list_messages(member))[-1]
    assert (message["isDeleted"], message["text"]) == (True, None)


async def test_removal_reaches_open_apps(server, remove_target, group, member):
    message = await group.send_text(member)
    socket = await server.connect_socket(member)

    await remove_target("message", message["id"])

    assert "group:changed" in [event["type"] for event in await socket.drain_events()]


async def test_removal_erases_a_photo(remove_target, group, member):
    [photo] = (await group.send_photo(member))["photos"]

    await remove_target("photo", photo["photoKey"])

    assert (await group.list_messages(member))[-1]["isDeleted"]


async def test_removal_erases_a_review(remove_target, group, owner, member, restaurant):
    path = group.build_restaurant_path(restaurant)
    await member.put(f"{path}/review", rating=1)
    [review] = (await owner.fetch_json(f"{path}/reviews"))["otherReviews"]

    await remove_target("review", review["handle"], restaurantId=restaurant["id"])

    assert (await owner.fetch_json(f"{path}/reviews"))["otherReviews"] == []


async def test_removal_erases_a_tip(remove_target, group, member, restaurant):
    await member.patch(f"{group.build_restaurant_path(restaurant)}/facts", tip="Abuse")

    await remove_target("tip", restaurant["id"])

    assert (await group.list_restaurants(member))[0]["tip"] is None


async def test_removal_withdraws_a_guest(remove_target, group, member):
    meal_path = build_meal_path(await create_plan(group, member))

    await remove_target("guest", await add_guest(member, meal_path))

    assert await list_guests(member, meal_path) == []


async def test_removal_deletes_a_group(remove_target, group, member):
    await remove_target("group", group.id)

    assert await group.find_card(member) is None


async def test_member_report_has_no_content_to_remove(remove_target, member):
    assert (await remove_target("member", member.id)).exit_code == 1


async def test_removal_resolves_every_report_of_the_target(
    run_command, remove_target, file_report, group, member
):
    message = await group.send_text(member)
    other_report = await file_report(member, "message", message["id"])

    await remove_target("message", message["id"])

    assert str(other_report.id) not in (await run_command("reports", "list")).output


async def test_declined_confirmation_removes_nothing(run_command, file_report, group, member):
    report = await file_report(member, "group", group.id)

    await run_command("reports", "remove", report.id, answer="n\n")

    assert await group.find_card(member) is not None


async def test_suspension_ends_sessions_and_refuses_logins(server, run_command, member):
    await run_command("accounts", "suspend", member.email.upper())

    assert await fetch_status(member.get("/account")) == 401
    assert await fetch_error(server.log_in(member.email)) == (403, "account_suspended")


async def test_suspension_is_hidden_from_a_wrong_password(server, run_command, member):
    await run_command("accounts", "suspend", member.email)

    request = server.log_in(member.email, "wrong password")

    assert await fetch_error(request) == (401, "invalid_credentials")


async def test_suspension_is_hidden_from_members(run_command, group, owner, member):
    card = await group.find_card(owner)

    await run_command("accounts", "suspend", member.email)

    assert await group.find_card(owner) == card


async def test_restored_account_logs_in(server, run_command, member):
    await run_command("accounts", "suspend", member.email)

    await run_command("accounts", "restore", member.email)

    assert await fetch_status(server.log_in(member.email)) == 200


async def test_deletion_passes_a_group_to_its_longest_standing_member(
    server, run_command, group, owner, member, non_member
):
    await group.add_member(non_member)
    await owner.create_group("Alone")

    await run_command("accounts", "delete", owner.email, "--yes")

    assert (await group.find_card(member))["ownerId"] == member.id
    assert await fetch_status(server.log_in(owner.email)) == 401
