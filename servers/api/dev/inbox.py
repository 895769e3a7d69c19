"""An SMTP server that keeps mail in memory and shows it on a web page."""

import email
import email.policy
from datetime import UTC, datetime
from pathlib import Path

import uvicorn
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import FastAPI
from fastapi.responses import HTMLResponse
from jinja2 import Template

from dev.settings import ADDRESSES
from forkroll.core.schemas import Schema
from harness.addresses import LOOPBACK_HOST

PAGE_TEMPLATE = Template(
    Path(__file__).with_name("inbox.html").read_text(encoding="utf-8"), autoescape=True
)


class Mail(Schema):
    recipient: str
    subject: str
    text: str
    html: str
    received_at: datetime


class Inbox:
    def __init__(self) -> None:
        # Newest first.
        self.mails: list[Mail] = []

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        mail = Mail(
            recipient=envelope.rcpt_tos[0],
            subject=str(message["Subject"]),
            text=message.get_body(["plain", "html"]).get_content(),
            html=message.get_body(["html", "plain"]).get_content(),
            received_at=datetime.now(UTC).astimezone(),
        )
        self.mails.insert(0, mail)
        return "250 OK"


def create_inbox_app(inbox: Inbox) -> FastAPI:
    app = FastAPI(openapi_url=None)

    @app.get("/", response_class=HTMLResponse)
    def show_inbox() -> str:
        return PAGE_TEMPLATE.render(mails=inbox.mails)

    @app.get("/mails")
    def list_mails(recipient: str | None = None) -> list[Mail]:
        return [mail for mail in inbox.mails if recipient in (None, mail.recipient)]

    return app


def serve_inbox() -> None:
    inbox = Inbox()
    # The SMTP server runs on a daemon thread, which ends with the process.
    Controller(
        inbox, hostname=LOOPBACK_HOST, port=ADDRESSES.smtp_port, server_hostname="localhost"
    ).start()
    uvicorn.run(
        create_inbox_app(inbox), host=LOOPBACK_HOST, port=ADDRESSES.inbox_port, log_level="warning"
    )
