from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.account.schemas import MeRead, MeUpdate, OwnMemberRead
from shiftmark.auth.dependencies import require_member
from shiftmark.auth.tokens import Caller
from shiftmark.events.schemas import Topic
from shiftmark.events.service import publish_event
from shiftmark.members.invitations import list_invitations
from shiftmark.members.offboarding import stop_location_sharing
from shiftmark.members.queries import lock_member
from shiftmark.organisations.schemas import OrganisationRead


async def build_me(session: AsyncSession, *, caller: Caller) -> MeRead:
    user, member = caller.user, caller.member
    return MeRead(
        id=user.id,
        email=user.email,
        language=user.language,
        purge_at=user.purge_at,
        member=OwnMemberRead.model_validate(member) if member else None,
        organisation=OrganisationRead.model_validate(member.organisation) if member else None,
        invitations=await list_invitations(session, user=user),
    )


async def update_me(session: AsyncSession, *, caller: Caller, body: MeUpdate) -> None:
    if body.model_fields_set - {"language"}:
        member = await require_member(caller)
        await lock_member(session, member.id)
        body.apply_to(member, exclude={"language"})
        if body.share_live_location is False:
            await stop_location_sharing(session, member=member)
        publish_event(
            session,
            topic=Topic.MEMBERS,
            organisation_id=member.organisation_id,
            member_id=member.id,
        )
    if body.language is not None:
        caller.user.language = body.language
