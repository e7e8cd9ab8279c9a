"""The SMTP transport."""

from email.message import EmailMessage

import aiosmtplib

from calendula.config import Settings

SMTP_TIMEOUT_SECONDS = 20


async def send_message(message: EmailMessage, settings: Settings) -> None:
    await aiosmtplib.send(
        message,
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        timeout=SMTP_TIMEOUT_SECONDS,
    )


def is_permanent_refusal(error: Exception) -> bool:
    """Return whether the server refused this recipient or message, so that a retry is useless.

    A 5xx reply to the login or to the sender address is a fault in the settings. It affects every
    email and the operator can correct it, so it counts as temporary.
    """
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        return all(refusal.code >= 500 for refusal in error.recipients)
    if isinstance(error, aiosmtplib.SMTPDataError):
        return error.code >= 500
    # Raised for a non-ASCII address when the server lacks SMTPUTF8.
    return isinstance(error, aiosmtplib.SMTPNotSupported)
