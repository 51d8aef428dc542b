from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.members.models import Member
from shiftmark.offsite.cover import compute_cover_window
from shiftmark.offsite.errors import TimeOrderError
from shiftmark.offsite.models import OffsiteRequest
from shiftmark.offsite.schemas import OffsiteRequestCreate, OffsiteRequestUpdate
from shiftmark.punches.cover import cover_punches
from shiftmark.requests.service import edit_request, find_repeated_request, submit_request


async def create_offsite_request(
    session: AsyncSession, *, member: Member, body: OffsiteRequestCreate
) -> OffsiteRequest:
    stored_offsite = await find_repeated_request(
        session, OffsiteRequest, member=member, local_id=body.local_id
    )
    if stored_offsite is not None:
        return stored_offsite
    offsite = OffsiteRequest(**body.model_dump())
    _check_time_order(offsite)
    return await submit_request(session, offsite, member=member)


async def update_offsite_request(
    session: AsyncSession, *, member: Member, request_id: UUID, body: OffsiteRequestUpdate
) -> OffsiteRequest:
    async with edit_request(
        session, OffsiteRequest, member=member, request_id=request_id, changes=body
    ) as offsite:
        _check_time_order(offsite)
    return offsite


async def cover_recorded_punches(
    session: AsyncSession, offsite: OffsiteRequest, *, time_zone: str
) -> None:
    """Apply an approved `offsite` to the unreviewed punches that are already in its window."""
    start_at, end_at = compute_cover_window(offsite, time_zone)
    await cover_punches(
        session,
        member_id=offsite.member_id,
        offsite_request_id=offsite.id,
        start_at=start_at,
        end_at=end_at,
    )


def _check_time_order(offsite: OffsiteRequest) -> None:
    if offsite.to_time <= offsite.from_time:
        raise TimeOrderError
