"""The routes behind a practitioner's booking link."""

from datetime import timedelta
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from calendula.booking.announcements import Announcer
from calendula.booking.creation import find_replayed_booking, save_booking
from calendula.booking.free_time import DateRange, RequestedDates, fetch_free_days
from calendula.booking.queries import get_bookable_service
from calendula.booking.responses import build_booking_response, fetch_public_profile
from calendula.booking.schemas import (
    BookingCreate,
    BookingResponse,
    FreeDaysResponse,
    PublicProfile,
    SlotsResponse,
)
from calendula.dependencies import ClientAddress, DatabaseSession, Now
from calendula.fields import LocalDate, LookupKey
from calendula.locks import lock_schedule
from calendula.notifications.contents import AppointmentChange
from calendula.practitioners.slugs import get_practitioner_by_slug

ServiceId = Annotated[UUID, Query(alias="service")]

router = APIRouter(prefix="/public/{slug}")


@router.get("")
async def get_public_profile(slug: LookupKey, session: DatabaseSession, now: Now) -> PublicProfile:
    practitioner = await get_practitioner_by_slug(session, slug)
    return await fetch_public_profile(session, practitioner, now)


@router.get("/slots")
async def list_free_slots(
    slug: LookupKey,
    service_id: ServiceId,
    day: Annotated[LocalDate, Query(alias="date")],
    session: DatabaseSession,
    now: Now,
) -> SlotsResponse:
    practitioner, service = await get_bookable_service(session, slug, service_id)
    duration = timedelta(minutes=service.duration_min)
    free_days = await fetch_free_days(session, practitioner, duration, DateRange(day, day), now)
    return SlotsResponse(slots=[slot for free_day in free_days.days for slot in free_day.slots])


@router.get("/days")
async def list_free_days(
    slug: LookupKey,
    service_id: ServiceId,
    dates: RequestedDates,
    session: DatabaseSession,
    now: Now,
) -> FreeDaysResponse:
    practitioner, service = await get_bookable_service(session, slug, service_id)
    duration = timedelta(minutes=service.duration_min)
    return await fetch_free_days(session, practitioner, duration, dates, now)


@router.post("/book", status_code=HTTPStatus.CREATED)
async def create_booking(
    slug: LookupKey,
    body: BookingCreate,
    session: DatabaseSession,
    announcer: Announcer,
    client_address: ClientAddress,
    now: Now,
) -> BookingResponse:
    """409: `slot_taken`, `slot_unavailable` or `booking_closed`. 429 past 10 bookings an hour."""
    practitioner, service = await get_bookable_service(session, slug, body.service_id)
    await lock_schedule(session, practitioner.id)
    booking = await find_replayed_booking(session, practitioner, body)
    if booking is None:
        booking = await save_booking(session, practitioner, service, body, client_address, now)
        await announcer.announce_change(booking, AppointmentChange.BOOKED, now)
    return build_booking_response(booking, now)
