import asyncio

import pytest

from calendula.notifications.reminders import queue_due_reminders

# 48 hours before the `appointment` fixture.
DUE_AT = "2027-03-06T09:00:00Z"


@pytest.fixture
def run_worker(session_factory, clock, deliver_emails):
    """An async function that sets the clock, runs the worker once and returns what arrived."""

    async def run(instant):
        clock.set(instant)
        await queue_due_reminders(session_factory, clock())
        return await deliver_emails()

    return run


@pytest.fixture
def edit_appointment(api, appointment):
    async def edit(**fields):
        body = {**fields, "notify_client": False}
        (await api.patch(f"/appointments/{appointment.id}", json=body)).raise_for_status()

    return edit


@pytest.fixture
async def queued_reminder(session_factory, clock, appointment):
    clock.set(DUE_AT)
    await queue_due_reminders(session_factory, clock())


async def test_reminder_is_sent_48_hours_before_with_the_link(run_worker, appointment):
    assert await run_worker("2027-03-06T08:59:59Z") == []

    [email] = await run_worker(DUE_AT)

    assert email.subject.startswith("Reminder")
    assert (
        f"Reschedule or cancel: https://calendula.example/booking/{appointment.cancel_token}"
        in email.text
    )


async def test_reminder_is_sent_once(run_worker, appointment):
    await run_worker(DUE_AT)

    assert await run_worker("2027-03-07T09:00:00Z") == []


async def test_two_workers_send_one_reminder(run_worker, appointment, smtp_catcher):
    await asyncio.gather(run_worker(DUE_AT), run_worker(DUE_AT))

    assert len(smtp_catcher.emails) == 1


async def test_appointment_shows_the_reminder_only_once_it_is_sent(
    api, appointment, queued_reminder, deliver_emails
):
    path = f"/appointments/{appointment.id}"
    assert (await api.get(path)).json()["reminder_sent_at"] is None

    await deliver_emails()

    assert (await api.get(path)).json()["reminder_sent_at"] == DUE_AT


@pytest.mark.parametrize(
    ("practice_lead_h", "client_lead_h"), [(24, None), (48, 24), (None, 24), (3, 24)]
)
async def test_client_lead_time_overrides_the_practice_one(
    run_worker, factory, practitioner, client, appointment, practice_lead_h, client_lead_h
):
    practitioner.reminder_lead_h, client.reminder_lead_h = practice_lead_h, client_lead_h
    await factory.save(practitioner)
    await factory.save(client)

    assert await run_worker("2027-03-07T08:59:00Z") == []
    assert len(await run_worker("2027-03-07T09:00:00Z")) == 1


@pytest.mark.parametrize(
    ("record_name", "field", "value"),
    [
        ("practitioner", "reminder_lead_h", None),
        ("client", "reminders_enabled", False),
        ("client", "emails_enabled", False),
        ("client", "email", None),
        ("appointment", "reminder_enabled", False),
    ],
)
async def test_reminder_can_be_turned_off(
    run_worker, factory, practitioner, client, appointment, record_name, field, value
):
    records = {"practitioner": practitioner, "client": client, "appointment": appointment}
    setattr(records[record_name], field, value)
    await factory.save(records[record_name])

    assert await run_worker(DUE_AT) == []


async def test_appointment_made_inside_the_lead_time_gets_none(run_worker, factory, practitioner):
    await factory.create_appointment(practitioner, starts_at="2027-03-02T09:00:00Z")

    assert await run_worker("2027-03-01T08:00:00Z") == []


async def test_started_appointment_gets_none(run_worker, appointment):
    assert await run_worker(appointment.starts_at) == []


async def test_reminder_follows_a_move(run_worker, edit_appointment):
    await run_worker(DUE_AT)
    await edit_appointment(starts_at="2027-03-12T09:00:00Z")

    assert await run_worker("2027-03-10T08:59:00Z") == []
    [email] = await run_worker("2027-03-10T09:00:00Z")

    assert "12 March 2027" in email.text


async def test_cancelled_appointment_gets_none(run_worker, edit_appointment):
    await edit_appointment(status="cancelled")

    assert await run_worker(DUE_AT) == []


@pytest.mark.parametrize("fields", [{"status": "cancelled"}, {"starts_at": "2027-03-07T15:00:00Z"}])
async def test_queued_reminder_is_discarded_after_a_change(
    run_worker, queued_reminder, edit_appointment, fields
):
    await edit_appointment(**fields)

    assert await run_worker("2027-03-06T09:05:00Z") == []


async def test_queued_reminder_is_discarded_once_the_appointment_starts(
    run_worker, queued_reminder, appointment
):
    assert await run_worker(appointment.starts_at) == []


async def test_queued_reminder_goes_to_a_corrected_address(
    api, run_worker, queued_reminder, client
):
    await api.patch(f"/clients/{client.id}", json={"email": "corrected@example.com"})

    [email] = await run_worker("2027-03-06T09:05:00Z")

    assert email.recipients == ["corrected@example.com"]
