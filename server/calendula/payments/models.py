from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, String, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from calendula.database import OwnedRecord, build_owned_foreign_key


class PaymentMethod(StrEnum):
    CARD_PRESENT = auto()
    CASH = auto()
    OTHER = auto()


class PaymentMethodDetail(StrEnum):
    CARD_TERMINAL = auto()
    CHEQUE = auto()
    TRANSFER = auto()


class PaymentStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    DECLINED = auto()
    CANCELLED = auto()
    REFUNDED = auto()


class Payment(OwnedRecord):
    __tablename__ = "payments"
    __table_args__ = (
        build_owned_foreign_key("appointment_id", "appointments"),
        build_owned_foreign_key("client_id", "clients"),
        UniqueConstraint("practitioner_id", "receipt_year", "receipt_sequence"),
        CheckConstraint("amount_cents > 0", name="amount"),
        Index(None, "practitioner_id", "paid_at", "id"),
    )

    appointment_id: Mapped[UUID | None] = mapped_column(index=True)
    client_id: Mapped[UUID | None] = mapped_column(index=True)
    amount_cents: Mapped[int]
    currency: Mapped[str] = mapped_column(String(3))
    method: Mapped[PaymentMethod]
    method_detail: Mapped[PaymentMethodDetail | None]
    status: Mapped[PaymentStatus]
    provider_ref: Mapped[str | None]
    card_brand: Mapped[str | None]
    last4: Mapped[str | None] = mapped_column(String(4))
    receipt_year: Mapped[int | None]
    receipt_sequence: Mapped[int | None]
    # A `ReceiptSnapshot`, stored at approval.
    receipt: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # A `ReceiptIssuer`, stored when the receipt is issued, which can be after the approval.
    receipt_issuer: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    paid_at: Mapped[datetime]
    created_at: Mapped[datetime]

    @property
    def receipt_number(self) -> str | None:
        if self.receipt_sequence is None:
            return None
        return f"{self.receipt_year}-{self.receipt_sequence:04d}"
