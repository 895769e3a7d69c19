"""The mail for unacknowledged notifications, as a real SMTP server receives it."""

import asyncio
import re

import httpx
import pytest
from icalendar import Calendar

from forkroll.core.jobs import Job
from forkroll.core.mail import MailRefusedError
from tests.support.clients import fetch_status
from tests.support.plans import build_start_time, create_plan, set_start_time

MAKE_MAIL_DUE = """
    WITH retries AS (UPDATE row_failures SET retry_at = now() WHERE retry_at IS NOT NULL)
    UPDATE notification_mails SET due_at = now()
"""


@pytest.fixture
async def receive_mail(server, smtp_inbox, group):
    """Returns a function that lets the delay pass, and returns a user's new mail."""

    async def receive_mail(user, worker_count=1):
        smtp_inbox.envelopes.clear()
        await server.run_job(Job.DELIVER_NOTIFICATIONS)
        await server.execute_sql(MAKE_MAIL_DUE)
        job = Job.DELIVER_NOTIFICATION_MAIL
        await asyncio.gather(*(smtp_inbox.run_job(server, job) for _ in range(worker_count)))
        return smtp_inbox.list_mails(user.email)

    await server.run_job(Job.DELIVER_NOTIFICATIONS)
    await server.execute_sql("DELETE FROM notification_mails")
    return receive_mail


@pytest.fixture
async def plan_mail(receive_mail, group, owner, member, restaurant):
    await create_plan(group, owner, restaurantId=restaurant["id"], note="The door code is 4711")
    [mail] = await receive_mail(member)
    return mail


def read_text(mail, subtype="plain"):
    return mail.get_body(subtype).get_content()


def read_event(mail):
    [attachment] = mail.iter_attachments()
    [event] = Calendar.from_ical(attachment.get_content()).events
    return event


def read_unsubscribe_url(mail):
    """Reads the raw header, as a mail client does. It does not decode encoded words."""
    url = httpx.URL(re.fullmatch(r"<(https://\S+)>", dict(mail.raw_items())["List-Unsubscribe"])[1])
    return url.raw_path.decode()


async def acknowledge_pushes(server, user):
    pushes = await server.deliver_pushes(user)
    await user.post(
        "/notifications/acknowledgements", notificationIds=[str(push.id) for push in pushes]
    )


async def is_subscribed(user):
    return (await user.fetch_json("/account"))["notifyByMail"]


async def test_plan_mail_names_the_group_and_the_place(plan_mail):
    assert read_text(plan_mail).startswith("Friday Ramen Club\r\nMei made a plan: Forno Piccolo")


async def test_plan_mail_has_the_calendar_file(plan_mail):
    assert read_event(plan_mail)["summary"] == "Forno Piccolo"


async def test_plan_mail_omits_the_note(plan_mail):
    assert "door code" not in f"{read_text(plan_mail)}{read_event(plan_mail)}"


async def test_mail_is_sent_once(plan_mail, receive_mail, member):
    assert await receive_mail(member) == []


async def test_concurrent_workers_send_a_mail_once(receive_mail, group, owner, member):
    await create_plan(group, owner)

    assert len(await receive_mail(member, worker_count=4)) == 1


async def test_mail_waits_for_the_delay(server, smtp_inbox, receive_mail, group, owner, member):
    await create_plan(group, owner)
    await server.run_job(Job.DELIVER_NOTIFICATIONS)

    await smtp_inbox.run_job(server, Job.DELIVER_NOTIFICATION_MAIL)

    assert smtp_inbox.list_mails(member.email) == []


async def test_acknowledgement_by_one_device_cancels_the_mail(
    server, receive_mail, group, owner, member
):
    await member.register_device()
    await (await server.create_second_device(member)).register_device()
    await create_plan(group, owner)

    await acknowledge_pushes(server, member)

    assert await receive_mail(member) == []


async def test_change_after_an_acknowledgement_is_mailed(
    server, receive_mail, group, owner, member
):
    await member.register_device()
    plan_path = await create_plan(group, owner)
    await acknowledge_pushes(server, member)

    await owner.patch(plan_path, startsAt=build_start_time(days=2))

    assert [mail["Subject"] for mail in await receive_mail(member)] == ["A plan has changed"]


async def test_changes_within_the_delay_give_one_mail(server, receive_mail, group, owner, member):
    plan_path = await create_plan(group, owner)
    await server.run_job(Job.DELIVER_NOTIFICATIONS)

    await owner.post(f"{plan_path}/cancel")

    assert [read_event(mail)["status"] for mail in await receive_mail(member)] == ["CANCELLED"]


