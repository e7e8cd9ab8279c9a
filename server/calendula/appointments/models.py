from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Index, String, UniqueConstraint, false, text
from sqlalchemy.orm import Mapped, mapped_column

from calendula.availability.intervals import Interval
from calendula.database import OwnedRecord, build_owned_foreign_key
from calendula.encryption import EncryptedText
from calendula.localization.language import Language
from calendula.tokens import generate_token

# Gives range queries a lower bound on `starts_at`.
MAX_APPOINTMENT_DURATION = timedelta(hours=24)


class AppointmentStatus(StrEnum):
    BOOKED = auto()
    COMPLETED = auto()
    CANCELLED = auto()
    NO_SHOW = auto()


OCCUPYING_STATUSES = (AppointmentStatus.BOOKED, AppointmentStatus.COMPLETED)


class AppointmentSource(StrEnum):
    APP = auto()
    ONLINE = auto()


class UnseenChange(StrEnum):
    BOOKED = auto()
    CANCELLED = auto()
    RESCHEDULED = auto()


class Appointment(OwnedRecord):
    __tablename__ = "appointments"
    __table_args__ = (
        UniqueConstraint("practitioner_id", "id"),
        build_owned_foreign_key("client_id", "clients"),
        build_owned_foreign_key("service_id", "services"),
        build_owned_foreign_key("series_id", "series"),
        CheckConstraint(
            "ends_at > starts_at AND ends_at - starts_at <= interval '24 hours'", name="duration"
        ),
        CheckConstraint("price_cents >= 0", name="price"),
        Index(None, "practitioner_id", "starts_at"),
        # Covers the visit summaries of the client list, which then read no table page.
        Index(
            None,
            "client_id",
            "starts_at",
            postgresql_include=[
                "status",
                "price_cents",
                "paid_cents",
                "has_late_fee",
                "currency",
                "service_id",
            ],
        ),
        Index(
            "appointments_unpaid_idx",
            "practitioner_id",
            "starts_at",
            postgresql_where=text(
                "paid_cents < price_cents AND (status <> 'cancelled' OR has_late_fee)"
            ),
        ),
        Index(None, "service_id"),
        Index(None, "series_id", postgresql_where=text("series_id IS NOT NULL")),
        Index(
            "appointments_unseen_idx",
            "practitioner_id",
            postgresql_where=text("unseen_change IS NOT NULL"),
        ),
        Index(
            "appointments_pending_reminder_idx",
            "starts_at",
            postgresql_where=text(
                "status = 'booked' AND reminder_enabled AND reminder_queued_at IS NULL"
            ),
        ),
    )

    client_id: Mapped[UUID]
    service_id: Mapped[UUID]
    series_id: Mapped[UUID | None]
    series_index: Mapped[int | None]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    status: Mapped[AppointmentStatus] = mapped_column(default=AppointmentStatus.BOOKED)
    source: Mapped[AppointmentSource] = mapped_column(default=AppointmentSource.APP)
    notes: Mapped[str | None] = mapped_column(EncryptedText)
    cancel_reason: Mapped[str | None] = mapped_column(EncryptedText)
    cancel_token: Mapped[str | None] = mapped_column(unique=True, default=generate_token)
    price_cents: Mapped[int]
    # The sum of the approved payments, which `payments.models.update_paid_cents` maintains.
    paid_cents: Mapped[int] = mapped_column(BigInteger, default=0)
    # Whether a cancelled appointment's price is owed.
    has_late_fee: Mapped[bool] = mapped_column(default=False, server_default=false())
    currency: Mapped[str] = mapped_column(String(3))
    booked_name: Mapped[str | None]
    booked_phone: Mapped[str | None]
    language: Mapped[Language | None]
    unseen_change: Mapped[UnseenChange | None]
    ics_sequence: Mapped[int] = mapped_column(default=0)
    # When `starts_at` was last set, by creation or by a move.
    scheduled_at: Mapped[datetime]
    reminder_enabled: Mapped[bool] = mapped_column(default=True)
    reminder_queued_at: Mapped[datetime | None]
    reminder_sent_at: Mapped[datetime | None]
    email_failed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]

    @property
    def interval(self) -> Interval:
        return Interval(self.starts_at, self.ends_at)

    @property
    def duration(self) -> timedelta:
        return self.ends_at - self.starts_at

    @property
    def occupies_time(self) -> bool:
        return self.status in OCCUPYING_STATUSES
