import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.core.database import create_session
from shiftmark.core.services import Services

CALLBACK_TIMEOUT_S = 5
CALLBACKS_KEY = "after_commit_callbacks"

Callback = Callable[[Services], Awaitable[object]]

logger = structlog.get_logger()


def call_after_commit(session: AsyncSession, callback: Callback) -> None:
    """Run `callback` once the transaction has committed. A failure is logged, not raised."""
    session.info.setdefault(CALLBACKS_KEY, []).append(callback)


async def run_after_commit_callbacks(session: AsyncSession, services: Services) -> None:
    callbacks = session.info.pop(CALLBACKS_KEY, [])
    if not callbacks:
        return
    try:
        async with asyncio.timeout(CALLBACK_TIMEOUT_S):
            results = await asyncio.gather(
                *(callback(services) for callback in callbacks), return_exceptions=True
            )
    except TimeoutError as error:
        results = [error]
    for result in results:
        if isinstance(result, Exception):
            logger.warning("after_commit_callback_failed", error_type=type(result).__name__)


@asynccontextmanager
async def open_transaction(services: Services) -> AsyncIterator[AsyncSession]:
    """Open a transaction outside an HTTP request: in a job, a socket or a streamed response."""
    async with create_session(services.engine) as session:
        yield session
        await session.commit()
    await run_after_commit_callbacks(session, services)
