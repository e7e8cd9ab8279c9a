import pytest

from tests.support.responses import read_json


@pytest.fixture
def post_series(api, client, service):
    """By default: three Mondays at 09:00 in Paris from 25 October 2027, across the end of DST."""

    async def post(path="/series", **fields):
        body = {
            "client_id": str(client.id),
            "service_id": str(service.id),
            "starts_at": "2027-10-25T09:00:00+02:00",
            "interval_weeks": 1,
            "count": 3,
        }
        return await api.post(path, json=body | fields)

    return post


@pytest.fixture
async def series(post_series):
    return read_json(await post_series(notify_client=False))


@pytest.fixture
def list_occurrences(api):
    """Return a field of each stored occurrence, in order of time."""

    async def get(series, field="starts_at"):
        stored = read_json(await api.get(f"/series/{series['id']}"))
        return [item[field] for item in stored["appointments"]]

    return get


@pytest.fixture
def patch_occurrence(api):
    async def patch(series, index, **body):
        return await api.patch(f"/appointments/{series['appointments'][index]['id']}", json=body)

    return patch
