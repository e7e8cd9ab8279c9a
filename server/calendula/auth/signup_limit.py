from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from calendula.errors import ErrorCode
from calendula.locks import acquire_lock
from calendula.rate_limits.counters import RateLimit, check_rate_limit, record_rate_limit_event


async def count_signup_attempt(
    session: AsyncSession, client_address: str, max_count: int, now: datetime
) -> None:
    """Raise 429 after `max_count` attempts in an hour. Call it before the request writes anything.

    An attempt with a taken email counts too, since its 409 reveals that the account exists.
    """
    limit = RateLimit("signup", max_count, timedelta(hours=1), ErrorCode.SIGNUP_RATE_LIMITED)
    await acquire_lock(session, f"signup:{client_address}")
    await check_rate_limit(session, limit, [client_address], now)
    # Without an `account_id`, the event outlives the deletion of the account.
    await record_rate_limit_event(session, limit, [client_address], None, now)
    # A later 409 would roll the event back.
    await session.commit()
