import asyncio
from uuid import uuid4

import pytest

from tests.support.responses import read_error, read_field_errors

BODY = {"name": "Follow-up", "duration_min": 45, "price_cents": 6000, "colour": "#6B5BC4"}


@pytest.fixture
async def service(factory, practitioner):
    return await factory.create_service(practitioner, **BODY)


@pytest.fixture
def path(service):
    return f"/services/{service.id}"


async def test_a_new_service_is_bookable_online(api):
    response = await api.post("/services", json=BODY)

    expected = BODY | {"online_bookable": True, "archived": False, "location": None}
    assert response.status_code == 201
    assert {name: response.json()[name] for name in expected} == expected
    assert (await api.get(f"/services/{response.json()['id']}")).json() == response.json()


async def test_concurrent_replays_store_one_service_and_publish_one_event(api, read_events):
    body = BODY | {"id": str(uuid4())}

    responses = await asyncio.gather(*(api.post("/services", json=body) for _ in range(5)))

    assert {response.status_code for response in responses} == {201}
    assert len((await api.get("/services")).json()) == 1
    assert await read_events() == [
        {"type": "data.changed", "resource": "services", "id": body["id"]}
    ]


async def test_the_list_has_own_services_in_creation_order(api, factory, practitioner, clock):
    await factory.create_service(await factory.create_practitioner(), name="Foreign")
    for name, archived in [("Second opinion", True), ("Assessment", False)]:
        await factory.create_service(practitioner, name=name, archived=archived)
        clock.advance(minutes=1)

    services = (await api.get("/services")).json()

    assert [service["name"] for service in services] == ["Second opinion", "Assessment"]


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [
        ("name", "", "required"),
        ("name", "x" * 61, "too_long"),
        ("duration_min", 4, "out_of_range"),
        ("duration_min", 481, "out_of_range"),
        ("price_cents", -1, "out_of_range"),
        ("price_cents", 2_000_000_001, "out_of_range"),
        ("price_cents", 60.5, "invalid"),
        ("colour", "red", "invalid"),
    ],
)
async def test_creates_and_updates_report_the_invalid_field(api, path, field, value, code):
    creation = await api.post("/services", json=BODY | {field: value})
    update = await api.patch(path, json={field: value})

    assert read_field_errors(creation) == read_field_errors(update) == {field: code}


async def test_a_stale_expected_value_conflicts_and_changes_nothing(api, path):
    body = {"name": "Review", "price_cents": 7000, "expected": {"price_cents": 5000}}

    response = await api.patch(path, json=body)

    assert read_error(response) == (409, "edit_conflict")
    assert (await api.get(path)).json()["name"] == "Follow-up"


async def test_a_retried_update_succeeds_and_publishes_one_event(api, path, read_events):
    body = {"archived": True, "expected": {"archived": False}}

    responses = [await api.patch(path, json=body) for _ in range(2)]

    assert [response.json()["archived"] for response in responses] == [True, True]
    assert len(await read_events()) == 1


async def test_edits_of_different_fields_merge(api, path):
    await api.patch(path, json={"name": "Review", "expected": {"name": "Follow-up"}})

    response = await api.patch(path, json={"price_cents": 0, "expected": {"price_cents": 6000}})

    assert (response.json()["name"], response.json()["price_cents"]) == ("Review", 0)


async def test_expected_values_are_normalized_like_their_fields(api, path):
    expected = {"name": " Follow-up ", "colour": "#6b5bc4", "location": ""}
    body = {"name": "Review", "colour": "#000000", "location": "Room 2", "expected": expected}

    assert (await api.patch(path, json=body)).status_code == 200


async def test_an_unused_service_can_be_deleted(api, path, read_events):
    assert (await api.delete(path)).status_code == 204

    assert (await api.get(path)).status_code == 404
    assert [event["resource"] for event in await read_events()] == ["services"]


async def test_a_service_with_appointments_cannot_be_deleted(
    api, path, factory, practitioner, service
):
    await factory.create_appointment(practitioner, service=service, status="cancelled")

    assert read_error(await api.delete(path)) == (409, "service_in_use")
