from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response

from calendula.auth.dependencies import CurrentPractitioner
from calendula.clients.models import Client
from calendula.dependencies import DatabaseSession, Now
from calendula.errors import FieldCode, InvalidFieldsError
from calendula.localization.catalogs import translate
from calendula.notifications.contents import RenderedContent
from calendula.notifications.models import EmailKind
from calendula.notifications.outbox import is_email_replayed, queue_email
from calendula.payments.models import Payment
from calendula.payments.receipt_rendering import render_receipt
from calendula.payments.receipts import issue_receipt, load_receipt
from calendula.payments.schemas import Receipt, ReceiptEmailCreate, ReceiptResponse
from calendula.records import get_owned_record

router = APIRouter(prefix="/{payment_id}/receipt")


def _build_response(receipt: Receipt) -> ReceiptResponse:
    return ReceiptResponse(**dict(receipt), html=render_receipt(receipt))


@router.get("")
async def read_receipt(
    payment_id: UUID, session: DatabaseSession, practitioner: CurrentPractitioner
) -> ReceiptResponse:
    """409 `practice_details_required` before the first receipt, while details are missing."""
    payment = await get_owned_record(session, Payment, practitioner.id, payment_id, for_update=True)
    return _build_response(await load_receipt(session, practitioner, payment))


@router.post("")
async def issue_payment_receipt(
    payment_id: UUID, session: DatabaseSession, practitioner: CurrentPractitioner
) -> ReceiptResponse:
    """Issue the receipt with the current practice details, also when some are missing."""
    payment = await get_owned_record(session, Payment, practitioner.id, payment_id, for_update=True)
    issue_receipt(practitioner, payment)
    return _build_response(await load_receipt(session, practitioner, payment))


@router.post("/email", status_code=HTTPStatus.ACCEPTED, response_class=Response)
async def email_receipt(
    payment_id: UUID,
    body: ReceiptEmailCreate,
    session: DatabaseSession,
    practitioner: CurrentPractitioner,
    now: Now,
) -> None:
    """Queue the receipt, also for a client whose `emails_enabled` is off."""
    payment = await get_owned_record(session, Payment, practitioner.id, payment_id, for_update=True)
    if await is_email_replayed(session, practitioner.id, body.id):
        return
    receipt = await load_receipt(session, practitioner, payment)
    client = await session.get(Client, receipt.client_id) if receipt.client_id else None
    recipient = body.email or (client.email if client else None)
    if recipient is None:
        raise InvalidFieldsError({"email": FieldCode.REQUIRED})
    content = RenderedContent(
        recipient=recipient,
        subject=translate(receipt.language, "receipt.subject", number=receipt.number),
        text=render_receipt(receipt, "receipt.txt"),
        html=render_receipt(receipt),
    )
    queue_email(
        session,
        EmailKind.RECEIPT,
        content,
        email_id=body.id,
        account_id=practitioner.id,
        client_id=receipt.client_id,
        appointment_ids=[payment.appointment_id] if payment.appointment_id else [],
        now=now,
    )
