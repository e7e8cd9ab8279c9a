from sqlalchemy import select

from calendula.notifications.models import DeviceToken

BODY = {"push_token": "token-1", "platform": "android"}


async def test_new_token_replaces_the_one_of_the_same_sign_in(api, factory):
    await api.post("/device-tokens", json=BODY)
    await api.post("/device-tokens", json=BODY | {"push_token": "token-2"})

    assert await factory.fetch_all(select(DeviceToken.push_token)) == ["token-2"]


async def test_token_moves_to_the_account_that_now_uses_the_phone(api, create_http, factory):
    other = await factory.create_practitioner()
    await api.post("/device-tokens", json=BODY)

    await create_http(headers=await factory.create_headers(other)).post("/device-tokens", json=BODY)

    assert await factory.fetch_all(select(DeviceToken.practitioner_id)) == [other.id]


async def test_token_can_be_deleted(api, factory):
    device_token = (await api.post("/device-tokens", json=BODY)).json()

    response = await api.delete(f"/device-tokens/{device_token['id']}")

    assert response.status_code == 204
    assert await factory.fetch_all(select(DeviceToken)) == []


async def test_logout_removes_the_token(api, factory):
    (await api.post("/device-tokens", json=BODY)).raise_for_status()

    await api.post("/auth/logout")

    assert await factory.fetch_all(select(DeviceToken)) == []
