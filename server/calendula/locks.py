"""PostgreSQL advisory locks, held until the transaction ends."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession


async def acquire_lock(session: AsyncSession, name: str) -> None:
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))


async def lock_schedule(session: AsyncSession, practitioner_id: UUID) -> None:
    """Serialize the writes that can occupy a practitioner's time. Take it before any row lock."""
    await acquire_lock(session, f"schedule:{practitioner_id}")
