"""Declaring and enqueueing background jobs."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Concatenate

from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.core.services import Services
from shiftmark.core.transactions import call_after_commit, open_transaction

DEFAULT_QUEUE = "default"
RECEIPTS_QUEUE = "receipts"

JobFunction = Callable[Concatenate[AsyncSession, Services, ...], Awaitable[object]]


@dataclass(frozen=True)
class Job:
    """A Celery task named after `function`, which receives a session, the services and strings.

    A periodic job runs every JOB_INTERVAL_SECONDS, and must be safe to run twice or late.
    """

    function: JobFunction
    is_periodic: bool = False


async def run_job(services: Services, function: JobFunction, *arguments: str) -> None:
    async with open_transaction(services) as session:
        await function(session, services, *arguments)


def enqueue_job(
    session: AsyncSession, function: JobFunction, *arguments: str, queue: str = DEFAULT_QUEUE
) -> None:
    """Enqueue a job after the commit, once per transaction. It is lost if Redis is down."""
    name = function.__name__
    enqueued_jobs = session.info.setdefault("enqueued_jobs", set())
    if (name, arguments) not in enqueued_jobs:
        enqueued_jobs.add((name, arguments))
        call_after_commit(
            session, lambda services: services.job_queue.enqueue(name, arguments, queue)
        )
