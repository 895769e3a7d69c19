"""The worker job that tells the operator about each report."""

from email.message import EmailMessage
from uuid import UUID

from sqlalchemy import func, update

from forkroll.accounts.mail_delivery import CLAIM_DURATION
from forkroll.config import Settings
from forkroll.core.mail import Mailer, create_message
from forkroll.core.retries import RowQueue, process_due_rows
from forkroll.core.unit_of_work import UnitOfWorkFactory
from forkroll.reports.models import Report

UNMAILED_REPORTS = RowQueue(
    "report_mail", Report.id, Report.mail_due_at <= func.now(), Report.mail_due_at
)


def build_message(settings: Settings, report: Report) -> EmailMessage:
    """Names no person and quotes nothing, because a support mailbox can have many readers."""
    subject = f"Forkroll report: {report.target_type} ({report.reason})"
    message = create_message(settings, settings.operator_contact.email, subject)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(
        f"A user of {settings.public_url} reported a {report.target_type}.\n"
        "Act on it within 24 hours. To read it, run:\n\n"
        f"forkroll reports show {report.id}\n"
    )
    return message


async def deliver_report_mail(
    work_factory: UnitOfWorkFactory, settings: Settings, mailer: Mailer
) -> None:
    async def send_report_mail(report_id: UUID) -> None:
        update_report = update(Report).where(Report.id == report_id)
        async with work_factory.begin() as work:
            report = await work.session.scalar(
                update_report.where(UNMAILED_REPORTS.is_due)
                .values(mail_due_at=func.now() + CLAIM_DURATION)
                .returning(Report)
            )
        if report is None:
            return
        # A rejected operator address raises, so that the failure is logged and retried.
        await mailer.send_mail(build_message(settings, report))
        async with work_factory.begin() as work:
            await work.session.execute(update_report.values(mail_due_at=None))

    await process_due_rows(work_factory, UNMAILED_REPORTS, send_report_mail)
