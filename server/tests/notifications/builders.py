from datetime import date
from uuid import uuid4

from sqlalchemy import select

from shiftmark.core.transactions import open_transaction
from shiftmark.notifications.models import Notification, NotificationKind, Subject, SubjectType
from shiftmark.notifications.service import create_notification


def build_subject(subject_type=SubjectType.LEAVE):
    return Subject(SubjectType(subject_type), uuid4(), date(2027, 3, 8))


async def notify_member(
    services, member, kind="request_approved", subject_type="leave", **arguments
):
    async with open_transaction(services) as session:
        await create_notification(
            session,
            member_id=member.id,
            kind=NotificationKind(kind),
            subject=build_subject(subject_type),
            **arguments,
        )


async def list_notifications(client, **params):
    return (await client.get("/notifications", params=params)).raise_for_status().json()["items"]


async def list_notification_kinds(session, member):
    return list(await session.scalars(select(Notification.kind).filter_by(member_id=member.id)))
