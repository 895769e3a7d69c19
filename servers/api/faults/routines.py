"""Kills the worker among due routines, and the scheduler before others become due."""

import asyncio
from collections import Counter
from datetime import datetime
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncEngine

from faults.checks import check_convergence
from faults.deployment import Deployment
from forkroll.chat.models import Message
from forkroll.core.database import create_engine
from forkroll.core.jobs import Job
from forkroll.plans.models import Plan
from forkroll.routines.models import Routine, RoutineAction, RoutineStatus
from forkroll.routines.service import MAX_ROUTINE_COUNT
from forkroll.worker import JOB_INTERVAL_SECONDS
from harness.accounts import create_accounts, create_group, insert_rows
from harness.waiting import wait_until

GROUP_COUNT = 10
# The job is scheduled twice in this time.
OUTAGE_SECONDS = 2 * JOB_INTERVAL_SECONDS[Job.RUN_DUE_ROUTINES]
POLL_INTERVAL_SECONDS = 0.01
GROUP_ZONE = ZoneInfo("Asia/Tokyo")


def build_due_routine(group_id: UUID) -> Routine:
    run_time = datetime.now(GROUP_ZONE).replace(second=0, microsecond=0)
    return Routine(
        group_id=group_id,
        name=uuid4().hex[:30],
        action=RoutineAction.ROLL,
        weekdays=[run_time.weekday()],
        minute_of_day=run_time.hour * 60 + run_time.minute,
        lead_minutes=60,
        skipped_dates=[],
        status=RoutineStatus.ACTIVE,
        next_run_at=run_time,
    )


async def create_due_routines(deployment: Deployment) -> list[Routine]:
    """The rows are inserted directly, because the API schedules a routine in the future."""
    routines: list[Routine] = []
    for owner in await create_accounts(deployment.settings, GROUP_COUNT):
        group_id = await create_group(deployment.settings, [owner])
        response = await deployment.http.post(
            f"/groups/{group_id}/restaurants",
            json={"place": {"name": "Koharu"}},
            headers=owner.headers,
        )
        response.raise_for_status()
        routines.extend(build_due_routine(group_id) for _ in range(MAX_ROUTINE_COUNT))
    await insert_rows(deployment.settings, list(routines))
    return routines


async def count_plans(engine: AsyncEngine, routines: list[Routine]) -> int:
    is_in_groups = Plan.group_id.in_({routine.group_id for routine in routines})
    async with engine.connect() as connection:
        return (await connection.execute(select(func.count()).where(is_in_groups))).scalar_one()


async def check_single_runs(engine: AsyncEngine, routines: list[Routine]) -> bool:
    async def has_every_run() -> bool:
        return await count_plans(engine, routines) >= len(routines)

    await check_convergence(has_every_run)
    # A repeated run would come from one of the next jobs.
    await asyncio.sleep(OUTAGE_SECONDS)
    names = [routine.name for routine in routines]
    async with engine.connect() as connection:
        posted_names = await connection.scalars(
            select(Message.routine_name).where(Message.routine_name.in_(names))
        )
    plan_count = await count_plans(engine, routines)
    return Counter(posted_names) == Counter(names) and plan_count == len(routines)


async def check_killed_worker(deployment: Deployment, engine: AsyncEngine) -> dict[str, bool]:
    routines = await create_due_routines(deployment)

    async def has_first_run() -> bool:
        return await count_plans(engine, routines) > 0

    await wait_until(has_first_run, interval_seconds=POLL_INTERVAL_SECONDS)
    deployment.worker.kill()
    run_count = await count_plans(engine, routines)
    await asyncio.sleep(OUTAGE_SECONDS)
    deployment.worker.start()
    return {
        f"the worker was killed after {run_count} of {len(routines)} runs": (
            run_count < len(routines)
        ),
        "each routine ran once across the killed worker": await check_single_runs(engine, routines),
    }


async def check_killed_scheduler(deployment: Deployment, engine: AsyncEngine) -> dict[str, bool]:
    deployment.scheduler.kill()
    routines = await create_due_routines(deployment)
    await asyncio.sleep(OUTAGE_SECONDS)
    deployment.scheduler.start()
    has_single_runs = await check_single_runs(engine, routines)
    return {"each routine ran once across the killed scheduler": has_single_runs}


async def check_routines(deployment: Deployment) -> dict[str, bool]:
    engine = create_engine(deployment.settings)
    results = await check_killed_worker(deployment, engine)
    results |= await check_killed_scheduler(deployment, engine)
    await engine.dispose()
    return results
