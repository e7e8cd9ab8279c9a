from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy import case, update

from calendula.appointments.models import Appointment
from calendula.appointments.queries import APPOINTMENTS_QUERY, fetch_appointments
from calendula.appointments.schemas import MAX_ACTIVITY_COUNT, ActivitySeen, AppointmentResponse
from calendula.auth.dependencies import CurrentPractitioner
from calendula.dependencies import DatabaseSession
from calendula.errors import NotFoundError
from calendula.events.publishing import publish_data_change
from calendula.events.schemas import Resource
from calendula.locks import lock_schedule

router = APIRouter(prefix="/activity")


@router.get("")
async def list_activity(
    session: DatabaseSession, practitioner: CurrentPractitioner
) -> list[AppointmentResponse]:
    """The appointments with an online change that the practitioner has not seen, latest first."""
    query = (
        APPOINTMENTS_QUERY.where(Appointment.unseen_change.is_not(None))
        .order_by(Appointment.updated_at.desc(), Appointment.id)
        .limit(MAX_ACTIVITY_COUNT)
    )
    return await fetch_appointments(session, practitioner, query)


@router.post("/seen", status_code=HTTPStatus.NO_CONTENT)
async def mark_activity_seen(
    body: ActivitySeen, session: DatabaseSession, practitioner: CurrentPractitioner
) -> None:
    # Prevents a deadlock with a series edit, which locks the same rows in another order.
    await lock_schedule(session, practitioner.id)
    # A request that was queued offline must not hide a change that the client has made since.
    unseen_change = (
        case((Appointment.updated_at > body.seen_until, Appointment.unseen_change))
        if body.seen_until
        else None
    )
    updated_ids = await session.scalars(
        update(Appointment)
        .where(
            Appointment.practitioner_id == practitioner.id,
            Appointment.id.in_(body.appointment_ids),
        )
        .values(unseen_change=unseen_change)
        .returning(Appointment.id)
    )
    if set(updated_ids) != set(body.appointment_ids):
        raise NotFoundError("Appointment")
    await publish_data_change(session, practitioner.id, Resource.ACTIVITY)
