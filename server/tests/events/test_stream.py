import asyncio
from contextlib import AsyncExitStack
from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import text

from calendula.auth.access_tokens import decode_access_token, encode_access_token
from tests.support.factory import PASSWORD, build_auth_headers
from tests.support.processes import TIMEOUT_SECONDS, wait_until
from tests.support.responses import read_error
from tests.support.streams import open_event_stream


@pytest.fixture
async def process(start_api_processes):
    [started] = await start_api_processes(1)
    return started


async def read_next_event(stream):
    # Heartbeats keep the read timeout from expiring.
    return await asyncio.wait_for(stream.read_event(), TIMEOUT_SECONDS)


async def test_a_booking_reaches_a_stream_on_another_process(
    process, http, headers, factory, practitioner
):
    service = await factory.create_service(practitioner)
    await factory.create_hours(practitioner)
    booking = {
        "service_id": str(service.id),
        "starts_at": "2027-03-08T08:00:00Z",
        "first_name": "Nora",
        "last_name": "Lindqvist",
        "email": "nora@example.com",
        "consent": True,
    }

    async with open_event_stream(process, headers) as stream:
        await http.post("/public/anna-moreau/book", json=booking)
        name, data = await read_next_event(stream)

    assert name == "booking.created"
    assert data.keys() == {"type", "resource", "id"}
    appointment = await http.get(f"/appointments/{data['id']}", headers=headers)
    assert appointment.json()["client_name"] == "Nora Lindqvist"


async def test_a_stream_has_only_its_practitioners_events(
    process, api, headers, factory, practitioner
):
    other_headers = await factory.create_headers(await factory.create_practitioner())

    async with open_event_stream(process, headers) as stream:
        await api.patch("/practitioner", json={"intro": "Other"}, headers=other_headers)
        await api.patch("/practitioner", json={"intro": "Own"})
        name, data = await read_next_event(stream)

    assert (name, data["id"]) == ("data.changed", str(practitioner.id))


async def test_logout_ends_only_that_sessions_stream(process, api, headers, factory, practitioner):
    other_headers = await factory.create_headers(practitioner)

    async with (
        open_event_stream(process, headers) as stream,
        open_event_stream(process, other_headers) as other_stream,
    ):
        await api.post("/auth/logout")
        await api.patch("/practitioner", json={"intro": "Hello"}, headers=other_headers)

        assert await read_next_event(stream) is None
        assert (await read_next_event(other_stream))[0] == "data.changed"


async def test_account_deletion_ends_the_stream(process, api, headers):
    async with open_event_stream(process, headers) as stream:
        await api.request("DELETE", "/practitioner", json={"password": PASSWORD})

        assert await read_next_event(stream) is None


async def test_token_expiry_is_announced_and_ends_the_stream(process, headers, settings, clock):
    token = headers["Authorization"].removeprefix("Bearer ")
    claims = decode_access_token(token, settings.jwt_secret, clock())
    expiring_claims = replace(claims, expires_at=clock() + timedelta(seconds=1))
    tokens = {"access_token": encode_access_token(expiring_claims, settings.jwt_secret)}

    async with open_event_stream(process, build_auth_headers(tokens)) as stream:
        assert await anext(line async for line in stream.lines if line) == ": expiring"
        assert await read_next_event(stream) is None


async def test_an_idle_stream_gets_heartbeats(process, headers):
    async with open_event_stream(process, headers) as stream:
        line = await anext(line async for line in stream.lines if line)

    assert line.startswith(": ping")


async def test_streams_hold_no_pooled_connection(process, headers, settings):
    async with AsyncExitStack() as stack:
        for _ in range(settings.database_pool_size + 1):
            await stack.enter_async_context(open_event_stream(process, headers))

        assert await process.is_healthy()


async def test_a_lost_listener_ends_streams_and_reconnects(process, api, headers, session_factory):
    async def is_listening():
        async with process.http.stream("GET", "/events", headers=headers) as response:
            return response.is_success

    async with open_event_stream(process, headers) as stream, session_factory() as session:
        await session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
                " WHERE datname = current_database() AND query LIKE 'LISTEN%'"
            )
        )
        assert await read_next_event(stream) is None

    await wait_until(is_listening)
    async with open_event_stream(process, headers) as stream:
        await api.patch("/practitioner", json={"intro": "Hello"})
        assert (await read_next_event(stream))[0] == "data.changed"


async def test_a_stream_is_refused_while_the_listener_is_down(api):
    # The in-process API runs no lifespan, so its listener never connects.
    assert read_error(await api.get("/events")) == (503, "service_unavailable")
