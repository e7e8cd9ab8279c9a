import pytest
from sqlalchemy import select

from calendula.notifications.models import EmailStatus, OutboxEmail


@pytest.fixture
async def booked_client(api, factory, practitioner):
    """A client whose confirmation of a future appointment is still queued."""
    client = await factory.create_client(
        practitioner, email="camille@example.com", phone="+33639980001", notes="Back pain"
    )
    service = await factory.create_service(practitioner)
    body = {
        "client_id": str(client.id),
        "service_id": str(service.id),
        "starts_at": "2027-03-10T09:00:00Z",
    }
    (await api.post("/appointments", json=body)).raise_for_status()
    return client


@pytest.fixture
def list_queued_emails(factory):
    query = select(OutboxEmail).where(OutboxEmail.status == EmailStatus.QUEUED)
    return lambda: factory.fetch_all(query)
