"""Set-up routes for the end-to-end tests. Only `dev.e2e` serves them."""

from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Body
from fastapi.responses import HTMLResponse
from sqlalchemy import func, update

from dev.seed.content import load_group_contents
from dev.seed.loading import seed_users_and_groups
from dev.seed.users import PASSWORD, build_user
from forkroll.accounts.models import User
from forkroll.accounts.sessions import start_session
from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.chat.models import Message
from forkroll.config import Settings
from forkroll.core.injection import AppSettings, FileStorage, Limiter, Work, WorkFactory
from forkroll.core.jobs import Job
from forkroll.core.rate_limits import RateLimit
from forkroll.core.retries import RETRY_DELAYS, record_failure
from forkroll.core.schemas import Schema
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.groups.invite_codes import generate_invite_code
from forkroll.membership.access import lock_group
from forkroll.membership.models import Membership
from forkroll.plans.models import Plan
from forkroll.polls.closing import DUE_POLLS
from forkroll.polls.models import Poll
from forkroll.routines.models import Routine, RoutineStatus
from forkroll.routines.service import load_zone

router = APIRouter(prefix="/e2e")


class CreateUserRequest(Schema):
    email: str
    display_name: str


class SignedInUser(Schema):
    id: UUID
    email: str
    password: str
    display_name: str
    access_token: str


class SampleGroup(Schema):
    id: UUID
    name: str


class SampleData(Schema):
    users: dict[str, SignedInUser]
    groups: dict[str, SampleGroup]


async def sign_in(work: UnitOfWork, settings: Settings, user: User) -> SignedInUser:
    login = await start_session(work, settings, user)
    return SignedInUser(**dict(login.user), password=PASSWORD, access_token=login.access_token)


@router.post("/users")
async def create_user(
    request: CreateUserRequest, work: Work, settings: AppSettings
) -> SignedInUser:
    user = build_user(request.email, request.display_name)
    work.session.add(user)
    await work.session.flush()
    return await sign_in(work, settings, user)


@router.post("/sample-data")
async def create_sample_data(storage: FileStorage, work: Work, settings: AppSettings) -> SampleData:
    """Creates a copy of the seed's users and groups, which group search does not list."""
    contents = [
        content.model_copy(update={"id": uuid4(), "invite_code": generate_invite_code()})
        for content in load_group_contents()
    ]
    email_tag = f".{uuid4().hex[:6]}"
    users, groups = await seed_users_and_groups(work.session, storage, contents, email_tag)
    for group in groups:
        group.is_searchable = False
    return SampleData(
        users={key: await sign_in(work, settings, user) for key, user in users.items()},
        groups={group.name: SampleGroup.model_validate(group) for group in groups},
    )


@router.post("/groups/{group_id}/backdate", status_code=204)
async def backdate_messages(
    group_id: UUID, days: Annotated[float, Body(embed=True)], work: Work
) -> None:
    """Read positions move with the messages, so unread counts do not change."""
    offset = timedelta(days=days)
    await work.session.execute(
        update(Message)
        .where(Message.group_id == group_id)
        .values(created_at=Message.created_at - offset)
    )
    await work.session.execute(
        update(Membership)
        .where(Membership.group_id == group_id)
        .values(
            last_read_at=Membership.last_read_at - offset, joined_at=Membership.joined_at - offset
        )
    )


@router.put("/polls/{poll_id}/deadline", status_code=204)
async def set_poll_deadline(
    poll_id: UUID, seconds: Annotated[float, Body(embed=True)], work: Work
) -> None:
    await work.session.execute(
        update(Poll)
        .where(Poll.id == poll_id)
        .values(closes_at=func.now() + timedelta(seconds=seconds))
    )
    work.add_job(Job.CLOSE_DUE_POLLS)


@router.post("/polls/{poll_id}/defer-closing", status_code=204)
async def defer_poll_closing(poll_id: UUID, work_factory: WorkFactory) -> None:
    """Records a failure, after which the worker leaves the poll open for hours."""
    error = TimeoutError(f"A test deferred the closing of poll {poll_id}")
    await record_failure(work_factory, DUE_POLLS.name, str(poll_id), len(RETRY_DELAYS), error)


@router.get("/rate-limited-page", response_class=HTMLResponse)
async def show_rate_limited_page(limiter: Limiter) -> None:
    """Fails as any page does past its limit, which a test cannot reach under the multiplier."""
    await limiter.enforce_limit(RateLimit("e2e-page", max_count=0, window_seconds=60), "anyone")


@router.put("/plans/{plan_id}/start", status_code=204)
async def set_plan_start(
    plan_id: UUID, seconds: Annotated[float, Body(embed=True)], work: Work
) -> None:
    """Unlike a move, it accepts a past time and keeps the RSVPs."""
    plan = await work.session.get_one(Plan, plan_id)
    group = await lock_group(work, plan.group_id)
    plan.starts_at = datetime.now(UTC) + timedelta(seconds=seconds)
    await record_change(group, EntityType.PLAN, plan_id)


@router.post("/groups/{group_id}/run-routines", status_code=204)
async def run_routines(group_id: UUID, work: Work) -> None:
    """Makes the group's routines daily ones at the current minute, and due."""
    zone = await load_zone(await lock_group(work, group_id))
    now = datetime.now(zone).replace(second=0, microsecond=0)
    await work.session.execute(
        update(Routine)
        .where(Routine.group_id == group_id, Routine.status == RoutineStatus.ACTIVE)
        .values(
            weekdays=list(range(7)),
            minute_of_day=now.hour * 60 + now.minute,
            next_run_at=now,
        )
    )
    work.add_job(Job.RUN_DUE_ROUTINES)
