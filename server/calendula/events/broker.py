"""Fans PostgreSQL notifications out to the event streams of one API process."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

import psycopg
from pydantic import ValidationError

from calendula.database import CONNECT_TIMEOUT_SECONDS
from calendula.events.publishing import CHANNEL, ChannelMessage
from calendula.events.schemas import StreamEvent

logger = logging.getLogger(__name__)

MAX_PENDING_EVENTS = 1000
RECONNECT_DELAY_SECONDS = 1


class Subscription:
    """The pending events of one stream."""

    def __init__(self, auth_session_id: UUID) -> None:
        self.auth_session_id = auth_session_id
        self.is_closed = False
        self._queue: asyncio.Queue[StreamEvent | None] = asyncio.Queue()

    def put_event(self, event: StreamEvent) -> None:
        if self._queue.qsize() >= MAX_PENDING_EVENTS:
            self.close()
        if not self.is_closed:
            self._queue.put_nowait(event)

    async def get_event(self) -> StreamEvent | None:
        """Wait for the next event. `None` marks the end of the stream."""
        return await self._queue.get()

    def close(self) -> None:
        if not self.is_closed:
            self.is_closed = True
            self._queue.put_nowait(None)


class EventBroker:
    """Holds one LISTEN connection outside the pool.

    Notifications are lost while that connection is down, so losing it closes every subscription:
    the app refetches whenever its stream reconnects.
    """

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscriptions: dict[UUID, set[Subscription]] = {}
        self._is_listening = False
        self._first_attempt_finished = asyncio.Event()

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        async with asyncio.TaskGroup() as tasks:
            listener = tasks.create_task(self._listen_forever())
            await self._first_attempt_finished.wait()
            yield
            listener.cancel()

    @contextmanager
    def subscribe(self, account_id: UUID, auth_session_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(auth_session_id)
        if not self._is_listening:
            subscription.close()
        subscriptions = self._subscriptions.setdefault(account_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions[account_id]

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._listen()
            except (psycopg.Error, ValidationError):
                logger.exception("The event listener failed; reconnecting")
            finally:
                self._close_subscriptions()
                self._first_attempt_finished.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            # The connection only reads, so only keepalives reveal a peer that has vanished.
            keepalives_idle=10,
            keepalives_interval=5,
            keepalives_count=3,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self._is_listening = True
            self._first_attempt_finished.set()
            async for notification in connection.notifies():
                self._dispatch_message(ChannelMessage.model_validate_json(notification.payload))

    def _dispatch_message(self, message: ChannelMessage) -> None:
        for subscription in self._subscriptions.get(message.account_id, ()):
            if message.event is not None:
                subscription.put_event(message.event)
            elif message.revoked_session_id == subscription.auth_session_id:
                subscription.close()

    def _close_subscriptions(self) -> None:
        self._is_listening = False
        for subscriptions in self._subscriptions.values():
            for subscription in subscriptions:
                subscription.close()
