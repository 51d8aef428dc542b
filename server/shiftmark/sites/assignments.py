"""The assignment of members to sites."""

from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.members.models import Member, MemberStatus
from shiftmark.sites.errors import UnknownAssigneeError
from shiftmark.sites.models import Site, SiteAssignment


class Assignment(NamedTuple):
    site_id: UUID
    member_id: UUID


async def insert_assignments(session: AsyncSession, assignments: Collection[Assignment]) -> None:
    if assignments:
        rows = [assignment._asdict() for assignment in assignments]
        await session.execute(insert(SiteAssignment).on_conflict_do_nothing(), rows)


async def list_assigned_member_ids(session: AsyncSession, *, site: Site) -> list[UUID]:
    statement = select(SiteAssignment.member_id).where(SiteAssignment.site_id == site.id)
    return list(await session.scalars(statement.order_by(SiteAssignment.member_id)))


async def assign_members(
    session: AsyncSession, *, site: Site, member_ids: Collection[UUID]
) -> None:
    """Assign `member_ids`, except members who were removed after the client listed them."""
    result = await session.execute(
        select(Member.id, Member.status).where(
            Member.organisation_id == site.organisation_id, Member.id.in_(member_ids)
        )
    )
    members = result.all()
    if len(members) != len(set(member_ids)):
        raise UnknownAssigneeError
    assignments = [
        Assignment(site.id, member_id)
        for member_id, status in members
        if status is not MemberStatus.REMOVED
    ]
    await insert_assignments(session, assignments)


async def unassign_members(
    session: AsyncSession, *, site: Site, member_ids: Collection[UUID]
) -> None:
    await session.execute(
        delete(SiteAssignment).where(
            SiteAssignment.site_id == site.id, SiteAssignment.member_id.in_(member_ids)
        )
    )


async def replace_assigned_members(
    session: AsyncSession, *, site: Site, member_ids: Collection[UUID]
) -> None:
    current_ids = set(await list_assigned_member_ids(session, site=site))
    await assign_members(session, site=site, member_ids=set(member_ids) - current_ids)
    await unassign_members(session, site=site, member_ids=current_ids - set(member_ids))
