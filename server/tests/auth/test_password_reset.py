import json

import pytest
from sqlalchemy import select

from calendula.auth.models import PasswordResetToken
from calendula.notifications.models import OutboxEmail
from calendula.tokens import hash_token
from tests.support.factory import PASSWORD
from tests.support.responses import read_error, read_field_errors

NEW_PASSWORD = "a new password"


async def read_queued_emails(factory):
    query = select(OutboxEmail.content).order_by(OutboxEmail.position)
    return [json.loads(content) for content in await factory.fetch_all(query)]


async def confirm_reset(http, token, password=NEW_PASSWORD):
    return await http.post("/auth/reset/confirm", json={"token": token, "password": password})


@pytest.fixture
async def reset_token(http, factory, practitioner):
    await http.post("/auth/reset", json={"email": practitioner.email})
    [email] = await read_queued_emails(factory)
    return email["token"]


async def test_an_unknown_email_gets_202_and_no_email(http, factory):
    response = await http.post("/auth/reset", json={"email": "nobody@example.com"})

    assert response.status_code == 202
    assert await read_queued_emails(factory) == []


async def test_the_email_is_in_the_practitioners_language(http, factory):
    practitioner = await factory.create_practitioner(language="fr")

    response = await http.post("/auth/reset", json={"email": practitioner.email, "language": "en"})

    assert response.status_code == 202
    assert [email["language"] for email in await read_queued_emails(factory)] == ["fr"]


async def test_before_onboarding_the_email_is_in_the_requested_language(http, factory):
    account = await factory.create_account()

    await http.post("/auth/reset", json={"email": account.email, "language": "fr"})

    assert [email["language"] for email in await read_queued_emails(factory)] == ["fr"]


async def test_the_token_is_stored_as_a_hash(factory, reset_token):
    stored = await factory.fetch_all(select(PasswordResetToken.token_hash))

    assert stored == [hash_token(reset_token)]


async def test_a_reset_replaces_the_password(http, reset_token, log_in):
    assert (await confirm_reset(http, reset_token)).status_code == 204

    assert (await log_in(NEW_PASSWORD)).status_code == 200
    assert (await log_in(PASSWORD)).status_code == 403


async def test_a_reset_revokes_every_session(http, reset_token, tokens, use_access_token, refresh):
    await confirm_reset(http, reset_token)

    assert await use_access_token(tokens) == 401
    assert (await refresh(tokens)).status_code == 401


async def test_a_reset_lifts_the_login_block(http, reset_token, log_in):
    for _ in range(10):
        await log_in("incorrect")

    await confirm_reset(http, reset_token)

    assert (await log_in(NEW_PASSWORD)).status_code == 200


async def test_a_token_works_once(http, reset_token):
    await confirm_reset(http, reset_token)

    assert read_error(await confirm_reset(http, reset_token)) == (400, "invalid_reset_token")


async def test_a_token_expires_after_an_hour(http, reset_token, clock):
    clock.advance(hours=1)

    assert read_error(await confirm_reset(http, reset_token)) == (400, "invalid_reset_token")


async def test_a_short_password_does_not_use_up_the_token(http, reset_token):
    refusal = await confirm_reset(http, reset_token, "short")

    assert read_field_errors(refusal) == {"password": "too_short"}
    assert (await confirm_reset(http, reset_token)).status_code == 204


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/auth/password", {"current_password": PASSWORD, "password": "another password"}),
        ("/auth/email", {"password": PASSWORD, "email": "new@example.com"}),
    ],
)
async def test_changing_a_credential_revokes_the_token(http, api, reset_token, path, body):
    await api.post(path, json=body)

    assert (await confirm_reset(http, reset_token)).status_code == 400


@pytest.mark.parametrize("email", ["anna@example.com", "nobody@example.com"])
async def test_the_sixth_request_in_an_hour_gets_429(http, practitioner, email):
    responses = [await http.post("/auth/reset", json={"email": email}) for _ in range(6)]

    assert [response.status_code for response in responses] == [202] * 5 + [429]
    assert responses[-1].headers["Retry-After"] == "3600"
