from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt
from pydantic import SecretStr

from calendula.errors import InvalidTokenError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)

_ALGORITHM = "HS256"


@dataclass(frozen=True)
class AccessClaims:
    account_id: UUID
    session_id: UUID
    refresh_token_id: UUID
    expires_at: datetime


def _load_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.from_secret(secret.get_secret_value(), _ALGORITHM)


def encode_access_token(claims: AccessClaims, secret: SecretStr) -> str:
    payload = {
        "sub": str(claims.account_id),
        "sid": str(claims.session_id),
        "jti": str(claims.refresh_token_id),
        "exp": claims.expires_at,
    }
    return jwt.encode(payload, _load_key(secret), _ALGORITHM)


def decode_access_token(token: str, secret: SecretStr, now: datetime) -> AccessClaims:
    try:
        # PyJWT would compare `exp` with the system clock instead of `now`.
        payload = jwt.decode(token, _load_key(secret), [_ALGORITHM], options={"verify_exp": False})
    except jwt.InvalidTokenError:
        raise InvalidTokenError from None
    expires_at = datetime.fromtimestamp(payload["exp"], UTC)
    if expires_at <= now:
        raise InvalidTokenError
    return AccessClaims(
        UUID(payload["sub"]), UUID(payload["sid"]), UUID(payload["jti"]), expires_at
    )
