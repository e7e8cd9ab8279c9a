import datetime as dt

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped

from calendula.availability.intervals import Interval
from calendula.availability.wall_clock import TimeRange
from calendula.database import OwnedRecord


class AvailabilityRule(OwnedRecord):
    __tablename__ = "availability_rules"
    __table_args__ = (
        Index(None, "practitioner_id"),
        CheckConstraint("weekday BETWEEN 0 AND 6", name="weekday"),
    )

    weekday: Mapped[int]
    start_time: Mapped[dt.time]
    end_time: Mapped[dt.time]


class ExtraHours(OwnedRecord):
    __tablename__ = "extra_hours"
    __table_args__ = (Index(None, "practitioner_id", "date"),)

    date: Mapped[dt.date]
    start_time: Mapped[dt.time]
    end_time: Mapped[dt.time]

    @property
    def time_range(self) -> TimeRange:
        return TimeRange(self.start_time, self.end_time)


class TimeOff(OwnedRecord):
    __tablename__ = "time_off"
    __table_args__ = (
        Index(None, "practitioner_id", "ends_at"),
        CheckConstraint("ends_at > starts_at", name="interval"),
    )

    starts_at: Mapped[dt.datetime]
    ends_at: Mapped[dt.datetime]
    label: Mapped[str | None]

    @property
    def interval(self) -> Interval:
        return Interval(self.starts_at, self.ends_at)
