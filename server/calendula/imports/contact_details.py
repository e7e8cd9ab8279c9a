"""Email addresses and phone numbers inside a cell that may hold several, or a remark."""

import re

import phonenumbers

MAX_TEXT_LENGTH = 1000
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
    text = text[:MAX_TEXT_LENGTH]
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


def split_digit_run(digits: str) -> list[str]:
    """Return the readings of `digits`, which may be one number or several."""
    # A slash separates two numbers, or an area code from the rest, so the whole comes first.
    candidates = [digits, *PHONE_SEPARATOR.split(digits)]
    groups = digits.split()
    if len(groups) % 2 == 0 and len("".join(groups)) >= MIN_PAIR_LENGTH:
        candidates.append(" ".join(groups[: len(groups) // 2]))
    return candidates


def find_first_number(text: str, country: str | None) -> phonenumbers.PhoneNumber | None:
    if SCIENTIFIC_NOTATION.fullmatch(text):
        return None
    if match := SPREADSHEET_DECIMALS.fullmatch(text):
        text = match[1]
    if text.isdecimal() and not text.startswith("0"):
        return parse_numeric_cell(text, country)
    for digits in PHONE_DIGITS.findall(text):
        for candidate in split_digit_run(digits):
            if number := parse_number(candidate, country):
                return number
    return None


def parse_phone(text: str, country: str | None) -> str | None:
    """Return the first phone number of `text` in E.164 form. National numbers use `country`."""
    number = find_first_number(text[:MAX_TEXT_LENGTH], country)
    if number is None:
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
