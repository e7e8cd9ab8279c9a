from collections.abc import AsyncIterator, Sequence
from typing import Any

from sqlalchemy import Row, Select
from sqlalchemy.ext.asyncio import AsyncSession

BATCH_SIZE = 1000

AnyRow = Row[*tuple[Any, ...]]


async def fetch_batches(
    session: AsyncSession, query: Select[*tuple[Any, ...]]
) -> AsyncIterator[Sequence[AnyRow]]:
    """Fetch in batches, so that decrypting a long history does not block the event loop."""
    result = await session.stream(query.execution_options(yield_per=BATCH_SIZE))
    async for batch in result.partitions():
        yield batch


async def fetch_rows(session: AsyncSession, query: Select[*tuple[Any, ...]]) -> Sequence[AnyRow]:
    return [row async for batch in fetch_batches(session, query) for row in batch]
