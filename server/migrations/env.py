from typing import Literal

from alembic import context
from sqlalchemy import NullPool, create_engine

from calendula.config import DatabaseSettings
from calendula.database import build_driver_url
from calendula.encryption import EncryptedText
from calendula.models import load_metadata


def include_name(name: str | None, kind: str, _: object) -> bool:
    """Skip the tables that Celery's PostgreSQL broker manages."""
    return not (kind == "table" and name is not None and name.startswith("kombu_"))


def render_item(_: str, item: object, __: object) -> str | Literal[False]:
    """Keep revisions independent of application code."""
    return "sa.Text()" if isinstance(item, EncryptedText) else False


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(build_driver_url(database_url), poolclass=NullPool, hide_parameters=True)
with engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=load_metadata(),
        include_name=include_name,
        render_item=render_item,
    )
    with context.begin_transaction():
        context.run_migrations()
