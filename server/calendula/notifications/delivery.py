"""Sends the outbox. Any number of workers can run this at once."""

import logging
from datetime import datetime, timedelta

from sqlalchemy import delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, defer

from calendula.appointments.models import Appointment
from calendula.clock import Clock
from calendula.config import Settings
from calendula.database import SessionFactory
from calendula.events.publishing import publish_data_change
from calendula.events.schemas import Resource
from calendula.locks import lock_schedule
from calendula.notifications.messages import build_message
from calendula.notifications.models import EmailKind, EmailStatus, OutboxEmail
from calendula.notifications.reminders import is_reminder_current
from calendula.notifications.smtp import is_permanent_refusal, send_message

FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=15)
RETRY_PERIOD = timedelta(hours=72)
# A finished row holds no content. It only lets the API recognise a repeated request.
RETENTION_PERIOD = timedelta(days=30)

logger = logging.getLogger(__name__)


async def deliver_due_emails(
    session_factory: SessionFactory, settings: Settings, clock: Clock
) -> None:
    """Attempt each email that is due when the call starts.

    A row stays locked during its attempt, so a worker that dies leaves it due for the next one.
    """
    due_at = clock()
    while True:
        async with session_factory.begin() as session:
            email = await _claim_email(session, due_at)
            if email is None:
                return
            await _attempt_delivery(session, email, settings, clock())
        # The API locks an appointment before its emails. A separate transaction avoids a deadlock.
        async with session_factory.begin() as session:
            await _record_outcome(session, email, clock())


async def _claim_email(session: AsyncSession, due_at: datetime) -> OutboxEmail | None:
    # A confirmation that is waiting for a retry must not arrive after its cancellation.
    earlier = aliased(OutboxEmail)
    has_earlier_email = exists().where(
        earlier.status == EmailStatus.QUEUED,
        earlier.client_id == OutboxEmail.client_id,
        earlier.kind == OutboxEmail.kind,
        earlier.kind != EmailKind.RECEIPT,
        earlier.position < OutboxEmail.position,
    )
    return await session.scalar(
        select(OutboxEmail)
        # Decrypted during the attempt, so that one unreadable row cannot block the others.
        .options(defer(OutboxEmail.content))
        .where(
            OutboxEmail.status == EmailStatus.QUEUED,
            OutboxEmail.next_attempt_at <= due_at,
            ~has_earlier_email,
        )
        .order_by(OutboxEmail.next_attempt_at, OutboxEmail.position)
        .limit(1)
        .with_for_update(of=OutboxEmail, skip_locked=True)
    )


async def _attempt_delivery(
    session: AsyncSession, email: OutboxEmail, settings: Settings, now: datetime
) -> None:
    if email.kind == EmailKind.REMINDER and not await is_reminder_current(session, email, now):
        _finish_email(email, EmailStatus.DISCARDED)
        return
    email.attempt_count += 1
    try:
        await send_message(await build_message(session, email, settings, now), settings)
    except Exception as error:
        # An SMTP error's text may quote the recipient's address.
        logger.warning(
            "Attempt %d of email %s failed with %s",
            email.attempt_count,
            email.id,
            type(error).__name__,
        )
        age = now - email.created_at
        if is_permanent_refusal(error) or age >= RETRY_PERIOD:
            _finish_email(email, EmailStatus.FAILED)
        else:
            # Waiting as long as the email has already waited doubles each delay.
            email.next_attempt_at = now + min(max(age, FIRST_RETRY_DELAY), MAX_RETRY_DELAY)
    else:
        _finish_email(email, EmailStatus.SENT)


def _finish_email(email: OutboxEmail, status: EmailStatus) -> None:
    email.status = status
    email.content = None


async def _record_outcome(session: AsyncSession, email: OutboxEmail, now: datetime) -> None:
    """Show on each appointment whether its latest email failed, and when its reminder was sent."""
    if not email.appointment_ids or email.status not in (EmailStatus.SENT, EmailStatus.FAILED):
        return
    # Prevents a deadlock with a series edit, which locks the same rows in another order.
    await lock_schedule(session, email.account_id)
    appointments = await session.scalars(
        select(Appointment)
        .where(Appointment.id.in_(email.appointment_ids))
        .with_for_update(key_share=True)
    )
    is_sent_reminder = email.kind == EmailKind.REMINDER and email.status == EmailStatus.SENT
    for appointment in appointments:
        appointment.email_failed = email.status == EmailStatus.FAILED
        if is_sent_reminder and appointment.reminder_queued_at == email.created_at:
            appointment.reminder_sent_at = now
        if session.is_modified(appointment):
            await publish_data_change(
                session, email.account_id, Resource.APPOINTMENTS, appointment.id
            )


async def purge_finished_emails(session_factory: SessionFactory, now: datetime) -> None:
    async with session_factory.begin() as session:
        await session.execute(
            delete(OutboxEmail).where(
                OutboxEmail.status != EmailStatus.QUEUED,
                OutboxEmail.created_at < now - RETENTION_PERIOD,
            )
        )
