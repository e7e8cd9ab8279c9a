"""CSV files that spreadsheets open correctly."""

import csv
import io
import re
from codecs import BOM_UTF8
from collections.abc import Iterable, Sequence
from decimal import Decimal
from itertools import chain

from babel import Locale, numbers

Cell = str | int | Decimal | None

# These separate lists with a semicolon although their decimal symbol can be a point.
SEMICOLON_COUNTRIES = frozenset({"CH", "LI"})

# Leading apostrophes are matched too, so that escaping is reversible for every text.
FORMULA_PREFIX = re.compile(r"'*[=+\-@\t\r]")


def escape_formula(text: str) -> str:
    """Prefix an apostrophe to `text` if a spreadsheet would evaluate it."""
    return f"'{text}" if FORMULA_PREFIX.match(text) else text


def unescape_formula(text: str) -> str:
    """Reverse `escape_formula`."""
    return text[1:] if text.startswith("'") and FORMULA_PREFIX.match(text) else text


def format_cell(cell: Cell, decimal_symbol: str) -> str:
    if cell is None:
        return ""
    if isinstance(cell, str):
        return escape_formula(cell)
    return str(cell).replace(".", decimal_symbol)


def select_delimiter(locale: Locale) -> str:
    """Return the list separator that spreadsheets use in `locale`."""
    has_decimal_comma = numbers.get_decimal_symbol(locale) == ","
    return ";" if has_decimal_comma or locale.territory in SEMICOLON_COUNTRIES else ","


def encode_rows(rows: Iterable[Sequence[Cell]], locale: Locale) -> bytes:
    """Serialise rows with the decimal symbol and the delimiter that `locale` implies."""
    decimal_symbol = numbers.get_decimal_symbol(locale)
    output = io.StringIO()
    # A spreadsheet that expects the other delimiter would split an unquoted cell, and could
    # evaluate the part after the split as a formula.
    writer = csv.writer(output, delimiter=select_delimiter(locale), quoting=csv.QUOTE_ALL)
    writer.writerows([format_cell(cell, decimal_symbol) for cell in row] for row in rows)
    return output.getvalue().encode()


def write_csv(headers: Sequence[str], rows: Iterable[Sequence[Cell]], locale: Locale) -> bytes:
    # Excel reads a file without a byte order mark in the system's legacy code page.
    return BOM_UTF8 + encode_rows(chain([headers], rows), locale)
