import asyncio
import email
import email.policy

import aiosmtplib
import pytest
from aiosmtpd.smtp import SMTP

from firstlot.mail.mailer import Mail, SmtpMailer
from firstlot.settings import ServiceSettings

MAIL = Mail(to="rider@example.com", subject="Join Écurie Zoë", text="Your code: ABCD-2345\n")


class RecordingHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (named by aiosmtpd)
        self.envelopes.append(envelope)
        return "250 OK"


async def send_to_loopback_server(**settings):
    handler = RecordingHandler()
    loop = asyncio.get_running_loop()
    server = await loop.create_server(lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", 0)
    async with server:
        mailer = SmtpMailer(
            ServiceSettings(
                smtp_host="127.0.0.1",
                smtp_port=server.sockets[0].getsockname()[1],
                mail_sender="Firstlot <mail@example.com>",
                **settings,
            )
        )
        await mailer.send_mail(MAIL)
    return handler.envelopes


def test_delivers_the_mail():
    [envelope] = asyncio.run(send_to_loopback_server(smtp_security="none"))

    message = email.message_from_bytes(envelope.content, policy=email.policy.default)
    assert (envelope.mail_from, envelope.rcpt_tos) == ("mail@example.com", [MAIL.to])
    assert (message["Subject"], message.get_content().strip()) == (MAIL.subject, MAIL.text.strip())


def test_refuses_a_server_without_tls_by_default():
    with pytest.raises(aiosmtplib.SMTPException, match="STARTTLS"):
        asyncio.run(send_to_loopback_server())
