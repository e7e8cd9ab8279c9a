from datetime import datetime, timedelta
from http import HTTPStatus

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from calendula.auth.accounts import find_account, replace_password
from calendula.auth.models import Account, PasswordResetToken
from calendula.auth.passwords import clear_failed_attempts
from calendula.errors import ApiError, ErrorCode
from calendula.localization.language import Language
from calendula.locks import acquire_lock
from calendula.notifications.outbox import queue_password_reset_email
from calendula.practitioners.models import Practitioner
from calendula.rate_limits.counters import RateLimit, check_rate_limit, record_rate_limit_event
from calendula.tokens import generate_token, hash_token

RESET_TOKEN_LIFETIME = timedelta(hours=1)
RESET_EMAIL_LIMIT = RateLimit("reset_email", max_count=5, window=timedelta(hours=1))


async def issue_reset_token(
    session: AsyncSession, email: str, default_language: Language, now: datetime
) -> None:
    """Queue a reset email. An unknown email is counted too, so that a 429 reveals no account."""
    await acquire_lock(session, f"reset:{email}")
    await check_rate_limit(session, RESET_EMAIL_LIMIT, [email], now)
    account = await find_account(session, email)
    account_id = account.id if account else None
    await record_rate_limit_event(session, RESET_EMAIL_LIMIT, [email], account_id, now)
    if account_id is None:
        return
    language = await session.scalar(
        select(Practitioner.language).where(Practitioner.id == account_id)
    )
    token = generate_token()
    session.add(
        PasswordResetToken(
            token_hash=hash_token(token),
            account_id=account_id,
            expires_at=now + RESET_TOKEN_LIFETIME,
        )
    )
    queue_password_reset_email(
        session, account_id=account_id, token=token, language=language or default_language, now=now
    )


async def redeem_reset_token(
    session: AsyncSession, token: str, password: str, client_address: str, now: datetime
) -> None:
    account_id = await session.scalar(
        delete(PasswordResetToken)
        .where(
            PasswordResetToken.token_hash == hash_token(token), PasswordResetToken.expires_at > now
        )
        .returning(PasswordResetToken.account_id)
    )
    if account_id is None:
        raise ApiError(
            HTTPStatus.BAD_REQUEST,
            ErrorCode.INVALID_RESET_TOKEN,
            "The reset token is unknown, expired or already used.",
        )
    account = await session.get_one(Account, account_id)
    await replace_password(session, account, password)
    await clear_failed_attempts(session, account.email, client_address)
