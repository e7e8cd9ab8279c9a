import asyncio
from collections.abc import AsyncIterator
from datetime import timedelta
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Request
from sse_starlette import EventSourceResponse, ServerSentEvent

from calendula.auth.dependencies import CurrentPractitioner, SignedClaims
from calendula.dependencies import Now
from calendula.errors import ApiError, ErrorCode
from calendula.events.broker import EventBroker, Subscription
from calendula.events.schemas import StreamEvent

HEARTBEAT_INTERVAL_SECONDS = 15
SEND_TIMEOUT_SECONDS = 30
# Lets the app open its next stream before this one ends, so that it has nothing to refetch.
EXPIRY_NOTICE_SECONDS = 10

router = APIRouter(tags=["events"])


async def open_subscription(request: Request, claims: SignedClaims) -> AsyncIterator[Subscription]:
    broker: EventBroker = request.app.state.event_broker
    with broker.subscribe(claims.account_id, claims.session_id) as subscription:
        yield subscription


async def read_events(
    subscription: Subscription, deadline: float
) -> AsyncIterator[ServerSentEvent]:
    """Stop at `deadline`, in event loop time, or when `subscription` closes."""
    while True:
        try:
            async with asyncio.timeout_at(deadline):
                event = await subscription.get_event()
        except TimeoutError:
            return
        if event is None:
            return
        yield ServerSentEvent(event.model_dump_json(), event=event.type)


async def generate_events(
    subscription: Subscription, lifetime: timedelta
) -> AsyncIterator[ServerSentEvent]:
    deadline = asyncio.get_running_loop().time() + lifetime.total_seconds()
    yield ServerSentEvent(comment="connected")
    async for event in read_events(subscription, deadline - EXPIRY_NOTICE_SECONDS):
        yield event
    if subscription.is_closed:
        return
    yield ServerSentEvent(comment="expiring")
    async for event in read_events(subscription, deadline):
        yield event


@router.get(
    "/events",
    response_class=EventSourceResponse,
    responses={
        HTTPStatus.OK.value: {
            "model": StreamEvent,
            "content": {"text/event-stream": {"schema": {"type": "object"}}},
        },
        # FastAPI would document errors under the stream's media type.
        "default": {
            "description": "Error",
            "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorBody"}}},
        },
    },
)
async def stream_events(
    # Subscribing precedes authentication, so a logout between the two still ends the stream.
    subscription: Annotated[Subscription, Depends(open_subscription)],
    _: CurrentPractitioner,
    claims: SignedClaims,
    now: Now,
) -> EventSourceResponse:
    """Ends at logout, at token expiry, and whenever an event may have been missed.

    Events are not replayed: refetch after each reconnection.
    """
    if subscription.is_closed:
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE,
            ErrorCode.SERVICE_UNAVAILABLE,
            "The event listener is reconnecting.",
        )
    return EventSourceResponse(
        generate_events(subscription, claims.expires_at - now),
        ping=HEARTBEAT_INTERVAL_SECONDS,
        send_timeout=SEND_TIMEOUT_SECONDS,
    )
