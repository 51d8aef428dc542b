"""The stored state that a new punch is checked against."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnCollection, RowMapping
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.organisations.models import Organisation
from shiftmark.punches.context_statement import (
    CONTEXT_STATEMENT,
    NAMED_SITE_COLUMNS,
    ORGANISATION_COLUMNS,
    PREVIOUS_FIX,
    PUNCH_COLUMNS,
    SHIFT_COLUMNS,
    SHIFT_SITE_COLUMNS,
)
from shiftmark.punches.records import PunchRecord, ShiftRecord, SiteRecord
from shiftmark.punches.schemas import PunchCreate
from shiftmark.punches.verification import PreviousFix
from shiftmark.punches.zone import Coordinates

Columns = ColumnCollection[str, Any]


@dataclass(frozen=True, kw_only=True)
class PunchContext:
    member_id: UUID
    is_sharing_location: bool
    # Not in the session, and only ORGANISATION_COLUMNS are set.
    organisation: Organisation
    # Set if a punch with the same `local_id` is already stored.
    repeated_punch_shift_id: UUID | None
    # The shift of the member's latest punch, open or closed.
    latest_shift: ShiftRecord | None
    # The site that the punch names, if it is assigned and not archived.
    named_site: SiteRecord | None
    previous_fix: PreviousFix | None
    # Punch order keeps punched shifts apart, so only a corrected shift can overlap a punch.
    latest_corrected_end_at: datetime | None

    @property
    def previous_punch(self) -> PunchRecord | None:
        return self.latest_shift.punches[-1] if self.latest_shift else None


async def load_punch_context(
    session: AsyncSession, report: PunchCreate, *, member_id: UUID
) -> PunchContext:
    parameters = {"member_id": member_id, "local_id": report.local_id, "site_id": report.site_id}
    connection = await session.connection()
    rows = (await connection.execute(CONTEXT_STATEMENT, parameters)).mappings().all()
    first_row = rows[0]
    organisation = Organisation(**_read_columns(first_row, ORGANISATION_COLUMNS))
    return PunchContext(
        member_id=member_id,
        is_sharing_location=first_row["share_live_location"],
        organisation=organisation,
        repeated_punch_shift_id=first_row["repeated_punch_shift_id"],
        latest_shift=_read_shift(rows, organisation),
        named_site=_read_site(first_row, NAMED_SITE_COLUMNS),
        previous_fix=_read_previous_fix(first_row),
        latest_corrected_end_at=first_row["latest_corrected_end_at"],
    )


def _read_shift(rows: Sequence[RowMapping], organisation: Organisation) -> ShiftRecord | None:
    if rows[0][SHIFT_COLUMNS.id] is None:
        return None
    return ShiftRecord(
        **_read_columns(rows[0], SHIFT_COLUMNS),
        organisation=organisation,
        site=_read_site(rows[0], SHIFT_SITE_COLUMNS),
        punches=[PunchRecord(**_read_columns(row, PUNCH_COLUMNS)) for row in rows],
    )


def _read_site(row: RowMapping, columns: Columns) -> SiteRecord | None:
    if row[columns.id] is None:
        return None
    return SiteRecord(**_read_columns(row, columns))


def _read_previous_fix(row: RowMapping) -> PreviousFix | None:
    columns = PREVIOUS_FIX.c
    if row[columns.at] is None:
        return None
    return PreviousFix(
        at=row[columns.at],
        site_centre=Coordinates(row[columns.site_lat], row[columns.site_lon]),
        distance_m=row[columns.distance_m],
        is_distance_rounded=row[columns.is_distance_rounded],
        accuracy_m=row[columns.accuracy_m],
    )


def _read_columns(row: RowMapping, columns: Columns) -> dict[str, Any]:
    return {column.key: row[column] for column in columns}
