"""The database side of an import."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from calendula.clients.models import Client
from calendula.imports.drafts import ClientDraft
from calendula.imports.duplicates import ClientIdentity

# Bounds how long parameter encryption keeps the event loop from other requests.
INSERT_BATCH_SIZE = 500
DEFAULT_SETTINGS = {
    "archived": False,
    "emails_enabled": True,
    "booking_blocked": False,
    "reminders_enabled": True,
    "reminder_lead_h": None,
    "consent_at": None,
}


async def load_identities(session: AsyncSession, practitioner_id: UUID) -> list[ClientIdentity]:
    rows = await session.execute(
        select(
            Client.first_name, Client.last_name, Client.email, Client.phone, Client.birth_date
        ).where(Client.practitioner_id == practitioner_id, Client.deleted_at.is_(None))
    )
    return [ClientIdentity(*row) for row in rows]


def build_values(draft: ClientDraft) -> dict[str, object]:
    """Return the same keys for every draft, so that a batch is one statement."""
    return {**vars(draft.identity), "notes": draft.notes, **DEFAULT_SETTINGS, **draft.settings}


async def insert_clients(
    session: AsyncSession, practitioner_id: UUID, drafts: Sequence[ClientDraft], now: datetime
) -> None:
    statement = (
        insert(Client)
        .values(practitioner_id=practitioner_id, created_at=now)
        .execution_options(render_nulls=True)
    )
    for start_index in range(0, len(drafts), INSERT_BATCH_SIZE):
        batch = drafts[start_index : start_index + INSERT_BATCH_SIZE]
        await session.execute(statement, [build_values(draft) for draft in batch])
