"""Reads the operations of the OpenAPI document and builds a valid request for each.

A route with a new required field or a new kind of id raises KeyError here until it is added to
the tables, so it cannot escape the authorization tests.
"""

from dataclasses import dataclass
from uuid import uuid4

from calendula.api import create_api
from tests.support.factory import PASSWORD
from tests.support.responses import read_error

DOCUMENT = create_api().openapi()

SAMPLE_VALUES = {
    "amount_cents": 1000,
    "availability": [],
    "colour": "#2F7D6B",
    "consent": True,
    "count": 2,
    "currency": "EUR",
    "current_password": PASSWORD,
    "date": "2027-04-03",
    "display_name": "Léa Martin",
    "duration_min": 60,
    "email": "lea@example.com",
    "end_time": "12:00",
    "ends_at": "2027-04-01T09:00:00Z",
    "first_name": "Léa",
    "interval_weeks": 1,
    "language": "en",
    "last_name": "Martin",
    "method": "cash",
    "name": "Consultation",
    "password": PASSWORD,
    "platform": "ios",
    "price_cents": 6000,
    "profession": "other",
    "push_token": "push-token",
    "start_time": "09:00",
    "starts_at": "2027-04-01T08:00:00Z",
    "timezone": "Europe/Paris",
    "weekday": 0,
}
SAMPLE_RANGES = {
    "date": {"from": "2027-03-01", "to": "2027-03-31"},
    "date-time": {"from": "2027-03-01T00:00:00Z", "to": "2027-03-31T00:00:00Z"},
}
# A series needs one of `count` and `until`, which the schema cannot express.
CONDITIONALLY_REQUIRED_FIELDS = {"count"}
# The kind of record that the `id` in a create's body identifies.
CREATED_ID_NAMES = {
    "/appointments": "appointment_id",
    "/clients": "client_id",
    "/device-tokens": "device_token_id",
    "/extra-hours": "extra_hours_id",
    "/onboarding": "service_id",
    "/payments": "payment_id",
    "/payments/{payment_id}/receipt/email": "email_id",
    "/public/{slug}/book": "appointment_id",
    "/series": "series_id",
    "/series/{series_id}/extension": "extension_id",
    "/services": "service_id",
    "/time-off": "time_off_id",
}


def has_reached_record(response):
    """Return whether a request succeeded, or was a deletion that dependent records prevent."""
    refusals = [(409, "service_in_use"), (409, "appointment_has_payments")]
    return response.is_success or read_error(response) in refusals


def resolve_schema(schema):
    """Follow a reference, and take the non-null member of a nullable schema."""
    if "$ref" in schema:
        return DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def list_id_fields(name, schema):
    """Return the names of the UUID fields at any depth of `schema`."""
    schema = resolve_schema(schema)
    if schema.get("format") == "uuid":
        return [name]
    if "items" in schema:
        return list_id_fields(name, schema["items"])
    return [
        field
        for key, child in schema.get("properties", {}).items()
        # Expected values are only compared with the caller's own record.
        if key != "expected"
        for field in list_id_fields(key, child)
    ]


@dataclass
class Operation:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def parameters(self):
        return self.definition.get("parameters", [])

    @property
    def body_schema(self):
        content = self.definition.get("requestBody", {}).get("content", {})
        return content.get("application/json", {}).get("schema", {})

    @property
    def has_inputs(self):
        return bool(self.parameters or self.body_schema)

    @property
    def id_fields(self):
        schemas = [(item["name"], item["schema"]) for item in self.parameters]
        return [
            field
            for name, schema in [*schemas, ("body", self.body_schema)]
            for field in list_id_fields(name, schema)
        ]

    def get_id_name(self, field):
        """Return the key of `field` in the ids of a practice."""
        return CREATED_ID_NAMES[self.path] if field == "id" else field.removesuffix("s")

    def build_inputs(self, own_ids, replaced_ids):
        """Return a valid path, query and body that use `own_ids`, except for `replaced_ids`."""

        def build_value(name, schema):
            schema = resolve_schema(schema)
            if name in SAMPLE_VALUES:
                return SAMPLE_VALUES[name]
            if "items" in schema:
                return [build_value(name, schema["items"])]
            if "properties" in schema:
                required = {*schema.get("required", []), *CONDITIONALLY_REQUIRED_FIELDS}
                return {
                    key: build_value(key, child)
                    for key, child in schema["properties"].items()
                    if key in required or (key != "expected" and list_id_fields(key, child))
                }
            if schema.get("format") in SAMPLE_RANGES:
                return SAMPLE_RANGES[schema["format"]][name]
            own_id = str(uuid4()) if name == "id" else own_ids[self.get_id_name(name)]
            return replaced_ids.get(name, own_id)

        def build_parameters(location):
            return {
                item["name"]: build_value(item["name"], item["schema"])
                for item in self.parameters
                if item["in"] == location and (item["required"] or item["name"] in self.id_fields)
            }

        return {
            "path": build_parameters("path"),
            "query": build_parameters("query"),
            "body": build_value("body", self.body_schema) if self.body_schema else None,
        }

    async def send_request(self, http, own_ids, replaced_ids):
        inputs = self.build_inputs(own_ids, replaced_ids)
        url = self.path.format(**inputs["path"])
        return await http.request(self.method, url, params=inputs["query"], json=inputs["body"])


OPERATIONS = [
    Operation(method.upper(), path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
