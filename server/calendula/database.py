from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import (
    URL,
    DateTime,
    Enum,
    ForeignKey,
    ForeignKeyConstraint,
    MetaData,
    Text,
    make_url,
)
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from calendula.config import Settings
from calendula.encryption import register_encryption_keys

CONNECT_TIMEOUT_SECONDS = 5
# JIT compilation of a query such as a page of clients takes longer than running it.
SESSION_OPTIONS = "-c timezone=UTC -c jit=off"

SessionFactory = async_sessionmaker[AsyncSession]

_COLUMN_TYPES = {
    str: Text(),
    datetime: DateTime(timezone=True),
    StrEnum: Enum(
        StrEnum,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    ),
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "%(table_name)s_pkey",
            "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
            "uq": "%(table_name)s_%(column_0_N_name)s_key",
            "ix": "%(table_name)s_%(column_0_N_name)s_idx",
            "ck": "%(table_name)s_%(constraint_name)s_check",
        }
    )
    type_annotation_map = _COLUMN_TYPES


class OwnedRecord(Base):
    """A row that only one practitioner can access, and that is deleted with their account."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    practitioner_id: Mapped[UUID] = mapped_column(
        ForeignKey("practitioners.id", ondelete="CASCADE"), sort_order=-1
    )


def build_owned_foreign_key(column_name: str, table_name: str) -> ForeignKeyConstraint:
    """Build a composite foreign key that cannot reference another practitioner's row."""
    return ForeignKeyConstraint(
        ["practitioner_id", column_name], [f"{table_name}.practitioner_id", f"{table_name}.id"]
    )


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: Settings) -> AsyncEngine:
    engine = create_async_engine(
        build_driver_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"options": SESSION_OPTIONS, "connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    register_encryption_keys(engine.dialect, settings.encryption_keys)
    return engine


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)
