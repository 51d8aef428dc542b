from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.models import AuthSession, User
from shiftmark.auth.schemas import AuthSessionRead
from shiftmark.auth.tokens import Caller, build_unexpired_session_filter
from shiftmark.core.errors import NotFoundError
from shiftmark.core.pagination import Page, PageParams, fetch_page
from shiftmark.core.translation import get_language
from shiftmark.events.service import close_revoked_sockets
from shiftmark.live_positions.deletion import delete_live_position
from shiftmark.members.queries import lock_member


async def upsert_user(session: AsyncSession, *, email: str) -> User:
    """Return the user of `email`, created if new, with its language set to the request's."""
    language = get_language()
    result = await session.scalars(
        insert(User)
        .values(email=email, language=language)
        .on_conflict_do_update(index_elements=[User.email], set_={"language": language})
        .returning(User)
    )
    return result.one()


async def list_auth_sessions(
    session: AsyncSession, *, caller: Caller, page_params: PageParams
) -> Page[AuthSessionRead]:
    page = await fetch_page(
        session,
        select(AuthSession).where(
            AuthSession.user_id == caller.user.id, build_unexpired_session_filter()
        ),
        page_params,
        order_by=[AuthSession.created_at, AuthSession.id],
        descending=True,
    )
    items = [
        AuthSessionRead(
            id=auth_session.id,
            device_name=auth_session.device_name,
            created_at=auth_session.created_at,
            last_seen_at=auth_session.last_seen_at,
            is_current=auth_session.id == caller.auth_session_id,
        )
        for auth_session in page.items
    ]
    return Page(items=items, next_cursor=page.next_cursor)


async def revoke_auth_session(
    session: AsyncSession, *, caller: Caller, auth_session_id: UUID
) -> None:
    revoked_id = await session.scalar(
        delete(AuthSession)
        .where(AuthSession.id == auth_session_id, AuthSession.user_id == caller.user.id)
        .returning(AuthSession.id)
    )
    if revoked_id is None:
        raise NotFoundError
    if caller.member is not None:
        member = await lock_member(session, caller.member.id)
        await delete_live_position(session, member_id=member.id)
        close_revoked_sockets(session, organisation_id=member.organisation_id, member_id=member.id)
