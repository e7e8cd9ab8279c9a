import pytest

from calendula.notifications.appointment_emails import DEFERRAL_TIMEOUT

VIDEO_LINK = "https://meet.example.com/anna"


@pytest.fixture
def cancel(patch_appointment):
    async def send(appointment, **options):
        response = await patch_appointment(appointment, status="cancelled", **options)
        assert response.status_code == 200

    return send


@pytest.fixture
async def appointments(create_appointment):
    return [await create_appointment(f"2027-03-{day}T09:00Z") for day in (10, 11, 12)]


def list_event_ids(email):
    return [event.uid.value.removesuffix("@calendula") for event in email.calendar.vevent_list]


async def test_last_cancellation_sends_one_email_with_every_date(
    cancel, appointments, deliver_emails, clock
):
    await cancel(appointments[2], defer_notice=True)
    await cancel(appointments[0], defer_notice=True)
    assert await deliver_emails() == []

    await cancel(appointments[1])

    [email] = await deliver_emails()
    assert email.subject == "3 appointments cancelled, from Wed 10 Mar at 10:00"
    assert all(f"{day} March 2027" in email.text for day in (10, 11, 12))
    clock.now += DEFERRAL_TIMEOUT
    assert await deliver_emails() == []


async def test_attachment_publishes_each_event_as_cancelled(cancel, appointments, deliver_emails):
    await cancel(appointments[0], defer_notice=True)
    await cancel(appointments[1])

    [email] = await deliver_emails()

    assert email.calendar.method.value == "PUBLISH"
    assert list_event_ids(email) == [str(appointment.id) for appointment in appointments[:2]]
    assert [(event.status.value, event.sequence.value) for event in email.calendar.vevent_list] == [
        ("CANCELLED", "1")
    ] * 2


async def test_each_date_keeps_its_service(
    cancel, appointment, create_appointment, factory, practitioner, deliver_emails
):
    practitioner.address = "Lyon"
    await factory.save(practitioner)
    service = await factory.create_service(practitioner, name="Video call", location=VIDEO_LINK)
    await cancel(appointment, defer_notice=True)
    await cancel(await create_appointment("2027-03-09T09:00Z", service=service))

    [email] = await deliver_emails()

    assert "Service: Consultation, Video call" in email.text
    assert [event.location.value for event in email.calendar.vevent_list] == ["Lyon", VIDEO_LINK]


async def test_email_keeps_the_language_of_a_deferred_online_booking(
    cancel, appointment, create_appointment, read_queued_emails
):
    await cancel(await create_appointment("2027-03-05T09:00Z", language="de"), defer_notice=True)
    await cancel(appointment)

    assert [email.language for email in await read_queued_emails()] == ["de"]


async def test_deferred_email_is_sent_after_the_timeout(cancel, appointment, deliver_emails, clock):
    await cancel(appointment, defer_notice=True)

    clock.now += DEFERRAL_TIMEOUT

    [email] = await deliver_emails()
    assert list_event_ids(email) == [str(appointment.id)]


async def test_deferred_email_is_sent_when_the_last_appointment_has_started(
    cancel, appointment, create_appointment, deliver_emails
):
    await cancel(appointment, defer_notice=True)
    await cancel(await create_appointment("2027-03-01T06:30Z"))

    [email] = await deliver_emails()

    assert list_event_ids(email) == [str(appointment.id)]


async def test_replayed_cancellation_lists_its_date_once(cancel, appointments, deliver_emails):
    for _ in range(2):
        await cancel(appointments[0], defer_notice=True)
    await cancel(appointments[1])

    [email] = await deliver_emails()

    assert len(list_event_ids(email)) == 2


async def test_clients_who_share_an_address_get_separate_emails(
    cancel, appointment, create_appointment, factory, practitioner, client, deliver_emails
):
    relative = await factory.create_client(practitioner, email=client.email)
    other = await create_appointment("2027-03-09T09:00Z", client=relative)
    await cancel(appointment, defer_notice=True)
    await cancel(other)

    [email] = await deliver_emails()

    assert list_event_ids(email) == [str(other.id)]


async def test_cancellation_leaves_a_queued_move_notice(
    cancel, patch_appointment, appointments, read_queued_emails
):
    await patch_appointment(appointments[0], starts_at="2027-03-15T09:00Z")
    await cancel(appointments[1])

    assert [email.topic for email in await read_queued_emails()] == ["moved", "cancelled"]
