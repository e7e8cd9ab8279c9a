"""Plans the demo agenda: six months of history and five weeks ahead."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from itertools import cycle
from random import Random
from zoneinfo import ZoneInfo

from calendula.availability.intervals import Interval
from calendula.availability.wall_clock import TimeRange, get_day_start, resolve_wall_clock
from dev.demo import content

HISTORY_DAYS = 183
FUTURE_DAYS = 35
BUSY_DAYS = 14
SERIES_WEEK_OFFSETS = range(-4, 13)

_SLOT_STEP = timedelta(minutes=75)
_LONGEST_SERVICE = timedelta(minutes=60)


@dataclass(frozen=True)
class Visit:
    starts_at: datetime
    client_name: str
    service_name: str


def _resolve_range(day: date, time_range: TimeRange, timezone: ZoneInfo) -> Interval:
    return Interval(
        *(resolve_wall_clock(bound, timezone) for bound in time_range.to_naive_interval(day))
    )


def plan_time_off(today: date, timezone: ZoneInfo) -> dict[str, Interval]:
    """Return intervals by label. Neither contains an occurrence of the weekly series."""
    training_day = today + timedelta(days=3 if today.weekday() < 2 else 9 - today.weekday())
    holiday_start = today + timedelta(days=16)
    return {
        "Training": _resolve_range(training_day, content.AFTERNOON, timezone),
        "Holiday": Interval(
            get_day_start(holiday_start, timezone),
            get_day_start(holiday_start + timedelta(days=4), timezone),
        ),
    }


def _plan_fixed_visits(today: date, timezone: ZoneInfo) -> list[Visit]:
    def resolve_start(day: date, start_time: time) -> datetime:
        return resolve_wall_clock(datetime.combine(day, start_time), timezone)

    # The series recurs on today's weekday, or on Monday when the practice is closed today.
    series_day = today if content.HOURS_BY_WEEKDAY[today.weekday()] else today + timedelta(days=1)
    visits = []
    for start_time, client_name, service_name in content.TODAY_APPOINTMENTS:
        days = [today]
        if client_name == content.WEEKLY_CLIENT:
            days = [series_day + timedelta(weeks=offset) for offset in SERIES_WEEK_OFFSETS]
        visits += [Visit(resolve_start(day, start_time), client_name, service_name) for day in days]
    return visits


def _get_occupancy(day_offset: int) -> float:
    if day_offset < -BUSY_DAYS:
        return 0.45 + 0.1 * day_offset / HISTORY_DAYS
    return 0.7 if day_offset <= BUSY_DAYS else 0.2


def _list_start_times(day: date, timezone: ZoneInfo, random: Random) -> list[datetime]:
    start_times = []
    for time_range in content.HOURS_BY_WEEKDAY[day.weekday()]:
        opens_at, closes_at = _resolve_range(day, time_range, timezone)
        starts_at = opens_at + timedelta(minutes=random.choice([0, 0, 30]))
        while starts_at + _LONGEST_SERVICE <= closes_at:
            start_times.append(starts_at)
            starts_at += _SLOT_STEP
    return start_times


def plan_visits(today: date, timezone: ZoneInfo, random: Random) -> list[Visit]:
    visits = _plan_fixed_visits(today, timezone)
    unavailable = [
        *plan_time_off(today, timezone).values(),
        *(Interval(visit.starts_at, visit.starts_at + _LONGEST_SERVICE) for visit in visits),
    ]
    returning = [
        *((name, content.FOLLOW_UP) for name in content.REGULARS),
        *((name, content.SPORTS_SESSION) for name in content.ATHLETES),
        *((name, content.INFANT_SESSION) for name in content.INFANTS),
    ]
    returning_visitors = cycle(random.sample(returning, len(returning)))
    new_visitors = [(name, content.FIRST_CONSULTATION) for name in content.NEW_CLIENTS]
    for day_offset in range(-HISTORY_DAYS, FUTURE_DAYS + 1):
        for starts_at in _list_start_times(today + timedelta(days=day_offset), timezone, random):
            slot = Interval(starts_at, starts_at + _LONGEST_SERVICE)
            is_free = day_offset != 0 and not any(map(slot.overlaps, unavailable))
            if not is_free or random.random() >= _get_occupancy(day_offset):
                continue
            is_new = new_visitors and day_offset >= -7 and random.random() < 0.25
            visitor = new_visitors.pop(0) if is_new else next(returning_visitors)
            visits.append(Visit(starts_at, *visitor))
    return sorted(visits, key=lambda visit: visit.starts_at)
