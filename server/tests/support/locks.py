import asyncio

from sqlalchemy import text

TIMEOUT_S = 30
IS_BLOCKING = text(
    "SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


async def wait_for_blocked_statement(session):
    """Return once another connection waits for a lock that `session` holds."""
    async with asyncio.timeout(TIMEOUT_S):
        while not await session.scalar(IS_BLOCKING):  # noqa: ASYNC110
            await asyncio.sleep(0.01)
