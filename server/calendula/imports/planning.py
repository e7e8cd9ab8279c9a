"""What an import would do with a file. It is CPU-bound and does no I/O."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date

from calendula.imports.birth_dates import DateOrder, detect_date_order
from calendula.imports.drafts import ClientDraft, ParsingContext, RecordParser
from calendula.imports.duplicates import ClientIdentity, DuplicateIndex
from calendula.imports.files import read_source_file
from calendula.imports.records import ImportField, SourceFile
from calendula.imports.schemas import (
    ImportColumn,
    ImportOptions,
    ImportResult,
    ImportRow,
    ImportRowStatus,
)


@dataclass(frozen=True, slots=True)
class ImportPlan:
    new_clients: list[ClientDraft]
    result: ImportResult


def classify_drafts(
    drafts: Sequence[ClientDraft], stored_clients: Iterable[ClientIdentity], *, is_own_export: bool
) -> list[ImportRowStatus]:
    known_clients = DuplicateIndex()
    for client in stored_clients:
        known_clients.add_client(client)
    statuses = []
    for draft in drafts:
        if not draft.identity.first_name:
            statuses.append(ImportRowStatus.SKIPPED)
        elif known_clients.has_duplicate(draft.identity):
            statuses.append(ImportRowStatus.DUPLICATE)
        else:
            statuses.append(ImportRowStatus.NEW)
            # The rows of our own export are distinct clients, even if only their notes differ.
            if not is_own_export:
                known_clients.add_client(draft.identity)
    return statuses


def build_row(draft: ClientDraft, status: ImportRowStatus) -> ImportRow:
    return ImportRow(
        row_number=draft.row_number,
        status=status,
        first_name=draft.identity.first_name,
        last_name=draft.identity.last_name,
        email=draft.identity.email,
        phone=draft.identity.phone,
        birth_date=draft.identity.birth_date,
        has_notes=bool(draft.notes),
        problems=draft.problems,
    )


def detect_file_date_order(source: SourceFile, country: str | None) -> DateOrder | None:
    texts = (text for item in source.records for text in item.get_values(ImportField.BIRTH_DATE))
    return detect_date_order(texts, country)


def plan_import(
    content: bytes,
    options: ImportOptions,
    stored_clients: Iterable[ClientIdentity],
    *,
    country: str | None,
    today: date,
) -> ImportPlan:
    source = read_source_file(content, options.fields)
    date_order = options.date_order or detect_file_date_order(source, country)
    context = ParsingContext(country, today, date_order, source.is_own_export)
    drafts = [RecordParser(record, context).build_draft() for record in source.records]
    statuses = classify_drafts(drafts, stored_clients, is_own_export=source.is_own_export)
    classified_drafts = list(zip(drafts, statuses, strict=True))
    return ImportPlan(
        new_clients=[draft for draft, status in classified_drafts if status is ImportRowStatus.NEW],
        result=ImportResult(
            format=source.format,
            created_count=statuses.count(ImportRowStatus.NEW),
            duplicate_count=statuses.count(ImportRowStatus.DUPLICATE),
            skipped_count=statuses.count(ImportRowStatus.SKIPPED),
            date_order=date_order,
            columns=[ImportColumn.model_validate(column) for column in source.columns],
            rows=[build_row(draft, status) for draft, status in classified_drafts],
        ),
    )
