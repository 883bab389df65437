"""JSON logs, with one line and one id per request and no personal data."""

import logging
import smtplib
import time
import traceback
from uuid import uuid4

import psycopg
import structlog
from flask import Flask, Response, g, request
from pydantic import ValidationError
from structlog.typing import ExcInfo, Processor

# The messages of these exceptions quote values, such as a row or a recipient.
REDACTED_ERROR_TYPES = (
    psycopg.DataError,
    smtplib.SMTPRecipientsRefused,
    smtplib.SMTPDataError,
    ValidationError,
)

logger = structlog.get_logger()


def configure_logging() -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception),
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )
    library_handler = logging.StreamHandler()
    library_handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors)
    )
    logging.basicConfig(handlers=[library_handler], level=logging.WARNING)


def format_exception(exc_info: ExcInfo) -> str:
    """Return the traceback without the personal data that libraries put in their messages."""
    text = "".join(traceback.format_exception(*exc_info))
    error: BaseException | None = exc_info[1]
    while error is not None:
        if isinstance(error, psycopg.IntegrityError) and error.diag.message_detail:
            text = text.replace(error.diag.message_detail, "[redacted]")
        elif isinstance(error, REDACTED_ERROR_TYPES):
            text = text.replace(str(error), "[redacted]")
        error = error.__cause__ or error.__context__
    return text


def register_request_logging(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_log_request)


def _start_request() -> None:
    g.request_id = uuid4().hex
    g.request_start_time = time.perf_counter()
    structlog.contextvars.bind_contextvars(request_id=g.request_id)


def _log_request(response: Response) -> Response:
    response.headers["X-Request-Id"] = g.request_id
    logger.info(
        "request",
        method=request.method,
        # The rule, because a path or query string can hold a token or a search term.
        route=request.url_rule.rule if request.url_rule else None,
        status=response.status_code,
        duration_ms=round((time.perf_counter() - g.request_start_time) * 1000, 1),
    )
    return response
