from uuid import UUID

from fastapi import APIRouter

from shiftmark.auth import codes, service
from shiftmark.auth.dependencies import CurrentCaller
from shiftmark.auth.schemas import (
    AuthSessionRead,
    CodeSignIn,
    SignInCodeCreate,
    SignInMethodsRead,
    TokenRead,
)
from shiftmark.auth.tokens import issue_token
from shiftmark.core.dependencies import ClientIpDep, ServicesDep, SessionDep, SettingsDep
from shiftmark.core.pagination import Page, PageParamsDep

router = APIRouter(prefix="/auth", tags=["auth"])


@router.get("/methods")
async def get_sign_in_methods(settings: SettingsDep) -> SignInMethodsRead:
    return SignInMethodsRead(passkeys=settings.passkey_domain is not None)


@router.post("/code/request", status_code=204)
async def request_code(
    body: SignInCodeCreate, services: ServicesDep, settings: SettingsDep, client_ip: ClientIpDep
) -> None:
    """E-mails a code. The answer is the same for known and unknown addresses."""
    await codes.send_code(services, settings, email=body.email, client_ip=client_ip)


@router.post("/code/verify")
async def verify_code(
    body: CodeSignIn, session: SessionDep, settings: SettingsDep, client_ip: ClientIpDep
) -> TokenRead:
    """Signs in, and creates the user of a new address."""
    await codes.enforce_client_limit(session, settings, client_ip=client_ip)
    await codes.consume_code(session, settings, email=body.email, code=body.code)
    user = await service.upsert_user(session, email=body.email)
    return TokenRead(token=issue_token(session, user_id=user.id, device_name=body.device_name))


@router.post("/sign-out", status_code=204)
async def sign_out(session: SessionDep, caller: CurrentCaller) -> None:
    await service.revoke_auth_session(
        session, caller=caller, auth_session_id=caller.auth_session_id
    )


@router.get("/sessions")
async def list_auth_sessions(
    session: SessionDep, caller: CurrentCaller, page_params: PageParamsDep
) -> Page[AuthSessionRead]:
    """The caller's signed-in devices, newest first."""
    return await service.list_auth_sessions(session, caller=caller, page_params=page_params)


@router.delete("/sessions/{id}", status_code=204)
async def revoke_auth_session(id: UUID, session: SessionDep, caller: CurrentCaller) -> None:
    await service.revoke_auth_session(session, caller=caller, auth_session_id=id)
