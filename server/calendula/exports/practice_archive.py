"""All of a practice's data as a ZIP archive, with the API's field names."""

import io
import json
from collections.abc import Mapping, Sequence
from datetime import date, time
from zipfile import ZIP_DEFLATED, ZipFile

from fastapi.concurrency import run_in_threadpool
from sqlalchemy.ext.asyncio import AsyncSession

from calendula.database import Base
from calendula.exports.csv_writer import Cell, write_csv
from calendula.exports.rows import fetch_rows
from calendula.exports.tables import EXPORTED_TABLES, get_headers
from calendula.localization.formats import select_locale
from calendula.practitioners.models import Practitioner

Rows = Sequence[Sequence[object]]


def convert_to_cell(value: object) -> Cell:
    # Spreadsheets translate "true" and "false" when they save the file again, but not 1 and 0.
    if isinstance(value, int):
        return int(value)
    if isinstance(value, date | time):
        return value.isoformat()
    if isinstance(value, dict):
        return json.dumps(value, ensure_ascii=False)
    return None if value is None else str(value)


def write_archive(practitioner: Practitioner, rows_by_model: Mapping[type[Base], Rows]) -> bytes:
    locale = select_locale(practitioner.language, practitioner.country)
    profile_headers = ("email", *get_headers(Practitioner))
    profile = [convert_to_cell(getattr(practitioner, name)) for name in profile_headers]
    output = io.BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("practitioner.csv", write_csv(profile_headers, [profile], locale))
        for model, rows in rows_by_model.items():
            cells = ([convert_to_cell(value) for value in row] for row in rows)
            content = write_csv(get_headers(model), cells, locale)
            archive.writestr(f"{model.__tablename__}.csv", content)
    return output.getvalue()


async def build_practice_archive(session: AsyncSession, practitioner: Practitioner) -> bytes:
    rows_by_model: dict[type[Base], Rows] = {
        table.model: await fetch_rows(session, table.build_query(practitioner.id))
        for table in EXPORTED_TABLES
    }
    return await run_in_threadpool(write_archive, practitioner, rows_by_model)
