import pytest


@pytest.mark.parametrize("path", ["/me", "/exports/shifts?from=2027-03-01&to=2027-03-07"])
async def test_response_may_not_be_stored(manager_client, path):
    response = await manager_client.get(path)

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")
