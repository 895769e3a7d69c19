import pytest

from tests.support.clients import fetch_status
from tests.support.locks import hold_locks

LOCK_NOTIFICATION = "SELECT FROM device_notifications WHERE id = :id FOR UPDATE"


@pytest.fixture
async def notification_ids(server, group, owner, member):
    await server.deliver_pushes(owner)
    await owner.register_device()
    await group.send_text(member)
    await group.save_restaurant(member, "Forno Piccolo")
    await server.deliver_pushes(owner)
    return [notification["id"] for notification in await owner.fetch_json("/notifications")]


@pytest.mark.parametrize("step", [1, -1])
async def test_acknowledgement_does_not_deadlock_with_delivery(
    server, owner, notification_ids, step
):
    first_id, second_id = notification_ids[::step]

    async with hold_locks(server, LOCK_NOTIFICATION, id=first_id) as delivery:
        acknowledgement = await delivery.start_blocked_request(
            owner.post("/notifications/acknowledgements", notificationIds=notification_ids)
        )
        await delivery.execute_sql(f"{LOCK_NOTIFICATION} NOWAIT", id=second_id)

    assert await fetch_status(acknowledgement) == 204
    assert await owner.fetch_json("/notifications") == []
