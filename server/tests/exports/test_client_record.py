from datetime import date

import pytest

from calendula.appointments.models import AppointmentStatus
from calendula.localization.language import Language


@pytest.fixture
async def appointment(factory, practitioner):
    client = await factory.create_client(
        practitioner,
        email="camille@example.com",
        phone="+33639980001",
        birth_date=date(1990, 4, 3),
        notes="<b>Back</b> pain",
    )
    return await factory.create_appointment(
        practitioner,
        client=client,
        starts_at="2027-02-01T09:00:00Z",
        status=AppointmentStatus.CANCELLED,
        notes="Stretching advised",
        cancel_reason="Influenza",
        booked_name="Lou Durand",
    )


async def export_record(api, appointment):
    return (await api.get(f"/exports/clients/{appointment.client_id}")).raise_for_status().text


async def test_record_holds_details_appointments_and_payments(api, factory, appointment):
    await factory.create_payment(appointment, amount_cents=2550, card_brand="Visa", last4="4242")

    document = await export_record(api, appointment)

    expected_texts = [
        *["Camille Durand", "camille@example.com", "+33639980001", "3 April 1990"],
        *["1 February 2027 at 10:00", "Stretching advised", "Influenza", "Lou Durand"],
        *["€25.50", "Visa 4242"],
    ]
    assert [text for text in expected_texts if text not in document] == []


async def test_notes_stay_text(api, appointment):
    assert "&lt;b&gt;Back&lt;/b&gt; pain" in await export_record(api, appointment)


async def test_record_holds_nothing_of_another_client(api, factory, practitioner, appointment):
    other_appointment = await factory.create_appointment(practitioner, notes="Migraine")
    await factory.create_payment(other_appointment, last4="4242")

    document = await export_record(api, appointment)

    assert "Migraine" not in document
    assert "4242" not in document


async def test_record_is_in_the_practitioner_language(api, factory, practitioner, appointment):
    practitioner.language = Language.FR
    await factory.save(practitioner)

    assert "Date de naissance" in await export_record(api, appointment)


async def test_deleted_client_has_no_record(api, appointment):
    await api.delete(f"/clients/{appointment.client_id}")

    assert (await api.get(f"/exports/clients/{appointment.client_id}")).status_code == 404
