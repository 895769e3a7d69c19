"""Liveness and readiness probes."""

from fastapi import APIRouter, Request
from sqlalchemy import select

from forkroll.core.errors import ErrorCode, UnavailableError
from forkroll.core.injection import Work

router = APIRouter(prefix="/health", include_in_schema=False)


@router.get("/live", status_code=204)
async def check_liveness() -> None:
    """Succeeds while the process serves requests, whatever the state of its dependencies."""


@router.get("/ready", status_code=204)
async def check_readiness(request: Request, work: Work) -> None:
    await work.session.execute(select(1))
    if not request.app.state.socket_hub.is_subscribed:
        raise UnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "The Redis subscription is down")
