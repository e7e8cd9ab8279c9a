"""What follows a change of email address, since the old one may belong to somebody else."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from calendula.appointments.models import Appointment
from calendula.notifications.outbox import drop_client_emails
from calendula.tokens import generate_token


async def revoke_previous_address(session: AsyncSession, client_id: UUID, now: datetime) -> None:
    """Invalidate the links already sent for future appointments, and drop the queued emails."""
    appointments = await session.scalars(
        select(Appointment).where(Appointment.client_id == client_id, Appointment.starts_at > now)
    )
    for appointment in appointments:
        appointment.cancel_token = generate_token()
        appointment.email_failed = False
    await drop_client_emails(session, client_id)
