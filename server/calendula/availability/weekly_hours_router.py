from typing import Annotated

from fastapi import APIRouter, Body
from sqlalchemy import delete, select

from calendula.auth.dependencies import CurrentPractitioner
from calendula.availability.models import AvailabilityRule
from calendula.availability.schemas import WeeklyHours, WeeklyRange
from calendula.dependencies import DatabaseSession
from calendula.events.publishing import publish_data_change
from calendula.events.schemas import Resource
from calendula.locks import lock_schedule

router = APIRouter(prefix="/availability")


@router.get("")
async def list_weekly_hours(
    session: DatabaseSession, practitioner: CurrentPractitioner
) -> list[WeeklyRange]:
    rules = await session.scalars(
        select(AvailabilityRule)
        .where(AvailabilityRule.practitioner_id == practitioner.id)
        .order_by(AvailabilityRule.weekday, AvailabilityRule.start_time)
    )
    return [WeeklyRange.model_validate(rule, from_attributes=True) for rule in rules]


@router.put("")
async def replace_weekly_hours(
    body: Annotated[WeeklyHours, Body()],
    session: DatabaseSession,
    practitioner: CurrentPractitioner,
) -> list[WeeklyRange]:
    await lock_schedule(session, practitioner.id)
    await session.execute(
        delete(AvailabilityRule).where(AvailabilityRule.practitioner_id == practitioner.id)
    )
    session.add_all(
        AvailabilityRule(practitioner_id=practitioner.id, **item.model_dump()) for item in body
    )
    await publish_data_change(session, practitioner.id, Resource.AVAILABILITY)
    return await list_weekly_hours(session, practitioner)
