import asyncio
import json
import threading
from pathlib import Path

import pytest

from calendula.imports import router

FIXTURES_DIRECTORY = Path(__file__).parent / "fixtures"
EXPECTED_CLIENTS = json.loads((FIXTURES_DIRECTORY / "expected.json").read_text(encoding="utf-8"))
TWO_CLIENTS = b"Name,Email,Notes\nRita Barros,rita@example.com,Back pain\nLou Barros,,\n"


async def import_file(api, content, **parameters):
    response = await api.post("/clients/import", content=content, params=parameters)
    assert response.status_code == 200, response.text
    return response.json()


async def list_clients(api):
    return (await api.get("/clients")).json()["items"]


def build_file(row_count, last_name="Barros"):
    rows = (
        f"Rita{index},{last_name},{'a@example.com' * (index % 2)}\n" for index in range(row_count)
    )
    return ("First name,Last name,Email\n" + "".join(rows)).encode()


@pytest.mark.parametrize("filename", EXPECTED_CLIENTS)
async def test_sample_file_gives_the_expected_clients(api, filename):
    await import_file(api, (FIXTURES_DIRECTORY / filename).read_bytes())

    expected = EXPECTED_CLIENTS[filename]
    stored = [{key: client[key] for key in expected[0]} for client in await list_clients(api)]
    assert sorted(stored, key=str) == sorted(expected, key=str)


@pytest.mark.parametrize("filename", EXPECTED_CLIENTS)
async def test_second_import_adds_nothing(api, filename):
    content = (FIXTURES_DIRECTORY / filename).read_bytes()
    await import_file(api, content)

    result = await import_file(api, content)

    assert (result["created_count"], result["duplicate_count"]) == (0, len(result["rows"]))


async def test_concurrent_imports_store_each_client_once(api):
    results = await asyncio.gather(*(import_file(api, TWO_CLIENTS) for _ in range(4)))

    assert sorted(result["created_count"] for result in results) == [0, 0, 0, 2]


async def test_dry_run_stores_nothing(api, read_events):
    await import_file(api, TWO_CLIENTS, dry_run=True)

    assert await list_clients(api) == []
    assert await read_events() == []


async def test_dry_run_predicts_the_import(api):
    assert await import_file(api, TWO_CLIENTS, dry_run=True) == await import_file(api, TWO_CLIENTS)


async def test_notes_are_stored(api):
    await import_file(api, TWO_CLIENTS)

    assert {client["notes"] for client in await list_clients(api)} == {"Back pain", ""}


async def test_column_fields_can_be_overridden(api):
    await import_file(api, b"Barros,Rita\n", fields=["last_name", "first_name"])

    [client] = await list_clients(api)
    assert (client["first_name"], client["last_name"]) == ("Rita", "Barros")


async def test_archived_client_is_a_duplicate_and_stays_unchanged(api, factory, practitioner):
    client = await factory.create_client(
        practitioner, first_name="Rita", last_name="Barros", email=None, archived=True
    )

    result = await import_file(api, TWO_CLIENTS)

    assert [row["status"] for row in result["rows"]] == ["duplicate", "new"]
    assert (await factory.reload(client)).email is None


async def test_client_of_another_practitioner_is_not_a_duplicate(api, factory):
    other = await factory.create_practitioner()
    await factory.create_client(other, first_name="Lou", last_name="Barros")

    assert (await import_file(api, TWO_CLIENTS))["created_count"] == 2


async def test_import_publishes_one_event(api, read_events):
    await import_file(api, TWO_CLIENTS)

    assert await read_events() == [{"type": "data.changed", "resource": "clients", "id": None}]


async def test_query_count_does_not_grow_with_the_rows_of_a_batch(api, record_queries):
    with record_queries() as small_import:
        await import_file(api, build_file(2))
    with record_queries() as large_import:
        await import_file(api, build_file(500, "Costa"))

    assert len(large_import) == len(small_import)


async def test_failure_after_the_inserts_stores_nothing(api, monkeypatch):
    async def fail_publishing(*_):
        raise RuntimeError("publish_data_change failed")

    monkeypatch.setattr(router, "publish_data_change", fail_publishing)

    with pytest.raises(RuntimeError, match="publish_data_change failed"):
        await api.post("/clients/import", content=build_file(1200))

    assert await list_clients(api) == []


async def test_other_requests_are_served_while_a_file_is_parsed(api, monkeypatch):
    has_started, may_finish = threading.Event(), threading.Event()
    plan_import = router.plan_import

    def plan_after_signal(*arguments, **options):
        has_started.set()
        assert may_finish.wait(timeout=60)
        return plan_import(*arguments, **options)

    monkeypatch.setattr(router, "plan_import", plan_after_signal)
    running_import = asyncio.create_task(import_file(api, TWO_CLIENTS))
    await asyncio.to_thread(has_started.wait, 60)

    response = await api.get("/health")
    may_finish.set()

    assert response.status_code == 200
    assert (await running_import)["created_count"] == 2
