import pytest

from tests.corrections.builders import build_times, create_correction, send_correction
from tests.members.builders import invite_member
from tests.support.builders import create_member, create_site
from tests.support.clock import format_time, freeze_time
from tests.support.responses import get_invalid_fields, get_refusal, read_json


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"reason": "  "}, "reason"),
        ({"siteId": None}, "siteId"),
        ({"void": True}, "shiftId"),
        ({"startAt": None}, "startAt"),
        ({"startAt": "0001-01-01T00:00:00+14:00"}, "startAt"),
        ({"endAt": None}, "endAt"),
        ({"endAt": format_time("Mon 09:00:59")}, "endAt"),
        ({"endAt": format_time("Wed 09:01")}, "endAt"),
        ({"now": "Mon 16:59"}, "endAt"),
        ({"paidBreakMin": -1}, "paidBreakMin"),
        ({"paidBreakMin": 240, "unpaidBreakMin": 241}, "unpaidBreakMin"),
    ],
)
async def test_invalid_correction_names_its_field(worker_client, site, fields, expected_field):
    valid_fields = {"siteId": str(site.id), **build_times("Mon 09:00", "Mon 17:00")}

    response = await send_correction(worker_client, **valid_fields | fields)

    assert get_invalid_fields(response) == [expected_field]


async def test_others_cannot_correct_a_shift(shift, colleague_client, other_admin_client):
    status_codes = {
        (await send_correction(client, shiftId=shift["id"], void=True, **fields)).status_code
        for client in (colleague_client, other_admin_client)
        for fields in ({}, {"memberId": shift["memberId"]})
    }

    assert status_codes == {404}


async def test_shift_must_belong_to_the_named_member(manager_client, shift, colleague):
    response = await send_correction(
        manager_client, memberId=str(colleague.id), shiftId=shift["id"], void=True
    )

    assert response.status_code == 404


async def test_site_of_another_organisation_is_not_found(
    worker_client, session, other_organisation
):
    site = await create_site(session, other_organisation)

    response = await send_correction(
        worker_client, siteId=str(site.id), **build_times("Mon 09:00", "Mon 17:00")
    )

    assert response.status_code == 404


async def test_invited_member_cannot_be_given_a_shift(manager_client, session, organisation, site):
    member = await create_member(session, organisation, status="invited")

    response = await send_correction(
        manager_client,
        memberId=str(member.id),
        siteId=str(site.id),
        **build_times("Mon 09:00", "Mon 17:00"),
    )

    assert get_refusal(response) == (409, "member_not_joined")


async def test_revoked_invitation_cannot_be_given_a_shift(manager_client, site):
    invitation = await invite_member(manager_client)
    await manager_client.delete(f"/members/{invitation['id']}")

    response = await send_correction(
        manager_client,
        memberId=invitation["id"],
        siteId=str(site.id),
        **build_times("Mon 09:00", "Mon 17:00"),
    )

    assert get_refusal(response) == (409, "member_not_joined")


async def test_local_times_are_read_in_the_zone_of_the_organisation(worker_client, shift):
    correction = await create_correction(
        worker_client,
        shiftId=shift["id"],
        localStartAt="2027-03-01T00:30",
        localEndAt="2027-03-01T08:00",
    )

    assert correction["after"]["startAt"] == "2027-02-28T23:30:00Z"
    assert correction["date"] == "2027-03-01"


async def test_local_time_that_the_clocks_skipped_is_refused(worker_client, shift):
    response = await send_correction(
        worker_client,
        now="2027-03-29 09:00",
        shiftId=shift["id"],
        localStartAt="2027-03-28T02:30",
        localEndAt="2027-03-28T08:00",
    )

    assert get_refusal(response) == (422, "skipped_local_time")


async def test_unchanged_local_time_in_a_repeated_hour_keeps_its_instant(phone):
    shift = await phone.record_shift("2026-10-24 22:00", "2026-10-25T02:30+01:00")

    correction = await create_correction(
        phone.client,
        shiftId=shift["id"],
        localStartAt="2026-10-24T21:00",
        localEndAt="2026-10-25T02:30",
    )

    assert correction["after"]["endAt"] == shift["endAt"]


async def test_duration_counts_the_extra_hour_of_a_clock_change(worker_client):
    params = {"localStartAt": "2026-10-24T22:00", "localEndAt": "2026-10-25T06:00"}

    with freeze_time("Mon 09:00"):
        response = await worker_client.get("/corrections/duration", params=params)

    assert read_json(response) == {"elapsedMin": 540}
