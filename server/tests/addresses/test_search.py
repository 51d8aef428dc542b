import pytest

from tests.addresses.builders import build_address, search_addresses, search_labels, store_addresses
from tests.support.builders import create_site

LEEDS = {"city": "Leeds", "postcode": "LS1 4AB", "lat": 53.80, "lon": -1.55}
BRISTOL = {"city": "Bristol", "postcode": "BS1 2AW", "lat": 51.45, "lon": -2.59}


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("Madrid", "Madrid, Spain"),
        ("barcel", "Barcelona, Spain"),
        ("malaga", "Málaga, Spain"),
        ("Madird", "Madrid, Spain"),
        ("München", "Munich, Germany"),
        ("القاهرة", "Cairo, Egypt"),
        ("springfield il", "Springfield, IL, United States"),
    ],
)
async def test_towns_are_found_with_nothing_imported(manager_client, query, expected_label):
    assert (await search_labels(manager_client, query))[0] == expected_label


async def test_town_in_the_own_country_comes_before_a_larger_namesake(manager_client):
    assert (await search_labels(manager_client, "Cordoba"))[0] == "Córdoba, Spain"


async def test_unknown_street_gives_its_town_as_a_partial_match(manager_client):
    suggestion, *_ = await search_addresses(manager_client, "12 London Road, Leeds")

    assert (suggestion["label"], suggestion["isPartial"]) == ("Leeds, United Kingdom", True)


async def test_own_site_comes_first(manager_client, site):
    assert (await search_labels(manager_client, "calle del rio"))[0] == site.address


async def test_site_of_another_organisation_is_not_found(other_admin_client, site):
    assert site.address not in await search_labels(other_admin_client, site.address)


async def test_pasted_coordinates_are_the_only_suggestion(manager_client):
    [suggestion] = await search_addresses(manager_client, "40.416812, -3.703845")

    assert (suggestion["lat"], suggestion["lon"]) == (40.416812, -3.703845)


@pytest.mark.parametrize(
    "query",
    [
        "Städtle 3, 9490 Vaduz, Liechtenstein",
        "3 stadt vad",
        "stadtle 3",
        "vaduz 3 städtle",
        "Stätdle 3 Vaduz",
    ],
    ids=["complete", "prefixes", "no accent", "word order", "typo"],
)
async def test_imported_address_is_found(session, manager_client, query):
    await store_addresses(session, build_address(), build_address(house_number="30"))

    assert (await search_labels(manager_client, query))[0] == "Städtle 3, 9490 Vaduz"


async def test_exact_house_number_comes_before_its_variant_and_street(session, manager_client):
    await store_addresses(session, build_address(house_number="3a"), build_address())

    assert await search_labels(manager_client, "Städtle 3") == [
        "Städtle 3, 9490 Vaduz",
        "Städtle 3a, 9490 Vaduz",
        "Städtle, Vaduz",
    ]


@pytest.mark.parametrize("town", [LEEDS, BRISTOL])
async def test_street_nearest_to_the_sites_comes_first(session, organisation, manager_client, town):
    await store_addresses(
        session,
        build_address(street="High Street", **LEEDS),
        build_address(street="High Street", **BRISTOL),
    )
    await create_site(session, organisation, lat=town["lat"], lon=town["lon"])

    labels = await search_labels(manager_client, "3 High Street")

    assert labels[0] == f"3 High Street, {town['city']} {town['postcode']}"


@pytest.mark.parametrize(
    ("query", "expected_credit"),
    [("Städtle 3", "© OpenStreetMap contributors"), ("Madrid", "GeoNames (CC BY 4.0)")],
)
async def test_suggestion_credits_its_data(session, manager_client, query, expected_credit):
    await store_addresses(session, build_address())

    assert (await search_addresses(manager_client, query))[0]["credit"] == expected_credit


@pytest.mark.parametrize("query", ["", "m", "%_%", "qqzzxx", "https://maps.app.goo.gl/Xy1"])
async def test_query_without_a_match_gives_no_suggestion(manager_client, query):
    assert await search_addresses(manager_client, query) == []


async def test_worker_cannot_search(worker_client):
    response = await worker_client.get("/addresses", params={"query": "Madrid"})

    assert response.status_code == 403
