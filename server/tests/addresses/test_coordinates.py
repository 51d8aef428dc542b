import pytest

from shiftmark.addresses.coordinates import parse_coordinates


@pytest.mark.parametrize(
    "text",
    [
        "40.4168, -3.7038",
        "40.4168,-3.7038",
        "(40.4168 −3.7038)",
        "40,4168; -3,7038",
        "40,4168, -3,7038",
        "٤٠.٤١٦٨، -٣.٧٠٣٨",
        "40.4168° N, 3.7038° W",
        "40°25'00.5\"N 3°42'13.7\"W",
        "geo:40.4168,-3.7038?z=17",
        "https://maps.google.com/?q=40.4168%2C-3.7038",
        "https://www.google.com/maps/@40.4168,-3.7038,17z",
        "https://maps.apple.com/?ll=40.4168,-3.7038&q=Dropped%20Pin",
        "https://www.openstreetmap.org/#map=17/40.4168/-3.7038",
    ],
)
def test_position_is_parsed(text):
    assert parse_coordinates(text) == pytest.approx((40.4168, -3.7038), abs=0.0001)


def test_pin_of_a_link_wins_over_its_viewport():
    link = "https://www.google.com/maps/place/Sol/@40.5,-3.5,12z/data=!8m2!3d40.4168!4d-3.7038"

    assert parse_coordinates(link) == (40.4168, -3.7038)


@pytest.mark.parametrize("text", ["12, 14", "10115 Berlin", "90.1, 10.0", "10.0, 180.1"])
def test_other_text_is_not_a_position(text):
    assert parse_coordinates(text) is None
