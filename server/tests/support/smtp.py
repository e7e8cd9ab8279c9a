import asyncio
from email import message_from_bytes, policy
from types import SimpleNamespace

import vobject
from aiosmtpd.smtp import SMTP


class CaughtEmail:
    def __init__(self, envelope):
        self.recipients = envelope.rcpt_tos
        self.message = message_from_bytes(envelope.content, policy=policy.default)
        self.subject = self.message["Subject"]
        self.text = self._read_body("plain")
        self.html = self._read_body("html")

    def _read_body(self, subtype):
        return self.message.get_body([subtype]).get_content().replace("\r\n", "\n")

    @property
    def calendar(self):
        """The attachment, read by a parser that shares no code with the one that wrote it."""
        [attachment] = self.message.iter_attachments()
        assert attachment.get_content_type() == "text/calendar"
        return vobject.readOne(attachment.get_content())


class SmtpCatcher:
    """An SMTP server on a loopback port. It can be stopped and started again on that port.

    `replies` maps MAIL, RCPT or DATA to a reply that replaces the acceptance of that command.
    While `is_responding` is cleared, a transmitted message is left without a reply.
    """

    def __init__(self):
        self.port = 0
        self.emails = []
        self.replies = {}
        self.transmission_count = 0
        self.is_responding = asyncio.Event()
        self.is_responding.set()

    async def start(self):
        handler = SimpleNamespace(
            handle_MAIL=self._accept_sender,
            handle_RCPT=self._accept_recipient,
            handle_DATA=self._accept_message,
        )
        self._server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(handler, hostname="catcher.test"), "127.0.0.1", self.port
        )
        self.port = self._server.sockets[0].getsockname()[1]

    def stop(self):
        self._server.close()

    async def _accept_sender(self, server, session, envelope, address, options):
        envelope.mail_from = address
        return self.replies.get("MAIL", "250 OK")

    async def _accept_recipient(self, server, session, envelope, address, options):
        envelope.rcpt_tos.append(address)
        return self.replies.get("RCPT", "250 OK")

    async def _accept_message(self, server, session, envelope):
        self.transmission_count += 1
        await self.is_responding.wait()
        if "DATA" in self.replies:
            return self.replies["DATA"]
        self.emails.append(CaughtEmail(envelope))
        return "250 OK"
