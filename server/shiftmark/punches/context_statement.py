"""The one SELECT of a punch, built once. `context.py` runs it and reads its rows.

Its parameters are `member_id`, and the `local_id` and `site_id` of the new punch.
"""

from sqlalchemy import Integer, bindparam, exists, func, literal_column, select, true

from shiftmark.members.models import Member
from shiftmark.organisations.models import Organisation
from shiftmark.punches.models import Punch
from shiftmark.punches.records import SiteRecord
from shiftmark.punches.zone import MAX_USABLE_ACCURACY_M
from shiftmark.shifts.models import Shift
from shiftmark.sites.models import Site, SiteAssignment

MEMBER_ID = bindparam("member_id", type_=Member.id.type)
# A literal: with a bound LIMIT, PostgreSQL would plan the statement again for every punch.
ONE_ROW = literal_column("1", Integer)

# `correlate(None)` makes a subquery read its table itself, not the outer statement's row of it.
REPEATED_PUNCH_SHIFT_ID = (
    select(Punch.shift_id)
    .where(Punch.member_id == MEMBER_ID, Punch.local_id == bindparam("local_id"))
    .correlate(None)
    .label("repeated_punch_shift_id")
)
LATEST_SHIFT_ID = (
    select(Punch.shift_id)
    .where(Punch.member_id == MEMBER_ID)
    .order_by(Punch.sequence_number.desc())
    .limit(ONE_ROW)
    .correlate(None)
    .scalar_subquery()
)
LATEST_CORRECTED_END_AT = (
    select(func.max(Shift.end_at))
    .where(Shift.member_id == MEMBER_ID, Shift.corrected, ~Shift.voided)
    .correlate(None)
    .label("latest_corrected_end_at")
)
PREVIOUS_FIX = (
    select(
        Punch.at,
        Punch.site_lat,
        Punch.site_lon,
        Punch.distance_m,
        Punch.is_distance_rounded,
        Punch.accuracy_m,
    )
    .where(Punch.member_id == MEMBER_ID, Punch.accuracy_m <= MAX_USABLE_ACCURACY_M)
    .order_by(Punch.sequence_number.desc())
    .limit(ONE_ROW)
    .subquery("previous_fix")
)

SHIFT_SITE = Site.__table__.alias("shift_site")
NAMED_SITE = Site.__table__.alias("named_site")
IS_NAMED_SITE_AVAILABLE = (
    (NAMED_SITE.c.id == bindparam("site_id"))
    & ~NAMED_SITE.c.archived
    & exists().where(
        SiteAssignment.site_id == NAMED_SITE.c.id, SiteAssignment.member_id == MEMBER_ID
    )
)

ORGANISATION_COLUMNS = Organisation.__table__.c["id", "time_zone", "locked_through"]
SHIFT_COLUMNS = Shift.__table__.c
SHIFT_SITE_COLUMNS = SHIFT_SITE.c[SiteRecord._fields]
NAMED_SITE_COLUMNS = NAMED_SITE.c[SiteRecord._fields]
# Only what `derive_shift`, the order checks and the response read from an earlier punch.
PUNCH_COLUMNS = Punch.__table__.c[
    "local_id", "sequence_number", "kind", "break_paid", "at", "method", "verdict", "review_status"
]

# One row per punch of the latest shift, or one row if the member has never punched. The rows differ
# only in PUNCH_COLUMNS.
CONTEXT_STATEMENT = (
    select(Member.share_live_location, *ORGANISATION_COLUMNS, *NAMED_SITE_COLUMNS)
    .add_columns(*SHIFT_COLUMNS, *SHIFT_SITE_COLUMNS, *PUNCH_COLUMNS)
    .add_columns(REPEATED_PUNCH_SHIFT_ID, LATEST_CORRECTED_END_AT, PREVIOUS_FIX)
    .join_from(Member, Organisation)
    .outerjoin(Shift, Shift.id == LATEST_SHIFT_ID)
    .outerjoin(SHIFT_SITE, SHIFT_SITE.c.id == Shift.site_id)
    .outerjoin(Punch, Punch.shift_id == Shift.id)
    .outerjoin(NAMED_SITE, IS_NAMED_SITE_AVAILABLE)
    .outerjoin(PREVIOUS_FIX, true())
    .where(Member.id == MEMBER_ID)
    .order_by(Punch.sequence_number)
)
