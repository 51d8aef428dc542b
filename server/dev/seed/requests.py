"""Sends and decides the sample requests through the services, at past times."""

from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal
from io import BytesIO

import time_machine
from PIL import Image, ImageDraw
from sqlalchemy.ext.asyncio import AsyncSession

from dev.receipt_images import draw_receipt
from dev.seed.company import Company
from dev.seed.request_samples import SAMPLES, ExpenseSample, LeaveSample, OffsiteSample, Sample
from shiftmark.core.services import Services
from shiftmark.expenses.schemas import ExpenseCreate
from shiftmark.expenses.service import create_expense
from shiftmark.files.service import store_file
from shiftmark.files.uploads import Upload
from shiftmark.leave.models import LeaveType
from shiftmark.leave.schemas import LeaveRequestCreate
from shiftmark.leave.service import create_leave_request
from shiftmark.members.models import Member
from shiftmark.offsite.schemas import OffsiteRequestCreate
from shiftmark.offsite.service import create_offsite_request
from shiftmark.organisations.models import MONDAY_TO_FRIDAY
from shiftmark.requests.models import ApprovalStatus, Request
from shiftmark.requests.schemas import Decision, DecisionInput
from shiftmark.requests.service import decide_request, withdraw_request

DECISIONS = {ApprovalStatus.APPROVED: Decision.APPROVE, ApprovalStatus.REJECTED: Decision.REJECT}
FIRST_SEND_TIME = time(8, 5)
SEND_INTERVAL = timedelta(minutes=13)
DECISION_DELAY = timedelta(hours=3, minutes=20)


async def seed_requests(session: AsyncSession, company: Company, services: Services) -> None:
    today = datetime.now(company.organisation.zone_info).date()
    members_by_email = {member.email: member for member in company.sites_by_member}
    for index, sample in enumerate(SAMPLES):
        member = members_by_email[sample.person.email]
        sent_on = _add_working_days(today, sample.sent_offset)
        sent_at = datetime.combine(sent_on, FIRST_SEND_TIME, UTC) + index * SEND_INTERVAL
        with time_machine.travel(sent_at.timestamp()) as clock:
            request = await _send_sample(session, services, member, sample, today)
            clock.shift(DECISION_DELAY)
            if sample.status is ApprovalStatus.WITHDRAWN:
                await withdraw_request(session, member=member, request_id=request.id)
            elif sample.status in DECISIONS:
                decision = DecisionInput(
                    decision=DECISIONS[sample.status], version=1, comment=sample.comment
                )
                await decide_request(
                    session, reviewer=company.manager, request_id=request.id, decision=decision
                )


async def _send_sample(
    session: AsyncSession, services: Services, member: Member, sample: Sample, today: date
) -> Request:
    async def upload_file(name: str, content: bytes) -> str:
        upload = Upload(name, content)
        return (await store_file(session, services.file_store, member=member, upload=upload)).key

    match sample.content:
        case OffsiteSample(day_offset, from_hour, to_hour, place, reason):
            offsite = OffsiteRequestCreate(
                date=_add_working_days(today, day_offset),
                from_time=time(from_hour),
                to_time=time(to_hour),
                place=place,
                reason=reason,
            )
            return await create_offsite_request(session, member=member, body=offsite)
        case LeaveSample(leave_type, start_offset, end_offset, note):
            leave = LeaveRequestCreate(
                type=leave_type,
                start_date=_add_working_days(today, start_offset),
                end_date=_add_working_days(today, end_offset),
                note=note,
            )
            if leave_type is LeaveType.SICK:
                leave.document_key = await upload_file("doctors-note.pdf", _draw_note(leave))
            return await create_leave_request(session, member=member, body=leave)
        case ExpenseSample(category, merchant, prices, currency):
            spent_on = _add_working_days(today, sample.sent_offset - 1)
            items = [(name, Decimal(price)) for name, price in prices.items()]
            photo = draw_receipt(
                merchant=merchant, spent_on=spent_on, items=items, currency=currency
            )
            expense = ExpenseCreate(
                receipt_key=await upload_file("receipt.jpg", photo),
                merchant=merchant,
                spent_on=spent_on,
                total=sum((price for _, price in items), Decimal()),
                currency=currency,
                category=category,
            )
            return await create_expense(session, member=member, body=expense)


def _add_working_days(day: date, offset: int) -> date:
    step = timedelta(days=1 if offset > 0 else -1)
    for _ in range(abs(offset)):
        day += step
        while day.isoweekday() not in MONDAY_TO_FRIDAY:
            day += step
    return day


def _draw_note(leave: LeaveRequestCreate) -> bytes:
    page = Image.new("RGB", (595, 420), "white")
    text = (
        "Arganzuela Health Centre\n\nMedical certificate\n\n"
        f"Unfit for work from {leave.start_date:%d.%m.%Y} to {leave.end_date:%d.%m.%Y}."
    )
    ImageDraw.Draw(page).multiline_text((48, 48), text, "black", font_size=20)
    output = BytesIO()
    page.save(output, "PDF")
    return output.getvalue()
