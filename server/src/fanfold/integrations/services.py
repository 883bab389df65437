"""The clients of everything outside the process, other than PostgreSQL and Redis."""

from dataclasses import dataclass

from flask import current_app

from fanfold.integrations.mail.mailer import Mailer
from fanfold.integrations.paypal.client import PayPalClient
from fanfold.integrations.rates.provider import RateProvider
from fanfold.integrations.rates.table_provider import TableRateProvider
from fanfold.integrations.storage import FileStore, create_file_store
from fanfold.settings import Settings


@dataclass(frozen=True)
class Services:
    file_store: FileStore
    mailer: Mailer
    paypal: PayPalClient
    rate_provider: RateProvider


def create_services(settings: Settings) -> Services:
    return Services(
        file_store=create_file_store(settings.storage),
        mailer=Mailer(settings.smtp, settings.company),
        paypal=PayPalClient(settings.paypal),
        rate_provider=TableRateProvider(settings.rate_table_directory),
    )


def get_services() -> Services:
    services: Services = current_app.extensions["services"]
    return services
