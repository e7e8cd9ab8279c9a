import pytest

from calendula.appointments.models import AppointmentStatus, UnseenChange
from calendula.payments.models import PaymentStatus
from tests.support.responses import read_error, read_field_errors, read_json

DAY = {"from": "2027-03-08T00:00:00+01:00", "to": "2027-03-09T00:00:00+01:00"}


def list_ids(items):
    return [str(item.id) for item in items]


async def test_agenda_holds_what_intersects_the_half_open_range(api, create_appointment):
    across_midnight = await create_appointment("2027-03-07T22:30Z")
    cancelled = await create_appointment(status=AppointmentStatus.CANCELLED)
    await create_appointment("2027-03-07T22:00Z")
    await create_appointment("2027-03-08T23:00Z")

    agenda = read_json(await api.get("/agenda", params=DAY))

    assert [item["id"] for item in agenda["appointments"]] == list_ids([across_midnight, cancelled])


async def test_agenda_holds_time_off_that_began_weeks_earlier(api, factory, practitioner):
    leave = await factory.create_time_off(practitioner, "2027-02-01T00:00Z", "2027-03-08T10:00Z")
    await factory.create_time_off(practitioner, "2027-03-01T00:00Z", "2027-03-07T23:00Z")

    agenda = read_json(await api.get("/agenda", params=DAY))

    assert [item["id"] for item in agenda["time_off"]] == list_ids([leave])


async def test_agenda_omits_other_practitioners(api, factory):
    other = await factory.create_practitioner()
    await factory.create_appointment(other, starts_at="2027-03-08T09:00Z")
    await factory.create_time_off(other, "2027-03-08T00:00Z", "2027-03-08T10:00Z")

    assert read_json(await api.get("/agenda", params=DAY)) == {"appointments": [], "time_off": []}


async def test_agenda_sums_approved_payments(api, appointment, factory):
    await factory.create_payment(appointment, amount_cents=2000)
    await factory.create_payment(appointment, amount_cents=4000, status=PaymentStatus.REFUNDED)

    [item] = read_json(await api.get("/agenda", params=DAY))["appointments"]

    assert (item["paid_cents"], item["payment_state"]) == (2000, "partly_paid")


async def test_timezone_change_keeps_each_instant(api, appointment):
    read_json(await api.patch("/practitioner", json={"timezone": "America/Los_Angeles"}))

    [item] = read_json(await api.get("/agenda", params=DAY))["appointments"]

    assert item["starts_at"] == "2027-03-08T09:00:00Z"


@pytest.mark.parametrize(
    ("range_end", "expected_code"),
    [("2027-03-07T00:00:00Z", "end_before_start"), ("2029-01-01T00:00:00Z", "range_too_long")],
)
async def test_invalid_range_is_refused(api, range_end, expected_code):
    response = await api.get("/agenda", params={**DAY, "to": range_end})

    assert read_field_errors(response) == {"to": expected_code}


async def test_list_without_a_client_has_every_client(
    api, factory, practitioner, create_appointment
):
    earlier = await create_appointment()
    later = await create_appointment(
        "2027-03-09T09:00Z", client=await factory.create_client(practitioner)
    )

    listed = read_json(await api.get("/appointments"))

    assert [item["id"] for item in listed] == list_ids([later, earlier])


async def test_client_history_is_newest_first(api, create_appointment, client):
    older = await create_appointment("2025-01-06T09:00Z")
    newer = await create_appointment(status=AppointmentStatus.CANCELLED)
    await create_appointment(client=None)

    history = read_json(await api.get("/appointments", params={"client_id": str(client.id)}))

    assert [item["id"] for item in history] == list_ids([newer, older])


async def test_deleted_clients_history_has_no_name(api, appointment, client):
    await api.delete(f"/clients/{client.id}")

    [item] = read_json(await api.get("/appointments", params={"client_id": str(client.id)}))

    assert (item["client_name"], item["client_deleted"]) == ("Deleted client", True)


async def test_activity_lists_unseen_changes_latest_first(api, create_appointment, clock):
    earlier = await create_appointment(unseen_change=UnseenChange.BOOKED)
    clock.advance(hours=1)
    later = await create_appointment(unseen_change=UnseenChange.CANCELLED)
    await create_appointment()

    activity = read_json(await api.get("/activity"))

    assert [item["id"] for item in activity] == list_ids([later, earlier])


async def test_marking_seen_clears_only_the_named_changes(api, create_appointment):
    seen, unseen = [await create_appointment(unseen_change=UnseenChange.BOOKED) for _ in range(2)]
    body = {"appointment_ids": list_ids([seen])}

    statuses = [(await api.post("/activity/seen", json=body)).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert [item["id"] for item in read_json(await api.get("/activity"))] == list_ids([unseen])


async def test_delayed_marking_keeps_a_later_change_unseen(api, http, clock, create_appointment):
    seen, changed = [await create_appointment(unseen_change=UnseenChange.BOOKED) for _ in range(2)]
    body = {"appointment_ids": list_ids([seen, changed]), "seen_until": clock().isoformat()}
    clock.advance(hours=1)
    await http.post(f"/cancel/{changed.cancel_token}")

    await api.post("/activity/seen", json=body)

    [item] = read_json(await api.get("/activity"))
    assert (item["id"], item["unseen_change"]) == (str(changed.id), "cancelled")


async def test_marking_another_practitioners_change_is_not_found(api, factory):
    foreign = await factory.create_appointment(await factory.create_practitioner())

    response = await api.post("/activity/seen", json={"appointment_ids": list_ids([foreign])})

    assert read_error(response) == (404, "not_found")
