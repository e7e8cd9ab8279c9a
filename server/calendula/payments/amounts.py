"""How much of an appointment is paid, and when the remainder is due."""

from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ColumnElement, and_, func, select

from calendula.appointments.models import Appointment, AppointmentStatus
from calendula.payments.models import Payment, PaymentStatus

# A refund changes the payment's status, which takes it out of this sum.
PAID_CENTS = (
    select(func.coalesce(func.sum(Payment.amount_cents), 0))
    .where(Payment.appointment_id == Appointment.id, Payment.status == PaymentStatus.APPROVED)
    .correlate(Appointment)
    .scalar_subquery()
)
DUE_CENTS = Appointment.price_cents - PAID_CENTS


class PaymentState(StrEnum):
    UNPAID = auto()
    PARTLY_PAID = auto()
    PAID = auto()


def get_payment_state(paid_cents: int, price_cents: int) -> PaymentState:
    if paid_cents >= price_cents:
        return PaymentState.PAID
    return PaymentState.PARTLY_PAID if paid_cents > 0 else PaymentState.UNPAID


def build_is_due_condition(now: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    """Match the appointments that have started and are not fully paid.

    A cancelled appointment keeps its price without owing it, so it never matches.
    """
    return and_(
        Appointment.starts_at <= now,
        Appointment.status != AppointmentStatus.CANCELLED,
        DUE_CENTS > 0,
    )
