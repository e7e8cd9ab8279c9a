"""What a client's booking, rescheduling and cancellation send, from the route to the inbox."""

from uuid import uuid4

import pytest

from calendula.notifications.models import DevicePlatform
from calendula.notifications.push import PushDevice


@pytest.fixture
async def book_slot(http, factory, practitioner):
    service = await factory.create_service(practitioner)
    await factory.create_hours(practitioner)
    body = {
        "id": str(uuid4()),
        "service_id": str(service.id),
        "starts_at": "2027-03-08T09:00:00Z",
        "first_name": "Idris",
        "last_name": "Benali",
        "email": "idris@example.com",
        "consent": True,
    }

    async def book(**fields):
        return await http.post("/public/anna-moreau/book", json=body | fields)

    return book


@pytest.fixture
async def device(api):
    await api.post("/device-tokens", json={"push_token": "token-1", "platform": "ios"})
    return PushDevice("token-1", DevicePlatform.IOS)


def filter_by_recipient(emails, address):
    return [email for email in emails if email.recipients == [address]]


async def book_move_twice_and_cancel(http, book_slot):
    token = (await book_slot()).json()["cancel_token"]
    for starts_at in ("2027-03-09T09:00:00Z", "2027-03-10T09:00:00Z"):
        (await http.post(f"/reschedule/{token}", json={"starts_at": starts_at})).raise_for_status()
    (await http.post(f"/cancel/{token}")).raise_for_status()


async def test_book_move_move_cancel_gives_sequences_0_to_3_of_one_event(
    http, book_slot, deliver_emails
):
    await book_move_twice_and_cancel(http, book_slot)

    emails = filter_by_recipient(await deliver_emails(), "idris@example.com")

    events = [email.calendar.vevent for email in emails]
    assert len({event.uid.value for event in events}) == 1
    assert [(event.sequence.value, event.dtstart.value.day) for event in events] == [
        ("0", 8),
        ("1", 9),
        ("2", 10),
        ("3", 10),
    ]
    assert (events[-1].status.value, emails[-1].calendar.method.value) == ("CANCELLED", "CANCEL")


async def test_practitioner_gets_a_notice_of_each_action(http, book_slot, deliver_emails):
    await book_move_twice_and_cancel(http, book_slot)

    notices = filter_by_recipient(await deliver_emails(), "anna@example.com")

    assert [notice.subject.split(":")[0] for notice in notices] == [
        "New booking",
        "Booking rescheduled",
        "Booking rescheduled",
        "Booking cancelled",
    ]


async def test_notice_names_the_client_in_its_body_only(book_slot, deliver_emails):
    await book_slot()

    [notice] = filter_by_recipient(await deliver_emails(), "anna@example.com")

    assert "Client: Idris Benali" in notice.text
    assert "Idris" not in notice.subject + notice.calendar.serialize()


async def test_notices_can_be_turned_off(api, book_slot, deliver_emails):
    await api.patch("/practitioner", json={"notify_by_email": False})
    await book_slot()

    assert [email.recipients for email in await deliver_emails()] == [["idris@example.com"]]


async def test_deleting_the_client_erases_the_queued_emails_and_notices(
    api, book_slot, deliver_emails
):
    await book_slot()
    [client] = (await api.get("/clients")).json()["items"]

    await api.delete(f"/clients/{client['id']}")

    assert await deliver_emails() == []


async def test_booking_sends_one_push_also_when_it_is_repeated(book_slot, push_sender, device):
    await book_slot()
    await book_slot()

    [(devices, message)] = push_sender.pushes
    assert devices == [device]
    assert (message.title, message.body) == (
        "New online booking",
        "Open your agenda to see the details.",
    )


async def test_refused_booking_sends_no_push(book_slot, push_sender, device):
    response = await book_slot(starts_at="2027-03-08T20:00:00Z")

    assert (response.status_code, push_sender.pushes) == (409, [])


async def test_pushes_can_be_turned_off(api, book_slot, push_sender, device):
    await api.patch("/practitioner", json={"notify_by_push": False})

    response = await book_slot()

    assert (response.status_code, push_sender.pushes) == (201, [])


async def test_failed_push_does_not_fail_the_booking(book_slot, push_sender, device, caplog):
    push_sender.error = ConnectionError()

    response = await book_slot()

    assert response.status_code == 201
    assert "failed with ConnectionError" in caplog.text
