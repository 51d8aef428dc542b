"""Member look-ups that other features call."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from shiftmark.auth.models import User
from shiftmark.core.errors import NotFoundError
from shiftmark.members.models import HAS_EMAIL, IS_ACTIVE_ADMIN, Member, MemberStatus, Role


async def lock_member(session: AsyncSession, member_id: UUID) -> Member:
    """Serialise writes for one member until the transaction ends.

    Returns the member as committed by the previous lock holder, with its organisation loaded.
    `key_share=True` renders FOR NO KEY UPDATE, which lets other transactions refer to the row.
    """
    members = await session.scalars(
        select(Member)
        .options(joinedload(Member.organisation, innerjoin=True))
        .where(Member.id == member_id)
        .with_for_update(of=Member, key_share=True)
        .execution_options(populate_existing=True)
    )
    return members.one()


async def get_member(session: AsyncSession, *, organisation_id: UUID, member_id: UUID) -> Member:
    """Return a member in any status. Raises NotFoundError outside `organisation_id`."""
    member = await session.get(Member, member_id)
    if member is None or member.organisation_id != organisation_id:
        raise NotFoundError
    return member


def build_member_search_filter(query: str) -> ColumnElement[bool]:
    columns = (Member.name, Member.email, Member.employee_number)
    return or_(*(column.icontains(query, autoescape=True) for column in columns))


async def lock_member_and_admins(session: AsyncSession, member: Member) -> None:
    """Lock before a change of role or status, so that two admins cannot both step down.

    The rows are locked in id order, in which a flush also updates the members of an import.
    """
    await session.execute(
        select(Member.id)
        .where(Member.organisation_id == member.organisation_id)
        .where(IS_ACTIVE_ADMIN | (Member.id == member.id))
        .order_by(Member.id)
        .with_for_update(key_share=True)
    )
    await lock_member(session, member.id)


async def find_colleague_roles(session: AsyncSession, member: Member) -> set[Role]:
    """Return the roles of the other active members whose accounts are not being deleted."""
    roles = await session.scalars(
        select(Member.role)
        .distinct()
        .join(Member.user)
        .where(
            Member.organisation_id == member.organisation_id,
            Member.id != member.id,
            Member.status == MemberStatus.ACTIVE,
            User.purge_at.is_(None),
        )
    )
    return set(roles)


def build_own_members_filter(user: User) -> ColumnElement[bool]:
    """Match the current and past memberships of `user`, and invitations to their address."""
    return or_(Member.user_id == user.id, and_(HAS_EMAIL, Member.email == user.email))
