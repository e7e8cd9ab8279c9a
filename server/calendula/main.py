import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from uvicorn.config import STARTUP_FAILURE

from calendula.api import create_api
from calendula.clock import Clock, read_system_clock
from calendula.config import Settings, load_production_settings
from calendula.database import create_database_engine, create_session_factory
from calendula.events.broker import EventBroker
from calendula.logs import configure_logging
from calendula.middleware.access_log import AccessLogMiddleware
from calendula.middleware.body_limit import BodyLimitMiddleware
from calendula.middleware.security_headers import SecurityHeadersMiddleware
from calendula.notifications.push import PushSender
from calendula.site.router import add_site_routes

logger = logging.getLogger(__name__)


def create_app(
    settings: Settings, clock: Clock = read_system_clock, push_sender: PushSender | None = None
) -> FastAPI:
    engine = create_database_engine(settings)
    event_broker = EventBroker(settings.database_url)

    @asynccontextmanager
    async def manage_connections(_: FastAPI) -> AsyncIterator[None]:
        async with event_broker.run():
            yield
        await engine.dispose()

    app = create_api(manage_connections)
    if settings.site_directory is not None:
        add_site_routes(app, settings.site_directory, settings.public_url)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(SecurityHeadersMiddleware)
    app.add_middleware(AccessLogMiddleware)
    app.state.settings = settings
    app.state.clock = clock
    app.state.push_sender = push_sender
    app.state.engine = engine
    app.state.session_factory = create_session_factory(engine)
    app.state.event_broker = event_broker
    return app


def create_production_app() -> FastAPI:
    """The production entry: `uvicorn --factory calendula.main:create_production_app`."""
    configure_logging()
    try:
        settings = load_production_settings()
    except SystemExit as refusal:
        logger.critical("%s", refusal)
        # After any other exit status, `uvicorn --workers` restarts the process forever.
        raise SystemExit(STARTUP_FAILURE) from None
    return create_app(settings)
