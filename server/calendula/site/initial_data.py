"""The responses that the booking page would otherwise request once its bundle has run."""

from datetime import datetime, timedelta

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from calendula.booking.free_time import MAX_DAY_COUNT, DateRange, fetch_free_days
from calendula.booking.responses import fetch_public_profile
from calendula.booking.schemas import FreeDaysResponse, PublicProfile
from calendula.errors import NotFoundError
from calendula.practitioners.slugs import get_practitioner_by_slug


class InitialData(BaseModel):
    """Read by `hooks/booking/publicQueries.ts`."""

    slug: str
    profile: PublicProfile
    first_days: FreeDaysResponse | None


async def fetch_initial_data(session: AsyncSession, slug: str, now: datetime) -> InitialData:
    """Return the profile, and the first service's free days as one `/days` request gives them."""
    if not slug.isprintable():
        raise NotFoundError("Practitioner")
    practitioner = await get_practitioner_by_slug(session, slug)
    profile = await fetch_public_profile(session, practitioner, now)
    first_days = None
    if profile.services:
        duration = timedelta(minutes=profile.services[0].duration_min)
        last_date = profile.today + timedelta(days=MAX_DAY_COUNT - 1)
        dates = DateRange(profile.today, min(last_date, profile.last_bookable_date))
        first_days = await fetch_free_days(session, practitioner, duration, dates, now)
    return InitialData(slug=slug, profile=profile, first_days=first_days)
