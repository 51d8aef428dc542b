from datetime import datetime
from uuid import UUID

from pydantic import Field

from shiftmark.core.schemas import Schema, ShortText, UpdateSchema
from shiftmark.core.translation import Language
from shiftmark.members.schemas import InvitationRead, MemberRead
from shiftmark.organisations.schemas import OrganisationRead


class OwnMemberRead(MemberRead):
    notify_decisions: bool
    notify_reminders: bool
    notify_new_requests: bool


class MeRead(Schema):
    id: UUID
    email: str
    language: Language = Field(description="The language of pushes, which have no request header")
    purge_at: datetime | None = Field(description="Set while an account deletion is pending")
    member: OwnMemberRead | None
    organisation: OrganisationRead | None
    invitations: list[InvitationRead]


class MeUpdate(UpdateSchema):
    language: Language | None = None
    name: ShortText | None = None
    share_live_location: bool | None = None
    notify_decisions: bool | None = None
    notify_reminders: bool | None = None
    notify_new_requests: bool | None = None


class AccountDeletionRead(Schema):
    purge_at: datetime
