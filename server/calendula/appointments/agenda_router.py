from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Query

from calendula.appointments.models import Appointment
from calendula.appointments.queries import (
    APPOINTMENTS_QUERY,
    build_overlap_condition,
    fetch_appointments,
)
from calendula.appointments.schemas import AgendaResponse
from calendula.auth.dependencies import CurrentPractitioner
from calendula.availability.intervals import Interval
from calendula.availability.queries import RANGE_END, RANGE_START, fetch_time_off
from calendula.availability.validation import validate_interval
from calendula.dependencies import DatabaseSession
from calendula.fields import Instant

MAX_AGENDA_RANGE = timedelta(days=400)

_AGENDA_QUERY = APPOINTMENTS_QUERY.where(build_overlap_condition(RANGE_START, RANGE_END)).order_by(
    Appointment.starts_at, Appointment.id
)

router = APIRouter()


@router.get("/agenda")
async def get_agenda(
    range_start: Annotated[Instant, Query(alias="from")],
    range_end: Annotated[Instant, Query(alias="to")],
    session: DatabaseSession,
    practitioner: CurrentPractitioner,
) -> AgendaResponse:
    """All that intersects [from, to), at most 400 days. Cancelled appointments are included."""
    interval = Interval(range_start, range_end)
    validate_interval(interval, MAX_AGENDA_RANGE, field_name="to")
    return AgendaResponse(
        appointments=await fetch_appointments(
            session, practitioner, _AGENDA_QUERY, range_start=range_start, range_end=range_end
        ),
        time_off=await fetch_time_off(session, practitioner.id, interval),
    )
