"""Dates on the platform company's documents."""

from datetime import date, datetime

from babel.dates import format_date

from fanfold.settings import get_settings


def get_company_date(timestamp: datetime) -> date:
    return timestamp.astimezone(get_settings().company.time_zone).date()


def format_document_date(day: date) -> str:
    return format_date(day, "d MMM y", locale="en")
