from datetime import datetime
from uuid import UUID

from shiftmark.core.schemas import Schema
from shiftmark.sites.schemas import Latitude, Longitude


class LivePositionInput(Schema):
    lat: Latitude
    lon: Longitude


class LivePositionRead(Schema):
    member_id: UUID
    member_name: str
    lat: float
    lon: float
    at: datetime
