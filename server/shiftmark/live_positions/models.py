from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shiftmark.core.database import Base
from shiftmark.members.models import Member


class LivePosition(Base):
    """The latest position of a member who is sharing and working. No history is kept."""

    __tablename__ = "live_positions"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True)
    organisation_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), index=True)
    lat: Mapped[float]
    lon: Mapped[float]
    at: Mapped[datetime]

    member: Mapped[Member] = relationship(lazy="raise_on_sql")

    @property
    def member_name(self) -> str:
        return self.member.name
