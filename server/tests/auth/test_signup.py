import asyncio

import pytest
from sqlalchemy import select

from calendula.auth.models import Account, RefreshToken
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
