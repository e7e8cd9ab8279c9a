import pytest

from calendula.updates import apply_changes
from tests.support.responses import read_json


@pytest.fixture(autouse=True)
async def opening_hours(factory, practitioner):
    """09:00 to 12:00 in Paris on weekdays, which is 08:00Z to 11:00Z until 28 March."""
    await factory.create_hours(practitioner, weekdays=range(5))


@pytest.fixture
def update_record(factory):
    async def update(record, **fields):
        apply_changes(record, fields)
        await factory.save(record)

    return update


@pytest.fixture
def book(http, service):
    """By default: Camille Durand books Monday 8 March 2027 at 09:00 in Paris."""

    async def post(starts_at="2027-03-08T08:00:00Z", *, via=http, **fields):
        body = {
            "service_id": str(service.id),
            "starts_at": starts_at,
            "first_name": "Camille",
            "last_name": "Durand",
            "email": "camille@example.com",
            "consent": True,
        }
        return await via.post("/public/anna-moreau/book", json=body | fields)

    return post


@pytest.fixture
def list_slots(http, service):
    """Return the offered slots of a date as UTC times of day."""

    async def get(date="2027-03-08"):
        params = {"service": str(service.id), "date": date}
        response = await http.get("/public/anna-moreau/slots", params=params)
        return [slot[11:16] for slot in read_json(response)["slots"]]

    return get


@pytest.fixture
async def appointment(factory, practitioner, client, service):
    """Monday 8 March 2027, 09:00 to 10:00 in Paris."""
    return await factory.create_appointment(
        practitioner, client=client, service=service, starts_at="2027-03-08T08:00Z"
    )
