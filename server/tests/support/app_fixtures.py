import secrets
from datetime import UTC, datetime

import pytest
import time_machine
from httpx import ASGITransport, AsyncClient
from obstore.store import MemoryStore

from shiftmark.app_factory import create_app
from shiftmark.core.services import Services
from shiftmark.core.settings import Settings
from tests.support.builders import create_token
from tests.support.redis import REDIS_URL
from tests.support.stand_ins import FakeEventPublisher, FakeJobQueue, FakeMailSender, FakePushSender


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        redis_url=REDIS_URL,
        redis_key_prefix=f"shiftmark-test-{secrets.token_hex(6)}:",
        secret_key="test-secret-key",
        file_storage_url=(tmp_path / "files").as_uri(),
        smtp_host="smtp.invalid",
        smtp_port=587,
        mail_from="Shiftmark <no-reply@example.com>",
    )


@pytest.fixture
def services(engine):
    return Services(
        engine=engine,
        mail_sender=FakeMailSender(),
        push_sender=FakePushSender(),
        event_publisher=FakeEventPublisher(),
        job_queue=FakeJobQueue(),
        file_store=MemoryStore(),
    )


@pytest.fixture(scope="session")
def app_cache():
    return {}


@pytest.fixture
def app(app_cache, settings, services):
    """The API with this test's settings and services. Routes are built once per run."""
    if not app_cache:
        app_cache["app"] = create_app(settings, services)
    app = app_cache["app"]
    app.state.settings = settings
    app.state.services = services
    return app


def create_http_client(app, token=None):
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    return AsyncClient(transport=ASGITransport(app), base_url="http://api.test", headers=headers)


def copy_client_with_ip(app, client, ip):
    """The API sees `ip` as the sender. Requests stay in the process, so nothing connects to it."""
    transport = ASGITransport(app, client=(ip, 50_000))
    return AsyncClient(transport=transport, base_url=client.base_url, headers=client.headers)


@pytest.fixture
def anonymous_client(app):
    return create_http_client(app)


@pytest.fixture
def create_client(app, session):
    """`await create_client(member)` returns a client that is signed in as that member."""

    async def create(member):
        return create_http_client(app, await create_token(session, member.user_id))

    return create


@pytest.fixture
def frozen_clock():
    """Stops the clock. `frozen_clock.shift(timedelta(...))` advances it."""
    with time_machine.travel(datetime(2027, 3, 1, 8, tzinfo=UTC), tick=False) as traveller:
        yield traveller
