"""The metadata of every table, for migrations and maintenance commands."""

from importlib import import_module
from pathlib import Path

from sqlalchemy import MetaData

from calendula.database import Base


def load_metadata() -> MetaData:
    for path in Path(__file__).parent.glob("*/models.py"):
        import_module(f"calendula.{path.parent.name}.models")
    return Base.metadata
