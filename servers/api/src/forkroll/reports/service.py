"""Filing a report. The reporter learns nothing from it, and nobody else in the group hears."""

from uuid import UUID

from sqlalchemy import select

from forkroll.accounts.authentication import AuthenticatedUser
from forkroll.accounts.locking import lock_user
from forkroll.core.jobs import Job
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.membership.access import load_group
from forkroll.reports.models import IS_OPEN, Report
from forkroll.reports.schemas import CreateReportRequest
from forkroll.reports.targets import load_target


async def create_report(
    work: UnitOfWork, user: AuthenticatedUser, group_id: UUID, request: CreateReportRequest
) -> None:
    await lock_user(work.session, user.id)
    target = await load_target(await load_group(work, group_id), user, request)
    # `content` is compared too, or the reporter's export would link a review to its later edit.
    values = {
        "reporter_id": user.id,
        "group_id": group_id,
        "target_type": request.target_type,
        "target_id": target.id,
        "content": target.content,
        "reason": request.reason,
        "details": request.details or None,
    }
    if await work.session.scalar(select(Report.id).filter_by(**values).where(IS_OPEN)) is None:
        work.session.add(Report(author_id=target.author_id, **values))
        work.add_job(Job.DELIVER_REPORT_MAIL)
