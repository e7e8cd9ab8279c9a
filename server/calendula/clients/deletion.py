"""Deletion of a client: personal data is erased, and the accounts stay complete."""

from datetime import datetime

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from calendula.appointments.models import Appointment, AppointmentStatus
from calendula.clients.models import Client
from calendula.notifications.outbox import erase_client_emails
from calendula.payments.receipts import erase_receipt_client_name
from calendula.series.models import Series
from calendula.updates import apply_changes

ERASED_CLIENT_FIELDS = {
    "first_name": "",
    "last_name": "",
    "email": None,
    "phone": None,
    "birth_date": None,
    "notes": "",
    "consent_at": None,
}
ERASED_APPOINTMENT_FIELDS = {
    "notes": None,
    "cancel_reason": None,
    "cancel_token": None,
    "booked_name": None,
    "booked_phone": None,
    "unseen_change": None,
}


async def erase_client(session: AsyncSession, client: Client, now: datetime) -> None:
    """Anonymise `client` and cancel their future appointments, without sending any email.

    The empty row stays for payments to reference, and so that a replayed create cannot restore it.
    """
    apply_changes(client, {**ERASED_CLIENT_FIELDS, "deleted_at": now})
    update_appointments = update(Appointment).where(Appointment.client_id == client.id)
    await session.execute(
        update_appointments.where(
            Appointment.status == AppointmentStatus.BOOKED, Appointment.starts_at > now
        ).values(status=AppointmentStatus.CANCELLED, ics_sequence=Appointment.ics_sequence + 1)
    )
    await session.execute(update_appointments.values(**ERASED_APPOINTMENT_FIELDS, updated_at=now))
    await session.execute(
        update(Series).where(Series.client_id == client.id).values(extension_declined=True)
    )
    await erase_receipt_client_name(session, client.id)
    await erase_client_emails(session, client.id)
