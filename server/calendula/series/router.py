from http import HTTPStatus
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import APIRouter

from calendula.appointments.creation import resolve_interval
from calendula.appointments.models import Appointment
from calendula.auth.dependencies import CurrentPractitioner
from calendula.dependencies import DatabaseSession, Now
from calendula.events.publishing import publish_data_change
from calendula.events.schemas import Resource
from calendula.locks import lock_schedule
from calendula.records import find_replayed_record, get_owned_record
from calendula.series.creation import save_extension, save_series
from calendula.series.models import Series
from calendula.series.occurrences import preview_occurrences, resolve_indexes
from calendula.series.queries import fetch_active_series, fetch_series_detail, get_extension_index
from calendula.series.recurrence import Recurrence
from calendula.series.schemas import (
    OccurrencePreview,
    SeriesCreate,
    SeriesDetail,
    SeriesExtensionCreate,
    SeriesLength,
    SeriesPreviewRequest,
    SeriesResponse,
    SeriesUpdate,
)
from calendula.services.models import Service
from calendula.updates import apply_changes, get_changed_fields

router = APIRouter(prefix="/series", tags=["series"])


@router.get("")
async def list_active_series(
    session: DatabaseSession, practitioner: CurrentPractitioner, now: Now
) -> list[SeriesResponse]:
    """The series with an upcoming occurrence, those that end soonest first."""
    return await fetch_active_series(session, practitioner, now)


@router.post("/preview")
async def preview_series(
    body: SeriesPreviewRequest, session: DatabaseSession, practitioner: CurrentPractitioner
) -> list[OccurrencePreview]:
    service = await get_owned_record(session, Service, practitioner.id, body.service_id)
    anchor = resolve_interval(service, body.starts_at, body.ends_at)
    recurrence = Recurrence(anchor, 0, body.interval_weeks, ZoneInfo(practitioner.timezone))
    indexes = resolve_indexes(recurrence, 0, body)
    return await preview_occurrences(session, practitioner, recurrence, indexes)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_series(
    body: SeriesCreate, session: DatabaseSession, practitioner: CurrentPractitioner, now: Now
) -> SeriesDetail:
    """409 `overlap` unless `allow_overlap`. A refusal stores no occurrence."""
    await lock_schedule(session, practitioner.id)
    series = await find_replayed_record(session, Series, practitioner.id, body.id)
    if series is None:
        series = await save_series(session, practitioner, body, now)
    return await fetch_series_detail(session, practitioner, series, now)


@router.get("/{series_id}")
async def get_series(
    series_id: UUID, session: DatabaseSession, practitioner: CurrentPractitioner, now: Now
) -> SeriesDetail:
    series = await get_owned_record(session, Series, practitioner.id, series_id)
    return await fetch_series_detail(session, practitioner, series, now)


@router.patch("/{series_id}")
async def update_series(
    series_id: UUID,
    body: SeriesUpdate,
    session: DatabaseSession,
    practitioner: CurrentPractitioner,
    now: Now,
) -> SeriesDetail:
    series = await get_owned_record(session, Series, practitioner.id, series_id, for_update=True)
    if changes := get_changed_fields(series, body):
        apply_changes(series, changes)
        await publish_data_change(session, practitioner.id, Resource.SERIES, series.id)
    return await fetch_series_detail(session, practitioner, series, now)


@router.post("/{series_id}/extension/preview")
async def preview_series_extension(
    series_id: UUID,
    body: SeriesLength,
    session: DatabaseSession,
    practitioner: CurrentPractitioner,
    now: Now,
) -> list[OccurrencePreview]:
    series = await get_owned_record(session, Series, practitioner.id, series_id)
    timezone = ZoneInfo(practitioner.timezone)
    recurrence = series.build_recurrence(timezone)
    indexes = resolve_indexes(recurrence, get_extension_index(series, timezone, now), body)
    return await preview_occurrences(session, practitioner, recurrence, indexes)


@router.post("/{series_id}/extension", status_code=HTTPStatus.CREATED)
async def extend_series(
    series_id: UUID,
    body: SeriesExtensionCreate,
    session: DatabaseSession,
    practitioner: CurrentPractitioner,
    now: Now,
) -> SeriesDetail:
    await lock_schedule(session, practitioner.id)
    series = await get_owned_record(session, Series, practitioner.id, series_id)
    if await find_replayed_record(session, Appointment, practitioner.id, body.id) is None:
        await save_extension(session, practitioner, series, body, now)
    return await fetch_series_detail(session, practitioner, series, now)
