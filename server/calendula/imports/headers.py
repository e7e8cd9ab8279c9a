"""Recognition of the client field that each CSV header names."""

import re
from collections.abc import Sequence

from calendula.clients.names import fold_text
from calendula.imports.header_vocabulary import (
    CONTACT_QUALIFIER_WORDS,
    FALLBACK_BIRTH_DATE_TERM,
    FIELD_TERMS,
    FILLER_WORDS,
    GENERIC_NAME_TERMS,
    MIDDLE_NAME_TERMS,
    PERSON_WORDS,
)
from calendula.imports.records import NAME_FIELDS, ImportField

MAX_HEADER_LENGTH = 100
FIELDS_BY_TERM = {term: field for field, terms in FIELD_TERMS.items() for term in terms}
CONTACT_TERMS = FIELD_TERMS[ImportField.EMAIL] | FIELD_TERMS[ImportField.PHONE]
WORD = re.compile(r"[^\W\d_]+")
CAMEL_CASE_BOUNDARY = re.compile(r"(?<=[a-z])(?=[A-Z][a-z])")
CONTACT_DETAIL = re.compile(r"\w@\w|\d\W?\d\W?\d\W?\d\W?\d\W?\d")


def reduce_header(header: str) -> str:
    """Return the vocabulary term of `header`: "Phone 1 - Value" gives "phone"."""
    spaced_header = CAMEL_CASE_BOUNDARY.sub(" ", header[:MAX_HEADER_LENGTH])
    all_words = WORD.findall(fold_text(spaced_header.replace("º", "")))
    words = [word for word in all_words if word not in FILLER_WORDS]
    contact_term = " ".join(word for word in words if word not in CONTACT_QUALIFIER_WORDS)
    return contact_term if contact_term in CONTACT_TERMS else " ".join(words)


def resolve_generic_name(fields: Sequence[ImportField]) -> ImportField:
    has_first_name = ImportField.FIRST_NAME in fields
    has_last_name = ImportField.LAST_NAME in fields
    if has_first_name == has_last_name:
        return ImportField.FULL_NAME
    return ImportField.LAST_NAME if has_first_name else ImportField.FIRST_NAME


def detect_fields(headers: Sequence[str]) -> list[ImportField]:
    """Return the field of each header, `IGNORED` where it is not recognised."""
    terms = [reduce_header(header) for header in headers]
    explicit_fields = [FIELDS_BY_TERM.get(term, ImportField.IGNORED) for term in terms]
    fields = list(explicit_fields)
    for index, term in enumerate(terms):
        if term in GENERIC_NAME_TERMS:
            fields[index] = resolve_generic_name(explicit_fields)
        elif term in MIDDLE_NAME_TERMS:
            fields[index] = ImportField.FIRST_NAME
        elif term == FALLBACK_BIRTH_DATE_TERM and ImportField.BIRTH_DATE not in explicit_fields:
            fields[index] = ImportField.BIRTH_DATE
    if NAME_FIELDS.isdisjoint(fields):
        for index, header in enumerate(headers):
            if fold_text(header.strip()) in PERSON_WORDS:
                fields[index] = ImportField.FULL_NAME
    return fields


def score_header(cells: Sequence[str]) -> int:
    """Return how many distinct fields `cells` name, or 0 if they hold a client's details."""
    if any(CONTACT_DETAIL.search(cell) for cell in cells):
        return 0
    return len(set(detect_fields(cells)) - {ImportField.IGNORED})
