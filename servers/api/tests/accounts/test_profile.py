import pytest

from tests.support.clients import fetch_error, fetch_response
from tests.support.mail import request_mail


async def test_update_changes_only_the_given_fields(owner):
    account = await owner.fetch_json("/account")

    await owner.patch("/account", language="ja", notifyMessages=False)

    assert await owner.fetch_json("/account") == {
        **account,
        "language": "ja",
        "notifyMessages": False,
    }


async def test_new_display_name_applies_to_earlier_messages(group, owner, member):
    await group.send_text(member)

    await member.patch("/account", displayName="健二")

    assert (await group.list_messages(owner))[-1]["senderName"] == "健二"


async def test_language_setting_overrides_the_language_of_a_mail_request(server, owner):
    await owner.patch("/account", language="ja")

    await request_mail(server, "/auth/forgot-password", owner.email)

    [mail] = await server.deliver_mail(owner.email)
    assert mail["Subject"] == "Forkrollのパスワード再設定"


async def test_deletion_needs_the_password(member):
    assert await fetch_error(member.delete_account("not the password")) == (403, "wrong_password")


async def test_owner_cannot_delete_the_account(group, owner):
    assert await fetch_error(owner.delete_account()) == (409, "owns_groups")


async def test_refused_deletion_keeps_other_memberships(group, member):
    await member.create_group()

    assert await fetch_error(member.delete_account()) == (409, "owns_groups")

    assert member.id in await group.list_member_ids()


async def test_deleted_account_cannot_log_in(server, member):
    await member.delete_account()

    assert await fetch_error(server.log_in(member.email)) == (401, "invalid_credentials")


async def test_messages_stay_without_a_sender(group, owner, member):
    await group.send_text(member, "Goodbye")

    await member.delete_account()

    message = (await group.list_messages(owner))[-1]
    assert (message["text"], message["senderId"], message["senderName"]) == ("Goodbye", None, None)


async def test_saved_restaurants_stay_without_a_saver(group, owner, member, restaurant):
    await member.delete_account()

    [saved] = await group.list_restaurants(owner)
    assert (saved["id"], saved["addedById"]) == (restaurant["id"], None)


@pytest.mark.parametrize(
    ("table", "column"),
    [
        ("memberships", "user_id"),
        ("join_requests", "user_id"),
        ("personal_notes", "user_id"),
        ("reviews", "author_id"),
        ("poll_votes", "user_id"),
        ("user_sessions", "user_id"),
        ("device_tokens", "user_id"),
        ("queued_mails", "user_id"),
    ],
)
async def test_deletion_removes_the_users_rows(server, group, member, restaurant, table, column):
    await member.put(f"{group.build_restaurant_path(restaurant)}/note", text="Window seat")
    await member.put(f"{group.build_restaurant_path(restaurant)}/review", rating=4)
    option_ids = await group.save_restaurants(member, 2)
    await member.put(
        f"{await group.create_poll(member, option_ids)}/votes", restaurantIds=option_ids
    )
    await member.register_device()
    await request_mail(server, "/auth/forgot-password", member.email)
    select_rows = f"SELECT 1 FROM {table} WHERE {column} = :id"
    assert await server.execute_sql(select_rows, id=member.id)

    await member.delete_account()

    assert await server.execute_sql(select_rows, id=member.id) == []


@pytest.mark.parametrize(
    "name",
    ["Deleted user", "ＤＥＬＥＴＥＤ  User.", "已注销用户", "已註銷用戶", "退会したユーザー"],
)
async def test_name_of_a_deleted_account_is_refused(member, name):
    response = await fetch_response(member.patch("/account", displayName=name))

    assert response.json()["fields"] == [{"field": "displayName", "code": "reserved_name"}]
