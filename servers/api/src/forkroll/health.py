"""Liveness and readiness probes."""

from fastapi import APIRouter, Request
from sqlalchemy import exc, text

from forkroll.core.errors import ErrorCode, UnavailableError
from forkroll.core.injection import Work
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.migrations import list_outdated_revisions

router = APIRouter(prefix="/health", include_in_schema=False)


async def is_schema_current(work: UnitOfWork) -> bool:
    """An unknown revision is a newer one, because an upgrade migrates before it restarts."""
    try:
        revision = await work.session.scalar(text("SELECT version_num FROM alembic_version"))
    except exc.ProgrammingError:
        return False
    return revision is not None and revision not in list_outdated_revisions()


@router.get("/live", status_code=204)
async def check_liveness() -> None:
    """Succeeds while the process serves requests, whatever the state of its dependencies."""


@router.get("/ready", status_code=204)
async def check_readiness(request: Request, work: Work) -> None:
    if not await is_schema_current(work):
        raise UnavailableError(
            ErrorCode.SERVICE_UNAVAILABLE, "The database lacks a migration; run `forkroll migrate`"
        )
    if not request.app.state.socket_hub.is_subscribed:
        raise UnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "The Redis subscription is down")
