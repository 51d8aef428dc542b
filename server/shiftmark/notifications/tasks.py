from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.core.jobs import Job
from shiftmark.core.services import Services
from shiftmark.notifications.pushes import claim_due_pushes, send_pushes_after_commit


async def retry_pushes(session: AsyncSession, _services: Services) -> None:
    send_pushes_after_commit(session, await claim_due_pushes(session))


JOBS = [Job(retry_pushes, is_periodic=True)]
