"""Behaviour that every route shares."""

import json

import pytest
from pydantic import TypeAdapter, ValidationError

from calendula.fields import Instant, LocalDate
from calendula.middleware.body_limit import MEBIBYTE
from tests.support.responses import read_error, read_field_errors

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize("path", ["/practitioner", "/no-such-route"])
async def test_responses_forbid_caching_and_referrers(api, path):
    headers = (await api.get(path)).headers

    assert headers["Cache-Control"] == "no-store"
    assert headers["Referrer-Policy"] == "no-referrer"
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert "default-src 'none'" in headers["Content-Security-Policy"]


async def test_an_unknown_route_gets_an_error_body(http):
    assert read_error(await http.get("/no-such-route")) == (404, "not_found")


async def test_an_unknown_method_gets_an_error_body(http):
    assert read_error(await http.delete("/health")) == (405, "method_not_allowed")


async def test_a_body_over_one_mebibyte_is_refused(http):
    response = await http.post("/auth/login", json={"email": "x" * MEBIBYTE})

    assert read_error(response) == (413, "body_too_large")


async def test_a_chunked_body_is_refused_without_being_read_to_its_end(http):
    chunk_count = 0

    async def generate_chunks():
        nonlocal chunk_count
        for _ in range(10):
            chunk_count += 1
            yield b" " * MEBIBYTE

    response = await http.post("/auth/login", content=generate_chunks(), headers=JSON_HEADERS)

    assert read_error(response) == (413, "body_too_large")
    assert chunk_count == 2


async def test_an_import_may_exceed_one_mebibyte(api):
    content = "First name,Notes\n" + "".join(f"Name{n},{'x' * 40_000}\n" for n in range(30))

    response = await api.post("/clients/import", params={"dry_run": True}, content=content)

    assert response.is_success


async def test_an_import_over_twenty_mebibytes_is_refused(api):
    response = await api.post("/clients/import", content=b"x" * (20 * MEBIBYTE + 1))

    assert read_error(response) == (413, "body_too_large")


@pytest.mark.parametrize(
    "content",
    ["{", "[]", "[" * 100_000, '{"horizon_days": ' + "9" * 5000 + "}", b'{"intro": "\xff"}'],
    ids=["truncated", "array", "deep_nesting", "huge_integer", "invalid_utf8"],
)
async def test_a_malformed_body_is_a_client_error(api, content):
    response = await api.patch("/practitioner", content=content, headers=JSON_HEADERS)

    assert read_error(response) in [(400, "bad_request"), (422, "validation_failed")]


@pytest.mark.parametrize("field", ["display_name", "intro", "timezone", "slug", "phone"])
@pytest.mark.parametrize("text", ["a\x00b", "a\ud800b"], ids=["nul", "lone_surrogate"])
async def test_text_that_postgresql_cannot_store_is_refused(api, field, text):
    content = json.dumps({field: text})

    response = await api.patch("/practitioner", content=content, headers=JSON_HEADERS)

    assert read_field_errors(response).keys() == {field}


async def test_a_line_break_in_single_line_text_becomes_a_space(api):
    response = await api.patch("/practitioner", json={"display_name": "Anna\r\nMoreau"})

    assert response.json()["display_name"] == "Anna Moreau"


def test_an_instant_is_converted_to_utc():
    instant = TypeAdapter(Instant).validate_python("2027-03-01T09:00:00+01:00")

    assert instant.isoformat() == "2027-03-01T08:00:00+00:00"


@pytest.mark.parametrize(
    ("field_type", "value"),
    [
        (Instant, "2027-03-01T09:00:00"),
        (Instant, "0001-01-01T00:00:00+14:00"),
        (Instant, "9999-12-31T23:59:59-12:00"),
        (Instant, 1_800_000_000),
        (LocalDate, "9999-12-31"),
        (LocalDate, "86400"),
    ],
)
def test_naive_numeric_and_extreme_dates_are_refused(field_type, value):
    with pytest.raises(ValidationError):
        TypeAdapter(field_type).validate_python(value)
