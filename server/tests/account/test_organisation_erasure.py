"""The purge of the last account that has belonged to an organisation."""

import asyncio

import pytest
from sqlalchemy import select

from shiftmark.shifts.models import Shift
from tests.account.builders import request_deletion, run_purge
from tests.account.history import PERSONAL_MARKER
from tests.members.builders import invite_member
from tests.punches.builders import Phone
from tests.support.builders import create_site
from tests.support.database_search import find_tables_containing

HOME_LAT = 40.41691234
HOME_LON = -3.70354321


@pytest.fixture(autouse=True)
async def home_business(session, organisation, admin, admin_client):
    """An organisation with its admin's name, a shift at their home and a relative's invitation."""
    await admin_client.patch("/organisation", json={"name": f"{PERSONAL_MARKER} Cleaning"})
    await invite_member(admin_client, f"{PERSONAL_MARKER}.junior@example.com")
    home = await create_site(
        session,
        organisation,
        members=[admin],
        name=f"{PERSONAL_MARKER}'s flat",
        address=f"Villa {PERSONAL_MARKER}",
        lat=HOME_LAT,
        lon=HOME_LON,
        wifi_names=[PERSONAL_MARKER],
        network_ips=["81.2.69.142"],
    )
    await Phone(admin_client, home).record_shift(
        "Mon 09:00", "Mon 17:00", fix=None, wifiName=PERSONAL_MARKER
    )


@pytest.mark.parametrize("value", [PERSONAL_MARKER, HOME_LAT, HOME_LON, "81.2.69.142"])
async def test_purge_of_the_only_member_erases_what_identifies_them(
    session, services, admin_client, value
):
    await run_purge(services, await request_deletion(admin_client))

    assert await find_tables_containing(session, str(value)) == []


async def test_purge_of_the_only_member_keeps_their_closed_shifts(session, services, admin_client):
    await run_purge(services, await request_deletion(admin_client))

    assert list(await session.scalars(select(Shift.net_min))) == [480]


async def test_purge_of_the_only_member_leaves_other_organisations_unchanged(
    session, services, other_admin_client
):
    await run_purge(services, await request_deletion(other_admin_client))

    table_names = await find_tables_containing(session, PERSONAL_MARKER)
    assert table_names == ["organisations", "members", "sites", "punches"]


async def test_organisation_stays_while_a_former_member_has_an_account(
    session, services, admin_client, worker
):
    await admin_client.delete(f"/members/{worker.id}")

    await run_purge(services, await request_deletion(admin_client))

    assert await find_tables_containing(session, f"{PERSONAL_MARKER} Cleaning") == ["organisations"]


async def test_simultaneous_purges_of_the_last_two_accounts_erase_the_organisation(
    session, services, admin_client, worker_client
):
    await request_deletion(worker_client)
    purge_at = await request_deletion(admin_client)

    await asyncio.gather(run_purge(services, purge_at), run_purge(services, purge_at))

    assert await find_tables_containing(session, PERSONAL_MARKER) == []
