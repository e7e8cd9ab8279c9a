import pytest

from tests.support.clock import parse_instant
from tests.support.responses import read_error, read_field_errors, read_json

NEW_START = "2027-03-08T13:00:00Z"


async def test_move_keeps_the_duration(create_appointment, patch_appointment):
    appointment = await create_appointment(ends_at="2027-03-08T09:40Z")

    moved = read_json(await patch_appointment(appointment, starts_at=NEW_START))

    assert (moved["starts_at"], moved["ends_at"]) == (NEW_START, "2027-03-08T13:40:00Z")


async def test_new_start_with_the_stored_end_shortens(appointment, patch_appointment):
    times = {"starts_at": "2027-03-08T09:30:00Z", "ends_at": "2027-03-08T10:00:00Z"}

    edited = read_json(await patch_appointment(appointment, **times))

    assert edited.items() >= times.items()


async def test_end_before_the_start_is_refused(appointment, patch_appointment):
    response = await patch_appointment(appointment, ends_at="2027-03-08T08:00:00Z")

    assert read_field_errors(response) == {"ends_at": "end_before_start"}


async def test_move_emails_the_client(appointment, patch_appointment, read_queued_emails):
    await patch_appointment(appointment, starts_at=NEW_START)

    [email] = await read_queued_emails()
    assert (email.topic, email.previous_starts_at) == ("moved", appointment.starts_at)
    assert email.occurrences[0].starts_at == parse_instant(NEW_START)


@pytest.mark.parametrize(
    "body",
    [
        {"starts_at": NEW_START, "notify_client": False},
        {"status": "cancelled", "notify_client": False},
        {"notes": "Left knee", "price_cents": 5000, "reminder_enabled": False},
    ],
)
async def test_edit_sends_no_email(appointment, patch_appointment, read_queued_emails, body):
    read_json(await patch_appointment(appointment, **body))

    assert await read_queued_emails() == []


async def test_move_resets_a_sent_reminder(create_appointment, patch_appointment, clock):
    appointment = await create_appointment(reminder_queued_at=clock(), reminder_sent_at=clock())

    moved = read_json(await patch_appointment(appointment, starts_at=NEW_START))

    assert moved["reminder_sent_at"] is None


async def test_move_onto_another_appointment_changes_nothing(
    appointment, create_appointment, patch_appointment, factory, read_queued_emails
):
    await create_appointment(NEW_START)

    response = await patch_appointment(appointment, starts_at=NEW_START)

    assert read_error(response) == (409, "overlap")
    assert (await factory.reload(appointment)).starts_at == appointment.starts_at
    assert await read_queued_emails() == []


async def test_move_onto_another_appointment_can_be_allowed(
    appointment, create_appointment, patch_appointment
):
    await create_appointment(NEW_START)

    response = await patch_appointment(appointment, starts_at=NEW_START, allow_overlap=True)

    assert read_json(response)["starts_at"] == NEW_START


async def test_own_time_does_not_block_a_move(appointment, patch_appointment):
    assert (await patch_appointment(appointment, starts_at="2027-03-08T09:15:00Z")).is_success


async def test_existing_overlap_does_not_block_a_note(
    appointment, create_appointment, patch_appointment
):
    await create_appointment()

    assert read_json(await patch_appointment(appointment, notes="Better"))["notes"] == "Better"


@pytest.mark.parametrize(
    ("body", "expected_email_count"),
    [
        ({"starts_at": NEW_START, "expected": {"starts_at": "2027-03-08T10:00:00+01:00"}}, 1),
        ({"status": "cancelled", "cancel_reason": "Ill", "expected": {"status": "booked"}}, 1),
        ({"notes": " Left knee ", "expected": {"notes": ""}}, 0),
    ],
)
async def test_replayed_patch_has_one_effect(
    appointment, patch_appointment, read_queued_emails, read_events, body, expected_email_count
):
    first = read_json(await patch_appointment(appointment, **body))
    second = read_json(await patch_appointment(appointment, **body))

    assert second == first
    assert len(await read_queued_emails()) == expected_email_count
    assert len(await read_events()) == 1


async def test_stale_expected_value_conflicts(create_appointment, patch_appointment):
    appointment = await create_appointment(notes="From the tablet")

    response = await patch_appointment(appointment, notes="New", expected={"notes": None})

    assert read_error(response) == (409, "edit_conflict")


async def test_edits_of_different_fields_merge(appointment, patch_appointment):
    await patch_appointment(appointment, notes="Left knee", expected={"notes": None})

    edited = read_json(
        await patch_appointment(appointment, price_cents=5000, expected={"price_cents": 6000})
    )

    assert (edited["notes"], edited["price_cents"]) == ("Left knee", 5000)


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({}, ("2027-03-08T09:30:00Z", 3500)),
        ({"ends_at": "2027-03-08T10:00:00Z", "price_cents": 6000}, ("2027-03-08T10:00:00Z", 6000)),
    ],
)
async def test_new_service_brings_its_duration_and_price_unless_they_are_sent(
    appointment, patch_appointment, factory, practitioner, overrides, expected
):
    service = await factory.create_service(practitioner, duration_min=30, price_cents=3500)

    edited = read_json(
        await patch_appointment(appointment, service_id=str(service.id), **overrides)
    )

    assert (edited["ends_at"], edited["price_cents"]) == expected


async def test_new_service_keeps_a_price_in_an_earlier_currency(
    create_appointment, patch_appointment, factory, practitioner
):
    appointment = await create_appointment(currency="JPY")
    service = await factory.create_service(practitioner, price_cents=3500)

    edited = read_json(await patch_appointment(appointment, service_id=str(service.id)))

    assert (edited["price_cents"], edited["currency"]) == (6000, "JPY")


async def test_clearing_the_booked_name_clears_the_booked_phone(
    create_appointment, patch_appointment
):
    appointment = await create_appointment(booked_name="Léo Durand", booked_phone="+33612345678")

    edited = read_json(await patch_appointment(appointment, booked_name=None))

    assert (edited["booked_name"], edited["booked_phone"]) == (None, None)


@pytest.mark.parametrize("field", ["client_id", "service_id"])
async def test_another_practitioners_record_is_not_found(
    appointment, patch_appointment, factory, field
):
    foreign = await factory.create_appointment(await factory.create_practitioner())

    response = await patch_appointment(appointment, **{field: str(getattr(foreign, field))})

    assert read_error(response) == (404, "not_found")
