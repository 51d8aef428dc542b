import asyncio

import pytest

from tests.corrections.builders import send_decision
from tests.notifications.builders import list_notification_kinds
from tests.punches.builders import Phone
from tests.support.builders import create_site
from tests.support.responses import get_refusal


@pytest.fixture
async def flagged_punch_ids(phone):
    clock_in = await phone.record_punch("in", "Mon 09:00", mocked=True)
    clock_out = await phone.record_punch("out", "Mon 17:00", mocked=True)
    return [clock_in["id"], clock_out["id"]]


async def test_shift_stays_flagged_while_one_punch_is_unreviewed(
    phone, manager_client, flagged_punch_ids
):
    await send_decision(manager_client, flagged_punch_ids[0])

    assert (await phone.get_only_shift())["flagged"] is True


@pytest.mark.parametrize(
    ("decision", "expected"), [("approve", "accepted"), ("reject", "rejected")]
)
async def test_last_review_clears_the_flag_and_changes_no_minutes(
    phone, manager_client, flagged_punch_ids, decision, expected
):
    await send_decision(manager_client, flagged_punch_ids[0], decision, comment="Checked")
    await send_decision(manager_client, flagged_punch_ids[1])

    shift = await phone.get_only_shift()
    assert (shift["reviewStatus"], shift["flagged"], shift["netMin"]) == (expected, False, 480)


async def test_shift_shows_the_rejection_and_its_comment(phone, manager_client, flagged_punch_ids):
    await send_decision(manager_client, flagged_punch_ids[0], "reject", comment="You came at ten")

    punch = (await phone.get_only_shift())["punches"][0]
    assert (punch["reviewStatus"], punch["reviewerName"], punch["reviewComment"]) == (
        "rejected",
        "Daniel Okafor",
        "You came at ten",
    )


async def test_review_notifies_the_worker(manager_client, worker, session, flagged_punch_ids):
    await send_decision(manager_client, flagged_punch_ids[0])

    assert await list_notification_kinds(session, worker) == ["punch_accepted"]


async def test_of_two_simultaneous_reviews_one_wins(
    manager_client, admin_client, flagged_punch_ids
):
    path = f"/requests/{flagged_punch_ids[0]}/decision"
    body = {"decision": "approve", "version": 1}

    responses = await asyncio.gather(
        manager_client.post(path, json=body), admin_client.post(path, json=body)
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_verified_punch_cannot_be_reviewed(phone, manager_client):
    punch = await phone.record_punch("in", "Mon 09:00")

    assert get_refusal(await send_decision(manager_client, punch["id"])) == (409, "not_pending")


async def test_manager_cannot_review_own_punch(session, organisation, manager, manager_client):
    site = await create_site(session, organisation, members=[manager])
    punch = await Phone(manager_client, site).record_punch("in", "Mon 09:00", mocked=True)

    assert (await send_decision(manager_client, punch["id"])).status_code == 403


async def test_punch_of_another_organisation_is_not_found(other_admin_client, flagged_punch_ids):
    assert (await send_decision(other_admin_client, flagged_punch_ids[0])).status_code == 404
