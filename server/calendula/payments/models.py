from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    Connection,
    Index,
    String,
    UniqueConstraint,
    event,
    func,
    inspect,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, Mapper, mapped_column

from calendula.appointments.models import Appointment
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


@event.listens_for(Payment, "after_insert")
@event.listens_for(Payment, "after_update")
def update_paid_cents(_: Mapper[Payment], connection: Connection, payment: Payment) -> None:
    """Store the sum on the appointment, so that an index finds the unpaid ones.

    `lock_schedule` serializes each payment's creation and changes of status. Its amount and its
    appointment never change.
    """
    if not inspect(payment).attrs.status.history.has_changes():
        return
    paid_cents = select(func.coalesce(func.sum(Payment.amount_cents), 0)).where(
        Payment.appointment_id == payment.appointment_id, Payment.status == PaymentStatus.APPROVED
    )
    connection.execute(
        update(Appointment)
        .where(Appointment.id == payment.appointment_id)
        .values(paid_cents=paid_cents.scalar_subquery())
    )
