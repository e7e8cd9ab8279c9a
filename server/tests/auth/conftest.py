import pytest

from tests.support.factory import PASSWORD, build_auth_headers


@pytest.fixture
def log_in(http, practitioner):
    async def post_login(password=PASSWORD, email=practitioner.email, client=http):
        return await client.post("/auth/login", json={"email": email, "password": password})

    return post_login


@pytest.fixture
async def tokens(log_in):
    return (await log_in()).json()


@pytest.fixture
def refresh(http):
    async def post_refresh(tokens):
        return await http.post("/auth/refresh", json={"refresh_token": tokens["refresh_token"]})

    return post_refresh


@pytest.fixture
def use_access_token(http):
    """Return the status of an authenticated request."""

    async def get_status(tokens):
        return (await http.get("/practitioner", headers=build_auth_headers(tokens))).status_code

    return get_status
