import asyncio
from dataclasses import dataclass
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import make_msgid
from typing import Protocol

import aiosmtplib

from lunula.settings import ProductionSettings

SMTP_TIMEOUT_SECONDS = 20


@dataclass(frozen=True)
class SupportMail:
    subject: str
    body: str
    reply_to: str


class MailDeliveryError(Exception):
    pass


class Mailer(Protocol):
    def send_mail(self, mail: SupportMail) -> None:
        """Deliver `mail` to the operator, or raise `MailDeliveryError`."""


class SmtpMailer(Mailer):
    def __init__(self, settings: ProductionSettings):
        self._settings = settings

    def send_mail(self, mail: SupportMail) -> None:
        settings = self._settings
        password = settings.smtp_password
        delivery = aiosmtplib.send(
            self._build_message(mail),
            sender=settings.support_sender,
            recipients=[settings.support_recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=password.get_secret_value() if password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
        try:
            asyncio.run(delivery)
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailDeliveryError(f"SMTP delivery failed with {type(error).__name__}") from error

    def _build_message(self, mail: SupportMail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.support_sender
        message["To"] = self._settings.support_recipient
        message["Subject"] = mail.subject
        message["Message-ID"] = make_msgid(domain=self._settings.support_sender.split("@")[-1])
        # The header parser would decode an encoded word in the address into further addresses.
        if mail.reply_to.isascii() and "=?" not in mail.reply_to:
            username, _, domain = mail.reply_to.rpartition("@")
            message["Reply-To"] = Address(username=username, domain=domain)
        message.set_content(mail.body, cte="base64")
        return message
