"""The production worker, as a real process on the PostgreSQL broker."""

import pytest
from sqlalchemy import func, select, text

from calendula.clock import read_system_clock
from calendula.notifications.models import EmailStatus, OutboxEmail
from calendula.notifications.tasks import purge_broker_messages
from tests.support.connections import terminate_other_connections, wait_for_blocked_query
from tests.support.processes import wait_until
from tests.support.worker import WorkerProcess


@pytest.fixture
async def worker(app, database_url, smtp_catcher, clock, tmp_path):
    clock.set(read_system_clock())
    worker = WorkerProcess(database_url, smtp_catcher.port, tmp_path / "worker.log")
    await worker.start()
    yield worker
    await worker.kill()


@pytest.fixture
def queue_confirmation(factory, practitioner, queue_appointment_email):
    async def queue():
        await queue_appointment_email(await factory.create_appointment(practitioner))

    return queue


@pytest.fixture
def wait_for_emails(smtp_catcher):
    async def wait(email_count):
        async def have_arrived():
            return len(smtp_catcher.emails) >= email_count

        await wait_until(have_arrived)

    return wait


@pytest.fixture
async def send_first_email(worker, factory, queue_confirmation):
    """Wait for the commit too: a fault between the send and its commit repeats the email."""

    async def is_outbox_sent():
        return set(await factory.fetch_all(select(OutboxEmail.status))) == {EmailStatus.SENT}

    await queue_confirmation()
    await wait_until(is_outbox_sent)


async def test_worker_sends_a_queued_email(
    worker, queue_confirmation, wait_for_emails, smtp_catcher
):
    await queue_confirmation()

    await wait_for_emails(1)

    assert smtp_catcher.emails[0].subject.startswith("Appointment confirmed")


async def test_email_arrives_after_the_worker_is_killed_during_its_send(
    worker, queue_confirmation, wait_for_emails, smtp_catcher
):
    async def is_sending():
        return smtp_catcher.transmission_count == 1

    smtp_catcher.is_responding.clear()
    await queue_confirmation()
    await wait_until(is_sending)
    await worker.kill()
    await worker.start()
    smtp_catcher.is_responding.set()

    await wait_for_emails(1)

    assert smtp_catcher.transmission_count == 2


async def test_worker_resumes_after_its_database_connections_are_cut(
    send_first_email, session_factory, queue_confirmation, wait_for_emails, smtp_catcher
):
    async with session_factory() as session:
        terminated_count = await terminate_other_connections(session)
    await queue_confirmation()
    await wait_for_emails(2)

    assert terminated_count > 0
    assert smtp_catcher.emails[-1].recipients != smtp_catcher.emails[0].recipients


async def test_worker_resumes_after_a_cut_during_a_broker_poll(
    send_first_email, session_factory, queue_confirmation, wait_for_emails, smtp_catcher
):
    async with session_factory.begin() as session:
        await session.execute(text("LOCK TABLE kombu_message"))
        backend_pid = await wait_for_blocked_query(session, "SELECT kombu_message")
        await session.execute(select(func.pg_terminate_backend(backend_pid)))

    await queue_confirmation()
    await wait_for_emails(2)

    assert smtp_catcher.emails[-1].recipients != smtp_catcher.emails[0].recipients


async def test_worker_starts_while_another_process_creates_the_broker_queue(
    send_first_email, worker, session_factory, queue_confirmation, wait_for_emails, smtp_catcher
):
    await worker.kill()
    async with session_factory.begin() as session:
        await session.execute(text("TRUNCATE kombu_queue CASCADE"))

    async with session_factory.begin() as session:
        await session.execute(
            text("INSERT INTO kombu_queue VALUES (nextval('queue_id_sequence'), 'celery')")
        )
        await worker.start()
        await wait_for_blocked_query(session, "INSERT INTO kombu_queue")

    await queue_confirmation()
    await wait_for_emails(2)

    assert smtp_catcher.emails[-1].recipients != smtp_catcher.emails[0].recipients


async def test_purge_deletes_the_consumed_broker_messages(
    worker, factory, session_factory, queue_confirmation, wait_for_emails
):
    consumed_messages = text("SELECT id FROM kombu_message WHERE NOT visible")
    await queue_confirmation()
    await wait_for_emails(1)
    await worker.kill()
    assert await factory.fetch_all(consumed_messages)

    await purge_broker_messages(session_factory)

    assert await factory.fetch_all(consumed_messages) == []
