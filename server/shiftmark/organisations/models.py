from datetime import date
from zoneinfo import ZoneInfo

from sqlalchemy import CheckConstraint, Date, SmallInteger, String
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from shiftmark.core.database import Entity

MONDAY_TO_FRIDAY = (1, 2, 3, 4, 5)


class Organisation(Entity):
    __tablename__ = "organisations"
    __table_args__ = (CheckConstraint("week_start BETWEEN 1 AND 7", name="week_start"),)

    name: Mapped[str]
    time_zone: Mapped[str]
    # Weekdays are ISO numbers: 1 is Monday and 7 is Sunday.
    week_start: Mapped[int] = mapped_column(SmallInteger)
    working_days: Mapped[list[int]] = mapped_column(
        ARRAY(SmallInteger), default=lambda: list(MONDAY_TO_FRIDAY)
    )
    holidays: Mapped[list[date]] = mapped_column(ARRAY(Date), default=list)
    country: Mapped[str | None] = mapped_column(String(2))
    currency: Mapped[str | None] = mapped_column(String(3))
    weekly_overtime_min: Mapped[int | None]
    locked_through: Mapped[date | None]

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)
