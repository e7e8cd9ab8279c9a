from collections.abc import Sequence
from datetime import datetime, timedelta
from random import Random
from uuid import uuid4

from calendula.appointments.models import (
    Appointment,
    AppointmentSource,
    AppointmentStatus,
    UnseenChange,
)
from calendula.clients.models import Client
from calendula.series.models import Series
from calendula.services.models import Service
from dev.demo import content

_REMINDER_LEAD = timedelta(hours=48)
_MAX_NO_SHOW_AGE = timedelta(weeks=3)
_PAST_STATUS_WEIGHTS = {
    AppointmentStatus.COMPLETED: 94,
    AppointmentStatus.CANCELLED: 5,
    AppointmentStatus.NO_SHOW: 1,
}


def _choose_status(ends_at: datetime, now: datetime, random: Random) -> AppointmentStatus:
    if ends_at > now:
        return AppointmentStatus.BOOKED
    if ends_at > now - timedelta(days=1):
        return AppointmentStatus.COMPLETED
    [status] = random.choices(list(_PAST_STATUS_WEIGHTS), list(_PAST_STATUS_WEIGHTS.values()))
    # A no-show stays due, so old ones would fill the list of unpaid sessions.
    if status == AppointmentStatus.NO_SHOW and ends_at < now - _MAX_NO_SHOW_AGE:
        return AppointmentStatus.CANCELLED
    return status


def build_appointment(
    client: Client, service: Service, starts_at: datetime, now: datetime, random: Random
) -> Appointment:
    ends_at = starts_at + timedelta(minutes=service.duration_min)
    status = _choose_status(ends_at, now, random)
    created_at = min(starts_at, now) - timedelta(days=random.randint(3, 12))
    is_online = client.email is not None and (
        service.name == content.FIRST_CONSULTATION or random.random() < 0.2
    )
    has_notes = status == AppointmentStatus.COMPLETED and random.random() < 0.8
    # Reminders that are already due count as sent, so the inbox starts empty.
    reminder_at = starts_at - _REMINDER_LEAD
    reminder_sent_at = reminder_at if client.email and reminder_at <= now else None
    if is_online:
        client.consent_at = created_at
    return Appointment(
        id=uuid4(),
        practitioner_id=client.practitioner_id,
        client_id=client.id,
        service_id=service.id,
        starts_at=starts_at,
        ends_at=ends_at,
        status=status,
        source=AppointmentSource.ONLINE if is_online else AppointmentSource.APP,
        notes=random.choice(content.SESSION_NOTES[service.name]) if has_notes else None,
        cancel_reason="Unwell" if status == AppointmentStatus.CANCELLED else None,
        price_cents=service.price_cents,
        currency="EUR",
        reminder_queued_at=reminder_sent_at,
        reminder_sent_at=reminder_sent_at,
        scheduled_at=created_at,
        created_at=created_at,
        updated_at=created_at,
    )


def link_weekly_series(occurrences: Sequence[Appointment]) -> Series:
    first = occurrences[0]
    series = Series(
        id=uuid4(),
        practitioner_id=first.practitioner_id,
        client_id=first.client_id,
        service_id=first.service_id,
        interval_weeks=1,
        anchor_starts_at=first.starts_at,
        anchor_ends_at=first.ends_at,
        next_index=len(occurrences),
        created_at=first.created_at,
    )
    for index, occurrence in enumerate(occurrences):
        occurrence.series_id = series.id
        occurrence.series_index = index
        occurrence.source = AppointmentSource.APP
    return series


def mark_recent_bookings_unseen(appointments: Sequence[Appointment], now: datetime) -> None:
    upcoming_bookings = [
        appointment
        for appointment in appointments
        if appointment.source == AppointmentSource.ONLINE
        and appointment.starts_at > now + _REMINDER_LEAD
    ]
    for index, appointment in enumerate(upcoming_bookings[:2]):
        appointment.unseen_change = UnseenChange.BOOKED
        booked_at = now - timedelta(hours=2 + 9 * index)
        appointment.created_at = appointment.updated_at = appointment.scheduled_at = booked_at
