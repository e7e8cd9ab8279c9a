"""All of a practice's data as a ZIP archive, with the API's field names."""

import io
from collections.abc import Sequence
from datetime import date, time
from typing import IO
from zipfile import ZIP_DEFLATED, ZipFile

from babel import Locale
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.ext.asyncio import AsyncSession

from calendula.exports.csv_writer import Cell, encode_rows, write_csv
from calendula.exports.rows import AnyRow, fetch_batches
from calendula.exports.tables import EXPORTED_TABLES, get_headers
from calendula.localization.formats import select_locale
from calendula.practitioners.models import Practitioner


def convert_to_cell(value: object) -> Cell:
    if value is None or isinstance(value, str):
        return value
    # Spreadsheets translate "true" and "false" when they save the file again, but not 1 and 0.
    if isinstance(value, int):
        return int(value)
    if isinstance(value, date | time):
        return value.isoformat()
    return str(value)


def write_profile(practitioner: Practitioner, locale: Locale) -> bytes:
    headers = ("email", *get_headers(Practitioner))
    cells = [convert_to_cell(getattr(practitioner, name)) for name in headers]
    return write_csv(headers, [cells], locale)


def append_rows(file: IO[bytes], rows: Sequence[AnyRow], locale: Locale) -> None:
    file.write(encode_rows(([convert_to_cell(value) for value in row] for row in rows), locale))


async def build_practice_archive(session: AsyncSession, practitioner: Practitioner) -> bytes:
    """Compress each batch as it arrives, so that memory holds only the compressed data."""
    locale = select_locale(practitioner.language, practitioner.country)
    output = io.BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("practitioner.csv", write_profile(practitioner, locale))
        for table in EXPORTED_TABLES:
            with archive.open(f"{table.model.__tablename__}.csv", "w") as file:
                file.write(write_csv(get_headers(table.model), [], locale))
                async for rows in fetch_batches(session, table.build_query(practitioner.id)):
                    await run_in_threadpool(append_rows, file, rows, locale)
    return output.getvalue()
