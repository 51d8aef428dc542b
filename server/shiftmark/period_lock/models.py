from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shiftmark.core.database import Entity
from shiftmark.members.models import Member


class PeriodLockChange(Entity):
    """The record of one change to `Organisation.locked_through`."""

    __tablename__ = "period_lock_changes"
    __table_args__ = (Index(None, "organisation_id", "created_at", "id"),)

    organisation_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    previous_locked_through: Mapped[date | None]
    locked_through: Mapped[date | None]
    reason: Mapped[str | None]

    author: Mapped[Member] = relationship(lazy="joined")

    @property
    def is_unlock(self) -> bool:
        """True when the lock was removed or moved to an earlier day."""
        return (self.locked_through or date.min) < (self.previous_locked_through or date.min)
