import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field
from typing_extensions import TypedDict

from calendula.appointments.schemas import AppointmentCreate, AppointmentResponse
from calendula.availability.schemas import TimeOffResponse
from calendula.fields import CreateSchema, Instant, LocalDate, ResponseSchema

MAX_OCCURRENCE_COUNT = 52

IntervalWeeks = Annotated[int, Field(strict=True, ge=1, le=4)]
SkippedDates = Annotated[set[LocalDate], Field(max_length=MAX_OCCURRENCE_COUNT)]


class SeriesLength(BaseModel):
    """Exactly one of `count` and `until` (inclusive), for at most 52 dates, skipped or not."""

    count: Annotated[int, Field(strict=True, ge=1, le=MAX_OCCURRENCE_COUNT)] | None = None
    until: LocalDate | None = None


class SeriesPreviewRequest(SeriesLength):
    service_id: UUID
    starts_at: Instant
    ends_at: Instant | None = None
    interval_weeks: IntervalWeeks


class SeriesCreate(AppointmentCreate, SeriesLength):
    """`starts_at` and `ends_at` are those of the first date. Every occurrence gets `notes`."""

    interval_weeks: IntervalWeeks
    skipped_dates: SkippedDates = Field(default_factory=set)


class SeriesExtensionCreate(CreateSchema, SeriesLength):
    """`id` becomes the id of the first new appointment, by which a replay is recognized."""

    skipped_dates: SkippedDates = Field(default_factory=set)
    allow_overlap: bool = False
    notify_client: bool = True


class SeriesFields(TypedDict, total=False):
    extension_declined: bool


class SeriesUpdate(SeriesFields, total=False):
    expected: SeriesFields


class OccurrencePreview(ResponseSchema):
    """One date of a series, with the appointments and the time off that it conflicts with."""

    date: dt.date
    starts_at: dt.datetime
    ends_at: dt.datetime
    appointments: list[AppointmentResponse]
    time_off: list[TimeOffResponse]


class SeriesResponse(ResponseSchema):
    id: UUID
    client_id: UUID
    service_id: UUID
    interval_weeks: int
    last_date: dt.date | None = Field(description="The last occurrence that is not cancelled.")
    next_starts_at: dt.datetime = Field(description="The first occurrence of an extension.")
    needs_extension: bool
    extension_declined: bool


class SeriesDetail(SeriesResponse):
    appointments: list[AppointmentResponse]
