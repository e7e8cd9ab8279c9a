from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from calendula.availability.intervals import Interval
from calendula.database import OwnedRecord, build_owned_foreign_key
from calendula.series.recurrence import Recurrence


class Series(OwnedRecord):
    """The pattern of recurring appointments, each of which stores its `series_index`."""

    __tablename__ = "series"
    __table_args__ = (
        UniqueConstraint("practitioner_id", "id"),
        build_owned_foreign_key("client_id", "clients"),
        build_owned_foreign_key("service_id", "services"),
    )

    client_id: Mapped[UUID] = mapped_column(index=True)
    service_id: Mapped[UUID]
    interval_weeks: Mapped[int]
    anchor_starts_at: Mapped[datetime]
    anchor_ends_at: Mapped[datetime]
    anchor_index: Mapped[int] = mapped_column(default=0)
    # The index at which an extension starts.
    next_index: Mapped[int]
    extension_declined: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    def build_recurrence(self, timezone: ZoneInfo) -> Recurrence:
        anchor = Interval(self.anchor_starts_at, self.anchor_ends_at)
        return Recurrence(anchor, self.anchor_index, self.interval_weeks, timezone)
