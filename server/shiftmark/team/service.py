"""The team board. Presence comes from shifts and leave, never from coordinates."""

from datetime import datetime
from typing import TypeVarTuple
from uuid import UUID

from sqlalchemy import Select, and_, case, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.core.pagination import Page, PageParams, fetch_row_page
from shiftmark.leave.models import LeaveRequest
from shiftmark.live_positions.models import LivePosition
from shiftmark.members.models import Member, MemberStatus
from shiftmark.members.queries import build_member_search_filter
from shiftmark.organisations.models import Organisation
from shiftmark.requests.models import ApprovalStatus, RequestKind
from shiftmark.shifts.enums import ShiftState
from shiftmark.shifts.models import IS_SHIFT_OPEN, Shift
from shiftmark.sites.models import Site, SiteAssignment
from shiftmark.team.schemas import Presence, TeamCounts, TeamMemberRead

ColumnTs = TypeVarTuple("ColumnTs")

# The first match wins, so a member who works during their leave is on the clock.
PRESENCE = case(
    (Member.status == MemberStatus.INVITED, Presence.INVITED.value),
    (Shift.state == ShiftState.OPEN, Presence.ON_CLOCK.value),
    (Shift.state == ShiftState.ON_BREAK, Presence.ON_BREAK.value),
    (LeaveRequest.id.is_not(None), Presence.ON_LEAVE.value),
    else_=Presence.OFF.value,
).label("presence")

HAS_SITE = (
    select(SiteAssignment.site_id)
    .join(Site)
    .where(SiteAssignment.member_id == Member.id, ~Site.archived)
    .exists()
    .label("has_site")
)

BOARD_STATEMENT = select(
    Member.id,
    Member.name,
    Member.email,
    Member.role,
    func.coalesce(Member.invited_at, Member.created_at).label("invited_at"),
    PRESENCE,
    HAS_SITE,
    select(Site.name).where(Site.id == Shift.site_id).label("shift_site_name"),
    Shift.start_at.label("shift_start_at"),
    LeaveRequest.end_date.label("leave_end_date"),
)


async def list_team_members(
    session: AsyncSession,
    *,
    organisation: Organisation,
    query: str | None,
    site_id: UUID | None,
    presence: Presence | None,
    page_params: PageParams,
) -> Page[TeamMemberRead]:
    statement = _select_from_team(BOARD_STATEMENT, organisation, site_id)
    if query:
        statement = statement.where(build_member_search_filter(query))
    if presence:
        statement = statement.where(PRESENCE.in_([presence.value]))
    page = await fetch_row_page(session, statement, page_params, order_by=[Member.name, Member.id])
    field_names = BOARD_STATEMENT.selected_columns.keys()
    items = [TeamMemberRead(**dict(zip(field_names, row, strict=True))) for row in page.items]
    return Page(items=items, next_cursor=page.next_cursor)


async def count_team_members(
    session: AsyncSession, *, organisation: Organisation, site_id: UUID | None
) -> TeamCounts:
    statement = _select_from_team(select(PRESENCE, func.count()), organisation, site_id)
    counts = dict((await session.execute(statement.group_by(PRESENCE))).all())
    sharing_count = await session.scalar(
        select(func.count()).where(LivePosition.organisation_id == organisation.id)
    )
    return TeamCounts(
        **{presence.value: counts.get(presence, 0) for presence in Presence}, sharing=sharing_count
    )


def _select_from_team(
    statement: Select[*ColumnTs], organisation: Organisation, site_id: UUID | None
) -> Select[*ColumnTs]:
    """Give `statement` one row per member, with the open shift and today's approved leave."""
    today = datetime.now(organisation.zone_info).date()
    # With a bound organisation id or `status <> $1`, the generic plan of a prepared statement
    # expects few members and looks up the leave of each separately.
    organisation_id = literal(organisation.id, literal_execute=True)
    is_on_team = Member.status.in_([MemberStatus.ACTIVE, MemberStatus.INVITED])
    is_open_shift = and_(
        Shift.organisation_id == organisation_id, Shift.member_id == Member.id, IS_SHIFT_OPEN
    )
    is_current_leave = and_(
        LeaveRequest.organisation_id == organisation_id,
        LeaveRequest.member_id == Member.id,
        # Implied by the join, but the indexes of `requests` need it.
        LeaveRequest.kind == RequestKind.LEAVE,
        LeaveRequest.status == ApprovalStatus.APPROVED,
        LeaveRequest.start_date <= today,
        LeaveRequest.end_date >= today,
    )
    statement = (
        statement.select_from(Member)
        .outerjoin(Shift, is_open_shift)
        .outerjoin(LeaveRequest, is_current_leave)
        .where(Member.organisation_id == organisation_id, is_on_team)
    )
    if site_id is None:
        return statement
    # A working member belongs to the site of the shift, and any other to each assigned site.
    assigned_member_ids = select(SiteAssignment.member_id).where(SiteAssignment.site_id == site_id)
    return statement.where(
        func.coalesce(Shift.site_id == site_id, Member.id.in_(assigned_member_ids))
    )
