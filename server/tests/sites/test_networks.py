import pytest

from shiftmark.sites.networks import is_listed_network_ip, match_wifi_name, normalise_network_ip


def test_wifi_name_matches_without_quotes_and_surrounding_space():
    assert match_wifi_name(' "Depot Staff" ', ["Depot Staff"]) == "Depot Staff"


def test_wifi_name_in_another_case_does_not_match():
    assert match_wifi_name("depot staff", ["Depot Staff"]) is None


@pytest.mark.parametrize(
    ("ip", "expected"),
    [
        (" 81.2.69.142 ", "81.2.69.142"),
        ("::ffff:81.2.69.142", "81.2.69.142"),
        ("2A02:8100:1:2:3:4:5:6", "2a02:8100:1:2::/64"),
        ("2a02:8100:1:2::/64", "2a02:8100:1:2::/64"),
    ],
)
def test_public_address_is_normalised(ip, expected):
    assert normalise_network_ip(ip) == expected


@pytest.mark.parametrize(
    "ip", ["10.0.0.1", "127.0.0.1", "100.64.0.1", "224.0.1.1", "fd00::1", "81.2.69.0/24", "depot"]
)
def test_only_a_globally_routable_address_can_be_listed(ip):
    assert normalise_network_ip(ip) is None


@pytest.mark.parametrize(
    ("client_ip", "expected"),
    [("2a02:8100:1:2::99", True), ("2a02:8100:1:3::99", False), (None, False)],
)
def test_ipv6_client_matches_by_its_64_bit_prefix(client_ip, expected):
    assert is_listed_network_ip(client_ip, ["2a02:8100:1:2::/64"]) is expected
