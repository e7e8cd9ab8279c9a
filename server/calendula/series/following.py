"""Extends a move or a cancellation to the later occurrences of a series."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from calendula.appointments.models import Appointment, AppointmentStatus
from calendula.appointments.transitions import cancel_appointment, move_appointment
from calendula.series.models import Series


@dataclass(frozen=True)
class FollowingOccurrences:
    """The booked occurrences of `series` that start after the edited one, at `edited_index`."""

    series: Series
    edited_index: int
    appointments: Sequence[Appointment]


async def load_following(
    session: AsyncSession, appointment: Appointment
) -> FollowingOccurrences | None:
    """Return None if `appointment` is in no series. Call it before changing `starts_at`."""
    if appointment.series_index is None:
        return None
    series = await session.get_one(Series, appointment.series_id)
    appointments = await session.scalars(
        select(Appointment)
        .where(
            Appointment.series_id == series.id,
            Appointment.status == AppointmentStatus.BOOKED,
            Appointment.starts_at > appointment.starts_at,
        )
        .order_by(Appointment.starts_at)
        .with_for_update(key_share=True)
    )
    return FollowingOccurrences(series, appointment.series_index, appointments.all())


def move_following(
    following: FollowingOccurrences, edited: Appointment, timezone: ZoneInfo, now: datetime
) -> None:
    """Give each occurrence the weekday, wall-clock time and duration of `edited`."""
    series = following.series
    series.anchor_starts_at, series.anchor_ends_at = edited.interval
    series.anchor_index = following.edited_index
    recurrence = series.build_recurrence(timezone)
    for appointment in following.appointments:
        if appointment.series_index is not None:
            move_appointment(appointment, recurrence.get_occurrence(appointment.series_index), now)


def cancel_following(following: FollowingOccurrences, edited: Appointment, now: datetime) -> None:
    """End the series at `edited`, where an extension would resume it."""
    following.series.next_index = following.edited_index
    following.series.extension_declined = True
    for appointment in following.appointments:
        cancel_appointment(appointment, now)
        appointment.cancel_reason = edited.cancel_reason
