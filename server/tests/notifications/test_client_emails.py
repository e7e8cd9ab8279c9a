import re

import pytest

from calendula.localization.language import Language
from calendula.notifications.contents import AppointmentChange
from tests.support.clock import parse_instant

ADDRESS = "12 rue des Tilleuls, Lyon"
VIDEO_LINK = "https://meet.example.com/anna?room=1&lang=en"
MARKUP = '<img src=x onerror="alert(1)">'


@pytest.fixture
def send_email(queue_appointment_email, deliver_emails):
    async def send(*appointments, **options):
        await queue_appointment_email(*appointments, **options)
        [email] = await deliver_emails()
        return email

    return send


@pytest.fixture
async def practitioner(factory):
    return await factory.create_practitioner(
        email="anna@example.com", slug="anna-moreau", address=ADDRESS, phone="+33472000000"
    )


async def test_confirmation_is_addressed_to_the_client_from_the_practitioner(
    send_email, appointment
):
    email = await send_email(appointment)

    assert email.recipients == ["camille@example.com"]
    assert email.message["From"] == "Anna Moreau <bookings@calendula.example>"
    assert email.message["Reply-To"] == "anna@example.com"


@pytest.mark.parametrize("part", ["text", "html"])
async def test_confirmation_gives_the_local_time_address_and_link(send_email, appointment, part):
    body = getattr(await send_email(appointment), part)

    for expected in ("8 March 2027", "10:00 – 11:00", "Paris time", ADDRESS, "+33 4 72 00 00 00"):
        assert expected in body
    assert f"https://calendula.example/booking/{appointment.cancel_token}" in body


async def test_confirmation_attaches_the_appointment(send_email, appointment):
    event = (await send_email(appointment)).calendar.vevent

    assert (event.dtstart.value, event.dtend.value) == (appointment.starts_at, appointment.ends_at)
    assert (event.summary.value, event.location.value) == ("Appointment with Anna Moreau", ADDRESS)


async def test_email_loads_no_remote_resource(send_email, appointment):
    assert not re.search(r"src=|url\(|<link|@import", (await send_email(appointment)).html)


async def test_confirmation_states_the_cancellation_deadline(send_email, appointment):
    assert "online until Sun 7 Mar at 10:00" in (await send_email(appointment)).text


async def test_email_after_the_deadline_does_not_offer_to_cancel(send_email, appointment, clock):
    clock.set("2027-03-08T06:00:00Z")

    text = (await send_email(appointment)).text

    assert "View appointment" in text
    assert "cancel" not in text


async def test_move_notice_gives_the_previous_time(send_email, appointment):
    email = await send_email(
        appointment,
        change=AppointmentChange.MOVED,
        previous_starts_at=parse_instant("2027-03-05T14:00:00Z"),
    )

    assert "Previously: Fri 5 Mar at 15:00" in email.text


@pytest.mark.parametrize("booking_enabled", [True, False])
async def test_cancellation_links_to_the_booking_page_while_it_is_open(
    send_email, factory, practitioner, appointment, booking_enabled
):
    practitioner.booking_enabled = booking_enabled
    await factory.save(practitioner)

    email = await send_email(appointment, change=AppointmentChange.CANCELLED)

    assert ("/book/anna-moreau" in email.text) == booking_enabled


@pytest.mark.parametrize(
    ("booking_language", "practice_language", "expected"),
    [
        (Language.FR, Language.EN, "Rendez-vous confirmé"),
        (Language.EN, Language.FR, "Appointment confirmed"),
        (None, Language.FR, "Rendez-vous confirmé"),
    ],
)
async def test_language_is_the_booking_one_or_else_the_practitioner_one(
    send_email, factory, booking_language, practice_language, expected
):
    practitioner = await factory.create_practitioner(language=practice_language)
    appointment = await factory.create_appointment(practitioner, language=booking_language)

    assert (await send_email(appointment)).subject.startswith(expected)


@pytest.mark.parametrize("change", AppointmentChange)
async def test_subject_and_calendar_title_name_no_service_or_profession(
    send_email, appointment, change
):
    email = await send_email(appointment, change=change)

    for title in (email.subject, email.calendar.vevent.summary.value):
        assert not re.search("Consultation|Osteopath", title, re.IGNORECASE)


