"""Finds the stored client that an online booking is for."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import and_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from calendula.booking.schemas import BookingCreate
from calendula.clients.models import Client
from calendula.clients.names import build_name_key

_CANDIDATES_QUERY = (
    select(Client)
    .where(
        Client.practitioner_id == bindparam("practitioner_id"),
        or_(
            Client.email == bindparam("email"),
            and_(Client.booking_blocked, Client.phone == bindparam("phone")),
        ),
    )
    .order_by(Client.created_at, Client.id)
)


async def fetch_candidates(
    session: AsyncSession, practitioner_id: UUID, body: BookingCreate
) -> Sequence[Client]:
    """Return the clients with the typed email and the blocked ones with the phone, oldest first."""
    clients = await session.scalars(
        _CANDIDATES_QUERY,
        {"practitioner_id": practitioner_id, "email": body.email, "phone": body.phone},
    )
    return clients.all()


def has_typed_name(client: Client, body: BookingCreate) -> bool:
    stored_name_key = build_name_key(client.first_name, client.last_name)
    return stored_name_key == build_name_key(body.first_name, body.last_name)


def select_client(candidates: Sequence[Client], body: BookingCreate) -> Client | None:
    """Prefer the same name; otherwise take the oldest, unless the booking is for someone else."""
    fallback = candidates[0] if candidates and not body.for_other_person else None
    return next((client for client in candidates if has_typed_name(client, body)), fallback)
