"""Reads appointments as responses, in one query whatever their number."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Executable, and_, bindparam, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from calendula.appointments.models import MAX_APPOINTMENT_DURATION, OCCUPYING_STATUSES, Appointment
from calendula.appointments.schemas import AppointmentResponse
from calendula.clients.models import Client
from calendula.errors import NotFoundError
from calendula.localization.catalogs import translate
from calendula.practitioners.models import Practitioner

InstantOperand = datetime | ColumnElement[datetime]

OCCUPIES_TIME = or_(*(Appointment.status == status for status in OCCUPYING_STATUSES))

# A subquery reads one client by primary key, where a join may scan all of the practice's clients.
_CLIENT_NAME = (
    select(func.trim(Client.first_name + " " + Client.last_name))
    .where(Client.id == Appointment.client_id, Client.deleted_at.is_(None))
    .scalar_subquery()
)
_RESPONSE_COLUMNS = [
    column for column in Appointment.__table__.c if column.name in AppointmentResponse.model_fields
]

APPOINTMENTS_QUERY = select(*_RESPONSE_COLUMNS, _CLIENT_NAME.label("client_name")).where(
    Appointment.practitioner_id == bindparam("practitioner_id")
)


def build_overlap_condition(
    starts_at: InstantOperand, ends_at: InstantOperand
) -> ColumnElement[bool]:
    """Match the appointments that intersect [starts_at, ends_at), with a bounded index scan."""
    return and_(
        Appointment.starts_at < ends_at,
        Appointment.ends_at > starts_at,
        Appointment.starts_at > starts_at - MAX_APPOINTMENT_DURATION,
    )


async def fetch_appointments(
    session: AsyncSession, practitioner: Practitioner, query: Executable, **parameters: object
) -> list[AppointmentResponse]:
    """Run `query`, which refines `APPOINTMENTS_QUERY`, with its bound `parameters`."""
    result = await session.execute(query, {"practitioner_id": practitioner.id, **parameters})
    column_names = tuple(result.keys())
    return [
        _build_response(dict(zip(column_names, row, strict=True)), practitioner) for row in result
    ]


def _build_response(values: Mapping[str, Any], practitioner: Practitioner) -> AppointmentResponse:
    is_client_deleted = values["client_name"] is None
    client_name = (
        translate(practitioner.language, "deleted_client")
        if is_client_deleted
        else values["client_name"]
    )
    return AppointmentResponse.model_validate(
        {**values, "client_name": client_name, "client_deleted": is_client_deleted}
    )


async def fetch_appointment(
    session: AsyncSession, practitioner: Practitioner, appointment_id: UUID
) -> AppointmentResponse:
    query = APPOINTMENTS_QUERY.where(Appointment.id == appointment_id)
    appointments = await fetch_appointments(session, practitioner, query)
    if not appointments:
        raise NotFoundError("Appointment")
    return appointments[0]
