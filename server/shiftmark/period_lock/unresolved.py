"""The shifts and corrections that prevent a period lock."""

from datetime import date
from uuid import UUID

from sqlalchemy import Select, Subquery, func, literal, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.core.pagination import PageParams, fetch_row_page
from shiftmark.corrections.models import Correction
from shiftmark.members.models import Member
from shiftmark.period_lock.schemas import UnresolvedItem, UnresolvedPage, UnresolvedType
from shiftmark.punches.models import IS_AWAITING_REVIEW, Punch
from shiftmark.requests.models import IS_PENDING
from shiftmark.shifts.models import IS_SHIFT_OPEN, Shift
from shiftmark.sites.models import Site


async def count_unresolved_items(
    session: AsyncSession, *, organisation_id: UUID, through: date
) -> int:
    items = _select_unresolved_items(organisation_id, through)
    return (await session.scalars(select(func.count()).select_from(items))).one()


async def list_unresolved_items(
    session: AsyncSession, *, organisation_id: UUID, through: date, page_params: PageParams
) -> UnresolvedPage:
    items = _select_unresolved_items(organisation_id, through)
    page = await fetch_row_page(
        session,
        select(items.c.id, items.c.type, items.c.date, Member.name, Site.name)
        .join_from(items, Member, Member.id == items.c.member_id)
        .join(Site, Site.id == items.c.site_id),
        page_params,
        order_by=[items.c.date, items.c.id],
    )
    return UnresolvedPage(
        items=[
            UnresolvedItem(id=id, type=type, date=day, member_name=member_name, site_name=site_name)
            for id, type, day, member_name, site_name in page.items
        ],
        next_cursor=page.next_cursor,
        total_count=await count_unresolved_items(
            session, organisation_id=organisation_id, through=through
        ),
    )


def _select_unresolved_items(organisation_id: UUID, through: date) -> Subquery:
    """Each branch starts from a partial index, so none reads the organisation's settled shifts."""

    def select_items(
        model: type[Shift | Correction], item_type: UnresolvedType
    ) -> Select[UUID, str, date, UUID, UUID]:
        type_column = literal(item_type.value).label("type")
        return select(model.id, type_column, model.date, model.member_id, model.site_id).where(
            model.organisation_id == organisation_id
        )

    flagged_shift_ids = select(Punch.shift_id).where(
        Punch.organisation_id == organisation_id, IS_AWAITING_REVIEW
    )
    open_shifts = select_items(Shift, UnresolvedType.OPEN_SHIFT).where(
        Shift.date <= through, IS_SHIFT_OPEN
    )
    flagged_shifts = select_items(Shift, UnresolvedType.FLAGGED_SHIFT).where(
        Shift.date <= through, ~IS_SHIFT_OPEN, Shift.id.in_(flagged_shift_ids)
    )
    pending_corrections = select_items(Correction, UnresolvedType.PENDING_CORRECTION).where(
        IS_PENDING, or_(Correction.date <= through, Correction.shift.has(Shift.date <= through))
    )
    return union_all(open_shifts, flagged_shifts, pending_corrections).subquery()
