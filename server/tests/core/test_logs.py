import sys

from structlog.testing import capture_logs

from shiftmark.core.logs import format_exception


async def test_request_is_logged_by_route_name_without_its_query(manager_client):
    with capture_logs() as records:
        await manager_client.get("/members", params={"query": "Maya"})

    assert [(record["route"], record["status"]) for record in records] == [("list_members", 200)]
    assert "Maya" not in str(records)


def test_exception_is_logged_without_its_message():
    latitude = "40.4168"
    try:
        raise ValueError(latitude)
    except ValueError:
        text = format_exception(sys.exc_info())

    assert text.endswith("ValueError")
    assert latitude not in text
