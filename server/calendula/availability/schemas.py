import datetime as dt
from collections.abc import Sequence
from itertools import combinations
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field, ValidationError
from pydantic_core import InitErrorDetails
from typing_extensions import TypedDict

from calendula.availability.wall_clock import TimeRange
from calendula.errors import FieldCode, FieldValueError
from calendula.fields import (
    BLANK_AS_NONE,
    SINGLE_LINE,
    CreateSchema,
    Instant,
    LocalDate,
    ResponseSchema,
    TimeOfDay,
)

MAX_WEEKLY_RANGE_COUNT = 7 * 24

Label = Annotated[Annotated[str, Field(max_length=100), SINGLE_LINE] | None, BLANK_AS_NONE]


class WeeklyRange(BaseModel):
    """`weekday` 0 is Monday. An `end_time` of 00:00 is the midnight that ends the day."""

    weekday: Annotated[int, Field(strict=True, ge=0, le=6)]
    start_time: TimeOfDay
    end_time: TimeOfDay


def _build_item_error(index: int, field_name: str, code: FieldCode) -> InitErrorDetails:
    return InitErrorDetails(
        type="value_error",
        loc=(index, field_name),
        input=None,
        ctx={"error": FieldValueError(code)},
    )


def _validate_weekly_hours(items: Sequence[WeeklyRange]) -> Sequence[WeeklyRange]:
    ranges = [TimeRange(item.start_time, item.end_time) for item in items]
    errors = [
        _build_item_error(index, "end_time", FieldCode.END_BEFORE_START)
        for index, time_range in enumerate(ranges)
        if time_range.is_empty
    ] + [
        _build_item_error(second, "start_time", FieldCode.OVERLAPPING_RANGES)
        for first, second in combinations(range(len(items)), 2)
        if items[first].weekday == items[second].weekday and ranges[first].overlaps(ranges[second])
    ]
    if errors:
        raise ValidationError.from_exception_data("WeeklyHours", errors)
    return items


WeeklyHours = Annotated[
    list[WeeklyRange],
    Field(max_length=MAX_WEEKLY_RANGE_COUNT),
    AfterValidator(_validate_weekly_hours),
]


class TimeOffCreate(CreateSchema):
    starts_at: Instant
    ends_at: Instant
    label: Label = None


class TimeOffFields(TypedDict, total=False):
    starts_at: Instant
    ends_at: Instant
    label: Label


class TimeOffUpdate(TimeOffFields, total=False):
    expected: TimeOffFields


class TimeOffResponse(ResponseSchema):
    id: UUID
    starts_at: dt.datetime
    ends_at: dt.datetime
    label: str | None


class ExtraHoursCreate(CreateSchema):
    date: LocalDate
    start_time: TimeOfDay
    end_time: TimeOfDay


class ExtraHoursFields(TypedDict, total=False):
    date: LocalDate
    start_time: TimeOfDay
    end_time: TimeOfDay


class ExtraHoursUpdate(ExtraHoursFields, total=False):
    expected: ExtraHoursFields


class ExtraHoursResponse(ResponseSchema):
    id: UUID
    date: dt.date
    start_time: TimeOfDay
    end_time: TimeOfDay
