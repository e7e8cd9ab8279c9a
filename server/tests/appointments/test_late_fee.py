import pytest

from calendula.appointments.models import AppointmentStatus
from tests.support.responses import read_field_errors, read_json


@pytest.fixture
async def cancelled(create_appointment):
    return await create_appointment("2027-02-26T09:00Z", status=AppointmentStatus.CANCELLED)


@pytest.fixture
def list_due_amounts(api):
    async def get():
        return [item["due_cents"] for item in read_json(await api.get("/payments/unpaid"))["items"]]

    return get


async def test_new_price_is_due(cancelled, patch_appointment, list_due_amounts):
    await patch_appointment(cancelled, price_cents=2000)

    assert await list_due_amounts() == [2000]


async def test_full_price_can_be_the_fee(cancelled, patch_appointment, list_due_amounts):
    await patch_appointment(cancelled, has_late_fee=True)

    assert await list_due_amounts() == [6000]


async def test_fee_can_be_waived(cancelled, patch_appointment, list_due_amounts):
    await patch_appointment(cancelled, price_cents=2000)

    await patch_appointment(cancelled, has_late_fee=False)

    assert await list_due_amounts() == []


async def test_note_charges_no_fee(cancelled, patch_appointment, list_due_amounts):
    await patch_appointment(cancelled, notes="Unwell", price_cents=cancelled.price_cents)

    assert await list_due_amounts() == []


async def test_fee_is_in_the_clients_balance(api, cancelled, patch_appointment):
    await patch_appointment(cancelled, price_cents=2000)

    assert read_json(await api.get(f"/clients/{cancelled.client_id}"))["due_cents"] == 2000


async def test_booked_appointment_takes_no_fee(appointment, patch_appointment):
    response = await patch_appointment(appointment, has_late_fee=True)

    assert read_field_errors(response) == {"has_late_fee": "invalid"}
