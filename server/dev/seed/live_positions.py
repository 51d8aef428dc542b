from datetime import UTC, datetime, timedelta

import time_machine
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.company import Company
from dev.seed.shifts import ON_BREAK_COUNT
from shiftmark.live_positions.service import store_live_position

POSITION_AGES_MIN = [1, 3, 22]
# About 30 m, which is inside every seeded zone.
LAT_OFFSET = 0.0003


async def seed_live_positions(session: AsyncSession, company: Company) -> None:
    working_members = company.colleagues[ON_BREAK_COUNT:]
    for member, age_min in zip(working_members, POSITION_AGES_MIN, strict=False):
        site = company.sites_by_member[member][0]
        member.share_live_location = True
        with time_machine.travel(datetime.now(UTC) - timedelta(minutes=age_min)):
            await store_live_position(
                session, member_id=member.id, lat=site.lat + LAT_OFFSET, lon=site.lon
            )
