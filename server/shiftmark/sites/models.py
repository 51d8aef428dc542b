from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, event
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from shiftmark.addresses.search_text import build_search_text
from shiftmark.core.database import Base, Entity

MIN_RADIUS_M = 25
MAX_RADIUS_M = 2000


class Site(Entity):
    __tablename__ = "sites"
    __table_args__ = (
        CheckConstraint(f"radius_m BETWEEN {MIN_RADIUS_M} AND {MAX_RADIUS_M}", name="radius_m"),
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
    search_text: Mapped[str]


@event.listens_for(Site, "before_insert")
@event.listens_for(Site, "before_update")
def _set_search_text(_mapper: object, _connection: object, site: Site) -> None:
    site.search_text = build_search_text(site.name, site.address)


class SiteAssignment(Base):
    __tablename__ = "site_assignments"

    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"), primary_key=True)
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True, index=True)
