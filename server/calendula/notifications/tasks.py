"""The Celery application. Its tasks carry no data: each one works through what is due."""

import asyncio
import logging
from collections.abc import Awaitable, Callable

from celery import Celery, signals
from sqlalchemy import make_url, text

from calendula.clock import Clock, read_system_clock
from calendula.config import Settings
from calendula.database import SessionFactory, create_database_engine, create_session_factory
from calendula.logs import configure_logging
from calendula.models import load_metadata
from calendula.notifications.delivery import deliver_due_emails, purge_finished_emails
from calendula.notifications.reminders import queue_due_reminders

DELIVERY_INTERVAL_SECONDS = 2
REMINDER_INTERVAL_SECONDS = 30
PURGE_INTERVAL_SECONDS = 600

logger = logging.getLogger(__name__)

Job = Callable[[SessionFactory], Awaitable[None]]


def create_celery_app(settings: Settings, clock: Clock = read_system_clock) -> Celery:
    load_metadata()
    signals.setup_logging.connect(_configure_worker_logging)
    app = Celery("calendula", broker=settings.broker_url or _build_database_broker_url(settings))
    app.conf.update(
        beat_scheduler="calendula.notifications.beat_scheduler:ReconnectingScheduler",
        # Keep reconnecting to the broker, however long it is unreachable.
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_pool="solo",
    )

    def schedule_job(name: str, interval_seconds: int, job: Job) -> None:
        @app.task(name=name, shared=False)
        def run_task() -> None:
            try:
                asyncio.run(_run_job(settings, job))
            except Exception:
                # Celery would log the exception's message, which can quote a row.
                logger.exception("Job %s failed; its next run repeats the work", name)

        # Runs that pile up behind a slow one expire, since the next run does their work.
        app.add_periodic_task(interval_seconds, run_task.s(), expires=2 * interval_seconds)

    schedule_job(
        "deliver_emails",
        DELIVERY_INTERVAL_SECONDS,
        lambda session_factory: deliver_due_emails(session_factory, settings, clock),
    )
    schedule_job(
        "queue_reminders",
        REMINDER_INTERVAL_SECONDS,
        lambda session_factory: queue_due_reminders(session_factory, clock()),
    )
    schedule_job(
        "purge_emails",
        PURGE_INTERVAL_SECONDS,
        lambda session_factory: purge_finished_emails(session_factory, clock()),
    )
    if settings.broker_url is None:
        app.conf.broker_transport = "calendula.notifications.broker_transport:ReconnectingTransport"
        schedule_job("purge_broker_messages", PURGE_INTERVAL_SECONDS, purge_broker_messages)
    return app


def _build_database_broker_url(settings: Settings) -> str:
    """Omit the driver, since Kombu reads `a+b://` as transport `a`. The default is psycopg."""
    url = make_url(settings.database_url).set(drivername="postgresql")
    return url.render_as_string(hide_password=False)


def _configure_worker_logging(**_: object) -> None:
    configure_logging()
    # At INFO, Celery logs three lines for each run.
    logging.getLogger("celery").setLevel(logging.WARNING)


async def _run_job(settings: Settings, job: Job) -> None:
    """An async engine belongs to one event loop, and each run has its own."""
    engine = create_database_engine(settings)
    try:
        await job(create_session_factory(engine))
    finally:
        await engine.dispose()


async def purge_broker_messages(session_factory: SessionFactory) -> None:
    """The PostgreSQL broker hides a consumed message and never deletes it."""
    async with session_factory.begin() as session:
        await session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
