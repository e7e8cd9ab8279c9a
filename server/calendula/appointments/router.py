from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from calendula.appointments import activity_router, agenda_router
from calendula.appointments.creation import (
    build_appointment,
    load_context,
    resolve_interval,
    save_appointments,
)
from calendula.appointments.deletion import remove_appointment
from calendula.appointments.editing import edit_appointment
from calendula.appointments.models import Appointment
from calendula.appointments.queries import APPOINTMENTS_QUERY, fetch_appointment, fetch_appointments
from calendula.appointments.schemas import AppointmentCreate, AppointmentResponse, AppointmentUpdate
from calendula.auth.dependencies import CurrentPractitioner
from calendula.clients.models import Client
from calendula.dependencies import DatabaseSession, Now
from calendula.locks import lock_schedule
from calendula.records import find_replayed_record, get_owned_record

MAX_UNFILTERED_COUNT = 1000

router = APIRouter(tags=["appointments"])
router.include_router(agenda_router.router)
router.include_router(activity_router.router)


@router.get("/appointments")
async def list_appointments(
    session: DatabaseSession, practitioner: CurrentPractitioner, client_id: UUID | None = None
) -> list[AppointmentResponse]:
    """Newest first, cancelled ones included: a client's whole history, or the latest 1,000.

    `GET /agenda` lists any period.
    """
    query = APPOINTMENTS_QUERY.order_by(Appointment.starts_at.desc(), Appointment.id)
    if client_id is None:
        query = query.limit(MAX_UNFILTERED_COUNT)
    else:
        await get_owned_record(session, Client, practitioner.id, client_id)
        query = query.where(Appointment.client_id == client_id)
    return await fetch_appointments(session, practitioner, query)


@router.post("/appointments", status_code=HTTPStatus.CREATED)
async def create_appointment(
    body: AppointmentCreate, session: DatabaseSession, practitioner: CurrentPractitioner, now: Now
) -> AppointmentResponse:
    """409 `overlap` unless `allow_overlap`. Opening hours, time off and buffers do not apply."""
    await lock_schedule(session, practitioner.id)
    if await find_replayed_record(session, Appointment, practitioner.id, body.id) is None:
        context = await load_context(session, practitioner, body.client_id, body.service_id)
        interval = resolve_interval(context.service, body.starts_at, body.ends_at)
        appointment = build_appointment(context, body.id, interval, now)
        appointment.notes = body.notes
        await save_appointments(
            session,
            context,
            [appointment],
            now,
            allow_overlap=body.allow_overlap,
            notify_client=body.notify_client,
        )
    return await fetch_appointment(session, practitioner, body.id)


@router.get("/appointments/{appointment_id}")
async def get_appointment(
    appointment_id: UUID, session: DatabaseSession, practitioner: CurrentPractitioner
) -> AppointmentResponse:
    return await fetch_appointment(session, practitioner, appointment_id)


@router.patch("/appointments/{appointment_id}")
async def update_appointment(
    appointment_id: UUID,
    body: AppointmentUpdate,
    session: DatabaseSession,
    practitioner: CurrentPractitioner,
    now: Now,
) -> AppointmentResponse:
    """409: `edit_conflict`, `invalid_transition`, or `overlap` unless `allow_overlap`."""
    await lock_schedule(session, practitioner.id)
    appointment = await get_owned_record(
        session, Appointment, practitioner.id, appointment_id, for_update=True
    )
    await edit_appointment(session, practitioner, appointment, body, now)
    return await fetch_appointment(session, practitioner, appointment_id)


@router.delete("/appointments/{appointment_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_appointment(
    appointment_id: UUID,
    session: DatabaseSession,
    practitioner: CurrentPractitioner,
    now: Now,
    notify_client: bool = True,
) -> None:
    """Unlike a cancellation, it leaves no record. 409 `appointment_has_payments`."""
    await lock_schedule(session, practitioner.id)
    appointment = await get_owned_record(
        session, Appointment, practitioner.id, appointment_id, for_update=True
    )
    await remove_appointment(session, practitioner, appointment, now, notify_client=notify_client)
