"""What an operator does with reports."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, func, select, update

from forkroll.accounts.models import User
from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.chat.deletion import erase_message, erase_photo
from forkroll.chat.models import Message
from forkroll.core.errors import ConflictError, ErrorCode, NotFoundError
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.guests.models import Guest
from forkroll.guests.service import withdraw_guest
from forkroll.membership.access import GroupContext, lock_group
from forkroll.membership.models import Group
from forkroll.photos.models import Photo
from forkroll.reports.models import IS_OPEN, Report, ReportTargetType
from forkroll.restaurants.models import Restaurant
from forkroll.restaurants.reviews.models import Review
from forkroll.workflows.group_deletion import delete_group

EXCERPT_LENGTH = 60


async def require_report(work: UnitOfWork, report_id: UUID) -> Report:
    report = await work.session.get(Report, report_id)
    if report is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"Report {report_id} was not found")
    return report


async def list_reports(work: UnitOfWork, *, include_resolved: bool) -> list[str]:
    """Returns one line per report, oldest first. `repr` escapes terminal control characters."""
    statement = select(Report).order_by(Report.created_at)
    reports = await work.session.scalars(
        statement if include_resolved else statement.where(IS_OPEN)
    )
    return [
        f"{report.id}  {report.created_at:%Y-%m-%d %H:%M}  "
        f"{'resolved' if report.resolved_at else 'open':8}  {report.target_type:7}  "
        f"{report.reason:17}  {report.content[:EXCERPT_LENGTH]!r}"
        for report in reports
    ]


async def describe_report(work: UnitOfWork, report_id: UUID) -> list[str]:
    report = await require_report(work, report_id)
    group = await work.session.get(Group, report.group_id)

    async def describe_user(user_id: UUID | None) -> str:
        user = await work.session.get(User, user_id) if user_id else None
        if user is None:
            return "no account"
        report_count = await work.session.scalar(
            select(func.count()).where(Report.author_id == user.id)
        )
        status = "suspended" if user.is_suspended else "active"
        return (
            f"{user.email} {user.display_name!r} ({status}; reports against them: {report_count})"
        )

    fields = {
        "Filed": f"{report.created_at:%Y-%m-%d %H:%M} UTC",
        "Target": f"{report.target_type} {report.target_id}",
        "Group": f"{report.group_id} {repr(group.name) if group else '(deleted)'}",
        "Content": repr(report.content),
        "Author": await describe_user(report.author_id),
        "Reporter": await describe_user(report.reporter_id),
        "Reason": f"{report.reason} {report.details or ''!r}",
        "Status": f"resolved: {report.resolution}" if report.resolved_at else "open",
    }
    return [f"{name + ':':10}{value}" for name, value in fields.items()]


async def resolve_report(work: UnitOfWork, report_id: UUID, resolution: str) -> None:
    report = await require_report(work, report_id)
    report.resolved_at, report.resolution = datetime.now(UTC), resolution


async def erase_target(group: GroupContext, report: Report) -> None:
    """Does nothing if the target is already gone."""
    session, target_id = group.session, report.target_id
    match report.target_type:
        case ReportTargetType.MESSAGE:
            await erase_message(group, await session.get_one(Message, target_id))
        case ReportTargetType.PHOTO:
            if photo := await session.get(Photo, target_id):
                await erase_photo(group, photo)
        case ReportTargetType.REVIEW:
            await session.execute(delete(Review).filter_by(id=target_id))
        case ReportTargetType.TIP:
            await session.execute(update(Restaurant).filter_by(id=target_id).values(tip=None))
            await record_change(group, EntityType.RESTAURANT, target_id)
        case ReportTargetType.GUEST:
            if guest := await session.get(Guest, target_id):
                await withdraw_guest(group, guest)
        case ReportTargetType.GROUP:
            await delete_group(group)
        case ReportTargetType.MEMBER:
            raise ConflictError(ErrorCode.CONFLICT, "Suspend or delete a reported member's account")


async def remove_reported_content(work: UnitOfWork, report_id: UUID) -> None:
    """Also resolves every open report of the same target."""
    report = await require_report(work, report_id)
    if await work.session.get(Group, report.group_id):
        await erase_target(await lock_group(work, report.group_id), report)
    await work.session.execute(
        update(Report)
        .filter_by(target_type=report.target_type, target_id=report.target_id)
        .where(IS_OPEN)
        .values(resolved_at=func.now(), resolution="Content removed")
    )
