from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from calendula.auth.dependencies import CurrentPractitioner
from calendula.dependencies import DatabaseSession, Now
from calendula.errors import ConflictError, ErrorCode
from calendula.events.publishing import publish_data_change
from calendula.events.schemas import Resource
from calendula.records import get_owned_record
from calendula.services.creation import add_service
from calendula.services.models import Service
from calendula.services.schemas import ServiceCreate, ServiceResponse, ServiceUpdate
from calendula.updates import apply_changes, get_changed_fields

router = APIRouter(prefix="/services", tags=["services"])


@router.get("")
async def list_services(
    practitioner: CurrentPractitioner, session: DatabaseSession
) -> list[ServiceResponse]:
    """In order of creation, archived ones included."""
    services = await session.scalars(
        select(Service)
        .where(Service.practitioner_id == practitioner.id)
        .order_by(Service.created_at, Service.id)
    )
    return [ServiceResponse.model_validate(service) for service in services]


@router.post("", status_code=HTTPStatus.CREATED)
async def create_service(
    body: ServiceCreate, practitioner: CurrentPractitioner, session: DatabaseSession, now: Now
) -> ServiceResponse:
    return ServiceResponse.model_validate(await add_service(session, practitioner.id, body, now))


@router.get("/{service_id}")
async def get_service(
    service_id: UUID, practitioner: CurrentPractitioner, session: DatabaseSession
) -> ServiceResponse:
    service = await get_owned_record(session, Service, practitioner.id, service_id)
    return ServiceResponse.model_validate(service)


@router.patch("/{service_id}")
async def update_service(
    service_id: UUID,
    body: ServiceUpdate,
    practitioner: CurrentPractitioner,
    session: DatabaseSession,
) -> ServiceResponse:
    service = await get_owned_record(session, Service, practitioner.id, service_id, for_update=True)
    if changes := get_changed_fields(service, body):
        apply_changes(service, changes)
        await publish_data_change(session, practitioner.id, Resource.SERVICES, service.id)
    return ServiceResponse.model_validate(service)


@router.delete("/{service_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_service(
    service_id: UUID, practitioner: CurrentPractitioner, session: DatabaseSession
) -> None:
    """409 `service_in_use` if it has appointments."""
    service = await get_owned_record(session, Service, practitioner.id, service_id, for_update=True)
    await session.delete(service)
    try:
        await session.flush()
    except IntegrityError as error:
        raise ConflictError(
            ErrorCode.SERVICE_IN_USE, "The service has appointments; archive it instead."
        ) from error
    await publish_data_change(session, practitioner.id, Resource.SERVICES, service_id)
