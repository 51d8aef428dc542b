from uuid import UUID

from fastapi import APIRouter

from shiftmark.auth.dependencies import CurrentCaller, CurrentMember
from shiftmark.core.dependencies import SessionDep
from shiftmark.core.pagination import Page, PageParamsDep
from shiftmark.notifications import device_tokens, inbox
from shiftmark.notifications.schemas import DeviceTokenInput, NotificationRead, UnreadCount

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    session: SessionDep, member: CurrentMember, page_params: PageParamsDep, unread: bool = False
) -> Page[NotificationRead]:
    """List the caller's notifications, newest first. `unread=true` leaves out the read ones."""
    return await inbox.list_notifications(
        session, member_id=member.id, is_unread_only=unread, page_params=page_params
    )


@router.get("/notifications/unread-count")
async def count_unread_notifications(session: SessionDep, member: CurrentMember) -> UnreadCount:
    return UnreadCount(count=await inbox.count_unread_notifications(session, member_id=member.id))


@router.post("/notifications/read", status_code=204)
async def mark_all_notifications_read(session: SessionDep, member: CurrentMember) -> None:
    await inbox.mark_all_notifications_read(session, member_id=member.id)


@router.post("/notifications/{id}/read", status_code=204)
async def mark_notification_read(session: SessionDep, member: CurrentMember, id: UUID) -> None:
    await inbox.mark_notification_read(session, member_id=member.id, notification_id=id)


@router.put("/device-token", status_code=204)
async def register_device_token(
    session: SessionDep, caller: CurrentCaller, _member: CurrentMember, body: DeviceTokenInput
) -> None:
    """Store the push token of the calling device until that device is signed out."""
    await device_tokens.register_device_token(
        session, auth_session_id=caller.auth_session_id, device_token=body
    )
