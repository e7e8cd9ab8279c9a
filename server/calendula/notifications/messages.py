"""Assembles the MIME message of an outbox row."""

import re
from datetime import datetime
from email.headerregistry import Address
from email.message import EmailMessage

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from calendula.auth.models import Account
from calendula.config import Settings
from calendula.localization.catalogs import translate
from calendula.notifications.appointment_views import build_client_view, build_notice_view
from calendula.notifications.contents import (
    EMAIL_CONTENT_ADAPTER,
    ClientEmailContent,
    PasswordResetContent,
    PractitionerNoticeContent,
    RenderedContent,
)
from calendula.notifications.ics import build_calendar, get_calendar_method
from calendula.notifications.models import OutboxEmail
from calendula.notifications.views import PRODUCT_LETTERHEAD, EmailView, build_password_reset_view
from calendula.practitioners.models import Practitioner
from calendula.templating import render_template

# Address syntax and RFC 2047 markers. Python's header folding can drop the quotes around a long
# name and decodes encoded words, which would let a name add an address or a header.
_HEADER_SYNTAX = re.compile(r'[<>@,;:"()\[\]\\]|=\?')


async def build_message(
    session: AsyncSession, email: OutboxEmail, settings: Settings, now: datetime
) -> EmailMessage:
    result = await session.execute(select(OutboxEmail.content).where(OutboxEmail.id == email.id))
    content = EMAIL_CONTENT_ADAPTER.validate_json(result.scalar_one() or "")

    if isinstance(content, PasswordResetContent):
        account = await session.get_one(Account, email.account_id)
        view = build_password_reset_view(content, settings.public_url)
        message = _render_view(view, account.email, settings, now)
        sender_name = PRODUCT_LETTERHEAD.name
    else:
        practitioner = await session.get_one(Practitioner, email.account_id)
        sender_name = practitioner.display_name
        match content:
            case ClientEmailContent():
                view = build_client_view(content, practitioner, settings.public_url, now)
                message = _render_view(view, content.recipient, settings, now)
            case PractitionerNoticeContent():
                view = build_notice_view(content, practitioner)
                message = _render_view(view, practitioner.email, settings, now)
                sender_name = PRODUCT_LETTERHEAD.name
            case RenderedContent():
                message = _create_message(content)
        message["Reply-To"] = practitioner.email

    display_name = " ".join(_HEADER_SYNTAX.sub(" ", sender_name).split())
    sender = Address(display_name, addr_spec=settings.mail_from)
    message["From"] = sender
    message["Date"] = now
    # Stable across attempts, so that an inbox can discard a copy that is sent again after a crash.
    message["Message-ID"] = f"<{email.id}@{sender.domain}>"
    message["Auto-Submitted"] = "auto-generated"
    return message


def _create_message(content: RenderedContent) -> EmailMessage:
    message = EmailMessage()
    message["To"] = content.recipient
    message["Subject"] = content.subject
    message.set_content(content.text, cte="quoted-printable")
    message.add_alternative(content.html, subtype="html", cte="quoted-printable")
    return message


def _render_view(
    view: EmailView, recipient: str, settings: Settings, now: datetime
) -> EmailMessage:
    message = _create_message(
        RenderedContent(
            recipient=recipient,
            subject=view.subject,
            text=render_template("email.txt", view.language, view=view),
            html=render_template("email.html", view.language, view=view),
        )
    )
    if view.calendar_events:
        message.add_attachment(
            build_calendar(view.calendar_events, now=now, organizer_email=settings.mail_from),
            maintype="text",
            subtype="calendar",
            filename=translate(view.language, "calendar.filename"),
            params={"charset": "utf-8", "method": get_calendar_method(view.calendar_events)},
        )
    return message
