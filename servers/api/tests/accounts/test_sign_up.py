import pytest

from tests.support.clients import PASSWORD, fetch_error, fetch_response, fetch_status, read_json
from tests.support.mail import open_link, read_link, request_mail, sign_up, submit_link_form
from tests.support.server import create_email


@pytest.fixture
def email():
    return create_email()


@pytest.fixture
async def verification_mail(server, email):
    await sign_up(server, email)
    [mail] = await server.deliver_mail(email)
    return mail


async def test_unverified_login_is_forbidden(server, email, verification_mail):
    assert await fetch_error(server.log_in(email)) == (403, "email_not_verified")


async def test_verified_account_can_log_in(server, email, verification_mail):
    await submit_link_form(server, verification_mail)

    assert read_json(await server.log_in(email))["user"]["displayName"] == "Mei"


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_opening_the_link_does_not_verify(server, email, verification_mail, method):
    assert await fetch_status(open_link(server, verification_mail, method)) == 200
    assert await fetch_error(server.log_in(email)) == (403, "email_not_verified")


async def test_used_link_says_already_verified(server, verification_mail):
    await submit_link_form(server, verification_mail)

    assert "Already verified" in (await fetch_response(open_link(server, verification_mail))).text


async def test_expired_link_does_not_verify(server, email, verification_mail):
    await server.execute_sql("UPDATE mail_tokens SET expires_at = now()")

    assert await fetch_status(submit_link_form(server, verification_mail)) == 404
    assert await fetch_error(server.log_in(email)) == (403, "email_not_verified")


async def test_token_is_not_stored_in_plain_text(server, verification_mail):
    token = read_link(verification_mail).params["token"]

    assert token not in str(await server.execute_sql("SELECT * FROM mail_tokens"))


async def test_verification_token_cannot_reset_the_password(server, verification_mail):
    form = {**read_link(verification_mail).params, "password": "another password"}

    assert await fetch_status(server.http.post("/auth/reset-password", data=form)) == 404


async def test_resent_link_verifies(server, email, verification_mail):
    await request_mail(server, "/auth/resend", email)
    [_, resent_mail] = await server.deliver_mail(email)
    await submit_link_form(server, resent_mail)

    assert await fetch_status(server.log_in(email)) == 200


async def test_second_sign_up_replaces_an_unverified_password(server, email, verification_mail):
    await sign_up(server, email, password="the second password")

    assert await fetch_error(server.log_in(email, PASSWORD)) == (401, "invalid_credentials")


async def test_second_sign_up_cancels_the_first_link(server, email, verification_mail):
    await sign_up(server, email, password="the second password")

    assert await fetch_status(submit_link_form(server, verification_mail)) == 404


async def test_sign_up_leaves_a_verified_account_unchanged(server, owner):
    await sign_up(server, owner.email, password="the second password", displayName="Other")

    assert read_json(await server.log_in(owner.email))["user"]["displayName"] == "Mei"


async def test_sign_up_tells_a_registered_address_by_mail(server, owner):
    assert await fetch_status(sign_up(server, owner.email)) == 204

    [mail] = await server.deliver_mail(owner.email)
    assert mail["Subject"] == "You already have a Forkroll account"


@pytest.mark.parametrize("path", ["/auth/resend", "/auth/forgot-password"])
async def test_mail_request_does_not_reveal_an_account(server, owner, email, path):
    responses = [await request_mail(server, path, address) for address in (owner.email, email)]

    assert [(response.status_code, response.text) for response in responses] == [(204, "")] * 2


@pytest.mark.parametrize(
    ("language", "subject", "page_title"),
    [
        ("zh", "Forkroll 邮箱验证", "验证你的邮箱"),
        ("ja", "Forkrollのメールアドレス確認", "メールアドレスの確認"),
    ],
)
async def test_mail_and_page_use_the_app_language(server, email, language, subject, page_title):
    await sign_up(server, email, language=language)

    [mail] = await server.deliver_mail(email)
    assert mail["Subject"] == subject
    assert page_title in (await open_link(server, mail)).text


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [
        ("email", "mei.example.com", "invalid_email"),
        ("email", "mei@example.com\r\nBcc: kenji@example.com", "invalid_email"),
        ("password", "short", "string_too_short"),
        ("password", "x" * 129, "string_too_long"),
        ("displayName", " \u3000 ", "string_too_short"),
        ("displayName", "名" * 31, "string_too_long"),
        ("displayName", "a\x00b", "string_pattern_mismatch"),
    ],
)
async def test_invalid_field_is_named(server, email, field, value, code):
    response = await fetch_response(sign_up(server, **{"email": email, field: value}))

    assert response.json()["fields"] == [{"field": field, "code": code}]


async def test_validation_error_does_not_echo_the_password(server, email):
    assert "s3cret" not in (await fetch_response(sign_up(server, email, password="s3cret"))).text
