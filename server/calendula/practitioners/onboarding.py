from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from calendula.auth.models import Account
from calendula.availability.models import AvailabilityRule
from calendula.locks import lock_schedule
from calendula.practitioners.models import Practitioner
from calendula.practitioners.schemas import OnboardingRequest
from calendula.practitioners.slugs import find_available_slug, reserve_slug
from calendula.services.creation import add_service


async def create_practice(
    session: AsyncSession, account: Account, body: OnboardingRequest, now: datetime
) -> Practitioner:
    """Create the practitioner with their services and hours, or return the existing one."""
    await lock_schedule(session, account.id)
    if stored := await session.get(Practitioner, account.id):
        return stored
    practitioner = Practitioner(
        account=account,
        slug=await find_available_slug(session, body.display_name),
        created_at=now,
        **body.model_dump(exclude={"services", "availability"}),
    )
    session.add(practitioner)
    await session.flush()
    await reserve_slug(session, practitioner.id, practitioner.slug)
    for index, service in enumerate(body.services):
        # Services are listed by `created_at`, so distinct values keep the submitted order.
        await add_service(session, practitioner.id, service, now + timedelta(microseconds=index))
    session.add_all(
        AvailabilityRule(practitioner_id=practitioner.id, **hours.model_dump())
        for hours in body.availability
    )
    return practitioner
