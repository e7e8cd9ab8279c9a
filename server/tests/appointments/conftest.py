import pytest


@pytest.fixture
def create_appointment(factory, practitioner, client, service):
    """By default: Monday 8 March 2027, 10:00 to 11:00 in Paris, a week after the clock's time."""

    async def create(starts_at="2027-03-08T09:00Z", **fields):
        fields = {"client": client, "service": service, **fields}
        return await factory.create_appointment(practitioner, starts_at=starts_at, **fields)

    return create


@pytest.fixture
async def appointment(create_appointment):
    return await create_appointment()


@pytest.fixture
def patch_appointment(api):
    async def patch(appointment, **body):
        return await api.patch(f"/appointments/{appointment.id}", json=body)

    return patch
