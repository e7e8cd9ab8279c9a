import pytest
from sqlalchemy import select

from calendula.appointments.models import Appointment
from calendula.clients.models import Client
from tests.support.responses import read_error, read_json

PHONE = "+33612345678"


@pytest.fixture
def book_appointment(book, factory):
    async def book_and_load(**fields):
        token = read_json(await book(**fields))["cancel_token"]
        [stored] = await factory.fetch_all(select(Appointment).filter_by(cancel_token=token))
        return stored

    return book_and_load


@pytest.fixture
async def child(factory, practitioner, client, clock):
    """Shares the email of `client`, and was created later."""
    clock.advance(minutes=1)
    return await factory.create_client(practitioner, first_name="Léo", email=client.email)


async def test_unknown_email_creates_a_client_with_consent(book, factory, clock):
    await book(phone=PHONE)

    [created] = await factory.fetch_all(select(Client))
    assert (created.full_name, created.email) == ("Camille Durand", "camille@example.com")
    assert (created.phone, created.consent_at) == (PHONE, clock())


async def test_email_match_ignores_letter_case(book_appointment, client):
    appointment = await book_appointment(email="CAMILLE@Example.com")

    assert (appointment.client_id, appointment.booked_name) == (client.id, None)


async def test_another_practitioners_client_is_not_matched(book_appointment, factory):
    other = await factory.create_practitioner()
    await factory.create_client(other, email="camille@example.com", booking_blocked=True)

    appointment = await book_appointment()

    [matched] = await factory.fetch_all(select(Client).filter_by(id=appointment.client_id))
    assert matched.practitioner_id != other.id


@pytest.mark.parametrize("for_other_person", [False, True])
async def test_shared_email_prefers_the_same_name(book_appointment, child, for_other_person):
    appointment = await book_appointment(first_name="leo", for_other_person=for_other_person)

    assert (appointment.client_id, appointment.booked_name) == (child.id, None)


async def test_shared_email_falls_back_to_the_oldest_client(book_appointment, client, child):
    assert (await book_appointment(first_name="Cam")).client_id == client.id


async def test_booking_for_someone_else_creates_a_client(book_appointment, client):
    appointment = await book_appointment(first_name="Zoé", for_other_person=True)

    assert appointment.client_id != client.id
    assert appointment.booked_name is None


async def test_different_name_and_phone_stay_on_the_appointment(book_appointment, client, factory):
    appointment = await book_appointment(first_name="Cam", phone=PHONE)

    stored = await factory.reload(client)
    assert (appointment.booked_name, appointment.booked_phone) == ("Cam Durand", PHONE)
    assert (stored.full_name, stored.phone) == ("Camille Durand", None)


async def test_new_phone_of_a_known_client_stays_on_the_appointment(book_appointment, client):
    appointment = await book_appointment(phone=PHONE)

    assert (appointment.booked_name, appointment.booked_phone) == (None, PHONE)


async def test_response_does_not_reveal_whether_the_client_was_known(book, client):
    known = read_json(await book(first_name="Cam"))
    unknown = read_json(await book("2027-03-08T09:00:00Z", email="hugo@example.com"))

    differing_fields = {name for name in known | unknown if known[name] != unknown[name]}
    assert differing_fields == {"starts_at", "ends_at", "cancel_deadline", "cancel_token"}


async def test_archived_client_is_restored(book, client, update_record, factory):
    await update_record(client, archived=True)

    await book()

    assert not (await factory.reload(client)).archived


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"email": "Camille@example.com"}, id="email"),
        pytest.param({"first_name": "Zoé", "for_other_person": True}, id="email and another name"),
        pytest.param({"email": "other@example.com", "phone": PHONE}, id="phone"),
    ],
)
async def test_blocked_client_gets_the_answer_of_a_closed_page(
    book, client, practitioner, update_record, fields
):
    await update_record(client, booking_blocked=True, phone=PHONE)
    blocked_response = await book(**fields)
    await update_record(practitioner, booking_enabled=False)
    closed_response = await book(email="hugo@example.com")

    assert read_error(blocked_response) == (409, "booking_closed")
    assert blocked_response.text == closed_response.text


async def test_blocked_client_without_a_phone_blocks_nobody_else(book, client, update_record):
    await update_record(client, booking_blocked=True)

    assert (await book(email="hugo@example.com")).status_code == 201
