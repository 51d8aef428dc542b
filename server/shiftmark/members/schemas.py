from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from shiftmark.core.schemas import Email, OrganisationId, PlainText, Schema, ShortText, UpdateSchema
from shiftmark.members.models import MemberStatus, Role

EmployeeNumber = Annotated[PlainText, Field(min_length=1, max_length=50)]
SiteIds = Annotated[list[UUID], Field(max_length=10_000)]


class Invitee(Schema):
    email: Email
    name: ShortText | None = None
    role: Role = Role.WORKER
    employee_number: EmployeeNumber | None = None


class MemberCreate(Invitee):
    site_ids: SiteIds | None = None


class MemberUpdate(UpdateSchema):
    nullable_fields = frozenset({"employee_number"})

    name: ShortText | None = None
    role: Role | None = None
    employee_number: EmployeeNumber | None = None
    site_ids: SiteIds | None = None


class InvitationAcceptance(Schema):
    name: ShortText


class InvitationRead(Schema):
    id: UUID
    organisation_name: str
    role: Role
    name: str | None = Field(description="The invitee's name, if the inviter gave one")


class MemberRead(Schema):
    id: UUID
    organisation_id: OrganisationId
    user_id: UUID | None
    name: str = Field(description="The e-mail address, for an invitation without a name")
    email: str
    employee_number: str | None
    role: Role
    status: MemberStatus
    share_live_location: bool
    created_at: datetime


class MemberSiteRead(Schema):
    id: UUID
    name: str


class MemberDetailRead(MemberRead):
    sites: list[MemberSiteRead] = Field(description="The assigned sites that are not archived")
    purge_at: datetime | None = Field(description="Set while an account deletion is pending")
