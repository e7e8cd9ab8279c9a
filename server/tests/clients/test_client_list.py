import pytest

from calendula.appointments.models import AppointmentStatus
from calendula.payments.models import PaymentStatus


@pytest.fixture
async def client(factory, practitioner):
    return await factory.create_client(practitioner)


@pytest.fixture
def create_appointment(factory, practitioner, client):
    def create(day, **fields):
        starts_at = f"2027-{day}T09:00:00Z"
        return factory.create_appointment(
            practitioner, client=client, starts_at=starts_at, **fields
        )

    return create


async def get_only_client(api):
    [client] = (await api.get("/clients")).json()["items"]
    return client


async def test_pages_cover_clients_created_at_one_instant(api, factory, practitioner):
    clients = [await factory.create_client(practitioner) for _ in range(4)]

    first_page = (await api.get("/clients?limit=2")).json()
    parameters = {"limit": 2, "cursor": first_page["next_cursor"]}
    last_page = (await api.get("/clients", params=parameters)).json()

    listed_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert sorted(listed_ids) == sorted(str(client.id) for client in clients)
    assert last_page["next_cursor"] is None


@pytest.mark.parametrize("query", ["limit=0", "limit=501", "cursor=abc"])
async def test_invalid_paging_parameter_is_refused(api, query):
    assert (await api.get(f"/clients?{query}")).status_code == 422


async def test_list_leaves_out_other_practitioners(api, factory):
    await factory.create_client(await factory.create_practitioner())

    assert (await api.get("/clients")).json() == {"items": [], "next_cursor": None}


async def test_visits_exclude_missed_cancelled_and_future_appointments(api, create_appointment):
    await create_appointment("02-01", status=AppointmentStatus.COMPLETED)
    await create_appointment("02-08")
    await create_appointment("02-15", status=AppointmentStatus.NO_SHOW)
    await create_appointment("02-22", status=AppointmentStatus.CANCELLED)
    await create_appointment("03-08")

    client = await get_only_client(api)

    assert (client["visit_count"], client["last_visit_at"]) == (2, "2027-02-08T09:00:00Z")


async def test_next_visit_is_the_earliest_booked_appointment(api, create_appointment):
    await create_appointment("02-22")
    await create_appointment("03-08", status=AppointmentStatus.CANCELLED)
    await create_appointment("03-22")
    await create_appointment("03-15")

    assert (await get_only_client(api))["next_visit_at"] == "2027-03-15T09:00:00Z"


async def test_last_service_ignores_cancelled_appointments(api, create_appointment):
    await create_appointment("02-01")
    latest = await create_appointment("02-08")
    await create_appointment("02-15", status=AppointmentStatus.CANCELLED)

    assert (await get_only_client(api))["last_service_id"] == str(latest.service_id)


async def test_due_amount_subtracts_only_approved_payments(api, factory, create_appointment):
    appointment = await create_appointment("02-01")
    await factory.create_payment(appointment, amount_cents=2000)
    await factory.create_payment(appointment, amount_cents=4000, status=PaymentStatus.REFUNDED)

    assert (await get_only_client(api))["due_cents"] == 4000


async def test_overpayment_does_not_offset_another_appointment(api, factory, create_appointment):
    await factory.create_payment(await create_appointment("02-01"), amount_cents=7000)
    await create_appointment("02-08")

    assert (await get_only_client(api))["due_cents"] == 6000


async def test_future_cancelled_and_other_currency_appointments_are_not_due(
    api, create_appointment
):
    await create_appointment("03-08")
    await create_appointment("02-01", status=AppointmentStatus.CANCELLED)
    await create_appointment("02-08", currency="CHF")

    assert (await get_only_client(api))["due_cents"] == 0


async def test_query_count_does_not_grow_with_the_rows(api, factory, practitioner, record_queries):
    with record_queries() as without_clients:
        await api.get("/clients")
    for _ in range(5):
        await factory.create_payment(await factory.create_appointment(practitioner))

    with record_queries() as with_clients:
        await api.get("/clients")

    assert len(with_clients) == len(without_clients)
