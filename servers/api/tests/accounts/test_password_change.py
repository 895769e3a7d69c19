import pytest

from tests.support.clients import PASSWORD, fetch_error, fetch_status
from tests.support.mail import request_mail, submit_link_form

NEW_PASSWORD = "a brand new password"


async def change_password(user, password=PASSWORD, new_password=NEW_PASSWORD):
    return await user.put(
        "/account/password", password=password, newPassword=new_password, language="en"
    )


async def sign_out_other_devices(user):
    return await user.delete("/account/other-sessions")


async def test_new_password_replaces_the_old_one(server, owner):
    await change_password(owner)

    statuses = [
        await fetch_status(server.log_in(owner.email, password))
        for password in (PASSWORD, NEW_PASSWORD)
    ]
    assert statuses == [401, 200]


async def test_change_needs_the_current_password(owner):
    assert await fetch_error(change_password(owner, "a guess")) == (403, "wrong_password")


async def test_short_password_is_refused(owner):
    assert await fetch_status(change_password(owner, new_password="short")) == 422


async def test_repeated_change_succeeds(owner):
    await change_password(owner)

    assert await fetch_status(change_password(owner)) == 204


async def test_change_is_announced_by_mail(server, owner):
    await change_password(owner)

    [mail] = await server.deliver_mail(owner.email)
    assert mail["Subject"] == "Your Forkroll password was changed"


async def test_change_cancels_a_reset_link(server, owner):
    await request_mail(server, "/auth/forgot-password", owner.email)
    [mail] = await server.deliver_mail(owner.email)

    await change_password(owner)

    assert await fetch_status(submit_link_form(server, mail, password="another password")) == 404


@pytest.mark.parametrize("act", [change_password, sign_out_other_devices])
async def test_only_other_devices_are_signed_out(server, owner, member, act):
    tablet = await server.create_second_device(owner)

    await act(owner)

    statuses = [await fetch_status(user.get("/account")) for user in (owner, tablet, member)]
    assert statuses == [200, 401, 200]


async def test_socket_of_another_device_is_told_of_the_sign_out(server, owner):
    socket = await server.connect_socket(await server.create_second_device(owner))

    await sign_out_other_devices(owner)

    assert await socket.receive_until("session:revoked")
