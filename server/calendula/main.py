from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from calendula.api import create_api
from calendula.clock import Clock, read_system_clock
from calendula.config import Settings
from calendula.database import create_database_engine, create_session_factory
from calendula.notifications.push import PushSender


def create_app(
    settings: Settings, clock: Clock = read_system_clock, push_sender: PushSender | None = None
) -> FastAPI:
    engine = create_database_engine(settings)

    @asynccontextmanager
    async def manage_resources(_: FastAPI) -> AsyncIterator[None]:
        yield
        await engine.dispose()

    app = create_api(manage_resources)
    app.state.settings = settings
    app.state.clock = clock
    app.state.push_sender = push_sender
    app.state.engine = engine
    app.state.session_factory = create_session_factory(engine)
    return app
