"""Push notifications to the practitioner's devices."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True)
class PushMessage:
    """Shown on a lock screen, so it names no client and no service."""

    title: str
    body: str
    appointment_id: UUID


@dataclass(frozen=True)
class PushDevice:
    push_token: str
    platform: str


class PushSender(Protocol):
    async def send_push(self, devices: Sequence[PushDevice], message: PushMessage) -> None:
        """Deliver `message` to each of `devices`."""
