import pytest

from tests.support.clients import fetch_error, read_json
from tests.support.guests import GuestBrowser, add_guest, list_guests, share_meal
from tests.support.plans import build_start_time, set_start_time


async def fetch_page_status(server, token):
    return (await GuestBrowser(server, token).open_page()).status_code


async def test_member_gets_the_same_link_again(owner, meal_path):
    urls = {read_json(await owner.put(f"{meal_path}/guest-link"))["url"] for _ in range(2)}

    assert [url.rpartition("/")[0] for url in urls] == ["https://forkroll.example/meal"]


async def test_sharing_after_a_revocation_gives_another_link(browser, member, meal_path):
    await member.delete(f"{meal_path}/guest-link")

    assert await share_meal(member, meal_path) != browser.token


async def test_revocation_keeps_the_answers(browser, member, meal_path):
    await browser.submit_answer()
    await member.delete(f"{meal_path}/guest-link")

    assert len(await list_guests(member, meal_path)) == 1


async def test_organizer_revokes_every_link(server, owner, member, meal_path):
    token = await share_meal(owner, meal_path)

    await member.delete(f"{meal_path}/guest-link")

    assert await fetch_page_status(server, token) == 404


async def test_other_member_revokes_only_their_link(server, group, browser, non_member, meal_path):
    await group.add_member(non_member)
    own_token = await share_meal(non_member, meal_path)

    await non_member.delete(f"{meal_path}/guest-link")

    statuses = [await fetch_page_status(server, token) for token in (own_token, browser.token)]
    assert statuses == [404, 200]


async def test_link_ends_with_the_sharer_membership(server, group, browser, member):
    await group.remove_member(member)

    assert await fetch_page_status(server, browser.token) == 404


async def test_link_ends_with_the_group(server, group, browser, owner):
    await browser.submit_answer()
    await owner.delete(group.path)

    assert await fetch_page_status(server, browser.token) == 404


@pytest.mark.parametrize(("hours", "status"), [(-5, 200), (-7, 410)])
async def test_plan_link_expires_after_the_meal(server, group, browser, hours, status):
    await set_start_time(server, group, build_start_time(hours=hours))

    assert await fetch_page_status(server, browser.token) == status


@pytest.mark.parametrize(("days", "status"), [(2, 200), (4, 410)])
async def test_poll_link_expires_after_the_poll(server, group, voter, days, status):
    await server.execute_sql(
        "UPDATE polls SET closed_at = now() - :days * interval '1 day' WHERE group_id = :id",
        days=days,
        id=group.id,
    )

    assert await fetch_page_status(server, voter.token) == status


async def test_cancelled_plan_gets_no_link(member, plan_path, meal_path):
    await member.post(f"{plan_path}/cancel")

    assert await fetch_error(member.put(f"{meal_path}/guest-link")) == (409, "plan_closed")


async def test_link_tells_a_member_the_plan(browser, group, owner, plan_path):
    target = await owner.fetch_json(f"/guest-links/{browser.token}")

    assert f"/groups/{target['groupId']}/plans/{target['planId']}" == plan_path


async def test_link_tells_a_member_the_poll(voter, group, owner, poll_path):
    target = await owner.fetch_json(f"/guest-links/{voter.token}")

    assert f"/groups/{target['groupId']}/polls/{target['pollId']}" == poll_path


async def test_removal_erases_the_guests_name(server, member, meal_path):
    guest_id = await add_guest(member, meal_path)

    await member.delete(f"{meal_path}/guests/{guest_id}")

    assert await server.execute_sql("SELECT name FROM guests WHERE id = :id", id=guest_id) == [
        ("",)
    ]


async def test_removing_a_guest_twice_lowers_the_headcount_once(member, plan_path, meal_path):
    guest_id = await add_guest(member, meal_path)

    for _ in range(2):
        await member.delete(f"{meal_path}/guests/{guest_id}")

    assert (await member.fetch_json(plan_path))["goingCount"] == 1
