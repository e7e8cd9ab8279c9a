from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Integer, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from calendula.auth.models import Account
from calendula.database import Base
from calendula.localization.language import Language


class Profession(StrEnum):
    OSTEOPATHY = auto()
    PSYCHOLOGY = auto()
    NATUROPATHY = auto()
    HYPNOTHERAPY = auto()
    DIETETICS = auto()
    COMPLEMENTARY_THERAPY = auto()
    OTHER = auto()


class Practitioner(Base):
    __tablename__ = "practitioners"

    id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
    )
    display_name: Mapped[str]
    profession: Mapped[Profession]
    slug: Mapped[str] = mapped_column(unique=True)
    intro: Mapped[str] = mapped_column(default="")
    timezone: Mapped[str]
    currency: Mapped[str] = mapped_column(String(3))
    language: Mapped[Language]
    country: Mapped[str | None] = mapped_column(String(2))
    address: Mapped[str | None]
    phone: Mapped[str | None]
    registration_number: Mapped[str | None]
    receipt_footer: Mapped[str | None]
    booking_enabled: Mapped[bool] = mapped_column(default=True)
    min_notice_min: Mapped[int] = mapped_column(default=120)
    horizon_days: Mapped[int] = mapped_column(default=60)
    cancel_cutoff_h: Mapped[int] = mapped_column(default=24)
    buffer_min: Mapped[int] = mapped_column(default=0)
    # NULL turns reminders off, so the type must not replace an explicit None with the default.
    reminder_lead_h: Mapped[int | None] = mapped_column(Integer().evaluates_none(), default=48)
    notify_by_email: Mapped[bool] = mapped_column(default=True)
    notify_by_push: Mapped[bool] = mapped_column(default=True)
    payment_account_id: Mapped[str | None]
    calendar_feed_token: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[datetime]

    account: Mapped[Account] = relationship(lazy="joined", innerjoin=True)

    @property
    def email(self) -> str:
        return self.account.email


class ReservedSlug(Base):
    """A practitioner's current or earlier slug. Earlier ones stay valid for printed QR codes."""

    __tablename__ = "reserved_slugs"

    slug: Mapped[str] = mapped_column(primary_key=True)
    practitioner_id: Mapped[UUID] = mapped_column(
        ForeignKey("practitioners.id", ondelete="CASCADE"), index=True
    )
