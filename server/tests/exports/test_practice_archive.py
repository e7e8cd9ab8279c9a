import io
from datetime import date
from zipfile import ZipFile

import pytest
from hypothesis import HealthCheck, example, given, settings
from hypothesis import strategies as st

from calendula.database import OwnedRecord
from calendula.exports.tables import EXPORTED_TABLES
from calendula.localization.language import Language
from tests.support.factory import PASSWORD

texts = st.text(
    st.sampled_from("'=+-@\",;|\t\r\n \\") | st.characters(exclude_categories=["Cc", "Cs"]),
    max_size=12,
)
client_bodies = st.fixed_dictionaries(
    {"first_name": texts.filter(str.strip)},
    optional={
        "last_name": texts,
        "email": st.from_regex(r"[a-z+='|/-]{1,8}@example\.com", fullmatch=True),
        "phone": st.from_regex(r"\+[1-9][0-9]{6,14}", fullmatch=True),
        "birth_date": st.dates(date(1900, 1, 1), date(2027, 3, 1)).map(str),
        "notes": texts,
        "archived": st.booleans(),
        "emails_enabled": st.booleans(),
        "booking_blocked": st.booleans(),
        "reminders_enabled": st.booleans(),
        "reminder_lead_h": st.integers(1, 336),
    },
)


async def export_files(api):
    response = await api.post("/exports/practice", json={"password": PASSWORD})
    archive = ZipFile(io.BytesIO(response.raise_for_status().content))
    return {name: archive.read(name) for name in archive.namelist()}


async def list_client_contents(api):
    clients = (await api.get("/clients")).json()["items"]
    return sorted(({**client, "id": None} for client in clients), key=str)


@pytest.fixture
def sign_in_new_practitioner(factory, create_http):
    async def sign_in(**fields):
        practitioner = await factory.create_practitioner(**fields)
        return create_http(headers=await factory.create_headers(practitioner))

    return sign_in


# Each example creates its own two practitioners, so the examples can share the fixtures.
@settings(max_examples=25, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(bodies=st.lists(client_bodies, min_size=1, max_size=5), language=st.sampled_from(Language))
@example(
    bodies=[{"first_name": "Marie"}, {"first_name": "Marie", "notes": "a\r\nb"}], language="fr"
)
@example(bodies=[{"first_name": "Dr A,  B", "last_name": "-", "notes": '="1"'}], language="en")
async def test_client_file_imports_back_unchanged(sign_in_new_practitioner, bodies, language):
    source = await sign_in_new_practitioner(language=Language(language))
    target = await sign_in_new_practitioner()
    for body in bodies:
        (await source.post("/clients", json=body)).raise_for_status()

    await target.post("/clients/import", content=(await export_files(source))["clients.csv"])

    assert await list_client_contents(target) == await list_client_contents(source)


@pytest.mark.parametrize("language", Language)
async def test_client_file_imports_back_in_each_language(sign_in_new_practitioner, language):
    source = await sign_in_new_practitioner(language=language)
    target = await sign_in_new_practitioner(language=language)
    body = {"first_name": "João", "last_name": "Müller", "birth_date": "1990-04-03"}
    (await source.post("/clients", json=body)).raise_for_status()

    await target.post("/clients/import", content=(await export_files(source))["clients.csv"])

    assert await list_client_contents(target) == await list_client_contents(source)


async def test_consent_date_imports_back(
    api, factory, practitioner, clock, sign_in_new_practitioner
):
    await factory.create_client(practitioner, consent_at=clock())
    target = await sign_in_new_practitioner()

    await target.post("/clients/import", content=(await export_files(api))["clients.csv"])

    [client] = await list_client_contents(target)
    assert client["consent_at"] == "2027-03-01T07:00:00Z"


async def test_client_file_adds_nothing_to_its_own_practice(api, factory, practitioner):
    await factory.create_client(practitioner)

    response = await api.post("/clients/import", content=(await export_files(api))["clients.csv"])

    assert (response.json()["created_count"], response.json()["duplicate_count"]) == (0, 1)


async def test_archive_holds_the_practice_data(api, factory, practitioner):
    appointment = await factory.create_appointment(practitioner, notes="Stretching advised")
    await factory.create_payment(appointment, last4="4242", receipt={"number": "2027-0001"})
    await factory.create_hours(practitioner, [0])
    await factory.create_time_off(
        practitioner, "2027-04-01T00:00:00Z", "2027-04-02T00:00:00Z", label="Training"
    )

    files = await export_files(api)

    expected_texts = {
        "practitioner.csv": b"anna@example.com",
        "clients.csv": b"Durand",
        "services.csv": b"Consultation",
        "appointments.csv": b"Stretching advised",
        "payments.csv": b"2027-0001",
        "availability_rules.csv": b"09:00",
        "time_off.csv": b"Training",
    }
    assert [name for name, text in expected_texts.items() if text not in files[name]] == []


async def test_archive_holds_no_token(api, factory, practitioner):
    practitioner.calendar_feed_token = "secret-feed"
    await factory.save(practitioner)
    await factory.create_appointment(practitioner, cancel_token="secret-cancel")

    content = b"".join((await export_files(api)).values())

    assert b"secret" not in content
    assert b"token" not in content


async def test_archive_holds_nothing_of_another_practitioner(api, factory):
    other = await factory.create_practitioner()
    await factory.create_payment(await factory.create_appointment(other))

    files = await export_files(api)

    assert [name for name, content in files.items() if content.count(b"\n") > 1] == [
        "practitioner.csv"
    ]


async def test_deleted_client_is_not_exported(api, factory, practitioner):
    client = await factory.create_client(practitioner)
    await api.delete(f"/clients/{client.id}")

    assert str(client.id).encode() not in (await export_files(api))["clients.csv"]


async def test_wrong_password_is_refused(api):
    response = await api.post("/exports/practice", json={"password": "not the password"})

    assert (response.status_code, response.json()["code"]) == (403, "invalid_password")


def test_every_practice_table_is_exported():
    exported_models = {table.model for table in EXPORTED_TABLES}

    omitted_models = set(OwnedRecord.__subclasses__()) - exported_models

    assert {model.__tablename__ for model in omitted_models} == {"device_tokens"}
