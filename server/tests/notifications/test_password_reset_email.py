import re


async def test_reset_email_has_a_working_link_also_before_onboarding(http, factory, deliver_emails):
    await factory.create_account("new@example.com")
    await http.post("/auth/reset", json={"email": "new@example.com"})

    [email] = await deliver_emails()

    [token] = re.findall(r"https://calendula\.example/reset-password/(\S+)", email.text)
    body = {"token": token, "password": "a new password"}
    assert email.recipients == ["new@example.com"]
    assert (await http.post("/auth/reset/confirm", json=body)).status_code == 204
