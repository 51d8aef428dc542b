"""Reads all that a punch is checked against in one statement, which is built once."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnCollection,
    Integer,
    RowMapping,
    bindparam,
    exists,
    func,
    literal_column,
    select,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.members.models import Member
from shiftmark.organisations.models import Organisation
from shiftmark.punches.models import Punch
from shiftmark.punches.records import PunchRecord, ShiftRecord, SiteRecord
from shiftmark.punches.schemas import PunchCreate
from shiftmark.punches.verification import PreviousFix
from shiftmark.punches.zone import MAX_USABLE_ACCURACY_M, Coordinates
from shiftmark.shifts.models import Shift
from shiftmark.sites.models import Site, SiteAssignment

Columns = ColumnCollection[str, Any]

SHIFT_SITE = Site.__table__.alias("shift_site")
ORGANISATION_COLUMNS = Organisation.__table__.c["id", "time_zone", "locked_through"]
NAMED_SITE_COLUMNS = Site.__table__.c[SiteRecord._fields]
SHIFT_COLUMNS = Shift.__table__.c
SHIFT_SITE_COLUMNS = SHIFT_SITE.c[SiteRecord._fields]
PUNCH_COLUMNS = Punch.__table__.c[
    "local_id", "sequence_number", "kind", "break_paid", "at", "method", "verdict", "review_status"
]

MEMBER_ID = bindparam("member_id", type_=Member.id.type)
# A literal: with a bound LIMIT, PostgreSQL would plan the statement again for every punch.
ONE_ROW = literal_column("1", Integer)

REPEATED_PUNCH_SHIFT_ID = (
    select(Punch.shift_id)
    .where(Punch.member_id == MEMBER_ID, Punch.local_id == bindparam("local_id"))
    .correlate(None)
    .scalar_subquery()
)
LATEST_PUNCH_SHIFT_ID = (
    select(Punch.shift_id)
    .where(Punch.member_id == MEMBER_ID)
    .order_by(Punch.sequence_number.desc())
    .limit(ONE_ROW)
    .correlate(None)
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
    .limit(ONE_ROW)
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
# One row per punch of the shift, or one row without a shift.
CONTEXT_STATEMENT = (
    select(Member.share_live_location, *ORGANISATION_COLUMNS, *NAMED_SITE_COLUMNS)
    .add_columns(*SHIFT_COLUMNS, *SHIFT_SITE_COLUMNS, *PUNCH_COLUMNS)
    .add_columns(LATEST_CORRECTED_END_AT, LATEST_USABLE_FIX)
    .join_from(Member, Organisation)
    .outerjoin(Shift, Shift.id == func.coalesce(REPEATED_PUNCH_SHIFT_ID, LATEST_PUNCH_SHIFT_ID))
    .outerjoin(SHIFT_SITE, SHIFT_SITE.c.id == Shift.site_id)
    .outerjoin(Punch, Punch.shift_id == Shift.id)
    .outerjoin(Site, IS_NAMED_SITE_AVAILABLE)
    .outerjoin(LATEST_USABLE_FIX, true())
    .where(Member.id == MEMBER_ID)
    .order_by(Punch.sequence_number)
)


@dataclass(frozen=True, kw_only=True)
class PunchContext:
    member_id: UUID
    is_sharing_location: bool
    # Not in the session, and only ORGANISATION_COLUMNS are set.
    organisation: Organisation
    # The shift that holds `local_id`, or else the shift of the member's latest punch.
    shift: ShiftRecord | None
    # The site that the punch names, if it is assigned and not archived.
    named_site: SiteRecord | None
    previous_fix: PreviousFix | None
    # Punch order keeps punched shifts apart, so only a corrected shift can overlap a punch.
    latest_corrected_end_at: datetime | None


async def load_punch_context(
    session: AsyncSession, report: PunchCreate, *, member_id: UUID
) -> PunchContext:
    parameters = {"member_id": member_id, "local_id": report.local_id, "site_id": report.site_id}
    connection = await session.connection()
    rows = (await connection.execute(CONTEXT_STATEMENT, parameters)).mappings().all()
    row = rows[0]
    organisation = Organisation(**_read_values(row, ORGANISATION_COLUMNS))
    return PunchContext(
        member_id=member_id,
        is_sharing_location=row["share_live_location"],
        organisation=organisation,
        shift=_read_shift(rows, organisation),
        named_site=_read_site(row, NAMED_SITE_COLUMNS),
        previous_fix=_read_previous_fix(row),
        latest_corrected_end_at=row[LATEST_CORRECTED_END_AT],
    )


def _read_shift(rows: Sequence[RowMapping], organisation: Organisation) -> ShiftRecord | None:
    if rows[0][SHIFT_COLUMNS.id] is None:
        return None
    return ShiftRecord(
        **_read_values(rows[0], SHIFT_COLUMNS),
        organisation=organisation,
        site=_read_site(rows[0], SHIFT_SITE_COLUMNS),
        punches=[PunchRecord(**_read_values(row, PUNCH_COLUMNS)) for row in rows],
    )


def _read_site(row: RowMapping, columns: Columns) -> SiteRecord | None:
    return SiteRecord(**_read_values(row, columns)) if row[columns.id] else None


def _read_previous_fix(row: RowMapping) -> PreviousFix | None:
    values = _read_values(row, LATEST_USABLE_FIX.c)
    site_centre = Coordinates(values.pop("site_lat"), values.pop("site_lon"))
    return PreviousFix(site_centre=site_centre, **values) if values["at"] else None


def _read_values(row: RowMapping, columns: Columns) -> dict[str, Any]:
    return {column.key: row[column] for column in columns}
