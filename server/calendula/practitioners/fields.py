"""Field types of the profile and the booking settings."""

import re
from collections.abc import Set
from typing import Annotated
from zoneinfo import available_timezones

from babel import Locale
from babel.numbers import list_currencies
from pydantic import AfterValidator, Field, WithJsonSchema

from calendula.errors import FieldCode, FieldValueError
from calendula.fields import BLANK_AS_NONE, MULTILINE, NONE_AS_BLANK, SINGLE_LINE
from calendula.practitioners.slugs import MAX_SLUG_LENGTH, MIN_SLUG_LENGTH

_SLUG_PATTERN = rf"^[a-z0-9-]{{{MIN_SLUG_LENGTH},{MAX_SLUG_LENGTH}}}$"
_TIMEZONES = available_timezones() - {"Factory", "localtime"}
_COUNTRIES = {code for code in map(str, Locale("en").territories) if code.isalpha()} - {"ZZ"}


def _build_membership_validator(allowed_values: Set[str]) -> AfterValidator:
    def validate_membership(value: str) -> str:
        if value not in allowed_values:
            raise FieldValueError(FieldCode.INVALID)
        return value

    return AfterValidator(validate_membership)


def _validate_slug(value: str) -> str:
    if not re.fullmatch(_SLUG_PATTERN, value):
        raise FieldValueError(FieldCode.INVALID_SLUG)
    return value


Slug = Annotated[
    str,
    AfterValidator(_validate_slug),
    WithJsonSchema({"type": "string", "pattern": _SLUG_PATTERN}),
]
Timezone = Annotated[
    str, Field(description="IANA name", max_length=64), _build_membership_validator(_TIMEZONES)
]
Currency = Annotated[
    str,
    Field(description="ISO 4217", pattern="^[A-Z]{3}$"),
    _build_membership_validator(list_currencies()),
]
Country = Annotated[
    str,
    Field(description="ISO 3166-1 alpha-2", pattern="^[A-Z]{2}$"),
    _build_membership_validator(_COUNTRIES),
]

DisplayName = Annotated[str, Field(min_length=1, max_length=100), SINGLE_LINE]
Intro = Annotated[str, Field(max_length=2000), MULTILINE, NONE_AS_BLANK]
OptionalParagraph = Annotated[
    Annotated[str, Field(max_length=500), MULTILINE] | None, BLANK_AS_NONE
]
OptionalIdentifier = Annotated[
    Annotated[str, Field(max_length=100), SINGLE_LINE] | None, BLANK_AS_NONE
]

NoticeMinutes = Annotated[int, Field(strict=True, ge=0, le=30 * 24 * 60)]
HorizonDays = Annotated[int, Field(strict=True, ge=1, le=365)]
CutoffHours = Annotated[int, Field(strict=True, ge=0, le=30 * 24)]
BufferMinutes = Annotated[int, Field(strict=True, ge=0, le=240)]
