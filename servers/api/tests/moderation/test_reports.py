import json

import pytest

from forkroll.core.jobs import Job
from tests.support.clients import create_id, fetch_error, fetch_status


async def report_review(file_report, group, reporter, restaurant):
    reviews = await reporter.fetch_json(f"{group.build_restaurant_path(restaurant)}/reviews")
    handle = reviews["otherReviews"][0]["handle"]
    return await file_report(reporter, "review", handle, restaurantId=restaurant["id"])


async def test_report_keeps_a_message_that_its_sender_deletes(
    run_command, file_report, group, owner, member
):
    message = await group.send_text(member, "Buy followers")
    report = await file_report(owner, "message", message["id"])

    await member.delete(f"{group.path}/messages/{message['id']}")

    assert "'Buy followers'" in (await run_command("reports", "show", report.id)).output


async def test_photo_report_names_the_file(file_report, group, owner, member):
    [photo] = (await group.send_photo(member))["photos"]

    report = await file_report(owner, "photo", photo["photoKey"])

    assert (str(report.author_id), report.content) == (member.id, f"photos/{photo['photoKey']}.jpg")


async def test_review_report_names_the_author_to_the_operator_only(
    file_report, group, owner, member, restaurant
):
    await member.put(f"{group.build_restaurant_path(restaurant)}/review", rating=1, comment="Abuse")

    report = await report_review(file_report, group, owner, restaurant)

    assert (str(report.author_id), report.content) == (member.id, "1/5 Abuse")
    export = json.dumps(await owner.fetch_json("/account/export"))
    assert '"targetType": "review"' in export
    assert member.id not in export
    assert str(report.target_id) not in export


async def test_reported_user_learns_nothing(server, file_report, owner, member):
    socket = await server.connect_socket(member)

    await file_report(owner, "member", member.id)

    assert await socket.drain_events() == []
    assert (await member.fetch_json("/account/export"))["records"]["reports"] == []


async def test_former_member_can_be_reported(file_report, group, owner, member):
    await group.remove_member(member)

    assert (await file_report(owner, "member", member.id)).content == "Kenji"


async def test_only_the_owner_can_report_a_requester(file_report, group, owner, member, non_member):
    await group.request_to_join(non_member)

    assert await fetch_status(file_report(member, "member", non_member.id)) == 404
    assert (await file_report(owner, "member", non_member.id)).content == "Sora"


async def test_non_member_reports_a_searchable_group(file_report, group, non_member):
    assert (await file_report(non_member, "group", group.id)).content == "Friday Ramen Club"


async def test_hidden_group_is_not_revealed(file_report, group, owner, non_member):
    await owner.patch(group.path, isSearchable=False)

    assert await fetch_error(file_report(non_member, "group", group.id)) == (404, "group_not_found")


@pytest.mark.parametrize("target_type", ["message", "photo", "review", "tip", "member", "guest"])
async def test_unknown_target_is_not_found(file_report, owner, target_type):
    assert await fetch_status(file_report(owner, target_type, create_id())) == 404


async def test_message_of_another_group_is_not_found(file_report, owner):
    message = await (await owner.create_group()).send_text(owner)

    assert await fetch_status(file_report(owner, "message", message["id"])) == 404


async def test_retry_adds_no_second_report(file_report, owner, member):
    report = await file_report(owner, "member", member.id, details="Threats")

    assert (await file_report(owner, "member", member.id, details="Threats")).id == report.id


async def test_reports_are_limited(use_production_limits, file_report, owner, member):
    for _ in range(20):
        await file_report(owner, "member", member.id)

    assert await fetch_error(file_report(owner, "member", member.id)) == (429, "rate_limited")


async def test_report_outlives_both_accounts(run_command, file_report, group, member, non_member):
    await group.add_member(non_member)
    report = await file_report(member, "member", non_member.id)

    await member.delete_account()
    await non_member.delete_account()

    assert (await run_command("reports", "show", report.id)).output.count("no account") == 2


async def test_operator_gets_one_mail_without_the_content(
    server, smtp_inbox, file_report, group, owner, member
):
    message = await group.send_text(member, "Buy followers")
    report = await file_report(owner, "message", message["id"])

    for _ in range(2):
        await smtp_inbox.run_job(server, Job.DELIVER_REPORT_MAIL)

    mails = smtp_inbox.list_mails(server.settings.operator_contact.email)
    [mail] = [mail for mail in mails if str(report.id) in mail.get_content()]
    assert mail["Subject"] == "Forkroll report: message (spam)"
    assert "Buy followers" not in mail.get_content()


async def test_old_resolved_report_is_deleted(server, file_report, owner, member):
    report = await file_report(owner, "member", member.id)
    await server.execute_sql(
        "UPDATE reports SET resolved_at = now() - interval '181 days' WHERE id = :id", id=report.id
    )

    await server.run_job(Job.DELETE_EXPIRED_RECORDS)

    assert await server.execute_sql("SELECT 1 FROM reports WHERE id = :id", id=report.id) == []
