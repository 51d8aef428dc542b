"""`ceremonies` is imported on first use: passkeys are optional, and WebAuthn takes much memory."""

from typing import Any
from uuid import UUID

from fastapi import APIRouter

from shiftmark.auth.codes import enforce_client_limit
from shiftmark.auth.dependencies import CurrentCaller
from shiftmark.auth.schemas import TokenRead
from shiftmark.auth.tokens import issue_token
from shiftmark.core.dependencies import ClientIpDep, SessionDep, SettingsDep
from shiftmark.core.pagination import Page, PageParamsDep
from shiftmark.passkeys import relying_party, service
from shiftmark.passkeys.schemas import PasskeyCreate, PasskeyRead, PasskeySignIn, WebAuthnJson

MAX_CREDENTIAL_BYTES = 64 * 1024

router = APIRouter(tags=["passkeys"], max_body_size=MAX_CREDENTIAL_BYTES)


@router.post("/auth/passkey/options")
async def create_passkey_sign_in_options(
    session: SessionDep, settings: SettingsDep, client_ip: ClientIpDep
) -> WebAuthnJson:
    from shiftmark.passkeys import ceremonies

    await enforce_client_limit(session, settings, client_ip=client_ip)
    return ceremonies.start_authentication(session, settings)


@router.post("/auth/passkey/verify")
async def verify_passkey(
    body: PasskeySignIn, session: SessionDep, settings: SettingsDep
) -> TokenRead:
    from shiftmark.passkeys import ceremonies

    passkey = await ceremonies.finish_authentication(
        session, settings, credential_json=body.credential
    )
    token = issue_token(session, user_id=passkey.user_id, device_name=body.device_name)
    return TokenRead(token=token)


@router.post("/passkeys/options")
async def create_passkey_registration_options(
    session: SessionDep, settings: SettingsDep, caller: CurrentCaller, client_ip: ClientIpDep
) -> WebAuthnJson:
    from shiftmark.passkeys import ceremonies

    await enforce_client_limit(session, settings, client_ip=client_ip)
    return await ceremonies.start_registration(session, settings, user=caller.user)


@router.post("/passkeys", status_code=201)
async def create_passkey(
    body: PasskeyCreate, session: SessionDep, settings: SettingsDep, caller: CurrentCaller
) -> PasskeyRead:
    from shiftmark.passkeys import ceremonies

    passkey = await ceremonies.finish_registration(session, settings, user=caller.user, body=body)
    return PasskeyRead.model_validate(passkey)


@router.get("/passkeys")
async def list_passkeys(
    session: SessionDep, caller: CurrentCaller, page_params: PageParamsDep
) -> Page[PasskeyRead]:
    page = await service.list_passkeys(session, user_id=caller.user.id, page_params=page_params)
    return Page[PasskeyRead].model_validate(page)


@router.delete("/passkeys/{id}", status_code=204)
async def delete_passkey(id: UUID, session: SessionDep, caller: CurrentCaller) -> None:
    await service.delete_passkey(session, user_id=caller.user.id, passkey_id=id)


@router.get("/.well-known/apple-app-site-association")
async def get_apple_association(settings: SettingsDep) -> dict[str, Any]:
    return relying_party.build_apple_association(settings)


@router.get("/.well-known/assetlinks.json")
async def get_android_asset_links(settings: SettingsDep) -> list[dict[str, Any]]:
    return relying_party.build_android_asset_links(settings)
