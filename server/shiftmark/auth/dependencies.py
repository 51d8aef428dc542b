"""A route declares who may call it by taking one of the `Current…` types."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from shiftmark.auth.errors import DeletionPendingError, NotAMemberError
from shiftmark.auth.tokens import Caller, authenticate_token
from shiftmark.core.dependencies import SessionDep
from shiftmark.core.errors import ForbiddenError, NotSignedInError
from shiftmark.members.models import Member, Role

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def require_caller(session: SessionDep, credentials: Credentials) -> Caller:
    if credentials is None:
        raise NotSignedInError
    return await authenticate_token(session, credentials.credentials)


CurrentCaller = Annotated[Caller, Depends(require_caller)]


async def require_member(caller: CurrentCaller) -> Member:
    if caller.user.purge_at is not None:
        raise DeletionPendingError
    if caller.member is None:
        raise NotAMemberError
    return caller.member


CurrentMember = Annotated[Member, Depends(require_member)]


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
