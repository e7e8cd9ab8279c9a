import asyncio
from contextlib import asynccontextmanager, contextmanager
from datetime import timedelta

import pytest
from psycopg import sql
from sqlalchemy import text

from calendula.clock import read_system_clock
from dev.databases import connect_to_server, get_database_name
from tests.faults.traffic import BookingTraffic, ReconnectingStream
from tests.support.connections import wait_for_blocked_query
from tests.support.processes import wait_until
from tests.support.worker import WorkerProcess


@pytest.fixture
async def processes(start_api_processes, clock):
    # The worker runs on the system clock.
    clock.set(read_system_clock())
    return await start_api_processes(2)


@pytest.fixture
async def worker(app, database_url, smtp_catcher, tmp_path):
    worker = WorkerProcess(database_url, smtp_catcher.port, tmp_path / "worker.log")
    await worker.start()
    yield worker
    await worker.kill()


@pytest.fixture
async def traffic(worker, processes, factory, practitioner, service, clock):
    practitioner.reminder_lead_h = None
    await factory.save(practitioner)
    await factory.create_hours(practitioner, start="00:00", end="00:00")
    first_starts_at = clock().replace(minute=0, second=0, microsecond=0) + timedelta(days=1)
    return BookingTraffic(processes, service, first_starts_at)


@pytest.fixture
def stream(processes, headers):
    return ReconnectingStream(processes[0], headers)


@pytest.fixture
def run_traffic(traffic, stream, smtp_catcher):
    """A context manager. Bookings reach the stream both before and after its body."""

    async def wait_for_streamed_bookings():
        previous_count = len(traffic.acknowledged)

        async def have_arrived():
            new_ids = {booking["id"] for booking in traffic.acknowledged[previous_count:]}
            return len(new_ids & stream.booked_ids) >= 3

        await wait_until(have_arrived)

    async def is_worker_sending():
        return bool(smtp_catcher.emails)

    @asynccontextmanager
    async def run():
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(traffic.run())
            listener = tasks.create_task(stream.run())
            await wait_for_streamed_bookings()
            await wait_until(is_worker_sending)
            yield
            await wait_for_streamed_bookings()
            traffic.is_stopping = True
            listener.cancel()

    return run


@pytest.fixture
def suspend_booking(session_factory):
    """A context manager. During its body, a booking has written rows and cannot commit."""

    @asynccontextmanager
    async def suspend():
        async with session_factory.begin() as session:
            await session.execute(text("LOCK TABLE outbox_emails IN SHARE MODE"))
            await wait_for_blocked_query(session, "INSERT INTO outbox_emails")
            yield session

    return suspend


@pytest.fixture
def refuse_connections(database_url):
    """A context manager. During its body, only the test's own database is unreachable."""
    name = get_database_name(database_url)
    alter_database = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")

    @contextmanager
    def refuse():
        with connect_to_server(database_url) as connection:
            connection.execute(alter_database.format(sql.Identifier(name), False))
            try:
                connection.execute(
                    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                    " WHERE datname = %s AND backend_type = 'client backend'",
                    [name],
                )
                yield
            finally:
                connection.execute(alter_database.format(sql.Identifier(name), True))

    return refuse
