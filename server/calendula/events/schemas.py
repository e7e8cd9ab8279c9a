from enum import StrEnum, auto
from uuid import UUID

from calendula.fields import ResponseSchema


class EventType(StrEnum):
    BOOKING_CREATED = "booking.created"
    BOOKING_CANCELLED = "booking.cancelled"
    BOOKING_RESCHEDULED = "booking.rescheduled"
    DATA_CHANGED = "data.changed"


class Resource(StrEnum):
    ACTIVITY = auto()
    APPOINTMENTS = auto()
    AVAILABILITY = auto()
    CLIENTS = auto()
    EXTRA_HOURS = "extra-hours"
    PAYMENTS = auto()
    PRACTITIONER = auto()
    SERIES = auto()
    SERVICES = auto()
    TIME_OFF = "time-off"


class StreamEvent(ResponseSchema):
    """The `data` of a server-sent event named `type`. `id` is null when many records changed."""

    type: EventType
    resource: Resource
    id: UUID | None
