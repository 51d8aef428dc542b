from datetime import date, time

import pytest

from shiftmark.offsite.models import OffsiteRequest
from tests.corrections.builders import send_decision
from tests.punches.builders import build_fix
from tests.support.builders import save_row


@pytest.fixture
def create_offsite_request(session, worker):
    """Creates a request for Monday from 09:00 to 17:00."""

    async def create(status):
        request = OffsiteRequest(
            organisation_id=worker.organisation_id,
            member_id=worker.id,
            status=status,
            date=date(2027, 3, 1),
            from_time=time(9),
            to_time=time(17),
            place="Client's warehouse",
            reason="Stocktake at the client",
        )
        return await save_row(session, request)

    return create


@pytest.fixture
def outside_fix(site):
    return build_fix(site, 400)


async def test_covered_punch_is_verified_with_a_note(phone, create_offsite_request, outside_fix):
    request = await create_offsite_request("approved")

    punch = await phone.record_punch("in", "Mon 10:00", fix=outside_fix)

    assert (punch["verdict"], punch["reasons"]) == ("verified", ["Covered by off-site request"])
    assert (await phone.get_only_shift())["offsiteRequestId"] == str(request.id)


@pytest.mark.parametrize(
    ("at", "expected"),
    [
        ("Mon 08:59:59", "flagged"),
        ("Mon 09:00:00", "verified"),
        ("Mon 17:00:59", "verified"),
        ("Mon 17:01:00", "flagged"),
    ],
)
async def test_window_is_in_local_time_and_includes_its_last_minute(
    phone, create_offsite_request, outside_fix, at, expected
):
    await create_offsite_request("approved")

    assert (await phone.record_punch("in", at, fix=outside_fix))["verdict"] == expected


async def test_pending_request_covers_nothing(phone, create_offsite_request, outside_fix):
    await create_offsite_request("pending")

    assert (await phone.record_punch("in", "Mon 10:00", fix=outside_fix))["verdict"] == "flagged"


async def test_cover_clears_only_outside_zone(phone, create_offsite_request, outside_fix):
    await create_offsite_request("approved")

    punch = await phone.record_punch("in", "Mon 10:00", fix=outside_fix, mocked=True)

    assert punch["reasonCodes"] == ["mock_location", "offsite_cover"]
    assert punch["verdict"] == "flagged"


async def test_approval_covers_unreviewed_punches_inside_its_window(
    phone, manager_client, create_offsite_request, outside_fix
):
    request = await create_offsite_request("pending")
    await phone.record_punch("in", "Mon 10:00", fix=outside_fix)
    await phone.record_punch("break_start", "Mon 12:00", fix=outside_fix)
    await phone.record_punch("out", "Mon 18:00", fix=outside_fix)

    await send_decision(manager_client, request.id)

    punches = (await phone.get_only_shift())["punches"]
    assert [punch["verdict"] for punch in punches] == ["verified", "verified", "flagged"]


async def test_approval_clears_the_flag_of_a_fully_covered_shift(
    phone, manager_client, create_offsite_request, outside_fix
):
    request = await create_offsite_request("pending")
    await phone.record_shift("Mon 09:00", "Mon 17:00", fix=outside_fix)

    await send_decision(manager_client, request.id)

    assert (await phone.get_only_shift())["reviewStatus"] == "verified"


async def test_approval_leaves_a_reviewed_punch_as_it_is(
    phone, manager_client, create_offsite_request, outside_fix
):
    request = await create_offsite_request("pending")
    punch = await phone.record_punch("in", "Mon 10:00", fix=outside_fix)
    await send_decision(manager_client, punch["id"], "reject", comment="Not at the depot")

    await send_decision(manager_client, request.id)

    assert (await phone.get_only_shift())["punches"][0]["reasonCodes"] == ["outside_zone"]
