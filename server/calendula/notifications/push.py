"""Push notifications to the practitioner's devices."""

import logging
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from fastapi import BackgroundTasks
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from calendula.localization.catalogs import translate
from calendula.notifications.contents import AppointmentChange
from calendula.notifications.models import DevicePlatform, DeviceToken
from calendula.practitioners.models import Practitioner

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PushMessage:
    """Shown on a lock screen, so it names no client and no service."""

    title: str
    body: str
    appointment_id: UUID


@dataclass(frozen=True)
class PushDevice:
    push_token: str
    platform: DevicePlatform


class PushSender(Protocol):
    async def send_push(self, devices: Sequence[PushDevice], message: PushMessage) -> None:
        """Deliver `message` to each of `devices`."""


async def schedule_push(
    session: AsyncSession,
    background_tasks: BackgroundTasks,
    push_sender: PushSender | None,
    change: AppointmentChange,
    *,
    practitioner: Practitioner,
    appointment_id: UUID,
) -> None:
    """Announce a client's online action once the request has committed and responded."""
    if push_sender is None or not practitioner.notify_by_push:
        return
    tokens = await session.scalars(
        select(DeviceToken).where(DeviceToken.practitioner_id == practitioner.id)
    )
    devices = [PushDevice(token.push_token, token.platform) for token in tokens]
    if not devices:
        return
    message = PushMessage(
        title=translate(practitioner.language, f"notice.{change}.title"),
        body=translate(practitioner.language, "push.body"),
        appointment_id=appointment_id,
    )
    background_tasks.add_task(_deliver_push, push_sender, devices, message)


async def _deliver_push(
    push_sender: PushSender, devices: Sequence[PushDevice], message: PushMessage
) -> None:
    try:
        await push_sender.send_push(devices, message)
    except Exception as error:
        # The error's text may quote a push token.
        logger.error(
            "Push for appointment %s failed with %s", message.appointment_id, type(error).__name__
        )
