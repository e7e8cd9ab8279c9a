from datetime import timedelta

import pytest

from calendula.appointments.models import AppointmentStatus


async def read_all_pages(api, path):
    items, parameters = [], {"limit": 2}
    while True:
        page = (await api.get(path, params=parameters)).json()
        items += page["items"]
        if page["next_cursor"] is None:
            return items
        parameters["cursor"] = page["next_cursor"]


async def test_pages_hold_each_payment_once_newest_first(api, factory, appointment, clock):
    payments = [
        await factory.create_payment(appointment, paid_at=clock() - timedelta(days=day_count))
        for day_count in (2, 0, 1, 1, 1)
    ]

    items = await read_all_pages(api, "/payments")

    payments.sort(key=lambda payment: (payment.paid_at, payment.id), reverse=True)
    assert [item["id"] for item in items] == [str(payment.id) for payment in payments]


@pytest.mark.parametrize("parameter", ["appointment_id", "client_id"])
async def test_payments_can_be_filtered(api, factory, practitioner, appointment, parameter):
    payment = await factory.create_payment(appointment)
    await factory.create_payment(await factory.create_appointment(practitioner))

    response = await api.get("/payments", params={parameter: str(getattr(payment, parameter))})

    assert [item["id"] for item in response.json()["items"]] == [str(payment.id)]


async def test_unpaid_list_gives_the_remaining_amount(api, factory, appointment):
    await factory.create_payment(appointment, amount_cents=2000)

    [item] = (await api.get("/payments/unpaid")).json()["items"]

    assert (item["appointment_id"], item["client_name"], item["due_cents"]) == (
        str(appointment.id),
        "Camille Durand",
        4000,
    )


async def test_unpaid_list_omits_paid_free_cancelled_and_future_appointments(
    api, factory, practitioner, appointment
):
    starts_at = appointment.starts_at
    await factory.create_payment(appointment)
    await factory.create_appointment(practitioner, starts_at=starts_at, price_cents=0)
    await factory.create_appointment(
        practitioner, starts_at=starts_at, status=AppointmentStatus.CANCELLED
    )
    await factory.create_appointment(practitioner)

    assert (await api.get("/payments/unpaid")).json()["items"] == []


async def test_unpaid_pages_are_newest_first(api, factory, practitioner):
    for day in (11, 13, 12):
        await factory.create_appointment(practitioner, starts_at=f"2027-02-{day}T09:00:00Z")

    items = await read_all_pages(api, "/payments/unpaid")

    assert [item["starts_at"][:10] for item in items] == ["2027-02-13", "2027-02-12", "2027-02-11"]


@pytest.mark.parametrize("path", ["/payments", "/payments/unpaid", "/payments/summary"])
async def test_query_count_does_not_grow_with_the_rows(
    api, factory, practitioner, record_queries, path
):
    query_counts = []
    for _ in range(2):
        appointment = await factory.create_appointment(
            practitioner, starts_at="2027-02-26T09:00:00Z"
        )
        await factory.create_payment(appointment, amount_cents=1)
        with record_queries() as statements:
            (await api.get(path)).raise_for_status()
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]
