from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field, computed_field
from typing_extensions import TypedDict

from calendula.appointments.models import AppointmentSource, AppointmentStatus, UnseenChange
from calendula.availability.schemas import TimeOffResponse
from calendula.fields import (
    BLANK_AS_NONE,
    MULTILINE,
    Cents,
    CreateSchema,
    Instant,
    OptionalNotes,
    ResponseSchema,
)
from calendula.payments.amounts import PaymentState, get_payment_state

MAX_ACTIVITY_COUNT = 500

CancelReason = Annotated[Annotated[str, Field(max_length=1000), MULTILINE] | None, BLANK_AS_NONE]


class SeriesScope(StrEnum):
    THIS = auto()
    FOLLOWING = auto()


class AppointmentCreate(CreateSchema):
    """Without `ends_at`, the appointment lasts the service's duration. The limit is 24 hours."""

    client_id: UUID
    service_id: UUID
    starts_at: Instant
    ends_at: Instant | None = None
    notes: OptionalNotes = None
    allow_overlap: bool = False
    notify_client: bool = True


class AppointmentFields(TypedDict, total=False):
    client_id: UUID
    service_id: UUID
    starts_at: Instant
    ends_at: Instant
    status: AppointmentStatus
    notes: OptionalNotes
    cancel_reason: CancelReason
    price_cents: Cents
    has_late_fee: bool
    reminder_enabled: bool


class AppointmentExpectedFields(AppointmentFields, total=False):
    booked_name: Annotated[str, Field(max_length=1000)] | None


class AppointmentUpdate(AppointmentFields, total=False):
    """A new `starts_at` keeps the duration unless `ends_at` is sent.

    A new `service_id` brings its duration and price unless `ends_at` and `price_cents` are sent.
    `booked_name: null` and a new `client_id` both clear the booked name and phone.
    A cancelled appointment's price is due only with `has_late_fee`, which a new price turns on.
    `scope` applies a move or a cancellation to the later booked occurrences of a series.
    `defer_notice` holds a cancellation's email for up to a minute, so that the client's next
    cancellation sends one email for both.
    """

    booked_name: None
    expected: AppointmentExpectedFields
    allow_overlap: bool
    notify_client: bool
    defer_notice: bool
    scope: SeriesScope


class AppointmentResponse(ResponseSchema):
    id: UUID
    client_id: UUID
    client_name: str
    client_deleted: bool
    service_id: UUID
    series_id: UUID | None
    starts_at: datetime
    ends_at: datetime
    status: AppointmentStatus
    source: AppointmentSource
    notes: str | None
    cancel_reason: str | None
    price_cents: int
    paid_cents: int
    has_late_fee: bool
    currency: str
    booked_name: str | None
    booked_phone: str | None
    unseen_change: UnseenChange | None
    reminder_enabled: bool
    reminder_sent_at: datetime | None
    email_failed: bool
    created_at: datetime
    updated_at: datetime

    @computed_field
    def payment_state(self) -> PaymentState:
        return get_payment_state(self.paid_cents, self.price_cents)


class AgendaResponse(ResponseSchema):
    appointments: list[AppointmentResponse]
    time_off: list[TimeOffResponse]


class ActivitySeen(BaseModel):
    appointment_ids: Annotated[list[UUID], Field(max_length=MAX_ACTIVITY_COUNT)]
    seen_until: Instant | None = Field(
        default=None, description="An appointment with a later `updated_at` stays unseen."
    )
