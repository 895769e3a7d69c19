"""Sends mail by SMTP."""

from email.message import EmailMessage
from email.policy import Policy
from email.utils import formatdate, make_msgid
from typing import Protocol
from urllib.parse import unquote, urlsplit

import aiosmtplib

from forkroll.config import Settings

SMTP_TIMEOUT_SECONDS = 10
FIRST_PERMANENT_REPLY_CODE = 500


class RecipientRejectedError(Exception):
    """The server permanently refuses the recipient, so a retry cannot succeed."""


class MailRefusedError(Exception):
    """The server did not take this message now, and can take others."""


class MailUnavailableError(Exception):
    """The server takes no message: it is unreachable, or refuses the credentials or the sender."""


def contains_encoded_word(address: str) -> bool:
    """The `email` package decodes RFC 2047 text in an address, which gives another address."""
    return "=?" in address


def create_message(settings: Settings, recipient: str, subject: str) -> EmailMessage:
    """`subject` must hold no user's text, in which the `email` package would decode words."""
    if contains_encoded_word(recipient):
        raise RecipientRejectedError("The address contains an encoded word")
    message = EmailMessage()
    message["Subject"] = subject
    message["From"] = settings.mail_from
    message["To"] = recipient
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=urlsplit(settings.public_url).hostname)
    return message


class UnsubscribeHeader(str):
    """Stays on one line. The `email` package would fold a long URL into encoded words."""

    name = "List-Unsubscribe"

    def fold(self, *, policy: Policy) -> str:
        return f"{self.name}: {self}{policy.linesep}"


def add_unsubscribe_headers(message: EmailMessage, url: str) -> None:
    """A mail client unsubscribes with a POST request to `url` (RFC 8058)."""
    message[UnsubscribeHeader.name] = UnsubscribeHeader(f"<{url}>")
    message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"


class Mailer(Protocol):
    async def send_mail(self, message: EmailMessage) -> None: ...


class SmtpMailer:
    """`smtp://` requires STARTTLS, `smtps://` connects with TLS, `smtp+plain://` uses neither."""

    def __init__(self, smtp_url: str) -> None:
        self._url = urlsplit(smtp_url)

    async def _connect(self) -> aiosmtplib.SMTP:
        url = self._url
        client = aiosmtplib.SMTP(
            hostname=url.hostname,
            port=url.port,
            username=unquote(url.username) if url.username else None,
            password=unquote(url.password) if url.password else None,
            use_tls=url.scheme == "smtps",
            start_tls=url.scheme == "smtp",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
        try:
            await client.connect()
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailUnavailableError(type(error).__name__) from error
        return client

    async def send_mail(self, message: EmailMessage) -> None:
        try:
            async with await self._connect() as client:
                await client.send_message(message)
        except aiosmtplib.SMTPSenderRefused as error:
            raise MailUnavailableError(f"SMTP reply {error.code}") from error
        except aiosmtplib.SMTPRecipientsRefused as error:
            reply_code = error.recipients[0].code
            if reply_code >= FIRST_PERMANENT_REPLY_CODE:
                raise RecipientRejectedError(f"SMTP reply {reply_code}") from error
            raise MailRefusedError(f"SMTP reply {reply_code}") from error
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailRefusedError(type(error).__name__) from error
