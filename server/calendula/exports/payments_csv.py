"""The payments of a period, as an accountant needs them."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer, load_only

from calendula.appointments.models import Appointment
from calendula.availability.wall_clock import get_day_start, get_local_date
from calendula.clients.models import Client
from calendula.exports.csv_writer import Cell, write_csv
from calendula.exports.rows import AnyRow, fetch_rows
from calendula.exports.texts import CATALOG, describe_payment_method, describe_payment_status
from calendula.localization.formats import convert_to_major_units, select_locale
from calendula.localization.language import Language
from calendula.payments.models import Payment, PaymentStatus
from calendula.practitioners.models import Practitioner
from calendula.services.models import Service

COLUMNS = (
    "payment_date",
    "receipt_number",
    "client",
    "service",
    "appointment_date",
    "method",
    "status",
    "amount",
    "amount_received",
    "currency",
)


def format_iso_date(instant: datetime | None, timezone: ZoneInfo) -> str | None:
    """Spreadsheets read an ISO 8601 date correctly in every locale."""
    return get_local_date(instant, timezone).isoformat() if instant else None


def build_cells(row: AnyRow, language: Language, timezone: ZoneInfo) -> dict[str, Cell]:
    payment, client, starts_at, service_name = row
    received_cents = payment.amount_cents if payment.status is PaymentStatus.APPROVED else 0
    # Without a prefix, a spreadsheet converts the receipt number 2027-0001 to a date.
    receipt_label = CATALOG.translate(language, "receipt_number", number=payment.receipt_number)
    return {
        "payment_date": format_iso_date(payment.paid_at, timezone),
        "receipt_number": receipt_label if payment.receipt_number else None,
        "client": client.get_display_name(language) if client else None,
        "service": service_name,
        "appointment_date": format_iso_date(starts_at, timezone),
        "method": describe_payment_method(payment, language),
        "status": describe_payment_status(payment, language),
        "amount": convert_to_major_units(payment.amount_cents, payment.currency),
        "amount_received": convert_to_major_units(received_cents, payment.currency),
        "currency": payment.currency,
    }


def write_payments(
    practitioner: Practitioner, rows: Sequence[AnyRow], include_names: bool
) -> bytes:
    language = practitioner.language
    timezone = ZoneInfo(practitioner.timezone)
    columns = [column for column in COLUMNS if include_names or column != "client"]
    cells_by_row = (build_cells(row, language, timezone) for row in rows)
    return write_csv(
        [CATALOG.translate(language, f"column.{column}") for column in columns],
        ([cells[column] for column in columns] for cells in cells_by_row),
        select_locale(language, practitioner.country),
    )


async def build_payments_csv(
    session: AsyncSession,
    practitioner: Practitioner,
    first_date: date,
    last_date: date,
    *,
    include_names: bool,
) -> bytes:
    """List the payments that were ever approved. Voided ones explain their receipt's number."""
    timezone = ZoneInfo(practitioner.timezone)
    query = (
        select(Payment, Client, Appointment.starts_at, Service.name)
        .select_from(Payment)
        .outerjoin(Client, Client.id == Payment.client_id)
        .outerjoin(Appointment, Appointment.id == Payment.appointment_id)
        .outerjoin(Service, Service.id == Appointment.service_id)
        .where(
            Payment.practitioner_id == practitioner.id,
            Payment.paid_at >= get_day_start(first_date, timezone),
            Payment.paid_at < get_day_start(last_date + timedelta(days=1), timezone),
            or_(
                Payment.status.in_([PaymentStatus.APPROVED, PaymentStatus.REFUNDED]),
                Payment.receipt_sequence.is_not(None),
            ),
        )
        .order_by(Payment.paid_at, Payment.receipt_sequence, Payment.id)
        .options(
            defer(Payment.receipt),
            defer(Payment.receipt_issuer),
            load_only(Client.first_name, Client.last_name, Client.deleted_at),
        )
    )
    rows = await fetch_rows(session, query)
    return await run_in_threadpool(write_payments, practitioner, rows, include_names)
