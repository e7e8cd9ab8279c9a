from datetime import timedelta
from uuid import uuid4

import pytest
from argon2 import PasswordHasher
from argon2.profiles import CHEAPEST
from sqlalchemy import select
from sqlalchemy.ext.asyncio import async_sessionmaker

from calendula.auth import passwords
from calendula.auth.models import PasswordResetToken
from calendula.practitioners.models import Practitioner
from calendula.tokens import hash_token
from tests.support.factory import PASSWORD


@pytest.fixture
def create_practice(factory, create_http):
    """Create a practitioner with one record of each kind. Return their client and the ids."""

    async def create():
        practitioner = await factory.create_practitioner(
            address="14 rue des Capucins", registration_number="1"
        )
        api = create_http(headers=await factory.create_headers(practitioner))

        async def post_record(path, **body):
            record_id = str(uuid4())
            (await api.post(path, json={"id": record_id, **body})).raise_for_status()
            return record_id

        await factory.create_hours(practitioner, weekdays=[0])
        client = await factory.create_client(practitioner)
        service = await factory.create_service(practitioner)
        ids = {"client_id": str(client.id), "service_id": str(service.id)}
        ids["series_id"] = await post_record(
            "/series", **ids, starts_at="2027-03-02T08:00:00Z", interval_weeks=1, count=2
        )
        ids["extension_id"] = await post_record(f"/series/{ids['series_id']}/extension", count=1)
        appointment = await factory.create_appointment(
            practitioner, client=client, service=service, unseen_change="booked"
        )
        ids["appointment_id"] = str(appointment.id)
        ids["payment_id"] = await post_record(
            "/payments", appointment_id=ids["appointment_id"], amount_cents=1000, method="cash"
        )
        ids["email_id"] = await post_record(f"/payments/{ids['payment_id']}/receipt/email")
        ids["time_off_id"] = await post_record(
            "/time-off", starts_at="2027-03-20T08:00:00Z", ends_at="2027-03-21T08:00:00Z"
        )
        ids["extra_hours_id"] = await post_record(
            "/extra-hours", date="2027-03-13", start_time="14:00", end_time="16:00"
        )
        ids["device_token_id"] = await post_record(
            "/device-tokens", push_token=uuid4().hex, platform="ios"
        )
        return api, ids

    return create


@pytest.fixture
async def practice(create_practice, factory, clock, monkeypatch):
    """A signed-in client, and the ids, slug and tokens that let every operation find a record."""
    monkeypatch.setattr(passwords, "_hasher", PasswordHasher.from_parameters(CHEAPEST))
    api, ids = await create_practice()
    [practitioner] = await factory.fetch_all(select(Practitioner))
    await factory.create_hours(practitioner, weekdays=range(1, 7))
    appointment = await factory.create_appointment(practitioner, starts_at="2027-03-11T09:00Z")
    token = practitioner.calendar_feed_token = appointment.cancel_token
    await factory.save(practitioner)
    await factory.save(
        PasswordResetToken(
            token_hash=hash_token(token),
            account_id=practitioner.id,
            expires_at=clock() + timedelta(hours=1),
        )
    )
    tokens = await api.post("/auth/login", json={"email": practitioner.email, "password": PASSWORD})
    return api, {
        **ids,
        "service": ids["service_id"],
        "slug": practitioner.slug,
        "token": token,
        "refresh_token": tokens.json()["refresh_token"],
    }


@pytest.fixture
def send_and_roll_back(app, practice, session_factory):
    """An async function that undoes its request's writes, so that each one meets the same data."""
    api, _ = practice

    async def send(method, url, **options):
        async with app.state.engine.connect() as connection:
            await connection.begin()
            app.state.session_factory = async_sessionmaker(
                connection, expire_on_commit=False, join_transaction_mode="create_savepoint"
            )
            return await api.request(method, url, **options)

    yield send
    app.state.session_factory = session_factory
