from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from shiftmark.auth.dependencies import CurrentCaller, CurrentManager
from shiftmark.core.dependencies import SessionDep
from shiftmark.core.pagination import Page, PageParamsDep
from shiftmark.core.schemas import SearchText
from shiftmark.members import invitations, queries, service
from shiftmark.members.models import Member, MemberStatus
from shiftmark.members.schemas import (
    InvitationAcceptance,
    MemberCreate,
    MemberDetailRead,
    MemberRead,
    MemberUpdate,
)

router = APIRouter(tags=["members"])


async def get_path_member(id: UUID, session: SessionDep, manager: CurrentManager) -> Member:
    return await queries.get_member(session, organisation_id=manager.organisation_id, member_id=id)


PathMember = Annotated[Member, Depends(get_path_member)]


@router.get("/members")
async def list_members(
    session: SessionDep,
    manager: CurrentManager,
    page_params: PageParamsDep,
    query: SearchText = "",
    status: MemberStatus | None = None,
) -> Page[MemberRead]:
    """Members by name. Removed members are listed only when `status` asks for them."""
    page = await service.list_members(
        session, manager=manager, query=query, status=status, page_params=page_params
    )
    return Page[MemberRead].model_validate(page)


@router.post("/members", status_code=201)
async def invite_member(
    body: MemberCreate, session: SessionDep, manager: CurrentManager
) -> MemberDetailRead:
    member = await service.create_member(session, manager=manager, body=body)
    return await service.build_member_detail(session, member=member)


@router.get("/members/{id}")
async def get_member(session: SessionDep, member: PathMember) -> MemberDetailRead:
    return await service.build_member_detail(session, member=member)


@router.patch("/members/{id}")
async def update_member(
    body: MemberUpdate, session: SessionDep, manager: CurrentManager, member: PathMember
) -> MemberDetailRead:
    await service.update_member(session, manager=manager, member=member, body=body)
    return await service.build_member_detail(session, member=member)


@router.delete("/members/{id}")
async def remove_member(
    session: SessionDep, manager: CurrentManager, member: PathMember
) -> MemberRead:
    """Removes a member or revokes an invitation."""
    await service.remove_member(session, manager=manager, member=member)
    return MemberRead.model_validate(member)


@router.post("/invitations/{id}/resend", status_code=204)
async def resend_invitation(
    session: SessionDep, manager: CurrentManager, member: PathMember
) -> None:
    """`id` is the invited member's id."""
    await invitations.resend_invitation(session, manager=manager, invitee=member)


@router.post("/invitations/{id}/accept")
async def accept_invitation(
    id: UUID, body: InvitationAcceptance, session: SessionDep, caller: CurrentCaller
) -> MemberRead:
    member = await invitations.accept_invitation(
        session, user=caller.user, invitation_id=id, name=body.name
    )
    return MemberRead.model_validate(member)
