"""Starts from a valid request for each operation, and sets one field at a time to an extreme."""

import json
from urllib.parse import quote, urlencode

import pytest

from tests.security.operations import OPERATIONS, has_reached_record, resolve_schema
from tests.support.responses import read_error

# Placeholders for JSON that `json.dumps` cannot write.
RAW_JSON = {
    "<deep array>": "[" * 100_000 + "]" * 100_000,
    "<deep object>": '{"a":' * 500 + "1" + "}" * 500,
    "<5,000 digits>": "9" * 5000,
}
TEXTS = ["a\x00b", "a\ud800b", "x" * 60_000]
NUMBERS = [2**31, 2**63, -(10**30), float("inf"), float("nan"), "<5,000 digits>"]
# Years 1900 and 2200 are accepted, so they reach the date arithmetic.
DATES = ["0001-01-01", "9999-12-31", "1900-01-01", "2200-12-31"]
INSTANTS = [f"{day}T{time}" for day in DATES for time in ("00:00:00+23:59", "23:59:59-23:59")]
EXTREMES_BY_TYPE = {
    "date": DATES,
    "date-time": INSTANTS,
    "integer": NUMBERS,
    "string": TEXTS,
    "uuid": TEXTS[:2],
}
STRUCTURES = [None, {"\ud800\x00": 1}, "<deep array>", "<deep object>"]


def list_extremes(schema):
    """Yield each field's path in `schema` with an extreme value for it."""
    schema = resolve_schema(schema)
    kind = schema["format"] if schema.get("format") in EXTREMES_BY_TYPE else schema.get("type")
    for value in EXTREMES_BY_TYPE.get(kind, []) + STRUCTURES:
        yield (), value
    children = {0: schema["items"]} if "items" in schema else schema.get("properties", {})
    for key, child in children.items():
        for path, value in list_extremes(child):
            yield (key, *path), value


def list_input_extremes(operation):
    for parameter in operation.parameters:
        for _, value in list_extremes(parameter["schema"]):
            if value not in STRUCTURES:
                yield (parameter["in"], parameter["name"]), value
    if operation.body_schema:
        for path, value in list_extremes(operation.body_schema):
            yield ("body", *path), value


def replace_value(container, path, value):
    if not path:
        return value
    key, *rest = path
    if key == 0:
        return [replace_value(container[0] if container else None, rest, value)]
    fields = container or {}
    return {**fields, key: replace_value(fields.get(key), rest, value)}


def build_url(operation, inputs):
    def encode(value):
        return str(RAW_JSON.get(value, value)).encode(errors="surrogatepass")

    path = {name: quote(encode(value)) for name, value in inputs["path"].items()}
    query = {name: encode(value) for name, value in inputs["query"].items()}
    return f"{operation.path.format(**path)}?{urlencode(query)}"


def build_content(inputs):
    content = json.dumps(inputs["body"])
    for placeholder, text in RAW_JSON.items():
        content = content.replace(f'"{placeholder}"', text)
    return content


@pytest.mark.parametrize(
    "operation",
    [item for item in OPERATIONS if item.has_inputs and item.path != "/clients/import"],
    ids=str,
)
async def test_no_extreme_value_causes_a_server_error(
    operation, practice, send_and_roll_back, factory
):
    _, ids = practice
    valid_inputs = operation.build_inputs(ids, {})
    headers = {"Content-Type": "application/json"}
    if operation.path == "/onboarding":
        headers |= await factory.create_headers(await factory.create_account())
    if operation.path == "/auth/login":
        await factory.create_account(valid_inputs["body"]["email"])

    async def send(inputs):
        url, content = build_url(operation, inputs), build_content(inputs)
        return await send_and_roll_back(operation.method, url, content=content, headers=headers)

    # The unchanged request proves that only the extreme value can stop the others early.
    control = await send(valid_inputs)
    assert has_reached_record(control), control.text
    for path, value in list_input_extremes(operation):
        response = await send(replace_value(valid_inputs, path, value))

        assert response.status_code < 500, (path, value)


@pytest.mark.parametrize("text", [*TEXTS, "0001-01-01", "31/12/9999", "9" * 5000], ids=len)
@pytest.mark.parametrize(
    "template",
    [
        "First name,Last name,Email,Phone,Date of birth,Notes\nLéa,{0},{0},{0},{0},{0}\n",
        "BEGIN:VCARD\nVERSION:3.0\nN:{0};Léa\nEMAIL:{0}\nTEL:{0}\nBDAY:{0}\nNOTE:{0}\nEND:VCARD\n",
    ],
    ids=["csv", "vcard"],
)
@pytest.mark.parametrize("encoding", ["utf-8", "utf-16"])
async def test_no_extreme_value_in_an_import_causes_a_server_error(api, template, text, encoding):
    content = template.format(text).encode(encoding, errors="surrogatepass")

    response = await api.post("/clients/import", content=content)

    assert response.status_code < 500


@pytest.mark.parametrize(
    "token", [b"\xff\xfe", b"a.b.c", b"W1tbW1tb" * 2000 + b".e30.e30"], ids=len
)
async def test_a_malformed_access_token_is_refused(http, token):
    response = await http.get("/practitioner", headers={"Authorization": b"Bearer " + token})

    assert read_error(response) == (401, "invalid_token")
