"""A secret iCalendar address that shows only the agenda's times in other calendars."""

from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select

from calendula.appointments.models import Appointment, AppointmentStatus
from calendula.appointments.queries import build_overlap_condition
from calendula.auth.dependencies import CurrentPractitioner
from calendula.calendar_feed.responses import CalendarFeedResponse, CalendarResponse
from calendula.dependencies import AppSettings, DatabaseSession, Now
from calendula.errors import NotFoundError
from calendula.events.publishing import publish_data_change
from calendula.events.schemas import Resource
from calendula.fields import LookupKey
from calendula.localization.catalogs import translate
from calendula.notifications.ics import CalendarEvent, build_calendar
from calendula.practitioners.links import build_calendar_feed_url
from calendula.practitioners.models import Practitioner
from calendula.tokens import generate_token

FEED_PAST_RANGE = timedelta(days=90)
FEED_FUTURE_RANGE = timedelta(days=2 * 366)

router = APIRouter(tags=["calendar feed"])


@router.post("/calendar-feed", status_code=HTTPStatus.CREATED)
async def create_calendar_feed(
    session: DatabaseSession, practitioner: CurrentPractitioner, settings: AppSettings
) -> CalendarFeedResponse:
    """Creates the address, and revokes the previous one."""
    practitioner.calendar_feed_token = generate_token()
    await publish_data_change(session, practitioner.id, Resource.PRACTITIONER, practitioner.id)
    return CalendarFeedResponse(calendar_feed_url=build_calendar_feed_url(settings, practitioner))


@router.delete("/calendar-feed", status_code=HTTPStatus.NO_CONTENT)
async def revoke_calendar_feed(session: DatabaseSession, practitioner: CurrentPractitioner) -> None:
    practitioner.calendar_feed_token = None
    await publish_data_change(session, practitioner.id, Resource.PRACTITIONER, practitioner.id)


@router.get("/feeds/{token}.ics", response_class=CalendarResponse)
async def get_calendar_feed(
    token: LookupKey, session: DatabaseSession, now: Now
) -> CalendarResponse:
    """The appointments that are not cancelled, from 90 days back to two years ahead."""
    practitioner = await session.scalar(
        select(Practitioner).where(Practitioner.calendar_feed_token == token)
    )
    if practitioner is None:
        raise NotFoundError("Calendar feed")
    rows = await session.execute(
        select(Appointment.id, Appointment.starts_at, Appointment.ends_at, Appointment.ics_sequence)
        .where(
            Appointment.practitioner_id == practitioner.id,
            Appointment.status != AppointmentStatus.CANCELLED,
            build_overlap_condition(now - FEED_PAST_RANGE, now + FEED_FUTURE_RANGE),
        )
        .order_by(Appointment.starts_at)
    )
    title = translate(practitioner.language, "calendar.busy")
    events = [
        CalendarEvent(appointment_id, starts_at, ends_at, sequence, title)
        for appointment_id, starts_at, ends_at, sequence in rows
    ]
    # Serializing several hundred events would stall the event loop.
    calendar = await run_in_threadpool(build_calendar, events, now=now, name="Calendula")
    return CalendarResponse(calendar)
