import csv
import io

import pytest

from calendula.localization.language import Language
from calendula.payments.models import PaymentMethod, PaymentMethodDetail, PaymentStatus
from tests.support.clock import parse_instant

MARCH = {"from": "2027-03-01", "to": "2027-03-31"}


@pytest.fixture
async def appointment(factory, practitioner):
    client = await factory.create_client(practitioner, first_name="=Zoé", last_name="Lefèvre")
    return await factory.create_appointment(
        practitioner, client=client, starts_at="2027-02-26T09:00:00Z"
    )


async def export_rows(api, delimiter=",", **parameters):
    response = await api.get("/exports/payments", params=MARCH | parameters)
    text = response.raise_for_status().content.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline=""), delimiter=delimiter))


async def test_row_is_written_in_the_practitioner_language(api, factory, practitioner, appointment):
    practitioner.language = Language.FR
    await factory.save(practitioner)
    await factory.create_payment(
        appointment,
        amount_cents=6050,
        method=PaymentMethod.OTHER,
        method_detail=PaymentMethodDetail.CHEQUE,
        receipt_year=2027,
        receipt_sequence=7,
    )

    assert await export_rows(api, ";", include_names=True) == [
        {
            "Date du paiement": "2027-03-01",
            "Numéro de reçu": "N° 2027-0007",
            "Client": "'=Zoé Lefèvre",
            "Prestation": "Consultation",
            "Date du rendez-vous": "2027-02-26",
            "Mode de paiement": "Chèque",
            "Statut": "Payé",
            "Montant": "60,50",
            "Montant encaissé": "60,50",
            "Devise": "EUR",
        }
    ]


async def test_names_are_left_out_by_default(api, factory, appointment):
    await factory.create_payment(appointment)

    response = await api.get("/exports/payments", params=MARCH)

    assert "Consultation" in response.text
    assert "Lefèvre" not in response.text


async def test_deleted_client_is_anonymous(api, factory, appointment):
    await factory.create_payment(appointment)
    await api.delete(f"/clients/{appointment.client_id}")

    [row] = await export_rows(api, include_names=True)

    assert row["Client"] == "Deleted client"


async def test_period_follows_local_days(api, factory, appointment):
    for paid_at in ["02-28T22:59", "02-28T23:00", "03-31T21:59", "03-31T22:00"]:
        await factory.create_payment(appointment, paid_at=parse_instant(f"2027-{paid_at}:00Z"))

    rows = await export_rows(api)

    assert [row["Payment date"] for row in rows] == ["2027-03-01", "2027-03-31"]


async def test_only_approved_payments_count_as_received(api, factory, appointment):
    for sequence, status in enumerate(["approved", "refunded", "cancelled"], start=1):
        await factory.create_payment(
            appointment, status=PaymentStatus(status), receipt_year=2027, receipt_sequence=sequence
        )
    for status in ["pending", "declined", "cancelled"]:
        await factory.create_payment(appointment, status=PaymentStatus(status))

    rows = await export_rows(api)

    assert [(row["Status"], row["Amount received"]) for row in rows] == [
        ("Paid", "60.00"),
        ("Refunded", "0.00"),
        ("Cancelled", "0.00"),
    ]


@pytest.mark.parametrize(("currency", "expected_amount"), [("JPY", "6000"), ("KWD", "6.000")])
async def test_amount_uses_the_minor_unit(api, factory, appointment, currency, expected_amount):
    await factory.create_payment(appointment, currency=currency)

    [row] = await export_rows(api)

    assert row["Amount"] == expected_amount


async def test_payment_without_an_appointment_is_exported(api, factory, appointment):
    await factory.create_payment(appointment, appointment_id=None, client_id=None)

    [row] = await export_rows(api, include_names=True)

    assert (row["Client"], row["Service"], row["Amount"]) == ("", "", "60.00")


async def test_other_practitioners_are_left_out(api, factory):
    other = await factory.create_practitioner()
    await factory.create_payment(await factory.create_appointment(other))

    assert await export_rows(api) == []


async def test_file_is_an_attachment_named_after_the_period(api):
    response = await api.get("/exports/payments", params=MARCH)

    expected_header = 'attachment; filename="payments-2027-03-01-2027-03-31.csv"'
    assert response.headers["Content-Disposition"] == expected_header


@pytest.mark.parametrize(
    ("last_date", "expected_code"),
    [("2027-02-28", "end_before_start"), ("2040-01-01", "range_too_long")],
)
async def test_invalid_period_is_refused(api, last_date, expected_code):
    response = await api.get("/exports/payments", params=MARCH | {"to": last_date})

    assert response.json()["fields"] == {"to": expected_code}
