import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.core.errors import TooManyRequestsError
from shiftmark.rate_limits.models import RateLimitCounter


@dataclass(frozen=True, kw_only=True)
class RateLimit:
    key: str
    max_count: int
    window: timedelta
    # Restart the window at the attempt that reaches `max_count`.
    locks_for_full_window: bool = False
    error_class: type[TooManyRequestsError] = TooManyRequestsError


async def record_attempt(session: AsyncSession, limit: RateLimit) -> datetime | None:
    """Count one attempt. If it exceeds the limit, return the time at which the window ends.

    The counter stays locked until the transaction ends, so concurrent attempts are serialised.
    """
    now = datetime.now(UTC)
    new_expiry = now + limit.window
    is_expired = RateLimitCounter.expires_at <= now
    new_count = case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1)
    starts_window = (
        is_expired | (new_count == limit.max_count) if limit.locks_for_full_window else is_expired
    )
    result = await session.execute(
        insert(RateLimitCounter)
        .values(key=limit.key, attempt_count=1, expires_at=new_expiry)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "attempt_count": new_count,
                "expires_at": case((starts_window, new_expiry), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    )
    attempt_count, expires_at = result.one()
    return expires_at if attempt_count > limit.max_count else None


async def enforce_rate_limit(session: AsyncSession, limit: RateLimit) -> None:
    if blocked_until := await record_attempt(session, limit):
        wait_s = (blocked_until - datetime.now(UTC)).total_seconds()
        raise limit.error_class(retry_after_s=max(1, math.ceil(wait_s)))


async def undo_attempt(session: AsyncSession, limit: RateLimit) -> None:
    await session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key == limit.key)
        .values(attempt_count=RateLimitCounter.attempt_count - 1)
    )


async def reset_rate_limit(session: AsyncSession, limit: RateLimit) -> None:
    await session.execute(delete(RateLimitCounter).where(RateLimitCounter.key == limit.key))
