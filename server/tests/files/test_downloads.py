import pytest

from tests.files.builders import PDF_CONTENT, upload_pdf


@pytest.fixture
async def file_url(worker_client):
    return f"/files/{(await upload_pdf(worker_client))['key']}"


async def test_owner_receives_the_bytes_with_their_type(worker_client, file_url):
    response = await worker_client.get(file_url)

    assert (response.content, response.headers["Content-Type"]) == (PDF_CONTENT, "application/pdf")


async def test_manager_can_read_a_workers_file(manager_client, file_url):
    assert (await manager_client.get(file_url)).content == PDF_CONTENT


async def test_file_is_hidden_from_a_colleague(colleague_client, file_url):
    assert (await colleague_client.get(file_url)).status_code == 404


async def test_file_is_hidden_from_another_organisation(other_admin_client, file_url):
    assert (await other_admin_client.get(file_url)).status_code == 404


async def test_file_needs_a_session(anonymous_client, file_url):
    assert (await anonymous_client.get(file_url)).status_code == 401


async def test_file_missing_from_the_store_is_not_found(worker_client, file_url, services):
    [stored_object] = services.file_store.list().collect()
    services.file_store.delete(stored_object["path"])

    assert (await worker_client.get(file_url)).status_code == 404
