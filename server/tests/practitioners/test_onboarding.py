import asyncio

import pytest

from tests.support.responses import read_error, read_field_errors

SERVICE = {"name": "Consultation", "duration_min": 60, "price_cents": 6000, "colour": "#2F7D6B"}
MONDAY_MORNING = {"weekday": 0, "start_time": "09:00", "end_time": "12:00"}
BODY = {
    "display_name": "Léa Martin",
    "profession": "psychology",
    "timezone": "Europe/Paris",
    "currency": "EUR",
    "language": "fr",
    "country": "FR",
    "services": [SERVICE],
    "availability": [MONDAY_MORNING],
}


@pytest.fixture
def sign_up(factory, create_http):
    async def create_account_client():
        return create_http(headers=await factory.create_headers(await factory.create_account()))

    return create_account_client


@pytest.fixture
async def new_account(sign_up):
    return await sign_up()


async def test_onboarding_applies_the_default_settings(new_account):
    response = await new_account.post("/onboarding", json=BODY)

    expected = {
        "slug": "lea-martin",
        "booking_url": "https://calendula.example/book/lea-martin",
        "booking_enabled": True,
        "min_notice_min": 120,
        "horizon_days": 60,
        "cancel_cutoff_h": 24,
        "buffer_min": 0,
        "reminder_lead_h": 48,
        "calendar_feed_url": None,
    }
    assert response.status_code == 201
    assert {name: response.json()[name] for name in expected} == expected


async def test_a_new_practice_has_an_empty_agenda_and_offers_its_hours(new_account, http):
    await new_account.post("/onboarding", json=BODY)

    agenda = await new_account.get(
        "/agenda", params={"from": "2027-03-01T00:00:00Z", "to": "2027-04-01T00:00:00Z"}
    )
    [service] = (await http.get("/public/lea-martin")).json()["services"]
    slots = await http.get(
        "/public/lea-martin/slots", params={"service": service["id"], "date": "2027-03-08"}
    )

    assert agenda.json()["appointments"] == []
    assert slots.json()["slots"] == [f"2027-03-08T{hour:02}:00:00Z" for hour in (8, 9, 10)]


async def test_services_keep_their_submitted_order(new_account):
    names = ["E", "B", "D", "A", "C"]

    await new_account.post(
        "/onboarding", json=BODY | {"services": [SERVICE | {"name": name} for name in names]}
    )

    assert [service["name"] for service in (await new_account.get("/services")).json()] == names


async def test_repeated_requests_create_one_practice(new_account):
    responses = await asyncio.gather(
        *(new_account.post("/onboarding", json=BODY) for _ in range(3))
    )

    assert {(item.status_code, item.json()["slug"]) for item in responses} == {(201, "lea-martin")}
    assert len((await new_account.get("/services")).json()) == 1


async def test_practitioners_with_one_name_get_numbered_slugs(sign_up):
    accounts = [await sign_up() for _ in range(3)]

    responses = await asyncio.gather(*(item.post("/onboarding", json=BODY) for item in accounts))

    slugs = sorted(response.json()["slug"] for response in responses)
    assert slugs == ["lea-martin", "lea-martin-2", "lea-martin-3"]


async def test_a_refused_service_rolls_everything_back(new_account, factory, practitioner):
    foreign_service = await factory.create_service(practitioner)
    services = [SERVICE, SERVICE | {"id": str(foreign_service.id)}]

    response = await new_account.post("/onboarding", json=BODY | {"services": services})

    assert read_error(response) == (404, "not_found")
    assert read_error(await new_account.get("/practitioner")) == (404, "onboarding_required")


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"display_name": "  "}, {"display_name": "required"}),
        ({"profession": "surgery"}, {"profession": "invalid"}),
        ({"timezone": "Europe/Lyon"}, {"timezone": "invalid"}),
        ({"currency": "ABC"}, {"currency": "invalid"}),
        ({"country": "ZZ"}, {"country": "invalid"}),
        ({"services": []}, {"services": "required"}),
        ({"services": [SERVICE | {"name": "x" * 61}]}, {"services.0.name": "too_long"}),
        (
            {"availability": [MONDAY_MORNING, MONDAY_MORNING]},
            {"availability.1.start_time": "overlapping_ranges"},
        ),
    ],
)
async def test_onboarding_reports_the_invalid_field(new_account, overrides, expected):
    response = await new_account.post("/onboarding", json=BODY | overrides)

    assert read_field_errors(response) == expected
