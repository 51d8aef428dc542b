import csv
from datetime import timedelta

from tests.account.builders import request_deletion, run_purge
from tests.account.history import PERSONAL_MARKER
from tests.files.builders import upload_file
from tests.members.builders import invite_member
from tests.support.database_search import find_tables_containing
from tests.support.responses import read_json


async def export_minutes_by_name(client):
    response = await client.get("/exports/totals?from=2027-03-01&to=2027-03-07")
    rows = csv.DictReader(response.text.splitlines())
    return {row["name"]: int(row["net_min"]) for row in rows if row["net_min"] != "0"}


async def test_purge_leaves_no_name_address_or_text(session, services, history_client):
    await run_purge(services, await request_deletion(history_client))

    assert await find_tables_containing(session, PERSONAL_MARKER) == []


async def test_purge_deletes_only_their_files(services, history_client, worker_client, worker):
    kept_file = await upload_file(worker_client)

    await run_purge(services, await request_deletion(history_client))

    paths = [item["path"] for item in services.file_store.list().collect()]
    assert paths == [f"{worker.id}/{kept_file['key']}"]


async def test_purge_keeps_the_totals(services, history_client, admin_client):
    minutes_before = await export_minutes_by_name(admin_client)

    await run_purge(services, await request_deletion(history_client))

    assert minutes_before == {f"{PERSONAL_MARKER} Quist": 660, "Maya Lindqvist": 120}
    assert await export_minutes_by_name(admin_client) == {
        "Former member": 660,
        "Maya Lindqvist": 120,
    }


async def test_nothing_is_purged_early(session, services, worker, worker_client):
    await run_purge(services, await request_deletion(worker_client) - timedelta(seconds=1))

    assert await find_tables_containing(session, worker.email) == ["users", "members"]


async def test_cancelled_deletion_is_not_purged(
    session, services, worker, worker_client, create_client
):
    purge_at = await request_deletion(worker_client)
    await (await create_client(worker)).delete("/me/deletion")

    await run_purge(services, purge_at)

    assert await find_tables_containing(session, worker.email) == ["users", "members"]


async def test_two_members_of_one_organisation_can_be_purged(
    session, services, worker_client, colleague_client
):
    for client in (worker_client, colleague_client):
        await run_purge(services, await request_deletion(client))

    assert await find_tables_containing(session, "@example.com") == []


async def test_placeholder_name_does_not_reveal_their_language(
    services, worker, worker_client, admin_client
):
    await worker_client.patch("/me", json={"language": "ar"})

    await run_purge(services, await request_deletion(worker_client))

    assert read_json(await admin_client.get(f"/members/{worker.id}"))["name"] == "Former member"


async def test_purged_invitee_does_not_become_a_former_member(
    services, manager_client, non_member, non_member_client
):
    await invite_member(manager_client, non_member.email)

    await run_purge(services, await request_deletion(non_member_client))

    assert read_json(await manager_client.get("/members?status=removed"))["items"] == []
