"""An invitation is a member whose status is `invited`."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from shiftmark.auth.models import User
from shiftmark.core.errors import NotFoundError
from shiftmark.events.schemas import Topic
from shiftmark.events.service import publish_event
from shiftmark.members.errors import DuplicateMemberError, NotInvitedError, TooManyResendsError
from shiftmark.members.invitation_mails import queue_invitation_mails
from shiftmark.members.models import HAS_EMAIL, Member, MemberStatus
from shiftmark.members.rules import check_can_manage_role, check_user_has_no_membership
from shiftmark.members.schemas import InvitationRead, Invitee
from shiftmark.rate_limits.service import RateLimit, enforce_rate_limit

MAX_DAILY_RESEND_COUNT = 5
MAX_LISTED_INVITATION_COUNT = 50


async def invite_members(
    session: AsyncSession, *, manager: Member, invitees: Sequence[Invitee]
) -> Sequence[Member]:
    """Invite distinct addresses in bulk. A removed member gets their row, and its history, back.

    Raises DuplicateMemberError if an address is already invited or active.
    """
    if not invitees:
        return []
    for invitee in invitees:
        check_can_manage_role(manager, invitee.role)
    statement = insert(Member)
    new_values = statement.excluded
    result = await session.scalars(
        statement.on_conflict_do_update(
            index_elements=[Member.email, Member.organisation_id],
            index_where=HAS_EMAIL,
            where=Member.status == MemberStatus.REMOVED,
            set_={
                "status": new_values.status,
                "invited_at": new_values.invited_at,
                "role": new_values.role,
                "name": func.coalesce(func.nullif(new_values.name, new_values.email), Member.name),
                "employee_number": func.coalesce(
                    new_values.employee_number, Member.employee_number
                ),
            },
        )
        .returning(Member)
        .execution_options(populate_existing=True, render_nulls=True),
        [
            {
                "organisation_id": manager.organisation_id,
                "status": MemberStatus.INVITED,
                "invited_at": datetime.now(UTC),
                "email": invitee.email,
                "name": invitee.name or invitee.email,
                "role": invitee.role,
                "employee_number": invitee.employee_number,
            }
            for invitee in invitees
        ],
    )
    members = result.all()
    if len(members) < len(invitees):
        raise DuplicateMemberError
    await queue_invitation_mails(session, members)
    publish_event(session, topic=Topic.MEMBERS, organisation_id=manager.organisation_id)
    return members


async def resend_invitation(session: AsyncSession, *, manager: Member, invitee: Member) -> None:
    check_can_manage_role(manager, invitee.role)
    if invitee.status is not MemberStatus.INVITED:
        raise NotInvitedError
    resend_limit = RateLimit(
        key=f"invitation-resends:{invitee.id}",
        max_count=MAX_DAILY_RESEND_COUNT,
        window=timedelta(days=1),
        error_class=TooManyResendsError,
    )
    await enforce_rate_limit(session, resend_limit)
    invitee.invited_at = datetime.now(UTC)
    await queue_invitation_mails(session, [invitee])


async def list_invitations(session: AsyncSession, *, user: User) -> list[InvitationRead]:
    invitees = await session.scalars(
        _select_invitations(user)
        .order_by(Member.invited_at.desc())
        .limit(MAX_LISTED_INVITATION_COUNT)
    )
    return [
        InvitationRead(
            id=invitee.id,
            organisation_name=invitee.organisation.name,
            role=invitee.role,
            name=None if invitee.name == invitee.email else invitee.name,
        )
        for invitee in invitees
    ]


async def accept_invitation(
    session: AsyncSession, *, user: User, invitation_id: UUID, name: str
) -> Member:
    member = await session.scalar(
        _select_invitations(user)
        .where(Member.id == invitation_id)
        .with_for_update(of=Member, key_share=True)
    )
    if member is None:
        raise NotFoundError
    await check_user_has_no_membership(session, user=user)
    member.user = user
    member.name = name
    member.status = MemberStatus.ACTIVE
    await session.flush()
    publish_event(session, topic=Topic.MEMBERS, organisation_id=member.organisation_id)
    return member


def _select_invitations(user: User) -> Select[Member]:
    return (
        select(Member)
        .options(joinedload(Member.organisation, innerjoin=True))
        .where(HAS_EMAIL, Member.email == user.email, Member.status == MemberStatus.INVITED)
    )
