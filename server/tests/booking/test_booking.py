from uuid import uuid4

import pytest
from sqlalchemy import select

from calendula.appointments.models import Appointment
from calendula.clients.models import Client
from tests.support.responses import read_error, read_field_errors, read_json


async def test_booking_takes_its_slot(book, list_slots):
    response = await book()

    assert response.status_code == 201
    assert response.json()["ends_at"] == "2027-03-08T09:00:00Z"
    assert await list_slots() == ["09:00", "10:00"]


async def test_booking_reaches_the_practitioner(book, api, read_events):
    await book()

    [item] = read_json(await api.get("/activity"))
    assert (item["source"], item["unseen_change"], item["price_cents"]) == (
        "online",
        "booked",
        6000,
    )
    assert await read_events() == [
        {"type": "booking.created", "resource": "appointments", "id": item["id"]}
    ]


async def test_booking_emails_both_sides(book, read_queued_emails):
    await book(language="fr")

    confirmation, notice = await read_queued_emails()
    assert (confirmation.topic, confirmation.language) == ("booked", "fr")
    assert notice.type == "practitioner_notice"


async def test_any_free_quarter_hour_is_bookable(book):
    assert (await book("2027-03-08T08:15:00Z")).status_code == 201


async def test_overlapping_slot_is_taken_and_creates_no_client(book, appointment, factory):
    response = await book("2027-03-08T08:45:00Z", email="hugo@example.com")

    assert read_error(response) == (409, "slot_taken")
    assert len(await factory.fetch_all(select(Client))) == 1


async def test_slot_within_a_buffer_is_taken(book, appointment, practitioner, update_record):
    await update_record(practitioner, buffer_min=15)

    assert read_error(await book("2027-03-08T09:00:00Z")) == (409, "slot_taken")
    assert (await book("2027-03-08T09:15:00Z")).status_code == 201


@pytest.mark.parametrize(
    "starts_at",
    [
        pytest.param("2027-03-08T07:45:00Z", id="before opening"),
        pytest.param("2027-03-08T10:15:00Z", id="past closing"),
        pytest.param("2027-03-06T08:00:00Z", id="closed day"),
        pytest.param("2027-03-08T08:10:00Z", id="not a quarter hour"),
        pytest.param("2027-03-08T08:00:01Z", id="with seconds"),
        pytest.param("2027-03-01T08:00:00Z", id="within the notice"),
        pytest.param("2027-02-22T08:00:00Z", id="past"),
        pytest.param("2027-05-03T08:00:00Z", id="beyond the horizon"),
        pytest.param("2027-03-09T08:00:00Z", id="time off"),
    ],
)
async def test_unavailable_slot_is_refused(book, factory, practitioner, starts_at):
    await factory.create_time_off(practitioner, "2027-03-09T08:45Z", "2027-03-09T09:00Z")

    assert read_error(await book(starts_at)) == (409, "slot_unavailable")


async def test_closed_booking_is_refused(book, practitioner, update_record):
    await update_record(practitioner, booking_enabled=False)

    assert read_error(await book()) == (409, "booking_closed")


@pytest.mark.parametrize("fields", [{"online_bookable": False}, {"archived": True}])
async def test_service_that_is_not_offered_is_not_found(book, service, update_record, fields):
    await update_record(service, **fields)

    assert read_error(await book()) == (404, "not_found")


async def test_another_practitioners_service_is_not_found(book, factory):
    foreign = await factory.create_service(await factory.create_practitioner())

    assert read_error(await book(service_id=str(foreign.id))) == (404, "not_found")


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("first_name", " ", "required"),
        ("last_name", "", "required"),
        ("email", "camille@", "invalid_email"),
        ("phone", "06 12 34 56 78", "invalid_phone"),
        ("consent", False, "consent_required"),
    ],
)
async def test_invalid_contact_details_are_refused(book, field, value, expected_code):
    assert read_field_errors(await book(**{field: value})) == {field: expected_code}


async def test_replay_returns_the_stored_booking_without_side_effects(
    book, factory, read_queued_emails, read_events
):
    booking_id = str(uuid4())

    first = read_json(await book(id=booking_id))
    second = read_json(await book(id=booking_id, email="Camille@Example.com"))

    assert second == first
    assert len(await factory.fetch_all(select(Appointment))) == 1
    assert len(await read_queued_emails()) == 2
    assert len(await read_events()) == 1


async def test_replay_with_another_email_is_not_found(book):
    booking_id = str(uuid4())
    await book(id=booking_id)

    assert read_error(await book(id=booking_id, email="hugo@example.com")) == (404, "not_found")


async def test_id_of_an_appointment_made_in_the_app_is_not_found(book, appointment):
    assert read_error(await book(id=str(appointment.id))) == (404, "not_found")
