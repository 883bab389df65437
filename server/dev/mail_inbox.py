"""A local SMTP server that keeps the emails it receives in memory."""

import email
import email.policy
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from email.message import EmailMessage

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.local_servers import LOOPBACK_HOST


@dataclass(frozen=True)
class ReceivedEmail:
    recipient: str
    subject: str
    text: str
    html: str
    message: EmailMessage


class MailInbox:
    def __init__(self, port: int, on_email: Callable[[ReceivedEmail], None] | None = None) -> None:
        self.port = port
        self.emails: list[ReceivedEmail] = []
        self._on_email = on_email

    def get_emails(self, recipient: str) -> list[ReceivedEmail]:
        return [received for received in self.emails if received.recipient == recipient]

    @contextmanager
    def serve_smtp(self) -> Iterator[None]:
        controller = Controller(
            self, LOOPBACK_HOST, self.port, server_hostname="localhost", ready_timeout=60
        )
        controller.start()
        try:
            yield
        finally:
            controller.stop()

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802  # aiosmtpd's hook name.
        content = envelope.original_content or b""
        message = email.message_from_bytes(content, policy=email.policy.default)
        received = ReceivedEmail(
            recipient=envelope.rcpt_tos[0],
            subject=str(message["Subject"]),
            text=_get_body(message, "plain"),
            html=_get_body(message, "html"),
            message=message,
        )
        self.emails.append(received)
        if self._on_email:
            self._on_email(received)
        return "250 OK"


def _get_body(message: EmailMessage, subtype: str) -> str:
    part = message.get_body([subtype])
    return part.get_content() if part else ""
