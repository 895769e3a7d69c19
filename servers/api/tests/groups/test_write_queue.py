"""Writes that wait for one group leave the connection pool to the others."""

from tests.support.clients import fetch_responses, fetch_status, read_error
from tests.support.locks import LOCK_GROUP, hold_locks


async def test_locked_group_does_not_block_another_group(server, group, member, non_member):
    other_group = await non_member.create_group()

    async with hold_locks(server, LOCK_GROUP, id=group.id) as transaction:
        writes = [
            await transaction.start_blocked_request(group.post_text(member))
            for _ in range(server.settings.database_pool_size * 2)
        ]
        other_write = await other_group.post_text(non_member)

    assert other_write.status_code == 200
    assert {await fetch_status(write) for write in writes} == {200}


async def test_join_requests_to_a_locked_group_leave_the_server_ready(server, group):
    users = [await server.create_user() for _ in range(server.settings.database_pool_size)]

    async with hold_locks(server, LOCK_GROUP, id=group.id) as transaction:
        requests = [
            await transaction.start_blocked_request(user.post(f"{group.path}/join-request"))
            for user in users
        ]
        readiness = await server.http.get("/health/ready")

    assert readiness.status_code == 204
    assert {await fetch_status(request) for request in requests} == {204}


async def test_database_failure_fails_the_queued_writes(server, group, member):
    terminate_waiting_backends = """
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'
    """

    async with hold_locks(server, LOCK_GROUP, id=group.id) as transaction:
        writes = [
            await transaction.start_blocked_request(group.post_text(member)) for _ in range(5)
        ]
        await server.execute_sql(terminate_waiting_backends)
        responses = await fetch_responses(*writes)

    assert {read_error(response) for response in responses} == {(503, "service_unavailable")}


async def test_refused_write_does_not_fail_the_next_one(server, group, member, non_member):
    async with hold_locks(server, LOCK_GROUP, id=group.id) as transaction:
        writes = [
            await transaction.start_blocked_request(group.post_text(user))
            for user in (non_member, non_member, member)
        ]

    assert [await fetch_status(write) for write in writes] == [404, 404, 200]
