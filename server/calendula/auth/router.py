from http import HTTPStatus

from fastapi import APIRouter, Response

from calendula.auth.accounts import (
    authenticate_account,
    create_account,
    replace_email,
    replace_password,
)
from calendula.auth.dependencies import CurrentIdentity
from calendula.auth.models import AuthSession
from calendula.auth.password_reset import issue_reset_token, redeem_reset_token
from calendula.auth.passwords import confirm_password
from calendula.auth.schemas import (
    EmailChange,
    LoginRequest,
    PasswordChange,
    PasswordConfirmation,
    RefreshRequest,
    ResetConfirmation,
    ResetRequest,
    SignupRequest,
    TokenPair,
)
from calendula.auth.sessions import revoke_auth_sessions, rotate_token_pair, start_auth_session
from calendula.auth.signup_limit import count_signup_attempt
from calendula.dependencies import AppSettings, ClientAddress, DatabaseSession, Now
from calendula.events.publishing import publish_data_change
from calendula.events.schemas import Resource

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/signup", status_code=HTTPStatus.CREATED)
async def sign_up(
    body: SignupRequest,
    session: DatabaseSession,
    settings: AppSettings,
    client_address: ClientAddress,
    now: Now,
) -> TokenPair:
    """409 `email_taken`; 429 `signup_rate_limited` after too many attempts from one address."""
    await count_signup_attempt(session, client_address, settings.signup_limit_per_hour, now)
    account = await create_account(session, body.email, body.password, now)
    return await start_auth_session(session, account.id, settings.jwt_secret, now)


@router.post("/login")
async def log_in(
    body: LoginRequest,
    session: DatabaseSession,
    settings: AppSettings,
    client_address: ClientAddress,
    now: Now,
) -> TokenPair:
    """403 `invalid_credentials`; 429 after 10 failures in 15 minutes."""
    account = await authenticate_account(session, body.email, body.password, client_address, now)
    return await start_auth_session(session, account.id, settings.jwt_secret, now)


@router.post("/refresh")
async def refresh_tokens(
    body: RefreshRequest, session: DatabaseSession, settings: AppSettings, now: Now
) -> TokenPair:
    """The sent `refresh_token` stays valid until the returned pair is first used."""
    return await rotate_token_pair(session, body.refresh_token, settings.jwt_secret, now)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def log_out(identity: CurrentIdentity, session: DatabaseSession) -> None:
    """Revokes the session's tokens, event streams and device token."""
    await revoke_auth_sessions(
        session, identity.account.id, AuthSession.id == identity.claims.session_id
    )


@router.post("/reset", status_code=HTTPStatus.ACCEPTED, response_class=Response)
async def request_password_reset(body: ResetRequest, session: DatabaseSession, now: Now) -> None:
    """Answers the same whether or not the account exists; 429 after 5 requests in an hour."""
    await issue_reset_token(session, body.email, body.language, now)


@router.post("/reset/confirm", status_code=HTTPStatus.NO_CONTENT)
async def confirm_password_reset(
    body: ResetConfirmation, session: DatabaseSession, client_address: ClientAddress, now: Now
) -> None:
    """Revokes every session. 400 `invalid_reset_token`."""
    await redeem_reset_token(session, body.token, body.password, client_address, now)


@router.post("/unlock", status_code=HTTPStatus.NO_CONTENT)
async def unlock_app(
    body: PasswordConfirmation,
    identity: CurrentIdentity,
    session: DatabaseSession,
    client_address: ClientAddress,
    now: Now,
) -> None:
    """403 `invalid_password`."""
    await confirm_password(session, identity.account, body.password, client_address, now)


@router.post("/password", status_code=HTTPStatus.NO_CONTENT)
async def change_password(
    body: PasswordChange,
    identity: CurrentIdentity,
    session: DatabaseSession,
    client_address: ClientAddress,
    now: Now,
) -> None:
    """Revokes the other sessions. 403 `invalid_password`."""
    await confirm_password(session, identity.account, body.current_password, client_address, now)
    await replace_password(
        session, identity.account, body.password, kept_session_id=identity.claims.session_id
    )


@router.post("/email", status_code=HTTPStatus.NO_CONTENT)
async def change_email(
    body: EmailChange,
    identity: CurrentIdentity,
    session: DatabaseSession,
    client_address: ClientAddress,
    now: Now,
) -> None:
    """403 `invalid_password`; 409 `email_taken`."""
    account = identity.account
    await confirm_password(session, account, body.password, client_address, now)
    await replace_email(session, account, body.email)
    await publish_data_change(session, account.id, Resource.PRACTITIONER, account.id)
