from datetime import datetime
from uuid import UUID

from shiftmark.core.schemas import Latitude, Longitude, Schema


class LivePositionInput(Schema):
    lat: Latitude
    lon: Longitude


class LivePositionRead(Schema):
    member_id: UUID
    member_name: str
    lat: float
    lon: float
    at: datetime
