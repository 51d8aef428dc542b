"""Parsing of pasted coordinates and map links."""

import re
from urllib.parse import unquote_plus

from shiftmark.punches.zone import Coordinates

DECIMAL = r"(-?\d{1,3}(?:\.\d+)?)"

# A link can hold both a pin and the centre of the viewport, so the patterns of pins come first.
LINK_PATTERNS = [
    re.compile(pattern)
    for pattern in (
        rf"!3d{DECIMAL}!4d{DECIMAL}",
        rf"[?&]mlat={DECIMAL}&mlon={DECIMAL}",
        rf"[?&](?:q|query|ll|coordinate|destination)={DECIMAL}, ?{DECIMAL}",
        rf"(?:geo:|/maps/(?:place|search)/){DECIMAL}, ?{DECIMAL}",
        rf"/@{DECIMAL},{DECIMAL}",
        rf"#map=\d+/{DECIMAL}/{DECIMAL}",
    )
]

SIGNED_DEGREES = r"([-+]?\d{1,3}[.,]\d+)°?"
SIGNED_PAIR_PATTERN = re.compile(rf"{SIGNED_DEGREES}[\s,;،]+{SIGNED_DEGREES}")

NUMBER = r"(\d{1,3}(?:[.,]\d+)?)"
DEGREES_MINUTES_SECONDS = rf"{NUMBER}°?\s*(?:{NUMBER}'\s*)?(?:{NUMBER}\"\s*)?"
HEMISPHERE_PAIR_PATTERN = re.compile(
    rf"{DEGREES_MINUTES_SECONDS}([NS])[\s,;]*{DEGREES_MINUTES_SECONDS}([EW])"
)

ASCII_PUNCTUATION = str.maketrans("\N{MINUS SIGN}\N{PRIME}\N{DOUBLE PRIME}", "-'\"")


def parse_coordinates(text: str) -> Coordinates | None:
    """Return the position that `text` states, or None if it states no valid one."""
    text = text.translate(ASCII_PUNCTUATION).strip().strip("()")
    coordinates = _parse_link(text) or _parse_signed_pair(text) or _parse_hemisphere_pair(text)
    if coordinates is None or abs(coordinates.lat) > 90 or abs(coordinates.lon) > 180:
        return None
    return coordinates


def _parse_link(text: str) -> Coordinates | None:
    link = unquote_plus(text)
    for pattern in LINK_PATTERNS:
        if match := pattern.search(link):
            return Coordinates(float(match[1]), float(match[2]))
    return None


def _parse_signed_pair(text: str) -> Coordinates | None:
    match = SIGNED_PAIR_PATTERN.fullmatch(text)
    return Coordinates(_parse_number(match[1]), _parse_number(match[2])) if match else None


def _parse_hemisphere_pair(text: str) -> Coordinates | None:
    match = HEMISPHERE_PAIR_PATTERN.fullmatch(text.upper())
    if match is None:
        return None
    groups = match.groups(default="0")
    return Coordinates(_parse_angle(*groups[:4]), _parse_angle(*groups[4:]))


def _parse_angle(degrees: str, minutes: str, seconds: str, hemisphere: str) -> float:
    angle = _parse_number(degrees) + _parse_number(minutes) / 60 + _parse_number(seconds) / 3600
    return -angle if hemisphere in "SW" else angle


def _parse_number(text: str) -> float:
    return float(text.replace(",", "."))
