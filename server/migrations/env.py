from alembic import context
from sqlalchemy import NullPool, create_engine

from shiftmark.core.database import parse_database_url
from shiftmark.core.settings import DatabaseSettings
from shiftmark.metadata import load_metadata

# A programmatic caller passes the address. The `alembic` command reads DATABASE_URL.
database_url = context.config.attributes.get("database_url") or DatabaseSettings.load().database_url

with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=load_metadata())
    with context.begin_transaction():
        context.run_migrations()
