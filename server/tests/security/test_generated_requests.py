"""Schemathesis generates valid and invalid requests for each operation of the OpenAPI document."""

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode

from tests.security.operations import DOCUMENT, OPERATIONS
from tests.support.factory import PASSWORD

EXAMPLE_COUNT = 10
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT)


def generate_cases(operation, mode):
    cases = []

    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(SCHEMA[operation.path][operation.method].as_strategy(generation_mode=mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def replace_fields(fields, stored_values):
    if not isinstance(fields, dict):
        return fields
    return {name: stored_values.get(name, value) for name, value in fields.items()}


def use_stored_values(case, stored_values):
    """Generated ids and passwords match nothing, so their requests end at the first lookup."""
    case.path_parameters = replace_fields(case.path_parameters, stored_values)
    case.query = replace_fields(case.query, stored_values)
    case.body = replace_fields(case.body, stored_values)


@pytest.fixture
def send_case(send_and_roll_back):
    async def send(case):
        request = requests.Request(**case.as_transport_kwargs("http://api.test")).prepare()
        headers = {"Content-Type": request.headers.get("Content-Type", "")}
        response = await send_and_roll_back(
            request.method, request.url, content=request.body, headers=headers
        )
        assert response.status_code < 500, case.as_curl_command()

    return send


@pytest.mark.parametrize("operation", [item for item in OPERATIONS if item.has_inputs], ids=str)
async def test_no_generated_request_causes_a_server_error(operation, practice, send_case):
    _, ids = practice
    stored_values = {**ids, "password": PASSWORD, "current_password": PASSWORD}

    for mode in GenerationMode:
        for case in generate_cases(operation, mode):
            await send_case(case)
            use_stored_values(case, stored_values)
            await send_case(case)
