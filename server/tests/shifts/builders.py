from shiftmark.core.jobs import run_job
from shiftmark.shifts.tasks import JOBS
from tests.support.clock import freeze_time


async def run_shift_jobs(services, now):
    with freeze_time(now):
        for job in JOBS:
            await run_job(services, job.function)
