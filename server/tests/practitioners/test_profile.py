import asyncio

import pytest

from tests.support.factory import PASSWORD
from tests.support.responses import read_error, read_field_errors


async def test_an_update_changes_only_the_sent_fields(api):
    before = (await api.get("/practitioner")).json()
    changes = {"intro": "Welcome.\nSecond floor.", "horizon_days": 365, "reminder_lead_h": None}

    response = await api.patch("/practitioner", json=changes)

    assert response.json() == before | changes
    assert (await api.get("/practitioner")).json() == before | changes


async def test_a_blank_value_clears_an_optional_field(api):
    await api.patch("/practitioner", json={"address": "14 rue des Capucins"})

    assert (await api.patch("/practitioner", json={"address": " "})).json()["address"] is None


async def test_an_update_publishes_an_event(api, practitioner, read_events):
    await api.patch("/practitioner", json={"booking_enabled": False})

    assert await read_events() == [
        {"type": "data.changed", "resource": "practitioner", "id": str(practitioner.id)}
    ]


async def test_one_of_two_concurrent_edits_of_a_field_conflicts(api):
    responses = await asyncio.gather(
        *(
            api.patch("/practitioner", json={"intro": intro, "expected": {"intro": ""}})
            for intro in ("First", "Second")
        )
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_changing_the_timezone_keeps_each_appointments_instant(api, factory, practitioner):
    appointment = await factory.create_appointment(practitioner)

    response = await api.patch("/practitioner", json={"timezone": "America/Los_Angeles"})

    assert response.status_code == 200
    assert (await factory.reload(appointment)).starts_at == appointment.starts_at


async def test_push_is_unavailable_without_a_sender(api):
    assert (await api.get("/practitioner")).json()["push_available"] is False


async def test_push_is_available_with_a_sender(api, push_sender):
    assert (await api.get("/practitioner")).json()["push_available"] is True


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [
        ("display_name", None, "invalid"),
        ("horizon_days", 0, "out_of_range"),
        ("horizon_days", 366, "out_of_range"),
        ("min_notice_min", -1, "out_of_range"),
        ("cancel_cutoff_h", 10**30, "out_of_range"),
        ("phone", "06 39 98 00 01", "invalid_phone"),
        ("intro", "x" * 2001, "too_long"),
    ],
)
async def test_an_update_reports_the_invalid_field(api, field, value, code):
    response = await api.patch("/practitioner", json={field: value})

    assert read_field_errors(response) == {field: code}


async def test_deletion_needs_the_password(api):
    response = await api.request("DELETE", "/practitioner", json={"password": "incorrect"})

    assert read_error(response) == (403, "invalid_password")
    assert (await api.get("/practitioner")).status_code == 200


async def test_deletion_revokes_the_session_and_removes_the_page(api, http):
    response = await api.request("DELETE", "/practitioner", json={"password": PASSWORD})

    assert response.status_code == 204
    assert (await api.get("/practitioner")).status_code == 401
    assert (await http.get("/public/anna-moreau")).status_code == 404


async def test_an_account_can_be_deleted_before_onboarding(http, factory):
    account = await factory.create_account()
    headers = await factory.create_headers(account)

    await http.request("DELETE", "/practitioner", json={"password": PASSWORD}, headers=headers)

    assert await factory.reload(account) is None


async def test_null_clears_the_intro(api):
    await api.patch("/practitioner", json={"intro": "Welcome"})

    response = await api.patch("/practitioner", json={"intro": None})

    assert response.json()["intro"] == ""
