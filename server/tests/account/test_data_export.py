import json
from io import BytesIO
from zipfile import ZipFile

from tests.account.history import PERSONAL_MARKER
from tests.files.builders import PDF_CONTENT, upload_pdf
from tests.requests.builders import create_leave_request
from tests.support.database_search import find_tables_containing


async def download_archive(client):
    return ZipFile(BytesIO((await client.get("/me/data")).raise_for_status().content))


async def download_data(client):
    return json.loads((await download_archive(client)).read("data.json"))


async def test_export_covers_every_table_with_their_data(session, history_client):
    data = await download_data(history_client)

    exported_names = {
        name for name, rows in data.items() if PERSONAL_MARKER.lower() in str(rows).lower()
    }
    stored_names = set(await find_tables_containing(session, PERSONAL_MARKER))
    # A lock change belongs to the organisation. Its reason is exported as written text.
    assert stored_names - exported_names == {"period_lock_changes"}


async def test_export_holds_the_text_written_as_a_manager(history_client):
    data = await download_data(history_client)

    assert data["unlock_reasons_written"] == [{"reason": f"Ask {PERSONAL_MARKER}"}]
    assert data["request_comments_written"] == [{"review_comment": f"Ask {PERSONAL_MARKER}"}]


async def test_export_holds_nothing_about_another_member(manager_client, worker_client, phone):
    await phone.record_shift("Mon 09:00", "Mon 17:00")
    await create_leave_request(worker_client)

    data = await download_data(manager_client)

    assert {name: len(rows) for name, rows in data.items() if rows} == {
        "users": 1,
        "auth_sessions": 1,
        "members": 1,
        "organisations": 1,
        "notifications": 1,
    }


async def test_export_holds_their_files(worker_client):
    document = await upload_pdf(worker_client)

    archive = await download_archive(worker_client)

    assert archive.read(f"files/{document['key']}") == PDF_CONTENT


async def test_export_skips_a_file_that_the_store_has_lost(worker_client, worker, services):
    document = await upload_pdf(worker_client)
    services.file_store.delete(f"{worker.id}/{document['key']}")

    assert (await download_archive(worker_client)).namelist() == ["data.json"]


async def test_export_omits_token_hashes(non_member_client):
    [auth_session] = (await download_data(non_member_client))["auth_sessions"]

    assert "token_hash" not in auth_session
