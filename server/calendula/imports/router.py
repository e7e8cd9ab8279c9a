from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Query, Request
from fastapi.concurrency import run_in_threadpool

from calendula.auth.dependencies import CurrentPractitioner
from calendula.availability.wall_clock import get_local_date
from calendula.dependencies import DatabaseSession, Now
from calendula.errors import ErrorCode
from calendula.events.publishing import publish_data_change
from calendula.events.schemas import Resource
from calendula.imports.errors import UnreadableFileError
from calendula.imports.planning import plan_import
from calendula.imports.records import NAME_FIELDS
from calendula.imports.schemas import ImportOptions, ImportResult
from calendula.imports.storage import insert_clients, load_identities
from calendula.locks import acquire_lock

router = APIRouter(tags=["imports"])

FILE_BODY = {
    "required": True,
    "content": {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}},
}


def check_name_column(result: ImportResult) -> None:
    if result.columns and NAME_FIELDS.isdisjoint(column.field for column in result.columns):
        raise UnreadableFileError(
            ErrorCode.IMPORT_NAME_COLUMN_MISSING,
            "No column was recognised as a name. Set the column's field in `fields`.",
        )


@router.post("/clients/import", openapi_extra={"requestBody": FILE_BODY})
async def import_clients(
    request: Request,
    options: Annotated[ImportOptions, Query()],
    practitioner: CurrentPractitioner,
    session: DatabaseSession,
    now: Now,
) -> ImportResult:
    """Import a CSV or vCard file of at most 20 MB and 20,000 rows, in one transaction."""
    # Return the connection to the pool while a slow upload arrives.
    await session.commit()
    content = await request.body()
    if not options.dry_run:
        await acquire_lock(session, f"import:{practitioner.id}")
    plan = await run_in_threadpool(
        plan_import,
        content,
        options,
        await load_identities(session, practitioner.id),
        country=practitioner.country,
        today=get_local_date(now, ZoneInfo(practitioner.timezone)),
    )
    if options.dry_run:
        return plan.result
    check_name_column(plan.result)
    if plan.new_clients:
        await insert_clients(session, practitioner.id, plan.new_clients, now)
        await publish_data_change(session, practitioner.id, Resource.CLIENTS)
    return plan.result
