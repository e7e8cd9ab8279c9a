import re
import subprocess

from tests.support.factory import PASSWORD


def dump_rows(database_url):
    """Return the rows of a pg_dump by table name."""
    dump = subprocess.check_output(["pg_dump", "--data-only", database_url], encoding="utf-8")
    blocks = re.findall(r"^COPY public\.(\w+) [^\n]*\n(.*?)^\\\.$", dump, re.MULTILINE | re.DOTALL)
    return {table: sorted(rows.splitlines()) for table, rows in blocks}


async def test_a_dump_holds_no_note_reason_or_email_content(create_practice, database_url):
    api, ids = await create_practice()
    cancellation = {"status": "cancelled", "notes": "Private visit", "cancel_reason": "Private why"}
    for path, body in [
        (f"/clients/{ids['client_id']}", {"notes": "Private history"}),
        (f"/appointments/{ids['appointment_id']}", cancellation),
    ]:
        (await api.patch(path, json=body)).raise_for_status()

    rows = dump_rows(database_url)

    assert "Camille" in str(rows["clients"])
    assert "Private" not in str(rows)
    assert rows["outbox_emails"]
    assert "@example.com" not in str(rows["outbox_emails"])


async def test_account_deletion_leaves_exactly_the_other_practitioners_rows(
    create_practice, http, database_url
):
    await create_practice()
    rows_without_account = dump_rows(database_url)
    api, _ = await create_practice()
    email = (await api.get("/practitioner")).json()["email"]
    await http.post("/auth/login", json={"email": email, "password": PASSWORD})
    await http.post("/auth/reset", json={"email": email})
    rows_with_account = dump_rows(database_url)

    await api.request("DELETE", "/practitioner", json={"password": PASSWORD})

    # The account had rows in every table, so a new table cannot escape this test. Celery's broker
    # tables exist only after a test has started a worker.
    unused_tables = [
        table
        for table, rows in rows_with_account.items()
        if rows == rows_without_account[table] and not table.startswith("kombu_")
    ]
    assert unused_tables == ["alembic_version"]
    assert dump_rows(database_url) == rows_without_account
