from calendula.appointments.models import AppointmentStatus
from tests.support.responses import read_error, read_json


async def test_deleted_appointment_is_not_found(api, appointment):
    response = await api.delete(f"/appointments/{appointment.id}")

    assert response.status_code == 204
    assert read_error(await api.get(f"/appointments/{appointment.id}")) == (404, "not_found")


async def test_client_is_told_as_for_a_cancellation(api, appointment, deliver_emails):
    await api.delete(f"/appointments/{appointment.id}")

    [email] = await deliver_emails()
    event = email.calendar.vevent
    assert (event.status.value, event.sequence.value) == ("CANCELLED", "1")


async def test_silent_deletion_drops_the_queued_notice(
    api, appointment, patch_appointment, read_queued_emails
):
    await patch_appointment(appointment, starts_at="2027-03-09T09:00:00Z")

    await api.delete(f"/appointments/{appointment.id}", params={"notify_client": False})

    assert await read_queued_emails() == []


async def test_cancelled_appointment_gets_no_second_notice(
    api, create_appointment, read_queued_emails
):
    appointment = await create_appointment(status=AppointmentStatus.CANCELLED)

    await api.delete(f"/appointments/{appointment.id}")

    assert await read_queued_emails() == []


async def test_appointment_with_a_payment_is_kept(api, appointment, factory):
    await factory.create_payment(appointment)

    response = await api.delete(f"/appointments/{appointment.id}")

    assert read_error(response) == (409, "appointment_has_payments")


async def test_series_is_deleted_with_its_last_occurrence(api, client, service):
    body = {
        "client_id": str(client.id),
        "service_id": str(service.id),
        "starts_at": "2027-03-08T09:00:00Z",
        "interval_weeks": 1,
        "count": 2,
    }
    series = read_json(await api.post("/series", json=body))

    statuses = []
    for occurrence in series["appointments"]:
        await api.delete(f"/appointments/{occurrence['id']}")
        statuses.append((await api.get(f"/series/{series['id']}")).status_code)

    assert statuses == [200, 404]