@pytest.mark.parametrize("change", AppointmentChange)
async def test_email_holds_no_stored_name_note_or_reason(send_email, factory, practitioner, change):
    client = await factory.create_client(practitioner, phone="+33611223344", notes="Asthma")
    appointment = await factory.create_appointment(
        practitioner, client=client, notes="Migraine", cancel_reason="Relapse"
    )

    email = await send_email(appointment, change=change)

    content = email.subject + email.text + email.html + email.calendar.serialize()
    assert not re.search("Camille|Durand|611223344|Asthma|Migraine|Relapse", content)


async def test_service_location_replaces_the_practice_address(send_email, factory, practitioner):
    service = await factory.create_service(practitioner, location=VIDEO_LINK)

    email = await send_email(await factory.create_appointment(practitioner, service=service))

    assert f"Where: {VIDEO_LINK}" in email.text
    assert 'href="https://meet.example.com/anna?room=1&amp;lang=en"' in email.html
    assert email.calendar.vevent.location.value == VIDEO_LINK
    assert ADDRESS not in email.text + email.html


async def test_series_email_has_one_link_and_one_event_for_each_date(
    send_email, factory, practitioner, client
):
    appointments = [
        await factory.create_appointment(
            practitioner, client=client, starts_at=f"2027-03-{day}T09:00:00Z"
        )
        for day in (22, 15, 29)
    ]

    email = await send_email(*appointments)

    assert email.subject == "3 appointments confirmed, from Mon 15 Mar at 10:00"
    assert all(appointment.cancel_token in email.html for appointment in appointments)
    assert len({event.uid.value for event in email.calendar.vevent_list}) == 3


async def test_user_text_stays_text_in_html(send_email, factory):
    practitioner = await factory.create_practitioner(display_name=MARKUP, address=MARKUP)
    service = await factory.create_service(practitioner, name=MARKUP)

    email = await send_email(await factory.create_appointment(practitioner, service=service))

    assert "<img" not in email.html
    assert "&lt;img src=x" in email.html


async def test_location_with_another_scheme_is_not_a_link(send_email, factory, practitioner):
    service = await factory.create_service(practitioner, location="javascript:alert(1)")

    email = await send_email(await factory.create_appointment(practitioner, service=service))

    assert 'href="javascript' not in email.html


@pytest.mark.parametrize(
    "display_name",
    [
        "Anna\r\nBcc: other@example.com",
        "=?utf-8?q?Anna=0D=0ABcc:_other@example.com?=",
        "Anna " * 14 + '" <other@example.com>, "Moreau',
    ],
)
async def test_user_text_stays_text_in_headers(send_email, factory, display_name):
    practitioner = await factory.create_practitioner(display_name=display_name)

    message = (await send_email(await factory.create_appointment(practitioner))).message

    assert [item.addr_spec for item in message["From"].addresses] == ["bookings@calendula.example"]
    assert "Bcc" not in message


async def test_calendar_organizer_is_the_sender(send_email, appointment, settings):
    email = await send_email(appointment)

    assert email.calendar.vevent.organizer.value == f"mailto:{settings.mail_from}"


async def test_user_text_stays_text_in_the_calendar(send_email, factory):
    display_name = "Zoé; Moreau, DO\nSTATUS:CANCELLED"
    practitioner = await factory.create_practitioner(
        display_name=display_name, address="Lyon\r\nEND:VEVENT\r\nBEGIN:VEVENT"
    )

    email = await send_email(await factory.create_appointment(practitioner))

    [event] = email.calendar.vevent_list
    assert event.summary.value == f"Appointment with {display_name}"
    assert [status.value for status in event.status_list] == ["CONFIRMED"]


@pytest.mark.parametrize(
    ("client_fields", "is_client_action", "expected_count"),
    [
        ({"email": None}, False, 0),
        ({"emails_enabled": False}, False, 0),
        ({"emails_enabled": False}, True, 1),
    ],
)
async def test_only_an_answer_reaches_a_client_whose_emails_are_off(
    queue_appointment_email,
    deliver_emails,
    factory,
    practitioner,
    client_fields,
    is_client_action,
    expected_count,
):
    client = await factory.create_client(practitioner, **client_fields)
    appointment = await factory.create_appointment(practitioner, client=client)

    await queue_appointment_email(appointment, is_client_action=is_client_action)

    assert len(await deliver_emails()) == expected_count


async def test_past_appointment_gets_no_email(
    queue_appointment_email, deliver_emails, appointment, clock
):
    clock.set("2027-03-08T09:01:00Z")

    await queue_appointment_email(appointment)

    assert await deliver_emails() == []
