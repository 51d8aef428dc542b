"""The kinds of working day in the demo company. Each is recorded at the time it happened."""

import math
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from random import Random
from uuid import uuid4

import time_machine
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.corrections.schemas import CorrectionCreate
from shiftmark.corrections.service import create_correction
from shiftmark.members.models import Member
from shiftmark.punches.review import review_punch
from shiftmark.punches.schemas import PunchCreate
from shiftmark.punches.service import RecordedPunch, record_punch
from shiftmark.punches.zone import EARTH_RADIUS_M
from shiftmark.shifts.auto_close import auto_close_overdue_shift
from shiftmark.shifts.limits import AUTO_CLOSE_DURATION
from shiftmark.sites.models import Site


@dataclass(frozen=True, kw_only=True)
class Workday:
    session: AsyncSession
    member: Member
    manager: Member
    site: Site
    day: date
    random: Random

    def get_instant(self, local_time: str) -> datetime:
        zone_info = self.manager.organisation.zone_info
        return datetime.combine(self.day, time.fromisoformat(local_time), zone_info).astimezone(UTC)

    async def record_punch(
        self,
        kind: str,
        at: str | datetime,
        *,
        distance_m: int | None = None,
        sent_at: str | None = None,
        **fields: object,
    ) -> RecordedPunch:
        device_at = self.get_instant(at) if isinstance(at, str) else at
        received_at = self.get_instant(sent_at) if sent_at else device_at
        distance_m = distance_m or self.random.randint(8, self.site.radius_m * 3 // 4)
        fix = {
            "lat": self.site.lat + math.degrees(distance_m / EARTH_RADIUS_M),
            "lon": self.site.lon,
            "accuracy_m": self.random.randint(5, 20),
        }
        report = PunchCreate.model_validate(
            {
                "local_id": uuid4(),
                "kind": kind,
                "site_id": self.site.id,
                "break_paid": False,
                "device_at": device_at,
                "device_sent_at": received_at,
                "fix": fix,
                **fields,
            }
        )
        # `record_punch` reads without autoflush.
        await self.session.flush()
        return await record_punch(
            self.session, report, member_id=self.member.id, received_at=received_at, client_ip=None
        )


async def record_ordinary_day(workday: Workday) -> None:
    start_at = workday.get_instant("09:00") + timedelta(minutes=workday.random.randint(-10, 5))
    await workday.record_punch("in", start_at)
    await workday.record_punch("break_start", start_at + timedelta(minutes=240))
    await workday.record_punch("break_end", start_at + timedelta(minutes=270))
    await workday.record_punch(
        "out", start_at + timedelta(minutes=workday.random.randint(470, 500))
    )


async def record_wifi_day(workday: Workday) -> None:
    wifi_name = workday.site.wifi_names[0]
    await workday.record_punch("in", "08:15")
    await workday.record_punch("break_start", "12:30", fix=None, wifi_name=wifi_name)
    await workday.record_punch("break_end", "13:00", fix=None, wifi_name=wifi_name)
    await workday.record_punch("out", "17:00")


async def record_offline_day(workday: Workday) -> None:
    await workday.record_punch("in", "09:02")
    await workday.record_punch("out", "14:05", sent_at="17:10")


async def record_night_shift(workday: Workday) -> None:
    start_at = workday.get_instant("22:00")
    for kind, offset_min in [("in", 0), ("break_start", 240), ("break_end", 270), ("out", 480)]:
        await workday.record_punch(kind, start_at + timedelta(minutes=offset_min))


async def record_flagged_day(workday: Workday) -> None:
    await workday.record_punch("in", "09:00")
    await workday.record_punch("break_start", "11:00", break_paid=True)
    await workday.record_punch("break_end", "11:15")
    await workday.record_punch("break_start", "13:00")
    await workday.record_punch("break_end", "13:30")
    await workday.record_punch("out", "17:00", distance_m=workday.site.radius_m + 312)


async def record_mocked_day(workday: Workday) -> None:
    await workday.record_punch("in", "08:58", mocked=True)
    await workday.record_punch("out", "15:04")


async def record_rejected_day(workday: Workday) -> None:
    clock_in = await workday.record_punch("in", "08:40", distance_m=3200)
    await workday.record_punch("out", "16:30")
    with time_machine.travel(workday.get_instant("18:10")):
        await review_punch(
            workday.session,
            reviewer=workday.manager,
            punch_id=clock_in.punch.id,
            is_accepted=False,
            comment="Please clock in when you reach the depot, not on the way.",
        )


async def record_corrected_day(workday: Workday) -> None:
    clock_in = await workday.record_punch("in", "10:25")
    await workday.record_punch("out", "17:00")
    correction = CorrectionCreate(
        member_id=workday.member.id,
        shift_id=clock_in.shift.id,
        start_at=workday.get_instant("09:00"),
        end_at=workday.get_instant("17:00"),
        unpaid_break_min=30,
        reason="At the safety briefing from nine, and clocked in afterwards.",
    )
    with time_machine.travel(workday.get_instant("17:40")):
        await create_correction(workday.session, correction, author=workday.manager)


async def record_auto_closed_day(workday: Workday) -> RecordedPunch:
    clock_in = await workday.record_punch("in", "08:00")
    await workday.record_punch("break_start", "12:00")
    await workday.record_punch("break_end", "12:30")
    with time_machine.travel(clock_in.punch.at + AUTO_CLOSE_DURATION):
        await auto_close_overdue_shift(workday.session, member=workday.member)
    return clock_in


async def record_day_with_pending_correction(workday: Workday) -> None:
    clock_in = await record_auto_closed_day(workday)
    correction = CorrectionCreate(
        shift_id=clock_in.shift.id,
        start_at=clock_in.punch.at,
        end_at=workday.get_instant("16:30"),
        unpaid_break_min=30,
        reason="My phone ran out of battery after lunch. I left at half past four.",
    )
    with time_machine.travel(clock_in.punch.at + AUTO_CLOSE_DURATION + timedelta(minutes=25)):
        await create_correction(workday.session, correction, author=workday.member)
