from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from calendula.appointments.models import Appointment
from calendula.auth.dependencies import CurrentPractitioner
from calendula.clients.models import Client
from calendula.dependencies import DatabaseSession, Now
from calendula.events.publishing import publish_data_change
from calendula.events.schemas import Resource
from calendula.locks import lock_schedule
from calendula.pagination import DEFAULT_PAGE_SIZE, Cursor, PageSize
from calendula.payments.listing import load_payment_page, load_payment_response, load_unpaid_page
from calendula.payments.models import Payment
from calendula.payments.receipt_router import router as receipt_router
from calendula.payments.recording import change_payment, record_payment
from calendula.payments.schemas import (
    PaymentCreate,
    PaymentPage,
    PaymentResponse,
    PaymentSummary,
    PaymentUpdate,
    UnpaidAppointmentPage,
)
from calendula.payments.summary import load_summary
from calendula.records import find_replayed_record, get_owned_record
from calendula.updates import get_changed_fields

router = APIRouter(prefix="/payments", tags=["payments"])
router.include_router(receipt_router)


@router.get("")
async def list_payments(
    session: DatabaseSession,
    practitioner: CurrentPractitioner,
    appointment_id: UUID | None = None,
    client_id: UUID | None = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
    cursor: Cursor = None,
) -> PaymentPage:
    """Payments of every status, by `paid_at`, newest first."""
    if appointment_id:
        await get_owned_record(session, Appointment, practitioner.id, appointment_id)
    if client_id:
        await get_owned_record(session, Client, practitioner.id, client_id)
    return await load_payment_page(
        session,
        practitioner,
        appointment_id=appointment_id,
        client_id=client_id,
        limit=limit,
        cursor=cursor,
    )


@router.post("", status_code=HTTPStatus.CREATED)
async def create_payment(
    body: PaymentCreate, session: DatabaseSession, practitioner: CurrentPractitioner, now: Now
) -> PaymentResponse:
    """409 `payment_pending` for a second `pending` payment of one appointment."""
    await lock_schedule(session, practitioner.id)
    payment = await find_replayed_record(session, Payment, practitioner.id, body.id)
    if payment is None:
        payment = await record_payment(session, practitioner, body, now)
        await publish_data_change(session, practitioner.id, Resource.PAYMENTS, payment.id)
    return await load_payment_response(session, practitioner, payment)


@router.get("/summary")
async def read_payment_summary(
    session: DatabaseSession, practitioner: CurrentPractitioner, now: Now
) -> PaymentSummary:
    """Totals of approved payments. Weeks start on Monday."""
    return await load_summary(session, practitioner, now)


@router.get("/unpaid")
async def list_unpaid_appointments(
    session: DatabaseSession,
    practitioner: CurrentPractitioner,
    now: Now,
    limit: PageSize = DEFAULT_PAGE_SIZE,
    cursor: Cursor = None,
) -> UnpaidAppointmentPage:
    """Appointments that have started and have an amount due, newest first."""
    return await load_unpaid_page(session, practitioner, now=now, limit=limit, cursor=cursor)


@router.get("/{payment_id}")
async def read_payment(
    payment_id: UUID, session: DatabaseSession, practitioner: CurrentPractitioner
) -> PaymentResponse:
    payment = await get_owned_record(session, Payment, practitioner.id, payment_id)
    return await load_payment_response(session, practitioner, payment)


@router.patch("/{payment_id}")
async def update_payment(
    payment_id: UUID,
    body: PaymentUpdate,
    session: DatabaseSession,
    practitioner: CurrentPractitioner,
    now: Now,
) -> PaymentResponse:
    await lock_schedule(session, practitioner.id)
    payment = await get_owned_record(session, Payment, practitioner.id, payment_id, for_update=True)
    if changes := get_changed_fields(payment, body):
        await change_payment(session, practitioner, payment, changes, now)
        await publish_data_change(session, practitioner.id, Resource.PAYMENTS, payment.id)
    return await load_payment_response(session, practitioner, payment)
