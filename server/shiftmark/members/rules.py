"""Checks on roles and membership. Each raises an ApiError when its rule is broken."""

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.errors import DeletionPendingError
from shiftmark.auth.models import User
from shiftmark.members.errors import AdminRequiredError, AlreadyInOrganisationError
from shiftmark.members.models import Member, MemberStatus, Role


def check_can_manage_role(manager: Member, role: Role) -> None:
    if role is not Role.WORKER and manager.role is not Role.ADMIN:
        raise AdminRequiredError


async def check_user_has_no_membership(session: AsyncSession, *, user: User) -> None:
    # The lock serialises concurrent attempts to join or create an organisation.
    await session.refresh(user, with_for_update={"key_share": True})
    if user.purge_at is not None:
        raise DeletionPendingError
    is_member = exists().where(Member.user_id == user.id, Member.status == MemberStatus.ACTIVE)
    if await session.scalar(select(is_member)):
        raise AlreadyInOrganisationError
