from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Identity, Index, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column

from calendula.database import Base, OwnedRecord
from calendula.encryption import EncryptedText


class EmailKind(StrEnum):
    APPOINTMENT = auto()
    REMINDER = auto()
    PRACTITIONER_NOTICE = auto()
    RECEIPT = auto()
    PASSWORD_RESET = auto()


class EmailStatus(StrEnum):
    QUEUED = auto()
    SENT = auto()
    FAILED = auto()
    DISCARDED = auto()


class DevicePlatform(StrEnum):
    IOS = auto()
    ANDROID = auto()


class OutboxEmail(Base):
    """An email to send. `content` is erased when `status` leaves `queued`."""

    __tablename__ = "outbox_emails"
    __table_args__ = (Index(None, "next_attempt_at", postgresql_where=text("status = 'queued'")),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    position: Mapped[int] = mapped_column(BigInteger, Identity())
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), index=True
    )
    client_id: Mapped[UUID | None] = mapped_column(index=True)
    appointment_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    kind: Mapped[EmailKind]
    status: Mapped[EmailStatus] = mapped_column(default=EmailStatus.QUEUED)
    content: Mapped[str | None] = mapped_column(EncryptedText)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime]
    created_at: Mapped[datetime]


class DeviceToken(OwnedRecord):
    __tablename__ = "device_tokens"
    __table_args__ = (Index(None, "practitioner_id"),)

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
    push_token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[DevicePlatform]
