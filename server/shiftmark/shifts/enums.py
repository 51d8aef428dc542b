from enum import StrEnum


class ShiftState(StrEnum):
    OPEN = "open"
    ON_BREAK = "on_break"
    CLOSED = "closed"


class ShiftReviewStatus(StrEnum):
    VERIFIED = "verified"
    UNREVIEWED = "unreviewed"
    ACCEPTED = "accepted"
    REJECTED = "rejected"
