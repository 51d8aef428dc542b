import asyncio
from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy.exc import OperationalError
from tqdm import tqdm

from shiftmark.addresses.loading import load_addresses
from shiftmark.addresses.osm import InvalidExtractError, read_addresses, read_settlements
from shiftmark.core.database import create_database_engine, create_session
from shiftmark.core.settings import DatabaseSettings

commands = typer.Typer()


@commands.command()
def import_addresses(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="An .osm.pbf extract.")],
) -> None:
    """Add the street addresses of an OpenStreetMap extract to the address search."""
    try:
        address_count = asyncio.run(_import_extract(file))
    except InvalidExtractError as error:
        raise SystemExit(f"{error}. Nothing was imported.") from None
    except OperationalError as error:
        raise SystemExit(f"Cannot connect to DATABASE_URL: {error.orig}") from None
    typer.echo(f"Imported {address_count:,} addresses from {file}.")


async def _import_extract(path: Path) -> int:
    engine = create_database_engine(DatabaseSettings.load())
    try:
        async with create_session(engine) as session, session.begin():
            with tqdm(read_addresses(path), desc="Reading", unit=" addresses") as addresses:
                return await load_addresses(
                    session, addresses=addresses, settlements=read_settlements(path)
                )
    finally:
        await engine.dispose()
