from datetime import date, timedelta
from itertools import pairwise
from random import Random
from zoneinfo import ZoneInfo

import pytest

from dev.demo.content import DEMO_EMAIL, DEMO_PASSWORD, TODAY_APPOINTMENTS
from dev.demo.practice import seed_demo_practice
from dev.demo.schedule import plan_time_off, plan_visits
from tests.support.factory import build_auth_headers

PARIS = ZoneInfo("Europe/Paris")


@pytest.mark.parametrize("weekday", range(7))
def test_planned_visits_overlap_neither_each_other_nor_time_off(weekday):
    today = date(2027, 3, 22) + timedelta(days=weekday)

    start_times = [visit.starts_at for visit in plan_visits(today, PARIS, Random(weekday))]

    assert min(later - earlier for earlier, later in pairwise(start_times)) >= timedelta(hours=1)
    for starts_at, ends_at in plan_time_off(today, PARIS).values():
        assert [instant for instant in start_times if starts_at <= instant < ends_at] == []


async def test_the_demo_login_opens_a_full_day_with_receipts(session_factory, http, clock):
    async with session_factory.begin() as session:
        await seed_demo_practice(session, DEMO_EMAIL, clock())

    login = await http.post("/auth/login", json={"email": DEMO_EMAIL, "password": DEMO_PASSWORD})
    http.headers.update(build_auth_headers(login.json()))
    agenda = await http.get(
        "/agenda", params={"from": "2027-03-01T00:00:00+01:00", "to": "2027-03-02T00:00:00+01:00"}
    )
    [payment] = (await http.get("/payments", params={"limit": 1})).json()["items"]

    client_names = [appointment["client_name"] for appointment in agenda.json()["appointments"]]
    assert client_names == [name for _, name, _ in TODAY_APPOINTMENTS]
    assert (await http.get(f"/payments/{payment['id']}/receipt")).status_code == 200
