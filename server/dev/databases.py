"""Creating, migrating and dropping the databases of development and tests."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from shiftmark.core.database import CONNECT_TIMEOUT_S, parse_database_url

SERVER_DIRECTORY = Path(__file__).parent.parent
DEFAULT_DATABASE_URL = "postgresql:///shiftmark_dev"


def replace_database_name(database_url: str, name: str) -> str:
    url = parse_database_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def create_database_if_missing(database_url: str, *, template_name: str = "template0") -> None:
    name = _get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE {} ENCODING 'UTF8'")
            connection.execute(
                statement.format(sql.Identifier(name), sql.Identifier(template_name))
            )


def drop_database(database_url: str) -> None:
    name = sql.Identifier(_get_database_name(database_url))
    with _connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def _get_database_name(database_url: str) -> str:
    name = parse_database_url(database_url).database
    if not name:
        raise SystemExit(f"DATABASE_URL must name a database, as in {DEFAULT_DATABASE_URL}")
    return name


@contextmanager
def _connect_to_server(database_url: str) -> Iterator[psycopg.Connection]:
    """Connect to the maintenance database, or exit with one line that gives the cause and fix."""
    try:
        with psycopg.connect(
            replace_database_name(database_url, "postgres"),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_S,
        ) as connection:
            yield connection
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        cause = str(error).splitlines()[0].rpartition("failed: ")[2]
        raise SystemExit(
            f"Cannot use PostgreSQL at {make_url(database_url)} ({cause}). Start it, create your "
            'role with `sudo -u postgres createuser --createdb "$USER"`, or set DATABASE_URL.'
        ) from None
