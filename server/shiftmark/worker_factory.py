import asyncio

import structlog
from celery import Celery

from shiftmark.account import tasks as account_tasks
from shiftmark.auth import tasks as auth_tasks
from shiftmark.core.celery import create_celery
from shiftmark.core.jobs import Job, run_job
from shiftmark.core.services import Services
from shiftmark.core.settings import Settings
from shiftmark.files import tasks as files_tasks
from shiftmark.members import tasks as members_tasks
from shiftmark.metadata import load_metadata
from shiftmark.notifications import tasks as notifications_tasks
from shiftmark.receipts import tasks as receipts_tasks
from shiftmark.shifts import tasks as shifts_tasks

JOBS = (
    *account_tasks.JOBS,
    *auth_tasks.JOBS,
    *files_tasks.JOBS,
    *members_tasks.JOBS,
    *notifications_tasks.JOBS,
    *receipts_tasks.JOBS,
    *shifts_tasks.JOBS,
)

logger = structlog.get_logger()


def create_worker(settings: Settings, services: Services) -> Celery:
    load_metadata()
    celery = create_celery(settings)
    # Pooled connections belong to one event loop, so the jobs of a process share a runner. It
    # creates its loop on first use, which is after the worker has forked.
    runner = asyncio.Runner()

    def register_job(job: Job) -> None:
        @celery.task(name=job.function.__name__, shared=False)
        def run_task(*arguments: str) -> None:
            try:
                runner.run(run_job(services, job.function, *arguments))
            except Exception:
                # Celery's own record would quote the exception's message.
                logger.exception("job_failed", job=job.function.__name__)

        if job.is_periodic:
            celery.add_periodic_task(
                settings.job_interval_seconds, run_task.s(), name=run_task.name
            )

    for job in JOBS:
        register_job(job)
    return celery
