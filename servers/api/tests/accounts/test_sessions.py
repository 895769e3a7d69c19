from datetime import UTC, datetime, timedelta

import pytest
from jose import jwt

from forkroll.accounts.passwords import hash_password, verify_password
from tests.support.clients import fetch_error, fetch_response, fetch_status, read_error, read_json
from tests.support.mail import request_mail, submit_link_form
from tests.support.server import create_email

NEW_PASSWORD = "a brand new password"


def convert_to_full_width(text):
    return "".join(chr(ord(character) + 0xFEE0) for character in text)


@pytest.fixture
async def reset_mail(server, owner):
    await request_mail(server, "/auth/forgot-password", owner.email)
    [mail] = await server.deliver_mail(owner.email)
    return mail


@pytest.mark.parametrize("retype", [str.upper, " {} ".format, convert_to_full_width])
async def test_email_is_accepted_as_people_type_it(server, owner, retype):
    assert read_json(await server.log_in(retype(owner.email)))["user"]["id"] == owner.id


async def test_wrong_password_and_unknown_email_get_the_same_response(server, owner):
    wrong_password = await fetch_response(server.log_in(owner.email, "not the password"))
    unknown_email = await fetch_response(server.log_in(create_email()))

    assert read_error(wrong_password) == (401, "invalid_credentials")
    assert unknown_email.json() == wrong_password.json()


async def test_long_japanese_password_is_checked_in_full():
    password_hash = await hash_password("あ" * 29 + "い")

    assert not await verify_password("あ" * 29 + "う", password_hash)


async def test_full_width_password_equals_its_plain_form():
    assert await verify_password(convert_to_full_width("ramen123"), await hash_password("ramen123"))


async def test_logout_revokes_the_token(owner):
    await owner.post("/auth/logout")

    assert await fetch_error(owner.get("/account")) == (401, "session_expired")


async def test_logout_keeps_other_devices_signed_in(server, owner):
    tablet = await server.create_second_device(owner)
    await owner.post("/auth/logout")

    assert await fetch_status(tablet.get("/account")) == 200


async def test_expired_session_is_refused(server, owner):
    await server.execute_sql(
        "UPDATE user_sessions SET expires_at = now() WHERE user_id = :id", id=owner.id
    )

    assert await fetch_error(owner.get("/account")) == (401, "session_expired")


@pytest.mark.parametrize("missing_claim", ["exp", "aud", "sub"])
async def test_token_without_a_required_claim_is_refused(server, owner, missing_claim):
    claims = jwt.get_unverified_claims(owner.access_token)
    del claims[missing_claim]
    token = jwt.encode(claims, server.settings.secret_key.get_secret_value())

    response = await fetch_response(
        server.http.get("/account", headers={"Authorization": f"Bearer {token}"})
    )

    assert read_error(response) == (401, "session_expired")


async def test_token_signed_with_another_key_is_refused(server, owner):
    claims = jwt.get_unverified_claims(owner.access_token)
    token = jwt.encode({**claims, "exp": datetime.now(UTC) + timedelta(days=1)}, "another key")

    response = await fetch_response(
        server.http.get("/account", headers={"Authorization": f"Bearer {token}"})
    )

    assert read_error(response) == (401, "session_expired")


async def test_reset_sets_the_new_password(server, owner, reset_mail):
    await submit_link_form(server, reset_mail, password=NEW_PASSWORD)

    assert await fetch_status(server.log_in(owner.email, NEW_PASSWORD)) == 200


async def test_reset_revokes_every_session(server, owner, reset_mail):
    await submit_link_form(server, reset_mail, password=NEW_PASSWORD)

    assert await fetch_error(owner.get("/account")) == (401, "session_expired")


async def test_reset_link_works_once(server, owner, reset_mail):
    await submit_link_form(server, reset_mail, password=NEW_PASSWORD)
    response = await fetch_response(
        submit_link_form(server, reset_mail, password="yet another password")
    )

    assert response.status_code == 410
    assert await fetch_status(server.log_in(owner.email, NEW_PASSWORD)) == 200


async def test_short_new_password_keeps_the_link_usable(server, reset_mail):
    assert await fetch_status(submit_link_form(server, reset_mail, password="short")) == 422
    assert await fetch_status(submit_link_form(server, reset_mail, password=NEW_PASSWORD)) == 200


async def test_reset_form_escapes_the_token(server):
    response = await fetch_response(
        server.http.post("/auth/reset-password", data={"token": '"><b>bold</b>'})
    )

    assert "&lt;b&gt;bold" in response.text
