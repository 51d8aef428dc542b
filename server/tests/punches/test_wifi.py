import pytest

from tests.punches.builders import Phone, build_fix
from tests.support.app_fixtures import copy_client_with_ip

SITE_IP = "81.40.1.2"
OTHER_IP = "81.40.1.3"


@pytest.fixture(autouse=True)
async def list_site_networks(session, site):
    site.wifi_names = ["Depot-Staff"]
    site.network_ips = [SITE_IP, "2a02:9000:1:2::/64"]
    await session.commit()


@pytest.fixture
def create_phone(app, worker_client, site):
    return lambda ip: Phone(copy_client_with_ip(app, worker_client, ip), site)


async def test_site_wifi_verifies_an_imprecise_fix(phone, site):
    fix = build_fix(site, 40, accuracy_m=300)

    punch = await phone.record_punch("in", "Mon 09:00", fix=fix, wifiName="Depot-Staff")

    assert (punch["verdict"], punch["method"], punch["distanceM"]) == ("verified", "wifi", None)


@pytest.mark.parametrize(
    ("wifi_name", "expected"),
    [
        (' "Depot-Staff" ', ("verified", "Depot-Staff")),
        ("depot-staff", ("flagged", None)),
        ("Maya's home", ("flagged", None)),
    ],
)
async def test_wifi_name_is_stored_only_when_it_matches_exactly(phone, wifi_name, expected):
    punch = await phone.record_punch("in", "Mon 09:00", fix=None, wifiName=wifi_name)

    assert (punch["verdict"], punch["wifiName"]) == expected


async def test_wifi_name_is_not_stored_with_a_usable_fix(phone):
    punch = await phone.record_punch("in", "Mon 09:00", wifiName="Depot-Staff")

    assert (punch["method"], punch["wifiName"]) == ("gps", None)


@pytest.mark.parametrize("ip", [SITE_IP, "2a02:9000:1:2:aaaa::7"])
async def test_listed_network_address_verifies_a_punch_without_location(create_phone, ip):
    punch = await create_phone(ip).record_punch(
        "in", "Mon 09:00", sent_at="Mon 09:01", fix=None, onWifi=True
    )

    assert (punch["verdict"], punch["method"], punch["wifiName"]) == ("verified", "wifi", None)


@pytest.mark.parametrize(
    ("ip", "fields"),
    [
        (OTHER_IP, {"onWifi": True}),
        (SITE_IP, {"onWifi": False}),
        (SITE_IP, {"onWifi": True, "wifiName": "Guest"}),
        (SITE_IP, {"onWifi": True, "sent_at": "Mon 09:01:01"}),
    ],
)
async def test_punch_without_location_or_network_match_is_flagged(create_phone, ip, fields):
    punch = await create_phone(ip).record_punch("in", "Mon 09:00", fix=None, **fields)

    assert punch["reasonCodes"] == ["no_location"]
