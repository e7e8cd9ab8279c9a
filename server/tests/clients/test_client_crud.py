import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import text

ZOE = {
    "first_name": "Zoé",
    "last_name": "Lefèvre",
    "email": "zoe@example.com",
    "phone": "+33639980002",
    "birth_date": "1990-04-03",
    "notes": "Lower back pain",
    "archived": False,
    "emails_enabled": False,
    "booking_blocked": True,
    "reminders_enabled": False,
    "reminder_lead_h": 24,
}


@pytest.fixture
async def client_url(api):
    return f"/clients/{(await api.post('/clients', json=ZOE)).json()['id']}"


async def test_created_client_can_be_read(api, client_url):
    assert (await api.get(client_url)).json().items() >= ZOE.items()


async def test_first_name_is_enough(api):
    response = await api.post("/clients", json={"first_name": " Zoé ", "email": "", "notes": None})

    assert response.status_code == 201
    expected = {"first_name": "Zoé", "last_name": "", "email": None, "notes": "", "visit_count": 0}
    assert response.json().items() >= expected.items()


async def test_null_clears_the_last_name(api, client_url):
    response = await api.patch(client_url, json={"last_name": None})

    assert response.json()["last_name"] == ""


async def test_clients_can_share_an_email(api, client_url):
    response = await api.post("/clients", json={**ZOE, "first_name": "Lou"})

    assert response.status_code == 201


@pytest.mark.usefixtures("client_url")
async def test_notes_are_encrypted_at_rest(factory):
    [stored_notes] = await factory.fetch_all(text("SELECT notes FROM clients"))

    assert "back" not in stored_notes


@pytest.mark.parametrize("method", ["POST", "PATCH"])
@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("first_name", "x" * 101, "too_long"),
        ("first_name", "Zo\x00é", "invalid"),
        ("email", "zoe.example.com", "invalid_email"),
        ("phone", "06 39 98 00 02", "invalid_phone"),
        ("birth_date", "2027-03-02", "future_date"),
        ("birth_date", "0001-01-01", "out_of_range"),
        ("reminder_lead_h", 0, "out_of_range"),
    ],
)
async def test_invalid_field_is_refused(api, client_url, method, field, value, expected_code):
    url = "/clients" if method == "POST" else client_url

    response = await api.request(method, url, json={**ZOE, field: value})

    assert (response.status_code, response.json()["fields"]) == (422, {field: expected_code})


@pytest.mark.parametrize("first_name", [" ", None])
async def test_first_name_cannot_be_removed(api, client_url, first_name):
    response = await api.patch(client_url, json={"first_name": first_name})

    assert list(response.json()["fields"]) == ["first_name"]


async def test_birth_date_can_be_the_practitioner_local_today(api, clock):
    clock.set("2027-03-01T23:30:00Z")

    response = await api.post("/clients", json={**ZOE, "birth_date": "2027-03-02"})

    assert response.status_code == 201


async def test_concurrent_replays_create_one_client_and_one_event(api, read_events):
    body = {**ZOE, "id": str(uuid4())}

    responses = await asyncio.gather(*(api.post("/clients", json=body) for _ in range(5)))

    assert {response.json()["id"] for response in responses} == {body["id"]}
    assert await read_events() == [
        {"type": "data.changed", "resource": "clients", "id": body["id"]}
    ]


async def test_replay_returns_the_stored_client(api):
    body = {**ZOE, "id": str(uuid4())}
    await api.post("/clients", json=body)
    await api.patch(f"/clients/{body['id']}", json={"notes": "Better"})

    assert (await api.post("/clients", json=body)).json()["notes"] == "Better"


async def test_edits_of_different_fields_merge(api, client_url):
    await api.patch(client_url, json={"phone": None, "expected": {"phone": ZOE["phone"]}})

    response = await api.patch(client_url, json={"notes": "", "expected": {"notes": ZOE["notes"]}})

    assert response.json().items() >= {**ZOE, "phone": None, "notes": ""}.items()


async def test_edit_of_a_stale_field_conflicts(api, client_url):
    response = await api.patch(client_url, json={"notes": "Better", "expected": {"notes": "Neck"}})

    assert (response.status_code, response.json()["code"]) == (409, "edit_conflict")


async def test_retried_edit_succeeds_without_a_second_event(api, client_url, read_events):
    body = {"notes": "Better", "expected": {"notes": ZOE["notes"]}}
    await api.patch(client_url, json=body)

    response = await api.patch(client_url, json=body)

    assert response.status_code == 200
    assert len(await read_events()) == 1


async def test_archiving_keeps_the_client_and_their_appointments(api, factory, practitioner):
    appointment = await factory.create_appointment(practitioner)

    await api.patch(f"/clients/{appointment.client_id}", json={"archived": True})

    [client] = (await api.get("/clients")).json()["items"]
    assert client["archived"]
    assert (await factory.reload(appointment)).status == "booked"


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE", "POST"])
async def test_client_of_another_practitioner_is_not_found(api, factory, method):
    client = await factory.create_client(await factory.create_practitioner())
    url = "/clients" if method == "POST" else f"/clients/{client.id}"

    response = await api.request(method, url, json={**ZOE, "id": str(client.id)})

    assert response.status_code == 404
