from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from calendula.events.publishing import publish_data_change
from calendula.events.schemas import Resource
from calendula.records import find_replayed_record
from calendula.services.models import Service
from calendula.services.schemas import ServiceCreate


async def add_service(
    session: AsyncSession, practitioner_id: UUID, body: ServiceCreate, now: datetime
) -> Service:
    if stored := await find_replayed_record(session, Service, practitioner_id, body.id):
        return stored
    service = Service(practitioner_id=practitioner_id, created_at=now, **body.model_dump())
    session.add(service)
    await publish_data_change(session, practitioner_id, Resource.SERVICES, service.id)
    return service
