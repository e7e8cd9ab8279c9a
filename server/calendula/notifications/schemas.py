from typing import Annotated
from uuid import UUID

from pydantic import Field

from calendula.fields import SINGLE_LINE, CreateSchema, ResponseSchema
from calendula.notifications.models import DevicePlatform


class DeviceTokenCreate(CreateSchema):
    push_token: Annotated[str, Field(min_length=1, max_length=512), SINGLE_LINE]
    platform: DevicePlatform


class DeviceTokenResponse(ResponseSchema):
    id: UUID
    push_token: str
    platform: DevicePlatform
