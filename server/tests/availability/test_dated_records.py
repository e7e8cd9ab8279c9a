"""Time off and extra hours, which share their CRUD contract."""

from typing import NamedTuple
from uuid import uuid4

import pytest

from tests.support.responses import read_error, read_field_errors, read_json


class Collection(NamedTuple):
    path: str
    body: dict
    end_field: str
    later_end: str
    invalid_end: str


TIME_OFF = Collection(
    "/time-off",
    {"starts_at": "2027-03-08T08:00:00Z", "ends_at": "2027-03-08T10:00:00Z", "label": "Training"},
    "ends_at",
    later_end="2027-03-09T10:00:00Z",
    invalid_end="2027-03-08T08:00:00Z",
)
EXTRA_HOURS = Collection(
    "/extra-hours",
    {"date": "2027-03-06", "start_time": "09:00", "end_time": "12:00"},
    "end_time",
    later_end="13:00",
    invalid_end="08:00",
)


@pytest.fixture(params=[TIME_OFF, EXTRA_HOURS], ids=lambda collection: collection.path)
def collection(request):
    return request.param


@pytest.fixture
async def record(api, collection):
    return read_json(await api.post(collection.path, json=collection.body))


@pytest.fixture
def record_path(collection, record):
    return f"{collection.path}/{record['id']}"


async def test_created_record_is_listed_and_readable(api, collection, record, record_path):
    assert record == {**collection.body, "id": record["id"]}
    assert read_json(await api.get(collection.path)) == [record]
    assert read_json(await api.get(record_path)) == record


async def test_replayed_create_has_one_effect(api, collection, read_events):
    body = {**collection.body, "id": str(uuid4())}

    responses = [read_json(await api.post(collection.path, json=body)) for _ in range(2)]

    assert responses == [body, body]
    assert len(await read_events()) == 1


async def test_replayed_patch_has_one_effect(api, collection, record, record_path, read_events):
    field = collection.end_field
    body = {field: collection.later_end, "expected": {field: record[field]}}
    await read_events()

    responses = [read_json(await api.patch(record_path, json=body)) for _ in range(2)]

    assert responses == [{**record, field: collection.later_end}] * 2
    assert len(await read_events()) == 1


async def test_create_with_an_end_before_the_start_is_refused(api, collection):
    body = {**collection.body, collection.end_field: collection.invalid_end}

    response = await api.post(collection.path, json=body)

    assert read_field_errors(response) == {collection.end_field: "end_before_start"}


async def test_patch_with_an_end_before_the_start_changes_nothing(
    api, collection, record, record_path
):
    response = await api.patch(record_path, json={collection.end_field: collection.invalid_end})

    assert read_field_errors(response) == {collection.end_field: "end_before_start"}
    assert read_json(await api.get(record_path)) == record


async def test_deleted_record_is_not_found(api, record_path):
    assert (await api.delete(record_path)).status_code == 204
    assert read_error(await api.delete(record_path)) == (404, "not_found")


async def test_extra_hours_that_overlap_on_one_date_are_refused(api):
    await api.post(EXTRA_HOURS.path, json=EXTRA_HOURS.body)

    response = await api.post(EXTRA_HOURS.path, json={**EXTRA_HOURS.body, "start_time": "11:00"})

    assert read_field_errors(response) == {"start_time": "overlapping_ranges"}
