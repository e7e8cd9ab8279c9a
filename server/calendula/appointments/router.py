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
from calendula.appointments.editing import edit_appointment
from calendula.appointments.models import Appointment
from calendula.appointments.queries import APPOINTMENTS_QUERY, fetch_appointment, fetch_appointments
from calendula.appointments.schemas import AppointmentCreate, AppointmentResponse, AppointmentUpdate
from calendula.auth.dependencies import CurrentPractitioner
from calendula.clients.models import Client
from calendula.dependencies import DatabaseSession, Now
from calendula.locks import lock_schedule
from calendula.records import find_replayed_record, get_owned_record

router = APIRouter(tags=["appointments"])
router.include_router(agenda_router.router)
router.include_router(activity_router.router)


@router.get("/appointments")
async def list_client_appointments(
    client_id: UUID, session: DatabaseSession, practitioner: CurrentPractitioner
) -> list[AppointmentResponse]:
    """A client's whole history, newest first, cancelled appointments included."""
    await get_owned_record(session, Client, practitioner.id, client_id)
    query = APPOINTMENTS_QUERY.where(Appointment.client_id == client_id).order_by(
        Appointment.starts_at.desc(), Appointment.id
    )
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
