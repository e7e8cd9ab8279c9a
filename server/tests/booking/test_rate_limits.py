import pytest

from tests.support.responses import read_error, read_json

SLOTS = [f"2027-03-{day:02}T{hour:02}:00:00Z" for day in range(8, 12) for hour in range(8, 11)]
RATE_LIMITED = (429, "rate_limited")


@pytest.fixture
async def ten_bookings_from_one_address(book):
    for index, slot in enumerate(SLOTS[:10]):
        read_json(await book(slot, email=f"client-{index}@example.com"))


async def test_eleventh_booking_from_one_address_is_refused(ten_bookings_from_one_address, book):
    response = await book(SLOTS[10])

    assert read_error(response) == RATE_LIMITED
    assert response.headers["Retry-After"] == "3600"


async def test_another_address_can_still_book(ten_bookings_from_one_address, book, create_http):
    assert (await book(SLOTS[10], via=create_http("192.0.2.2"))).status_code == 201


async def test_limit_ends_after_an_hour(ten_bookings_from_one_address, book, clock):
    clock.advance(hours=1)

    assert (await book(SLOTS[10])).status_code == 201


async def test_limit_is_per_practitioner(ten_bookings_from_one_address, http, factory):
    other = await factory.create_practitioner()
    await factory.create_hours(other, weekdays=[0])
    body = {
        "service_id": str((await factory.create_service(other)).id),
        "starts_at": SLOTS[0],
        "first_name": "Hugo",
        "last_name": "Petit",
        "email": "client-0@example.com",
        "consent": True,
    }

    assert (await http.post(f"/public/{other.slug}/book", json=body)).status_code == 201


async def test_eleventh_booking_for_one_email_is_refused(book, create_http):
    responses = [
        await book(slot, via=create_http(f"192.0.2.{index}"))
        for index, slot in enumerate(SLOTS[:11])
    ]

    assert [response.status_code for response in responses] == [201] * 10 + [429]


async def test_lost_races_do_not_count(book, appointment):
    for _ in range(11):
        assert read_error(await book(SLOTS[0])) == (409, "slot_taken")

    assert (await book(SLOTS[1])).status_code == 201


async def test_eleventh_reschedule_of_one_appointment_is_refused(http, appointment):
    responses = [
        await http.post(f"/reschedule/{appointment.cancel_token}", json={"starts_at": slot})
        for slot in SLOTS[1:]
    ]

    assert [response.status_code for response in responses] == [200] * 10 + [429]
