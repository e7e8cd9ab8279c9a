import pytest


@pytest.fixture
async def practitioner(factory):
    return await factory.create_practitioner(
        email="anna@example.com",
        address="12 rue des Tilleuls\n69003 Lyon",
        registration_number="RPPS 10101010101",
        receipt_footer="VAT exempt",
    )


@pytest.fixture
async def client(factory, practitioner):
    return await factory.create_client(practitioner, email="camille@example.com")


@pytest.fixture
async def appointment(factory, practitioner, client):
    """A €60 consultation on 26 February 2027, three days before the clock's time."""
    return await factory.create_appointment(
        practitioner, client=client, starts_at="2027-02-26T09:00:00Z"
    )


@pytest.fixture
def post_payment(api, appointment):
    """An async function that posts a payment, by default €60 in cash for `appointment`."""

    async def post(**fields):
        body = {"appointment_id": str(appointment.id), "amount_cents": 6000, "method": "cash"}
        return await api.post("/payments", json=body | fields)

    return post


@pytest.fixture
def create_payment(post_payment):
    async def create(**fields):
        return (await post_payment(**fields)).raise_for_status().json()

    return create


@pytest.fixture
def patch_payment(api):
    async def patch(payment, **fields):
        return await api.patch(f"/payments/{payment['id']}", json=fields)

    return patch
