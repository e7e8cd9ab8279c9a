import pytest

from tests.support.responses import read_error, read_json


@pytest.fixture
async def other_client(factory, practitioner):
    return await factory.create_client(practitioner, first_name="Hugo", email="hugo@example.com")


async def test_previous_clients_link_stops_working(
    appointment, patch_appointment, other_client, http
):
    await patch_appointment(appointment, client_id=str(other_client.id))

    assert read_error(await http.get(f"/cancel/{appointment.cancel_token}")) == (404, "not_found")


async def test_new_client_gets_a_confirmation(
    appointment, patch_appointment, other_client, read_queued_emails
):
    await patch_appointment(appointment, client_id=str(other_client.id))

    [email] = await read_queued_emails()
    assert (email.topic, email.recipient) == ("booked", "hugo@example.com")


async def test_notice_queued_for_the_previous_client_is_dropped(
    appointment, patch_appointment, other_client, read_queued_emails
):
    await patch_appointment(appointment, starts_at="2027-03-09T09:00:00Z")

    await patch_appointment(appointment, client_id=str(other_client.id))

    assert [email.recipient for email in await read_queued_emails()] == ["hugo@example.com"]


async def test_payments_follow_the_appointment(
    appointment, patch_appointment, other_client, factory
):
    payment = await factory.create_payment(appointment)

    await patch_appointment(appointment, client_id=str(other_client.id))

    assert (await factory.reload(payment)).client_id == other_client.id


async def test_separate_client_with_the_same_email_keeps_the_link(
    create_appointment, patch_appointment, factory, practitioner, client, http, read_queued_emails
):
    appointment = await create_appointment(booked_name="Léo Durand")
    child = await factory.create_client(practitioner, first_name="Léo", email=client.email)

    edited = read_json(await patch_appointment(appointment, client_id=str(child.id)))

    assert (edited["client_name"], edited["booked_name"]) == ("Léo Durand", None)
    assert (await http.get(f"/cancel/{appointment.cancel_token}")).is_success
    assert await read_queued_emails() == []
