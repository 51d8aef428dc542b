"""What the data download and the purge both count as a user's data."""

from typing import Any

from sqlalchemy import ColumnElement, and_, or_
from sqlalchemy.orm import InstrumentedAttribute

from shiftmark.auth.models import User
from shiftmark.members.models import HAS_EMAIL, Member
from shiftmark.punches.models import Punch
from shiftmark.requests.models import Request

# Text that a manager writes on rows of others, as (author column, text column).
AUTHORED_TEXT_COLUMNS: dict[str, tuple[InstrumentedAttribute[Any], InstrumentedAttribute[Any]]] = {
    "request_comments_written": (Request.reviewer_id, Request.review_comment),
    "punch_comments_written": (Punch.reviewer_id, Punch.review_comment),
}


def build_own_members_filter(user: User) -> ColumnElement[bool]:
    """Match current and past memberships of `user`, and invitations to their address."""
    return or_(Member.user_id == user.id, and_(HAS_EMAIL, Member.email == user.email))
