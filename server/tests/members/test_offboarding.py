from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from shiftmark.requests.models import Request
from shiftmark.shifts.models import Shift
from tests.requests.builders import create_leave_request
from tests.support.database_search import find_tables_containing

LATITUDE = 40.41691234


@pytest.fixture(params=["removal", "deletion"])
def offboard_worker(request, manager_client, worker_client, worker):
    if request.param == "removal":
        return lambda: manager_client.delete(f"/members/{worker.id}")
    return lambda: worker_client.delete("/me")


@pytest.fixture
async def shared_position(session, phone, worker_client, site):
    position = {"lat": LATITUDE, "lon": site.lon}
    await worker_client.patch("/me", json={"shareLiveLocation": True})
    await phone.record_punch("in", datetime.now(UTC), fix=position | {"accuracyM": 10})
    await worker_client.put("/live-position", json=position)
    assert await find_tables_containing(session, str(LATITUDE)) == ["live_positions", "punches"]


async def test_offboarding_auto_closes_the_open_shift(session, phone, offboard_worker):
    await phone.record_punch("in", datetime.now(UTC))

    await offboard_worker()

    shift = await session.scalar(select(Shift))
    assert (shift.state, shift.auto_closed) == ("closed", True)


async def test_offboarding_withdraws_pending_requests(session, worker_client, offboard_worker):
    await create_leave_request(worker_client)

    await offboard_worker()

    assert await session.scalar(select(Request.status)) == "withdrawn"


@pytest.mark.usefixtures("shared_position")
async def test_offboarding_erases_coordinates(session, offboard_worker):
    await offboard_worker()

    assert await find_tables_containing(session, str(LATITUDE)) == []


@pytest.mark.usefixtures("shared_position")
async def test_turning_sharing_off_erases_coordinates(session, worker_client):
    await worker_client.patch("/me", json={"shareLiveLocation": False})

    assert await find_tables_containing(session, str(LATITUDE)) == []


@pytest.mark.usefixtures("shared_position")
async def test_sign_out_deletes_the_live_position(session, worker_client):
    await worker_client.post("/auth/sign-out")

    assert await find_tables_containing(session, str(LATITUDE)) == ["punches"]
