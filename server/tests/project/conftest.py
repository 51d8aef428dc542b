"""The production entry points as real processes, on a database that holds the demo company."""

import pytest

from dev.seed.people import ADMIN
from dev.seed.steps import seed_empty_database
from shiftmark.auth.service import upsert_user
from shiftmark.auth.tokens import issue_token
from shiftmark.core.transactions import open_transaction
from shiftmark.services_factory import create_services
from tests.project.processes import (
    build_production_environment,
    is_healthy,
    parse_settings,
    run_python_module,
    wait_until,
)
from tests.support.database_fixtures import create_temporary_database
from tests.support.redis import REDIS_URL, delete_redis_keys
from tests.support.smtp_server import run_smtp_server


@pytest.fixture(scope="session")
def smtp_port(unused_tcp_port_factory):
    return unused_tcp_port_factory()


@pytest.fixture(scope="session")
def smtp_server(smtp_port):
    with run_smtp_server(smtp_port) as server:
        yield server


@pytest.fixture(scope="session")
def production_environment(template_name, tmp_path_factory, smtp_port, smtp_server):
    with create_temporary_database(template_name) as database_url:
        yield build_production_environment(
            database_url, REDIS_URL, smtp_port, tmp_path_factory.mktemp("files")
        )


@pytest.fixture(scope="session")
async def production_services(production_environment):
    settings = parse_settings(production_environment)
    services = create_services(settings)
    await seed_empty_database(services)
    yield services
    await services.engine.dispose()
    delete_redis_keys(settings)


@pytest.fixture(scope="session")
def api_log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("logs") / "api.log"


@pytest.fixture(scope="session")
def api_url(production_environment, production_services, api_log_path, unused_tcp_port_factory):
    port = unused_tcp_port_factory()
    url = f"http://127.0.0.1:{port}"
    command = ["uvicorn", "shiftmark.main:app", f"--port={port}"]
    with run_python_module(command, production_environment, api_log_path):
        wait_until(lambda: is_healthy(url))
        yield url


@pytest.fixture
async def admin_headers(production_services):
    async with open_transaction(production_services) as session:
        user = await upsert_user(session, email=ADMIN.email)
        token = issue_token(session, user_id=user.id, device_name=None)
    return {"Authorization": f"Bearer {token}"}
