from datetime import date

import pytest
from sqlalchemy import select

from calendula.notifications.models import OutboxEmail
from calendula.payments.models import Payment

PAST = "2027-02-01T09:00:00Z"


@pytest.fixture
async def paid_appointment(api, factory, practitioner):
    appointment = await factory.create_appointment(practitioner, starts_at=PAST)
    body = {"appointment_id": str(appointment.id), "amount_cents": 6000, "method": "cash"}
    (await api.post("/payments", json=body)).raise_for_status()
    return appointment


async def test_deleted_client_leaves_the_list(api, booked_client):
    response = await api.delete(f"/clients/{booked_client.id}")

    assert response.status_code == 204
    assert (await api.get("/clients")).json()["items"] == []


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
async def test_deleted_client_is_not_found(api, booked_client, method):
    await api.delete(f"/clients/{booked_client.id}")

    response = await api.request(method, f"/clients/{booked_client.id}", json={"notes": "Neck"})

    assert response.status_code == 404


async def test_personal_fields_are_erased(api, factory, practitioner):
    client = await factory.create_client(
        practitioner, phone="+33639980001", birth_date=date(1990, 4, 3), notes="Back pain"
    )

    await api.delete(f"/clients/{client.id}")

    stored = await factory.reload(client)
    assert (stored.full_name, stored.notes) == ("", "")
    assert (stored.email, stored.phone, stored.birth_date) == (None, None, None)


async def test_note_that_arrives_after_the_deletion_is_refused(api, paid_appointment):
    await api.delete(f"/clients/{paid_appointment.client_id}")

    response = await api.patch(f"/appointments/{paid_appointment.id}", json={"notes": "Neck"})

    assert response.status_code == 404


async def test_appointment_details_are_erased(api, factory, practitioner):
    details = {
        "notes": "Back pain",
        "cancel_reason": "In hospital",
        "booked_name": "Lou Durand",
        "booked_phone": "+33639980001",
        "cancel_token": "token",
    }
    appointment = await factory.create_appointment(practitioner, starts_at=PAST, **details)

    await api.delete(f"/clients/{appointment.client_id}")

    stored = await factory.reload(appointment)
    assert {getattr(stored, name) for name in details} == {None}


async def test_only_their_future_appointments_are_cancelled(api, factory, practitioner):
    client = await factory.create_client(practitioner)
    appointments = [
        await factory.create_appointment(practitioner, client=client, starts_at=PAST),
        await factory.create_appointment(practitioner, client=client),
        await factory.create_appointment(practitioner),
    ]

    await api.delete(f"/clients/{client.id}")

    statuses = [(await factory.reload(appointment)).status for appointment in appointments]
    assert statuses == ["booked", "cancelled", "booked"]


async def test_queued_email_is_erased_and_none_is_added(api, factory, booked_client):
    await api.delete(f"/clients/{booked_client.id}")

    emails = await factory.fetch_all(select(OutboxEmail))
    assert [(email.status, email.content) for email in emails] == [("discarded", None)]


async def test_payment_stays_with_an_anonymised_name(api, paid_appointment):
    await api.delete(f"/clients/{paid_appointment.client_id}")

    [payment] = (await api.get("/payments")).json()["items"]
    assert (payment["amount_cents"], payment["client_name"]) == (6000, "Deleted client")


async def test_name_is_erased_from_stored_receipts(api, factory, paid_appointment):
    [receipt_before] = await factory.fetch_all(select(Payment.receipt))

    await api.delete(f"/clients/{paid_appointment.client_id}")

    [receipt_after] = await factory.fetch_all(select(Payment.receipt))
    assert ("Durand" in str(receipt_before), "Durand" in str(receipt_after)) == (True, False)


async def test_replayed_create_does_not_restore_the_client(api, booked_client):
    await api.delete(f"/clients/{booked_client.id}")

    response = await api.post("/clients", json={"id": str(booked_client.id), "first_name": "Zoé"})

    assert response.is_success
    assert (await api.get("/clients")).json()["items"] == []


async def test_deletion_publishes_one_event(api, booked_client, read_events):
    await api.delete(f"/clients/{booked_client.id}")

    assert await read_events() == [
        {"type": "data.changed", "resource": "clients", "id": str(booked_client.id)}
    ]
