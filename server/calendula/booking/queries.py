"""Finds the records behind a booking link or a cancel token."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from calendula.appointments.creation import AppointmentContext
from calendula.appointments.models import Appointment
from calendula.clients.models import Client
from calendula.errors import NotFoundError
from calendula.locks import lock_schedule
from calendula.practitioners.models import Practitioner, ReservedSlug
from calendula.services.models import Service

IS_SERVICE_BOOKABLE = and_(Service.online_bookable, ~Service.archived)

_BOOKABLE_SERVICE_QUERY = (
    select(Practitioner, Service)
    .join(ReservedSlug, ReservedSlug.practitioner_id == Practitioner.id)
    .join(Service, Service.practitioner_id == Practitioner.id)
    .where(
        ReservedSlug.slug == bindparam("slug"),
        Service.id == bindparam("service_id"),
        IS_SERVICE_BOOKABLE,
    )
)
_BOOKING_QUERY = (
    select(Practitioner, Client, Service, Appointment)
    .select_from(Appointment)
    .join(Practitioner, Practitioner.id == Appointment.practitioner_id)
    .join(Client, Client.id == Appointment.client_id)
    .join(Service, Service.id == Appointment.service_id)
    .where(Appointment.cancel_token == bindparam("token"))
)


@dataclass(frozen=True)
class Booking(AppointmentContext):
    """An appointment with its related records, as its client manages it."""

    appointment: Appointment


async def get_bookable_service(
    session: AsyncSession, slug: str, service_id: UUID
) -> tuple[Practitioner, Service]:
    result = await session.execute(
        _BOOKABLE_SERVICE_QUERY, {"slug": slug.lower(), "service_id": service_id}
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError("Service")
    practitioner, service = row
    return practitioner, service


async def get_booking(session: AsyncSession, token: str, *, for_update: bool = False) -> Booking:
    query = _BOOKING_QUERY
    if for_update:
        query = query.with_for_update(of=Appointment, key_share=True)
    row = (await session.execute(query, {"token": token})).one_or_none()
    if row is None:
        raise NotFoundError("Booking")
    return Booking(*row)


async def lock_booking(session: AsyncSession, token: str) -> Booking:
    """Take the schedule lock, then the appointment's row lock, which the worker also takes."""
    practitioner_id = await session.scalar(
        select(Appointment.practitioner_id).where(Appointment.cancel_token == token)
    )
    if practitioner_id is None:
        raise NotFoundError("Booking")
    await lock_schedule(session, practitioner_id)
    return await get_booking(session, token, for_update=True)
