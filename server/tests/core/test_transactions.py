from dataclasses import replace
from unittest.mock import AsyncMock

from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient
from sqlalchemy import func, select

from shiftmark.auth.models import User
from shiftmark.core.dependencies import SessionDep
from shiftmark.core.error_handlers import register_error_handlers
from shiftmark.core.errors import ConflictError
from shiftmark.core.transactions import call_after_commit
from shiftmark.services_factory import create_services
from tests.support.builders import create_user
from tests.support.responses import get_refusal

EMAIL = "ana@example.com"


class CommittingError(ConflictError):
    commits_transaction = True


async def call_route(services, *, callback, error=None):
    """Call a route that adds a user, registers `callback` and raises `error`, if any."""
    app = FastAPI()
    app.state.services = services
    register_error_handlers(app)

    @app.post("/")
    async def add_user(session: SessionDep):
        session.add(User(email=EMAIL))
        call_after_commit(session, callback)
        if error:
            raise error

    transport = ASGITransport(app, raise_app_exceptions=False)
    return await AsyncClient(transport=transport).post("http://api.test/")


async def count_users(session):
    return await session.scalar(select(func.count(User.id)))


async def test_callback_sees_the_committed_rows(services, session):
    user_counts = []

    async def record_user_count(_services):
        user_counts.append(await count_users(session))

    await call_route(services, callback=record_user_count)

    assert user_counts == [1]


async def test_refusal_discards_writes_and_callbacks(services, session):
    callback = AsyncMock()

    await call_route(services, callback=callback, error=ConflictError)

    assert (await count_users(session), callback.await_count) == (0, 0)


async def test_committing_refusal_keeps_writes_and_callbacks(services, session):
    callback = AsyncMock()

    await call_route(services, callback=callback, error=CommittingError)

    assert (await count_users(session), callback.await_count) == (1, 1)


async def test_failed_commit_is_not_acknowledged(services, session):
    await create_user(session, email=EMAIL)

    response = await call_route(services, callback=AsyncMock())

    assert get_refusal(response) == (500, "internal_error")


async def test_request_succeeds_while_redis_is_down(
    app, manager_client, settings, engine, unused_tcp_port
):
    settings.redis_url = f"redis://127.0.0.1:{unused_tcp_port}"
    app.state.services = replace(create_services(settings), engine=engine)

    response = await manager_client.post("/members", json={"email": EMAIL})

    assert response.status_code == 201
