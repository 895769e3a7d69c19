"""Sends mail by SMTP."""

from email.message import EmailMessage
from typing import Protocol
from urllib.parse import unquote, urlsplit

import aiosmtplib

SMTP_TIMEOUT_SECONDS = 10
FIRST_PERMANENT_REPLY_CODE = 500


class RecipientRejectedError(Exception):
    """The server permanently refuses the recipient, so a retry cannot succeed."""


class RecipientDeferredError(Exception):
    """The server temporarily refuses the recipient, and can accept mail for others."""


class MailUnavailableError(Exception):
    """The connection or the server failed, and a retry can succeed."""


class Mailer(Protocol):
    async def send_mail(self, message: EmailMessage) -> None: ...


class SmtpMailer:
    """`smtp://` requires STARTTLS, `smtps://` connects with TLS, `smtp+plain://` uses neither."""

    def __init__(self, smtp_url: str) -> None:
        self._url = urlsplit(smtp_url)

    async def send_mail(self, message: EmailMessage) -> None:
        url = self._url
        try:
            await aiosmtplib.send(
                message,
                hostname=url.hostname,
                port=url.port,
                username=unquote(url.username) if url.username else None,
                password=unquote(url.password) if url.password else None,
                use_tls=url.scheme == "smtps",
                start_tls=url.scheme == "smtp",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except aiosmtplib.SMTPRecipientsRefused as error:
            reply_code = error.recipients[0].code
            if reply_code >= FIRST_PERMANENT_REPLY_CODE:
                raise RecipientRejectedError(f"SMTP reply {reply_code}") from error
            raise RecipientDeferredError(f"SMTP reply {reply_code}") from error
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailUnavailableError(type(error).__name__) from error
