"""Lookups that are scoped to one practitioner."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from calendula.database import OwnedRecord
from calendula.errors import NotFoundError
from calendula.locks import acquire_lock

RecordT = TypeVar("RecordT", bound=OwnedRecord)


async def get_owned_record(
    session: AsyncSession,
    model: type[RecordT],
    practitioner_id: UUID,
    record_id: UUID,
    *,
    for_update: bool = False,
) -> RecordT:
    """Load a record, or raise `NotFoundError` if it is absent or another practitioner's."""
    query = select(model).where(model.id == record_id, model.practitioner_id == practitioner_id)
    if for_update:
        query = query.with_for_update(of=model, key_share=True).execution_options(
            populate_existing=True
        )
    record = await session.scalar(query)
    if record is None:
        raise NotFoundError(model.__name__)
    return record


async def find_replayed_record(
    session: AsyncSession, model: type[RecordT], practitioner_id: UUID, record_id: UUID
) -> RecordT | None:
    """Return the record that an earlier create stored under `record_id`, if any.

    Concurrent creates with one id wait for each other, so exactly one of them gets `None`.
    """
    await acquire_lock(session, f"create:{record_id}")
    record = await session.get(model, record_id)
    if record is not None and record.practitioner_id != practitioner_id:
        raise NotFoundError(model.__name__)
    return record
