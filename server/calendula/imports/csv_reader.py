"""Reader of client lists saved as CSV."""

import io
import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import islice

from calendula.errors import ErrorCode
from calendula.exports.csv_writer import unescape_formula
from calendula.exports.tables import CLIENT_HEADERS
from calendula.imports.csv_rows import MAX_MALFORMED_ROW_COUNT, CsvRow, has_content, split_rows
from calendula.imports.errors import TooManyRowsError, UnreadableFileError
from calendula.imports.header_vocabulary import MOBILE_TERMS, PHONE_LABEL_TERMS
from calendula.imports.headers import detect_fields, reduce_header, score_header
from calendula.imports.records import (
    MAX_COLUMN_COUNT,
    MAX_ROW_COUNT,
    ImportField,
    ImportFormat,
    SourceColumn,
    SourceFile,
    SourceRecord,
)

DELIMITERS = (",", ";", "\t", "|")
# Under a wrong delimiter every row can be malformed, which must not refuse the file.
LAYOUT_ROW_COUNT = MAX_MALFORMED_ROW_COUNT
SAMPLED_ROW_COUNT = 200
SAMPLE_COUNT = 3
SAMPLE_LENGTH = 80
FAX_LABEL = re.compile(r"fax|télécopie|pager", re.IGNORECASE)
# Some products write ="0612345678" so that Excel keeps the leading zero.
TEXT_FORMULA = re.compile(r'="([^"]*)"')


@dataclass(frozen=True, slots=True)
class CsvLayout:
    delimiter: str
    header_row: CsvRow | None
    # Recognised headers, then rows as wide as the first, then that width.
    rank: tuple[int, int, int]


@dataclass(frozen=True, slots=True)
class MappedColumn:
    index: int
    field: ImportField
    label_index: int | None


def evaluate_delimiter(lines: Sequence[str], delimiter: str) -> CsvLayout:
    rows = list(filter(has_content, islice(split_rows(lines, delimiter), LAYOUT_ROW_COUNT)))
    scores = [score_header(row.cells[:MAX_COLUMN_COUNT]) for row in rows]
    best_score = max(scores, default=0)
    if best_score:
        rows = rows[scores.index(best_score) :]
    widths = [len(row.cells) for row in rows] or [0]
    is_table = best_score > 0 or widths[0] > 1
    return CsvLayout(
        delimiter=delimiter,
        header_row=rows[0] if best_score else None,
        rank=(best_score, widths.count(widths[0]) if is_table else 0, widths[0]),
    )


def detect_layout(lines: Sequence[str]) -> CsvLayout:
    """Find the delimiter and the header row, which titles and empty rows may precede."""
    layouts = [evaluate_delimiter(lines, delimiter) for delimiter in DELIMITERS]
    return max(layouts, key=lambda layout: layout.rank)


def get_cell(row: CsvRow, index: int) -> str:
    if index >= len(row.cells):
        return ""
    cell = row.cells[index]
    return match[1] if (match := TEXT_FORMULA.fullmatch(cell)) else unescape_formula(cell)


def count_filled_columns(row: CsvRow) -> int:
    """Return the width of `row` without its trailing empty cells."""
    column_count = len(row.cells)
    while not row.cells[column_count - 1].strip():
        column_count -= 1
    return column_count


def map_columns(headers: Sequence[str], fields: Sequence[ImportField]) -> list[MappedColumn]:
    """Return the columns that feed a field, with mobile phones before the others."""
    terms = [reduce_header(header) for header in headers]
    label_indexes = {
        index + 1: index for index, term in enumerate(terms) if term in PHONE_LABEL_TERMS
    }
    columns = [
        MappedColumn(index, field, label_indexes.get(index) if field is ImportField.PHONE else None)
        for index, field in enumerate(fields)
        if field is not ImportField.IGNORED
    ]
    return sorted(columns, key=lambda column: terms[column.index] not in MOBILE_TERMS)


def build_record(
    row: CsvRow, columns: Sequence[MappedColumn], header: CsvRow | None
) -> SourceRecord:
    # A cell beyond the header means that an unquoted delimiter may have shifted the others.
    is_too_wide = header is not None and count_filled_columns(row) > len(header.cells)
    record = SourceRecord(row.number, is_malformed=row.is_malformed or is_too_wide)
    for column in columns:
        if column.label_index is None or not FAX_LABEL.search(get_cell(row, column.label_index)):
            record.add_value(column.field, get_cell(row, column.index))
    return record


def collect_samples(rows: Sequence[CsvRow], index: int) -> list[str]:
    texts = (get_cell(row, index).strip()[:SAMPLE_LENGTH] for row in rows[:SAMPLED_ROW_COUNT])
    return list(islice(filter(None, texts), SAMPLE_COUNT))


def read_data_rows(lines: Sequence[str], layout: CsvLayout) -> list[CsvRow]:
    rows: Iterable[CsvRow] = filter(has_content, split_rows(lines, layout.delimiter))
    if header := layout.header_row:
        # Lists that were pasted together repeat their header.
        rows = (row for row in rows if row.number > header.number and row.cells != header.cells)
    data_rows = list(islice(rows, MAX_ROW_COUNT + 1))
    if len(data_rows) > MAX_ROW_COUNT:
        raise TooManyRowsError
    return data_rows


def build_headers(header_row: CsvRow | None, rows: Sequence[CsvRow]) -> list[str]:
    """Return one header for each column that has content, empty where the file gives none."""
    all_rows = [header_row, *rows] if header_row else rows
    column_count = max(map(count_filled_columns, all_rows), default=0)
    if column_count > MAX_COLUMN_COUNT:
        raise UnreadableFileError(
            ErrorCode.IMPORT_UNSUPPORTED_FILE, f"The file has more than {MAX_COLUMN_COUNT} columns."
        )
    return [
        get_cell(header_row, index).strip()[:SAMPLE_LENGTH] if header_row else ""
        for index in range(column_count)
    ]


def read_csv(text: str, field_overrides: Sequence[ImportField]) -> SourceFile:
    """Read `text`. `field_overrides[i]`, where given, replaces the field detected for column i."""
    lines = io.StringIO(text, newline="").readlines()
    # Files that were joined end to end repeat their byte order mark before the header.
    if lines:
        marked_header = f"\ufeff{lines[0]}"
        lines = [lines[0] if line == marked_header else line for line in lines]
    layout = detect_layout(lines)
    rows = read_data_rows(lines, layout)
    headers = build_headers(layout.header_row, rows)
    fields = [*field_overrides[: len(headers)], *detect_fields(headers)[len(field_overrides) :]]
    mapped_columns = map_columns(headers, fields)
    return SourceFile(
        format=ImportFormat.CSV,
        columns=[
            SourceColumn(header, field, collect_samples(rows, index))
            for index, (header, field) in enumerate(zip(headers, fields, strict=True))
        ],
        records=[build_record(row, mapped_columns, layout.header_row) for row in rows],
        is_own_export=tuple(headers) == CLIENT_HEADERS,
    )
