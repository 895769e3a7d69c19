from fastapi import APIRouter

from forkroll.accounts.authentication import CurrentUser
from forkroll.core.injection import Limiter, Work
from forkroll.core.rate_limits import REPORTS_PER_USER
from forkroll.membership.access import GroupId
from forkroll.reports import service
from forkroll.reports.schemas import CreateReportRequest

router = APIRouter(tags=["moderation"])


@router.post("/groups/{groupId}/reports", status_code=204)
async def create_report(
    work: Work, user: CurrentUser, limiter: Limiter, group_id: GroupId, body: CreateReportRequest
) -> None:
    """A non-member can report only a searchable group itself. A retry adds no second report."""
    await limiter.enforce_limit(REPORTS_PER_USER, user.id)
    await service.create_report(work, user, group_id, body)
