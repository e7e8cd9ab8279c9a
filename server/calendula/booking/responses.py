"""The only data that the public routes reveal."""

import re
from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from calendula.availability.queries import build_booking_window
from calendula.booking.policy import (
    can_cancel,
    can_reschedule,
    get_cancel_deadline,
    is_open_to_client,
)
from calendula.booking.queries import IS_SERVICE_BOOKABLE, Booking
from calendula.booking.schemas import (
    BookingResponse,
    PublicLocation,
    PublicPractitioner,
    PublicProfile,
    PublicService,
)
from calendula.practitioners.models import Practitioner
from calendula.services.models import Service

# Also finds a link that has no scheme or is inside a sentence, such as "Video: zoom.us/j/123".
_LINK_PATTERN = re.compile(r"://|\bwww\.|\w\.[a-z]{2,}/", re.IGNORECASE)


def _build_location(service: Service) -> PublicLocation:
    is_link = service.location is not None and _LINK_PATTERN.search(service.location) is not None
    return PublicLocation(location=None if is_link else service.location, is_video_call=is_link)


def _build_practitioner(practitioner: Practitioner, now: datetime) -> PublicPractitioner:
    window = build_booking_window(practitioner, now)
    return PublicPractitioner(
        slug=practitioner.slug,
        display_name=practitioner.display_name,
        profession=practitioner.profession,
        intro=practitioner.intro,
        address=practitioner.address,
        phone=practitioner.phone,
        country=practitioner.country,
        language=practitioner.language,
        timezone=practitioner.timezone,
        currency=practitioner.currency,
        booking_enabled=practitioner.booking_enabled,
        cancel_cutoff_h=practitioner.cancel_cutoff_h,
        horizon_days=practitioner.horizon_days,
        today=window.today,
        last_bookable_date=window.last_date,
    )


def _build_service(service: Service) -> PublicService:
    return PublicService(
        id=service.id,
        name=service.name,
        duration_min=service.duration_min,
        price_cents=service.price_cents,
        colour=service.colour,
        **_build_location(service).model_dump(),
    )


async def fetch_public_profile(
    session: AsyncSession, practitioner: Practitioner, now: datetime
) -> PublicProfile:
    services = await session.scalars(
        select(Service)
        .where(Service.practitioner_id == practitioner.id, IS_SERVICE_BOOKABLE)
        .order_by(Service.created_at, Service.id)
    )
    return PublicProfile(
        **_build_practitioner(practitioner, now).model_dump(),
        services=[_build_service(service) for service in services],
    )


def build_booking_response(booking: Booking, now: datetime) -> BookingResponse:
    appointment = booking.appointment
    return BookingResponse(
        **_build_practitioner(booking.practitioner, now).model_dump(
            exclude={"booking_enabled", "currency"}
        ),
        **_build_location(booking.service).model_dump(),
        booking_enabled=is_open_to_client(booking),
        cancel_token=appointment.cancel_token,
        starts_at=appointment.starts_at,
        ends_at=appointment.ends_at,
        status=appointment.status,
        service_name=booking.service.name,
        duration_min=appointment.duration // timedelta(minutes=1),
        price_cents=appointment.price_cents,
        currency=appointment.currency,
        cancel_deadline=get_cancel_deadline(booking),
        can_cancel=can_cancel(booking, now),
        can_reschedule=can_reschedule(booking, now),
    )
