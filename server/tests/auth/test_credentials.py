import pytest

from tests.support.factory import PASSWORD
from tests.support.responses import read_error

PASSWORD_CHANGE = {"current_password": PASSWORD, "password": "a new password"}
EMAIL_CHANGE = {"password": PASSWORD, "email": "anna.moreau@example.com"}


async def test_unlock_accepts_the_password(api):
    assert (await api.post("/auth/unlock", json={"password": PASSWORD})).status_code == 204


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/auth/unlock", {"password": "incorrect"}),
        ("/auth/password", PASSWORD_CHANGE | {"current_password": "incorrect"}),
        ("/auth/email", EMAIL_CHANGE | {"password": "incorrect"}),
    ],
)
async def test_an_incorrect_password_gets_403_and_changes_nothing(api, log_in, path, body):
    response = await api.post(path, json=body)

    assert read_error(response) == (403, "invalid_password")
    assert (await log_in()).status_code == 200


async def test_unlock_attempts_are_rate_limited(api):
    responses = [await api.post("/auth/unlock", json={"password": "incorrect"}) for _ in range(11)]

    assert [response.status_code for response in responses] == [403] * 10 + [429]


async def test_a_password_change_replaces_the_password(api, log_in):
    assert (await api.post("/auth/password", json=PASSWORD_CHANGE)).status_code == 204

    assert (await log_in("a new password")).status_code == 200
    assert (await log_in(PASSWORD)).status_code == 403


async def test_a_password_change_revokes_only_the_other_sessions(api, tokens, use_access_token):
    await api.post("/auth/password", json=PASSWORD_CHANGE)

    assert await use_access_token(tokens) == 401
    assert (await api.get("/practitioner")).status_code == 200


async def test_an_email_change_replaces_the_login(api, log_in):
    assert (await api.post("/auth/email", json=EMAIL_CHANGE)).status_code == 204

    assert (await log_in(email=EMAIL_CHANGE["email"])).status_code == 200
    assert (await log_in(email="anna@example.com")).status_code == 403


async def test_a_repeated_email_change_succeeds(api):
    await api.post("/auth/email", json=EMAIL_CHANGE)

    assert (await api.post("/auth/email", json=EMAIL_CHANGE)).status_code == 204


async def test_an_email_change_refuses_another_accounts_email(api, factory):
    await factory.create_account(EMAIL_CHANGE["email"])

    assert read_error(await api.post("/auth/email", json=EMAIL_CHANGE)) == (409, "email_taken")
