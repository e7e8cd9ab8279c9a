import pytest

from calendula.appointments.models import AppointmentStatus
from tests.support.responses import read_error, read_json

PAST_START = "2027-02-22T09:00Z"
INVALID_TRANSITION = (409, "invalid_transition")


@pytest.mark.parametrize(
    ("status", "new_status"),
    [
        ("booked", "cancelled"),
        ("booked", "completed"),
        ("booked", "no_show"),
        ("completed", "no_show"),
        ("completed", "booked"),
        ("no_show", "completed"),
        ("no_show", "booked"),
    ],
)
async def test_allowed_transition(create_appointment, patch_appointment, status, new_status):
    appointment = await create_appointment(PAST_START, status=AppointmentStatus(status))

    response = await patch_appointment(appointment, status=new_status)

    assert read_json(response)["status"] == new_status


@pytest.mark.parametrize(
    ("status", "new_status"),
    [
        ("cancelled", "booked"),
        ("cancelled", "completed"),
        ("cancelled", "no_show"),
        ("completed", "cancelled"),
        ("no_show", "cancelled"),
    ],
)
async def test_refused_transition(create_appointment, patch_appointment, status, new_status):
    appointment = await create_appointment(PAST_START, status=AppointmentStatus(status))

    assert read_error(await patch_appointment(appointment, status=new_status)) == INVALID_TRANSITION


@pytest.mark.parametrize("status", ["completed", "no_show"])
async def test_outcome_needs_a_started_appointment(appointment, patch_appointment, clock, status):
    clock.set("2027-03-08T08:59:59Z")
    assert read_error(await patch_appointment(appointment, status=status)) == INVALID_TRANSITION

    clock.advance(seconds=1)
    assert (await patch_appointment(appointment, status=status)).is_success


async def test_completed_appointment_cannot_move_to_the_future(
    create_appointment, patch_appointment
):
    appointment = await create_appointment(PAST_START, status=AppointmentStatus.COMPLETED)

    response = await patch_appointment(appointment, starts_at="2027-03-08T09:00:00Z")

    assert read_error(response) == INVALID_TRANSITION


@pytest.mark.parametrize("status", ["booked", "completed"])
async def test_corrected_no_show_warns_of_an_overlap(create_appointment, patch_appointment, status):
    appointment = await create_appointment(PAST_START, status=AppointmentStatus.NO_SHOW)
    await create_appointment(PAST_START)

    assert read_error(await patch_appointment(appointment, status=status)) == (409, "overlap")


async def test_cancellation_stores_the_reason_and_emails_the_client(
    appointment, patch_appointment, read_queued_emails
):
    response = await patch_appointment(appointment, status="cancelled", cancel_reason="Ill")

    assert read_json(response)["cancel_reason"] == "Ill"
    assert [email.topic for email in await read_queued_emails()] == ["cancelled"]


async def test_cancelled_appointment_cannot_move(create_appointment, patch_appointment):
    appointment = await create_appointment(status=AppointmentStatus.CANCELLED)

    response = await patch_appointment(appointment, starts_at="2027-03-09T09:00:00Z")

    assert read_error(response) == INVALID_TRANSITION


async def test_cancelled_appointment_keeps_editable_notes_and_price(
    create_appointment, patch_appointment, read_queued_emails
):
    appointment = await create_appointment(status=AppointmentStatus.CANCELLED)

    edited = read_json(await patch_appointment(appointment, notes="Late fee", price_cents=2000))

    assert (edited["notes"], edited["price_cents"]) == ("Late fee", 2000)
    assert await read_queued_emails() == []
