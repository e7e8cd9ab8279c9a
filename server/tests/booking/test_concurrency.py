import asyncio
from collections import Counter

import pytest
from sqlalchemy import select

from calendula.appointments.models import Appointment
from calendula.clients.models import Client
from tests.support.clock import parse_instant

CONTESTED_SLOTS = [f"2027-03-{day:02}T09:00:00Z" for day in (9, 10, 11, 12, 15)]


def count_outcomes(responses):
    return Counter("success" if item.is_success else item.json()["code"] for item in responses)


@pytest.fixture
def count_appointments(factory):
    async def count(starts_at):
        query = select(Appointment).filter_by(starts_at=parse_instant(starts_at))
        return len(await factory.fetch_all(query))

    return count


async def test_one_of_fifty_bookings_across_two_processes_wins(
    book, start_api_processes, count_appointments
):
    processes = await start_api_processes(2)
    slot = CONTESTED_SLOTS[0]

    responses = await asyncio.gather(
        *(
            book(slot, via=processes[index % 2].http, email=f"client-{index}@example.com")
            for index in range(50)
        )
    )

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 49}
    assert count_outcomes(responses) == {"success": 1, "slot_taken": 49}
    assert await count_appointments(slot) == 1


async def test_reschedule_racing_a_booking_has_one_winner(
    book, http, appointment, count_appointments
):
    for slot in CONTESTED_SLOTS:
        responses = await asyncio.gather(
            http.post(f"/reschedule/{appointment.cancel_token}", json={"starts_at": slot}),
            book(slot, email="hugo@example.com"),
        )

        assert count_outcomes(responses) == {"success": 1, "slot_taken": 1}
        assert await count_appointments(slot) == 1


async def test_practitioners_move_racing_a_booking_has_one_winner(
    book, api, appointment, count_appointments
):
    for slot in CONTESTED_SLOTS:
        responses = await asyncio.gather(
            api.patch(f"/appointments/{appointment.id}", json={"starts_at": slot}), book(slot)
        )

        assert count_outcomes(responses)["success"] == 1
        assert await count_appointments(slot) == 1


@pytest.mark.parametrize("path", ["/appointments", "/series"])
async def test_practitioners_create_racing_a_booking_has_one_winner(
    book, api, client, service, count_appointments, path
):
    body = {"client_id": str(client.id), "service_id": str(service.id)}
    if path == "/series":
        body |= {"interval_weeks": 4, "count": 2}

    for slot in CONTESTED_SLOTS:
        responses = await asyncio.gather(
            api.post(path, json={**body, "starts_at": slot}), book(slot)
        )

        assert count_outcomes(responses)["success"] == 1
        assert await count_appointments(slot) == 1


async def test_concurrent_bookings_of_a_new_email_create_one_client(book, factory):
    responses = await asyncio.gather(*(book(slot) for slot in CONTESTED_SLOTS))

    assert count_outcomes(responses) == {"success": len(CONTESTED_SLOTS)}
    assert len(await factory.fetch_all(select(Client))) == 1
