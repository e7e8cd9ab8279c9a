import pytest


@pytest.mark.parametrize("email", ["new@example.com", None])
async def test_change_invalidates_the_links_already_sent(api, http, factory, practitioner, email):
    appointment = await factory.create_appointment(practitioner)

    await api.patch(f"/clients/{appointment.client_id}", json={"email": email})

    new_token = (await factory.reload(appointment)).cancel_token
    assert (await http.get(f"/cancel/{appointment.cancel_token}")).status_code == 404
    assert (await http.get(f"/cancel/{new_token}")).status_code == 200


async def test_change_keeps_the_tokens_of_other_clients(api, factory, practitioner, booked_client):
    appointment = await factory.create_appointment(practitioner)

    await api.patch(f"/clients/{booked_client.id}", json={"email": "new@example.com"})

    assert (await factory.reload(appointment)).cancel_token == appointment.cancel_token


async def test_change_drops_queued_emails(api, booked_client, list_queued_emails):
    await api.patch(f"/clients/{booked_client.id}", json={"email": "new@example.com"})

    assert await list_queued_emails() == []


async def test_same_address_in_another_case_is_no_change(api, booked_client, list_queued_emails):
    await api.patch(f"/clients/{booked_client.id}", json={"email": "CAMILLE@example.com"})

    assert len(await list_queued_emails()) == 1


async def test_change_clears_the_refusal_of_the_previous_address(api, factory, practitioner):
    appointment = await factory.create_appointment(practitioner, email_failed=True)

    await api.patch(f"/clients/{appointment.client_id}", json={"email": "new@example.com"})

    assert not (await factory.reload(appointment)).email_failed
