from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import delete, or_

from calendula.auth.dependencies import CurrentIdentity, CurrentPractitioner
from calendula.dependencies import DatabaseSession
from calendula.locks import acquire_lock
from calendula.notifications.models import DeviceToken
from calendula.notifications.schemas import DeviceTokenCreate, DeviceTokenResponse
from calendula.records import find_replayed_record, get_owned_record

router = APIRouter(prefix="/device-tokens", tags=["notifications"])


@router.post("", status_code=HTTPStatus.CREATED)
async def register_device_token(
    body: DeviceTokenCreate,
    session: DatabaseSession,
    identity: CurrentIdentity,
    practitioner: CurrentPractitioner,
) -> DeviceTokenResponse:
    """Register this sign-in's device, replacing its earlier token and the token's earlier owner."""
    device_token = await find_replayed_record(session, DeviceToken, practitioner.id, body.id)
    if device_token is None:
        auth_session_id = identity.claims.session_id
        await acquire_lock(session, f"push-token:{body.push_token}")
        await session.execute(
            delete(DeviceToken).where(
                or_(
                    DeviceToken.push_token == body.push_token,
                    DeviceToken.session_id == auth_session_id,
                )
            )
        )
        device_token = DeviceToken(
            **body.model_dump(), practitioner_id=practitioner.id, session_id=auth_session_id
        )
        session.add(device_token)
    return DeviceTokenResponse.model_validate(device_token)


@router.delete("/{device_token_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_device_token(
    device_token_id: UUID, session: DatabaseSession, practitioner: CurrentPractitioner
) -> None:
    await session.delete(
        await get_owned_record(session, DeviceToken, practitioner.id, device_token_id)
    )
