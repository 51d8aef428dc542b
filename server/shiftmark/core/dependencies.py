import asyncio
from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import BackgroundTasks, Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import exc
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.core.database import create_session
from shiftmark.core.errors import ApiError
from shiftmark.core.services import Services
from shiftmark.core.settings import Settings
from shiftmark.core.transactions import run_after_commit_callbacks

CHECKOUT_TIMEOUT_S = 30


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def get_services(connection: HTTPConnection) -> Services:
    return cast(Services, connection.app.state.services)


async def get_client_ip(connection: HTTPConnection) -> str | None:
    return connection.client.host if connection.client else None


ClientIpDep = Annotated[str | None, Depends(get_client_ip)]
SettingsDep = Annotated[Settings, Depends(get_settings)]
ServicesDep = Annotated[Services, Depends(get_services)]


async def get_session(
    connection: HTTPConnection, background_tasks: BackgroundTasks
) -> AsyncIterator[AsyncSession]:
    services = await get_services(connection)
    async with create_session(services.engine) as session:
        await _check_out_connection(session, services)
        # Background tasks run after the response, so an unreachable Redis cannot delay it. An
        # exception discards them.
        background_tasks.add_task(run_after_commit_callbacks, session, services)
        try:
            yield session
        except ApiError as error:
            if error.commits_transaction:
                await session.commit()
                error.background_tasks = background_tasks
            raise
        await session.commit()


async def _check_out_connection(session: AsyncSession, services: Services) -> None:
    """Wait in arrival order. The pool lets newcomers overtake, which starves a long queue."""
    try:
        async with asyncio.timeout(CHECKOUT_TIMEOUT_S), services.checkout_lock:
            await session.connection()
    except TimeoutError as error:
        raise exc.TimeoutError from error


# With the default scope the commit would follow the response, and a failed commit would be a 200.
SessionDep = Annotated[AsyncSession, Depends(get_session, scope="function")]
