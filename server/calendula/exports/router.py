from datetime import datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Query, Response

from calendula.auth.dependencies import CurrentPractitioner
from calendula.auth.passwords import confirm_password
from calendula.auth.schemas import PasswordConfirmation
from calendula.availability.wall_clock import get_local_date
from calendula.clients.lookup import get_active_client
from calendula.dependencies import ClientAddress, DatabaseSession, Now
from calendula.errors import FieldCode, InvalidFieldsError
from calendula.exports.client_record import render_client_record
from calendula.exports.payments_csv import build_payments_csv
from calendula.exports.practice_archive import build_practice_archive
from calendula.exports.texts import CATALOG
from calendula.fields import LocalDate
from calendula.practitioners.models import Practitioner

router = APIRouter(prefix="/exports", tags=["exports"])

MAX_PERIOD_DAYS = 10 * 366


def build_attachment(content: bytes | str, media_type: str, filename: str) -> Response:
    headers = {"Content-Disposition": f'attachment; filename="{filename}"'}
    return Response(content, media_type=media_type, headers=headers)


def build_dated_filename(key: str, practitioner: Practitioner, now: datetime) -> str:
    today = get_local_date(now, ZoneInfo(practitioner.timezone))
    return CATALOG.translate(practitioner.language, key, date=today)


@router.get("/payments", response_class=Response, responses={200: {"content": {"text/csv": {}}}})
async def export_payments(
    first_date: Annotated[LocalDate, Query(alias="from")],
    last_date: Annotated[LocalDate, Query(alias="to")],
    practitioner: CurrentPractitioner,
    session: DatabaseSession,
    include_names: bool = False,
) -> Response:
    """The payments between two local dates, both included and at most ten years apart, as CSV."""
    if last_date < first_date:
        raise InvalidFieldsError({"to": FieldCode.END_BEFORE_START})
    if (last_date - first_date).days > MAX_PERIOD_DAYS:
        raise InvalidFieldsError({"to": FieldCode.RANGE_TOO_LONG})
    content = await build_payments_csv(
        session, practitioner, first_date, last_date, include_names=include_names
    )
    filename = CATALOG.translate(
        practitioner.language, "filename.payments", first_date=first_date, last_date=last_date
    )
    return build_attachment(content, "text/csv", filename)


@router.get(
    "/clients/{client_id}", response_class=Response, responses={200: {"content": {"text/html": {}}}}
)
async def export_client(
    client_id: UUID, practitioner: CurrentPractitioner, session: DatabaseSession, now: Now
) -> Response:
    """One client's details, notes, appointments and payments, as a self-contained document."""
    client = await get_active_client(session, practitioner.id, client_id)
    content = await render_client_record(session, practitioner, client, now)
    filename = build_dated_filename("filename.client", practitioner, now)
    return build_attachment(content, "text/html", filename)


@router.post(
    "/practice", response_class=Response, responses={200: {"content": {"application/zip": {}}}}
)
async def export_practice(
    body: PasswordConfirmation,
    practitioner: CurrentPractitioner,
    session: DatabaseSession,
    client_address: ClientAddress,
    now: Now,
) -> Response:
    """All of the practice's data as a ZIP of CSV files. Its `clients.csv` can be imported."""
    await confirm_password(session, practitioner.account, body.password, client_address, now)
    content = await build_practice_archive(session, practitioner)
    filename = build_dated_filename("filename.practice", practitioner, now)
    return build_attachment(content, "application/zip", filename)
