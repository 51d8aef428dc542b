"""Reasons are stored as a code and its values, and rendered in the reader's language."""

from collections.abc import Iterable
from enum import StrEnum
from typing import TypedDict

from shiftmark.punches.enums import Verdict


class ReasonCode(StrEnum):
    """A punch lists its reasons in the order of these members."""

    NO_LOCATION = "no_location"
    LOW_ACCURACY = "low_accuracy"
    MOCK_LOCATION = "mock_location"
    IMPOSSIBLE_TRAVEL = "impossible_travel"
    OUTSIDE_ZONE = "outside_zone"
    DEVICE_CLOCK = "device_clock"
    TIME_UNCONFIRMED = "time_unconfirmed"
    LONG_SHIFT = "long_shift"
    AUTO_CLOSED = "auto_closed"
    OFFSITE_COVER = "offsite_cover"


class Reason(TypedDict):
    code: ReasonCode
    values: dict[str, int]


def create_reason(code: ReasonCode, **values: int) -> Reason:
    return {"code": code, "values": values}


def derive_verdict(reasons: Iterable[Reason]) -> Verdict:
    is_flagged = any(reason["code"] != ReasonCode.OFFSITE_COVER for reason in reasons)
    return Verdict.FLAGGED if is_flagged else Verdict.VERIFIED
