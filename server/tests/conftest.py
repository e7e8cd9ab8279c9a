import asyncio
import json
from contextlib import contextmanager
from uuid import uuid4

import httpx
import psycopg
import pytest
from hypothesis import settings as hypothesis_settings
from sqlalchemy import delete, event, select

from calendula.auth.models import Account
from calendula.events.publishing import CHANNEL
from calendula.main import create_app
from calendula.notifications.contents import EMAIL_CONTENT_ADAPTER
from calendula.notifications.delivery import deliver_due_emails
from calendula.notifications.models import OutboxEmail
from calendula.rate_limits.models import RateLimitEvent
from dev.databases import create_temporary_database
from tests.notifications.fake_push_sender import FakePushSender
from tests.support.clock import FakeClock
from tests.support.factory import Factory
from tests.support.processes import ApiProcess
from tests.support.settings import build_settings
from tests.support.smtp import SmtpCatcher

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def settings(database_url):
    return build_settings(database_url)


@pytest.fixture(scope="session")
async def shared_app(settings):
    app = create_app(settings)
    yield app
    await app.state.engine.dispose()


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
async def app(shared_app, clock):
    """The in-process API on an empty database, with the test's clock and no push sender."""
    async with shared_app.state.engine.begin() as connection:
        await connection.execute(delete(Account))
        await connection.execute(delete(RateLimitEvent))
    shared_app.state.clock = clock
    shared_app.state.push_sender = None
    return shared_app


@pytest.fixture
def session_factory(app):
    return app.state.session_factory


@pytest.fixture
def push_sender(app):
    app.state.push_sender = FakePushSender()
    return app.state.push_sender


@pytest.fixture
def create_http(app):
    """Build an HTTP client of the in-process API, whose requests come from `address`."""

    def create(address="192.0.2.1", headers=None):
        transport = httpx.ASGITransport(app, client=(address, 50000))
        return httpx.AsyncClient(transport=transport, base_url="http://api.test", headers=headers)

    return create


@pytest.fixture
def http(create_http):
    """An HTTP client without a token."""
    return create_http()


@pytest.fixture
def factory(session_factory, settings, clock):
    return Factory(session_factory, settings, clock)


@pytest.fixture
async def practitioner(factory):
    return await factory.create_practitioner(email="anna@example.com", slug="anna-moreau")


@pytest.fixture
async def headers(factory, practitioner):
    return await factory.create_headers(practitioner)


@pytest.fixture
def api(create_http, headers):
    """An HTTP client signed in as `practitioner`."""
    return create_http(headers=headers)


@pytest.fixture
async def service(factory, practitioner):
    """60 minutes for 60.00."""
    return await factory.create_service(practitioner)


@pytest.fixture
async def client(factory, practitioner):
    return await factory.create_client(practitioner, email="camille@example.com")


@pytest.fixture
def read_queued_emails(factory):
    """An async function that returns the contents of the unsent emails, oldest first."""

    async def read():
        contents = await factory.fetch_all(
            select(OutboxEmail.content)
            .where(OutboxEmail.content.is_not(None))
            .order_by(OutboxEmail.position)
        )
        return [EMAIL_CONTENT_ADAPTER.validate_json(content) for content in contents]

    return read


@pytest.fixture
def record_queries(app):
    """A context manager that yields the list of SQL statements executed inside it."""

    @contextmanager
    def record():
        statements = []

        def append_statement(connection, cursor, statement, *_):
            statements.append(statement)

        engine = app.state.engine.sync_engine
        event.listen(engine, "before_cursor_execute", append_statement)
        try:
            yield statements
        finally:
            event.remove(engine, "before_cursor_execute", append_statement)

    return record


@pytest.fixture
async def read_events(app, database_url):
    """An async function that returns the stream events committed since its previous call."""
    async with await psycopg.AsyncConnection.connect(database_url, autocommit=True) as connection:
        payloads = []
        connection.add_notify_handler(lambda message: payloads.append(message.payload))
        await connection.execute(f"LISTEN {CHANNEL}")

        async def read():
            # A notification to itself is delivered after every earlier one.
            await connection.execute(f"NOTIFY {CHANNEL}, '{{}}'")
            events = [json.loads(payload).get("event") for payload in payloads]
            payloads.clear()
            return [item for item in events if item]

        yield read


@pytest.fixture
async def start_api_processes(app, database_url, clock, tmp_path):
    """An async function that starts real API processes, fixed at the clock's current time."""
    started = []

    async def start(process_count):
        processes = [
            ApiProcess(database_url, clock(), tmp_path / f"api-{uuid4().hex}.log")
            for _ in range(process_count)
        ]
        started.extend(processes)
        await asyncio.gather(*(process.start() for process in processes))
        return processes

    yield start
    for process in started:
        await process.http.aclose()
        await process.kill()


@pytest.fixture
async def smtp_catcher():
    catcher = SmtpCatcher()
    await catcher.start()
    yield catcher
    catcher.stop()


@pytest.fixture
def deliver_emails(session_factory, database_url, clock, smtp_catcher):
    """An async function that runs the worker's delivery once and returns what arrived."""
    worker_settings = build_settings(database_url, smtp_port=smtp_catcher.port)

    async def deliver():
        previous_count = len(smtp_catcher.emails)
        await deliver_due_emails(session_factory, worker_settings, clock)
        return smtp_catcher.emails[previous_count:]

    return deliver
