"""A route declares who may call it by taking one of the `Current…` types."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from shiftmark.auth.tokens import (
    Caller,
    authenticate_and_lock_member,
    authenticate_token,
    require_membership,
)
from shiftmark.core.dependencies import SessionDep
from shiftmark.core.errors import ForbiddenError, NotSignedInError
from shiftmark.members.models import Member, Role

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def _require_token(credentials: HTTPAuthorizationCredentials | None) -> str:
    if credentials is None:
        raise NotSignedInError
    return credentials.credentials


async def require_caller(session: SessionDep, credentials: Credentials) -> Caller:
    return await authenticate_token(session, _require_token(credentials))


CurrentCaller = Annotated[Caller, Depends(require_caller)]


async def require_member(caller: CurrentCaller) -> Member:
    return require_membership(caller.member, purge_at=caller.user.purge_at)


async def require_locked_member_id(session: SessionDep, credentials: Credentials) -> UUID:
    return await authenticate_and_lock_member(session, _require_token(credentials))


CurrentMember = Annotated[Member, Depends(require_member)]
CurrentLockedMemberId = Annotated[UUID, Depends(require_locked_member_id)]


async def require_manager(member: CurrentMember) -> Member:
    if not member.is_manager:
        raise ForbiddenError
    return member


async def require_admin(member: CurrentMember) -> Member:
    if member.role is not Role.ADMIN:
        raise ForbiddenError
    return member


CurrentManager = Annotated[Member, Depends(require_manager)]
CurrentAdmin = Annotated[Member, Depends(require_admin)]
