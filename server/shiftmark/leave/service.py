from datetime import date
from uuid import UUID

from babel.dates import format_interval
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.core.translation import get_language
from shiftmark.files.errors import DocumentUnavailableError
from shiftmark.files.service import lock_own_file
from shiftmark.leave.errors import (
    DateOrderError,
    LeaveOverlapError,
    LeaveTooLongError,
    NoWorkingDaysError,
)
from shiftmark.leave.models import LeaveRequest
from shiftmark.leave.schemas import LeaveRequestCreate, LeaveRequestUpdate
from shiftmark.leave.working_days import list_working_dates
from shiftmark.members.models import Member
from shiftmark.organisations.models import Organisation
from shiftmark.requests.models import ApprovalStatus
from shiftmark.requests.service import edit_request, find_repeated_request, submit_request

MAX_CALENDAR_DAY_COUNT = 366


async def create_leave_request(
    session: AsyncSession, *, member: Member, body: LeaveRequestCreate
) -> LeaveRequest:
    stored_leave = await find_repeated_request(
        session, LeaveRequest, member=member, local_id=body.local_id
    )
    if stored_leave is not None:
        return stored_leave
    leave = LeaveRequest(**body.model_dump(), member_id=member.id)
    await _prepare_leave(session, leave, member=member)
    return await submit_request(session, leave, member=member)


async def update_leave_request(
    session: AsyncSession, *, member: Member, request_id: UUID, body: LeaveRequestUpdate
) -> LeaveRequest:
    async with edit_request(
        session, LeaveRequest, member=member, request_id=request_id, changes=body
    ) as leave:
        await _prepare_leave(session, leave, member=member)
    return leave


async def ensure_no_overlap(session: AsyncSession, leave: LeaveRequest) -> None:
    """Refuse `leave` if it shares a day with another approved leave of its member."""
    overlapping_leave = await session.scalar(
        select(LeaveRequest)
        .where(
            LeaveRequest.member_id == leave.member_id,
            LeaveRequest.id != leave.id,
            LeaveRequest.status == ApprovalStatus.APPROVED,
            LeaveRequest.start_date <= leave.end_date,
            LeaveRequest.end_date >= leave.start_date,
        )
        .order_by(LeaveRequest.start_date)
        .limit(1)
    )
    if overlapping_leave is not None:
        dates = format_interval(
            overlapping_leave.start_date, overlapping_leave.end_date, "MMMd", locale=get_language()
        )
        raise LeaveOverlapError(dates=dates)


async def _prepare_leave(session: AsyncSession, leave: LeaveRequest, *, member: Member) -> None:
    """Validate a new or edited `leave` and set its `working_dates` and `days`."""
    leave.working_dates = _list_leave_dates(leave, member.organisation)
    leave.days = len(leave.working_dates)
    await ensure_no_overlap(session, leave)
    if leave.document_key is not None:
        await lock_own_file(
            session,
            member_id=member.id,
            key=leave.document_key,
            error_class=DocumentUnavailableError,
        )


def _list_leave_dates(leave: LeaveRequest, organisation: Organisation) -> list[date]:
    if leave.end_date < leave.start_date:
        raise DateOrderError
    if (leave.end_date - leave.start_date).days >= MAX_CALENDAR_DAY_COUNT:
        raise LeaveTooLongError
    working_dates = list_working_dates(
        leave.start_date,
        leave.end_date,
        working_days=organisation.working_days,
        holidays=set(organisation.holidays),
    )
    if not working_dates:
        raise NoWorkingDaysError
    return working_dates
