"""An organisation with one member per role, a second organisation, and their clients."""

import pytest

from shiftmark.members.models import Role
from tests.support.app_fixtures import create_http_client
from tests.support.builders import (
    create_member,
    create_organisation,
    create_site,
    create_token,
    create_user,
)


@pytest.fixture
async def organisation(session):
    return await create_organisation(session)


@pytest.fixture
async def other_organisation(session):
    return await create_organisation(session, name="Harbour Logistics")


@pytest.fixture
async def site(session, organisation, worker):
    return await create_site(session, organisation, name="Riverside Depot", members=[worker])


@pytest.fixture
async def admin(session, organisation):
    return await create_member(session, organisation, name="Elena Navarro", role=Role.ADMIN)


@pytest.fixture
async def admin_client(create_client, admin):
    return await create_client(admin)


@pytest.fixture
async def manager(session, organisation):
    return await create_member(session, organisation, name="Daniel Okafor", role=Role.MANAGER)


@pytest.fixture
async def manager_client(create_client, manager):
    return await create_client(manager)


@pytest.fixture
async def worker(session, organisation):
    return await create_member(session, organisation, name="Maya Lindqvist", role=Role.WORKER)


@pytest.fixture
async def worker_client(create_client, worker):
    return await create_client(worker)


@pytest.fixture
async def colleague(session, organisation):
    return await create_member(session, organisation, name="Tomas Novak", role=Role.WORKER)


@pytest.fixture
async def colleague_client(create_client, colleague):
    return await create_client(colleague)


@pytest.fixture
async def other_admin(session, other_organisation):
    return await create_member(session, other_organisation, name="Ingrid Bauer", role=Role.ADMIN)


@pytest.fixture
async def other_admin_client(create_client, other_admin):
    return await create_client(other_admin)


@pytest.fixture
async def non_member(session):
    """A user who belongs to no organisation."""
    return await create_user(session)


@pytest.fixture
async def non_member_client(app, session, non_member):
    return create_http_client(app, await create_token(session, non_member.id))
