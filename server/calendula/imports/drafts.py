"""Interpretation of a source record as a client. An unreadable field becomes a problem."""

import re
import unicodedata
from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from datetime import date
from functools import partial
from itertools import chain
from typing import Annotated, Any, TypeVar

from pydantic import Field, TypeAdapter, ValidationError

from calendula.clients.schemas import FirstName, LastName
from calendula.fields import MIN_YEAR, Email, Instant, Notes, Phone, ReminderLeadHours
from calendula.imports.birth_dates import DateOrder, parse_birth_date
from calendula.imports.contact_details import find_email_candidates, parse_phones
from calendula.imports.duplicates import ClientIdentity
from calendula.imports.full_names import split_full_name
from calendula.imports.records import (
    ImportField,
    ImportProblem,
    SourceRecord,
    UnreadableValueError,
)
from calendula.imports.schemas import ImportRowProblem

ValueT = TypeVar("ValueT")

PROBLEM_VALUE_LENGTH = 80
# What people and products write for "no value", such as Outlook's 0/0/00.
EMPTY_MARKER = re.compile(r"[\W0]+|#?n/?a|n\.?c\.?|null|none|nan", re.IGNORECASE)
PUNCTUATION_ONLY = re.compile(r"[\W_]+")
LINE_BREAK = re.compile(r"\r\n?")

NAME_ADAPTER = TypeAdapter[tuple[str, str]](tuple[FirstName, LastName])
EMAIL_ADAPTER = TypeAdapter[str](Email)
PHONES_ADAPTER = TypeAdapter[list[str]](Annotated[list[Phone], Field(min_length=1)])
NOTES_ADAPTER = TypeAdapter[str](Notes)
SETTING_ADAPTERS: dict[ImportField, TypeAdapter[Any]] = {
    ImportField.ARCHIVED: TypeAdapter(bool),
    ImportField.EMAILS_ENABLED: TypeAdapter(bool),
    ImportField.BOOKING_BLOCKED: TypeAdapter(bool),
    ImportField.REMINDERS_ENABLED: TypeAdapter(bool),
    ImportField.REMINDER_LEAD_H: TypeAdapter(ReminderLeadHours),
    ImportField.CONSENT_AT: TypeAdapter(Instant),
}


@dataclass(frozen=True, slots=True)
class ParsingContext:
    """With `is_own_export`, values that the API accepts are kept exactly as written."""

    country: str | None
    today: date
    date_order: DateOrder | None
    is_own_export: bool


@dataclass(frozen=True, slots=True)
class ClientDraft:
    """`identity.first_name` is empty when the record has no usable name."""

    row_number: int
    identity: ClientIdentity
    notes: str
    settings: dict[str, object]
    problems: list[ImportRowProblem]


def validate_value(adapter: TypeAdapter[ValueT], problem: ImportProblem, value: object) -> ValueT:
    try:
        return adapter.validate_python(value)
    except ValidationError as error:
        raise UnreadableValueError(problem) from error


