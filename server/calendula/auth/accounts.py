from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from calendula.auth.models import Account, AuthSession, PasswordResetToken
from calendula.auth.passwords import attempt_password, hash_password
from calendula.auth.sessions import revoke_auth_sessions
from calendula.errors import ConflictError, ErrorCode, ForbiddenError
from calendula.locks import acquire_lock, lock_schedule


async def find_account(session: AsyncSession, email: str) -> Account | None:
    return await session.scalar(select(Account).where(Account.email == email))


async def create_account(
    session: AsyncSession, email: str, password: str, now: datetime
) -> Account:
    password_hash = await hash_password(password)
    await _reserve_email(session, email)
    account = Account(email=email, password_hash=password_hash, created_at=now)
    session.add(account)
    await session.flush()
    return account


async def authenticate_account(
    session: AsyncSession, email: str, password: str, client_address: str, now: datetime
) -> Account:
    account = await find_account(session, email)
    is_correct = await attempt_password(
        session, account, email=email, password=password, client_address=client_address, now=now
    )
    if account is None or not is_correct or not await _lock_password(session, account):
        raise ForbiddenError(ErrorCode.INVALID_CREDENTIALS, "The email or password is incorrect.")
    return account


async def replace_password(
    session: AsyncSession, account: Account, password: str, *, kept_session_id: UUID | None = None
) -> None:
    """Set the password, and revoke reset links and every session but `kept_session_id`."""
    account.password_hash = await hash_password(password)
    await _revoke_reset_tokens(session, account)
    await revoke_auth_sessions(session, account.id, AuthSession.id != kept_session_id)


async def replace_email(session: AsyncSession, account: Account, email: str) -> None:
    """Set the email, and revoke the reset links that were sent to the previous one."""
    if email != account.email:
        await _reserve_email(session, email)
        account.email = email
        await _revoke_reset_tokens(session, account)


async def delete_account(session: AsyncSession, account: Account) -> None:
    """Delete the account. Foreign keys cascade to every row of the practice."""
    await lock_schedule(session, account.id)
    await revoke_auth_sessions(session, account.id)
    await session.execute(delete(Account).where(Account.id == account.id))


async def _reserve_email(session: AsyncSession, email: str) -> None:
    await acquire_lock(session, f"email:{email}")
    if await find_account(session, email):
        raise ConflictError(ErrorCode.EMAIL_TAKEN, "An account with this email exists.")


async def _lock_password(session: AsyncSession, account: Account) -> bool:
    """Return whether the verified hash is still current, and block its change until commit.

    Without the lock, a login that races a password reset would escape the reset's revocation.
    """
    account_id = await session.scalar(
        select(Account.id)
        .where(Account.id == account.id, Account.password_hash == account.password_hash)
        .with_for_update(read=True)
    )
    return account_id is not None


async def _revoke_reset_tokens(session: AsyncSession, account: Account) -> None:
    await session.execute(
        delete(PasswordResetToken).where(PasswordResetToken.account_id == account.id)
    )
