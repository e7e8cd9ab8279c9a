import asyncio

import pytest

from tests.support.responses import read_error


async def fail_logins(log_in, attempt_count, **arguments):
    return [await log_in("incorrect", **arguments) for _ in range(attempt_count)]


async def test_login_returns_working_tokens(log_in, use_access_token, practitioner):
    response = await log_in()

    assert response.status_code == 200
    assert response.json()["account_id"] == str(practitioner.id)
    assert await use_access_token(response.json()) == 200


async def test_login_ignores_the_case_and_padding_of_the_email(log_in):
    assert (await log_in(email=" Anna@Example.com ")).status_code == 200


async def test_an_unknown_email_and_an_incorrect_password_get_the_same_answer(log_in):
    incorrect_password = await log_in("incorrect")
    unknown_email = await log_in(email="nobody@example.com")

    assert read_error(incorrect_password) == (403, "invalid_credentials")
    assert unknown_email.json() == incorrect_password.json()


async def test_ten_failures_block_even_the_correct_password(log_in, clock):
    await fail_logins(log_in, 10)
    clock.advance(minutes=5)

    response = await log_in()

    assert read_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "600"


async def test_the_block_ends_after_fifteen_minutes(log_in, clock):
    await fail_logins(log_in, 10)
    clock.advance(minutes=15)

    assert (await log_in()).status_code == 200


async def test_the_block_spares_another_address(log_in, create_http):
    await fail_logins(log_in, 10)

    assert (await log_in(client=create_http(address="192.0.2.2"))).status_code == 200


async def test_the_block_spares_another_account(log_in, factory):
    other = await factory.create_account()
    await fail_logins(log_in, 10)

    assert (await log_in(email=other.email)).status_code == 200


async def test_successful_logins_are_not_counted(log_in):
    statuses = {(await log_in()).status_code for _ in range(11)}

    assert statuses == {200}


async def test_concurrent_failures_are_counted_across_processes(log_in, start_api_processes):
    processes = await start_api_processes(2)

    responses = await asyncio.gather(
        *(log_in("incorrect", client=process.http) for process in processes * 8)
    )

    assert sorted(response.status_code for response in responses) == [403] * 10 + [429] * 6


@pytest.mark.parametrize("authorization", ["Bearer", "Bearer not.a.token", "Basic YTpi"])
async def test_a_malformed_authorization_header_gets_401(http, authorization):
    response = await http.get("/practitioner", headers={"Authorization": authorization})

    assert read_error(response) == (401, "invalid_token")
