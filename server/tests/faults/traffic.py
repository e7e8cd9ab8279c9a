"""Clients that keep booking and listening through a fault, and retry as the real ones do."""

import asyncio
from datetime import timedelta
from itertools import count
from uuid import uuid4

import httpx

from tests.support.responses import read_error
from tests.support.streams import EventStream

RETRY_DELAY_SECONDS = 0.1
BOOKING_INTERVAL_SECONDS = 0.2


class BookingTraffic:
    """Books one slot after another. One visitor for each API process competes for each slot."""

    def __init__(self, processes, service, first_starts_at):
        self.processes = processes
        self.service = service
        self.first_starts_at = first_starts_at
        self.acknowledged = []
        self.retry_count = 0
        self.is_stopping = False
        self._visitor_numbers = count(1)

    async def run(self):
        starts_at = self.first_starts_at
        while not self.is_stopping:
            await asyncio.gather(*(self._book(process, starts_at) for process in self.processes))
            starts_at += timedelta(minutes=self.service.duration_min)
            await asyncio.sleep(BOOKING_INTERVAL_SECONDS)

    async def _book(self, process, starts_at):
        number = next(self._visitor_numbers)
        booking = {
            "id": str(uuid4()),
            "service_id": str(self.service.id),
            "starts_at": starts_at.isoformat(),
            "first_name": "Nora",
            "last_name": f"Visitor{number:04}",
            "email": f"visitor{number}@example.com",
            "consent": True,
        }
        # Distinct visitors stay under the booking rate limit.
        headers = {"X-Forwarded-For": f"2001:db8:{number:x}::1"}
        while (response := await self._post_booking(process, booking, headers)) is None:
            self.retry_count += 1
            await asyncio.sleep(RETRY_DELAY_SECONDS)
        if response.is_success:
            self.acknowledged.append(booking)
        else:
            assert read_error(response) == (409, "slot_taken")

    async def _post_booking(self, process, booking, headers):
        """Return None when the outcome is unknown."""
        try:
            response = await process.http.post(
                "/public/anna-moreau/book", json=booking, headers=headers
            )
        except httpx.TransportError:
            return None
        return None if response.status_code == 503 else response


class ReconnectingStream:
    def __init__(self, process, headers):
        self.process = process
        self.headers = headers
        self.booked_ids = set()
        self.disconnection_count = 0

    async def run(self):
        while True:
            try:
                await self._read_events()
            except httpx.TransportError:
                self.disconnection_count += 1
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def _read_events(self):
        async with self.process.http.stream("GET", "/events", headers=self.headers) as response:
            if response.status_code == 503:
                return
            stream = EventStream(response.raise_for_status())
            while event := await stream.read_event():
                name, data = event
                if name == "booking.created":
                    self.booked_ids.add(data["id"])
            self.disconnection_count += 1