@dataclass(slots=True)
class RecordParser:
    record: SourceRecord
    context: ParsingContext
    problems: list[ImportRowProblem] = field(default_factory=list)

    def report_problem(self, code: ImportProblem, text: str | None = None) -> None:
        self.problems.append(
            ImportRowProblem(code=code, value=text and text[:PROBLEM_VALUE_LENGTH])
        )

    def parse_all(self, texts: list[str], parse: Callable[[str], ValueT]) -> list[ValueT]:
        """Return the readable values of `texts`. Report the first fault if there is none."""
        values, faults = [], []
        for text in texts:
            try:
                values.append(parse(text))
            except UnreadableValueError as error:
                faults.append((error.problem, text))
        if faults and not values:
            self.report_problem(*faults[0])
        return values

    def parse_first(self, texts: list[str], parse: Callable[[str], ValueT]) -> ValueT | None:
        return next(iter(self.parse_all(texts, parse)), None)

    def keep_first(self, values: Iterable[str], problem: ImportProblem) -> str | None:
        """Return the first of `values`, and report each different one as `problem`."""
        distinct_values = list(dict.fromkeys(values))
        for value in distinct_values[1:]:
            self.report_problem(problem, value)
        return next(iter(distinct_values), None)

    def get_filled_values(self, import_field: ImportField) -> list[str]:
        texts = self.record.get_values(import_field)
        return [text for text in texts if not EMPTY_MARKER.fullmatch(text)]

    def join_name_parts(self, import_field: ImportField) -> str:
        name = " ".join(self.record.get_values(import_field))
        if self.context.is_own_export:
            return name
        if PUNCTUATION_ONLY.fullmatch(name):
            return ""
        return unicodedata.normalize("NFC", " ".join(name.split()))

    def find_name(self) -> tuple[str, str]:
        first_name = self.join_name_parts(ImportField.FIRST_NAME)
        last_name = self.join_name_parts(ImportField.LAST_NAME)
        if not (first_name or last_name):
            full_name = self.join_name_parts(ImportField.FULL_NAME)
            first_name, last_name = split_full_name(
                full_name or self.join_name_parts(ImportField.REVERSED_FULL_NAME),
                is_reversed=not full_name,
            )
        # A client with a single name has it as the first name.
        return (first_name, last_name) if first_name else (last_name, "")

    def parse_name(self) -> tuple[str, str]:
        name = self.find_name()
        if not any(name):
            self.report_problem(ImportProblem.MISSING_NAME)
            return name
        try:
            return NAME_ADAPTER.validate_python(name)
        except ValidationError:
            self.report_problem(ImportProblem.INVALID_NAME, " ".join(name))
            return "", ""

    def parse_email(self) -> str | None:
        texts = self.get_filled_values(ImportField.EMAIL)
        emails = self.parse_all(
            [candidate for text in texts for candidate in find_email_candidates(text)],
            partial(validate_value, EMAIL_ADAPTER, ImportProblem.INVALID_EMAIL),
        )
        return self.keep_first(emails, ImportProblem.EXTRA_EMAIL)

    def parse_phone_text(self, text: str) -> list[str]:
        is_stored_number = (
            self.context.is_own_export and text.startswith("+") and text[1:].isdigit()
        )
        phones = [text] if is_stored_number else parse_phones(text, self.context.country)
        return validate_value(PHONES_ADAPTER, ImportProblem.INVALID_PHONE, phones)

    def parse_phone(self) -> str | None:
        texts = self.get_filled_values(ImportField.PHONE)
        phones = chain.from_iterable(self.parse_all(texts, self.parse_phone_text))
        return self.keep_first(phones, ImportProblem.EXTRA_PHONE)

    def parse_birth_date_text(self, text: str) -> date:
        birth_date = parse_birth_date(text, self.context.date_order, self.context.today)
        if birth_date.year < MIN_YEAR or birth_date > self.context.today:
            raise UnreadableValueError(ImportProblem.INVALID_BIRTH_DATE)
        return birth_date

    def parse_notes(self) -> str:
        notes = "\n".join(self.record.get_values(ImportField.NOTES))
        if not self.context.is_own_export:
            notes = LINE_BREAK.sub("\n", notes)
        validate = partial(validate_value, NOTES_ADAPTER, ImportProblem.INVALID_NOTES)
        return self.parse_first([notes], validate) or ""

    def parse_settings(self) -> dict[str, object]:
        settings = {}
        for setting, adapter in SETTING_ADAPTERS.items():
            validate = partial(validate_value, adapter, ImportProblem.INVALID_SETTING)
            if (value := self.parse_first(self.record.get_values(setting), validate)) is not None:
                settings[setting.value] = value
        return settings

    def build_draft(self) -> ClientDraft:
        if self.record.is_malformed:
            self.report_problem(ImportProblem.MALFORMED_ROW)
        identity = ClientIdentity(
            *self.parse_name(),
            email=self.parse_email(),
            phone=self.parse_phone(),
            birth_date=self.parse_first(
                self.get_filled_values(ImportField.BIRTH_DATE), self.parse_birth_date_text
            ),
        )
        return ClientDraft(
            self.record.row_number,
            identity,
            self.parse_notes(),
            self.parse_settings(),
            self.problems,
        )
