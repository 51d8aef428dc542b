import pytest

from shiftmark.members.models import Role
from tests.account.history import PERSONAL_MARKER, record_manager_history, record_own_history
from tests.members.builders import invite_member
from tests.support.builders import create_member, create_site


@pytest.fixture
async def history_client(
    session, organisation, create_client, admin_client, other_admin_client, worker, phone
):
    """The client of a manager with a full history, who is also invited to another organisation."""
    member = await create_member(
        session,
        organisation,
        role=Role.MANAGER,
        name=f"{PERSONAL_MARKER} Quist",
        email=f"{PERSONAL_MARKER.lower()}@example.com",
        employee_number=f"{PERSONAL_MARKER}-7",
    )
    client = await create_client(member)
    await record_own_history(
        client, admin_client, await create_site(session, organisation, members=[member])
    )
    await record_manager_history(client, worker, phone)
    await invite_member(other_admin_client, member.email)
    return client
