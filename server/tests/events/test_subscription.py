from uuid import uuid4

from calendula.events.broker import MAX_PENDING_EVENTS, Subscription
from calendula.events.schemas import StreamEvent


async def test_a_stalled_subscription_ends_instead_of_growing():
    subscription = Subscription(uuid4())
    event = StreamEvent(type="data.changed", resource="clients", id=None)

    for _ in range(MAX_PENDING_EVENTS * 2):
        subscription.put_event(event)

    events = [await subscription.get_event() for _ in range(MAX_PENDING_EVENTS + 1)]
    assert events == [event] * MAX_PENDING_EVENTS + [None]
