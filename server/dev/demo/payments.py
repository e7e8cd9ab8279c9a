from collections.abc import Sequence
from random import Random
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from calendula.appointments.models import Appointment, AppointmentStatus
from calendula.payments.models import Payment, PaymentMethod, PaymentMethodDetail, PaymentStatus
from calendula.payments.receipts import create_receipt
from calendula.practitioners.models import Practitioner

_METHOD_WEIGHTS = {
    (PaymentMethod.CARD_PRESENT, None): 60,
    (PaymentMethod.CASH, None): 22,
    (PaymentMethod.OTHER, PaymentMethodDetail.CHEQUE): 10,
    (PaymentMethod.OTHER, PaymentMethodDetail.TRANSFER): 8,
}
# Indexes count back from the latest completed appointment.
_UNPAID_INDEXES = {3, 11}
_PARTLY_PAID_INDEX = 4
_REFUNDED_INDEX = 17


def _build_payment(appointment: Appointment, reverse_index: int, random: Random) -> Payment:
    [(method, method_detail)] = random.choices(
        list(_METHOD_WEIGHTS), list(_METHOD_WEIGHTS.values())
    )
    payment = Payment(
        id=uuid4(),
        practitioner_id=appointment.practitioner_id,
        appointment_id=appointment.id,
        client_id=appointment.client_id,
        amount_cents=2000 if reverse_index == _PARTLY_PAID_INDEX else appointment.price_cents,
        currency=appointment.currency,
        method=method,
        method_detail=method_detail,
        status=PaymentStatus.APPROVED,
        paid_at=appointment.ends_at,
        created_at=appointment.ends_at,
    )
    if method == PaymentMethod.CARD_PRESENT:
        payment.provider_ref = f"demo_{payment.id.hex[:12]}"
        payment.card_brand = random.choice(["Visa", "Mastercard"])
        payment.last4 = f"{random.randrange(10_000):04}"
    if reverse_index == _REFUNDED_INDEX:
        payment.status = PaymentStatus.REFUNDED
    return payment


async def add_payments(
    session: AsyncSession,
    practitioner: Practitioner,
    appointments: Sequence[Appointment],
    random: Random,
) -> None:
    """Pay nearly every completed appointment. Chronological input gives ordered receipts."""
    completed = [item for item in appointments if item.status == AppointmentStatus.COMPLETED]
    for index, appointment in enumerate(completed):
        reverse_index = len(completed) - 1 - index
        if reverse_index not in _UNPAID_INDEXES:
            payment = _build_payment(appointment, reverse_index, random)
            await create_receipt(session, practitioner, payment, payment.paid_at)
            session.add(payment)
