"""Receipt numbers and snapshots.

Approval gives a payment its number and records what was paid for. The receipt is issued when the
practice details are recorded too: at once if they are known, otherwise after the practitioner has
been asked for them. An issued receipt changes only by its status and by the client's deletion.
"""

from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from calendula.appointments.models import Appointment, AppointmentStatus
from calendula.clients.models import Client
from calendula.errors import ConflictError, ErrorCode
from calendula.payments.models import Payment, PaymentStatus
from calendula.payments.schemas import Receipt, ReceiptIssuer, ReceiptSnapshot, ReceiptStatus
from calendula.practitioners.models import Practitioner
from calendula.services.models import Service

_MISSED_STATUSES = (AppointmentStatus.NO_SHOW, AppointmentStatus.CANCELLED)
_RECEIPT_STATUS_BY_PAYMENT_STATUS = {
    PaymentStatus.APPROVED: ReceiptStatus.PAID,
    PaymentStatus.REFUNDED: ReceiptStatus.REFUNDED,
    PaymentStatus.CANCELLED: ReceiptStatus.VOID,
}


async def create_receipt(
    session: AsyncSession, practitioner: Practitioner, payment: Payment, now: datetime
) -> None:
    """Number and snapshot a payment that has just been approved, under `lock_schedule`."""
    year = now.astimezone(ZoneInfo(practitioner.timezone)).year
    last_sequence = await session.scalar(
        select(func.max(Payment.receipt_sequence)).where(
            Payment.practitioner_id == practitioner.id, Payment.receipt_year == year
        )
    )
    payment.receipt_year = year
    payment.receipt_sequence = (last_sequence or 0) + 1
    snapshot = await _build_snapshot(session, practitioner, payment)
    payment.receipt = snapshot.model_dump(mode="json")
    if await _are_practice_details_known(session, practitioner):
        issue_receipt(practitioner, payment)


async def _build_snapshot(
    session: AsyncSession, practitioner: Practitioner, payment: Payment
) -> ReceiptSnapshot:
    appointment = service = client = None
    if payment.appointment_id:
        appointment = await session.get_one(Appointment, payment.appointment_id)
        service = await session.get_one(Service, appointment.service_id)
        client = await session.get_one(Client, appointment.client_id)
    return ReceiptSnapshot(
        number=payment.receipt_number,
        language=(appointment.language if appointment else None) or practitioner.language,
        country=practitioner.country,
        timezone=practitioner.timezone,
        client_id=client.id if client else None,
        client_name=client.full_name if client and not client.deleted_at else None,
        service_name=service.name if service else None,
        session_starts_at=appointment.starts_at if appointment else None,
        is_missed_appointment=appointment is not None and appointment.status in _MISSED_STATUSES,
        paid_at=payment.paid_at,
        amount_cents=payment.amount_cents,
        currency=payment.currency,
        method=payment.method,
        method_detail=payment.method_detail,
        card_brand=payment.card_brand,
        last4=payment.last4,
    )


async def _are_practice_details_known(session: AsyncSession, practitioner: Practitioner) -> bool:
    """Some professions have no registration number, so an earlier receipt also settles it."""
    if practitioner.address and practitioner.registration_number:
        return True
    has_issued_receipt = exists().where(
        Payment.practitioner_id == practitioner.id, Payment.receipt_issuer.is_not(None)
    )
    return bool(await session.scalar(select(has_issued_receipt)))


def issue_receipt(practitioner: Practitioner, payment: Payment) -> None:
    """Record the current practice details on the receipt, unless it is already issued."""
    if payment.receipt is None:
        raise ConflictError(ErrorCode.RECEIPT_UNAVAILABLE, "The payment was never approved.")
    if payment.receipt_issuer is None:
        payment.receipt_issuer = ReceiptIssuer(
            name=practitioner.display_name,
            profession=practitioner.profession,
            address=practitioner.address,
            phone=practitioner.phone,
            registration_number=practitioner.registration_number,
            footer=practitioner.receipt_footer,
        ).model_dump(mode="json")


async def load_receipt(
    session: AsyncSession, practitioner: Practitioner, payment: Payment
) -> Receipt:
    """Return the receipt of a locked payment, issuing it if the details have become known."""
    is_awaiting_details = payment.receipt is not None and payment.receipt_issuer is None
    if is_awaiting_details and not await _are_practice_details_known(session, practitioner):
        raise ConflictError(
            ErrorCode.PRACTICE_DETAILS_REQUIRED,
            "Set address and registration_number, or POST this receipt to issue it without them.",
        )
    issue_receipt(practitioner, payment)
    status = _RECEIPT_STATUS_BY_PAYMENT_STATUS[payment.status]
    return Receipt.model_validate(
        {**(payment.receipt or {}), "issuer": payment.receipt_issuer, "status": status}
    )


async def erase_receipt_client_name(session: AsyncSession, client_id: UUID) -> None:
    """Match on the snapshot, because a payment follows its appointment to another client."""
    practitioner_id = select(Client.practitioner_id).where(Client.id == client_id)
    await session.execute(
        update(Payment)
        .where(
            Payment.practitioner_id == practitioner_id.scalar_subquery(),
            Payment.receipt.contains({"client_id": str(client_id)}),
        )
        .values(receipt=Payment.receipt.concat({"client_name": None}))
    )
