import pytest
from cryptography.fernet import Fernet, InvalidToken
from sqlalchemy import select

from calendula import rotate_keys as rotation
from calendula.appointments.models import Appointment
from calendula.clients.models import Client
from calendula.database import create_database_engine
from tests.support.settings import ENVIRONMENT, build_settings

OLD_KEY = ENVIRONMENT["ENCRYPTION_KEYS"]
NEW_KEY = Fernet.generate_key().decode()


@pytest.fixture
def read_values(database_url):
    async def read(column, keys):
        engine = create_database_engine(build_settings(database_url, encryption_keys=keys))
        try:
            async with engine.connect() as connection:
                return set(await connection.scalars(select(column)))
        finally:
            await engine.dispose()

    return read


@pytest.fixture
async def stored_notes(factory, practitioner):
    notes = {f"Note {index}" for index in range(5)}
    for note in notes:
        client = await factory.create_client(practitioner, notes=note)
        await factory.create_appointment(practitioner, client=client, notes=note)
    return notes


def test_notes_reasons_and_queued_emails_are_encrypted():
    assert {str(column) for column in rotation.list_encrypted_columns()} >= {
        "clients.notes",
        "appointments.notes",
        "appointments.cancel_reason",
        "outbox_emails.content",
    }


async def test_an_earlier_key_still_decrypts(stored_notes, read_values):
    assert await read_values(Client.notes, [NEW_KEY, OLD_KEY]) == stored_notes


async def test_after_rotation_the_new_key_alone_reads_every_value(
    stored_notes, read_values, database_url, monkeypatch
):
    monkeypatch.setattr(rotation, "BATCH_SIZE", 2)

    await rotation.rotate_keys(build_settings(database_url, encryption_keys=[NEW_KEY, OLD_KEY]))

    assert await read_values(Client.notes, [NEW_KEY]) == stored_notes
    assert await read_values(Appointment.notes, [NEW_KEY]) == stored_notes
    assert await read_values(Appointment.cancel_reason, [NEW_KEY]) == {None}


async def test_rotation_without_the_old_key_fails_and_loses_nothing(
    stored_notes, read_values, database_url
):
    with pytest.raises(InvalidToken):
        await rotation.rotate_keys(build_settings(database_url, encryption_keys=[NEW_KEY]))

    assert await read_values(Client.notes, [OLD_KEY]) == stored_notes
