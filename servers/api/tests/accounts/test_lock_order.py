"""Account writes that overlap with other writes neither deadlock nor lose a check."""

from forkroll.groups import limits
from tests.support.clients import fetch_error, fetch_status
from tests.support.locks import LOCK_GROUP, hold_locks
from tests.support.mail import request_mail, sign_up, submit_link_form
from tests.support.server import create_email

LOCK_USER = "SELECT FROM users WHERE email = :email FOR UPDATE"


async def test_sign_up_cancels_a_link_that_is_being_used(server):
    email = create_email()
    await sign_up(server, email)
    [mail] = await server.deliver_mail(email)

    async with hold_locks(server, LOCK_USER, email=email) as transaction:
        second_sign_up = await transaction.start_blocked_request(sign_up(server, email))
        verification = await transaction.start_blocked_request(submit_link_form(server, mail))

    assert [await fetch_status(second_sign_up), await fetch_status(verification)] == [204, 404]


async def test_one_of_two_concurrent_reset_links_works(server, owner):
    for _ in range(2):
        await request_mail(server, "/auth/forgot-password", owner.email)
    mails = await server.deliver_mail(owner.email)

    async with hold_locks(server, LOCK_USER, email=owner.email) as transaction:
        resets = [
            await transaction.start_blocked_request(
                submit_link_form(server, mail, password="a new password")
            )
            for mail in mails
        ]

    assert [await fetch_status(reset) for reset in resets] == [200, 404]


async def test_deletion_skips_a_group_that_is_being_deleted(server, group, member):
    async with hold_locks(server, "DELETE FROM groups WHERE id = :id", id=group.id) as transaction:
        deletion = await transaction.start_blocked_request(member.delete_account())

    assert await fetch_status(deletion) == 204


async def test_deletion_waits_for_the_mail_worker(server, member):
    await request_mail(server, "/auth/forgot-password", member.email)
    claim_mail = "SELECT FROM queued_mails WHERE user_id = :id FOR UPDATE"

    async with hold_locks(server, claim_mail, id=member.id) as worker:
        deletion = await worker.start_blocked_request(member.delete_account())
        # The foreign key of the worker's new token takes this lock.
        await worker.execute_sql("SELECT FROM users WHERE id = :id FOR KEY SHARE", id=member.id)

    assert await fetch_status(deletion) == 204


async def test_deletion_ends_a_membership_that_is_being_approved(server, group, owner, non_member):
    request_path = await group.request_to_join(non_member)
    socket = await server.connect_socket(owner)

    async with hold_locks(server, LOCK_GROUP, id=group.id) as transaction:
        approval = await transaction.start_blocked_request(owner.post(f"{request_path}/approve"))
        deletion = await transaction.start_blocked_request(non_member.delete_account())

    assert [await fetch_status(approval), await fetch_status(deletion)] == [204, 204]
    assert await socket.drain_events("member:removed") == [
        {
            "type": "member:removed",
            "groupId": group.id,
            "userId": non_member.id,
            "isVoluntary": True,
        }
    ]


async def test_deletion_is_refused_after_a_concurrent_transfer(server, group, owner, member):
    async with hold_locks(server, LOCK_GROUP, id=group.id) as transaction:
        await transaction.start_blocked_request(owner.put(f"{group.path}/owner", userId=member.id))
        deletion = await transaction.start_blocked_request(member.delete_account())

    assert await fetch_error(deletion) == (409, "owns_groups")


async def test_update_of_an_account_that_is_being_deleted_is_unauthorized(server, member):
    async with hold_locks(server, "DELETE FROM users WHERE id = :id", id=member.id) as transaction:
        update = await transaction.start_blocked_request(member.patch("/account", language="ja"))

    assert await fetch_error(update) == (401, "session_expired")


async def test_concurrent_creations_respect_the_group_limit(server, owner, monkeypatch):
    monkeypatch.setattr(limits, "MAX_GROUPS_PER_USER", 1)

    async with hold_locks(server, LOCK_USER, email=owner.email) as transaction:
        creations = [await transaction.start_blocked_request(owner.post_group()) for _ in range(2)]

    assert [await fetch_status(creation) for creation in creations] == [201, 409]
