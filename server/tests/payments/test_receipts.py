import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from calendula.appointments.models import AppointmentStatus
from calendula.localization.language import Language
from calendula.payments.models import Payment

MARKUP = "<script>alert(1)</script>"


def build_receipt_path(payment):
    return f"/payments/{payment['id']}/receipt"


@pytest.fixture
def read_receipt(api):
    async def read(payment):
        return (await api.get(build_receipt_path(payment))).raise_for_status().json()

    return read


@pytest.fixture
def edit_profile(api):
    async def edit(**fields):
        (await api.patch("/practitioner", json=fields)).raise_for_status()

    return edit


async def test_concurrent_approvals_get_consecutive_numbers(
    factory, practitioner, create_payment, patch_payment
):
    appointments = [await factory.create_appointment(practitioner) for _ in range(10)]
    payments = [
        await create_payment(appointment_id=str(appointment.id), method="card_present")
        for appointment in appointments
    ]

    responses = await asyncio.gather(*(patch_payment(item, status="approved") for item in payments))

    numbers = sorted(response.json()["receipt_number"] for response in responses)
    assert numbers == [f"2027-{sequence:04d}" for sequence in range(1, 11)]


async def test_numbers_restart_at_the_local_new_year(create_payment, clock):
    await create_payment()
    clock.set("2027-12-31T23:30:00Z")

    assert (await create_payment())["receipt_number"] == "2028-0001"


async def test_each_practitioner_has_their_own_numbers(create_payment, create_http, factory):
    await create_payment()
    other_api = create_http(
        headers=await factory.create_headers(await factory.create_practitioner())
    )

    response = await other_api.post("/payments", json={"amount_cents": 100, "method": "cash"})

    assert response.json()["receipt_number"] == "2027-0001"


async def test_receipt_has_what_an_insurer_needs(create_payment, read_receipt):
    payment = await create_payment(
        amount_cents=6050, method="other", method_detail="transfer", paid_at="2027-02-27T23:30:00Z"
    )

    html = (await read_receipt(payment))["html"]

    for expected in (
        *("Receipt 2027-0001", "Anna Moreau", "Osteopath", "12 rue des Tilleuls<br>69003 Lyon"),
        *("RPPS 10101010101", "VAT exempt", "Camille Durand", "Consultation", "26 February 2027"),
        *("28 February 2027", "€60.50", "Bank transfer"),
    ):
        assert expected in html


async def test_receipt_names_the_card(create_payment, patch_payment, read_receipt):
    payment = await create_payment(method="card_present")
    await patch_payment(payment, status="approved", card_brand="visa", last4="4242")

    assert "Visa •••• 4242" in (await read_receipt(payment))["html"]


@pytest.mark.parametrize(("currency", "expected"), [("JPY", "JP¥6,000"), ("KWD", "KWD6.000")])
async def test_receipt_uses_the_minor_unit_of_the_currency(
    factory, appointment, create_payment, read_receipt, currency, expected
):
    appointment.currency = currency
    await factory.save(appointment)

    assert expected in (await read_receipt(await create_payment()))["html"]


async def test_receipt_is_in_the_booking_language(
    factory, appointment, create_payment, read_receipt
):
    appointment.language = Language.FR
    await factory.save(appointment)

    assert "Reçu 2027-0001" in (await read_receipt(await create_payment()))["html"]


@pytest.mark.parametrize("status", [AppointmentStatus.NO_SHOW, AppointmentStatus.CANCELLED])
async def test_missed_appointment_is_not_billed_as_the_service(
    factory, appointment, create_payment, read_receipt, status
):
    appointment.status = status
    await factory.save(appointment)

    html = (await read_receipt(await create_payment()))["html"]

    assert "Missed appointment fee" in html
    assert "Consultation" not in html


async def test_user_text_stays_text(edit_profile, create_payment, read_receipt):
    await edit_profile(
        display_name=MARKUP, address=MARKUP, registration_number=MARKUP, receipt_footer=MARKUP
    )

    html = (await read_receipt(await create_payment(card_brand=MARKUP, last4="4242")))["html"]

    assert "<script" not in html
    assert html.count("&lt;script&gt;") == 5


async def test_receipt_ignores_later_edits(
    api, appointment, create_payment, read_receipt, edit_profile
):
    payment = await create_payment()
    receipt = await read_receipt(payment)

    await edit_profile(display_name="A. Roux", address="Nice", language="fr", timezone="Asia/Tokyo")
    for path, fields in (
        (f"/services/{appointment.service_id}", {"name": "Massage"}),
        (f"/clients/{appointment.client_id}", {"last_name": "Petit"}),
        (f"/appointments/{appointment.id}", {"status": "no_show"}),
    ):
        (await api.patch(path, json=fields)).raise_for_status()

    assert await read_receipt(payment) == receipt


