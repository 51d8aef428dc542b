from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from shiftmark.core.field_messages import FieldError
from shiftmark.core.schemas import OptionalText, Schema
from shiftmark.core.translation import translate
from shiftmark.requests.models import ApprovalStatus


class Decision(StrEnum):
    APPROVE = "approve"
    REJECT = "reject"


class DecisionInput(Schema):
    decision: Decision
    version: Annotated[int, Field(ge=1, lt=2**31)]
    comment: OptionalText = Field(default=None, validate_default=True)

    @property
    def is_approval(self) -> bool:
        return self.decision is Decision.APPROVE

    @field_validator("comment")
    @classmethod
    def require_rejection_comment(cls, comment: str | None, info: ValidationInfo) -> str | None:
        if comment is None and info.data.get("decision") is Decision.REJECT:
            raise FieldError(translate("Add a comment that says why you are rejecting this."))
        return comment


class RequestCreate(Schema):
    local_id: UUID | None = Field(
        default=None, description="The same value again returns the stored request."
    )


class RequestRead(Schema):
    id: UUID
    member_id: UUID
    status: ApprovalStatus
    version: int
    created_at: datetime
    reviewer_id: UUID | None
    reviewer_name: str | None
    review_comment: str | None
    decided_at: datetime | None
