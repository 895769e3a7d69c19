from datetime import UTC, datetime, timedelta

from tests.support.clients import create_id, read_json


def build_start_time(**offset):
    return (datetime.now(UTC) + timedelta(**offset)).isoformat()


async def post_plan(group, user, **body):
    body = {"clientMessageId": create_id(), "startsAt": build_start_time(days=1), **body}
    return await user.post(f"{group.path}/plans", **body)


async def create_plan(group, user, **body):
    """Returns the path of the plan."""
    return f"{group.path}/plans/{read_json(await post_plan(group, user, **body))['id']}"


async def set_rsvp(user, plan_path, status, **body):
    return await user.put(f"{plan_path}/rsvp", **{"status": status, "moveCount": 0, **body})


async def list_statuses(user, plan_path):
    invitees = (await user.fetch_json(plan_path))["invitees"]
    return [(invitee["name"], invitee["status"]) for invitee in invitees]


async def set_start_time(server, group, starts_at):
    await server.execute_sql(
        "UPDATE plans SET starts_at = :starts_at WHERE group_id = :id",
        starts_at=datetime.fromisoformat(starts_at),
        id=group.id,
    )
