"""In every job, a row that raises is retried and then set aside, and delays no other row."""

import asyncio
from contextlib import asynccontextmanager, suppress

import pytest

from forkroll.core import retries
from forkroll.core.jobs import Job
from forkroll.core.mail import MailUnavailableError
from tests.support.clients import read_json
from tests.support.mail import MAKE_MAIL_DUE, request_mail, sign_up
from tests.support.server import create_email

CREATE_FAILING_FUNCTION = """
    CREATE OR REPLACE FUNCTION raise_error() RETURNS trigger LANGUAGE plpgsql
    AS $$ BEGIN RAISE 'This row fails'; END $$
"""


@asynccontextmanager
async def fail_writes(server, event, table, condition):
    """Makes `event`, such as `DELETE`, raise for the rows of `table` that meet `condition`."""
    await server.execute_sql(CREATE_FAILING_FUNCTION)
    await server.execute_sql(
        f"CREATE TRIGGER failure BEFORE {event} ON {table} FOR EACH ROW "
        f"WHEN ({condition}) EXECUTE FUNCTION raise_error()"
    )
    try:
        yield
    finally:
        await server.execute_sql(f"DROP TRIGGER failure ON {table}")


async def fail_mail(server, email, error, attempt_count):
    for _ in range(attempt_count):
        server.dependencies.mailer.fail_next_mail(email, error)
        await server.execute_sql(MAKE_MAIL_DUE)
        with suppress(MailUnavailableError):
            await server.run_job(Job.DELIVER_MAIL)
    await server.execute_sql(MAKE_MAIL_DUE)


@pytest.fixture
async def email(server):
    """An address with one queued mail, and no mail before it."""
    await server.execute_sql("DELETE FROM queued_mails")
    email = create_email()
    await sign_up(server, email)
    return email


async def test_failing_mail_does_not_delay_later_mail(server, email):
    server.dependencies.mailer.fail_next_mail(email, ValueError())
    later_email = create_email()
    await sign_up(server, later_email)

    assert len(await server.deliver_mail(later_email)) == 1


async def test_stalled_mail_times_out(server, email, monkeypatch):
    mailer = server.dependencies.mailer
    send_mail = mailer.send_mail

    async def stall_first_mail(message):
        if message["To"] == email:
            await asyncio.Event().wait()
        await send_mail(message)

    monkeypatch.setattr(mailer, "send_mail", stall_first_mail)
    monkeypatch.setattr(retries, "PROCESSING_TIMEOUT_SECONDS", 2)
    later_email = create_email()
    await sign_up(server, later_email)

    assert len(await server.deliver_mail(later_email)) == 1


async def test_failed_row_waits_for_its_retry_time(server, email):
    server.dependencies.mailer.fail_next_mail(email, ValueError())
    await server.run_job(Job.DELIVER_MAIL)
    await server.execute_sql("UPDATE queued_mails SET next_attempt_at = now()")

    assert await server.deliver_mail(email) == []


async def test_retry_delay_doubles(server, email):
    await fail_mail(server, email, ValueError(), 2)
    server.dependencies.mailer.fail_next_mail(email, ValueError())

    await server.run_job(Job.DELIVER_MAIL)

    assert await server.execute_sql(
        "SELECT extract(epoch FROM retry_at - failed_at) FROM row_failures "
        "JOIN queued_mails ON row_id = id::text"
    ) == [(40,)]


async def test_row_succeeds_on_its_last_retry(server, email):
    await fail_mail(server, email, ValueError(), len(retries.RETRY_DELAYS))

    assert len(await server.deliver_mail(email)) == 1


async def test_row_is_set_aside_after_its_last_retry(server, email):
    await fail_mail(server, email, ValueError(), len(retries.RETRY_DELAYS) + 1)

    assert await server.deliver_mail(email) == []


async def test_cleanup_gives_a_row_that_was_set_aside_a_new_start(server, email):
    await fail_mail(server, email, ValueError(), len(retries.RETRY_DELAYS) + 1)
    await server.execute_sql("UPDATE row_failures SET failed_at = now() - interval '8 days'")

    await server.run_job(Job.DELETE_EXPIRED_RECORDS)

    assert len(await server.deliver_mail(email)) == 1


async def test_outage_sets_no_row_aside(server, email):
    await fail_mail(server, email, MailUnavailableError(), len(retries.RETRY_DELAYS) + 1)

    assert len(await server.deliver_mail(email)) == 1


async def test_failing_expansion_does_not_delay_another_notification(server, group, owner, member):
    other_group = await owner.create_group()
    await other_group.add_member(member)
    await server.run_job(Job.DELIVER_NOTIFICATIONS)
    await member.register_device()
    await group.send_text(owner)
    await other_group.send_text(owner)

    async with fail_writes(
        server, "INSERT", "device_notifications", f"NEW.group_id = '{group.id}'"
    ):
        pushes = await server.deliver_pushes(member)

    assert [str(push.group_id) for push in pushes] == [other_group.id]


async def test_failing_push_does_not_delay_another_device(
    server, group, owner, member, monkeypatch
):
    gateway = server.dependencies.push_gateway.gateway
    await server.run_job(Job.DELIVER_NOTIFICATIONS)

    async def fail_for_owner(user_id, payload):
        if str(user_id) == owner.id:
            raise ValueError

    monkeypatch.setattr(gateway, "send", fail_for_owner)
    for user in (owner, member):
        await user.register_device()
    await group.send_text(member)
    await group.save_restaurant(owner, "Forno Piccolo")

    assert await server.deliver_pushes(member)


async def test_failing_poll_does_not_delay_another_poll(server, group, owner):
    option_ids = await group.save_restaurants(owner, 2)
    failing_id, other_id = [
        read_json(await group.post_poll(owner, option_ids))["pollId"] for _ in range(2)
    ]
    for poll_id in (failing_id, other_id):
        await server.execute_sql("UPDATE polls SET closes_at = now() WHERE id = :id", id=poll_id)

    async with fail_writes(server, "UPDATE", "polls", f"OLD.id = '{failing_id}'"):
        await server.run_job(Job.CLOSE_DUE_POLLS)

    assert await server.execute_sql(
        "SELECT id::text FROM polls WHERE group_id = :id AND closed_at IS NOT NULL", id=group.id
    ) == [(other_id,)]


async def test_failing_photo_does_not_delay_another_deletion(server, group, owner):
    failing_key, _ = [read_json(await group.post_photo(owner))["photoKey"] for _ in range(2)]
    await server.execute_sql(
        "UPDATE photos SET expires_at = now() WHERE group_id = :id", id=group.id
    )

    async with fail_writes(server, "DELETE", "photos", f"OLD.key = '{failing_key}'"):
        await server.run_job(Job.DELETE_EXPIRED_PHOTOS)

    assert await server.execute_sql(
        "SELECT key::text FROM photos WHERE group_id = :id", id=group.id
    ) == [(failing_key,)]


async def test_failing_record_does_not_delay_the_cleanup(server, owner, member):
    for user in (owner, member):
        await request_mail(server, "/auth/forgot-password", user.email)
    await server.run_job(Job.DELIVER_MAIL)
    await server.execute_sql("UPDATE mail_tokens SET expires_at = now()")

    async with fail_writes(server, "DELETE", "mail_tokens", f"OLD.user_id = '{owner.id}'"):
        await server.run_job(Job.DELETE_EXPIRED_RECORDS)

    assert await server.execute_sql("SELECT user_id::text FROM mail_tokens") == [(owner.id,)]
