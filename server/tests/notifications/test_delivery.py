import asyncio
from datetime import timedelta
from itertools import pairwise

import pytest
from sqlalchemy import select, text

from calendula.notifications.contents import AppointmentChange
from calendula.notifications.delivery import purge_finished_emails
from calendula.notifications.models import EmailStatus, OutboxEmail
from calendula.notifications.outbox import drop_client_emails


@pytest.fixture
async def outbox_email(factory, queue_appointment_email, appointment):
    await queue_appointment_email(appointment)
    [email] = await factory.fetch_all(select(OutboxEmail))
    return email


async def test_queued_content_is_encrypted(factory, outbox_email):
    [stored_row] = await factory.fetch_all(text("SELECT outbox_emails::text FROM outbox_emails"))

    assert "camille@example.com" in outbox_email.content
    assert "camille" not in stored_row


async def test_content_is_erased_once_sent(factory, outbox_email, deliver_emails):
    await deliver_emails()

    email = await factory.reload(outbox_email)
    assert (email.status, email.content) == (EmailStatus.SENT, None)


async def test_concurrent_workers_send_each_email_once(
    factory, practitioner, queue_appointment_email, deliver_emails, smtp_catcher
):
    for _ in range(6):
        await queue_appointment_email(await factory.create_appointment(practitioner))

    await asyncio.gather(deliver_emails(), deliver_emails(), deliver_emails())

    recipients = [email.recipients[0] for email in smtp_catcher.emails]
    assert len(recipients) == len(set(recipients)) == 6


async def test_email_arrives_after_an_outage_of_a_day(
    outbox_email, deliver_emails, smtp_catcher, clock
):
    smtp_catcher.stop()
    for _ in range(25):
        assert await deliver_emails() == []
        clock.advance(hours=1)
    await smtp_catcher.start()

    assert len(await deliver_emails()) == 1


async def test_retry_delay_grows_to_a_limit(
    factory, outbox_email, deliver_emails, smtp_catcher, clock
):
    smtp_catcher.replies["RCPT"] = "451 Try again later"
    attempt_times = []
    for _ in range(12):
        attempt_times.append(clock())
        await deliver_emails()
        clock.set((await factory.reload(outbox_email)).next_attempt_at)

    delays = [later - earlier for earlier, later in pairwise(attempt_times)]
    assert delays == sorted(delays)
    assert (delays[0], delays[-1]) == (timedelta(seconds=5), timedelta(minutes=15))


async def test_email_is_not_retried_before_its_delay(outbox_email, deliver_emails, smtp_catcher):
    smtp_catcher.replies["DATA"] = "451 Try again later"

    await deliver_emails()
    await deliver_emails()

    assert smtp_catcher.transmission_count == 1


async def test_email_fails_after_three_days(
    factory, appointment, outbox_email, deliver_emails, smtp_catcher, clock
):
    smtp_catcher.stop()
    clock.advance(hours=72)

    await deliver_emails()

    assert (await factory.reload(outbox_email)).status == EmailStatus.FAILED
    assert (await factory.reload(appointment)).email_failed


@pytest.mark.parametrize("command", ["RCPT", "DATA"])
async def test_permanent_refusal_is_not_retried(
    factory, outbox_email, deliver_emails, smtp_catcher, command
):
    smtp_catcher.replies[command] = "550 Refused"

    await deliver_emails()

    email = await factory.reload(outbox_email)
    assert (email.status, email.content) == (EmailStatus.FAILED, None)


async def test_permanent_refusal_shows_on_the_appointment(
    api, appointment, outbox_email, deliver_emails, smtp_catcher, read_events
):
    smtp_catcher.replies["RCPT"] = "550 No such user"

    await deliver_emails()

    assert (await api.get(f"/appointments/{appointment.id}")).json()["email_failed"]
    assert await read_events() == [
        {"type": "data.changed", "resource": "appointments", "id": str(appointment.id)}
    ]


async def test_refused_series_email_shows_on_each_appointment(
    factory, practitioner, client, queue_appointment_email, deliver_emails, smtp_catcher
):
    occurrences = [await factory.create_appointment(practitioner, client=client) for _ in range(2)]
    await queue_appointment_email(*occurrences)
    smtp_catcher.replies["RCPT"] = "550 No such user"

    await deliver_emails()

    assert [(await factory.reload(item)).email_failed for item in occurrences] == [True, True]


async def test_later_delivery_clears_the_failure(
    factory, appointment, outbox_email, deliver_emails
):
    appointment.email_failed = True
    await factory.save(appointment)

    await deliver_emails()

    assert not (await factory.reload(appointment)).email_failed


async def test_refused_sender_address_is_retried(
    factory, outbox_email, deliver_emails, smtp_catcher
):
    smtp_catcher.replies["MAIL"] = "530 Authentication required"

    await deliver_emails()

    assert (await factory.reload(outbox_email)).status == EmailStatus.QUEUED


async def test_refusal_is_logged_without_the_address(
    outbox_email, deliver_emails, smtp_catcher, caplog
):
    smtp_catcher.replies["RCPT"] = "550 camille@example.com is unknown"

    await deliver_emails()

    [record] = [record for record in caplog.records if record.name.startswith("calendula")]
    assert "SMTPRecipientsRefused" in record.getMessage()
    assert "camille" not in record.getMessage()


async def test_cancellation_waits_for_its_delayed_confirmation(
    appointment, outbox_email, queue_appointment_email, deliver_emails, smtp_catcher, clock
):
    smtp_catcher.replies["RCPT"] = "451 Try again later"
    await deliver_emails()
    smtp_catcher.replies.clear()
    await queue_appointment_email(appointment, change=AppointmentChange.CANCELLED)

    await deliver_emails()
    clock.advance(minutes=1)
    await deliver_emails()

    subjects = [email.subject.split(":")[0] for email in smtp_catcher.emails]
    assert subjects == ["Appointment confirmed", "Appointment cancelled"]


async def test_unreadable_email_does_not_block_the_others(
    factory, session_factory, practitioner, outbox_email, queue_appointment_email, deliver_emails
):
    async with session_factory.begin() as session:
        await session.execute(text("UPDATE outbox_emails SET content = 'not a Fernet token'"))
    await queue_appointment_email(await factory.create_appointment(practitioner))

    assert len(await deliver_emails()) == 1


async def test_dropped_email_is_erased_and_not_sent(
    factory, session_factory, client, outbox_email, deliver_emails
):
    async with session_factory.begin() as session:
        await drop_client_emails(session, client.id)

    assert await deliver_emails() == []
    assert (await factory.reload(outbox_email)).content is None


async def test_purge_deletes_only_old_finished_emails(
    factory,
    session_factory,
    appointment,
    outbox_email,
    queue_appointment_email,
    deliver_emails,
    clock,
):
    await deliver_emails()
    await queue_appointment_email(appointment)
    clock.advance(days=31)

    await purge_finished_emails(session_factory, clock())

    assert await factory.fetch_all(select(OutboxEmail.status)) == [EmailStatus.QUEUED]