async def test_organizer_gets_no_mail(receive_mail, group, owner):
    await create_plan(group, owner)

    assert await receive_mail(owner) == []


async def test_chat_is_never_mailed(receive_mail, group, owner, member):
    await group.send_text(owner)

    assert await receive_mail(member) == []


async def test_started_plan_is_not_mailed(server, receive_mail, group, owner, member):
    await create_plan(group, owner)

    await set_start_time(server, group, build_start_time(hours=-1))

    assert await receive_mail(member) == []


@pytest.mark.parametrize(
    "change_during_delay",
    [
        lambda group, member: member.patch("/account", notifyByMail=False),
        lambda group, member: member.patch("/account", notifyPlans=False),
        lambda group, member: member.put(f"/account/blocks/{group.owner.id}"),
        lambda group, member: group.remove_member(member),
    ],
    ids=["mail switch", "toggle", "block", "removal"],
)
async def test_later_change_stops_the_mail(
    server, receive_mail, group, owner, member, change_during_delay
):
    await create_plan(group, owner)
    await server.run_job(Job.DELIVER_NOTIFICATIONS)

    await change_during_delay(group, member)

    assert await receive_mail(member) == []


async def test_join_request_is_mailed_to_the_owner(receive_mail, group, owner, non_member):
    await group.request_to_join(non_member)

    [mail] = await receive_mail(owner)

    assert "Sora wants to join" in read_text(mail)


async def test_muted_group_mails_no_request(receive_mail, group, owner, non_member):
    await owner.put(f"{group.path}/mute", durationHours=1)

    await group.request_to_join(non_member)

    assert await receive_mail(owner) == []


async def test_muted_group_still_mails_a_plan(receive_mail, group, owner, member):
    await member.put(f"{group.path}/mute", durationHours=1)

    await create_plan(group, owner)

    assert len(await receive_mail(member)) == 1


async def test_cancelled_request_is_not_mailed(receive_mail, group, owner, non_member):
    await group.request_to_join(non_member)

    await non_member.delete(f"{group.path}/join-request")

    assert await receive_mail(owner) == []


@pytest.mark.parametrize(("action", "text"), [("approve", "approved"), ("reject", "declined")])
async def test_answer_is_mailed_to_the_requester(
    receive_mail, group, owner, non_member, action, text
):
    await owner.post(f"{await group.request_to_join(non_member)}/{action}")

    [mail] = await receive_mail(non_member)

    assert text in read_text(mail)


async def test_name_stays_text(server, receive_mail, group, owner):
    await group.request_to_join(await server.create_user("<a href=x>Win</a>"))

    [mail] = await receive_mail(owner)

    assert "&lt;a href=x&gt;Win" in read_text(mail, "html")


async def test_mail_follows_the_device_language(receive_mail, group, owner, member):
    await member.register_device(locale="ja-JP")
    await create_plan(group, owner)

    [mail] = await receive_mail(member)

    assert mail["Subject"] == "食事のお誘いが届いています"


async def test_mail_is_limited_per_day(receive_mail, group, owner, member):
    for _ in range(6):
        await create_plan(group, owner)

    assert len(await receive_mail(member)) == 5


async def test_refused_mail_is_retried(server, receive_mail, group, owner, member):
    await create_plan(group, owner)
    await server.run_job(Job.DELIVER_NOTIFICATIONS)
    await server.execute_sql(MAKE_MAIL_DUE)
    server.dependencies.mailer.fail_next_mail(member.email, MailRefusedError())
    await server.run_job(Job.DELIVER_NOTIFICATION_MAIL)

    assert len(await receive_mail(member)) == 1


async def test_one_click_request_unsubscribes(server, plan_mail, member):
    name, value = plan_mail["List-Unsubscribe-Post"].split("=")

    response = await server.http.post(read_unsubscribe_url(plan_mail), data={name: value})

    assert (name, value, response.status_code) == ("List-Unsubscribe", "One-Click", 200)
    assert not await is_subscribed(member)


async def test_opening_the_unsubscribe_link_changes_nothing(server, plan_mail, member):
    await server.http.get(read_unsubscribe_url(plan_mail))

    assert await is_subscribed(member)


async def test_altered_unsubscribe_token_is_refused(server, plan_mail):
    url = read_unsubscribe_url(plan_mail).replace("token=", "token=x")

    assert await fetch_status(server.http.post(url)) == 404
