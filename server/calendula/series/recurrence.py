"""Date arithmetic of a series that repeats every few weeks."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from calendula.availability.intervals import Interval
from calendula.availability.wall_clock import get_local_date, resolve_wall_clock


@dataclass(frozen=True)
class Recurrence:
    """Numbered occurrences with the wall-clock start and the duration of `anchor`.

    `anchor` is the occurrence at `anchor_index`. Skipped dates keep their index.
    """

    anchor: Interval
    anchor_index: int
    interval_weeks: int
    timezone: ZoneInfo

    def get_date(self, index: int) -> date:
        offset = timedelta(weeks=(index - self.anchor_index) * self.interval_weeks)
        return get_local_date(self.anchor.starts_at, self.timezone) + offset

    def get_occurrence(self, index: int) -> Interval:
        # The anchor may be the second pass of a DST fold, which its wall-clock time loses.
        if index == self.anchor_index:
            return self.anchor
        start_time = self.anchor.starts_at.astimezone(self.timezone).time()
        starts_at = resolve_wall_clock(
            datetime.combine(self.get_date(index), start_time), self.timezone
        )
        return Interval(starts_at, starts_at + (self.anchor.ends_at - self.anchor.starts_at))

    def count_occurrences(self, first_index: int, until: date) -> int:
        """Count the occurrences from `first_index` through the date `until`, inclusive."""
        day_count = (until - self.get_date(first_index)).days
        return max(0, day_count // (7 * self.interval_weeks) + 1)
