import re
import smtplib
import ssl
from email import encoders, message_from_bytes, policy
from email.header import Header

import flask_mail
import structlog
from jinja2 import Environment, PackageLoader, select_autoescape

from fanfold.core.addresses import format_address_lines
from fanfold.core.schemas import collapse_whitespace
from fanfold.integrations.mail.email import Email
from fanfold.settings import CompanySettings, SmtpSettings

SMTP_TIMEOUT_SECONDS = 15
# RFC 3463's codes for a mailbox or domain that does not exist or is disabled. Other permanent
# codes, such as 5.7.1, can mean that our own settings are wrong.
INVALID_MAILBOX_PATTERN = re.compile(rb"5\.(1\.(1|2|3|6|10)|2\.1)\b")

logger = structlog.get_logger()

templates = Environment(
    loader=PackageLoader("fanfold.integrations.mail"),
    autoescape=select_autoescape(),
    trim_blocks=True,
    lstrip_blocks=True,
)


class VerifiedConnection(flask_mail.Connection):
    """Adds the certificate verification and the timeout that Flask-Mail omits."""

    def __init__(self, settings: SmtpSettings) -> None:
        super().__init__(flask_mail.Mail().init_mail({}))  # type: ignore[arg-type]  # Mail.connect passes the same type.
        self._settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self._settings
        host: smtplib.SMTP
        if settings.security == "tls":
            host = smtplib.SMTP_SSL(
                settings.host,
                settings.port,
                timeout=SMTP_TIMEOUT_SECONDS,
                context=ssl.create_default_context(),
            )
        else:
            host = smtplib.SMTP(settings.host, settings.port, timeout=SMTP_TIMEOUT_SECONDS)
        if settings.security == "starttls":
            host.starttls(context=ssl.create_default_context())
        if settings.username and settings.password:
            host.login(settings.username, settings.password.get_secret_value())
        return host


class EncodedMessage(flask_mail.Message):
    """Encodes the subject and the body, and leaves the extra headers unencoded.

    Flask-Mail sends body lines longer than SMTP's limit, and turns a long List-Unsubscribe URL
    into encoded words, which RFC 2047 forbids there.
    """

    def as_bytes(self) -> bytes:
        message = message_from_bytes(
            super().as_bytes(), policy=policy.compat32.clone(linesep="\r\n")
        )
        for part in message.walk():
            if part.get_content_maintype() == "text" and not part.get_filename():
                del part["Content-Transfer-Encoding"]
                encoders.encode_quopri(part)
        message.replace_header(
            "Subject", Header(self.subject, "utf-8", header_name="Subject").encode()
        )
        for name, value in (self.extra_headers or {}).items():
            message.replace_header(name, value)
        return message.as_bytes()


class Mailer:
    def __init__(self, settings: SmtpSettings, company: CompanySettings) -> None:
        self._settings = settings
        self._company = company

    def send_email(self, recipient: str, email: Email) -> None:
        """Send over SMTP, or drop the email if the server says that `recipient` does not exist.

        The caller ends its database transaction first.
        """
        message = self._build_message(recipient, email)
        with VerifiedConnection(self._settings) as connection:
            try:
                connection.send(message)
            except smtplib.SMTPRecipientsRefused as error:
                [(reply_code, reply_text)] = error.recipients.values()
                if not INVALID_MAILBOX_PATTERN.match(reply_text):
                    raise
                logger.warning("invalid_mailbox", reply_code=reply_code)

    def _build_message(self, recipient: str, email: Email) -> flask_mail.Message:
        footer = ", ".join(format_address_lines(self._company.legal_address))
        message = EncodedMessage(
            subject=collapse_whitespace(email.subject),
            sender=("Fanfold", self._settings.sender_email),
            reply_to=self._company.support_email,
            recipients=[recipient],
            body=templates.get_template("email.txt").render(email=email, footer=footer),
            html=templates.get_template("email.html").render(email=email, footer=footer),
        )
        if email.unsubscribe_url:
            message.extra_headers = {
                "List-Unsubscribe": f"<{email.unsubscribe_url}>",
                "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
            }
        for attachment in email.attachments:
            message.attach(attachment.file_name, attachment.content_type, attachment.content)
        return message
