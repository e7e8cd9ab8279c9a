import asyncio
import logging

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from calendula.logs import RedactingFormatter
from calendula.notifications import tasks
from tests.support.processes import wait_until
from tests.support.responses import read_error

NOTE = "Suspected disc herniation"


def format_error(error):
    exception_info = (type(error), error, error.__traceback__)
    return RedactingFormatter().format(logging.makeLogRecord({"exc_info": exception_info}))


async def test_a_sql_error_is_logged_without_its_row(factory, practitioner):
    with pytest.raises(IntegrityError) as failure:
        await factory.create_service(practitioner, name=NOTE, duration_min=0)

    output = format_error(failure.value)

    assert "SQLSTATE 23514 services_duration_check" in output
    assert NOTE not in output


def test_grouped_exceptions_are_logged_by_type():
    output = format_error(ExceptionGroup(NOTE, [KeyError(NOTE)]))

    assert "KeyError" in output
    assert NOTE not in output


async def test_a_failed_worker_job_is_logged_without_its_message(settings, caplog, monkeypatch):
    async def raise_error(*_):
        raise ValueError(NOTE)

    monkeypatch.setattr(tasks, "queue_due_reminders", raise_error)
    task = tasks.create_celery_app(settings).tasks["queue_reminders"]

    await asyncio.to_thread(task.apply)

    [record] = [item for item in caplog.records if item.exc_info]
    output = record.getMessage() + format_error(record.exc_info[1])
    assert "ValueError" in output
    assert NOTE not in output


async def test_the_log_has_route_templates_without_tokens_or_personal_data(
    start_api_processes, factory, practitioner, headers
):
    appointment = await factory.create_appointment(practitioner)
    [process] = await start_api_processes(1)
    client = {"first_name": "Ondine", "email": "ondine@example.com", "notes": NOTE}

    await process.http.post("/clients", json=client, headers=headers)
    await process.http.post("/clients", json=client | {"phone": "06"}, headers=headers)
    await process.http.get(f"/cancel/{appointment.cancel_token}?name=Ondine")
    await process.http.get(f"/unknown/{appointment.cancel_token}")
    await process.http.get("/public/anna-moreau")
    await process.is_healthy()

    log = process.log_path.read_text()
    assert "GET /cancel/{token} 200" in log
    secrets = [*client.values(), appointment.cancel_token, "anna", headers["Authorization"][7:]]
    assert [secret for secret in secrets if secret in log] == []


@pytest.fixture
async def rejecting_constraint(session_factory):
    async with session_factory.begin() as session:
        await session.execute(text("ALTER TABLE clients ADD CONSTRAINT reject_all CHECK (false)"))
    yield
    async with session_factory.begin() as session:
        await session.execute(text("ALTER TABLE clients DROP CONSTRAINT reject_all"))


async def test_an_unexpected_error_gets_an_error_body_and_a_redacted_traceback(
    start_api_processes, headers, rejecting_constraint
):
    [process] = await start_api_processes(1)

    response = await process.http.post("/clients", json={"first_name": "Ondine"}, headers=headers)

    async def is_logged():
        return "SQLSTATE 23514 reject_all" in process.log_path.read_text()

    await wait_until(is_logged)
    assert read_error(response) == (500, "internal_error")
    assert "Ondine" not in process.log_path.read_text()
