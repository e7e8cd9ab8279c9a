import pytest

from calendula.payments.models import PaymentStatus
from tests.support.clock import parse_instant


@pytest.fixture
def store_payment(factory, appointment):
    async def store(amount_cents, paid_at="2027-03-01T06:00:00Z", **fields):
        await factory.create_payment(
            appointment, amount_cents=amount_cents, paid_at=parse_instant(paid_at), **fields
        )

    return store


@pytest.fixture
def read_summaries(api):
    async def read():
        return (await api.get("/payments/summary")).json()["currencies"]

    return read


def get_period_totals(summary):
    return summary["today_cents"], summary["week_cents"], summary["month_cents"]


async def test_new_practice_has_six_empty_months(read_summaries):
    [summary] = await read_summaries()

    assert (summary["currency"], get_period_totals(summary)) == ("EUR", (0, 0, 0))
    assert summary["months"] == [
        {"month": f"{month}-01", "total_cents": 0, "methods": []}
        for month in ("2026-10", "2026-11", "2026-12", "2027-01", "2027-02", "2027-03")
    ]


async def test_payment_at_half_past_midnight_counts_on_the_local_day(store_payment, read_summaries):
    await store_payment(6000, "2027-03-01T00:30:00+01:00")
    await store_payment(1000, "2027-02-28T23:59:00+01:00")

    [summary] = await read_summaries()

    assert get_period_totals(summary) == (6000, 6000, 6000)
    assert [month["total_cents"] for month in summary["months"][-2:]] == [1000, 6000]


async def test_week_starts_on_monday_also_in_the_previous_month(
    store_payment, read_summaries, clock
):
    clock.set("2027-04-02T10:00:00Z")
    await store_payment(1, "2027-03-28T23:59:00+02:00")
    await store_payment(20, "2027-03-29T00:00:00+02:00")
    await store_payment(300, "2027-04-01T12:00:00+02:00")
    await store_payment(4000, "2027-04-02T09:00:00+02:00")

    [summary] = await read_summaries()

    assert get_period_totals(summary) == (4000, 4320, 4300)


async def test_only_approved_payments_count(store_payment, read_summaries):
    for status in PaymentStatus:
        await store_payment(1000, status=status)

    assert (await read_summaries())[0]["today_cents"] == 1000


async def test_currencies_are_never_added_together(store_payment, read_summaries):
    await store_payment(6000, currency="JPY")
    await store_payment(2000, currency="CHF")
    await store_payment(1000)

    totals = [(summary["currency"], summary["today_cents"]) for summary in await read_summaries()]

    assert totals == [("EUR", 1000), ("CHF", 2000), ("JPY", 6000)]


async def test_month_has_totals_by_method(store_payment, read_summaries):
    await store_payment(1000)
    await store_payment(1500)
    await store_payment(6000, method="other", method_detail="cheque")

    [summary] = await read_summaries()

    assert summary["months"][-1]["methods"] == [
        {"method": "other", "method_detail": "cheque", "total_cents": 6000, "payment_count": 1},
        {"method": "cash", "method_detail": None, "total_cents": 2500, "payment_count": 2},
    ]


async def test_summary_has_the_amount_to_collect(
    factory, practitioner, store_payment, read_summaries
):
    await store_payment(2000)
    await factory.create_appointment(practitioner, starts_at="2027-02-01T09:00:00Z")

    [summary] = await read_summaries()

    assert (summary["unpaid_count"], summary["unpaid_cents"]) == (2, 10000)


async def test_payments_of_another_practitioner_do_not_count(factory, read_summaries):
    await factory.create_payment(
        await factory.create_appointment(await factory.create_practitioner())
    )

    assert (await read_summaries())[0]["today_cents"] == 0
