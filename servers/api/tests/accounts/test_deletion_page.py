import pytest

from tests.support.clients import fetch_response, fetch_status
from tests.support.mail import open_link, read_link, request_mail, submit_link_form
from tests.support.server import create_email


async def request_link(server, email):
    return await server.http.post("/delete-account", data={"email": email})


async def fetch_link_mail(server, user):
    await request_link(server, user.email.upper())
    [mail] = await server.deliver_mail(user.email)
    return mail


async def delete_by_link(server, user, **choices):
    mail = await fetch_link_mail(server, user)
    return await submit_link_form(server, mail, user_id=user.id, **choices)


async def test_request_does_not_reveal_an_account(server, member):
    pages = [(await request_link(server, email)).text for email in (member.email, create_email())]

    assert pages[0] == pages[1]


async def test_invalid_address_stays_in_the_form_as_text(server):
    response = await fetch_response(request_link(server, '"><b>mei'))

    assert (response.status_code, "&lt;b&gt;mei" in response.text) == (422, True)


async def test_opening_the_link_deletes_nothing(server, member):
    await open_link(server, await fetch_link_mail(server, member))

    assert await fetch_status(member.get("/account")) == 200


async def test_confirmation_deletes_the_account(server, group, member):
    await delete_by_link(server, member)

    assert await fetch_status(server.log_in(member.email)) == 401


async def test_second_tap_reports_the_deletion(server, member):
    mail = await fetch_link_mail(server, member)
    await submit_link_form(server, mail, user_id=member.id)

    response = await submit_link_form(server, mail, user_id=member.id)

    assert "Your account was deleted" in response.text


async def test_expired_link_deletes_nothing(server, member):
    mail = await fetch_link_mail(server, member)
    await server.execute_sql("UPDATE mail_tokens SET expires_at = now()")

    assert await fetch_status(submit_link_form(server, mail, user_id=member.id)) == 404


async def test_link_deletes_only_its_own_account(server, member, non_member):
    await submit_link_form(server, await fetch_link_mail(server, member), user_id=non_member.id)

    assert await fetch_status(non_member.get("/account")) == 200


async def test_reset_token_deletes_nothing(server, member):
    await request_mail(server, "/auth/forgot-password", member.email)
    [mail] = await server.deliver_mail(member.email)
    form = {**read_link(mail).params, "user_id": member.id}

    assert await fetch_status(server.http.post("/auth/delete-account", data=form)) == 404


async def test_page_offers_the_members_of_an_owned_group(server, group, owner):
    response = await open_link(server, await fetch_link_mail(server, owner))

    assert "Make Kenji the owner" in response.text


async def test_owner_can_transfer_a_group(server, group, owner, member):
    await delete_by_link(server, owner, **{group.id: member.id})

    assert (await group.find_card(member))["ownerId"] == member.id


async def test_owner_can_delete_a_group(server, group, owner, member):
    await delete_by_link(server, owner, **{group.id: "delete"})

    assert await group.find_card(member) is None


@pytest.mark.parametrize("is_choice_missing", [True, False])
async def test_nothing_changes_unless_every_choice_is_valid(
    server, group, owner, member, non_member, is_choice_missing
):
    other_group = await owner.create_group()
    choices = {group.id: "delete"} | ({} if is_choice_missing else {other_group.id: non_member.id})

    status = await fetch_status(delete_by_link(server, owner, **choices))

    assert (status, (await group.find_card(member))["ownerId"]) == (409, owner.id)


async def test_malformed_form_gets_a_page(server):
    response = await fetch_response(server.http.post("/auth/delete-account", data={"user_id": "x"}))

    assert response.headers["Content-Type"].startswith("text/html")
