"""Sign-in by a six-digit code."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.auth.errors import InvalidCodeError, TooManyCodesError, TooManyWrongCodesError
from shiftmark.auth.models import SignInCode
from shiftmark.core.errors import UnavailableError
from shiftmark.core.mail import render_mail
from shiftmark.core.services import Mail, Services
from shiftmark.core.settings import Settings
from shiftmark.core.transactions import open_transaction
from shiftmark.core.translation import translate
from shiftmark.rate_limits.service import (
    RateLimit,
    enforce_rate_limit,
    reset_rate_limit,
    undo_attempt,
)
from shiftmark.sites.networks import normalise_network_ip

CODE_LIFETIME = timedelta(minutes=10)
LIMIT_WINDOW = timedelta(minutes=15)
MAX_CODE_REQUEST_COUNT = 5
MAX_WRONG_CODE_COUNT = 5


async def send_code(
    services: Services, settings: Settings, *, email: str, client_ip: str | None
) -> None:
    """Store a new code for `email` in place of any earlier one, then e-mail it.

    The commit precedes the send, so that a slow SMTP server holds no lock or database connection.
    """
    code = f"{secrets.randbelow(10**6):06}"
    email_hash = _compute_keyed_hash(settings, email)
    code_columns = {
        "code_hash": _compute_keyed_hash(settings, email, code),
        "expires_at": datetime.now(UTC) + CODE_LIFETIME,
    }
    address_limit = RateLimit(
        key=f"code-requests:{email_hash}",
        max_count=MAX_CODE_REQUEST_COUNT,
        window=LIMIT_WINDOW,
        error_class=TooManyCodesError,
    )
    async with open_transaction(services) as session:
        await enforce_client_limit(session, settings, client_ip=client_ip)
        await enforce_rate_limit(session, address_limit)
        await session.execute(
            insert(SignInCode)
            .values(email_hash=email_hash, **code_columns)
            .on_conflict_do_update(index_elements=[SignInCode.email_hash], set_=code_columns)
        )
    try:
        await services.mail_sender.send(_render_code_mail(email, code))
    except UnavailableError:
        async with open_transaction(services) as session:
            await undo_attempt(session, address_limit)
        raise


async def consume_code(session: AsyncSession, settings: Settings, *, email: str, code: str) -> None:
    """Invalidate the code of `email` if it is `code`. Otherwise raise InvalidCodeError."""
    email_hash = _compute_keyed_hash(settings, email)
    wrong_code_limit = RateLimit(
        key=f"wrong-codes:{email_hash}",
        max_count=MAX_WRONG_CODE_COUNT,
        window=LIMIT_WINDOW,
        locks_for_full_window=True,
        error_class=TooManyWrongCodesError,
    )
    # Counted before the comparison, so that concurrent guesses cannot exceed the limit.
    await enforce_rate_limit(session, wrong_code_limit)
    consumed_key = await session.scalar(
        update(SignInCode)
        .where(
            SignInCode.email_hash == email_hash,
            SignInCode.code_hash == _compute_keyed_hash(settings, email, code),
            SignInCode.expires_at > datetime.now(UTC),
        )
        .values(code_hash=None)
        .returning(SignInCode.email_hash)
    )
    if consumed_key is None:
        raise InvalidCodeError
    await reset_rate_limit(session, wrong_code_limit)


async def enforce_client_limit(
    session: AsyncSession, settings: Settings, *, client_ip: str | None
) -> None:
    """Count one call to a sign-in route against the client's network address."""
    # An IPv6 client can choose any address in its /64.
    network = normalise_network_ip(client_ip or "") or client_ip or ""
    limit = RateLimit(
        key=f"sign-in-client:{_compute_keyed_hash(settings, network)}",
        max_count=settings.sign_in_limit_per_client,
        window=LIMIT_WINDOW,
    )
    await enforce_rate_limit(session, limit)


def _compute_keyed_hash(settings: Settings, *values: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, "\0".join(values).encode(), "sha256").hex()


def _render_code_mail(email: str, code: str) -> Mail:
    return render_mail(
        recipient=email,
        subject=translate("{code} is your Shiftmark code", code=code),
        heading=translate("Your sign-in code"),
        instruction=translate("Enter this code in Shiftmark. It works once, for 10 minutes."),
        highlight=code,
        footer=translate("Never share this code. If you didn't ask for it, ignore this e-mail."),
    )
