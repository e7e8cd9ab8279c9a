"""Birth dates as spreadsheets and address books write them."""

import re
from collections import Counter
from collections.abc import Iterable
from datetime import date, timedelta
from enum import StrEnum

from babel.dates import get_month_names

from calendula.clients.names import fold_text
from calendula.imports.records import ImportProblem, UnreadableValueError
from calendula.localization.language import Language

MONTH_FIRST_COUNTRIES = frozenset({"US", "AS", "FM", "GU", "MH", "MP", "PH", "PR", "PW", "VI"})
# The share of the unambiguous dates that settles a column's order despite a few typos.
DECISIVE_SHARE = 0.9
# Apple's address books store a birthday that has no year in 1604.
APPLE_OMITTED_YEAR = 1604
SPREADSHEET_EPOCH = date(1899, 12, 30)
MAX_TEXT_LENGTH = 60

MONTHS_BY_NAME = {
    fold_text(name): month
    for language in Language
    for month, name in get_month_names("wide", locale=language).items()
}

TIME_SUFFIX = re.compile(r"(?:t\d{4,6}|[t\s]\d{1,2}:\d\d).*")
SERIAL_NUMBER = re.compile(r"(\d{5})(?:[.,]0+)?")
YEAR_FIRST = re.compile(r"((?:1[6-9]|20)\d\d)(?:\W+(\d\d?)\W+(\d\d?)|([01]\d)(\d\d))")
YEAR_LAST = re.compile(r"(\d\d?)\W+(\d\d?)\W+(\d{4}|\d\d)")
WITHOUT_YEAR = re.compile(r"(?:--|0000-)\d\d-?\d\d|\d\d?\W\d\d?\.?")
NUMBER = re.compile(r"\d+")
WORD = re.compile(r"[a-z]{3,}")


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


def normalise_date_text(text: str) -> str:
    return TIME_SUFFIX.sub("", fold_text(text[:MAX_TEXT_LENGTH])).strip()


def infer_order(first_number: int, second_number: int) -> DateOrder | None:
    """Return the only order in which the two numbers can be a day and a month."""
    if first_number > 12 >= second_number:
        return DateOrder.DAY_FIRST
    if second_number > 12 >= first_number:
        return DateOrder.MONTH_FIRST
    return None


def detect_date_order(texts: Iterable[str], country: str | None) -> DateOrder | None:
    """Return the order that `texts` prove, else that of `country`; None if they conflict."""
    matches = (YEAR_LAST.fullmatch(normalise_date_text(text)) for text in texts)
    orders = (infer_order(int(match[1]), int(match[2])) for match in matches if match)
    order_counts = Counter(order for order in orders if order)
    if not order_counts:
        return DateOrder.MONTH_FIRST if country in MONTH_FIRST_COUNTRIES else DateOrder.DAY_FIRST
    [(order, count)] = order_counts.most_common(1)
    return order if count >= DECISIVE_SHARE * order_counts.total() else None


def build_date(year_text: str, month: int, day: int, today: date) -> date:
    year = int(year_text)
    if year == APPLE_OMITTED_YEAR:
        raise UnreadableValueError(ImportProblem.BIRTH_DATE_WITHOUT_YEAR)
    if len(year_text) == 2:
        is_past = (2000 + year, month, day) <= (today.year, today.month, today.day)
        year += 2000 if is_past else 1900
    try:
        return date(year, month, day)
    except ValueError as error:
        raise UnreadableValueError(ImportProblem.INVALID_BIRTH_DATE) from error


def parse_year_last_date(match: re.Match[str], column_order: DateOrder | None, today: date) -> date:
    first_number, second_number = int(match[1]), int(match[2])
    order = infer_order(first_number, second_number) or column_order
    if order is None and first_number != second_number:
        raise UnreadableValueError(ImportProblem.AMBIGUOUS_BIRTH_DATE)
    if order is DateOrder.MONTH_FIRST:
        return build_date(match[3], first_number, second_number, today)
    return build_date(match[3], second_number, first_number, today)


def parse_named_month_date(text: str, today: date) -> date:
    """Parse "25 mars 1984", "March 25th, 1984" or "25-Mar-84"."""
    words = WORD.findall(text)
    # A weekday can precede the month, and "mar" is also a Tuesday, so the last word decides.
    months = {
        month for name, month in MONTHS_BY_NAME.items() if words and name.startswith(words[-1])
    }
    numbers = sorted(NUMBER.findall(text), key=len)
    if len(months) != 1 or not numbers or len(numbers[0]) > 2:
        raise UnreadableValueError(ImportProblem.INVALID_BIRTH_DATE)
    if len(numbers) == 1:
        raise UnreadableValueError(ImportProblem.BIRTH_DATE_WITHOUT_YEAR)
    if len(numbers) > 2 or len(numbers[1]) not in (2, 4):
        raise UnreadableValueError(ImportProblem.INVALID_BIRTH_DATE)
    return build_date(numbers[1], months.pop(), int(numbers[0]), today)


def parse_birth_date(text: str, column_order: DateOrder | None, today: date) -> date:
    """Return the date that `text` spells, or raise `UnreadableValueError`."""
    text = normalise_date_text(text)
    if WITHOUT_YEAR.fullmatch(text):
        raise UnreadableValueError(ImportProblem.BIRTH_DATE_WITHOUT_YEAR)
    if match := SERIAL_NUMBER.fullmatch(text):
        return SPREADSHEET_EPOCH + timedelta(days=int(match[1]))
    if match := YEAR_FIRST.fullmatch(text):
        return build_date(match[1], int(match[2] or match[4]), int(match[3] or match[5]), today)
    if match := YEAR_LAST.fullmatch(text):
        return parse_year_last_date(match, column_order, today)
    return parse_named_month_date(text, today)
