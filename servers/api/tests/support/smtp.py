"""A real SMTP server on a loopback port."""

from contextlib import contextmanager
from dataclasses import replace
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from forkroll.core.mail import SmtpMailer
from forkroll.worker import run_job
from harness.processes import find_free_port


@contextmanager
def start_smtp_server(handler):
    controller = Controller(handler, hostname="127.0.0.1", port=find_free_port(), ready_timeout=30)
    controller.start()
    try:
        yield controller
    finally:
        controller.stop()


class SmtpInbox:
    """An aiosmtpd handler that keeps each message as it arrived."""

    def __init__(self):
        self.envelopes = []
        self.port = None

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"

    async def run_job(self, server, job):
        mailer = SmtpMailer(f"smtp+plain://127.0.0.1:{self.port}")
        dependencies = replace(server.dependencies, mailer=mailer)
        await run_job(job, server.settings, dependencies, server.work_factory)

    def list_mails(self, recipient):
        return [
            message_from_bytes(envelope.content, policy=policy.default)
            for envelope in self.envelopes
            if envelope.rcpt_tos == [recipient]
        ]
