"""Conversions between wall-clock times and instants."""

from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from calendula.availability.intervals import Interval


class TimeRange(NamedTuple):
    """A wall-clock range within one day. An `end_time` of 00:00 is the end of that day."""

    start_time: time
    end_time: time

    @property
    def is_empty(self) -> bool:
        return self.end_time != time.min and self.end_time <= self.start_time

    def overlaps(self, other: "TimeRange") -> bool:
        return self.to_naive_interval(date.min).overlaps(other.to_naive_interval(date.min))

    def to_naive_interval(self, day: date) -> Interval:
        end_day = day + timedelta(days=1) if self.end_time == time.min else day
        return Interval(
            datetime.combine(day, self.start_time), datetime.combine(end_day, self.end_time)
        )


def resolve_wall_clock(wall_clock: datetime, timezone: ZoneInfo) -> datetime:
    """Return the UTC instant of a naive `wall_clock`; DST gaps and folds follow RFC 5545."""
    return wall_clock.replace(tzinfo=timezone, fold=0).astimezone(UTC)


def get_local_date(instant: datetime, timezone: ZoneInfo) -> date:
    return instant.astimezone(timezone).date()


def get_day_start(day: date, timezone: ZoneInfo) -> datetime:
    return resolve_wall_clock(datetime.combine(day, time.min), timezone)
