"""A phone that punches through the API, and look-ups of what it recorded."""

import math
from datetime import UTC, datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

import time_machine
from sqlalchemy import select

from shiftmark.core.jobs import run_job
from shiftmark.notifications.models import Notification
from shiftmark.punches.zone import EARTH_RADIUS_M
from shiftmark.shifts.tasks import JOBS
from tests.support.responses import read_json

MADRID = ZoneInfo("Europe/Madrid")
WEEKDAYS = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"]


def parse_time(value):
    """Parse an ISO 8601 time, or "Mon 09:00" in the week of 1 March 2027. Madrid is the default."""
    if isinstance(value, datetime):
        return value
    if value[:3] in WEEKDAYS:
        value = f"2027-03-0{WEEKDAYS.index(value[:3]) + 1}{value[3:]}"
    instant = datetime.fromisoformat(value)
    return instant.replace(tzinfo=instant.tzinfo or MADRID).astimezone(UTC)


def format_time(value):
    return parse_time(value).isoformat().replace("+00:00", "Z")


def freeze_time(value):
    return time_machine.travel(parse_time(value), tick=False)


def build_fix(site, distance_m, accuracy_m=10):
    lat = site.lat + math.degrees(distance_m / EARTH_RADIUS_M)
    return {"lat": lat, "lon": site.lon, "accuracyM": accuracy_m}


class Phone:
    """Stands 40 m from `site`. Keyword arguments in camelCase override the punch's fields."""

    def __init__(self, client, site):
        self.client = client
        self.site = site

    def build_punch(self, kind, at, *, sent_at=None, clock_offset=timedelta(0), **fields):
        return {
            "localId": str(uuid4()),
            "kind": kind,
            "siteId": str(self.site.id),
            "breakPaid": False if kind == "break_start" else None,
            "deviceAt": format_time(parse_time(at) + clock_offset),
            "deviceSentAt": format_time(parse_time(sent_at or at) + clock_offset),
            "fix": build_fix(self.site, 40),
        } | fields

    async def send_punch(self, kind, at, *, sent_at=None, **fields):
        body = self.build_punch(kind, at, sent_at=sent_at, **fields)
        with freeze_time(sent_at or at):
            return await self.client.post("/punches", json=body)

    async def record_punch(self, kind, at, **fields):
        return read_json(await self.send_punch(kind, at, **fields))["punch"]

    async def record_shift(self, start_at, end_at, **clock_out_fields):
        await self.record_punch("in", start_at)
        return read_json(await self.send_punch("out", end_at, **clock_out_fields))["shift"]

    async def get_clock(self, now):
        with freeze_time(now):
            return read_json(await self.client.get("/clock"))

    async def get_timesheet(self, week="2027-03-01", **params):
        return read_json(await self.client.get("/shifts", params={"week": week, **params}))

    async def get_shift(self, shift_id):
        return read_json(await self.client.get(f"/shifts/{shift_id}"))

    async def get_only_shift(self):
        [shift] = (await self.get_timesheet())["items"]
        return await self.get_shift(shift["id"])


async def run_shift_jobs(services, now):
    with freeze_time(now):
        for job in JOBS:
            await run_job(services, job.function)


async def list_notification_kinds(session, member):
    return list(await session.scalars(select(Notification.kind).filter_by(member_id=member.id)))
