"""Reads all that a punch is checked against in one statement, which is built once."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from shiftmark.members.models import Member
from shiftmark.punches.models import Punch
from shiftmark.punches.verification import PreviousFix
from shiftmark.punches.zone import MAX_USABLE_ACCURACY_M, Coordinates
from shiftmark.shifts.models import Shift
from shiftmark.sites.models import Site, SiteAssignment

MEMBER_ID = bindparam("member_id", type_=Member.id.type)

REPEATED_PUNCH_SHIFT_ID = (
    select(Punch.shift_id)
    .where(Punch.member_id == MEMBER_ID, Punch.local_id == bindparam("local_id"))
    .scalar_subquery()
)
LATEST_PUNCH_SHIFT_ID = (
    select(Punch.shift_id)
    .where(Punch.member_id == MEMBER_ID)
    .order_by(Punch.sequence_number.desc())
    .limit(1)
    .scalar_subquery()
)
LATEST_USABLE_FIX = (
    select(
        Punch.at,
        Punch.site_lat,
        Punch.site_lon,
        Punch.distance_m,
        Punch.is_distance_rounded,
        Punch.accuracy_m,
    )
    .where(Punch.member_id == MEMBER_ID, Punch.accuracy_m <= MAX_USABLE_ACCURACY_M)
    .order_by(Punch.sequence_number.desc())
    .limit(1)
    .subquery()
)
LATEST_CORRECTED_END_AT = (
    select(func.max(Shift.end_at))
    .where(Shift.member_id == MEMBER_ID, Shift.corrected, ~Shift.voided)
    .correlate(None)
    .label("latest_corrected_end_at")
)
IS_NAMED_SITE_AVAILABLE = (
    (Site.id == bindparam("site_id"))
    & ~Site.archived
    & exists().where(SiteAssignment.site_id == Site.id, SiteAssignment.member_id == MEMBER_ID)
)
CONTEXT_STATEMENT = (
    select(Shift, Site, LATEST_CORRECTED_END_AT, LATEST_USABLE_FIX)
    .select_from(Member)
    .outerjoin(Shift, Shift.id == func.coalesce(REPEATED_PUNCH_SHIFT_ID, LATEST_PUNCH_SHIFT_ID))
    .outerjoin(Site, IS_NAMED_SITE_AVAILABLE)
    .outerjoin(LATEST_USABLE_FIX, true())
    .where(Member.id == MEMBER_ID)
    .options(joinedload(Shift.site), joinedload(Shift.punches))
)


@dataclass(frozen=True, kw_only=True)
class PunchContext:
    # The shift that holds `local_id`, or else the shift of the member's latest punch.
    shift: Shift | None
    # The site that the punch names, if it is assigned and not archived.
    named_site: Site | None
    previous_fix: PreviousFix | None
    # Punch order keeps punched shifts apart, so only a corrected shift can overlap a punch.
    latest_corrected_end_at: datetime | None


async def load_punch_context(
    session: AsyncSession, *, member_id: UUID, local_id: UUID, site_id: UUID | None
) -> PunchContext:
    parameters = {"member_id": member_id, "local_id": local_id, "site_id": site_id}
    row = (await session.execute(CONTEXT_STATEMENT, parameters)).unique().one()
    previous_fix = None
    if row.at is not None:
        previous_fix = PreviousFix(
            at=row.at,
            site_centre=Coordinates(row.site_lat, row.site_lon),
            distance_m=row.distance_m,
            is_distance_rounded=row.is_distance_rounded,
            accuracy_m=row.accuracy_m,
        )
    return PunchContext(
        shift=row.Shift,
        named_site=row.Site,
        previous_fix=previous_fix,
        latest_corrected_end_at=row.latest_corrected_end_at,
    )
