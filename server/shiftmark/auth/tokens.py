"""Issuing and checking bearer tokens."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Row, and_, bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from shiftmark.auth.errors import DeletionPendingError, NotAMemberError
from shiftmark.auth.models import AuthSession, User
from shiftmark.core.errors import NotSignedInError
from shiftmark.members.models import Member, MemberStatus

IDLE_TIMEOUT = timedelta(days=90)
LAST_SEEN_RESOLUTION = timedelta(days=1)

IS_ACTIVE_MEMBERSHIP = and_(Member.user_id == User.id, Member.status == MemberStatus.ACTIVE)
AUTH_SESSION_STATEMENT = (
    select(AuthSession.id, AuthSession.last_seen_at)
    .join(AuthSession.user)
    .where(AuthSession.token_hash == bindparam("token_hash"))
)
# Built once: every request runs one of these two.
CALLER_STATEMENT = (
    AUTH_SESSION_STATEMENT.add_columns(User, Member)
    .outerjoin(Member, IS_ACTIVE_MEMBERSHIP)
    .outerjoin(Member.organisation)
    .options(contains_eager(Member.organisation))
)
LOCK_CALLER_STATEMENT = AUTH_SESSION_STATEMENT.add_columns(
    User.purge_at,
    select(Member.id)
    .where(IS_ACTIVE_MEMBERSHIP)
    .with_for_update(key_share=True)
    .label("member_id"),
)

MemberT = TypeVar("MemberT", Member, UUID)
CallerRow = Row[*tuple[Any, ...]]


@dataclass(frozen=True)
class Caller:
    auth_session_id: UUID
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
    result = await session.execute(CALLER_STATEMENT, {"token_hash": hash_token(token)})
    row = await _renew_auth_session(session, result.first())
    return Caller(row.id, row.User, row.Member)


async def authenticate_and_lock_member(session: AsyncSession, token: str) -> UUID:
    """Take the lock of `lock_member` in the authentication's statement, and return the id."""
    connection = await session.connection()
    result = await connection.execute(LOCK_CALLER_STATEMENT, {"token_hash": hash_token(token)})
    row = await _renew_auth_session(session, result.first())
    member_id: UUID | None = row.member_id
    return require_membership(member_id, purge_at=row.purge_at)


def require_membership(member: MemberT | None, *, purge_at: datetime | None) -> MemberT:
    if purge_at is not None:
        raise DeletionPendingError
    if member is None:
        raise NotAMemberError
    return member


async def _renew_auth_session(session: AsyncSession, row: CallerRow | None) -> CallerRow:
    now = datetime.now(UTC)
    if row is None or now - row.last_seen_at > IDLE_TIMEOUT:
        raise NotSignedInError
    if now - row.last_seen_at > LAST_SEEN_RESOLUTION:
        # A sign-out locks the auth session before the member, so waiting here could deadlock.
        unlocked_id = select(AuthSession.id).filter_by(id=row.id).with_for_update(skip_locked=True)
        await session.execute(
            update(AuthSession).where(AuthSession.id.in_(unlocked_id)).values(last_seen_at=now)
        )
    return row
