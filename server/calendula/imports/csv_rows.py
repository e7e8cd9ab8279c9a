"""Splitting of CSV text into rows of cells."""

import csv
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from calendula.errors import ErrorCode
from calendula.imports.errors import UnreadableFileError

# Each recovery can rescan the rest of the file, so their number is bounded.
MAX_MALFORMED_ROW_COUNT = 50


@dataclass(frozen=True, slots=True)
class CsvRow:
    """`number` counts from 1 and includes empty rows, as a spreadsheet does."""

    number: int
    cells: list[str]
    is_malformed: bool = False


def split_rows(lines: Sequence[str], delimiter: str) -> Iterator[CsvRow]:
    """Yield every row of `lines`. A row with unbalanced quotes ends at its own line break."""
    row_number = 0
    next_line_index = 0
    for _ in range(MAX_MALFORMED_ROW_COUNT + 1):
        start_index = next_line_index
        reader = csv.reader(
            lines[start_index:], delimiter=delimiter, skipinitialspace=True, strict=True
        )
        try:
            for cells in reader:
                row_number += 1
                next_line_index = start_index + reader.line_num
                yield CsvRow(row_number, cells)
        except csv.Error:
            cells = [cell.strip('" \r\n') for cell in lines[next_line_index].split(delimiter)]
            row_number += 1
            next_line_index += 1
            yield CsvRow(row_number, cells, is_malformed=True)
        else:
            return
    raise UnreadableFileError(
        ErrorCode.IMPORT_UNSUPPORTED_FILE,
        f"More than {MAX_MALFORMED_ROW_COUNT} rows have unbalanced quotes.",
    )


def has_content(row: CsvRow) -> bool:
    return bool("".join(row.cells).strip())
