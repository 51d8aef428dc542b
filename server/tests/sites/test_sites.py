import pytest

from tests.support.app_fixtures import copy_client_with_ip
from tests.support.builders import create_site

SITE_BODY = {
    "name": "North Clinic",
    "address": "Calle de Alcalá 45, Madrid",
    "lat": 40.4193,
    "lon": -3.6966,
    "radiusM": 150,
}


async def list_site_names(client, **params):
    response = await client.get("/sites", params=params)
    return [site["name"] for site in response.json()["items"]]


async def test_created_site_can_be_read_by_id(manager_client):
    created = await manager_client.post("/sites", json=SITE_BODY)

    response = await manager_client.get(f"/sites/{created.json()['id']}")

    assert response.json().items() >= SITE_BODY.items()


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("address", "a\x00b"),
        ("lat", 90.1),
        ("lon", -180.1),
        ("radiusM", 24),
        ("radiusM", 2001),
        ("wifiNames", ['""']),
        ("wifiNames", ["x" * 33]),
        ("networkIps", ["192.168.1.1"]),
    ],
)
async def test_invalid_value_is_refused_under_its_field(manager_client, field, value):
    response = await manager_client.post("/sites", json=SITE_BODY | {field: value})

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [field]


@pytest.mark.parametrize("radius_m", [25, 2000])
async def test_radius_limits_are_inclusive(manager_client, radius_m):
    response = await manager_client.post("/sites", json=SITE_BODY | {"radiusM": radius_m})

    assert response.json()["radiusM"] == radius_m


async def test_wifi_names_are_stored_normalised_and_once(manager_client):
    body = SITE_BODY | {"wifiNames": ['"Depot"', " Depot ", "depot"]}

    response = await manager_client.post("/sites", json=body)

    assert response.json()["wifiNames"] == ["Depot", "depot"]


async def test_update_keeps_omitted_fields(manager_client, site, worker):
    response = await manager_client.patch(f"/sites/{site.id}", json={"radiusM": 300})

    expected = {"radiusM": 300, "name": site.name, "memberIds": [str(worker.id)]}
    assert response.json().items() >= expected.items()


async def test_archived_site_moves_to_the_archived_list(manager_client, site):
    await manager_client.patch(f"/sites/{site.id}", json={"archived": True})

    assert await list_site_names(manager_client) == []
    assert await list_site_names(manager_client, archived=True) == [site.name]


async def test_restored_site_keeps_its_members(manager_client, site, worker):
    await manager_client.patch(f"/sites/{site.id}", json={"archived": True})

    response = await manager_client.patch(f"/sites/{site.id}", json={"archived": False})

    assert response.json()["memberIds"] == [str(worker.id)]


@pytest.mark.usefixtures("site")
@pytest.mark.parametrize("query", ["clin", "ALCALA", "clinic north"])
async def test_search_matches_word_prefixes_of_name_and_address(manager_client, query):
    await manager_client.post("/sites", json=SITE_BODY)

    assert await list_site_names(manager_client, query=query) == ["North Clinic"]


async def test_search_follows_a_rename(manager_client, site):
    await manager_client.patch(f"/sites/{site.id}", json={"name": "Harbour Gate"})

    assert await list_site_names(manager_client, query="harbour") == ["Harbour Gate"]


async def test_list_is_paged_by_name(session, organisation, manager_client):
    for name in ["C", "A", "B"]:
        await create_site(session, organisation, name=name)

    first_page = (await manager_client.get("/sites", params={"limit": 2})).json()

    assert await list_site_names(manager_client, cursor=first_page["nextCursor"]) == ["C"]


@pytest.mark.usefixtures("site")
async def test_counts_ignore_the_search(session, organisation, manager_client):
    await create_site(session, organisation, archived=True)

    page = (await manager_client.get("/sites", params={"query": "nothing"})).json()

    assert (page["activeCount"], page["archivedCount"]) == (1, 1)


async def test_worker_cannot_create_a_site(worker_client):
    response = await worker_client.post("/sites", json=SITE_BODY)

    assert response.status_code == 403


async def test_another_organisation_cannot_update_a_site(other_admin_client, site):
    response = await other_admin_client.patch(f"/sites/{site.id}", json={"archived": True})

    assert response.status_code == 404


@pytest.mark.usefixtures("site")
async def test_list_omits_sites_of_another_organisation(other_admin_client):
    assert await list_site_names(other_admin_client) == []


@pytest.mark.parametrize(
    ("client_ip", "expected"), [("81.2.69.142", "81.2.69.142"), ("10.0.0.7", None)]
)
async def test_network_ip_is_reported_only_when_public(app, manager_client, client_ip, expected):
    client = copy_client_with_ip(app, manager_client, client_ip)

    response = await client.get("/network-ip")

    assert response.json() == {"networkIp": expected}
