from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from calendula.auth.dependencies import CurrentPractitioner
from calendula.availability.models import ExtraHours
from calendula.availability.schemas import ExtraHoursCreate, ExtraHoursResponse, ExtraHoursUpdate
from calendula.dependencies import DatabaseSession
from calendula.errors import FieldCode, InvalidFieldsError
from calendula.events.publishing import publish_data_change
from calendula.events.schemas import Resource
from calendula.locks import lock_schedule
from calendula.records import find_replayed_record, get_owned_record
from calendula.updates import apply_changes, get_changed_fields

router = APIRouter(prefix="/extra-hours")


async def _save_extra_hours(session: AsyncSession, extra_hours: ExtraHours) -> None:
    if extra_hours.time_range.is_empty:
        raise InvalidFieldsError({"end_time": FieldCode.END_BEFORE_START})
    same_day_records = await session.scalars(
        select(ExtraHours).where(
            ExtraHours.practitioner_id == extra_hours.practitioner_id,
            ExtraHours.date == extra_hours.date,
            ExtraHours.id != extra_hours.id,
        )
    )
    if any(other.time_range.overlaps(extra_hours.time_range) for other in same_day_records):
        raise InvalidFieldsError({"start_time": FieldCode.OVERLAPPING_RANGES})
    session.add(extra_hours)
    await publish_data_change(
        session, extra_hours.practitioner_id, Resource.EXTRA_HOURS, extra_hours.id
    )


@router.get("")
async def list_extra_hours(
    session: DatabaseSession, practitioner: CurrentPractitioner
) -> list[ExtraHoursResponse]:
    records = await session.scalars(
        select(ExtraHours)
        .where(ExtraHours.practitioner_id == practitioner.id)
        .order_by(ExtraHours.date, ExtraHours.start_time)
    )
    return [ExtraHoursResponse.model_validate(extra_hours) for extra_hours in records]


@router.post("", status_code=HTTPStatus.CREATED)
async def create_extra_hours(
    body: ExtraHoursCreate, session: DatabaseSession, practitioner: CurrentPractitioner
) -> ExtraHoursResponse:
    await lock_schedule(session, practitioner.id)
    extra_hours = await find_replayed_record(session, ExtraHours, practitioner.id, body.id)
    if extra_hours is None:
        extra_hours = ExtraHours(practitioner_id=practitioner.id, **body.model_dump())
        await _save_extra_hours(session, extra_hours)
    return ExtraHoursResponse.model_validate(extra_hours)


@router.get("/{extra_hours_id}")
async def get_extra_hours(
    extra_hours_id: UUID, session: DatabaseSession, practitioner: CurrentPractitioner
) -> ExtraHoursResponse:
    extra_hours = await get_owned_record(session, ExtraHours, practitioner.id, extra_hours_id)
    return ExtraHoursResponse.model_validate(extra_hours)


@router.patch("/{extra_hours_id}")
async def update_extra_hours(
    extra_hours_id: UUID,
    body: ExtraHoursUpdate,
    session: DatabaseSession,
    practitioner: CurrentPractitioner,
) -> ExtraHoursResponse:
    await lock_schedule(session, practitioner.id)
    extra_hours = await get_owned_record(session, ExtraHours, practitioner.id, extra_hours_id)
    if changes := get_changed_fields(extra_hours, body):
        apply_changes(extra_hours, changes)
        await _save_extra_hours(session, extra_hours)
    return ExtraHoursResponse.model_validate(extra_hours)


@router.delete("/{extra_hours_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_extra_hours(
    extra_hours_id: UUID, session: DatabaseSession, practitioner: CurrentPractitioner
) -> None:
    extra_hours = await get_owned_record(
        session, ExtraHours, practitioner.id, extra_hours_id, for_update=True
    )
    await session.delete(extra_hours)
    await publish_data_change(session, practitioner.id, Resource.EXTRA_HOURS, extra_hours_id)
