from datetime import UTC, datetime

from sqlalchemy import ColumnElement, delete, inspect, select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.models import AuthSession, SignInCode
from shiftmark.auth.tokens import build_unexpired_session_filter
from shiftmark.core.database import Base
from shiftmark.core.jobs import Job
from shiftmark.core.services import Services
from shiftmark.passkeys.models import PasskeyChallenge
from shiftmark.rate_limits.models import RateLimitCounter


async def delete_expired_auth_rows(session: AsyncSession, _services: Services) -> None:
    for model in (RateLimitCounter, SignInCode, PasskeyChallenge):
        await _delete_unlocked_rows(session, model, model.expires_at <= datetime.now(UTC))
    await _delete_unlocked_rows(session, AuthSession, ~build_unexpired_session_filter())


async def _delete_unlocked_rows(
    session: AsyncSession, model: type[Base], condition: ColumnElement[bool]
) -> None:
    """A sign-in locks several of these rows in its own order, so waiting could deadlock."""
    [key] = inspect(model).primary_key
    keys = select(key).where(condition).with_for_update(skip_locked=True)
    await session.execute(delete(model).where(key.in_(keys)))


JOBS = [Job(delete_expired_auth_rows, is_periodic=True)]
