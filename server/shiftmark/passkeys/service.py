from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.core.errors import NotFoundError
from shiftmark.core.pagination import PageParams, ResultPage, fetch_page
from shiftmark.passkeys.models import Passkey


async def list_passkeys(
    session: AsyncSession, *, user_id: UUID, page_params: PageParams
) -> ResultPage[Passkey]:
    statement = select(Passkey).where(Passkey.user_id == user_id)
    return await fetch_page(
        session, statement, page_params, order_by=[Passkey.created_at, Passkey.id]
    )


async def delete_passkey(session: AsyncSession, *, user_id: UUID, passkey_id: UUID) -> None:
    deleted_id = await session.scalar(
        delete(Passkey)
        .where(Passkey.id == passkey_id, Passkey.user_id == user_id)
        .returning(Passkey.id)
    )
    if deleted_id is None:
        raise NotFoundError
