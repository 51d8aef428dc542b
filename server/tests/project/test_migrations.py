"""Upgrades of rows that an earlier schema stored."""

from datetime import date

import psycopg
import pytest
from alembic import command
from psycopg.rows import dict_row

from dev.databases import create_alembic_config, migrate_database
from tests.support.database_fixtures import create_temporary_database

INSERT_ORGANISATION = """
    INSERT INTO organisations (id, created_at, name, time_zone, week_start, working_days, holidays)
    VALUES (gen_random_uuid(), now(), 'Acme', %(time_zone)s, 1, %(working_days)s, %(holidays)s)
    RETURNING *
"""
# From Thursday 4 to Tuesday 9 March.
INSERT_LEAVE = """
    WITH member AS (
        INSERT INTO members (
            id, created_at, organisation_id, name, email, role, status, share_live_location,
            notify_decisions, notify_reminders, notify_new_requests
        )
        SELECT gen_random_uuid(), now(), id, 'Ana', 'ana@example.com', 'worker', 'active', false,
            true, true, true
        FROM organisations
        RETURNING id, organisation_id
    ), request AS (
        INSERT INTO requests (id, created_at, organisation_id, member_id, kind, status, version)
        SELECT gen_random_uuid(), now(), organisation_id, id, 'leave', 'approved', 1 FROM member
        RETURNING id
    )
    INSERT INTO leave_requests (id, type, start_date, end_date, days, note)
    SELECT id, 'annual', '2027-03-04', '2027-03-09', %(days)s, 'Wedding' FROM request
    RETURNING *
"""


@pytest.fixture
def revision_0003_url(template_name):
    with create_temporary_database(template_name) as database_url:
        command.downgrade(create_alembic_config(database_url), "0003")
        yield database_url


def fetch_row(database_url, statement, **parameters):
    with psycopg.connect(database_url, row_factory=dict_row) as connection:
        [row] = connection.execute(statement, parameters)
    return row


def insert_organisation(database_url, **columns):
    defaults = {"time_zone": "Europe/Madrid", "working_days": [1, 2, 3, 4, 5], "holidays": []}
    return fetch_row(database_url, INSERT_ORGANISATION, **defaults | columns)


@pytest.mark.parametrize(
    ("calendar", "days", "expected_days_of_month"),
    [
        pytest.param({}, 4, [4, 5, 8, 9], id="same week"),
        pytest.param({"working_days": [1, 2, 3, 4, 7]}, 4, [4, 7, 8, 9], id="same Sunday week"),
        pytest.param({"holidays": [date(2027, 3, 8)]}, 3, [4, 5, 9], id="same holiday"),
        pytest.param({"holidays": [date(2027, 3, 8)]}, 4, [4, 5, 8, 9], id="holiday added"),
        pytest.param({"working_days": [1, 2, 3, 4]}, 4, [4, 5, 8, 9], id="Friday removed"),
        pytest.param({"working_days": [1, 2, 3, 4, 5, 6]}, 4, [4, 5, 8, 9], id="Saturday added"),
        pytest.param({}, 6, [4, 5, 6, 7, 8, 9], id="weekend removed"),
    ],
)
def test_stored_leave_keeps_its_columns_and_gains_one_date_per_day(
    revision_0003_url, calendar, days, expected_days_of_month
):
    insert_organisation(revision_0003_url, **calendar)
    stored_leave = fetch_row(revision_0003_url, INSERT_LEAVE, days=days)

    migrate_database(revision_0003_url)

    assert fetch_row(revision_0003_url, "SELECT * FROM leave_requests") == stored_leave | {
        "working_dates": [date(2027, 3, day) for day in expected_days_of_month]
    }


@pytest.mark.parametrize(
    ("time_zone", "expected_zone"),
    [("Canada/Pacific", "America/Vancouver"), ("Europe/Oslo", "Europe/Oslo")],
)
def test_stored_organisation_gets_its_listed_time_zone(revision_0003_url, time_zone, expected_zone):
    stored_organisation = insert_organisation(revision_0003_url, time_zone=time_zone)

    migrate_database(revision_0003_url)

    organisation = fetch_row(revision_0003_url, "SELECT * FROM organisations")
    assert organisation == stored_organisation | {"time_zone": expected_zone}
