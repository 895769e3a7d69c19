"""Sends mail by SMTP."""

from email.message import EmailMessage
from typing import Protocol
from urllib.parse import unquote, urlsplit

import aiosmtplib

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
