import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from calendula.payments.models import Payment, PaymentStatus

APPROVAL = {"status": "approved", "provider_ref": "pi_1", "card_brand": "visa", "last4": "4242"}
COMMON_TRANSITIONS = {
    ("pending", "approved"),
    ("pending", "declined"),
    ("pending", "cancelled"),
    ("approved", "refunded"),
}


@pytest.fixture
def read_badge(api, appointment):
    async def read():
        body = (await api.get(f"/appointments/{appointment.id}")).json()
        return body["paid_cents"], body["payment_state"]

    return read


async def test_cash_is_approved_at_once(create_payment, read_badge):
    payment = await create_payment()

    assert (payment["status"], payment["client_name"]) == ("approved", "Camille Durand")
    assert await read_badge() == (6000, "paid")


async def test_card_is_pending_and_counts_for_nothing(create_payment, read_badge):
    payment = await create_payment(method="card_present")

    assert (payment["status"], payment["receipt_number"]) == ("pending", None)
    assert await read_badge() == (0, "unpaid")


async def test_approved_card_pays_the_appointment(create_payment, patch_payment, read_badge):
    payment = await create_payment(method="card_present")

    approved = (await patch_payment(payment, **APPROVAL)).json()

    assert approved == payment | APPROVAL | {"receipt_number": "2027-0001"}
    assert await read_badge() == (6000, "paid")


async def test_declined_card_leaves_the_appointment_unpaid(
    create_payment, patch_payment, read_badge
):
    payment = await create_payment(method="card_present")

    declined = (await patch_payment(payment, status="declined")).json()

    assert (declined["status"], declined["receipt_number"]) == ("declined", None)
    assert await read_badge() == (0, "unpaid")


async def test_refund_is_subtracted_once(create_payment, patch_payment, read_badge):
    await create_payment(amount_cents=2000)
    second = await create_payment(amount_cents=4000)

    await patch_payment(second, status="refunded")

    assert await read_badge() == (2000, "partly_paid")


@pytest.mark.parametrize(
    ("method", "own_transition"),
    [("card_present", ("cancelled", "approved")), ("cash", ("approved", "cancelled"))],
)
async def test_only_the_listed_transitions_are_allowed(
    factory, appointment, patch_payment, method, own_transition
):
    outcomes = {}
    for previous_status in PaymentStatus:
        for status in set(PaymentStatus) - {previous_status}:
            payment = await factory.create_payment(
                appointment, method=method, status=previous_status
            )
            response = await patch_payment({"id": payment.id}, status=status, provider_ref="pi_1")
            outcomes[previous_status, status] = response.json().get("code")

    allowed = {transition for transition, code in outcomes.items() if code is None}
    assert allowed == COMMON_TRANSITIONS | {own_transition}
    assert set(outcomes.values()) == {None, "invalid_transition"}


async def test_approval_after_a_timeout_needs_a_provider_ref(create_payment, patch_payment):
    payment = await create_payment(method="card_present")
    await patch_payment(payment, status="cancelled")

    refused = await patch_payment(payment, status="approved")
    accepted = await patch_payment(payment, **APPROVAL)

    assert refused.status_code == 409
    assert accepted.json()["receipt_number"] == "2027-0001"


async def test_late_upload_of_an_approval_keeps_the_time_of_the_tap(
    create_payment, patch_payment, clock
):
    payment = await create_payment(method="card_present")
    clock.advance(days=1)

    approved = (await patch_payment(payment, **APPROVAL)).json()

    assert (approved["status"], approved["paid_at"]) == ("approved", "2027-03-01T07:00:00Z")


async def test_repeated_approval_changes_nothing(create_payment, patch_payment, read_events):
    payment = await create_payment(method="card_present")
    first = await patch_payment(payment, **APPROVAL, expected={"status": "pending"})
    await read_events()

    second = await patch_payment(payment, **APPROVAL, expected={"status": "pending"})

    assert second.json() == first.json()
    assert await read_events() == []


async def test_ten_concurrent_replays_store_one_payment(post_payment, factory, read_events):
    payment_id = str(uuid4())

    responses = await asyncio.gather(*(post_payment(id=payment_id) for _ in range(10)))

    assert {(item.status_code, item.json()["receipt_number"]) for item in responses} == {
        (201, "2027-0001")
    }
    assert len(await factory.fetch_all(select(Payment))) == 1
    assert await read_events() == [
        {"type": "data.changed", "resource": "payments", "id": payment_id}
    ]


async def test_double_tap_starts_one_card_payment(post_payment):
    responses = await asyncio.gather(*(post_payment(method="card_present") for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [201, 409]


async def test_cash_is_recorded_while_a_card_is_pending(create_payment, post_payment):
    await create_payment(method="card_present")

    assert (await post_payment(method="cash")).status_code == 201


async def test_pending_payment_must_be_resolved_before_another_charge(
    create_payment, post_payment, patch_payment
):
    pending = await create_payment(method="card_present")

    refused = await post_payment(method="card_present")
    await patch_payment(pending, status="cancelled")
    accepted = await post_payment(method="card_present")

    assert (refused.status_code, refused.json()["code"]) == (409, "payment_pending")
    assert accepted.status_code == 201


async def test_replay_of_a_pending_payment_is_not_refused(create_payment):
    payment = await create_payment(method="card_present")

    assert await create_payment(id=payment["id"], method="card_present") == payment


async def test_payment_has_the_currency_of_its_appointment(api, create_payment):
    (await api.patch("/practitioner", json={"currency": "CHF"})).raise_for_status()

    assert (await create_payment())["currency"] == "EUR"


async def test_payment_follows_its_appointment_to_another_client(
    api, factory, practitioner, appointment, create_payment
):
    payment = await create_payment()
    child = await factory.create_client(practitioner, first_name="Lou")

    await api.patch(f"/appointments/{appointment.id}", json={"client_id": str(child.id)})

    assert (await api.get(f"/payments/{payment['id']}")).json()["client_name"] == "Lou Durand"


@pytest.mark.parametrize("amount_cents", [0, -1, 60.5, "60,50", True, None, 2_000_000_001])
async def test_invalid_amount_is_refused(post_payment, amount_cents):
    response = await post_payment(amount_cents=amount_cents)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["amount_cents"])


async def test_largest_amounts_can_be_added(create_payment, read_badge):
    await create_payment(amount_cents=2_000_000_000)
    await create_payment(amount_cents=2_000_000_000)

    assert await read_badge() == (4_000_000_000, "paid")


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"paid_at": "2027-03-01T23:00:00Z"}, {"paid_at": "future_date"}),
        ({"method": "card_present", "paid_at": "2027-02-26T10:00:00Z"}, {"paid_at": "invalid"}),
        ({"method_detail": "cheque"}, {"method_detail": "invalid"}),
        ({"status": "refunded"}, {"status": "invalid"}),
        ({"last4": "4242424242424242"}, {"last4": "invalid"}),
    ],
)
async def test_invalid_field_is_named(post_payment, fields, expected):
    assert (await post_payment(**fields)).json()["fields"] == expected


async def test_appointment_of_another_practitioner_is_not_found(post_payment, factory):
    foreign = await factory.create_appointment(await factory.create_practitioner())

    assert (await post_payment(appointment_id=str(foreign.id))).status_code == 404
