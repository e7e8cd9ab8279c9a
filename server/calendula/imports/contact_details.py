"""Email addresses and phone numbers inside a cell that may hold several, or a remark."""

import re

import phonenumbers

MAX_TEXT_LENGTH = 1000
# Zero-width and direction marks, which come along when an address is copied from a page or a phone.
INVISIBLE_CHARACTER = re.compile(r"[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
EMAIL_SEPARATOR = re.compile(r":::|[\s,;|/]")
ENCLOSED_EMAIL = re.compile(r"<([^<>]+)>|mailto:(\S+)", re.IGNORECASE)
TRAILING_REMARK = re.compile(r"\s*\([^()]*\)$")

SPREADSHEET_DECIMALS = re.compile(r"(\d+)[.,]0+")
SCIENTIFIC_NOTATION = re.compile(r"\d[.,]?\d*E\+?\d+", re.IGNORECASE)
PHONE_DIGITS = re.compile(r"\+?[\d(](?:[\d().+/\u2010-\u2015-]|[^\S\r\n])*")
PHONE_SEPARATOR = re.compile(r"\s*/\s*|\s-\s|\s+(?=\+)|(?<=\d{9})\s+")
MIN_INTERNATIONAL_DIGIT_COUNT = 11
# Two numbers with only a space between them are longer than any single one.
MIN_PAIR_LENGTH = 18


def find_email_candidates(text: str) -> list[str]:
    """Return the parts of `text` that are meant as email addresses."""
    text = INVISIBLE_CHARACTER.sub("", text[:MAX_TEXT_LENGTH])
    if enclosed_matches := ENCLOSED_EMAIL.findall(text):
        return [bracketed or linked for bracketed, linked in enclosed_matches]
    if text.count("@") > 1:
        return EMAIL_SEPARATOR.split(text)
    # One address is never split: the tail of "jean,dupont@..." belongs to somebody else.
    return [TRAILING_REMARK.sub("", text).strip(" ,;.")]


def parse_number(text: str, country: str | None) -> phonenumbers.PhoneNumber | None:
    try:
        number = phonenumbers.parse(text, country)
    except phonenumbers.NumberParseException:
        return None
    length_check = phonenumbers.is_possible_number_with_reason(number)
    return number if length_check == phonenumbers.ValidationResult.IS_POSSIBLE else None


def parse_assigned_number(text: str, country: str | None) -> phonenumbers.PhoneNumber | None:
    number = parse_number(text, country)
    return number if number and phonenumbers.is_valid_number(number) else None


def parse_numeric_cell(digits: str, country: str | None) -> phonenumbers.PhoneNumber | None:
    """Parse a number whose leading zero or plus sign a spreadsheet may have removed."""
    number = parse_assigned_number(digits, country) or parse_assigned_number(f"0{digits}", country)
    if number is None and len(digits) >= MIN_INTERNATIONAL_DIGIT_COUNT:
        number = parse_assigned_number(f"+{digits}", country)
    return number or parse_number(digits, country)


def parse_digit_run(digits: str, country: str | None) -> list[phonenumbers.PhoneNumber]:
    """Return the numbers of `digits`, which may be one number or several."""
    # A slash separates two numbers, or an area code from the rest, so the whole comes first.
    readings = [[digits], PHONE_SEPARATOR.split(digits)]
    groups = digits.split()
    if len(groups) % 2 == 0 and len("".join(groups)) >= MIN_PAIR_LENGTH:
        middle_index = len(groups) // 2
        readings.append([" ".join(groups[:middle_index]), " ".join(groups[middle_index:])])
    for parts in readings:
        if numbers := [number for part in parts if (number := parse_number(part, country))]:
            return numbers
    return []


def find_numbers(text: str, country: str | None) -> list[phonenumbers.PhoneNumber]:
    if SCIENTIFIC_NOTATION.fullmatch(text):
        return []
    if match := SPREADSHEET_DECIMALS.fullmatch(text):
        text = match[1]
    if text.isdecimal() and not text.startswith("0"):
        number = parse_numeric_cell(text, country)
        return [number] if number else []
    return [
        number
        for digits in PHONE_DIGITS.findall(text)
        for number in parse_digit_run(digits, country)
    ]


def parse_phones(text: str, country: str | None) -> list[str]:
    """Return the phone numbers of `text` in E.164 form. National numbers use `country`."""
    return [
        phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
        for number in find_numbers(text[:MAX_TEXT_LENGTH], country)
    ]
