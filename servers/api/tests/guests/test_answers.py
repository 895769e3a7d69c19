import pytest

from forkroll.guests.service import MAX_GUESTS_PER_MEAL
from tests.support.clients import fetch_responses
from tests.support.guests import (
    GuestBrowser,
    add_guest,
    build_meal_path,
    list_guests,
    read_text,
    share_meal,
)
from tests.support.locks import LOCK_GROUP, hold_locks
from tests.support.plans import build_start_time, create_plan


async def list_guest_answers(user, plan_path):
    invitees = (await user.fetch_json(plan_path))["invitees"]
    return [(invitee["name"], invitee["status"]) for invitee in invitees if invitee["isGuest"]]


async def test_answer_reaches_the_plan_marked_as_a_guest(browser, owner, plan_path):
    await browser.submit_answer()

    assert await list_guest_answers(owner, plan_path) == [("Tom", "going")]


async def test_answer_redirects_to_the_path_that_stays_in_the_browser(browser):
    response = await browser.submit_answer()

    assert response.next_request.url.path == f"/guest/{browser.token}"


async def test_answer_is_in_the_change_feed(browser, group, owner):
    revision = (await group.find_card(owner))["revision"]
    await browser.submit_answer()

    changes = await owner.fetch_json(f"{group.path}/changes", after=revision)

    assert "Tom" in str(changes["entities"]["plans"])


async def test_same_browser_changes_its_answer(browser, owner, plan_path):
    await browser.submit_answer()
    await browser.submit_answer(name="Tommy", status="maybe")

    assert await list_guest_answers(owner, plan_path) == [("Tommy", "maybe")]


async def test_double_submission_adds_one_guest(browser, owner, plan_path):
    await browser.open_page()

    await fetch_responses(browser.submit_answer(), browser.submit_answer())

    assert await list_guest_answers(owner, plan_path) == [("Tom", "going")]


async def test_same_browser_is_one_guest_through_two_links(browser, owner, meal_path):
    await browser.submit_answer()
    browser.token = await share_meal(owner, meal_path)

    assert "You're going, Tom." in await browser.read_page()


async def test_answer_does_not_appear_in_another_meal(browser, group, owner):
    await browser.submit_answer()
    browser.token = await share_meal(owner, build_meal_path(await create_plan(group, owner)))

    assert "Tom" not in (await browser.open_page()).text


async def test_other_browser_cannot_overwrite_an_answer(server, browser, owner, plan_path):
    await browser.submit_answer()
    await GuestBrowser(server, browser.token).submit_answer(status="declined")

    assert await list_guest_answers(owner, plan_path) == [("Tom", "going"), ("Tom", "declined")]


async def test_guest_is_not_a_member(browser, group, owner, member):
    await browser.submit_answer()

    assert set(await group.list_member_ids()) == {owner.id, member.id}


async def test_guest_has_one_id_in_the_plan_and_the_guest_list(owner, plan_path, meal_path):
    guest_id = await add_guest(owner, meal_path)

    assert guest_id in [
        invitee["id"] for invitee in (await owner.fetch_json(plan_path))["invitees"]
    ]


async def test_name_is_cleaned(browser, owner, plan_path):
    await browser.submit_answer(name="\u3000Tom\u202e \n Lee\x00 ")

    assert await list_guest_answers(owner, plan_path) == [("Tom Lee", "going")]


@pytest.mark.parametrize(
    ("fields", "message"),
    [
        ({"name": " \u200b"}, "Enter your name."),
        ({"name": "🍜" * 31}, "Use 30 characters or fewer."),
        ({"status": ""}, "Choose Going, Maybe or Can't."),
    ],
)
async def test_invalid_answer_names_its_problem(browser, owner, meal_path, fields, message):
    page = await browser.submit_answer(**fields)

    assert message in read_text(page)
    assert await list_guests(owner, meal_path) == []


async def test_refused_answer_stays_in_the_form(browser):
    page = await browser.submit_answer(name="Tom" * 11, status="maybe")

    assert f'value="{"Tom" * 11}"' in page.text
    assert 'value="maybe" required checked' in page.text


async def test_answer_without_the_cookie_is_refused(browser, owner, meal_path):
    await browser.open_page()
    del browser.headers["Cookie"]

    assert "needs a cookie" in read_text(await browser.submit_answer())
    assert await list_guests(owner, meal_path) == []


async def test_answer_to_the_time_before_a_move_is_refused(browser, member, plan_path):
    await browser.open_page()
    await member.patch(plan_path, startsAt=build_start_time(days=2))

    assert "just changed" in read_text(await browser.submit_answer())
    assert await list_guest_answers(member, plan_path) == []


async def test_guest_is_asked_again_after_a_move(browser, member, plan_path):
    await browser.submit_answer()
    await member.patch(plan_path, startsAt=build_start_time(days=2))

    assert "Can you still make it?" in await browser.read_page()


async def test_cancelled_plan_takes_no_answer(browser, member, plan_path):
    await browser.open_page()
    await member.post(f"{plan_path}/cancel")

    assert "This plan was cancelled." in read_text(await browser.submit_answer())
    assert await list_guest_answers(member, plan_path) == []


async def fill_meal(server, token):
    browsers = [GuestBrowser(server, token) for _ in range(MAX_GUESTS_PER_MEAL + 2)]
    return await fetch_responses(*(browser.submit_answer() for browser in browsers))


async def test_concurrent_guests_do_not_exceed_the_limit(server, browser, owner, meal_path):
    pages = await fill_meal(server, browser.token)

    assert sum("guest list is full" in page.text for page in pages) == 2
    assert len(await list_guests(owner, meal_path)) == MAX_GUESTS_PER_MEAL


async def test_guest_of_a_full_meal_changes_their_answer(server, browser):
    await browser.submit_answer()
    await fill_meal(server, browser.token)

    assert (await browser.submit_answer(status="maybe")).status_code == 303


async def test_answers_are_rate_limited(browser, use_production_limits):
    statuses = [(await browser.submit_answer()).status_code for _ in range(61)]

    assert statuses == [303] * 60 + [429]


async def test_answers_to_a_locked_group_leave_the_server_ready(server, group, browser):
    await browser.open_page()

    async with hold_locks(server, LOCK_GROUP, id=group.id) as lock:
        requests = [
            await lock.start_blocked_request(browser.submit_answer())
            for _ in range(server.settings.database_pool_size)
        ]
        readiness = await server.http.get("/health/ready")

    assert readiness.status_code == 204
    assert {(await request).status_code for request in requests} == {303}
