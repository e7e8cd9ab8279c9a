"""Every offered slot is bookable and overlaps nothing: in the engine, then through the API."""

from datetime import date, time, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from calendula.appointments.models import Appointment, AppointmentSource
from calendula.availability.intervals import Interval
from calendula.availability.models import AvailabilityRule, ExtraHours
from calendula.availability.slots import (
    BookingWindow,
    Schedule,
    is_slot_available,
    is_slot_taken,
    list_slots,
)
from calendula.availability.wall_clock import TimeRange, get_day_start
from calendula.rate_limits.models import RateLimitEvent
from tests.support.clock import parse_instant
from tests.support.responses import read_json

# Ordinary days, and the days on which these zones change their offset.
LOCAL_DAYS = [
    ("Europe/Paris", date(2027, 2, 1)),
    ("Europe/Paris", date(2027, 3, 28)),
    ("Europe/Paris", date(2027, 10, 31)),
    ("America/Santiago", date(2027, 9, 5)),
    ("America/Santiago", date(2027, 4, 3)),
    ("Australia/Lord_Howe", date(2027, 10, 3)),
    ("Asia/Kathmandu", date(2027, 2, 1)),
]


def draw_minutes(draw, minimum, maximum):
    return timedelta(minutes=draw(st.integers(minimum, maximum)))


@st.composite
def generate_time_range(draw):
    start_minute = draw(st.integers(0, 22 * 60))
    end_minute = min(start_minute + draw(st.integers(120, 600)), 24 * 60) % (24 * 60)
    return TimeRange(time(*divmod(start_minute, 60)), time(*divmod(end_minute, 60)))


@st.composite
def generate_interval(draw, day_start):
    starts_at = day_start + draw_minutes(draw, -180, 25 * 60)
    return Interval(starts_at, starts_at + draw_minutes(draw, 5, 180))


@st.composite
def generate_scenario(draw):
    """Return a schedule, the date that it describes, and a service duration."""
    timezone_name, day = draw(st.sampled_from(LOCAL_DAYS))
    timezone = ZoneInfo(timezone_name)
    day_start = get_day_start(day, timezone)
    now = day_start + draw_minutes(draw, -12 * 60, 6 * 60)
    schedule = Schedule(
        timezone=timezone,
        window=BookingWindow.from_settings(now, timezone, min_notice_min=0, horizon_days=60),
        weekly_hours={day.weekday(): draw(st.lists(generate_time_range(), min_size=1, max_size=3))},
        extra_hours={day: draw(st.lists(generate_time_range(), max_size=1))},
        time_off=draw(st.lists(generate_interval(day_start), max_size=2)),
        appointments=draw(st.lists(generate_interval(day_start), max_size=4)),
        buffer=timedelta(minutes=draw(st.sampled_from([0, 10, 15, 40]))),
    )
    return schedule, day, draw_minutes(draw, 5, 120)


def assert_no_overlap(schedule, slots, duration):
    for starts_at in slots:
        ends_at = starts_at + duration
        for other in schedule.time_off:
            assert ends_at <= other.starts_at or other.ends_at <= starts_at
        for other in schedule.appointments:
            assert max(other.starts_at - ends_at, starts_at - other.ends_at) >= schedule.buffer


@settings(max_examples=300)
@given(generate_scenario())
def test_every_slot_of_the_engine_is_accepted_and_overlaps_nothing(scenario):
    schedule, day, duration = scenario

    slots = list_slots(schedule, day, duration)

    assert_no_overlap(schedule, slots, duration)
    assert all(earlier + duration <= later for earlier, later in pairwise(slots))
    for starts_at in slots:
        slot = Interval(starts_at, starts_at + duration)
        assert is_slot_available(schedule, slot)
        assert not is_slot_taken(schedule, slot)
        assert starts_at.astimezone(schedule.timezone).minute % 15 == 0


async def save_scenario(factory, schedule, day, duration):
    practitioner = await factory.create_practitioner(
        timezone=schedule.timezone.key,
        buffer_min=schedule.buffer // timedelta(minutes=1),
        min_notice_min=0,
    )
    owner = {"practitioner_id": practitioner.id}
    for time_range in schedule.weekly_hours[day.weekday()]:
        await factory.save(AvailabilityRule(**owner, weekday=day.weekday(), **time_range._asdict()))
    for time_range in schedule.extra_hours[day]:
        await factory.save(ExtraHours(**owner, date=day, **time_range._asdict()))
    for interval in schedule.time_off:
        await factory.create_time_off(practitioner, *interval)
    for interval in schedule.appointments:
        await factory.create_appointment(practitioner, **interval._asdict())
    duration_min = duration // timedelta(minutes=1)
    return practitioner, await factory.create_service(practitioner, duration_min=duration_min)


# Each example has its own practitioner, so the examples can share one database.
@settings(max_examples=12, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(scenario=generate_scenario())
async def test_every_slot_of_the_api_is_bookable_and_overlaps_nothing(
    http, factory, clock, scenario
):
    schedule, day, duration = scenario
    clock.set(schedule.window.earliest_start)
    practitioner, service = await save_scenario(factory, schedule, day, duration)
    path = f"/public/{practitioner.slug}"

    offered = read_json(await http.get(f"{path}/slots?service={service.id}&date={day}"))["slots"]

    assert_no_overlap(schedule, map(parse_instant, offered), duration)
    for slot in offered:
        body = {
            "service_id": str(service.id),
            "starts_at": slot,
            "first_name": "Camille",
            "last_name": "Durand",
            "email": "camille@example.com",
            "consent": True,
        }
        assert (await http.post(f"{path}/book", json=body)).status_code == 201
        await remove_bookings(factory, practitioner)


async def remove_bookings(factory, practitioner):
    """Undo online bookings, so that each slot is tried on the schedule that offered it."""
    async with factory.session_factory.begin() as session:
        await session.execute(
            delete(Appointment).filter_by(
                practitioner_id=practitioner.id, source=AppointmentSource.ONLINE
            )
        )
        await session.execute(delete(RateLimitEvent))
