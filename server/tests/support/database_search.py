from sqlalchemy import Text, cast, select

from shiftmark.metadata import load_metadata
from tests.support.database_fixtures import REFERENCE_TABLES


async def find_tables_containing(session, text):
    """Return the names of the tables in which any column of any row contains `text`."""
    table_names = []
    for table in load_metadata().sorted_tables:
        statement = select(table).where(
            cast(table.table_valued(), Text).icontains(text, autoescape=True)
        )
        if table.name not in REFERENCE_TABLES and await session.scalar(select(statement.exists())):
            table_names.append(table.name)
    return table_names
