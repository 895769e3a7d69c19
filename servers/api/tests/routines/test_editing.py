from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import select

from forkroll.cities.models import City
from forkroll.core.jobs import Job
from forkroll.routines.models import Routine
from forkroll.routines.service import MAX_ROUTINE_COUNT
from tests.support.clients import fetch_error, fetch_status
from tests.support.routines import (
    CITY_ZONE,
    ROUTINE_BODY,
    create_filter,
    create_routine,
    fetch_routine,
    list_routine_messages,
    make_due,
)


@pytest.fixture
async def routine_path(group, member):
    return await create_routine(group, member)


@pytest.fixture
def fetch_next_run(session, group):
    async def fetch_next_run(zone=CITY_ZONE):
        statement = select(Routine.next_run_at).filter_by(group_id=UUID(group.id))
        run_time = await session.scalar(statement)
        return run_time and run_time.astimezone(zone)

    return fetch_next_run


async def test_repeated_request_saves_one_routine(group, member, routine_path):
    await member.put(routine_path, **ROUTINE_BODY | {"name": "Lunch"})

    assert (await fetch_routine(group))["name"] == "Lunch"


async def test_run_time_is_in_the_citys_zone(routine_path, fetch_next_run):
    assert (await fetch_next_run()).time() == time(11, 45)


async def test_city_change_keeps_the_time_of_day(
    session, group, owner, routine_path, fetch_next_run
):
    city_id = await session.scalar(select(City.id).filter_by(time_zone="Europe/Paris").limit(1))

    await owner.patch(group.path, cityId=str(city_id))

    assert (await fetch_next_run(ZoneInfo("Europe/Paris"))).time() == time(11, 45)


async def test_skip_moves_the_next_run_by_a_day(owner, routine_path, fetch_next_run):
    run_time = await fetch_next_run()

    await owner.put(f"{routine_path}/skips/{run_time.date()}", isSkipped=True)

    assert await fetch_next_run() == run_time + timedelta(days=1)


async def test_undoing_a_skip_restores_the_run(owner, routine_path, fetch_next_run):
    run_time = await fetch_next_run()

    for is_skipped in (True, True, False):
        await owner.put(f"{routine_path}/skips/{run_time.date()}", isSkipped=is_skipped)

    assert await fetch_next_run() == run_time


@pytest.mark.parametrize("day_offset", [-1, 91])
async def test_skip_outside_the_range_is_refused(member, routine_path, day_offset):
    day = datetime.now(CITY_ZONE).date() + timedelta(days=day_offset)

    error = await fetch_error(member.put(f"{routine_path}/skips/{day}", isSkipped=True))

    assert error == (422, "routine_date_invalid")


async def test_paused_routine_has_no_next_run(member, routine_path, fetch_next_run):
    await member.put(f"{routine_path}/pause", isPaused=True)

    assert await fetch_next_run() is None


async def test_edit_keeps_a_run_that_waits_for_the_worker(
    server, group, member, restaurant, routine_path
):
    await make_due(server, group, minutes_ago=1)

    await member.put(routine_path, **await fetch_routine(group) | {"name": "Lunch"})
    await server.run_job(Job.RUN_DUE_ROUTINES)

    assert len(await list_routine_messages(group)) == 1


@pytest.mark.parametrize("body", [{"weekdays": []}, {"minuteOfDay": 1440}, {"name": " "}])
async def test_invalid_routine_is_refused(group, member, body):
    assert await fetch_status(create_routine(group, member, **body)) == 422


async def test_routine_past_the_limit_is_refused(group, member):
    for _ in range(MAX_ROUTINE_COUNT):
        await create_routine(group, member)

    assert await fetch_error(create_routine(group, member)) == (409, "routine_limit_reached")


async def test_deleting_twice_succeeds(group, member, routine_path):
    for _ in range(2):
        await member.delete(routine_path)

    assert (await group.find_card(member))["routines"] == []


async def test_group_with_a_filtered_routine_can_be_deleted(group, owner):
    await create_routine(group, owner, filterId=await create_filter(group, owner))

    assert await fetch_status(owner.delete(group.path)) == 204
