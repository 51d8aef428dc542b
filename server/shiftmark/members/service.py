from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.models import User
from shiftmark.core.pagination import PageParams, ResultPage, fetch_page
from shiftmark.events.schemas import Topic
from shiftmark.events.service import publish_event
from shiftmark.members.errors import LastAdminError, MemberRemovedError
from shiftmark.members.invitations import invite_members
from shiftmark.members.models import Member, MemberStatus, Role
from shiftmark.members.offboarding import offboard_member
from shiftmark.members.queries import (
    build_member_search_filter,
    find_colleague_roles,
    lock_member_and_admins,
)
from shiftmark.members.rules import check_can_manage_role
from shiftmark.members.schemas import MemberCreate, MemberDetailRead, MemberRead, MemberUpdate
from shiftmark.members.site_assignments import list_member_sites, replace_member_sites
from shiftmark.sites.models import SiteAssignment


async def list_members(
    session: AsyncSession,
    *,
    manager: Member,
    query: str,
    status: MemberStatus | None,
    page_params: PageParams,
) -> ResultPage[Member]:
    statement = select(Member).where(
        Member.organisation_id == manager.organisation_id,
        Member.status == status if status else Member.status != MemberStatus.REMOVED,
    )
    if status == MemberStatus.REMOVED:
        # Leaves out revoked invitations. A purged member has no user either, but also no address.
        statement = statement.where(Member.user_id.is_not(None) | (Member.email == ""))
    if query:
        statement = statement.where(build_member_search_filter(query))
    return await fetch_page(session, statement, page_params, order_by=[Member.name, Member.id])


async def build_member_detail(session: AsyncSession, *, member: Member) -> MemberDetailRead:
    return MemberDetailRead(
        **MemberRead.model_validate(member).model_dump(),
        sites=await list_member_sites(session, member=member),
        purge_at=await session.scalar(select(User.purge_at).where(User.id == member.user_id)),
    )


async def create_member(session: AsyncSession, *, manager: Member, body: MemberCreate) -> Member:
    [member] = await invite_members(session, manager=manager, invitees=[body])
    if body.site_ids:
        await replace_member_sites(session, member=member, site_ids=body.site_ids)
    return member


async def update_member(
    session: AsyncSession, *, manager: Member, member: Member, body: MemberUpdate
) -> None:
    await lock_member_and_admins(session, member)
    if member.status is MemberStatus.REMOVED:
        raise MemberRemovedError
    if body.role is not None and body.role is not member.role:
        check_can_manage_role(manager, member.role)
        check_can_manage_role(manager, body.role)
        is_admin = member.role is Role.ADMIN
        if is_admin and Role.ADMIN not in await find_colleague_roles(session, member):
            raise LastAdminError
    body.apply_to(member, exclude={"site_ids"})
    if body.site_ids is not None:
        await replace_member_sites(session, member=member, site_ids=body.site_ids)
    # The event also closes any socket that the member opened in another role.
    publish_event(
        session, topic=Topic.MEMBERS, organisation_id=member.organisation_id, member_id=member.id
    )


async def remove_member(session: AsyncSession, *, manager: Member, member: Member) -> None:
    """Remove a member or revoke an invitation. The member's shifts stay."""
    await lock_member_and_admins(session, member)
    check_can_manage_role(manager, member.role)
    if member.status is MemberStatus.ACTIVE:
        await offboard_member(session, member=member)
    await mark_member_removed(session, member=member)


async def mark_member_removed(session: AsyncSession, *, member: Member) -> None:
    member.status = MemberStatus.REMOVED
    await session.execute(delete(SiteAssignment).where(SiteAssignment.member_id == member.id))
    publish_event(session, topic=Topic.MEMBERS, organisation_id=member.organisation_id)
