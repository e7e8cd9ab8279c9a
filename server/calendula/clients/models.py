from datetime import date, datetime

from sqlalchemy import Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from calendula.database import OwnedRecord
from calendula.encryption import EncryptedText
from calendula.localization.catalogs import translate
from calendula.localization.language import Language


class Client(OwnedRecord):
    __tablename__ = "clients"
    __table_args__ = (
        UniqueConstraint("practitioner_id", "id"),
        Index(None, "practitioner_id", "email"),
        Index(None, "practitioner_id", "phone", postgresql_where=text("booking_blocked")),
        Index(None, "practitioner_id", "created_at", "id"),
    )

    first_name: Mapped[str]
    last_name: Mapped[str] = mapped_column(default="")
    email: Mapped[str | None]
    phone: Mapped[str | None]
    birth_date: Mapped[date | None]
    notes: Mapped[str] = mapped_column(EncryptedText, default="")
    consent_at: Mapped[datetime | None]
    archived: Mapped[bool] = mapped_column(default=False)
    emails_enabled: Mapped[bool] = mapped_column(default=True)
    booking_blocked: Mapped[bool] = mapped_column(default=False)
    reminders_enabled: Mapped[bool] = mapped_column(default=True)
    reminder_lead_h: Mapped[int | None]
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]

    @property
    def full_name(self) -> str:
        return f"{self.first_name} {self.last_name}".strip()

    def get_display_name(self, language: Language) -> str:
        return translate(language, "deleted_client") if self.deleted_at else self.full_name
