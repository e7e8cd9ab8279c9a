"""Everything stored about one client, as a document that they can read."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from babel.dates import format_date
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from calendula.appointments.models import Appointment
from calendula.clients.models import Client
from calendula.exports.texts import CATALOG, describe_payment_method, describe_payment_status
from calendula.localization.catalogs import translate
from calendula.localization.formats import Formatter
from calendula.payments.models import Payment
from calendula.practitioners.models import Practitioner
from calendula.services.models import Service
from calendula.templating import Detail, render_template


@dataclass(frozen=True)
class RecordEntry:
    heading: str
    details: list[Detail]
    notes: str | None = None


@dataclass(frozen=True)
class RecordView:
    title: str
    subtitle: str
    sections: dict[str, list[RecordEntry]]


class RecordPresenter:
    """Builds the document's entries in the practitioner's language and timezone."""

    def __init__(self, practitioner: Practitioner) -> None:
        self.language = practitioner.language
        self.formatter = Formatter(self.language, practitioner.country, practitioner.timezone)

    def get_text(self, key: str, **values: object) -> str:
        return CATALOG.translate(self.language, key, **values)

    def format_flag(self, flag: bool) -> str:
        return self.get_text("record.yes" if flag else "record.no")

    def format_instant(self, instant: datetime) -> str:
        date, time = self.formatter.format_date(instant), self.formatter.format_time(instant)
        return translate(self.language, "email.date_time", date=date, time=time)

    def build_details(self, values: dict[str, object]) -> list[Detail]:
        return [Detail(self.get_text(key), str(value)) for key, value in values.items() if value]

    def describe_client(self, client: Client) -> RecordEntry:
        birth_date = client.birth_date
        values: dict[str, object] = {
            "record.email": client.email,
            "record.phone": client.phone,
            "record.birth_date": birth_date
            and format_date(birth_date, "long", self.formatter.locale),
            "record.created_at": self.formatter.format_date(client.created_at),
            "record.consent_at": client.consent_at and self.format_instant(client.consent_at),
            "record.emails_enabled": self.format_flag(client.emails_enabled),
            "record.reminders_enabled": self.format_flag(client.reminders_enabled),
            "record.reminder_lead": client.reminder_lead_h,
            "record.booking_blocked": self.format_flag(client.booking_blocked),
            "record.archived": self.format_flag(client.archived),
        }
        return RecordEntry("", self.build_details(values), client.notes)

    def describe_appointment(self, appointment: Appointment, service_name: str) -> RecordEntry:
        minute_count = (appointment.ends_at - appointment.starts_at) // timedelta(minutes=1)
        values: dict[str, object] = {
            "column.service": service_name,
            "record.duration": self.get_text("record.minutes", count=minute_count),
            "column.status": self.get_text(f"appointment_status.{appointment.status}"),
            "record.price": self.formatter.format_money(
                appointment.price_cents, appointment.currency
            ),
            "record.source": self.get_text(f"appointment_source.{appointment.source}"),
            "record.booked_name": appointment.booked_name,
            "record.booked_phone": appointment.booked_phone,
            "record.cancel_reason": appointment.cancel_reason,
        }
        heading = self.format_instant(appointment.starts_at)
        return RecordEntry(heading, self.build_details(values), appointment.notes)

    def describe_payment(self, payment: Payment) -> RecordEntry:
        values: dict[str, object] = {
            "column.amount": self.formatter.format_money(payment.amount_cents, payment.currency),
            "column.method": describe_payment_method(payment, self.language),
            "record.card": " ".join(filter(None, [payment.card_brand, payment.last4])),
            "column.status": describe_payment_status(payment, self.language),
            "column.receipt_number": payment.receipt_number,
        }
        return RecordEntry(self.formatter.format_date(payment.paid_at), self.build_details(values))


async def render_client_record(
    session: AsyncSession, practitioner: Practitioner, client: Client, now: datetime
) -> str:
    appointments = await session.execute(
        select(Appointment, Service.name)
        .join(Service, Service.id == Appointment.service_id)
        .where(Appointment.client_id == client.id)
        .order_by(Appointment.starts_at)
    )
    payments = await session.scalars(
        select(Payment).where(Payment.client_id == client.id).order_by(Payment.paid_at)
    )
    presenter = RecordPresenter(practitioner)
    entries_by_key = {
        "record.details": [presenter.describe_client(client)],
        "record.appointments": [presenter.describe_appointment(*row) for row in appointments],
        "record.payments": [presenter.describe_payment(payment) for payment in payments],
    }
    view = RecordView(
        title=client.full_name,
        subtitle=presenter.get_text(
            "record.subtitle",
            practitioner=practitioner.display_name,
            date=presenter.formatter.format_date(now),
        ),
        sections={
            presenter.get_text(key): entries for key, entries in entries_by_key.items() if entries
        },
    )
    return render_template(
        "client_record.html",
        practitioner.language,
        view=view,
        notes_label=presenter.get_text("record.notes"),
    )
