from io import StringIO

import psycopg
import pytest
from alembic import command
from sqlalchemy.exc import IntegrityError

from dev.databases import build_alembic_config, create_temporary_database


@pytest.fixture
def own_database_url():
    with create_temporary_database() as url:
        yield url


def list_tables(database_url):
    with psycopg.connect(database_url) as connection:
        rows = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        return [name for (name,) in rows]


def test_migrations_match_the_models_and_ignore_broker_tables(own_database_url):
    with psycopg.connect(own_database_url) as connection:
        connection.execute("CREATE TABLE kombu_message (id integer)")
    config = build_alembic_config(own_database_url)
    config.stdout = StringIO()

    command.check(config)

    assert "No new upgrade operations" in config.stdout.getvalue()


def test_downgrading_removes_every_table(own_database_url):
    command.downgrade(build_alembic_config(own_database_url), "base")

    assert list_tables(own_database_url) == ["alembic_version"]


async def test_a_row_cannot_reference_another_practitioners_row(factory, practitioner):
    foreign_client = await factory.create_client(await factory.create_practitioner())

    with pytest.raises(IntegrityError, match="client_id_fkey"):
        await factory.create_appointment(practitioner, client=foreign_client)
