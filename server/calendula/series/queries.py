"""Reads series as responses, with the offer to extend them."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from calendula.appointments.models import Appointment, AppointmentStatus
from calendula.appointments.queries import APPOINTMENTS_QUERY, fetch_appointments
from calendula.availability.queries import build_booking_window
from calendula.availability.wall_clock import get_local_date
from calendula.practitioners.models import Practitioner
from calendula.series.models import Series
from calendula.series.schemas import SeriesDetail, SeriesResponse

# How long before its first unreserved date enters the booking horizon an extension is offered.
EXTENSION_LEAD_TIME = timedelta(weeks=2)

_LAST_STARTS_AT = (
    select(func.max(Appointment.starts_at))
    .where(Appointment.series_id == Series.id, Appointment.status != AppointmentStatus.CANCELLED)
    .scalar_subquery()
)


def get_extension_index(series: Series, timezone: ZoneInfo, now: datetime) -> int:
    """Return the index at which an extension starts. A lapsed series resumes after today."""
    recurrence = series.build_recurrence(timezone)
    return max(series.next_index, recurrence.count_occurrences(0, get_local_date(now, timezone)))


def _build_response(
    series: Series, last_starts_at: datetime | None, practitioner: Practitioner, now: datetime
) -> SeriesResponse:
    timezone = ZoneInfo(practitioner.timezone)
    recurrence = series.build_recurrence(timezone)
    next_index = get_extension_index(series, timezone, now)
    offer_date = recurrence.get_date(next_index) - EXTENSION_LEAD_TIME
    is_active = last_starts_at is not None and last_starts_at > now
    return SeriesResponse(
        id=series.id,
        client_id=series.client_id,
        service_id=series.service_id,
        interval_weeks=series.interval_weeks,
        last_date=get_local_date(last_starts_at, timezone) if last_starts_at else None,
        next_starts_at=recurrence.get_occurrence(next_index).starts_at,
        needs_extension=(
            is_active
            and not series.extension_declined
            and offer_date <= build_booking_window(practitioner, now).last_date
        ),
        extension_declined=series.extension_declined,
    )


async def fetch_active_series(
    session: AsyncSession, practitioner: Practitioner, now: datetime
) -> list[SeriesResponse]:
    rows = await session.execute(
        select(Series, _LAST_STARTS_AT)
        .where(Series.practitioner_id == practitioner.id, now < _LAST_STARTS_AT)
        .order_by(_LAST_STARTS_AT, Series.id)
    )
    return [
        _build_response(series, last_starts_at, practitioner, now)
        for series, last_starts_at in rows
    ]


async def fetch_series_detail(
    session: AsyncSession, practitioner: Practitioner, series: Series, now: datetime
) -> SeriesDetail:
    appointments = await fetch_appointments(
        session,
        practitioner,
        APPOINTMENTS_QUERY.where(Appointment.series_id == series.id).order_by(
            Appointment.starts_at
        ),
    )
    last_starts_at = await session.scalar(select(_LAST_STARTS_AT).where(Series.id == series.id))
    summary = _build_response(series, last_starts_at, practitioner, now)
    return SeriesDetail(**summary.model_dump(), appointments=appointments)
