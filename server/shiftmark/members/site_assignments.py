"""Site assignments as seen from one member."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.events.schemas import Topic
from shiftmark.events.service import publish_event
from shiftmark.members.errors import UnknownSiteError
from shiftmark.members.models import Member
from shiftmark.members.schemas import MemberSiteRead
from shiftmark.sites.assignments import Assignment, insert_assignments
from shiftmark.sites.models import Site, SiteAssignment


async def list_member_sites(session: AsyncSession, *, member: Member) -> list[MemberSiteRead]:
    rows = await session.execute(
        select(Site.id, Site.name)
        .join(SiteAssignment)
        .where(SiteAssignment.member_id == member.id, ~Site.archived)
        .order_by(Site.name)
    )
    return [MemberSiteRead.model_validate(row) for row in rows]


async def replace_member_sites(
    session: AsyncSession, *, member: Member, site_ids: Collection[UUID]
) -> None:
    """Assignments to archived sites stay, so that restoring a site restores its team."""
    known_site_ids = await session.scalars(
        select(Site.id).where(Site.organisation_id == member.organisation_id, Site.id.in_(site_ids))
    )
    if set(known_site_ids) != set(site_ids):
        raise UnknownSiteError
    await insert_assignments(session, [Assignment(site_id, member.id) for site_id in site_ids])
    await session.execute(
        delete(SiteAssignment).where(
            SiteAssignment.member_id == member.id,
            SiteAssignment.site_id == Site.id,
            Site.id.not_in(site_ids),
            ~Site.archived,
        )
    )
    publish_event(session, topic=Topic.SITES, organisation_id=member.organisation_id)
