"""The one write of a punch, built once: an INSERT whose WITH clause writes the shift."""

from collections.abc import Iterable

from sqlalchemy import BindParameter, bindparam, insert, update
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.punches.enums import PunchKind
from shiftmark.punches.models import Punch
from shiftmark.punches.records import PunchRecord, Record, ShiftRecord
from shiftmark.shifts.models import Shift

PUNCH_KEYS = Punch.__table__.columns.keys()
# The reminder job writes `reminded_at` without the member's lock, so a punch leaves it alone.
SHIFT_KEYS = [column.key for column in Shift.__table__.columns if column.key != "reminded_at"]
INSERT_ONLY_SHIFT_KEYS = {"id", "created_at", "organisation_id", "member_id", "site_id", "date"}
UPDATED_SHIFT_KEYS = [key for key in SHIFT_KEYS if key not in INSERT_ONLY_SHIFT_KEYS]


# The two tables share column names, so a parameter is named like `punch__id` or `shift__id`.
def _build_placeholders(prefix: str, keys: Iterable[str]) -> dict[str, BindParameter[object]]:
    return {key: bindparam(f"{prefix}__{key}") for key in keys}


def _build_parameters(prefix: str, keys: Iterable[str], record: Record) -> dict[str, object]:
    return {f"{prefix}__{key}": getattr(record, key) for key in keys}


INSERT_PUNCH = insert(Punch).values(_build_placeholders("punch", PUNCH_KEYS))
INSERT_SHIFT = insert(Shift).values(_build_placeholders("shift", SHIFT_KEYS))
UPDATE_SHIFT = (
    update(Shift)
    .where(Shift.id == bindparam("shift__id"))
    .values(_build_placeholders("shift", UPDATED_SHIFT_KEYS))
)
CLOCK_IN_STATEMENT = INSERT_PUNCH.add_cte(INSERT_SHIFT.cte())
LATER_PUNCH_STATEMENT = INSERT_PUNCH.add_cte(UPDATE_SHIFT.cte())


async def store_punch(session: AsyncSession, punch: PunchRecord, shift: ShiftRecord) -> None:
    statement = CLOCK_IN_STATEMENT if punch.kind == PunchKind.IN else LATER_PUNCH_STATEMENT
    punch_parameters = _build_parameters("punch", PUNCH_KEYS, punch)
    shift_parameters = _build_parameters("shift", SHIFT_KEYS, shift)
    connection = await session.connection()
    await connection.execute(statement, punch_parameters | shift_parameters)
