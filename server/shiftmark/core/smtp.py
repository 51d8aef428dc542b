from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib
import structlog

from shiftmark.core.errors import InvalidInputError, UnavailableError
from shiftmark.core.services import Mail
from shiftmark.core.settings import Settings
from shiftmark.core.translation import mark_translatable

SMTP_TIMEOUT_S = 10
FIRST_PERMANENT_FAILURE_CODE = 500

logger = structlog.get_logger()


class MailUnavailableError(UnavailableError):
    code = "mail_unavailable"
    message = mark_translatable("We couldn't send the e-mail. Try again in a moment.")


class RecipientRefusedError(InvalidInputError):
    code = "recipient_refused"
    message = mark_translatable("This address doesn't accept e-mail. Check its spelling.")
    field = "email"


class SmtpMailSender:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send(self, mail: Mail) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                _build_message(mail, sender=settings.mail_from),
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                # True requires the upgrade. The default, None, would fall back to plaintext.
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_S,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.error("mail_not_sent", error_type=type(error).__name__)
            if _is_permanent_refusal(error):
                raise RecipientRefusedError from None
            raise MailUnavailableError from None


def _is_permanent_refusal(error: Exception) -> bool:
    return (
        isinstance(error, aiosmtplib.SMTPRecipientsRefused)
        and error.recipients[0].code >= FIRST_PERMANENT_FAILURE_CODE
    )


def _build_message(mail: Mail, *, sender: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = mail.recipient
    # A subject can quote an organisation's name, and a header must not contain a line break.
    message["Subject"] = " ".join(mail.subject.split())
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message.set_content(mail.text)
    message.add_alternative(mail.html, subtype="html")
    return message
