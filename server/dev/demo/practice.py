from datetime import date, datetime
from random import Random
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from calendula.auth.accounts import create_account
from calendula.availability.models import ExtraHours, TimeOff
from calendula.availability.wall_clock import get_local_date
from calendula.practitioners.models import Practitioner
from calendula.practitioners.onboarding import create_practice
from calendula.services.models import Service
from calendula.updates import apply_changes
from dev.demo import content
from dev.demo.appointments import build_appointment, link_weekly_series, mark_recent_bookings_unseen
from dev.demo.clients import build_clients
from dev.demo.payments import add_payments
from dev.demo.schedule import plan_time_off, plan_visits

_RANDOM_SEED = 7


async def seed_demo_practice(session: AsyncSession, email: str, now: datetime) -> Practitioner:
    """Create an account for `email`, with `DEMO_PASSWORD` and an agenda around `now`."""
    random = Random(_RANDOM_SEED)
    account = await create_account(session, email, content.DEMO_PASSWORD, now)
    practitioner = await create_practice(session, account, content.build_onboarding_request(), now)
    apply_changes(practitioner, content.PROFILE)
    timezone = ZoneInfo(practitioner.timezone)
    today = get_local_date(now, timezone)
    _add_schedule_exceptions(session, practitioner, today, timezone)

    services_query = select(Service).where(Service.practitioner_id == practitioner.id)
    services = {service.name: service for service in await session.scalars(services_query)}
    clients = build_clients(practitioner.id, now, random)
    appointments = [
        build_appointment(
            clients[visit.client_name], services[visit.service_name], visit.starts_at, now, random
        )
        for visit in plan_visits(today, timezone, random)
    ]
    weekly_client_id = clients[content.WEEKLY_CLIENT].id
    series = link_weekly_series(
        [appointment for appointment in appointments if appointment.client_id == weekly_client_id]
    )
    mark_recent_bookings_unseen(appointments, now)

    # In foreign key order.
    for records in (clients.values(), [series], appointments):
        session.add_all(records)
        await session.flush()
    await add_payments(session, practitioner, appointments, random)
    return practitioner


def _add_schedule_exceptions(
    session: AsyncSession, practitioner: Practitioner, today: date, timezone: ZoneInfo
) -> None:
    session.add_all(
        TimeOff(practitioner_id=practitioner.id, label=label, **interval._asdict())
        for label, interval in plan_time_off(today, timezone).items()
    )
    # Today always has a full agenda, so a weekend day gets extra opening hours.
    session.add_all(
        ExtraHours(practitioner_id=practitioner.id, date=today, **time_range._asdict())
        for time_range in (content.MORNING, content.AFTERNOON)
        if time_range not in content.HOURS_BY_WEEKDAY[today.weekday()]
    )
