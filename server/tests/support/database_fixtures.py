import os
import secrets
from contextlib import contextmanager

import psycopg
import pytest
from sqlalchemy import event

from dev.databases import (
    DEFAULT_DATABASE_URL,
    create_database_if_missing,
    drop_database,
    migrate_database,
    replace_database_name,
)
from shiftmark.core.database import create_database_engine, create_session, parse_database_url
from shiftmark.core.settings import DatabaseSettings
from shiftmark.metadata import load_metadata

# Filled by a migration.
REFERENCE_TABLES = {"towns"}


@contextmanager
def create_temporary_database(template_name=None):
    """Yield the address of a new, migrated database on the server that DATABASE_URL names."""
    server_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    name = f"shiftmark_test_{secrets.token_hex(6)}"
    url = replace_database_name(server_url, name)
    try:
        if template_name:
            create_database_if_missing(url, template_name=template_name)
        else:
            create_database_if_missing(url)
            migrate_database(url)
        with psycopg.connect(url) as connection:
            connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")
        yield url
    finally:
        drop_database(url)


@pytest.fixture(scope="session")
def template_name():
    """A migrated database to copy, which is much faster than migrating again."""
    with create_temporary_database() as url:
        yield parse_database_url(url).database


@pytest.fixture(scope="session")
def database_url(template_name):
    with create_temporary_database(template_name) as url:
        yield url


@pytest.fixture(scope="session")
async def shared_engine(database_url):
    engine = create_database_engine(DatabaseSettings(database_url=database_url))
    yield engine
    await engine.dispose()


@pytest.fixture(scope="session")
def delete_all_rows_sql():
    # On tables this small, DELETE is much faster than TRUNCATE.
    tables = reversed(load_metadata().sorted_tables)
    return ";".join(
        f'DELETE FROM "{table.name}"' for table in tables if table.name not in REFERENCE_TABLES
    )


@pytest.fixture
async def engine(shared_engine, delete_all_rows_sql):
    """The engine of an empty database."""
    async with shared_engine.begin() as connection:
        await connection.exec_driver_sql(delete_all_rows_sql)
    return shared_engine


@pytest.fixture
async def session(engine):
    """A session apart from the API's. Refresh a loaded row to see what a request changed."""
    async with create_session(engine) as session:
        yield session


@pytest.fixture
def record_statements(engine):
    """`with record_statements() as statements:` collects the SQL that the block runs."""

    @contextmanager
    def record():
        statements = []

        def append_statement(_connection, _cursor, statement, *_):
            statements.append(statement)

        event.listen(engine.sync_engine, "before_cursor_execute", append_statement)
        try:
            yield statements
        finally:
            event.remove(engine.sync_engine, "before_cursor_execute", append_statement)

    return record
