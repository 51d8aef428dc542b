"""Plain objects for recording a punch. ORM instances would cost much of its throughput.

A record has its model's attributes and methods through their shared mixin, so the same rules and
response schemas accept both. No session tracks it: only `store_punch` saves its changes.
"""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from shiftmark.organisations.models import Organisation
from shiftmark.punches.models import Punch, PunchMixin
from shiftmark.shifts.models import Shift, ShiftMixin


class SiteRecord(NamedTuple):
    id: UUID
    name: str
    lat: float
    lon: float
    radius_m: int
    wifi_names: list[str]
    network_ips: list[str]


class Record:
    """Holds only the values that it is given. Column defaults do not apply.

    A subclass lists its columns in `__slots__`. They hide the mixin's `mapped_column` attributes,
    so that reading an unset column raises AttributeError.
    """

    def __init__(self, **values: object) -> None:
        for key, value in values.items():
            setattr(self, key, value)


class PunchRecord(PunchMixin, Record):
    __slots__ = Punch.__table__.columns.keys()

    id: UUID
    created_at: datetime
    site: SiteRecord
    # Read by `PunchRead`. A new punch has no review.
    reviewer = None


class ShiftRecord(ShiftMixin, Record):
    __slots__ = Shift.__table__.columns.keys()

    id: UUID
    created_at: datetime
    organisation: Organisation
    site: SiteRecord
    punches: list[PunchRecord]
