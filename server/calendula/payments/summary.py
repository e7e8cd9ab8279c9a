"""Totals of approved payments, in the practitioner's timezone and per currency."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from calendula.appointments.models import Appointment
from calendula.availability.wall_clock import get_day_start, get_local_date
from calendula.payments.amounts import DUE_CENTS, build_is_due_condition
from calendula.payments.models import Payment, PaymentMethod, PaymentMethodDetail, PaymentStatus
from calendula.payments.schemas import CurrencySummary, MethodTotal, MonthTotal, PaymentSummary
from calendula.practitioners.models import Practitioner

MONTH_COUNT = 6


class Income(NamedTuple):
    day: date
    amount_cents: int
    method: PaymentMethod
    method_detail: PaymentMethodDetail | None


async def load_summary(
    session: AsyncSession, practitioner: Practitioner, now: datetime
) -> PaymentSummary:
    today = get_local_date(now, ZoneInfo(practitioner.timezone))
    week_start = today - timedelta(days=today.weekday())
    months = _list_months(today)
    incomes = await _load_incomes(session, practitioner, months[0])
    unpaid_totals = await _load_unpaid_totals(session, practitioner, now)
    other_currencies = sorted({*incomes, *unpaid_totals} - {practitioner.currency})

    summaries = []
    for currency in [practitioner.currency, *other_currencies]:
        unpaid_count, unpaid_cents = unpaid_totals.get(currency, (0, 0))
        summaries.append(
            CurrencySummary(
                currency=currency,
                today_cents=_sum_since(incomes[currency], today),
                week_cents=_sum_since(incomes[currency], week_start),
                month_cents=_sum_since(incomes[currency], months[-1]),
                months=[_summarize_month(incomes[currency], month) for month in months],
                unpaid_count=unpaid_count,
                unpaid_cents=unpaid_cents,
            )
        )
    return PaymentSummary(currencies=summaries)


def _list_months(today: date) -> list[date]:
    """Return the first day of each of the last `MONTH_COUNT` months, ascending."""
    months = [today.replace(day=1)]
    while len(months) < MONTH_COUNT:
        months.insert(0, (months[0] - timedelta(days=1)).replace(day=1))
    return months


async def _load_incomes(
    session: AsyncSession, practitioner: Practitioner, first_day: date
) -> defaultdict[str, list[Income]]:
    timezone = ZoneInfo(practitioner.timezone)
    rows = await session.execute(
        select(
            Payment.currency,
            Payment.paid_at,
            Payment.amount_cents,
            Payment.method,
            Payment.method_detail,
        ).where(
            Payment.practitioner_id == practitioner.id,
            Payment.status == PaymentStatus.APPROVED,
            Payment.paid_at >= get_day_start(first_day, timezone),
        )
    )
    incomes = defaultdict(list)
    for currency, paid_at, amount_cents, method, method_detail in rows:
        day = get_local_date(paid_at, timezone)
        incomes[currency].append(Income(day, amount_cents, method, method_detail))
    return incomes


async def _load_unpaid_totals(
    session: AsyncSession, practitioner: Practitioner, now: datetime
) -> dict[str, tuple[int, int]]:
    """Return the count and the due amount of unpaid appointments, by currency."""
    rows = await session.execute(
        select(Appointment.currency, func.count(), func.sum(DUE_CENTS))
        .where(Appointment.practitioner_id == practitioner.id, build_is_due_condition(now))
        .group_by(Appointment.currency)
    )
    return {currency: (count, int(due_cents)) for currency, count, due_cents in rows}


def _sum_since(incomes: Sequence[Income], first_day: date) -> int:
    return sum(income.amount_cents for income in incomes if income.day >= first_day)


def _summarize_month(incomes: Sequence[Income], month: date) -> MonthTotal:
    amounts_by_method = defaultdict(list)
    for income in incomes:
        if income.day.replace(day=1) == month:
            amounts_by_method[income.method, income.method_detail].append(income.amount_cents)
    methods = [
        MethodTotal(
            method=method,
            method_detail=method_detail,
            total_cents=sum(amounts),
            payment_count=len(amounts),
        )
        for (method, method_detail), amounts in amounts_by_method.items()
    ]
    methods.sort(key=lambda total: total.total_cents, reverse=True)
    return MonthTotal(
        month=month, total_cents=sum(total.total_cents for total in methods), methods=methods
    )
