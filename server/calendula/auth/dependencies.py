from dataclasses import dataclass
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select
from sqlalchemy.orm import contains_eager

from calendula.auth.access_tokens import AccessClaims, decode_access_token
from calendula.auth.models import Account, AuthSession, RefreshToken
from calendula.auth.sessions import activate_token_pair
from calendula.dependencies import AppSettings, DatabaseSession, Now
from calendula.errors import ApiError, ErrorCode, InvalidTokenError
from calendula.practitioners.models import Practitioner

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]

_IDENTITY_QUERY = (
    select(Account, Practitioner, RefreshToken.is_active)
    .select_from(AuthSession)
    .join(Account, Account.id == AuthSession.account_id)
    .outerjoin(Practitioner, Practitioner.id == Account.id)
    .outerjoin(RefreshToken, RefreshToken.id == bindparam("refresh_token_id"))
    .where(AuthSession.id == bindparam("session_id"))
    .options(contains_eager(Practitioner.account))
)


@dataclass(frozen=True)
class Identity:
    claims: AccessClaims
    account: Account
    practitioner: Practitioner | None


async def read_claims(
    credentials: BearerCredentials, settings: AppSettings, now: Now
) -> AccessClaims:
    if credentials is None:
        raise InvalidTokenError
    return decode_access_token(credentials.credentials, settings.jwt_secret, now)


# Signed and unexpired, but possibly revoked: a route must also depend on `CurrentIdentity`.
SignedClaims = Annotated[AccessClaims, Depends(read_claims)]


async def authenticate_request(claims: SignedClaims, session: DatabaseSession) -> Identity:
    result = await session.execute(
        _IDENTITY_QUERY,
        {"session_id": claims.session_id, "refresh_token_id": claims.refresh_token_id},
    )
    row = result.one_or_none()
    if row is None:
        raise InvalidTokenError
    account, practitioner, is_pair_active = row
    # NULL means that a newer pair has replaced this one, whose access token lasts until `exp`.
    if is_pair_active is False:
        await activate_token_pair(session, claims.session_id, claims.refresh_token_id)
        await session.commit()
    return Identity(claims, account, practitioner)


CurrentIdentity = Annotated[Identity, Depends(authenticate_request)]


async def get_current_practitioner(identity: CurrentIdentity) -> Practitioner:
    if identity.practitioner is None:
        raise ApiError(
            HTTPStatus.NOT_FOUND, ErrorCode.ONBOARDING_REQUIRED, "Call POST /onboarding first."
        )
    return identity.practitioner


CurrentPractitioner = Annotated[Practitioner, Depends(get_current_practitioner)]
