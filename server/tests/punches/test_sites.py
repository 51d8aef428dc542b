from uuid import uuid4

from sqlalchemy import delete

from shiftmark.sites.models import SiteAssignment
from tests.punches.builders import Phone
from tests.support.builders import create_site
from tests.support.responses import get_refusal


async def test_punch_is_checked_against_the_picked_site(phone, session, organisation, worker):
    second_site = await create_site(session, organisation, lat=41.0, members=[worker])

    punch = await Phone(phone.client, second_site).record_punch("in", "Mon 09:00")

    assert (punch["verdict"], punch["distanceM"]) == ("verified", 40)


async def test_clock_in_at_an_unassigned_site_is_refused(colleague_client, site):
    response = await Phone(colleague_client, site).send_punch("in", "Mon 09:00")

    assert get_refusal(response) == (409, "site_unavailable")


async def test_clock_in_at_an_archived_site_is_refused(phone, session, site):
    site.archived = True
    await session.commit()

    assert get_refusal(await phone.send_punch("in", "Mon 09:00")) == (409, "site_unavailable")


async def test_later_punch_may_name_another_assigned_site(phone, session, organisation, worker):
    clinic = await create_site(session, organisation, name="Clinic", lat=40.5, members=[worker])
    await phone.record_punch("in", "Mon 09:00")

    punch = await Phone(phone.client, clinic).record_punch("out", "Mon 17:00")

    assert (punch["siteName"], punch["verdict"]) == ("Clinic", "verified")
    assert (await phone.get_only_shift())["siteName"] == "Riverside Depot"


async def test_later_punch_with_an_unknown_site_uses_the_site_of_its_shift(phone, site):
    await phone.record_punch("in", "Mon 09:00")

    punch = await phone.record_punch("out", "Mon 17:00", siteId=str(uuid4()))

    assert punch["siteId"] == str(site.id)


async def test_clock_out_succeeds_after_the_site_is_archived_and_unassigned(phone, session, site):
    await phone.record_punch("in", "Mon 09:00")
    site.archived = True
    await session.execute(delete(SiteAssignment))
    await session.commit()

    assert (await phone.record_punch("out", "Mon 17:00"))["verdict"] == "verified"


async def test_moving_a_site_does_not_look_like_travel(phone, session, site):
    body = phone.build_punch("in", "Mon 09:00")
    await phone.record_punch("in", "Mon 09:00")
    site.lat += 1
    await session.commit()

    punch = await phone.record_punch("out", "Mon 09:05", fix=body["fix"])

    assert punch["reasonCodes"] == ["outside_zone"]


async def test_resizing_a_zone_changes_no_history(phone, session, site):
    await phone.record_punch("in", "Mon 09:00")
    site.radius_m = 25
    await session.commit()

    [punch] = (await phone.get_only_shift())["punches"]

    assert (punch["radiusM"], punch["verdict"]) == (100, "verified")
