from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field
from typing_extensions import TypedDict

from calendula.fields import (
    NONE_AS_BLANK,
    SINGLE_LINE,
    CreateSchema,
    LocalDate,
    Notes,
    OptionalEmail,
    OptionalPhone,
    ReminderLeadHours,
    ResponseSchema,
)
from calendula.pagination import Page

MAX_NAME_LENGTH = 100

FirstName = Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH), SINGLE_LINE]
LastName = Annotated[str, Field(max_length=MAX_NAME_LENGTH), SINGLE_LINE, NONE_AS_BLANK]
ClientNotes = Annotated[Notes, NONE_AS_BLANK]


class ClientCreate(CreateSchema):
    first_name: FirstName
    last_name: LastName = ""
    email: OptionalEmail = None
    phone: OptionalPhone = None
    birth_date: LocalDate | None = None
    notes: ClientNotes = ""
    archived: bool = False
    emails_enabled: bool = True
    booking_blocked: bool = False
    reminders_enabled: bool = True
    reminder_lead_h: ReminderLeadHours | None = None


class ClientFields(TypedDict, total=False):
    first_name: FirstName
    last_name: LastName
    email: OptionalEmail
    phone: OptionalPhone
    birth_date: LocalDate | None
    notes: ClientNotes
    archived: bool
    emails_enabled: bool
    booking_blocked: bool
    reminders_enabled: bool
    reminder_lead_h: ReminderLeadHours | None


class ClientUpdate(ClientFields, total=False):
    expected: ClientFields


class ClientResponse(ResponseSchema):
    """A visit is a booked or completed appointment that has started."""

    id: UUID
    first_name: str
    last_name: str
    email: str | None
    phone: str | None
    birth_date: date | None
    notes: str
    archived: bool
    emails_enabled: bool
    booking_blocked: bool
    reminders_enabled: bool
    reminder_lead_h: int | None = Field(description="Null uses the practitioner's lead time.")
    consent_at: datetime | None
    created_at: datetime
    visit_count: int
    last_visit_at: datetime | None
    next_visit_at: datetime | None
    last_service_id: UUID | None = Field(
        description="The service of the latest appointment that is not cancelled."
    )
    due_cents: int = Field(description="What remains due in the practitioner's currency.")


class ClientPage(Page[ClientResponse]):
    pass
