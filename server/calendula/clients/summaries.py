"""Clients with the summary of their visits, in one query however many there are."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime, Integer, and_, bindparam, func, select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from calendula.appointments.models import Appointment, AppointmentStatus
from calendula.clients.models import Client
from calendula.clients.schemas import ClientPage, ClientResponse
from calendula.pagination import decode_cursor, split_page
from calendula.payments.amounts import DUE_CENTS, build_is_due_condition
from calendula.practitioners.models import Practitioner

NOW = bindparam("now", type_=DateTime(timezone=True))
IS_CLIENT_APPOINTMENT = Appointment.client_id == Client.id
IS_PAST_VISIT = and_(
    Appointment.starts_at <= NOW,
    Appointment.status.in_([AppointmentStatus.BOOKED, AppointmentStatus.COMPLETED]),
)
IS_FUTURE_VISIT = and_(Appointment.starts_at > NOW, Appointment.status == AppointmentStatus.BOOKED)
IS_DUE = and_(Appointment.currency == bindparam("currency"), build_is_due_condition(NOW))

VISITS = (
    select(
        func.count().filter(IS_PAST_VISIT).label("visit_count"),
        func.max(Appointment.starts_at).filter(IS_PAST_VISIT).label("last_visit_at"),
        func.min(Appointment.starts_at).filter(IS_FUTURE_VISIT).label("next_visit_at"),
        func.coalesce(func.sum(DUE_CENTS).filter(IS_DUE), 0).label("due_cents"),
    )
    .where(IS_CLIENT_APPOINTMENT)
    .lateral()
)
LAST_SERVICE_ID = (
    select(Appointment.service_id)
    .where(IS_CLIENT_APPOINTMENT, Appointment.status != AppointmentStatus.CANCELLED)
    .order_by(Appointment.starts_at.desc())
    .limit(1)
)

SUMMARY_QUERY = (
    select(*Client.__table__.columns, VISITS, LAST_SERVICE_ID.label("last_service_id"))
    .join_from(Client, VISITS, true())
    .where(Client.practitioner_id == bindparam("practitioner_id"))
)
CLIENT_QUERY = SUMMARY_QUERY.where(Client.id == bindparam("client_id"))
FIRST_PAGE_QUERY = (
    SUMMARY_QUERY.where(Client.deleted_at.is_(None))
    .order_by(Client.created_at, Client.id)
    .limit(bindparam("row_count", type_=Integer))
)


def build_parameters(practitioner: Practitioner, now: datetime) -> dict[str, object]:
    return {"practitioner_id": practitioner.id, "currency": practitioner.currency, "now": now}


async def load_client_response(
    session: AsyncSession, practitioner: Practitioner, client_id: UUID, now: datetime
) -> ClientResponse:
    await session.flush()
    result = await session.execute(
        CLIENT_QUERY, {**build_parameters(practitioner, now), "client_id": client_id}
    )
    return ClientResponse.model_validate(result.one()._asdict())


async def load_client_page(
    session: AsyncSession, practitioner: Practitioner, now: datetime, limit: int, cursor: str | None
) -> ClientPage:
    query = FIRST_PAGE_QUERY
    if cursor is not None:
        query = query.where(tuple_(Client.created_at, Client.id) > decode_cursor(cursor))
    result = await session.execute(
        query, {**build_parameters(practitioner, now), "row_count": limit + 1}
    )
    rows, next_cursor = split_page(result.all(), limit, lambda row: (row.created_at, row.id))
    items = [ClientResponse.model_validate(row._asdict()) for row in rows]
    return ClientPage(items=items, next_cursor=next_cursor)
