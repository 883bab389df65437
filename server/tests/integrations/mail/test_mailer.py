import smtplib

import pytest
from sqlalchemy import func, select

from fanfold.core.outbox import OutboxMessage, process_outbox
from fanfold.integrations.mail.email import Email, EmailAttachment, EmailButton
from fanfold.integrations.mail.mailer import Mailer
from fanfold.settings import get_settings
from tests.support.background import run_task

MARKUP = '"><script>Tom & Jerry</script>'


@pytest.fixture
def send_email(session, inbox):
    def deliver_email(security="none", **overrides):
        settings = get_settings()
        mailer = Mailer(settings.smtp.model_copy(update={"security": security}), settings.company)
        defaults = {"subject": "Subject", "heading": "Heading", "paragraphs": ["Paragraph"]}
        mailer.send_email("ada@example.com", Email(**defaults | overrides))
        return inbox.get_emails("ada@example.com")[0]

    return deliver_email


def build_rcpt_hook(reply):
    async def refuse_recipient(_server, _session, _envelope, _address, _options):
        return reply

    return refuse_recipient


@pytest.mark.parametrize(
    "content",
    [
        {"subject": MARKUP},
        {"heading": MARKUP},
        {"paragraphs": [MARKUP]},
        {"rows": [(MARKUP, MARKUP)]},
        {"button": EmailButton(MARKUP, MARKUP)},
    ],
)
def test_html_part_escapes_markup(send_email, content):
    html = send_email(**content).html

    assert "&lt;script&gt;Tom &amp; Jerry" in html
    assert "<script>" not in html


def test_text_part_is_not_escaped(send_email):
    assert MARKUP in send_email(paragraphs=[MARKUP]).text


def test_line_break_in_the_subject_adds_no_header(send_email):
    received = send_email(subject="Hello\r\nBcc: eve@example.com")

    assert received.subject == "Hello Bcc: eve@example.com"


def test_encoded_word_in_the_subject_adds_no_header(send_email):
    received = send_email(subject="=?utf-8?q?Hello=0D=0ABcc:_eve@example.com?=")

    assert "Bcc" not in received.message


def test_long_non_ascii_subject_round_trips(send_email):
    subject = "Łukasz Żółć 王小明 🎉 " * 6 + "shipped"

    assert send_email(subject=subject).subject == subject


def test_sender_is_the_platform(send_email):
    message = send_email().message

    assert message["From"] == "Fanfold <hello@example.com>"
    assert message["Reply-To"] == "support@example.com"


def test_long_unsubscribe_url_is_sent_without_encoding(send_email):
    url = "https://fanfold.example/unsubscribe/" + "a" * 150

    raw_headers = dict(send_email(unsubscribe_url=url).message.raw_items())

    assert raw_headers["List-Unsubscribe"].strip() == f"<{url}>"
    assert raw_headers["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"


def test_attachment_round_trips(send_email):
    attachment = EmailAttachment("invoice.pdf", "application/pdf", b"%PDF\x00\xff")

    [part] = send_email(attachments=[attachment]).message.iter_attachments()

    assert (part.get_filename(), part.get_content()) == ("invoice.pdf", b"%PDF\x00\xff")


def test_paragraph_longer_than_the_smtp_line_limit_is_delivered(send_email):
    paragraph = "王" * 1000

    assert paragraph in send_email(paragraphs=[paragraph]).text


def test_starttls_does_not_fall_back_to_plaintext(send_email):
    with pytest.raises(smtplib.SMTPNotSupportedError):
        send_email(security="starttls")


@pytest.mark.parametrize(
    ("reply", "expected_retry_count"),
    [
        ("550 5.1.1 User unknown", 0),
        ("550 5.1.10 Domain accepts no mail", 0),
        ("550 5.2.1 Mailbox disabled", 0),
        ("450 4.1.1 User lookup failed", 1),
        ("553 5.1.8 Sender domain not found", 1),
        ("554 5.7.1 Relay access denied", 1),
    ],
)
def test_refused_email_is_retried_unless_the_mailbox_does_not_exist(
    session, guest_client, inbox, monkeypatch, reply, expected_retry_count
):
    monkeypatch.setattr(inbox, "handle_RCPT", build_rcpt_hook(reply), raising=False)
    guest_client.post("/auth/login", json={"email": "ada@example.com"})

    run_task(session, process_outbox)

    assert session.scalar(select(func.count(OutboxMessage.last_error))) == expected_retry_count
