"""The WebAuthn registration and authentication ceremonies."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from uuid import UUID

import webauthn
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from webauthn import helpers
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from shiftmark.auth.models import User
from shiftmark.core.settings import Settings
from shiftmark.passkeys.errors import InvalidPasskeyError
from shiftmark.passkeys.models import Passkey, PasskeyChallenge
from shiftmark.passkeys.relying_party import get_relying_party_id
from shiftmark.passkeys.schemas import PasskeyCreate, WebAuthnJson

CHALLENGE_LIFETIME = timedelta(minutes=5)


async def start_registration(
    session: AsyncSession, settings: Settings, *, user: User
) -> WebAuthnJson:
    credential_ids = await session.scalars(
        select(Passkey.credential_id).where(Passkey.user_id == user.id)
    )
    options = webauthn.generate_registration_options(
        rp_id=get_relying_party_id(settings),
        rp_name="Shiftmark",
        user_id=user.id.bytes,
        user_name=user.email,
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[PublicKeyCredentialDescriptor(id) for id in credential_ids],
    )
    _store_challenge(session, options.challenge, user_id=user.id)
    return helpers.options_to_json_dict(options)


async def finish_registration(
    session: AsyncSession, settings: Settings, *, user: User, body: PasskeyCreate
) -> Passkey:
    with _refuse_invalid_credential():
        credential = helpers.parse_registration_credential_json(body.credential)
        client_data = credential.response.client_data_json
        verification = webauthn.verify_registration_response(
            credential=credential,
            expected_challenge=await _consume_challenge(session, client_data, user_id=user.id),
            expected_rp_id=get_relying_party_id(settings),
            expected_origin=list_expected_origins(settings),
            require_user_verification=True,
        )
    passkey = await session.scalar(
        insert(Passkey)
        .values(
            user_id=user.id,
            name=body.name,
            credential_id=verification.credential_id,
            public_key=verification.credential_public_key,
            sign_count=verification.sign_count,
        )
        .on_conflict_do_nothing()
        .returning(Passkey)
    )
    if passkey is None:
        raise InvalidPasskeyError
    return passkey


def start_authentication(session: AsyncSession, settings: Settings) -> WebAuthnJson:
    # Passkeys are discoverable, so the options list none and reveal nothing about any address.
    options = webauthn.generate_authentication_options(
        rp_id=get_relying_party_id(settings), user_verification=UserVerificationRequirement.REQUIRED
    )
    _store_challenge(session, options.challenge, user_id=None)
    return helpers.options_to_json_dict(options)


async def finish_authentication(
    session: AsyncSession, settings: Settings, *, credential_json: WebAuthnJson
) -> Passkey:
    with _refuse_invalid_credential():
        credential = helpers.parse_authentication_credential_json(credential_json)
        client_data = credential.response.client_data_json
        challenge = await _consume_challenge(session, client_data, user_id=None)
        passkey = await session.scalar(
            select(Passkey).where(Passkey.credential_id == credential.raw_id).with_for_update()
        )
        if passkey is None:
            raise InvalidPasskeyError
        verification = webauthn.verify_authentication_response(
            credential=credential,
            expected_challenge=challenge,
            expected_rp_id=get_relying_party_id(settings),
            expected_origin=list_expected_origins(settings),
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    passkey.sign_count = verification.new_sign_count
    passkey.last_used_at = datetime.now(UTC)
    return passkey


def _store_challenge(session: AsyncSession, challenge: bytes, *, user_id: UUID | None) -> None:
    expires_at = datetime.now(UTC) + CHALLENGE_LIFETIME
    session.add(PasskeyChallenge(challenge=challenge, user_id=user_id, expires_at=expires_at))


async def _consume_challenge(
    session: AsyncSession, client_data: bytes, *, user_id: UUID | None
) -> bytes:
    challenge = await session.scalar(
        delete(PasskeyChallenge)
        .where(
            PasskeyChallenge.challenge == helpers.parse_client_data_json(client_data).challenge,
            PasskeyChallenge.user_id == user_id,
            PasskeyChallenge.expires_at > datetime.now(UTC),
        )
        .returning(PasskeyChallenge.challenge)
    )
    if challenge is None:
        raise InvalidPasskeyError
    return challenge


@contextmanager
def _refuse_invalid_credential() -> Iterator[None]:
    # py_webauthn lets built-in exceptions escape when a credential's encoding is malformed.
    try:
        yield
    except (WebAuthnException, ValueError, TypeError, LookupError):
        raise InvalidPasskeyError from None


def list_expected_origins(settings: Settings) -> list[str]:
    digests = [
        bytes.fromhex(each.replace(":", "")) for each in settings.android_certificate_fingerprints
    ]
    android_origins = [
        f"android:apk-key-hash:{helpers.bytes_to_base64url(digest)}" for digest in digests
    ]
    web_origin = settings.passkey_origin or f"https://{get_relying_party_id(settings)}"
    return [web_origin, *android_origins]
