from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from forkroll.core.jobs import Job
from tests.support.clients import create_id

CITY_ZONE = ZoneInfo("Asia/Tokyo")
EMPTY_CRITERIA = {
    "tags": [],
    "requiresAllTags": True,
    "excludedTags": [],
    "diets": [],
    "priceBands": [],
    "areas": [],
    "radius": None,
    "isOpen": False,
    "isUntried": False,
    "unvisitedDayCount": None,
}
ROUTINE_BODY = {
    "name": "Team lunch",
    "action": "roll",
    "filterId": None,
    "weekdays": list(range(7)),
    "minuteOfDay": 705,
    "leadMinutes": 15,
}


async def put_filter(group, user, filter_id=None, name="Quick lunch", **criteria):
    path = f"{group.path}/filters/{filter_id or create_id()}"
    return await user.put(path, name=name, criteria=EMPTY_CRITERIA | criteria)


async def create_filter(group, user, **options):
    """Returns the id of the filter."""
    return (await put_filter(group, user, **options)).json()["id"]


async def create_routine(group, user, **body):
    """Returns the path of the routine."""
    path = f"{group.path}/routines/{create_id()}"
    await user.put(path, **ROUTINE_BODY | body)
    return path


async def fetch_routine(group):
    [routine] = (await group.find_card(group.owner))["routines"]
    return routine


async def make_due(server, group, *, minutes_ago=0, missed_day_count=0):
    """Moves the routine's time of day to `minutes_ago`, as if it had not run since."""
    run_time = datetime.now(CITY_ZONE).replace(second=0, microsecond=0)
    run_time -= timedelta(minutes=minutes_ago)
    await server.execute_sql(
        "UPDATE routines SET minute_of_day = :minute, last_run_on = NULL, next_run_at = :due_at"
        " WHERE group_id = :id AND status = 'active'",
        minute=run_time.hour * 60 + run_time.minute,
        due_at=run_time.astimezone(UTC) - timedelta(days=missed_day_count),
        id=group.id,
    )
    return run_time


async def run_routine(server, group, **options):
    run_time = await make_due(server, group, **options)
    await server.run_job(Job.RUN_DUE_ROUTINES)
    return run_time


async def check_turnout(server, group):
    await server.execute_sql(
        "UPDATE routines SET turnout_check_at = now() WHERE group_id = :id", id=group.id
    )
    await server.run_job(Job.RUN_DUE_ROUTINES)


async def list_routine_messages(group):
    messages = await group.list_messages(group.owner)
    return [message for message in messages if message.get("routineName")]
