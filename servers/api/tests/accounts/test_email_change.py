import pytest

from tests.support.clients import PASSWORD, fetch_error, fetch_status, read_json
from tests.support.mail import open_link, request_mail, sign_up, submit_link_form
from tests.support.server import create_email


async def request_change(user, email, password=PASSWORD):
    return await user.put("/account/pending-email", email=email, password=password, language="en")


async def fetch_emails(user):
    account = await user.fetch_json("/account")
    return account["email"], account["pendingEmail"]


@pytest.fixture
def new_email():
    return create_email()


@pytest.fixture
async def link_mail(server, owner, new_email):
    await request_change(owner, new_email.upper())
    [mail] = await server.deliver_mail(new_email)
    return mail


async def test_address_stays_until_the_link_is_confirmed(server, owner, new_email, link_mail):
    await open_link(server, link_mail)

    assert await fetch_emails(owner) == (owner.email, new_email)


async def test_link_changes_the_address(server, owner, new_email, link_mail):
    await submit_link_form(server, link_mail)

    assert await fetch_emails(owner) == (new_email, None)


async def test_second_tap_reports_success(server, link_mail):
    await submit_link_form(server, link_mail)

    assert "Email changed" in (await submit_link_form(server, link_mail)).text


async def test_old_address_is_told(server, owner, link_mail):
    await submit_link_form(server, link_mail)

    [mail] = await server.deliver_mail(owner.email)
    assert mail["Subject"] == "Your Forkroll email was changed"


async def test_change_needs_the_password(owner, new_email):
    assert await fetch_error(request_change(owner, new_email, "a guess")) == (403, "wrong_password")


async def test_current_address_is_refused(owner):
    assert await fetch_error(request_change(owner, owner.email)) == (409, "email_unchanged")


async def test_request_does_not_reveal_another_account(owner, member):
    assert read_json(await request_change(owner, member.email))["pendingEmail"] == member.email


async def test_address_of_another_account_is_not_taken_over(server, owner, member):
    await request_change(owner, member.email)
    [mail] = await server.deliver_mail(member.email)

    assert await fetch_status(submit_link_form(server, mail)) == 409


async def test_unverified_sign_up_does_not_reserve_the_address(server, owner, new_email, link_mail):
    await sign_up(server, new_email, password="a stranger's password")

    await submit_link_form(server, link_mail)

    assert read_json(await server.log_in(new_email))["user"]["id"] == owner.id


async def test_link_cannot_confirm_a_later_address(server, owner, link_mail):
    await request_change(owner, create_email())

    assert await fetch_status(submit_link_form(server, link_mail)) == 404


async def test_link_survives_a_repeated_request(server, owner, new_email, link_mail):
    await request_change(owner, new_email)

    assert await fetch_status(submit_link_form(server, link_mail)) == 200


async def test_cancellation_ends_the_link(server, owner, link_mail):
    await owner.delete("/account/pending-email")

    assert await fetch_status(submit_link_form(server, link_mail)) == 404


async def test_password_reset_cancels_the_change(server, owner, link_mail):
    await request_mail(server, "/auth/forgot-password", owner.email)
    [reset_mail] = await server.deliver_mail(owner.email)

    await submit_link_form(server, reset_mail, password="a brand new password")

    assert await fetch_status(submit_link_form(server, link_mail)) == 404


async def test_change_cancels_a_reset_link_at_the_old_address(server, owner, link_mail):
    await request_mail(server, "/auth/forgot-password", owner.email)
    [reset_mail] = await server.deliver_mail(owner.email)

    await submit_link_form(server, link_mail)

    assert await fetch_status(submit_link_form(server, reset_mail, password="a password")) == 404
