from datetime import UTC, datetime

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.models import AuthSession, SignInCode
from shiftmark.auth.tokens import build_unexpired_session_filter
from shiftmark.core.jobs import Job
from shiftmark.core.services import Services
from shiftmark.passkeys.models import PasskeyChallenge
from shiftmark.rate_limits.models import RateLimitCounter


async def delete_expired_auth_rows(session: AsyncSession, _services: Services) -> None:
    for model in (RateLimitCounter, SignInCode, PasskeyChallenge):
        await session.execute(delete(model).where(model.expires_at <= datetime.now(UTC)))
    await session.execute(delete(AuthSession).where(~build_unexpired_session_filter()))


JOBS = [Job(delete_expired_auth_rows, is_periodic=True)]
