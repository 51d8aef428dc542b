"""However a valid sequence of punches is delivered, it gives the shifts of prompt delivery."""

import asyncio
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import uuid4

from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from shiftmark.shifts.models import Shift
from tests.punches.builders import Phone, build_fix
from tests.shifts.builders import run_shift_jobs
from tests.support.builders import create_member, create_site
from tests.support.clock import parse_time

# Summer time starts two days later, so many sequences cross a clock change.
FIRST_PUNCH_AT = parse_time("2027-03-26 06:00")
HOUR_S = 3600
SHIFT_FIELDS = (
    *("date", "state", "startAt", "endAt", "paidBreakMin", "unpaidBreakMin", "netMin"),
    *("reviewStatus", "autoClosed"),
)
PUNCH_FIELDS = ("kind", "at", "breakPaid", "method", "distanceM", "verdict", "reasons")


@dataclass(frozen=True)
class Tap:
    kind: str
    at: datetime
    is_break_paid: bool
    distance_m: int


@dataclass(frozen=True)
class Delivery:
    delay: timedelta
    runs_jobs_first: bool
    # The indexes of the punches, up to this one, that are then sent again.
    repeated_indexes: list[int]


@st.composite
def generate_taps(draw):
    """Up to three shifts of at most 24 h. A shift that stops early is left to the auto-close."""
    taps = []
    start_at = FIRST_PUNCH_AT
    for _ in range(draw(st.integers(1, 3))):
        break_kinds = (["break_start", "break_end"] * 2)[: draw(st.integers(0, 4))]
        has_clock_out = draw(st.sampled_from([True, True, False]))
        later_kinds = [*break_kinds, "out"] if has_clock_out else break_kinds
        offsets_s = sorted(draw(st.integers(0, 24 * HOUR_S)) for _ in later_kinds)
        for kind, offset_s in zip(["in", *later_kinds], [0, *offsets_s], strict=True):
            at = start_at + timedelta(seconds=offset_s)
            taps.append(
                Tap(kind, at, draw(st.booleans()), draw(st.sampled_from([40, 400, 90_000])))
            )
        end_at = taps[-1].at if has_clock_out else start_at + timedelta(hours=24)
        start_at = end_at + timedelta(seconds=draw(st.integers(0, 30 * HOUR_S)))
    return taps


@st.composite
def generate_delivered_taps(draw):
    delays = st.sampled_from([timedelta(hours=hours) for hours in (0, 0.01, 3, 20, 25, 100)])
    return [
        (
            tap,
            Delivery(
                delay=draw(delays),
                runs_jobs_first=draw(st.booleans()),
                repeated_indexes=draw(st.lists(st.integers(0, index), max_size=2)),
            ),
        )
        for index, tap in enumerate(draw(generate_taps()))
    ]


async def send_tap(phone, tap, **fields):
    fix = build_fix(phone.site, tap.distance_m)
    await phone.record_punch(tap.kind, tap.at, breakPaid=tap.is_break_paid, fix=fix, **fields)


async def deliver_unreliably(phone, services, delivered_taps):
    local_ids = [str(uuid4()) for _ in delivered_taps]
    now = FIRST_PUNCH_AT
    for index, (tap, delivery) in enumerate(delivered_taps):
        now = max(now, tap.at + delivery.delay)
        if delivery.runs_jobs_first:
            await run_shift_jobs(services, now)
        for sent_index in [index, *delivery.repeated_indexes]:
            sent_tap, _ = delivered_taps[sent_index]
            await send_tap(phone, sent_tap, sent_at=now, localId=local_ids[sent_index])


async def read_shifts(phone, session, member):
    shift_ids = await session.scalars(
        select(Shift.id).filter_by(member_id=member.id).order_by(Shift.start_at)
    )
    shifts = [await phone.get_shift(shift_id) for shift_id in shift_ids]
    summaries = [
        (
            [shift[field] for field in SHIFT_FIELDS],
            [[punch[field] for field in PUNCH_FIELDS] for punch in shift["punches"]],
        )
        for shift in shifts
    ]
    # Shifts of no length can share a start.
    return sorted(summaries, key=str)


async def test_repeats_delays_and_jobs_give_the_shifts_of_prompt_delivery(
    session, organisation, create_client, services
):
    async def compare_deliveries(delivered_taps):
        members = [await create_member(session, organisation) for _ in range(2)]
        site = await create_site(session, organisation, members=members)
        prompt_phone, late_phone = [Phone(await create_client(member), site) for member in members]

        await deliver_unreliably(late_phone, services, delivered_taps)
        for tap, _ in delivered_taps:
            await send_tap(prompt_phone, tap)
        await run_shift_jobs(services, FIRST_PUNCH_AT + timedelta(days=30))

        expected = await read_shifts(prompt_phone, session, members[0])
        assert len(expected) == sum(tap.kind == "in" for tap, _ in delivered_taps)
        assert await read_shifts(late_phone, session, members[1]) == expected

    loop = asyncio.get_running_loop()

    # Hypothesis is synchronous, and the fixtures' connections belong to `loop`.
    @settings(max_examples=60)
    @given(generate_delivered_taps())
    def check_property(delivered_taps):
        asyncio.run_coroutine_threadsafe(compare_deliveries(delivered_taps), loop).result()

    await asyncio.to_thread(check_property)
