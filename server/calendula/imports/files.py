"""Recognition of an uploaded file's format."""

import re
from collections.abc import Sequence

from charset_normalizer import from_bytes

from calendula.errors import ErrorCode
from calendula.imports.csv_reader import read_csv
from calendula.imports.errors import UnreadableFileError
from calendula.imports.records import ImportField, SourceFile
from calendula.imports.vcard_reader import read_vcards

# The ZIP container of .xlsx, .ods and .numbers, and the OLE container of .xls.
SPREADSHEET_SIGNATURE = re.compile(rb"PK\x03\x04|\xd0\xcf\x11\xe0")
# JPEG, PNG, GIF, WebP and HEIC.
IMAGE_SIGNATURE = re.compile(
    rb"\xff\xd8\xff|\x89PNG|GIF8[79]a|RIFF.{4}WEBP|.{4}ftyp(?:hei|mif|avif)", re.DOTALL
)
# PDF, RTF, JSON, HTML, XML and iCalendar, or binary data.
OTHER_FORMAT = re.compile(
    r"\s*(?:%PDF|\{|\[\s*\{|<[?!a-z]|BEGIN:VCALENDAR)|(?:[^\x00]{0,200}\x00){3}"
)
VCARD_SIGNATURE = re.compile(r"\s*BEGIN:VCARD", re.IGNORECASE)


def decode_text(content: bytes) -> str | None:
    # Scoring one character leaves the choice to which encoding decodes the whole file. Scoring
    # more rejects lists of names, or reads UTF-8 with mixed scripts as cp1252.
    match = from_bytes(
        content,
        cp_isolation=["utf_8", "utf_16", "cp1252"],
        steps=1,
        chunk_size=1,
        preemptive_behaviour=False,
    ).best()
    return None if match is None else str(match)


def read_source_file(content: bytes, field_overrides: Sequence[ImportField] = ()) -> SourceFile:
    """Read `content` as vCard or CSV, or raise an error whose code names what it is instead."""
    if SPREADSHEET_SIGNATURE.match(content):
        raise UnreadableFileError(
            ErrorCode.IMPORT_SPREADSHEET_FILE,
            "The file is a workbook (.xlsx, .xls, .ods) or a ZIP archive. Save the list as CSV.",
        )
    if IMAGE_SIGNATURE.match(content):
        raise UnreadableFileError(
            ErrorCode.IMPORT_IMAGE_FILE, "The file is an image. Send a CSV or vCard file."
        )
    text = decode_text(content)
    if text is None or OTHER_FORMAT.match(text):
        raise UnreadableFileError(
            ErrorCode.IMPORT_UNSUPPORTED_FILE,
            "The file is neither CSV nor vCard in UTF-8, UTF-16 with a BOM or Windows-1252.",
        )
    source = read_vcards(text) if VCARD_SIGNATURE.match(text) else read_csv(text, field_overrides)
    if not source.records:
        raise UnreadableFileError(ErrorCode.IMPORT_EMPTY_FILE, "The file holds no client.")
    return source
