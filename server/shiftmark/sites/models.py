from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from shiftmark.core.database import Base, Entity


class Site(Entity):
    __tablename__ = "sites"
    __table_args__ = (
        CheckConstraint("radius_m BETWEEN 25 AND 2000", name="radius_m"),
        Index(None, "organisation_id", "name", "id"),
    )

    organisation_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    name: Mapped[str]
    address: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    radius_m: Mapped[int]
    wifi_names: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    network_ips: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    archived: Mapped[bool] = mapped_column(default=False)


class SiteAssignment(Base):
    __tablename__ = "site_assignments"

    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"), primary_key=True)
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True, index=True)
