import pytest
from icalendar import Calendar

from calendula.appointments.models import AppointmentStatus
from tests.support.responses import read_error, read_json


@pytest.fixture
def cancel_path(appointment):
    return f"/cancel/{appointment.cancel_token}"


async def test_opening_the_link_changes_nothing(http, cancel_path, read_events):
    await http.get(cancel_path)

    booking = read_json(await http.get(cancel_path))

    assert (booking["status"], booking["can_cancel"]) == ("booked", True)
    assert await read_events() == []


async def test_link_reveals_nothing_about_the_client(http, cancel_path, appointment, update_record):
    await update_record(appointment, notes="Left knee")

    booking_text = str(read_json(await http.get(cancel_path))).lower()

    assert [word for word in ("camille", "durand", "knee") if word in booking_text] == []


async def test_cancellation_frees_the_slot(http, cancel_path, list_slots):
    booking = read_json(await http.post(cancel_path))

    assert (booking["status"], booking["can_cancel"]) == ("cancelled", False)
    assert "08:00" in await list_slots()


async def test_cancellation_is_listed_as_unseen(http, api, cancel_path):
    await http.post(cancel_path)

    [item] = read_json(await api.get("/activity"))
    assert item["unseen_change"] == "cancelled"


async def test_repeated_cancellation_has_one_effect_even_past_the_cutoff(
    http, cancel_path, clock, read_queued_emails, read_events
):
    await http.post(cancel_path)
    clock.set("2027-03-08T05:00Z")

    assert (await http.post(cancel_path)).status_code == 200
    assert len(await read_queued_emails()) == 2
    assert [event["type"] for event in await read_events()] == ["booking.cancelled"]


async def test_cancellation_three_hours_before_the_start_is_refused(http, cancel_path, clock):
    clock.set("2027-03-08T05:00Z")

    assert read_error(await http.post(cancel_path)) == (409, "cancel_cutoff_passed")
    booking = read_json(await http.get(cancel_path))
    assert (booking["status"], booking["can_cancel"]) == ("booked", False)


@pytest.mark.parametrize(
    ("now", "expected_status"), [("2027-03-07T08:00:00Z", 200), ("2027-03-07T08:00:01Z", 409)]
)
async def test_cutoff_is_inclusive(http, cancel_path, clock, now, expected_status):
    clock.set(now)

    assert (await http.post(cancel_path)).status_code == expected_status


async def test_completed_appointment_cannot_be_cancelled(
    http, cancel_path, appointment, update_record, clock
):
    clock.set("2027-03-08T10:00Z")
    await update_record(appointment, status=AppointmentStatus.COMPLETED)

    assert read_error(await http.post(cancel_path)) == (409, "cancel_cutoff_passed")


async def test_cancellation_works_while_booking_is_closed(
    http, cancel_path, practitioner, update_record
):
    await update_record(practitioner, booking_enabled=False)

    assert read_json(await http.post(cancel_path))["status"] == "cancelled"


@pytest.mark.parametrize("method", ["GET", "POST"])
@pytest.mark.parametrize("token", ["unknown", "%20"])
async def test_unknown_token_is_not_found(http, appointment, method, token):
    assert read_error(await http.request(method, f"/cancel/{token}")) == (404, "not_found")


async def test_calendar_download_holds_the_appointment(http, cancel_path, appointment):
    response = await http.get(f"{cancel_path}/calendar.ics")

    [event] = Calendar.from_ical(response.content).events
    assert response.headers["Content-Type"] == "text/calendar; charset=utf-8"
    assert (event.start, event.end) == appointment.interval
