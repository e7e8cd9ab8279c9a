import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from calendula.appointments.models import Appointment, AppointmentStatus
from tests.support.responses import read_error, read_field_errors, read_json


@pytest.fixture
def post_appointment(api, client, service):
    async def post(**fields):
        body = {
            "client_id": str(client.id),
            "service_id": str(service.id),
            "starts_at": "2027-03-08T10:00:00+01:00",
        }
        return await api.post("/appointments", json=body | fields)

    return post


async def test_appointment_copies_the_duration_price_and_currency(post_appointment):
    expected = {
        "starts_at": "2027-03-08T09:00:00Z",
        "ends_at": "2027-03-08T10:00:00Z",
        "price_cents": 6000,
        "currency": "EUR",
        "status": "booked",
        "source": "app",
        "client_name": "Camille Durand",
        "notes": "Left knee",
        "paid_cents": 0,
        "payment_state": "unpaid",
    }

    response = await post_appointment(notes="Left knee")

    assert response.status_code == 201
    assert response.json().items() >= expected.items()


async def test_response_has_no_cancel_token(post_appointment):
    assert "cancel_token" not in read_json(await post_appointment())


async def test_end_can_be_overridden(post_appointment):
    created = read_json(await post_appointment(ends_at="2027-03-08T09:20:00Z"))

    assert created["ends_at"] == "2027-03-08T09:20:00Z"


@pytest.mark.parametrize(
    ("fields", "expected_fields"),
    [
        ({"ends_at": "2027-03-08T09:00:00Z"}, {"ends_at": "end_before_start"}),
        ({"ends_at": "2027-03-09T09:01:00Z"}, {"ends_at": "range_too_long"}),
        ({"starts_at": "2027-03-08T09:00:00"}, {"starts_at": "invalid"}),
        ({"starts_at": "9999-12-31T23:59:00Z"}, {"starts_at": "out_of_range"}),
    ],
)
async def test_invalid_times_are_refused(post_appointment, fields, expected_fields):
    assert read_field_errors(await post_appointment(**fields)) == expected_fields


@pytest.mark.parametrize("status", [AppointmentStatus.BOOKED, AppointmentStatus.COMPLETED])
async def test_overlap_is_refused(post_appointment, create_appointment, status):
    await create_appointment("2027-03-08T09:45Z", status=status)

    assert read_error(await post_appointment()) == (409, "overlap")


@pytest.mark.parametrize("status", [AppointmentStatus.CANCELLED, AppointmentStatus.NO_SHOW])
async def test_cancelled_and_missed_appointments_free_their_time(
    post_appointment, create_appointment, status
):
    await create_appointment(status=status)

    assert (await post_appointment()).status_code == 201


async def test_overlap_is_stored_when_allowed(post_appointment, appointment):
    assert (await post_appointment(allow_overlap=True)).status_code == 201


async def test_buffer_and_time_off_do_not_bind_the_practitioner(
    post_appointment, create_appointment, factory, practitioner
):
    practitioner.buffer_min = 15
    await factory.save(practitioner)
    await factory.create_time_off(practitioner, "2027-03-08T00:00Z", "2027-03-09T00:00Z")
    await create_appointment("2027-03-08T08:00Z")

    assert (await post_appointment()).status_code == 201


async def test_client_gets_a_confirmation_and_a_reminder(post_appointment, read_queued_emails):
    created = read_json(await post_appointment())

    [email] = await read_queued_emails()
    assert (email.topic, email.recipient) == ("booked", "camille@example.com")
    assert created["reminder_enabled"]


async def test_notify_client_off_sends_nothing_and_disables_the_reminder(
    post_appointment, read_queued_emails
):
    created = read_json(await post_appointment(notify_client=False))

    assert await read_queued_emails() == []
    assert not created["reminder_enabled"]


async def test_concurrent_replays_have_one_effect(
    post_appointment, factory, read_queued_emails, read_events
):
    appointment_id = str(uuid4())

    responses = await asyncio.gather(*(post_appointment(id=appointment_id) for _ in range(4)))

    assert [read_json(response)["id"] for response in responses] == [appointment_id] * 4
    assert len(await factory.fetch_all(select(Appointment))) == 1
    assert len(await read_queued_emails()) == 1
    assert await read_events() == [
        {"type": "data.changed", "resource": "appointments", "id": appointment_id}
    ]


async def test_archived_client_is_restored(post_appointment, factory, client):
    client.archived = True
    await factory.save(client)

    await post_appointment()

    assert not (await factory.reload(client)).archived


async def test_deleted_client_is_not_found(post_appointment, api, client):
    await api.delete(f"/clients/{client.id}")

    assert read_error(await post_appointment()) == (404, "not_found")


@pytest.mark.parametrize("field", ["id", "client_id", "service_id"])
async def test_another_practitioners_record_is_not_found(post_appointment, factory, field):
    foreign = await factory.create_appointment(await factory.create_practitioner())

    response = await post_appointment(**{field: str(getattr(foreign, field))})

    assert read_error(response) == (404, "not_found")
