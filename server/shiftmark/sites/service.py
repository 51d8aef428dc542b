from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.addresses.search_text import build_prefix_filter, split_search_words
from shiftmark.core.errors import NotFoundError
from shiftmark.core.pagination import PageParams, fetch_row_page
from shiftmark.events.schemas import Topic
from shiftmark.events.service import publish_event
from shiftmark.members.queries import get_member
from shiftmark.sites.assignments import assign_members, replace_assigned_members, unassign_members
from shiftmark.sites.models import Site, SiteAssignment
from shiftmark.sites.schemas import SiteCreate, SiteFields, SiteListItem, SitePage, SiteUpdate


async def list_sites(
    session: AsyncSession,
    *,
    organisation_id: UUID,
    query: str,
    archived: bool,
    member_id: UUID | None,
    page_params: PageParams,
) -> SitePage:
    in_organisation = Site.organisation_id == organisation_id
    member_count = select(func.count()).where(SiteAssignment.site_id == Site.id).scalar_subquery()
    statement = select(Site, member_count).where(
        in_organisation,
        Site.archived == archived,
        build_prefix_filter(Site.search_text, split_search_words(query)),
    )
    if member_id is not None:
        assigned_ids = select(SiteAssignment.site_id).where(SiteAssignment.member_id == member_id)
        statement = statement.where(Site.id.in_(assigned_ids))
    page = await fetch_row_page(session, statement, page_params, order_by=[Site.name, Site.id])
    counts = select(func.count().filter(~Site.archived), func.count().filter(Site.archived))
    active_count, archived_count = (await session.execute(counts.where(in_organisation))).one()
    return SitePage(
        items=[
            SiteListItem(**dict(SiteFields.model_validate(site)), member_count=count)
            for site, count in page.items
        ],
        next_cursor=page.next_cursor,
        active_count=active_count,
        archived_count=archived_count,
    )


async def get_site(
    session: AsyncSession, *, organisation_id: UUID, site_id: UUID, for_update: bool = False
) -> Site:
    # FOR NO KEY UPDATE serialises edits without blocking punches that refer to the site.
    lock = {"key_share": True} if for_update else None
    site = await session.get(Site, site_id, with_for_update=lock)
    if site is None or site.organisation_id != organisation_id:
        raise NotFoundError
    return site


async def create_site(session: AsyncSession, *, organisation_id: UUID, values: SiteCreate) -> Site:
    site = Site(organisation_id=organisation_id, **values.model_dump(exclude={"member_ids"}))
    session.add(site)
    await session.flush()
    await assign_members(session, site=site, member_ids=values.member_ids)
    publish_event(session, topic=Topic.SITES, organisation_id=organisation_id)
    return site


async def update_site(
    session: AsyncSession, *, organisation_id: UUID, site_id: UUID, changes: SiteUpdate
) -> Site:
    site = await get_site(
        session, organisation_id=organisation_id, site_id=site_id, for_update=True
    )
    changes.apply_to(site, exclude={"member_ids"})
    if changes.member_ids is not None:
        await replace_assigned_members(session, site=site, member_ids=changes.member_ids)
    publish_event(session, topic=Topic.SITES, organisation_id=organisation_id)
    return site


async def set_assignment(
    session: AsyncSession,
    *,
    organisation_id: UUID,
    site_id: UUID,
    member_id: UUID,
    is_assigned: bool,
) -> None:
    site = await get_site(session, organisation_id=organisation_id, site_id=site_id)
    member = await get_member(session, organisation_id=organisation_id, member_id=member_id)
    if is_assigned:
        await assign_members(session, site=site, member_ids=[member.id])
    else:
        await unassign_members(session, site=site, member_ids=[member.id])
    publish_event(session, topic=Topic.SITES, organisation_id=organisation_id)
