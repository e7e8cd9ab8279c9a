from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row, Select
from sqlalchemy.ext.asyncio import AsyncSession

BATCH_SIZE = 1000

AnyRow = Row[*tuple[Any, ...]]


async def fetch_rows(session: AsyncSession, query: Select[*tuple[Any, ...]]) -> Sequence[AnyRow]:
    """Fetch in batches, so that decrypting a long history does not block the event loop."""
    result = await session.stream(query.execution_options(yield_per=BATCH_SIZE))
    return [row async for batch in result.partitions() for row in batch]
