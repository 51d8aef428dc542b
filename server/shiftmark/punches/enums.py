from enum import StrEnum


class PunchKind(StrEnum):
    IN = "in"
    OUT = "out"
    BREAK_START = "break_start"
    BREAK_END = "break_end"


class PunchMethod(StrEnum):
    GPS = "gps"
    WIFI = "wifi"
    SYSTEM = "system"


class Verdict(StrEnum):
    VERIFIED = "verified"
    FLAGGED = "flagged"


class PunchReviewStatus(StrEnum):
    NONE = "none"
    ACCEPTED = "accepted"
    REJECTED = "rejected"
