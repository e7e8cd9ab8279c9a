from datetime import date
from enum import StrEnum

from pydantic import BaseModel, Field

from calendula.fields import ResponseSchema
from calendula.imports.birth_dates import DateOrder
from calendula.imports.records import MAX_COLUMN_COUNT, ImportField, ImportFormat, ImportProblem


class ImportOptions(BaseModel):
    dry_run: bool = False
    fields: list[ImportField] = Field(
        default=[],
        max_length=MAX_COLUMN_COUNT,
        description="The field of each CSV column, in order. Replaces the detected fields.",
    )
    date_order: DateOrder | None = Field(
        default=None, description="How to read 03/04/1990. Replaces the detected order."
    )


class ImportColumn(ResponseSchema):
    header: str = Field(description="Empty when the file has no recognised header row.")
    field: ImportField
    samples: list[str]


class ImportRowStatus(StrEnum):
    NEW = "new"
    DUPLICATE = "duplicate"
    SKIPPED = "skipped"


class ImportRowProblem(ResponseSchema):
    code: ImportProblem
    value: str | None = Field(description="The start of the text that could not be read.")


class ImportRow(ResponseSchema):
    row_number: int = Field(description="The spreadsheet row or the vCard's position, from 1.")
    status: ImportRowStatus
    first_name: str
    last_name: str
    email: str | None
    phone: str | None
    birth_date: date | None
    has_notes: bool
    problems: list[ImportRowProblem]


class ImportResult(ResponseSchema):
    """On a dry run, `created_count` is the number of clients that an import would create."""

    format: ImportFormat
    created_count: int
    duplicate_count: int
    skipped_count: int
    date_order: DateOrder | None = Field(description="Null when the file mixes both orders.")
    columns: list[ImportColumn] = Field(description="Empty for a vCard file.")
    rows: list[ImportRow]
