from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from calendula.auth.dependencies import CurrentPractitioner
from calendula.availability.models import TimeOff
from calendula.availability.schemas import TimeOffCreate, TimeOffResponse, TimeOffUpdate
from calendula.availability.validation import validate_interval
from calendula.dependencies import DatabaseSession
from calendula.events.publishing import publish_data_change
from calendula.events.schemas import Resource
from calendula.locks import lock_schedule
from calendula.records import find_replayed_record, get_owned_record
from calendula.updates import apply_changes, get_changed_fields

router = APIRouter(prefix="/time-off")


@router.get("")
async def list_time_off(
    session: DatabaseSession, practitioner: CurrentPractitioner
) -> list[TimeOffResponse]:
    records = await session.scalars(
        select(TimeOff)
        .where(TimeOff.practitioner_id == practitioner.id)
        .order_by(TimeOff.starts_at, TimeOff.id)
    )
    return [TimeOffResponse.model_validate(time_off) for time_off in records]


@router.post("", status_code=HTTPStatus.CREATED)
async def create_time_off(
    body: TimeOffCreate, session: DatabaseSession, practitioner: CurrentPractitioner
) -> TimeOffResponse:
    await lock_schedule(session, practitioner.id)
    time_off = await find_replayed_record(session, TimeOff, practitioner.id, body.id)
    if time_off is None:
        time_off = TimeOff(practitioner_id=practitioner.id, **body.model_dump())
        validate_interval(time_off.interval)
        session.add(time_off)
        await publish_data_change(session, practitioner.id, Resource.TIME_OFF, time_off.id)
    return TimeOffResponse.model_validate(time_off)


@router.get("/{time_off_id}")
async def get_time_off(
    time_off_id: UUID, session: DatabaseSession, practitioner: CurrentPractitioner
) -> TimeOffResponse:
    time_off = await get_owned_record(session, TimeOff, practitioner.id, time_off_id)
    return TimeOffResponse.model_validate(time_off)


@router.patch("/{time_off_id}")
async def update_time_off(
    time_off_id: UUID,
    body: TimeOffUpdate,
    session: DatabaseSession,
    practitioner: CurrentPractitioner,
) -> TimeOffResponse:
    await lock_schedule(session, practitioner.id)
    time_off = await get_owned_record(session, TimeOff, practitioner.id, time_off_id)
    if changes := get_changed_fields(time_off, body):
        apply_changes(time_off, changes)
        validate_interval(time_off.interval)
        await publish_data_change(session, practitioner.id, Resource.TIME_OFF, time_off.id)
    return TimeOffResponse.model_validate(time_off)


@router.delete("/{time_off_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_time_off(
    time_off_id: UUID, session: DatabaseSession, practitioner: CurrentPractitioner
) -> None:
    time_off = await get_owned_record(
        session, TimeOff, practitioner.id, time_off_id, for_update=True
    )
    await session.delete(time_off)
    await publish_data_change(session, practitioner.id, Resource.TIME_OFF, time_off_id)
