"""Field types shared by the schemas. Each has bounds that PostgreSQL and `datetime` can hold."""

import re
from datetime import UTC, date, datetime, time
from typing import Annotated
from uuid import UUID, uuid4

from email_validator import EmailNotValidError, validate_email
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)

from calendula.errors import FieldCode, FieldValueError

MIN_YEAR = 1900
MAX_YEAR = 2200
MAX_CENTS = 2_000_000_000
MAX_EMAIL_LENGTH = 254
MAX_NOTES_LENGTH = 50_000
MAX_REMINDER_LEAD_HOURS = 14 * 24

_CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1f\x7f]")
_E164_PATTERN = r"^\+[1-9][0-9]{6,14}$"
_TIME_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"


class CreateSchema(BaseModel):
    """The body of a create. Repeating an `id` returns the stored record."""

    id: UUID = Field(default_factory=uuid4)


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


def _normalize_multiline_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    if _CONTROL_CHARACTERS.search(value):
        raise FieldValueError(FieldCode.INVALID)
    return value.strip()


def _normalize_single_line_text(value: object) -> object:
    text = _normalize_multiline_text(value)
    return " ".join(text.splitlines()) if isinstance(text, str) else text


def _convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def _normalize_email(value: str) -> str:
    try:
        return validate_email(value, check_deliverability=False).normalized.lower()
    except EmailNotValidError:
        raise FieldValueError(FieldCode.INVALID_EMAIL) from None


def _validate_phone(value: str) -> str:
    if not re.fullmatch(_E164_PATTERN, value):
        raise FieldValueError(FieldCode.INVALID_PHONE)
    return value


def _reject_timestamp(value: object) -> object:
    """Pydantic would read a number as a Unix timestamp."""
    if isinstance(value, date) or (isinstance(value, str) and value[4:5] == "-"):
        return value
    raise FieldValueError(FieldCode.INVALID)


def _validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise FieldValueError(FieldCode.OUT_OF_RANGE)
    return value


def _validate_time_format(value: object) -> object:
    if isinstance(value, time) or (isinstance(value, str) and re.fullmatch(_TIME_PATTERN, value)):
        return value
    raise FieldValueError(FieldCode.INVALID)


# These follow the length constraints in an annotation, so that they run first:
# `Annotated[str, Field(max_length=60), SINGLE_LINE]`.
SINGLE_LINE = BeforeValidator(_normalize_single_line_text)
MULTILINE = BeforeValidator(_normalize_multiline_text)
BLANK_AS_NONE = BeforeValidator(_convert_blank_to_none)
NONE_AS_BLANK = BeforeValidator(lambda value: "" if value is None else value)

Email = Annotated[
    str,
    Field(max_length=MAX_EMAIL_LENGTH, json_schema_extra={"format": "email"}),
    SINGLE_LINE,
    AfterValidator(_normalize_email),
]
OptionalEmail = Annotated[Email | None, BLANK_AS_NONE]
Phone = Annotated[
    str,
    AfterValidator(_validate_phone),
    WithJsonSchema({"type": "string", "pattern": _E164_PATTERN}),
]
OptionalPhone = Annotated[Phone | None, BLANK_AS_NONE]
Notes = Annotated[str, Field(max_length=MAX_NOTES_LENGTH), MULTILINE]
OptionalNotes = Annotated[Notes | None, BLANK_AS_NONE]
# A secret or a slug that is only looked up.
LookupKey = Annotated[str, StringConstraints(max_length=200), SINGLE_LINE]

Cents = Annotated[int, Field(strict=True, ge=0, le=MAX_CENTS)]
ReminderLeadHours = Annotated[int, Field(ge=1, le=MAX_REMINDER_LEAD_HOURS)]

Instant = Annotated[
    datetime,
    AwareDatetime,
    BeforeValidator(_reject_timestamp),
    AfterValidator(_validate_year),
    AfterValidator(lambda instant: instant.astimezone(UTC)),
]
LocalDate = Annotated[date, BeforeValidator(_reject_timestamp), AfterValidator(_validate_year)]
TimeOfDay = Annotated[
    time,
    BeforeValidator(_validate_time_format),
    PlainSerializer(lambda value: value.strftime("%H:%M"), return_type=str, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": _TIME_PATTERN}),
]
