"""What an outbox row stores: the facts of a change, from which the worker renders the email."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter

from calendula.appointments.models import Appointment
from calendula.localization.language import Language
from calendula.services.models import Service


class AppointmentChange(StrEnum):
    BOOKED = "booked"
    MOVED = "moved"
    CANCELLED = "cancelled"


ClientEmailTopic = AppointmentChange | Literal["reminder"]


class Occurrence(BaseModel):
    """One appointment as it was when the email was queued."""

    appointment_id: UUID
    starts_at: datetime
    ends_at: datetime
    sequence: int
    cancel_token: str | None
    language: Language | None
    service_name: str
    service_location: str | None

    @classmethod
    def from_appointment(cls, appointment: Appointment, service: Service) -> Self:
        return cls(
            appointment_id=appointment.id,
            starts_at=appointment.starts_at,
            ends_at=appointment.ends_at,
            sequence=appointment.ics_sequence,
            cancel_token=appointment.cancel_token,
            language=appointment.language,
            service_name=service.name,
            service_location=service.location,
        )


class ClientEmailContent(BaseModel):
    type: Literal["client"] = "client"
    recipient: str
    language: Language
    topic: ClientEmailTopic
    occurrences: list[Occurrence]
    previous_starts_at: datetime | None


class PractitionerNoticeContent(BaseModel):
    type: Literal["practitioner_notice"] = "practitioner_notice"
    change: AppointmentChange
    client_name: str
    occurrence: Occurrence
    previous_starts_at: datetime | None


class PasswordResetContent(BaseModel):
    type: Literal["password_reset"] = "password_reset"
    language: Language
    token: str


class RenderedContent(BaseModel):
    """An email that its sender has already rendered, such as a receipt."""

    type: Literal["rendered"] = "rendered"
    recipient: str
    subject: str
    text: str
    html: str


EmailContent = (
    ClientEmailContent | PractitionerNoticeContent | PasswordResetContent | RenderedContent
)

EMAIL_CONTENT_ADAPTER: TypeAdapter[EmailContent] = TypeAdapter(
    Annotated[EmailContent, Field(discriminator="type")]
)
