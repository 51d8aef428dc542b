from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from shiftmark.core.schemas import Email, PlainText, Schema, ShortText


class SignInCodeCreate(Schema):
    email: Email


class CodeSignIn(Schema):
    email: Email
    code: Annotated[PlainText, Field(min_length=1, max_length=20)]
    device_name: ShortText | None = None


class TokenRead(Schema):
    token: str


class SignInMethodsRead(Schema):
    passkeys: bool


class AuthSessionRead(Schema):
    id: UUID
    device_name: str | None
    created_at: datetime
    last_seen_at: datetime = Field(description="Updated at most once a day")
    is_current: bool
