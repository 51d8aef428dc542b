import pytest

from tests.support.responses import get_refusal, read_json


async def test_sharing_is_off_by_default(worker_client):
    assert read_json(await worker_client.get("/me"))["member"]["shareLiveLocation"] is False


@pytest.mark.parametrize(
    "change",
    [
        {"name": "Maya Berg"},
        {"shareLiveLocation": True},
        {"notifyDecisions": False},
        {"notifyReminders": False},
        {"notifyNewRequests": False},
    ],
)
async def test_update_changes_only_the_given_field(worker_client, change):
    member = read_json(await worker_client.get("/me"))["member"]

    await worker_client.patch("/me", json=change)

    assert read_json(await worker_client.get("/me"))["member"] == member | change


async def test_member_cannot_set_their_own_role(worker_client):
    me = read_json(await worker_client.patch("/me", json={"role": "admin"}))

    assert me["member"]["role"] == "worker"


async def test_language_needs_no_membership(non_member_client):
    assert (
        read_json(await non_member_client.patch("/me", json={"language": "ar"}))["language"] == "ar"
    )


async def test_name_needs_a_membership(non_member_client):
    response = await non_member_client.patch("/me", json={"name": "Ana"})

    assert get_refusal(response) == (403, "not_a_member")
