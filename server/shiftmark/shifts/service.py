from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.core.pagination import PageParams, fetch_page
from shiftmark.corrections.models import Correction
from shiftmark.members.models import Member
from shiftmark.punches.models import Punch
from shiftmark.requests.models import IS_PENDING
from shiftmark.shifts.models import Shift
from shiftmark.shifts.queries import SHIFT_STATEMENT, find_open_shift
from shiftmark.shifts.schemas import ClockRead, DayTotals, ShiftDetail, ShiftRead, Timesheet
from shiftmark.shifts.visibility import get_visible_shift
from shiftmark.shifts.weeks import list_week_dates
from shiftmark.sites.models import Site, SiteAssignment


async def get_clock(session: AsyncSession, *, member: Member) -> ClockRead:
    """Return a state that counts exactly the punches up to its `last_punch_local_id`.

    The app fetches it while sending its queue, so a punch can commit between two statements.
    Reading again in that case is cheaper than the member's lock, which is a write.
    """
    while True:
        clock = await _read_clock(session, member)
        if clock.last_punch_local_id == await _find_last_punch_local_id(session, member.id):
            return clock


async def get_timesheet(
    session: AsyncSession, *, member: Member, day: date | None, page_params: PageParams
) -> Timesheet:
    """Return the week that contains `day`, or the current week."""
    dates = _list_week_dates(member, day)
    days = await _sum_days(session, member.id, dates)
    page = await fetch_page(
        session,
        select(Shift.id).where(_build_timesheet_filter(member.id, dates)),
        page_params,
        order_by=[Shift.start_at, Shift.id],
        descending=True,
    )
    # One statement reads shifts with their punches, so a concurrent punch cannot set them apart.
    shifts = await session.scalars(
        SHIFT_STATEMENT.where(Shift.id.in_(page.items)).order_by(
            Shift.start_at.desc(), Shift.id.desc()
        )
    )
    pending_shift_ids = (
        await session.scalars(
            select(Correction.shift_id).where(Correction.member_id == member.id, IS_PENDING)
        )
    ).all()
    return Timesheet(
        items=shifts.unique().all(),
        next_cursor=page.next_cursor,
        week_start_date=dates[0],
        net_min=sum(day.net_min for day in days),
        days=days,
        pending_correction_count=len(pending_shift_ids),
        pending_correction_shift_ids=[shift_id for shift_id in pending_shift_ids if shift_id],
    )


async def get_shift_detail(session: AsyncSession, *, viewer: Member, shift_id: UUID) -> ShiftDetail:
    shift = await get_visible_shift(session, viewer=viewer, shift_id=shift_id)
    corrections = await session.scalars(
        select(Correction).where(Correction.shift_id == shift.id).order_by(Correction.created_at)
    )
    return ShiftDetail(
        **dict(ShiftRead.model_validate(shift)),
        member_name=shift.member.name,
        punches=shift.punches,
        corrections=corrections.all(),
    )


async def _read_clock(session: AsyncSession, member: Member) -> ClockRead:
    last_punch_local_id = await _find_last_punch_local_id(session, member.id)
    shift = await find_open_shift(session, member.id)
    sites = await session.scalars(
        select(Site)
        .join(SiteAssignment)
        .where(SiteAssignment.member_id == member.id, ~Site.archived)
        .order_by(Site.name, Site.id)
    )
    days = await _sum_days(session, member.id, _list_week_dates(member, None))
    return ClockRead(
        shift=shift,
        sites=sites.all(),
        week_start_date=days[0].date,
        week_net_min=sum(day.net_min for day in days),
        last_punch_local_id=last_punch_local_id,
    )


async def _find_last_punch_local_id(session: AsyncSession, member_id: UUID) -> UUID | None:
    return await session.scalar(
        select(Punch.local_id)
        .where(Punch.member_id == member_id, Punch.local_id.is_not(None))
        .order_by(Punch.sequence_number.desc())
        .limit(1)
    )


def _list_week_dates(member: Member, day: date | None) -> list[date]:
    organisation = member.organisation
    today = datetime.now(organisation.zone_info).date()
    return list_week_dates(day or today, week_start=organisation.week_start)


def _build_timesheet_filter(member_id: UUID, dates: list[date]) -> ColumnElement[bool]:
    return and_(
        Shift.member_id == member_id, Shift.date.between(dates[0], dates[-1]), ~Shift.voided
    )


async def _sum_days(session: AsyncSession, member_id: UUID, dates: list[date]) -> list[DayTotals]:
    minute_sums = [
        func.coalesce(func.sum(column).filter(Shift.end_at.is_not(None)), 0).label(column.key)
        for column in (Shift.net_min, Shift.paid_break_min, Shift.unpaid_break_min)
    ]
    rows = await session.execute(
        select(Shift.date, func.count().label("shift_count"), *minute_sums)
        .where(_build_timesheet_filter(member_id, dates))
        .group_by(Shift.date)
    )
    totals_by_date = {
        day: DayTotals(date=day, shift_count=0, net_min=0, paid_break_min=0, unpaid_break_min=0)
        for day in dates
    }
    totals_by_date.update({row.date: DayTotals.model_validate(row) for row in rows})
    return list(totals_by_date.values())
