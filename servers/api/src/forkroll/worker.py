"""Assembles the Celery worker and scheduler."""

import asyncio
import logging
from functools import cache, partial

from celery import Celery

from forkroll.accounts.mail_delivery import deliver_mail
from forkroll.chat.search.indexing import index_messages
from forkroll.cleanup import delete_expired_records
from forkroll.config import Settings
from forkroll.core.error_handlers import OUTAGE_ERRORS
from forkroll.core.jobs import Job, create_celery, send_job
from forkroll.core.mail import MailUnavailableError
from forkroll.core.unit_of_work import UnitOfWorkFactory
from forkroll.dependencies import Dependencies
from forkroll.notifications.delivery import deliver_notifications
from forkroll.notifications.mail_delivery import deliver_notification_mail
from forkroll.photos.service import delete_expired_photos
from forkroll.polls.closing import close_due_polls
from forkroll.reports.mail_delivery import deliver_report_mail
from forkroll.routines.running import run_due_routines
from forkroll.workflows.thumbnails import create_thumbnails

logger = logging.getLogger(__name__)

# A job that is cancelled keeps its committed progress, and its next run continues from there.
JOB_TIMEOUT_SECONDS = 120
JOB_INTERVAL_SECONDS = {
    Job.DELIVER_MAIL: 10,
    Job.DELIVER_NOTIFICATIONS: 10,
    Job.DELIVER_NOTIFICATION_MAIL: 30,
    Job.RUN_DUE_ROUTINES: 5,
    Job.DELIVER_REPORT_MAIL: 60,
    Job.CLOSE_DUE_POLLS: 5,
    Job.CREATE_THUMBNAILS: 60,
    Job.INDEX_MESSAGES: 300,
    Job.DELETE_EXPIRED_PHOTOS: 600,
    Job.DELETE_EXPIRED_RECORDS: 3600,
}


async def run_job(
    job: Job, settings: Settings, dependencies: Dependencies, work_factory: UnitOfWorkFactory
) -> None:
    match job:
        case Job.DELIVER_MAIL:
            await deliver_mail(work_factory, settings, dependencies.mailer)
        case Job.DELIVER_NOTIFICATIONS:
            await deliver_notifications(work_factory, dependencies.push_gateway)
        case Job.DELIVER_NOTIFICATION_MAIL:
            await deliver_notification_mail(work_factory, settings, dependencies.mailer)
        case Job.RUN_DUE_ROUTINES:
            await run_due_routines(work_factory)
        case Job.DELIVER_REPORT_MAIL:
            await deliver_report_mail(work_factory, settings, dependencies.mailer)
        case Job.CLOSE_DUE_POLLS:
            await close_due_polls(work_factory)
        case Job.CREATE_THUMBNAILS:
            await create_thumbnails(work_factory, dependencies.file_storage)
        case Job.INDEX_MESSAGES:
            await index_messages(work_factory)
        case Job.DELETE_EXPIRED_PHOTOS:
            await delete_expired_photos(work_factory, dependencies.file_storage)
        case Job.DELETE_EXPIRED_RECORDS:
            await delete_expired_records(work_factory)


@cache
def get_process_runner() -> asyncio.Runner:
    """Pooled connections belong to one event loop, so a worker process keeps its loop."""
    return asyncio.Runner()


def create_worker(settings: Settings, dependencies: Dependencies) -> Celery:
    celery = create_celery(settings)
    work_factory = UnitOfWorkFactory(
        dependencies.engine, dependencies.redis, partial(send_job, celery)
    )

    def register_task(job: Job) -> None:
        @celery.task(name=job.value, shared=False)
        def run_task() -> None:
            # The periodic run is the retry. Celery's own failure log would quote the exception.
            try:
                job_run = run_job(job, settings, dependencies, work_factory)
                get_process_runner().run(asyncio.wait_for(job_run, JOB_TIMEOUT_SECONDS))
            except (*OUTAGE_ERRORS, MailUnavailableError) as error:
                logger.warning("Job %s failed during an outage: %s", job, type(error).__name__)
            except Exception:
                logger.exception("Job %s failed", job)

    for job in Job:
        register_task(job)
    return celery


def create_scheduler(settings: Settings) -> Celery:
    celery = create_celery(settings)
    # The schedule is fixed, so the scheduler needs no state file.
    celery.conf.beat_scheduler = "celery.beat:Scheduler"
    celery.conf.beat_schedule = {
        job.value: {"task": job.value, "schedule": seconds, "options": {"expires": seconds}}
        for job, seconds in JOB_INTERVAL_SECONDS.items()
    }
    return celery
