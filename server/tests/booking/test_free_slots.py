import pytest

from calendula.appointments.models import AppointmentStatus
from tests.support.responses import read_error, read_field_errors, read_json

ALL_SLOTS = ["08:00", "09:00", "10:00"]


@pytest.fixture
def get_days(http, service):
    async def get(first_date, last_date):
        params = {"service": str(service.id), "from": first_date, "to": last_date}
        return await http.get("/public/anna-moreau/days", params=params)

    return get


async def test_new_account_has_an_empty_agenda_and_three_monday_slots(http):
    credentials = {"email": "noor@example.com", "password": "a long enough password"}
    tokens = read_json(await http.post("/auth/signup", json=credentials))
    headers = {"Authorization": f"Bearer {tokens['access_token']}"}
    onboarding = {
        "display_name": "Noor Haddad",
        "profession": "psychology",
        "timezone": "Europe/Paris",
        "currency": "EUR",
        "language": "en",
        "services": [
            {"name": "Session", "duration_min": 60, "price_cents": 7000, "colour": "#336699"}
        ],
        "availability": [{"weekday": 0, "start_time": "09:00", "end_time": "12:00"}],
    }
    slug = read_json(await http.post("/onboarding", json=onboarding, headers=headers))["slug"]
    [service] = read_json(await http.get(f"/public/{slug}"))["services"]

    agenda = await http.get(
        "/agenda?from=2027-03-01T00:00:00Z&to=2027-04-01T00:00:00Z", headers=headers
    )
    slots = await http.get(f"/public/{slug}/slots?service={service['id']}&date=2027-03-08")

    assert read_json(agenda) == {"appointments": [], "time_off": []}
    assert read_json(slots) == {"slots": [f"2027-03-08T{time}:00Z" for time in ALL_SLOTS]}


async def test_minimum_notice_hides_nine_oclock_at_eight(list_slots, clock):
    clock.set("2027-03-08T08:00+01:00")

    assert await list_slots() == ["09:00", "10:00"]


@pytest.mark.parametrize(
    ("date", "expected_slot_count"), [("2027-02-26", 0), ("2027-04-30", 3), ("2027-05-03", 0)]
)
async def test_slots_run_from_today_through_the_horizon(list_slots, date, expected_slot_count):
    assert len(await list_slots(date)) == expected_slot_count


@pytest.mark.parametrize(
    ("status", "expected_slots"),
    [
        (AppointmentStatus.BOOKED, ALL_SLOTS[1:]),
        (AppointmentStatus.COMPLETED, ALL_SLOTS[1:]),
        (AppointmentStatus.CANCELLED, ALL_SLOTS),
        (AppointmentStatus.NO_SHOW, ALL_SLOTS),
    ],
)
async def test_only_booked_and_completed_appointments_take_slots(
    list_slots, appointment, update_record, status, expected_slots
):
    await update_record(appointment, status=status)

    assert await list_slots() == expected_slots


async def test_another_practitioners_appointment_takes_no_slot(list_slots, factory):
    other = await factory.create_practitioner()
    await factory.create_appointment(other, starts_at="2027-03-08T08:00Z")

    assert await list_slots() == ALL_SLOTS


async def test_time_off_from_an_earlier_week_takes_slots(list_slots, factory, practitioner):
    await factory.create_time_off(practitioner, "2027-02-20T00:00Z", "2027-03-08T09:00Z")

    assert await list_slots() == ["09:00", "10:00"]


async def test_extra_hours_open_one_saturday(api, list_slots):
    extra_hours = {"date": "2027-03-06", "start_time": "09:00", "end_time": "11:00"}
    await api.post("/extra-hours", json=extra_hours)

    assert await list_slots("2027-03-06") == ["08:00", "09:00"]
    assert await list_slots("2027-03-13") == []


async def test_slots_step_by_duration_plus_buffer(api, list_slots):
    await api.patch("/practitioner", json={"buffer_min": 15})
    await api.put(
        "/availability", json=[{"weekday": 0, "start_time": "09:00", "end_time": "12:30"}]
    )

    assert await list_slots() == ["08:00", "09:15", "10:30"]


async def test_buffer_of_the_previous_days_appointment_takes_slots(
    api, list_slots, factory, practitioner
):
    await api.patch("/practitioner", json={"buffer_min": 30})
    await api.put(
        "/availability", json=[{"weekday": 0, "start_time": "00:00", "end_time": "02:00"}]
    )
    await factory.create_appointment(practitioner, starts_at="2027-03-07T23:00+01:00")

    assert await list_slots() == ["23:30"]


async def test_closed_booking_offers_no_slot(list_slots, practitioner, update_record):
    await update_record(practitioner, booking_enabled=False)

    assert await list_slots() == []


async def test_days_lists_only_days_with_a_free_slot(get_days, factory, practitioner):
    await factory.create_time_off(practitioner, "2027-03-08T00:00Z", "2027-03-09T10:00Z")

    days = read_json(await get_days("2027-03-06", "2027-03-09"))

    assert days == {"days": [{"date": "2027-03-09", "slots": ["2027-03-09T10:00:00Z"]}]}


async def test_days_accepts_62_days(get_days):
    assert (await get_days("2027-03-01", "2027-05-01")).is_success


@pytest.mark.parametrize(
    ("last_date", "expected_code"),
    [("2027-05-02", "range_too_long"), ("2027-02-28", "end_before_start")],
)
async def test_invalid_days_range_is_refused(get_days, last_date, expected_code):
    assert read_field_errors(await get_days("2027-03-01", last_date)) == {"to": expected_code}


async def test_days_of_an_offline_service_are_not_found(get_days, service, update_record):
    await update_record(service, online_bookable=False)

    assert read_error(await get_days("2027-03-01", "2027-03-07")) == (404, "not_found")
