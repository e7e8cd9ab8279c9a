"""The slot engine: which start times a client is offered, and which ones are accepted."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from functools import cached_property
from typing import Self
from zoneinfo import ZoneInfo

from calendula.availability.intervals import Interval, merge_intervals, subtract_intervals
from calendula.availability.wall_clock import TimeRange, get_local_date, resolve_wall_clock

QUARTER_HOUR = timedelta(minutes=15)
UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


@dataclass(frozen=True)
class BookingWindow:
    """The period that the minimum notice and the booking horizon leave open."""

    today: date
    last_date: date
    earliest_start: datetime

    @classmethod
    def from_settings(
        cls, now: datetime, timezone: ZoneInfo, min_notice_min: int, horizon_days: int
    ) -> Self:
        today = get_local_date(now, timezone)
        return cls(
            today=today,
            last_date=today + timedelta(days=horizon_days),
            earliest_start=now.astimezone(UTC) + timedelta(minutes=min_notice_min),
        )

    def includes_date(self, day: date) -> bool:
        return self.today <= day <= self.last_date


@dataclass(frozen=True)
class Schedule:
    """Everything that determines a practitioner's free time over some range of dates."""

    timezone: ZoneInfo
    window: BookingWindow
    weekly_hours: Mapping[int, Sequence[TimeRange]]
    extra_hours: Mapping[date, Sequence[TimeRange]]
    time_off: Sequence[Interval]
    appointments: Sequence[Interval]
    buffer: timedelta

    @cached_property
    def busy_intervals(self) -> list[Interval]:
        """The union of time off and of appointments with their buffers."""
        buffered_appointments = [
            Interval(starts_at - self.buffer, ends_at + self.buffer)
            for starts_at, ends_at in self.appointments
        ]
        return merge_intervals([*self.time_off, *buffered_appointments])


def round_up_to_quarter_hour(instant: datetime) -> datetime:
    # Every current UTC offset is a multiple of 15 minutes, so UTC and local quarters coincide.
    return instant + (UNIX_EPOCH - instant) % QUARTER_HOUR


def list_opening_intervals(schedule: Schedule, day: date) -> list[Interval]:
    time_ranges = [
        *schedule.weekly_hours.get(day.weekday(), ()),
        *schedule.extra_hours.get(day, ()),
    ]
    naive_intervals = merge_intervals(
        time_range.to_naive_interval(day) for time_range in time_ranges
    )
    # A bound inside a DST gap can empty a range or push it into the next, so merge again.
    return merge_intervals(
        Interval(
            resolve_wall_clock(starts_at, schedule.timezone),
            resolve_wall_clock(ends_at, schedule.timezone),
        )
        for starts_at, ends_at in naive_intervals
    )


def iterate_slots(
    free_interval: Interval, duration: timedelta, buffer: timedelta
) -> Iterator[datetime]:
    slot = round_up_to_quarter_hour(free_interval.starts_at)
    while slot + duration <= free_interval.ends_at:
        yield slot
        slot = round_up_to_quarter_hour(slot + duration + buffer)


def list_slots(schedule: Schedule, day: date, duration: timedelta) -> list[datetime]:
    """Return the start times offered on the local date `day`, ascending, in UTC."""
    if not schedule.window.includes_date(day):
        return []
    return [
        slot
        for opening_interval in list_opening_intervals(schedule, day)
        for free_interval in subtract_intervals(opening_interval, schedule.busy_intervals)
        for slot in iterate_slots(free_interval, duration, schedule.buffer)
        if slot >= schedule.window.earliest_start
    ]


def is_slot_available(schedule: Schedule, slot: Interval) -> bool:
    """Return whether `slot` could be booked if there were no appointments."""
    day = get_local_date(slot.starts_at, schedule.timezone)
    return (
        slot.starts_at == round_up_to_quarter_hour(slot.starts_at)
        and slot.starts_at >= schedule.window.earliest_start
        and schedule.window.includes_date(day)
        and any(interval.contains(slot) for interval in list_opening_intervals(schedule, day))
        and not any(interval.overlaps(slot) for interval in schedule.time_off)
    )


def is_slot_taken(schedule: Schedule, slot: Interval) -> bool:
    """Return whether `slot` overlaps an appointment or its buffer."""
    buffered_slot = Interval(slot.starts_at - schedule.buffer, slot.ends_at + schedule.buffer)
    return any(appointment.overlaps(buffered_slot) for appointment in schedule.appointments)
