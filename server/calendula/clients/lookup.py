"""Lookup of a client that has not been deleted."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from calendula.clients.models import Client
from calendula.errors import NotFoundError
from calendula.records import get_owned_record


async def get_active_client(
    session: AsyncSession, practitioner_id: UUID, client_id: UUID, *, for_update: bool = False
) -> Client:
    """Load a client, archived or not. Raise `NotFoundError` for a deleted one."""
    client = await get_owned_record(
        session, Client, practitioner_id, client_id, for_update=for_update
    )
    if client.deleted_at is not None:
        raise NotFoundError(Client.__name__)
    return client
