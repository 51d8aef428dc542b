"""The lifecycle of every kind of request: pending, then approved, rejected or withdrawn.

Each change holds the lock of the request's member, as punches do. That serialises two decisions
of one request, the approvals of two overlapping leaves, and a punch with its off-site cover.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.core.errors import NotFoundError
from shiftmark.core.pagination import PageParams, ResultPage, fetch_page
from shiftmark.core.schemas import UpdateSchema
from shiftmark.events.schemas import Topic
from shiftmark.events.service import publish_event
from shiftmark.members.models import Member
from shiftmark.members.queries import lock_member
from shiftmark.notifications.models import NotificationKind, Subject, SubjectType
from shiftmark.notifications.service import (
    create_notification,
    dismiss_request_notifications,
    notify_managers,
)
from shiftmark.requests.errors import (
    NotPendingError,
    NotRequestOwnerError,
    OwnRequestError,
    StaleVersionError,
)
from shiftmark.requests.models import IS_PENDING, ApprovalStatus, Request
from shiftmark.requests.schemas import Decision, DecisionInput

RequestT = TypeVar("RequestT", bound=Request)

OUTCOMES_BY_DECISION = {
    Decision.APPROVE: (ApprovalStatus.APPROVED, NotificationKind.REQUEST_APPROVED),
    Decision.REJECT: (ApprovalStatus.REJECTED, NotificationKind.REQUEST_REJECTED),
}


async def list_own_requests(
    session: AsyncSession, model: type[RequestT], *, member: Member, page_params: PageParams
) -> ResultPage[RequestT]:
    """Return the pending requests and then the others, each group newest first."""
    return await fetch_page(
        session,
        select(model).where(model.member_id == member.id),
        page_params,
        order_by=[IS_PENDING, model.created_at, model.id],
        descending=True,
    )


async def get_request(
    session: AsyncSession, model: type[RequestT], *, viewer: Member, request_id: UUID
) -> RequestT:
    """Return a request that is `viewer`'s own, or their organisation's if they are a manager."""
    request = await session.get(model, request_id)
    if request is None or not viewer.can_view(request):
        raise NotFoundError
    return request


async def find_repeated_request(
    session: AsyncSession, model: type[RequestT], *, member: Member, local_id: UUID | None
) -> RequestT | None:
    """Lock `member`, and return their stored request with `local_id`, if any.

    Call it before validation: once approved, the stored request would overlap its own repeat.
    """
    await lock_member(session, member.id)
    if local_id is None:
        return None
    return await session.scalar(select(model).filter_by(member_id=member.id, local_id=local_id))


async def submit_request(session: AsyncSession, request: RequestT, *, member: Member) -> RequestT:
    """Store a new `request` and notify the managers. The caller holds `member`'s lock."""
    request.organisation_id = member.organisation_id
    request.member_id = member.id
    session.add(request)
    await _save_request(session, request)
    await notify_managers(
        session,
        actor=member,
        kind=NotificationKind.REQUEST_SUBMITTED,
        subject=_build_subject(request),
    )
    return request


@asynccontextmanager
async def edit_request(
    session: AsyncSession,
    model: type[RequestT],
    *,
    member: Member,
    request_id: UUID,
    changes: UpdateSchema,
) -> AsyncIterator[RequestT]:
    """Apply `changes`. The block validates the result before it is stored."""
    request = await _lock_own_request(session, model, member=member, request_id=request_id)
    changes.apply_to(request)
    with session.no_autoflush:
        yield request
    if session.is_modified(request):
        request.version += 1
        await _save_request(session, request)


async def withdraw_request(session: AsyncSession, *, member: Member, request_id: UUID) -> None:
    request = await _lock_own_request(session, Request, member=member, request_id=request_id)
    await _close_request(session, request, ApprovalStatus.WITHDRAWN)


async def withdraw_pending_requests(session: AsyncSession, *, member: Member) -> None:
    """Withdraw the requests of a member who is leaving. The caller holds `member`'s lock."""
    statement = select(Request).where(Request.member_id == member.id, IS_PENDING)
    for request in await session.scalars(statement):
        await _close_request(session, request, ApprovalStatus.WITHDRAWN)


async def decide_request(
    session: AsyncSession, *, reviewer: Member, request_id: UUID, decision: DecisionInput
) -> Request:
    """Record `decision` and notify the request's member.

    Returns an instance of the kind's subclass, so that the caller can apply an approval's
    effects in the same transaction.
    """
    request = await get_request(session, Request, viewer=reviewer, request_id=request_id)
    if request.member_id == reviewer.id:
        raise OwnRequestError
    await _lock_pending_request(session, request)
    if request.version != decision.version:
        raise StaleVersionError

    status, notification_kind = OUTCOMES_BY_DECISION[decision.decision]
    request.reviewer_id = reviewer.id
    request.review_comment = decision.comment
    request.decided_at = datetime.now(UTC)
    await _close_request(session, request, status)
    await create_notification(
        session,
        member_id=request.member_id,
        kind=notification_kind,
        subject=_build_subject(request),
        actor_id=reviewer.id,
        comment=decision.comment,
    )
    return request


async def _lock_own_request(
    session: AsyncSession, model: type[RequestT], *, member: Member, request_id: UUID
) -> RequestT:
    request = await get_request(session, model, viewer=member, request_id=request_id)
    if request.member_id != member.id:
        raise NotRequestOwnerError
    await _lock_pending_request(session, request)
    return request


async def _lock_pending_request(session: AsyncSession, request: Request) -> None:
    await lock_member(session, request.member_id)
    # `request` was read before the lock, and the previous holder may have changed it.
    await session.refresh(request)
    if request.status is not ApprovalStatus.PENDING:
        raise NotPendingError


async def _close_request(session: AsyncSession, request: Request, status: ApprovalStatus) -> None:
    request.status = status
    await _save_request(session, request)
    await dismiss_request_notifications(session, member_id=request.member_id, request_id=request.id)


async def _save_request(session: AsyncSession, request: Request) -> None:
    """Flush `request`, load its reviewer and attachment, and tell open apps to refetch."""
    await session.flush()
    await session.refresh(request)
    publish_event(
        session,
        topic=Topic.REQUESTS,
        organisation_id=request.organisation_id,
        member_id=request.member_id,
    )


def _build_subject(request: Request) -> Subject:
    return Subject(SubjectType(request.kind), request.id, request.subject_date)
