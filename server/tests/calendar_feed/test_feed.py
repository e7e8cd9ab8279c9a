import pytest
from icalendar import Calendar

from calendula.appointments.models import AppointmentStatus
from tests.support.responses import read_error, read_json


@pytest.fixture
async def feed_url(api):
    return read_json(await api.post("/calendar-feed"))["calendar_feed_url"]


async def test_feed_is_off_by_default(api):
    assert read_json(await api.get("/practitioner"))["calendar_feed_url"] is None


async def test_feed_holds_the_times_of_own_appointments_that_are_not_cancelled(
    http, feed_url, factory, practitioner
):
    appointment = await factory.create_appointment(practitioner)
    await factory.create_appointment(practitioner, status=AppointmentStatus.CANCELLED)
    await factory.create_appointment(await factory.create_practitioner())

    response = await http.get(feed_url)

    events = Calendar.from_ical(response.content).events
    assert response.headers["Content-Type"] == "text/calendar; charset=utf-8"
    assert [(event.start, event.end) for event in events] == [appointment.interval]


async def test_feed_holds_no_name_service_note_or_link(http, feed_url, factory, practitioner):
    appointment = await factory.create_appointment(practitioner, notes="Left knee")
    private_texts = ["Camille", "Durand", "Consultation", "knee", appointment.cancel_token]

    feed = (await http.get(feed_url)).text.replace("\r\n ", "")

    assert "BEGIN:VEVENT" in feed
    assert [text for text in private_texts if text in feed] == []


async def test_revoked_address_is_not_found(http, api, feed_url):
    assert (await api.delete("/calendar-feed")).status_code == 204
    assert read_error(await http.get(feed_url)) == (404, "not_found")


async def test_new_address_replaces_the_previous_one(http, api, feed_url):
    new_url = read_json(await api.post("/calendar-feed"))["calendar_feed_url"]

    assert read_error(await http.get(feed_url)) == (404, "not_found")
    assert (await http.get(new_url)).is_success
