"""Sends NOTIFY messages, which PostgreSQL delivers to every API process on commit."""

from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from calendula.events.schemas import EventType, Resource, StreamEvent

CHANNEL = "calendula_events"


class ChannelMessage(BaseModel):
    account_id: UUID
    event: StreamEvent | None = None
    revoked_session_id: UUID | None = None


async def _send_message(session: AsyncSession, message: ChannelMessage) -> None:
    await session.execute(select(func.pg_notify(CHANNEL, message.model_dump_json())))


async def publish_data_change(
    session: AsyncSession, practitioner_id: UUID, resource: Resource, record_id: UUID | None = None
) -> None:
    event = StreamEvent(type=EventType.DATA_CHANGED, resource=resource, id=record_id)
    await _send_message(session, ChannelMessage(account_id=practitioner_id, event=event))


async def publish_booking_event(
    session: AsyncSession, practitioner_id: UUID, event_type: EventType, appointment_id: UUID
) -> None:
    event = StreamEvent(type=event_type, resource=Resource.APPOINTMENTS, id=appointment_id)
    await _send_message(session, ChannelMessage(account_id=practitioner_id, event=event))


async def publish_session_revocation(
    session: AsyncSession, account_id: UUID, auth_session_id: UUID
) -> None:
    await _send_message(
        session, ChannelMessage(account_id=account_id, revoked_session_id=auth_session_id)
    )
