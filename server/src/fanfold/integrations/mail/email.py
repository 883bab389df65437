"""The content of an email. One pair of templates renders it as text and as HTML."""

from collections.abc import Sequence
from dataclasses import dataclass


@dataclass(frozen=True)
class EmailButton:
    label: str
    url: str


@dataclass(frozen=True)
class EmailAttachment:
    file_name: str
    content_type: str
    content: bytes


@dataclass(frozen=True, kw_only=True)
class Email:
    subject: str
    heading: str
    paragraphs: Sequence[str]
    # Printed in large type below the paragraphs.
    code: str | None = None
    # (label, value) pairs, printed as a table.
    rows: Sequence[tuple[str, str]] = ()
    button: EmailButton | None = None
    attachments: Sequence[EmailAttachment] = ()
    # Must accept the one-click POST of RFC 8058.
    unsubscribe_url: str | None = None
