from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from typing_extensions import TypedDict

from calendula.fields import BLANK_AS_NONE, SINGLE_LINE, Cents, CreateSchema, ResponseSchema

ServiceName = Annotated[str, Field(min_length=1, max_length=60), SINGLE_LINE]
DurationMinutes = Annotated[int, Field(strict=True, ge=5, le=480)]
Colour = Annotated[str, Field(pattern=r"^#[0-9A-Fa-f]{6}$"), AfterValidator(str.upper)]
Location = Annotated[Annotated[str, Field(max_length=500), SINGLE_LINE] | None, BLANK_AS_NONE]


class ServiceCreate(CreateSchema):
    name: ServiceName
    duration_min: DurationMinutes
    price_cents: Cents
    colour: Colour
    online_bookable: bool = True
    archived: bool = False
    location: Location = Field(
        default=None, description="Text or a video link that replaces the practice address."
    )


class ServiceFields(TypedDict, total=False):
    name: ServiceName
    duration_min: DurationMinutes
    price_cents: Cents
    colour: Colour
    online_bookable: bool
    archived: bool
    location: Location


class ServiceUpdate(ServiceFields, total=False):
    expected: ServiceFields


class ServiceResponse(ResponseSchema):
    id: UUID
    name: str
    duration_min: int
    price_cents: int
    colour: str
    online_bookable: bool
    archived: bool
    location: str | None
    created_at: datetime
