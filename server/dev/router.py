"""Routes for the simulation panel and the end-to-end tests."""

import re
from typing import cast

from fastapi import APIRouter

from dev.mail_sender import LoggingMailSender
from dev.seed.people import TEST_LOGINS
from shiftmark.auth.schemas import SignInCodeCreate, TokenRead
from shiftmark.auth.service import upsert_user
from shiftmark.auth.tokens import issue_token
from shiftmark.core.dependencies import ServicesDep, SessionDep
from shiftmark.core.schemas import Email, Schema
from shiftmark.members.schemas import Invitee

router = APIRouter(prefix="/dev", include_in_schema=False)


class LatestCodeRead(Schema):
    email: str
    code: str


@router.get("/logins")
async def list_test_logins() -> list[Invitee]:
    return TEST_LOGINS


@router.get("/latest-code")
async def get_latest_code(
    services: ServicesDep, email: Email | None = None
) -> LatestCodeRead | None:
    for mail in reversed(cast(LoggingMailSender, services.mail_sender).recent_mails):
        code_match = re.search(r"\d{6}", mail.subject)
        if code_match and email in (None, mail.recipient):
            return LatestCodeRead(email=mail.recipient, code=code_match[0])
    return None


@router.post("/sessions")
async def sign_in_without_code(body: SignInCodeCreate, session: SessionDep) -> TokenRead:
    user = await upsert_user(session, email=body.email)
    return TokenRead(token=issue_token(session, user_id=user.id, device_name="Browser preview"))
