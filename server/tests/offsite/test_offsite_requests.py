import pytest

from tests.requests.builders import create_offsite_request, post_offsite_request
from tests.support.responses import get_invalid_fields


async def test_times_come_back_as_hours_and_minutes(worker_client):
    offsite = await create_offsite_request(worker_client, fromTime="08:05", toTime="23:59")

    assert (offsite["fromTime"], offsite["toTime"]) == ("08:05", "23:59")


@pytest.mark.parametrize("to_time", ["09:00", "08:59"])
async def test_end_time_must_be_after_start_time(worker_client, to_time):
    response = await post_offsite_request(worker_client, fromTime="09:00", toTime=to_time)

    assert get_invalid_fields(response) == ["toTime"]


async def test_edit_that_moves_the_start_past_the_end_stores_nothing(worker_client):
    offsite = await create_offsite_request(worker_client, toTime="13:00")

    response = await worker_client.patch(f"/offsite/{offsite['id']}", json={"fromTime": "14:00"})

    assert get_invalid_fields(response) == ["toTime"]
    assert (await worker_client.get(f"/offsite/{offsite['id']}")).json() == offsite


async def test_reason_of_10_characters_is_accepted(worker_client):
    assert (await post_offsite_request(worker_client, reason="Site visit")).status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("reason", "Meet team"),
        ("reason", "Meeting      "),
        ("place", " "),
        ("place", "Depot\x00"),
        ("fromTime", "24:00"),
        ("fromTime", "08:00:30"),
        ("fromTime", "08:00+02:00"),
        ("date", "2027-02-30"),
    ],
)
async def test_invalid_value_is_refused_under_its_field(worker_client, field, value):
    response = await post_offsite_request(worker_client, **{field: value})

    assert get_invalid_fields(response) == [field]
