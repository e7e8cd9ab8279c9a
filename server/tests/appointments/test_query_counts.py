from datetime import timedelta

import pytest

from calendula.appointments.models import UnseenChange
from tests.support.responses import read_json

PATHS = [
    "/agenda?from=2027-03-01T00:00:00Z&to=2027-04-01T00:00:00Z",
    "/activity",
    "/appointments?client_id={client_id}",
    "/series",
    "/public/anna-moreau",
    "/public/anna-moreau/slots?service={service_id}&date=2027-03-02",
    "/public/anna-moreau/days?service={service_id}&from=2027-03-01&to=2027-03-31",
]


@pytest.fixture
def add_rows(api, factory, practitioner, client, service, create_appointment, clock):
    async def add(day_offset):
        starts_at = clock() + timedelta(days=day_offset)
        appointment = await create_appointment(
            starts_at, client=None, service=None, unseen_change=UnseenChange.BOOKED
        )
        await factory.create_payment(appointment)
        await factory.create_time_off(practitioner, starts_at, appointment.ends_at)
        series = {
            "client_id": str(client.id),
            "service_id": str(service.id),
            "starts_at": appointment.ends_at.isoformat(),
            "interval_weeks": 1,
            "count": 2,
        }
        read_json(await api.post("/series", json=series))

    return add


@pytest.mark.parametrize("path", PATHS)
async def test_query_count_does_not_grow_with_rows(
    api, factory, practitioner, client, service, add_rows, record_queries, path
):
    url = path.format(client_id=client.id, service_id=service.id)
    await factory.create_hours(practitioner)
    await add_rows(1)
    with record_queries() as few_row_statements:
        read_json(await api.get(url))

    for day_offset in range(2, 6):
        await add_rows(day_offset)
    with record_queries() as many_row_statements:
        read_json(await api.get(url))

    assert len(many_row_statements) == len(few_row_statements) <= 3
