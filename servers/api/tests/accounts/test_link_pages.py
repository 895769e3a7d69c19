"""The pages behind mail links, when a tap is repeated, a link expires or a service is down."""

import pytest
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from tests.support.clients import fetch_response, fetch_responses
from tests.support.mail import open_link, read_link, request_mail, sign_up, submit_link_form
from tests.support.server import create_email

NEW_PASSWORD = "a brand new password"


@pytest.fixture
async def reset_mail(server, owner):
    await request_mail(server, "/auth/forgot-password", owner.email)
    [mail] = await server.deliver_mail(owner.email)
    return mail


@pytest.fixture
async def unverified_email(server):
    email = create_email()
    await sign_up(server, email)
    await server.deliver_mail(email)
    return email


@pytest.fixture
def start_outage(monkeypatch):
    async def fail_to_commit(session):
        raise OperationalError("COMMIT", None, ConnectionError())

    return lambda: monkeypatch.setattr(AsyncSession, "commit", fail_to_commit)


async def test_second_tap_on_save_reports_success(server, reset_mail):
    await submit_link_form(server, reset_mail, password=NEW_PASSWORD)

    response = await submit_link_form(server, reset_mail, password=NEW_PASSWORD)

    assert "Password changed" in response.text


async def test_simultaneous_taps_on_save_both_report_success(server, reset_mail):
    responses = await fetch_responses(
        *(submit_link_form(server, reset_mail, password=NEW_PASSWORD) for _ in range(2))
    )

    assert [response.status_code for response in responses] == [200, 200]


async def test_second_tap_on_verify_reports_success(server, unverified_email):
    [mail] = await server.deliver_mail(unverified_email)
    await submit_link_form(server, mail)

    assert "Email verified" in (await submit_link_form(server, mail)).text


async def test_opened_link_shows_a_page_during_an_outage(server, reset_mail, start_outage):
    start_outage()

    response = await fetch_response(open_link(server, reset_mail))

    assert (response.status_code, "Try again" in response.text) == (503, True)


async def test_submitted_form_shows_a_page_in_its_language_during_an_outage(
    server, reset_mail, start_outage
):
    link = read_link(reset_mail).copy_set_param("language", "ja")
    start_outage()

    response = await fetch_response(
        server.http.post(
            link.path, params=link.params, data={**link.params, "password": NEW_PASSWORD}
        )
    )

    assert (response.status_code, '<html lang="ja">' in response.text) == (503, True)


async def test_login_sends_a_new_link_after_the_first_has_expired(server, unverified_email):
    await server.execute_sql("UPDATE mail_tokens SET expires_at = now()")

    await fetch_response(server.log_in(unverified_email))

    [_, new_mail] = await server.deliver_mail(unverified_email)
    assert (await submit_link_form(server, new_mail)).status_code == 200


async def test_login_sends_no_mail_while_the_link_works(server, unverified_email):
    await fetch_response(server.log_in(unverified_email))

    assert len(await server.deliver_mail(unverified_email)) == 1


async def test_repeated_logins_send_one_new_link(server, unverified_email):
    await server.execute_sql("UPDATE mail_tokens SET expires_at = now()")

    await fetch_responses(*(server.log_in(unverified_email) for _ in range(3)))

    assert len(await server.deliver_mail(unverified_email)) == 2
