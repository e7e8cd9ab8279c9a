import asyncio

from pydantic import SecretStr

from calendula.auth.access_tokens import decode_access_token, encode_access_token
from tests.support.factory import build_auth_headers
from tests.support.responses import read_error


async def test_an_access_token_lasts_fifteen_minutes(tokens, use_access_token, clock):
    clock.advance(minutes=14, seconds=59)
    assert await use_access_token(tokens) == 200

    clock.advance(seconds=1)
    assert await use_access_token(tokens) == 401


async def test_a_token_signed_with_another_secret_gets_401(
    tokens, use_access_token, settings, clock
):
    claims = decode_access_token(tokens["access_token"], settings.jwt_secret, clock())
    access_token = encode_access_token(claims, SecretStr("x" * 32))

    assert await use_access_token({"access_token": access_token}) == 401


async def test_authentication_takes_one_query(tokens, use_access_token, record_queries):
    with record_queries() as statements:
        await use_access_token(tokens)

    assert len(statements) == 1


async def test_refresh_replaces_an_expired_access_token(tokens, refresh, use_access_token, clock):
    clock.advance(hours=1)

    new_tokens = (await refresh(tokens)).json()

    assert new_tokens["refresh_token"] != tokens["refresh_token"]
    assert await use_access_token(new_tokens) == 200


async def test_a_lost_refresh_response_can_be_retried(tokens, refresh, use_access_token):
    await refresh(tokens)

    retry = await refresh(tokens)

    assert await use_access_token(retry.json()) == 200


async def test_using_the_new_access_token_revokes_the_previous_refresh_token(
    tokens, refresh, use_access_token
):
    await use_access_token((await refresh(tokens)).json())

    assert read_error(await refresh(tokens)) == (401, "invalid_token")


async def test_using_the_new_refresh_token_revokes_the_previous_one(tokens, refresh):
    await refresh((await refresh(tokens)).json())

    assert (await refresh(tokens)).status_code == 401


async def test_a_request_in_flight_with_the_previous_access_token_revokes_nothing(
    tokens, refresh, use_access_token
):
    new_tokens = (await refresh(tokens)).json()
    await use_access_token(new_tokens)

    assert await use_access_token(tokens) == 200
    assert (await refresh(new_tokens)).status_code == 200


async def test_the_first_used_of_two_concurrent_refreshes_wins(tokens, refresh, use_access_token):
    first, second = [item.json() for item in await asyncio.gather(refresh(tokens), refresh(tokens))]

    await use_access_token(first)

    assert (await refresh(second)).status_code == 401
    assert (await refresh(first)).status_code == 200


async def test_a_session_expires_after_ninety_idle_days(tokens, refresh, clock):
    clock.advance(days=90)

    assert (await refresh(tokens)).status_code == 401


async def test_a_refresh_extends_the_session(tokens, refresh, clock):
    clock.advance(days=89)
    new_tokens = (await refresh(tokens)).json()
    clock.advance(days=89)

    assert (await refresh(new_tokens)).status_code == 200


async def test_logout_revokes_both_tokens(http, tokens, refresh, use_access_token):
    response = await http.post("/auth/logout", headers=build_auth_headers(tokens))

    assert response.status_code == 204
    assert await use_access_token(tokens) == 401
    assert (await refresh(tokens)).status_code == 401


async def test_logout_keeps_the_other_devices_signed_in(api, tokens, use_access_token):
    await api.post("/auth/logout")

    assert await use_access_token(tokens) == 200
