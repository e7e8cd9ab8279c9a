import pytest

from calendula.clients.models import Client
from calendula.notifications.appointment_emails import queue_client_email
from calendula.notifications.contents import AppointmentChange
from calendula.practitioners.models import Practitioner
from calendula.services.models import Service


@pytest.fixture
async def client(factory, practitioner):
    return await factory.create_client(practitioner, email="camille@example.com")


@pytest.fixture
async def appointment(factory, practitioner, client):
    """Monday 8 March 2027, 10:00 to 11:00 in Paris: a week after the clock's time."""
    return await factory.create_appointment(
        practitioner, client=client, starts_at="2027-03-08T09:00:00Z"
    )


@pytest.fixture
def queue_appointment_email(session_factory, clock):
    async def queue(*appointments, change=AppointmentChange.BOOKED, **options):
        first = appointments[0]
        async with session_factory.begin() as session:
            queue_client_email(
                session,
                change,
                practitioner=await session.get(Practitioner, first.practitioner_id),
                client=await session.get(Client, first.client_id),
                service=await session.get(Service, first.service_id),
                appointments=appointments,
                now=clock(),
                **options,
            )

    return queue
