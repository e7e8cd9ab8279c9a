"""Request dependencies. They are all `async def`, which keeps them off the thread pool."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from calendula.clock import Clock
from calendula.config import Settings
from calendula.database import SessionFactory
from calendula.notifications.push import PushSender


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def get_now(request: Request) -> datetime:
    clock: Clock = request.app.state.clock
    return clock()


async def get_push_sender(request: Request) -> PushSender | None:
    push_sender: PushSender | None = request.app.state.push_sender
    return push_sender


async def get_client_address(request: Request) -> str:
    """Return the peer's IP address, after uvicorn has applied trusted forwarded headers."""
    return request.client.host if request.client else ""


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield the request's session: committed when the route returns, rolled back if it raises."""
    session_factory: SessionFactory = request.app.state.session_factory
    async with session_factory() as session:
        yield session
        await session.commit()


AppSettings = Annotated[Settings, Depends(get_settings)]
Now = Annotated[datetime, Depends(get_now)]
OptionalPushSender = Annotated[PushSender | None, Depends(get_push_sender)]
ClientAddress = Annotated[str, Depends(get_client_address)]
# The function scope commits before the response is sent, so the next request sees the write.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
