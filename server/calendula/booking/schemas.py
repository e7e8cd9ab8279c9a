import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, Field

from calendula.appointments.models import AppointmentStatus
from calendula.clients.schemas import MAX_NAME_LENGTH, FirstName
from calendula.errors import FieldCode, FieldValueError
from calendula.fields import (
    SINGLE_LINE,
    CreateSchema,
    Email,
    Instant,
    OptionalPhone,
    ResponseSchema,
)
from calendula.localization.language import Language
from calendula.practitioners.models import Profession


def _require_consent(consent: bool) -> bool:
    if not consent:
        raise FieldValueError(FieldCode.CONSENT_REQUIRED)
    return consent


class BookingCreate(CreateSchema):
    service_id: UUID
    starts_at: Instant
    first_name: FirstName
    last_name: Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH), SINGLE_LINE]
    email: Email
    phone: OptionalPhone = None
    consent: Annotated[bool, Field(strict=True), AfterValidator(_require_consent)]
    for_other_person: bool = False
    language: Language | None = None


class BookingReschedule(BaseModel):
    starts_at: Instant


class PublicPractitioner(ResponseSchema):
    slug: str
    display_name: str
    profession: Profession
    intro: str
    address: str | None
    phone: str | None
    country: str | None
    language: Language
    timezone: str
    currency: str
    booking_enabled: bool
    cancel_cutoff_h: int
    horizon_days: int
    today: dt.date
    last_bookable_date: dt.date


class PublicLocation(ResponseSchema):
    location: str | None = Field(description="Replaces the practice address. Never a link.")
    is_video_call: bool = Field(description="The location is a link, which the client is emailed.")


class PublicService(PublicLocation):
    id: UUID
    name: str
    duration_min: int
    price_cents: int
    colour: str


class PublicProfile(PublicPractitioner):
    services: list[PublicService]


class BookingResponse(PublicPractitioner, PublicLocation):
    """What the holder of a cancel token sees. It holds nothing about the client."""

    cancel_token: str
    starts_at: dt.datetime
    ends_at: dt.datetime
    status: AppointmentStatus
    service_name: str
    duration_min: int
    price_cents: int
    cancel_deadline: dt.datetime
    can_cancel: bool
    can_reschedule: bool


class SlotsResponse(ResponseSchema):
    slots: list[dt.datetime]


class FreeDay(ResponseSchema):
    date: dt.date
    slots: list[dt.datetime]


class FreeDaysResponse(ResponseSchema):
    days: list[FreeDay]