async def test_details_known_at_approval_are_kept_without_a_read(
    create_payment, read_receipt, edit_profile
):
    payment = await create_payment()

    await edit_profile(display_name="A. Roux")

    assert (await read_receipt(payment))["issuer"]["name"] == "Anna Moreau"


@pytest.mark.parametrize("field", ["address", "registration_number"])
async def test_first_receipt_waits_for_missing_details(api, edit_profile, create_payment, field):
    await edit_profile(**{field: None})
    path = build_receipt_path(await create_payment())

    responses = [await api.get(path), await api.post(f"{path}/email", json={})]

    assert {(item.status_code, item.json()["code"]) for item in responses} == {
        (409, "practice_details_required")
    }


async def test_details_added_after_approval_are_recorded_once(
    edit_profile, create_payment, read_receipt
):
    await edit_profile(address=None)
    payment = await create_payment()
    await edit_profile(address="Lyon")
    await read_receipt(payment)

    await edit_profile(address="Nice")

    assert (await read_receipt(payment))["issuer"]["address"] == "Lyon"


async def test_practitioner_without_a_registration_number_is_asked_once(
    api, edit_profile, create_payment, read_receipt
):
    await edit_profile(registration_number=None)
    (await api.post(build_receipt_path(await create_payment()))).raise_for_status()

    receipt = await read_receipt(await create_payment())

    assert receipt["issuer"]["registration_number"] is None


@pytest.mark.parametrize(("status", "expected"), [("cancelled", "Void"), ("refunded", "Refunded")])
async def test_reversed_receipt_keeps_its_number_and_is_marked(
    create_payment, patch_payment, read_receipt, status, expected
):
    payment = await create_payment()
    await patch_payment(payment, status=status)

    receipt = await read_receipt(payment)

    assert (receipt["number"], receipt["status"]) == ("2027-0001", expected.lower())
    assert f">{expected}<" in receipt["html"]
    assert (await create_payment())["receipt_number"] == "2027-0002"


async def test_payment_that_was_never_approved_has_no_receipt(api, create_payment):
    response = await api.get(build_receipt_path(await create_payment(method="card_present")))

    assert (response.status_code, response.json()["code"]) == (409, "receipt_unavailable")


async def test_deleting_the_client_keeps_the_payment_without_the_name(
    api, factory, client, create_payment, read_receipt
):
    payment = await create_payment()

    await api.delete(f"/clients/{client.id}")

    assert (await api.get("/payments")).json()["items"] == [
        payment | {"client_name": "Deleted client"}
    ]
    assert "Deleted client" in (await read_receipt(payment))["html"]
    assert "Camille" not in str(await factory.fetch_all(select(Payment.receipt)))


async def test_email_is_the_printed_document(api, create_payment, read_receipt, deliver_emails):
    payment = await create_payment()

    await api.post(f"{build_receipt_path(payment)}/email", json={})

    [email] = await deliver_emails()
    assert (email.recipients, email.subject) == (["camille@example.com"], "Your receipt 2027-0001")
    assert email.html.strip() == (await read_receipt(payment))["html"].strip()
    assert "€60.00 (Paid)" in email.text


async def test_repeated_request_sends_one_email(api, create_payment, deliver_emails):
    path, body = f"{build_receipt_path(await create_payment())}/email", {"id": str(uuid4())}
    await api.post(path, json=body)
    await deliver_emails()

    response = await api.post(path, json=body)

    assert (response.status_code, await deliver_emails()) == (202, [])


async def test_email_reaches_a_client_whose_emails_are_off(
    api, client, create_payment, deliver_emails
):
    (await api.patch(f"/clients/{client.id}", json={"emails_enabled": False})).raise_for_status()

    await api.post(f"{build_receipt_path(await create_payment())}/email", json={})

    assert len(await deliver_emails()) == 1


async def test_client_without_an_address_needs_a_typed_one(
    api, client, create_payment, deliver_emails
):
    await api.patch(f"/clients/{client.id}", json={"email": None})
    path = f"{build_receipt_path(await create_payment())}/email"

    refused = await api.post(path, json={})
    await api.post(path, json={"email": "typed@example.com"})

    assert refused.json()["fields"] == {"email": "required"}
    assert [email.recipients for email in await deliver_emails()] == [["typed@example.com"]]
