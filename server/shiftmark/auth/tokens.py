"""Issuing and checking bearer tokens."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from shiftmark.auth.models import AuthSession, User
from shiftmark.core.errors import NotSignedInError
from shiftmark.members.models import Member, MemberStatus

IDLE_TIMEOUT = timedelta(days=90)
LAST_SEEN_RESOLUTION = timedelta(days=1)

# Built once: every request runs it.
CALLER_STATEMENT = (
    select(AuthSession, User, Member)
    .join(AuthSession.user)
    .outerjoin(Member, and_(Member.user_id == User.id, Member.status == MemberStatus.ACTIVE))
    .outerjoin(Member.organisation)
    .options(contains_eager(Member.organisation))
    .where(AuthSession.token_hash == bindparam("token_hash"))
)


@dataclass(frozen=True)
class Caller:
    auth_session: AuthSession
    user: User
    # The active membership, with its organisation loaded.
    member: Member | None


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode(errors="replace")).digest()


def build_unexpired_session_filter() -> ColumnElement[bool]:
    return AuthSession.last_seen_at >= datetime.now(UTC) - IDLE_TIMEOUT


def issue_token(session: AsyncSession, *, user_id: UUID, device_name: str | None) -> str:
    token = secrets.token_urlsafe(32)
    session.add(AuthSession(user_id=user_id, token_hash=hash_token(token), device_name=device_name))
    return token


async def authenticate_token(session: AsyncSession, token: str) -> Caller:
    """Load the caller in one statement. Raises NotSignedInError for an unknown or idle token."""
    row = (await session.execute(CALLER_STATEMENT, {"token_hash": hash_token(token)})).first()
    if row is None:
        raise NotSignedInError
    caller = Caller(*row)
    now = datetime.now(UTC)
    idle_time = now - caller.auth_session.last_seen_at
    if idle_time > IDLE_TIMEOUT:
        raise NotSignedInError
    if idle_time > LAST_SEEN_RESOLUTION:
        # Unlike a flush, this does not fail when the session is revoked concurrently.
        await session.execute(
            update(AuthSession).filter_by(id=caller.auth_session.id).values(last_seen_at=now)
        )
    return caller
