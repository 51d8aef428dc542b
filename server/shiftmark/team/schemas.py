from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from shiftmark.core.schemas import Schema
from shiftmark.members.models import Role


class Presence(StrEnum):
    ON_CLOCK = "on_clock"
    ON_BREAK = "on_break"
    ON_LEAVE = "on_leave"
    OFF = "off"
    INVITED = "invited"


class TeamMemberRead(Schema):
    id: UUID
    name: str
    email: str
    role: Role
    presence: Presence
    invited_at: datetime
    has_site: bool = Field(description="False when no unarchived site is assigned.")
    shift_site_name: str | None
    shift_start_at: datetime | None
    leave_end_date: date | None


class TeamCounts(Schema):
    on_clock: int
    on_break: int
    on_leave: int
    off: int
    invited: int
    sharing: int
