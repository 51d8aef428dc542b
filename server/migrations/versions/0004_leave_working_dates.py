"""Store the dates that each leave request counts, by which exports split it."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"

# The calendar that counted `days` was not stored. This takes that many dates, the likeliest first:
# current working days, then holidays on working weekdays, then other days, each from Monday to
# Sunday. The result is exact unless the calendar has changed since.
FILL_WORKING_DATES = """
    UPDATE leave_requests
    SET working_dates = (
        SELECT array_agg(day ORDER BY day)
        FROM (
            SELECT day
            FROM generate_series(0, end_date - start_date) AS day_index,
                LATERAL (SELECT start_date + day_index AS day) AS dates
            ORDER BY extract(isodow FROM day) <> ALL (organisations.working_days),
                day = ANY (organisations.holidays), extract(isodow FROM day), day
            LIMIT leave_requests.days
        ) AS likeliest_dates
    )
    FROM requests JOIN organisations ON organisations.id = requests.organisation_id
    WHERE requests.id = leave_requests.id
"""


def upgrade() -> None:
    op.add_column("leave_requests", sa.Column("working_dates", postgresql.ARRAY(sa.Date())))
    op.execute(FILL_WORKING_DATES)
    op.alter_column("leave_requests", "working_dates", nullable=False)
    op.create_check_constraint(
        op.f("ck_leave_requests_day_count"), "leave_requests", "days = cardinality(working_dates)"
    )


def downgrade() -> None:
    op.drop_constraint(op.f("ck_leave_requests_day_count"), "leave_requests")
    op.drop_column("leave_requests", "working_dates")
