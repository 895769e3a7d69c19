import pytest

from forkroll.core import rate_limits
from tests.support.clients import fetch_response, fetch_status, read_error
from tests.support.mail import request_mail, sign_up
from tests.support.server import create_email

pytestmark = pytest.mark.usefixtures("use_production_limits")


async def exceed_limit(limit, send_request):
    """Returns the response to the first request past the limit."""
    for _ in range(limit.max_count):
        assert await fetch_status(send_request()) != 429
    return await fetch_response(send_request())


async def test_logins_are_limited(server, owner):
    response = await fetch_response(
        exceed_limit(
            rate_limits.FAILED_LOGINS_PER_CLIENT_AND_EMAIL,
            lambda: server.log_in(owner.email, "a guess"),
        )
    )

    assert read_error(response) == (429, "rate_limited")


async def test_refusal_says_when_to_retry(server, owner):
    response = await exceed_limit(
        rate_limits.MAILS_PER_EMAIL, lambda: request_mail(server, "/auth/resend", owner.email)
    )

    assert 0 < response.json()["retryAfterSeconds"] == int(response.headers["Retry-After"]) <= 900


async def test_sign_ups_are_limited_per_client(server):
    response = await fetch_response(
        exceed_limit(rate_limits.MAILS_PER_CLIENT, lambda: sign_up(server, create_email()))
    )

    assert read_error(response) == (429, "rate_limited")


async def test_clients_behind_a_trusted_proxy_are_limited_separately(server, owner):
    def log_in_from(client_address):
        body = {"email": owner.email, "password": "a guess"}
        return server.http.post(
            "/auth/login", json=body, headers={"X-Forwarded-For": client_address}
        )

    await exceed_limit(
        rate_limits.FAILED_LOGINS_PER_CLIENT_AND_EMAIL, lambda: log_in_from("192.0.2.1")
    )

    assert await fetch_status(log_in_from("192.0.2.2")) == 401
    # The proxy appends the real address to whatever the client sent.
    assert await fetch_status(log_in_from("192.0.2.2, 192.0.2.1")) == 429


async def test_invite_lookups_are_limited(non_member):
    response = await fetch_response(
        exceed_limit(
            rate_limits.INVITE_LOOKUPS_PER_USER, lambda: non_member.get("/invites/AAAAAAAA")
        )
    )

    assert read_error(response) == (429, "rate_limited")


async def test_join_requests_are_limited(group, non_member):
    response = await fetch_response(
        exceed_limit(
            rate_limits.JOIN_REQUESTS_PER_USER,
            lambda: non_member.post(f"{group.path}/join-request"),
        )
    )

    assert read_error(response) == (429, "rate_limited")


async def test_password_checks_are_limited(non_member):
    response = await fetch_response(
        exceed_limit(
            rate_limits.FAILED_PASSWORD_CHECKS_PER_USER,
            lambda: non_member.delete_account("a guess"),
        )
    )

    assert read_error(response) == (429, "rate_limited")
