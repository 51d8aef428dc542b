from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.models import AuthSession
from shiftmark.members.models import Member
from shiftmark.notifications.models import DeviceToken
from shiftmark.notifications.schemas import DeviceTokenInput


async def register_device_token(
    session: AsyncSession, *, auth_session_id: UUID, device_token: DeviceTokenInput
) -> None:
    # A phone that signed out offline still has a row under its previous account.
    await session.execute(delete(DeviceToken).where(DeviceToken.token == device_token.token))
    columns = device_token.model_dump()
    await session.execute(
        insert(DeviceToken)
        .values(auth_session_id=auth_session_id, **columns)
        .on_conflict_do_update(index_elements=[DeviceToken.auth_session_id], set_=columns)
    )


async def list_device_tokens(session: AsyncSession, *, member_id: UUID) -> Sequence[DeviceToken]:
    """Return one token per signed-in device, for a PushSender that calls APNs or FCM."""
    device_tokens = await session.scalars(
        select(DeviceToken)
        .join(AuthSession)
        .join(Member, Member.user_id == AuthSession.user_id)
        .where(Member.id == member_id)
    )
    return device_tokens.all()
