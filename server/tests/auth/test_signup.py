import asyncio

import pytest
from sqlalchemy import select

from calendula.auth.models import Account, RefreshToken
from calendula.dependencies import get_settings
from calendula.tokens import hash_token
from tests.support.factory import build_auth_headers
from tests.support.responses import read_error, read_field_errors

CREDENTIALS = {"email": "lea@example.com", "password": "a long password"}


async def test_signup_signs_in_an_account_that_needs_onboarding(http):
    response = await http.post("/auth/signup", json=CREDENTIALS)

    assert response.status_code == 201
    profile = await http.get("/practitioner", headers=build_auth_headers(response.json()))
    assert read_error(profile) == (404, "onboarding_required")


async def test_signup_stores_only_hashes(http, factory):
    tokens = (await http.post("/auth/signup", json=CREDENTIALS)).json()

    [password_hash] = await factory.fetch_all(select(Account.password_hash))
    assert password_hash.startswith("$argon2id$")
    assert await factory.fetch_all(select(RefreshToken.token_hash)) == [
        hash_token(tokens["refresh_token"])
    ]


async def test_signup_refuses_a_taken_email_in_any_case(http, practitioner):
    response = await http.post("/auth/signup", json=CREDENTIALS | {"email": "ANNA@example.com"})

    assert read_error(response) == (409, "email_taken")


async def test_concurrent_signups_create_one_account(http):
    responses = await asyncio.gather(
        *(http.post("/auth/signup", json=CREDENTIALS) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [
        ("email", "lea@", "invalid_email"),
        ("password", "7 chars", "too_short"),
        ("password", "x" * 129, "too_long"),
    ],
)
async def test_signup_reports_the_invalid_field(http, field, value, code):
    response = await http.post("/auth/signup", json=CREDENTIALS | {field: value})

    assert read_field_errors(response) == {field: code}


@pytest.fixture
def sign_up(app, settings, monkeypatch, create_http):
    """Signs up under a limit of 2 attempts an hour."""
    limited_settings = settings.model_copy(update={"signup_limit_per_hour": 2})
    monkeypatch.setitem(app.dependency_overrides, get_settings, lambda: limited_settings)

    async def post(name, address="192.0.2.1"):
        credentials = CREDENTIALS | {"email": f"{name}@example.com"}
        return await create_http(address).post("/auth/signup", json=credentials)

    return post


@pytest.fixture
async def exhausted_limit(sign_up):
    for name in ("first", "second"):
        await sign_up(name)


async def test_signup_past_the_limit_creates_no_account(exhausted_limit, sign_up, factory):
    response = await sign_up("third")

    assert read_error(response) == (429, "signup_rate_limited")
    assert response.headers["Retry-After"] == "3600"
    assert len(await factory.fetch_all(select(Account.id))) == 2


async def test_signup_limit_is_per_address(exhausted_limit, sign_up):
    assert (await sign_up("third", address="192.0.2.2")).status_code == 201


async def test_signup_limit_ends_after_an_hour(exhausted_limit, sign_up, clock):
    clock.advance(hours=1)

    assert (await sign_up("third")).status_code == 201


async def test_signup_limit_counts_attempts_with_a_taken_email(sign_up, practitioner):
    assert [(await sign_up("anna")).status_code for _ in range(3)] == [409, 409, 429]


async def test_concurrent_signups_stay_within_the_limit(sign_up):
    responses = await asyncio.gather(*(sign_up(f"user{index}") for index in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 201, 429, 429]
