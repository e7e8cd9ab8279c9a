"""Reminder emails: when each is due, and whether a queued one is still valid."""

from datetime import datetime, timedelta

from sqlalchemy import Interval, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from calendula.appointments.models import Appointment, AppointmentStatus
from calendula.clients.models import Client
from calendula.database import SessionFactory
from calendula.fields import MAX_REMINDER_LEAD_HOURS
from calendula.notifications.appointment_emails import queue_client_email
from calendula.notifications.models import OutboxEmail
from calendula.practitioners.models import Practitioner
from calendula.services.models import Service

_LEAD_HOURS = func.coalesce(Client.reminder_lead_h, Practitioner.reminder_lead_h)
# The arguments of `make_interval` are years, months, weeks, days and hours.
_DUE_AT = Appointment.starts_at - func.make_interval(0, 0, 0, 0, _LEAD_HOURS, type_=Interval)


def reset_reminder(appointment: Appointment, now: datetime) -> None:
    """Schedule the reminder again, after a change of the appointment's time or client."""
    appointment.scheduled_at = now
    appointment.reminder_queued_at = None
    appointment.reminder_sent_at = None


def _select_due_reminders(now: datetime) -> Select[Appointment, Practitioner, Client, Service]:
    return (
        select(Appointment, Practitioner, Client, Service)
        .join(Practitioner, Practitioner.id == Appointment.practitioner_id)
        .join(Client, Client.id == Appointment.client_id)
        .join(Service, Service.id == Appointment.service_id)
        .where(
            Appointment.status == AppointmentStatus.BOOKED,
            Appointment.reminder_enabled,
            Appointment.starts_at > now,
            # Bounds the index scan.
            Appointment.starts_at <= now + timedelta(hours=MAX_REMINDER_LEAD_HOURS),
            Client.email.is_not(None),
            Client.emails_enabled,
            Client.reminders_enabled,
            # Excludes an appointment that was made or moved inside the lead time.
            _DUE_AT.between(Appointment.scheduled_at, now),
        )
    )


async def queue_due_reminders(session_factory: SessionFactory, now: datetime) -> None:
    async with session_factory.begin() as session:
        rows = await session.execute(
            _select_due_reminders(now)
            .where(Appointment.reminder_queued_at.is_(None))
            .with_for_update(of=Appointment, key_share=True, skip_locked=True)
        )
        for appointment, practitioner, client, service in rows:
            appointment.reminder_queued_at = now
            queue_client_email(
                session,
                "reminder",
                practitioner=practitioner,
                client=client,
                service=service,
                appointments=[appointment],
                now=now,
            )


async def is_reminder_current(session: AsyncSession, email: OutboxEmail, now: datetime) -> bool:
    """Return false if the appointment was moved, cancelled, muted or started since the queueing."""
    query = _select_due_reminders(now).where(
        Appointment.id.in_(email.appointment_ids),
        Appointment.reminder_queued_at == email.created_at,
    )
    return bool(await session.scalar(select(query.exists())))
