import pytest

from shiftmark.core.translation import negotiate_language


@pytest.mark.parametrize(
    ("header", "expected_language"),
    [
        ("", "en"),
        ("fr", "en"),
        ("AR-eg", "ar"),
        ("en, ar", "en"),
        ("fr, en;q=0.5, ar;q=0.8", "ar"),
        ("ar;q=0", "en"),
        ("ar;q=x", "en"),
    ],
)
def test_supported_language_with_the_highest_weight_wins(header, expected_language):
    assert negotiate_language(header) == expected_language
