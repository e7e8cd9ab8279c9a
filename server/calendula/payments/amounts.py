"""How much of an appointment is paid, and when the remainder is due."""

from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ColumnElement, and_, literal_column, or_

from calendula.appointments.models import Appointment, AppointmentStatus

DUE_CENTS = Appointment.price_cents - Appointment.paid_cents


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

    A cancelled appointment keeps its price, which is owed only as a late fee.
    """
    return and_(
        Appointment.starts_at <= now,
        # Without parameters, a prepared statement can use `appointments_unpaid_idx`.
        or_(
            Appointment.status != literal_column(f"'{AppointmentStatus.CANCELLED}'"),
            Appointment.has_late_fee,
        ),
        Appointment.paid_cents < Appointment.price_cents,
    )
