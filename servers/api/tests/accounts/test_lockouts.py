import asyncio

import pytest

from forkroll.core import rate_limits
from tests.support.clients import PASSWORD, fetch_status
from tests.support.mail import request_mail, sign_up, submit_link_form
from tests.support.server import create_email

pytestmark = pytest.mark.usefixtures("use_production_limits")

NEW_PASSWORD = "a brand new password"
OWN_ADDRESS = "192.0.2.1"
MAX_CLIENT_FAILURE_COUNT = rate_limits.FAILED_LOGINS_PER_CLIENT_AND_EMAIL.max_count


async def log_in_from(server, client_address, email, password=PASSWORD):
    request = server.http.post(
        "/auth/login",
        json={"email": email, "password": password},
        headers={"X-Forwarded-For": client_address},
    )
    return await fetch_status(request)


async def exhaust_email_limit(server, email):
    for index in range(rate_limits.FAILED_LOGINS_PER_EMAIL.max_count):
        assert await log_in_from(server, f"198.51.100.{index}", email, "a guess") == 401


async def reset_password(server, user):
    await request_mail(server, "/auth/forgot-password", user.email)
    [mail] = await server.deliver_mail(user.email)
    await submit_link_form(server, mail, password=NEW_PASSWORD)


async def test_successful_logins_from_one_address_do_not_count(server, owner):
    login_count = rate_limits.FAILED_LOGINS_PER_CLIENT.max_count + 1

    statuses = {await log_in_from(server, OWN_ADDRESS, owner.email) for _ in range(login_count)}

    assert statuses == {200}


async def test_failures_from_one_address_are_limited_across_emails(server):
    for _ in range(rate_limits.FAILED_LOGINS_PER_CLIENT.max_count):
        assert await log_in_from(server, OWN_ADDRESS, create_email()) == 401

    assert await log_in_from(server, OWN_ADDRESS, create_email()) == 429


async def test_failures_for_one_email_are_limited_across_addresses(server, owner):
    await exhaust_email_limit(server, owner.email)

    assert await log_in_from(server, OWN_ADDRESS, owner.email) == 429


async def test_parallel_guesses_do_not_pass_the_limit(server, owner):
    statuses = await asyncio.gather(
        *(log_in_from(server, OWN_ADDRESS, owner.email, "a guess") for _ in range(25))
    )

    assert statuses.count(401) == MAX_CLIENT_FAILURE_COUNT


async def test_reset_lets_the_owner_in(server, owner):
    await exhaust_email_limit(server, owner.email)

    await reset_password(server, owner)

    assert await log_in_from(server, OWN_ADDRESS, owner.email, NEW_PASSWORD) == 200


async def test_reset_forgives_the_owners_own_failures(server, owner):
    for _ in range(MAX_CLIENT_FAILURE_COUNT):
        await log_in_from(server, OWN_ADDRESS, owner.email, "a guess")

    await reset_password(server, owner)

    assert await log_in_from(server, OWN_ADDRESS, owner.email, NEW_PASSWORD) == 200


async def test_guesses_after_a_reset_do_not_lock_out_the_client_that_made_it(server, owner):
    await reset_password(server, owner)

    await exhaust_email_limit(server, owner.email)

    assert (await server.log_in(owner.email, NEW_PASSWORD)).status_code == 200


async def test_guesses_do_not_lock_out_a_client_that_has_signed_in(server, owner):
    await log_in_from(server, OWN_ADDRESS, owner.email)

    await exhaust_email_limit(server, owner.email)

    assert await log_in_from(server, OWN_ADDRESS, owner.email) == 200


async def test_sign_up_does_not_restart_the_count_of_an_unregistered_address(server):
    email = create_email()
    for _ in range(MAX_CLIENT_FAILURE_COUNT):
        await log_in_from(server, OWN_ADDRESS, email)

    await sign_up(server, email)

    assert await log_in_from(server, OWN_ADDRESS, email) == 429


async def test_waiting_for_verification_does_not_lock_the_account(server):
    email = create_email()
    await sign_up(server, email)

    statuses = {
        await log_in_from(server, OWN_ADDRESS, email) for _ in range(MAX_CLIENT_FAILURE_COUNT + 1)
    }

    assert statuses == {403}


async def test_correct_password_checks_do_not_count(group, owner):
    attempt_count = rate_limits.FAILED_PASSWORD_CHECKS_PER_USER.max_count + 1

    assert {await fetch_status(owner.delete_account()) for _ in range(attempt_count)} == {409}


async def test_reset_restarts_the_count_of_wrong_password_checks(server, owner):
    for _ in range(rate_limits.FAILED_PASSWORD_CHECKS_PER_USER.max_count):
        await fetch_status(owner.post("/account/deletion", password="a guess"))
    await reset_password(server, owner)
    token = (await server.log_in(owner.email, NEW_PASSWORD)).json()["accessToken"]

    request = server.http.post(
        "/account/deletion",
        json={"password": NEW_PASSWORD},
        headers={"Authorization": f"Bearer {token}"},
    )

    assert await fetch_status(request) == 204
