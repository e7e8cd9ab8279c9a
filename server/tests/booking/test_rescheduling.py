import pytest

from calendula.appointments.models import AppointmentStatus
from tests.support.clock import parse_instant
from tests.support.responses import read_error, read_json

NEW_START = "2027-03-09T09:00:00Z"


@pytest.fixture
def reschedule(http, appointment):
    async def post(starts_at=NEW_START):
        path = f"/reschedule/{appointment.cancel_token}"
        return await http.post(path, json={"starts_at": starts_at})

    return post


@pytest.fixture
def get_days(http, appointment):
    async def get():
        params = {"from": "2027-03-08", "to": "2027-03-08"}
        return await http.get(f"/reschedule/{appointment.cancel_token}", params=params)

    return get


async def test_own_time_is_offered(get_days):
    [day] = read_json(await get_days())["days"]

    assert day["slots"][0] == "2027-03-08T08:00:00Z"


async def test_own_time_and_buffer_do_not_block(reschedule, practitioner, update_record):
    await update_record(practitioner, buffer_min=15)

    assert (await reschedule("2027-03-08T08:15:00Z")).status_code == 200


async def test_reschedule_keeps_the_duration_and_the_token(reschedule, appointment, update_record):
    await update_record(appointment, ends_at=parse_instant("2027-03-08T08:40Z"))

    booking = read_json(await reschedule())

    assert (booking["starts_at"], booking["ends_at"]) == (NEW_START, "2027-03-09T09:40:00Z")
    assert booking["cancel_token"] == appointment.cancel_token


async def test_reschedule_is_listed_as_unseen(reschedule, api):
    await reschedule()

    [item] = read_json(await api.get("/activity"))
    assert item["unseen_change"] == "rescheduled"


async def test_replay_has_one_effect_even_within_the_new_cutoff(
    reschedule, read_queued_emails, read_events
):
    statuses = [(await reschedule("2027-03-01T10:00:00Z")).status_code for _ in range(2)]

    assert statuses == [200, 200]
    assert len(await read_queued_emails()) == 2
    assert [event["type"] for event in await read_events()] == ["booking.rescheduled"]


@pytest.mark.parametrize(
    ("starts_at", "expected_code"),
    [
        (NEW_START, "slot_taken"),
        ("2027-03-10T13:00:00Z", "slot_unavailable"),
        ("2027-03-01T08:00:00Z", "slot_unavailable"),
        ("2027-05-03T08:00:00Z", "slot_unavailable"),
    ],
)
async def test_refused_slot_keeps_the_old_time(
    reschedule, appointment, factory, practitioner, starts_at, expected_code
):
    await factory.create_appointment(practitioner, starts_at=NEW_START)

    assert read_error(await reschedule(starts_at)) == (409, expected_code)
    assert (await factory.reload(appointment)).interval == appointment.interval


async def test_reschedule_past_the_cutoff_is_refused(reschedule, get_days, clock):
    clock.set("2027-03-08T05:00Z")

    assert read_error(await get_days()) == (409, "cancel_cutoff_passed")
    assert read_error(await reschedule()) == (409, "cancel_cutoff_passed")


async def test_cancelled_appointment_cannot_be_rescheduled(reschedule, appointment, update_record):
    await update_record(appointment, status=AppointmentStatus.CANCELLED)

    assert read_error(await reschedule()) == (409, "invalid_transition")


@pytest.mark.parametrize(
    ("record_name", "fields"),
    [
        ("practitioner", {"booking_enabled": False}),
        ("client", {"booking_blocked": True}),
        ("service", {"online_bookable": False}),
        ("service", {"archived": True}),
    ],
)
async def test_reschedule_is_closed_whenever_booking_would_be(
    request, http, reschedule, appointment, update_record, record_name, fields
):
    await update_record(request.getfixturevalue(record_name), **fields)

    booking = read_json(await http.get(f"/cancel/{appointment.cancel_token}"))

    assert (booking["can_cancel"], booking["can_reschedule"]) == (True, False)
    assert read_error(await reschedule()) == (409, "booking_closed")
