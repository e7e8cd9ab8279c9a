"""Walks every operation of the OpenAPI document. One that is not listed as public needs a token."""

import re
from uuid import uuid4

import pytest

from tests.security.operations import OPERATIONS, has_reached_record
from tests.support.responses import read_error

PUBLIC_OPERATIONS = {
    "GET /health",
    "POST /auth/signup",
    "POST /auth/login",
    "POST /auth/refresh",
    "POST /auth/reset",
    "POST /auth/reset/confirm",
    "GET /public/{slug}",
    "GET /public/{slug}/slots",
    "GET /public/{slug}/days",
    "POST /public/{slug}/book",
    "GET /cancel/{token}",
    "POST /cancel/{token}",
    "GET /cancel/{token}/calendar.ics",
    "GET /reschedule/{token}",
    "POST /reschedule/{token}",
    "GET /feeds/{token}.ics",
}
ACCOUNT_OPERATIONS = {
    "POST /auth/logout",
    "POST /auth/unlock",
    "POST /auth/password",
    "POST /auth/email",
    "POST /onboarding",
    "DELETE /practitioner",
}
AUTHENTICATED = [item for item in OPERATIONS if str(item) not in PUBLIC_OPERATIONS]


async def send_empty_request(http, operation):
    return await http.request(operation.method, re.sub(r"\{\w+\}", str(uuid4()), operation.path))


async def collect_errors(http, operations):
    return {str(item): read_error(await send_empty_request(http, item)) for item in operations}


def test_the_document_marks_exactly_the_public_operations_as_public():
    unsecured = {str(item) for item in OPERATIONS if "security" not in item.definition}

    assert unsecured == PUBLIC_OPERATIONS


async def test_every_operation_needs_a_token(http):
    errors = await collect_errors(http, AUTHENTICATED)

    assert errors == dict.fromkeys(errors, (401, "invalid_token"))


async def test_every_operation_refuses_a_revoked_token(api):
    await api.post("/auth/logout")

    errors = await collect_errors(api, AUTHENTICATED)

    assert errors == dict.fromkeys(errors, (401, "invalid_token"))


async def test_every_practice_operation_needs_onboarding(factory, create_http):
    http = create_http(headers=await factory.create_headers(await factory.create_account()))
    operations = [item for item in AUTHENTICATED if str(item) not in ACCOUNT_OPERATIONS]

    errors = await collect_errors(http, operations)

    assert errors == dict.fromkeys(errors, (404, "onboarding_required"))


def test_every_path_parameter_is_an_id_that_the_next_test_replaces():
    for operation in AUTHENTICATED:
        assert set(re.findall(r"\{(\w+)\}", operation.path)) <= set(operation.id_fields)


@pytest.mark.parametrize("operation", [item for item in AUTHENTICATED if item.id_fields], ids=str)
async def test_another_practitioners_id_gets_404(operation, create_practice, factory):
    api, own_ids = await create_practice()
    _, foreign_ids = await create_practice()
    if operation.path == "/onboarding":
        api.headers.update(await factory.create_headers(await factory.create_account()))

    errors = {}
    for field in operation.id_fields:
        replaced_ids = {field: foreign_ids[operation.get_id_name(field)]}
        errors[field] = read_error(await operation.send_request(api, own_ids, replaced_ids))
    # The same request with the caller's own ids proves that ownership caused each 404.
    control = await operation.send_request(api, own_ids, {})

    assert errors == dict.fromkeys(errors, (404, "not_found"))
    assert has_reached_record(control)


async def test_no_read_returns_another_practitioners_record(create_practice):
    api, own_ids = await create_practice()
    _, foreign_ids = await create_practice()
    reads = [item for item in AUTHENTICATED if item.method == "GET" and item.path != "/events"]

    for operation in reads:
        response = await operation.send_request(api, own_ids, {})

        assert response.is_success, str(operation)
        leaked = [name for name, value in foreign_ids.items() if value in response.text]
        assert leaked == [], str(operation)
