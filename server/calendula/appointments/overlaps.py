from collections.abc import Iterable, Sequence

from sqlalchemy import ColumnElement, and_, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from calendula.appointments.models import Appointment
from calendula.appointments.queries import OCCUPIES_TIME, build_overlap_condition
from calendula.availability.intervals import Interval
from calendula.errors import ConflictError, ErrorCode


def build_conflict_condition(intervals: Iterable[Interval]) -> ColumnElement[bool]:
    """Match the appointments that occupy time within any of `intervals`."""
    return and_(OCCUPIES_TIME, or_(*(build_overlap_condition(*interval) for interval in intervals)))


async def reject_overlaps(session: AsyncSession, appointments: Sequence[Appointment]) -> None:
    """Raise 409 if any other appointment overlaps `appointments`. Call it under `lock_schedule`."""
    has_overlap = exists().where(
        Appointment.practitioner_id == appointments[0].practitioner_id,
        Appointment.id.not_in([appointment.id for appointment in appointments]),
        build_conflict_condition(appointment.interval for appointment in appointments),
    )
    if await session.scalar(select(has_overlap)):
        raise ConflictError(
            ErrorCode.OVERLAP, "The time overlaps another appointment and allow_overlap is false."
        )
