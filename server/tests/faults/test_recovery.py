"""Faults while bookings run, on two API processes, the worker and an SMTP server."""

import asyncio

import pytest
from sqlalchemy import select

from calendula.appointments.models import Appointment
from calendula.notifications.models import EmailStatus, OutboxEmail
from tests.support.connections import terminate_other_connections
from tests.support.processes import wait_until


@pytest.fixture
def assert_nothing_lost_or_doubled(traffic, factory, smtp_catcher, practitioner):
    async def is_outbox_empty():
        return EmailStatus.QUEUED not in await factory.fetch_all(select(OutboxEmail.status))

    async def check():
        bookings = traffic.acknowledged
        appointments = await factory.fetch_all(select(Appointment))
        assert {str(item.id) for item in appointments} == {item["id"] for item in bookings}
        assert len({item.starts_at for item in appointments}) == len(bookings)

        await wait_until(is_outbox_empty)
        # A send that is interrupted before its commit is repeated under the same Message-ID.
        emails = {email.message["Message-ID"]: email for email in smtp_catcher.emails}.values()
        recipients = [address for email in emails for address in email.recipients]
        expected = [item["email"] for item in bookings] + [practitioner.email] * len(bookings)
        assert sorted(recipients) == sorted(expected)

    return check


async def test_api_processes_are_killed_during_a_booking(
    run_traffic, suspend_booking, processes, traffic, stream, assert_nothing_lost_or_doubled
):
    async with run_traffic():
        async with suspend_booking():
            await asyncio.gather(*(process.kill() for process in processes))
        await asyncio.gather(*(process.start() for process in processes))

    assert traffic.retry_count > 0
    assert stream.disconnection_count > 0
    await assert_nothing_lost_or_doubled()


async def test_database_connections_are_cut_during_a_booking(
    run_traffic, suspend_booking, traffic, stream, assert_nothing_lost_or_doubled
):
    async with run_traffic(), suspend_booking() as session:
        await terminate_other_connections(session)

    assert traffic.retry_count > 0
    assert stream.disconnection_count > 0
    await assert_nothing_lost_or_doubled()


async def test_worker_is_killed_during_a_send(
    run_traffic, worker, smtp_catcher, traffic, assert_nothing_lost_or_doubled
):
    async def is_send_pending():
        return smtp_catcher.transmission_count > len(smtp_catcher.emails)

    async with run_traffic():
        smtp_catcher.is_responding.clear()
        await wait_until(is_send_pending)
        await worker.kill()
    await worker.start()
    smtp_catcher.is_responding.set()

    assert traffic.retry_count == 0
    await assert_nothing_lost_or_doubled()


async def test_smtp_server_is_stopped_for_a_while(
    run_traffic, smtp_catcher, factory, traffic, assert_nothing_lost_or_doubled
):
    async def has_failed_attempt():
        return await factory.fetch_all(
            select(OutboxEmail.id).where(
                OutboxEmail.status == EmailStatus.QUEUED, OutboxEmail.attempt_count > 0
            )
        )

    async with run_traffic():
        smtp_catcher.stop()
        await wait_until(has_failed_attempt)
    await smtp_catcher.start()

    assert traffic.retry_count == 0
    await assert_nothing_lost_or_doubled()


async def test_database_refuses_connections_for_a_while(
    run_traffic, refuse_connections, worker, traffic, stream, assert_nothing_lost_or_doubled
):
    def count_beat_failures():
        return worker.log_path.read_text().count("Couldn't apply scheduled task")

    async def have_beat_and_a_booking_failed():
        return count_beat_failures() > previous_failure_count and traffic.retry_count > 0

    async with run_traffic():
        previous_failure_count = count_beat_failures()
        with refuse_connections():
            await wait_until(have_beat_and_a_booking_failed)

    assert traffic.retry_count > 0
    assert stream.disconnection_count > 0
    await assert_nothing_lost_or_doubled()
