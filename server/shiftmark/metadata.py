from importlib import import_module
from pathlib import Path

from sqlalchemy import MetaData

from shiftmark.core.database import Base


def load_metadata() -> MetaData:
    """Import every feature's models.py, so that the returned metadata holds all tables."""
    for path in sorted(Path(__file__).parent.glob("*/models.py")):
        import_module(f"shiftmark.{path.parent.name}.models")
    return Base.metadata
