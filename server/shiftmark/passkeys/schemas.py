from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field

from shiftmark.core.schemas import Schema, ShortText

WebAuthnJson = Annotated[
    dict[str, Any], Field(description="In the JSON serialisation of the WebAuthn specification")
]


class PasskeyCreate(Schema):
    credential: WebAuthnJson
    name: ShortText | None = None


class PasskeySignIn(Schema):
    credential: WebAuthnJson
    device_name: ShortText | None = None


class PasskeyRead(Schema):
    id: UUID
    name: str | None
    created_at: datetime
    last_used_at: datetime | None
