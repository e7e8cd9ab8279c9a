"""Reader of vCard 2.1, 3.0 and 4.0 address books.

Cards are read one property at a time, because `vobject.readComponents` abandons the whole file at
the first fault, such as a truncated photo.
"""

import io
import re

from vobject.base import ContentLine, ParseError, getLogicalLines, textLineToContentLine
from vobject.icalendar import stringToTextValues
from vobject.vcard import splitFields, toList

from calendula.imports.errors import TooManyRowsError
from calendula.imports.records import (
    MAX_ROW_COUNT,
    ImportField,
    ImportFormat,
    SourceFile,
    SourceRecord,
)

# Not anchored to the start of a line: concatenated files can lack the final line break.
CARD_START = re.compile(r"BEGIN:VCARD *[\r\n]", re.IGNORECASE)
# Quoted-printable allows padding after the "=" that continues a line, but vobject does not.
PADDED_SOFT_BREAK = re.compile(r"=[ \t]+\n")
USED_PROPERTY = re.compile(r"(?:[\w-]+\.)?(?:N|FN|EMAIL|TEL|BDAY|NOTE)[;:]", re.IGNORECASE)
GROUP_KIND = re.compile(r"^(?:X-ADDRESSBOOKSERVER-)?KIND:group", re.IGNORECASE | re.MULTILINE)
FIELDS_BY_PROPERTY = {
    "FN": ImportField.FULL_NAME,
    "EMAIL": ImportField.EMAIL,
    "TEL": ImportField.PHONE,
    "BDAY": ImportField.BIRTH_DATE,
    "NOTE": ImportField.NOTES,
}


def get_types(line: ContentLine) -> set[str]:
    """Return the types of `line`, from TEL;CELL, TEL;TYPE=CELL or TEL;TYPE="cell,voice"."""
    values = [*line.singletonparams, *line.params.get("TYPE", [])]
    return {name.strip().upper() for value in values for name in value.split(",")}


def rank_line(line: ContentLine) -> tuple[bool, bool]:
    """Sort mobile phones first, then the values that the card marks as preferred."""
    types = get_types(line)
    is_preferred = "PREF" in types or line.params.get("PREF") == ["1"]
    return "CELL" not in types, not is_preferred


def add_structured_name(record: SourceRecord, value: str) -> None:
    name_fields = (ImportField.LAST_NAME, ImportField.FIRST_NAME, ImportField.FIRST_NAME)
    for field, component in zip(name_fields, splitFields(value), strict=False):
        record.add_value(field, " ".join(toList(component)))


def read_card(card_text: str, card_number: int) -> SourceRecord:
    record = SourceRecord(card_number)
    lines = []
    card_text = PADDED_SOFT_BREAK.sub("=\n", card_text)
    for text, _ in getLogicalLines(io.StringIO(card_text), allowQP=True):
        if USED_PROPERTY.match(text):
            try:
                lines.append(textLineToContentLine(text))
            except (ParseError, LookupError, ValueError):
                # The last two come from an unknown or wrong CHARSET parameter.
                record.is_malformed = True
    for line in sorted(lines, key=rank_line):
        if line.name == "N":
            add_structured_name(record, line.value)
        elif get_types(line).isdisjoint({"FAX", "PAGER"}):
            [text] = stringToTextValues(line.value, listSeparator="")
            record.add_value(FIELDS_BY_PROPERTY[line.name], text)
    return record


def read_vcards(text: str) -> SourceFile:
    """Read the cards of people, leaving out those that describe a contact group."""
    _, *card_texts = CARD_START.split(io.StringIO(text, newline=None).read())
    if len(card_texts) > MAX_ROW_COUNT:
        raise TooManyRowsError
    records = [
        read_card(card_text, card_number)
        for card_number, card_text in enumerate(card_texts, start=1)
        if not GROUP_KIND.search(card_text)
    ]
    return SourceFile(format=ImportFormat.VCARD, columns=[], records=records)
