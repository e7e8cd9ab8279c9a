from datetime import datetime
from uuid import UUID

from pydantic import BaseModel, Field
from typing_extensions import TypedDict

from calendula.availability.schemas import WeeklyHours
from calendula.fields import OptionalPhone, ReminderLeadHours, ResponseSchema
from calendula.localization.language import Language
from calendula.practitioners.fields import (
    BufferMinutes,
    Country,
    Currency,
    CutoffHours,
    DisplayName,
    HorizonDays,
    Intro,
    NoticeMinutes,
    OptionalIdentifier,
    OptionalParagraph,
    Slug,
    Timezone,
)
from calendula.practitioners.models import Profession
from calendula.services.schemas import ServiceCreate


class OnboardingRequest(BaseModel):
    display_name: DisplayName
    profession: Profession
    timezone: Timezone
    currency: Currency
    language: Language
    country: Country | None = None
    services: list[ServiceCreate] = Field(min_length=1, max_length=50)
    availability: WeeklyHours


class PractitionerFields(TypedDict, total=False):
    display_name: DisplayName
    profession: Profession
    slug: Slug
    intro: Intro
    timezone: Timezone
    currency: Currency
    language: Language
    country: Country | None
    address: OptionalParagraph
    phone: OptionalPhone
    registration_number: OptionalIdentifier
    receipt_footer: OptionalParagraph
    booking_enabled: bool
    min_notice_min: NoticeMinutes
    horizon_days: HorizonDays
    cancel_cutoff_h: CutoffHours
    buffer_min: BufferMinutes
    reminder_lead_h: ReminderLeadHours | None
    notify_by_email: bool
    notify_by_push: bool
    payment_account_id: OptionalIdentifier


class PractitionerUpdate(PractitionerFields, total=False):
    expected: PractitionerFields


class StoredPractitioner(ResponseSchema):
    id: UUID
    email: str
    display_name: str
    profession: Profession
    slug: str
    intro: str
    timezone: str
    currency: str
    language: Language
    country: str | None
    address: str | None
    phone: str | None
    registration_number: str | None
    receipt_footer: str | None
    booking_enabled: bool
    min_notice_min: int
    horizon_days: int
    cancel_cutoff_h: int
    buffer_min: int
    reminder_lead_h: int | None = Field(description="Null when reminders are off.")
    notify_by_email: bool
    notify_by_push: bool
    payment_account_id: str | None
    created_at: datetime


class PractitionerResponse(StoredPractitioner):
    booking_url: str
    calendar_feed_url: str | None
    push_available: bool = Field(description="Whether this server can send push notifications.")
