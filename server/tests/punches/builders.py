"""A phone that punches through the API, and reads what it recorded."""

import math
from datetime import timedelta
from uuid import uuid4

from shiftmark.punches.zone import EARTH_RADIUS_M
from tests.support.clock import format_time, freeze_time, parse_time
from tests.support.responses import read_json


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
