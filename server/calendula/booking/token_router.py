"""The routes behind the link in a client's emails. The GET routes change nothing."""

from datetime import timedelta

from fastapi import APIRouter

from calendula.appointments.models import AppointmentStatus
from calendula.appointments.transitions import cancel_appointment, move_appointment
from calendula.availability.intervals import Interval
from calendula.booking.announcements import Announcer
from calendula.booking.free_time import RequestedDates, fetch_free_days, require_free_slot
from calendula.booking.policy import require_cancellable, require_reschedulable
from calendula.booking.queries import get_booking, lock_booking
from calendula.booking.responses import build_booking_response
from calendula.booking.schemas import BookingReschedule, BookingResponse, FreeDaysResponse
from calendula.calendar_feed.responses import CalendarResponse
from calendula.dependencies import AppSettings, DatabaseSession, Now
from calendula.fields import LookupKey
from calendula.notifications.appointment_calendar import build_appointment_calendar
from calendula.notifications.contents import AppointmentChange
from calendula.rate_limits.counters import RateLimit, check_rate_limit, record_rate_limit_event

# Each reschedule emails the practitioner.
RESCHEDULE_LIMIT = RateLimit("reschedule", max_count=10, window=timedelta(hours=1))

router = APIRouter()


@router.get("/cancel/{token}")
async def get_booking_details(
    token: LookupKey, session: DatabaseSession, now: Now
) -> BookingResponse:
    return build_booking_response(await get_booking(session, token), now)


@router.get("/cancel/{token}/calendar.ics", response_class=CalendarResponse)
async def download_booking_calendar(
    token: LookupKey, session: DatabaseSession, settings: AppSettings, now: Now
) -> CalendarResponse:
    booking = await get_booking(session, token)
    calendar = build_appointment_calendar(
        booking.appointment,
        practitioner=booking.practitioner,
        service=booking.service,
        settings=settings,
        now=now,
    )
    return CalendarResponse(
        calendar, headers={"Content-Disposition": 'attachment; filename="appointment.ics"'}
    )


@router.post("/cancel/{token}")
async def cancel_booking(
    token: LookupKey, session: DatabaseSession, announcer: Announcer, now: Now
) -> BookingResponse:
    """Cancels one appointment, never the rest of its series. 409: `cancel_cutoff_passed`."""
    booking = await lock_booking(session, token)
    if booking.appointment.status != AppointmentStatus.CANCELLED:
        require_cancellable(booking, now)
        cancel_appointment(booking.appointment, now)
        await announcer.announce_change(booking, AppointmentChange.CANCELLED, now)
    return build_booking_response(booking, now)


@router.get("/reschedule/{token}")
async def list_reschedule_days(
    token: LookupKey, dates: RequestedDates, session: DatabaseSession, now: Now
) -> FreeDaysResponse:
    """409: `cancel_cutoff_passed`, `booking_closed`, or `invalid_transition` once cancelled."""
    booking = await get_booking(session, token)
    require_reschedulable(booking, now)
    appointment = booking.appointment
    return await fetch_free_days(
        session, booking.practitioner, appointment.duration, dates, now, appointment.id
    )


@router.post("/reschedule/{token}")
async def reschedule_booking(
    token: LookupKey,
    body: BookingReschedule,
    session: DatabaseSession,
    announcer: Announcer,
    now: Now,
) -> BookingResponse:
    """409: as the GET route, `slot_taken` or `slot_unavailable`. A repeat changes nothing."""
    booking = await lock_booking(session, token)
    practitioner, appointment = booking.practitioner, booking.appointment
    previous_starts_at = appointment.starts_at
    if appointment.status == AppointmentStatus.BOOKED and body.starts_at == previous_starts_at:
        return build_booking_response(booking, now)

    require_reschedulable(booking, now)
    slot = Interval(body.starts_at, body.starts_at + appointment.duration)
    await require_free_slot(session, practitioner, slot, now, appointment.id)
    subjects = [str(appointment.id)]
    await check_rate_limit(session, RESCHEDULE_LIMIT, subjects, now)
    await record_rate_limit_event(session, RESCHEDULE_LIMIT, subjects, practitioner.id, now)
    move_appointment(appointment, slot, now)
    await announcer.announce_change(booking, AppointmentChange.MOVED, now, previous_starts_at)
    return build_booking_response(booking, now)
