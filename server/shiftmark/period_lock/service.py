from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.core.pagination import PageParams, ResultPage, fetch_page
from shiftmark.events.schemas import Topic
from shiftmark.events.service import publish_event
from shiftmark.members.models import Member
from shiftmark.period_lock.errors import (
    LockDateNotPastError,
    UnlockReasonRequiredError,
    UnresolvedShiftsError,
)
from shiftmark.period_lock.models import PeriodLockChange
from shiftmark.period_lock.schemas import PeriodLockUpdate
from shiftmark.period_lock.unresolved import count_unresolved_items


async def set_period_lock(
    session: AsyncSession, data: PeriodLockUpdate, *, manager: Member
) -> None:
    organisation = manager.organisation
    # Waits for the late punches and corrections that `is_date_locked` has already let through.
    await session.refresh(organisation, with_for_update={"key_share": True})
    if data.locked_through == organisation.locked_through:
        return

    change = PeriodLockChange(
        organisation_id=organisation.id,
        author_id=manager.id,
        previous_locked_through=organisation.locked_through,
        locked_through=data.locked_through,
        reason=data.reason,
    )
    if data.locked_through is None or change.is_unlock:
        if data.reason is None:
            raise UnlockReasonRequiredError
    elif data.locked_through >= datetime.now(organisation.zone_info).date():
        raise LockDateNotPastError
    elif await count_unresolved_items(
        session, organisation_id=organisation.id, through=data.locked_through
    ):
        raise UnresolvedShiftsError

    organisation.locked_through = data.locked_through
    session.add(change)
    publish_event(session, topic=Topic.ORGANISATION, organisation_id=organisation.id)


async def list_period_lock_changes(
    session: AsyncSession, *, organisation_id: UUID, page_params: PageParams
) -> ResultPage[PeriodLockChange]:
    return await fetch_page(
        session,
        select(PeriodLockChange).where(PeriodLockChange.organisation_id == organisation_id),
        page_params,
        order_by=[PeriodLockChange.created_at, PeriodLockChange.id],
        descending=True,
    )


async def erase_period_lock_text(session: AsyncSession, *, member_id: UUID) -> None:
    """Erase the reasons written by a member whose account is purged."""
    await session.execute(
        update(PeriodLockChange).where(PeriodLockChange.author_id == member_id).values(reason=None)
    )
