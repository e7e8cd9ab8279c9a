"""What the CSV and vCard readers extract from a file, before any value is interpreted."""

from dataclasses import dataclass, field
from enum import StrEnum

MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 500


class ImportFormat(StrEnum):
    CSV = "csv"
    VCARD = "vcard"


class ImportField(StrEnum):
    """The client field that a column feeds."""

    IGNORED = "ignored"
    FIRST_NAME = "first_name"
    LAST_NAME = "last_name"
    FULL_NAME = "full_name"
    REVERSED_FULL_NAME = "reversed_full_name"
    EMAIL = "email"
    PHONE = "phone"
    BIRTH_DATE = "birth_date"
    NOTES = "notes"
    ARCHIVED = "archived"
    EMAILS_ENABLED = "emails_enabled"
    BOOKING_BLOCKED = "booking_blocked"
    REMINDERS_ENABLED = "reminders_enabled"
    REMINDER_LEAD_H = "reminder_lead_h"
    CONSENT_AT = "consent_at"


NAME_FIELDS = frozenset(
    {
        ImportField.FIRST_NAME,
        ImportField.LAST_NAME,
        ImportField.FULL_NAME,
        ImportField.REVERSED_FULL_NAME,
    }
)


class ImportProblem(StrEnum):
    """A fault of one row. The row is skipped for a name problem, and otherwise imported."""

    MISSING_NAME = "missing_name"
    INVALID_NAME = "invalid_name"
    INVALID_EMAIL = "invalid_email"
    INVALID_PHONE = "invalid_phone"
    EXTRA_EMAIL = "extra_email"
    EXTRA_PHONE = "extra_phone"
    INVALID_BIRTH_DATE = "invalid_birth_date"
    AMBIGUOUS_BIRTH_DATE = "ambiguous_birth_date"
    BIRTH_DATE_WITHOUT_YEAR = "birth_date_without_year"
    INVALID_NOTES = "invalid_notes"
    INVALID_SETTING = "invalid_setting"
    MALFORMED_ROW = "malformed_row"


class UnreadableValueError(ValueError):
    def __init__(self, problem: ImportProblem) -> None:
        super().__init__(problem.value)
        self.problem = problem


@dataclass(slots=True)
class SourceRecord:
    """One CSV row or vCard. Each field has its non-empty texts, the preferred one first."""

    row_number: int
    values: dict[ImportField, list[str]] = field(default_factory=dict)
    is_malformed: bool = False

    def add_value(self, import_field: ImportField, text: str) -> None:
        if stripped_text := text.strip():
            self.values.setdefault(import_field, []).append(stripped_text)

    def get_values(self, import_field: ImportField) -> list[str]:
        return self.values.get(import_field, [])


@dataclass(frozen=True, slots=True)
class SourceColumn:
    header: str
    field: ImportField
    samples: list[str]


@dataclass(frozen=True, slots=True)
class SourceFile:
    format: ImportFormat
    columns: list[SourceColumn]
    records: list[SourceRecord]
    is_own_export: bool = False
