import asyncio
from contextlib import suppress
from email.message import EmailMessage

import pytest

from forkroll.core.jobs import Job
from forkroll.core.mail import (
    MailRefusedError,
    MailUnavailableError,
    RecipientRejectedError,
    SmtpMailer,
)
from tests.support.mail import MAKE_MAIL_DUE, sign_up
from tests.support.server import create_email
from tests.support.smtp import start_smtp_server


class SmtpHandler:
    """Answers with the reply code in the recipient's local part."""

    def __init__(self):
        self.recipients = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return f"{address[:3]} Reply"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if "refused" in envelope.rcpt_tos[0]:
            return "554 The content is refused"
        self.recipients.extend(envelope.rcpt_tos)
        return "250 OK"


@pytest.fixture(scope="module")
def smtp_server():
    with start_smtp_server(SmtpHandler()) as controller:
        yield controller


async def send_mail(smtp_server, recipient, scheme="smtp+plain"):
    message = EmailMessage()
    message["From"] = "hello@forkroll.example"
    message["To"] = recipient
    await SmtpMailer(f"{scheme}://127.0.0.1:{smtp_server.port}").send_mail(message)


async def test_mailer_delivers_by_smtp(smtp_server):
    await send_mail(smtp_server, "250@example.com")

    assert "250@example.com" in smtp_server.handler.recipients


@pytest.mark.parametrize(
    ("recipient", "expected_error"),
    [("550@example.com", RecipientRejectedError), ("451@example.com", MailRefusedError)],
)
async def test_mailer_tells_permanent_from_temporary(smtp_server, recipient, expected_error):
    with pytest.raises(expected_error):
        await send_mail(smtp_server, recipient)


async def test_refusal_of_one_message_is_not_an_outage(smtp_server):
    with pytest.raises(MailRefusedError):
        await send_mail(smtp_server, "250refused@example.com")


async def test_smtp_scheme_refuses_a_server_without_starttls(smtp_server):
    with pytest.raises(MailUnavailableError):
        await send_mail(smtp_server, "250@example.com", scheme="smtp")


@pytest.mark.parametrize("error_class", [MailUnavailableError, MailRefusedError])
async def test_mail_is_retried_after_a_temporary_failure(server, error_class):
    email = create_email()
    server.dependencies.mailer.fail_next_mail(email, error_class())
    await sign_up(server, email)
    with suppress(MailUnavailableError):
        await server.run_job(Job.DELIVER_MAIL)

    await server.execute_sql(MAKE_MAIL_DUE)

    assert len(await server.deliver_mail(email)) == 1


async def test_deferred_recipient_does_not_delay_later_mail(server):
    deferred_email, later_email = create_email(), create_email()
    server.dependencies.mailer.fail_next_mail(deferred_email, MailRefusedError())
    await sign_up(server, deferred_email)
    await sign_up(server, later_email)

    assert len(await server.deliver_mail(later_email)) == 1


async def test_mail_to_a_rejected_recipient_is_dropped(server):
    email = create_email()
    server.dependencies.mailer.fail_next_mail(email, RecipientRejectedError("SMTP reply 550"))
    await sign_up(server, email)
    await server.deliver_mail(email)

    await server.execute_sql(MAKE_MAIL_DUE)

    assert await server.deliver_mail(email) == []


async def test_concurrent_workers_send_a_mail_once(server):
    email = create_email()
    await sign_up(server, email)

    await asyncio.gather(*(server.run_job(Job.DELIVER_MAIL) for _ in range(4)))

    assert len(await server.deliver_mail(email)) == 1
