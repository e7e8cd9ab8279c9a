from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field
from typing_extensions import TypedDict

from calendula.appointments.models import AppointmentStatus
from calendula.fields import (
    BLANK_AS_NONE,
    SINGLE_LINE,
    Cents,
    CreateSchema,
    Instant,
    OptionalEmail,
    ResponseSchema,
)
from calendula.localization.language import Language
from calendula.pagination import Page
from calendula.payments.models import PaymentMethod, PaymentMethodDetail, PaymentStatus
from calendula.practitioners.models import Profession

ProviderRef = Annotated[Annotated[str, Field(max_length=255), SINGLE_LINE] | None, BLANK_AS_NONE]
CardBrand = Annotated[Annotated[str, Field(max_length=40), SINGLE_LINE] | None, BLANK_AS_NONE]
Last4 = Annotated[str, Field(pattern=r"^[0-9]{4}$")] | None
InitialStatus = Literal[
    PaymentStatus.PENDING, PaymentStatus.APPROVED, PaymentStatus.DECLINED, PaymentStatus.CANCELLED
]


class PaymentCreate(CreateSchema):
    appointment_id: UUID | None = None
    amount_cents: Annotated[Cents, Field(ge=1)]
    method: PaymentMethod
    method_detail: PaymentMethodDetail | None = Field(None, description="For method `other` only.")
    status: InitialStatus | None = Field(
        None, description="Defaults to `pending` for `card_present`, otherwise to `approved`."
    )
    paid_at: Instant | None = Field(
        None, description="For methods `cash` and `other` only. Defaults to now."
    )
    provider_ref: ProviderRef = None
    card_brand: CardBrand = None
    last4: Last4 = None


class PaymentFields(TypedDict, total=False):
    status: PaymentStatus
    provider_ref: ProviderRef
    card_brand: CardBrand
    last4: Last4


class PaymentUpdate(PaymentFields, total=False):
    expected: PaymentFields


class PaymentResponse(ResponseSchema):
    id: UUID
    appointment_id: UUID | None
    client_id: UUID | None
    client_name: str | None = None
    amount_cents: int
    currency: str
    method: PaymentMethod
    method_detail: PaymentMethodDetail | None
    status: PaymentStatus
    provider_ref: str | None
    card_brand: str | None
    last4: str | None
    receipt_number: str | None
    paid_at: datetime
    created_at: datetime


class PaymentPage(Page[PaymentResponse]):
    pass


class UnpaidAppointment(ResponseSchema):
    appointment_id: UUID
    client_id: UUID
    client_name: str
    service_name: str
    starts_at: datetime
    status: AppointmentStatus
    price_cents: int
    due_cents: int
    currency: str


class UnpaidAppointmentPage(Page[UnpaidAppointment]):
    pass


class MethodTotal(ResponseSchema):
    method: PaymentMethod
    method_detail: PaymentMethodDetail | None
    total_cents: int
    payment_count: int


class MonthTotal(ResponseSchema):
    month: date = Field(description="The first day of the month.")
    total_cents: int
    methods: list[MethodTotal] = Field(description="Largest total first.")


class CurrencySummary(ResponseSchema):
    currency: str
    today_cents: int
    week_cents: int
    month_cents: int
    months: list[MonthTotal] = Field(description="Six months, the current one last.")
    unpaid_count: int
    unpaid_cents: int


class PaymentSummary(ResponseSchema):
    currencies: list[CurrencySummary] = Field(
        description="The practitioner's currency first, then any other that has an amount."
    )


class ReceiptStatus(StrEnum):
    PAID = auto()
    REFUNDED = auto()
    VOID = auto()


class ReceiptIssuer(ResponseSchema):
    name: str
    profession: Profession
    address: str | None
    phone: str | None
    registration_number: str | None
    footer: str | None


class ReceiptSnapshot(ResponseSchema):
    """The facts of a payment at its approval. `client_name` is null once the client is deleted."""

    number: str
    language: Language
    country: str | None
    timezone: str
    client_id: UUID | None
    client_name: str | None
    service_name: str | None
    session_starts_at: datetime | None
    is_missed_appointment: bool
    paid_at: datetime
    amount_cents: int
    currency: str
    method: PaymentMethod
    method_detail: PaymentMethodDetail | None
    card_brand: str | None
    last4: str | None


class Receipt(ReceiptSnapshot):
    issuer: ReceiptIssuer
    status: ReceiptStatus


class ReceiptResponse(Receipt):
    html: str = Field(description="The complete document, for print and PDF.")


class ReceiptEmailCreate(CreateSchema):
    email: OptionalEmail = Field(None, description="Defaults to the client's address.")
