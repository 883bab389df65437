"""The settings of a development or test server. None of these values is secret."""

import json
import os
from dataclasses import dataclass
from pathlib import Path

from sqlalchemy import make_url

from fanfold.integrations.rates.table_provider import BUNDLED_TABLE_DIRECTORY
from fanfold.settings import Settings

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql://localhost/fanfold")
REDIS_URL = os.environ.get("REDIS_URL", "redis://localhost")

COMPANY_IBAN = "DE02120300000000202051"
COMPANY_ADDRESS = {
    "name": "Fanfold GmbH",
    "line1": "Musterstraße 1",
    "line2": "",
    "city": "Berlin",
    "region": "",
    "postal_code": "10115",
    "country": "DE",
}
WAREHOUSE_ADDRESS = COMPANY_ADDRESS | {
    "line1": "Lagerweg 8",
    "city": "Leipzig",
    "postal_code": "04356",
}


@dataclass(frozen=True, kw_only=True)
class LocalEnvironment:
    database_url: str = DATABASE_URL
    public_url: str = "http://localhost:8000"
    paypal_url: str = "http://localhost:8001"
    smtp_port: int = 8003
    data_directory: Path = Path(__file__).parents[1] / ".data"
    rate_table_directory: Path = BUNDLED_TABLE_DIRECTORY

    def build_settings(self) -> Settings:
        return Settings.model_validate(self._get_setting_values())

    def build_variables(self) -> dict[str, str]:
        """Return the environment variables from which a child process reads the same settings."""
        return {
            name.upper(): value if isinstance(value, str) else json.dumps(value)
            for name, value in self._get_setting_values().items()
        }

    def _get_setting_values(self) -> dict[str, object]:
        return {
            "public_url": self.public_url,
            "database_url": self.database_url,
            "redis_url": REDIS_URL,
            "redis_key_prefix": make_url(self.database_url).database,
            "secret_key": "development-secret-key-development-secret-key",
            "encryption_keys": ["ZGV2ZWxvcG1lbnQtZW5jcnlwdGlvbi1rZXktMDAwMDA="],
            "company": {
                "legal_address": COMPANY_ADDRESS,
                "warehouse_address": WAREHOUSE_ADDRESS,
                "vat_id": "DE123456789",
                "support_email": "support@example.com",
            },
            "links": {
                "terms_url": "https://example.com/terms",
                "privacy_url": "https://example.com/privacy",
                "support_url": "https://example.com/support",
                "app_store_url": "https://example.com/app-store",
                "play_store_url": "https://example.com/play-store",
            },
            "smtp": {
                "host": "127.0.0.1",
                "port": self.smtp_port,
                "security": "none",
                "sender_email": "hello@example.com",
            },
            "paypal": {
                "api_url": self.paypal_url,
                "web_url": self.paypal_url,
                "client_id": "development-client-id",
                "client_secret": "development-client-secret",
                "webhook_id": "DEVELOPMENTWEBHOOK",
            },
            "sepa": {
                "creditor_id": "DE98ZZZ09999999999",
                "iban": COMPANY_IBAN,
                "bic": "BYLADEM1001",
            },
            "rate_table_directory": str(self.rate_table_directory),
            "carrier_webhook_secret": "development-carrier-secret",
            "storage": {"directory": str(self.data_directory / "files")},
            # Every local client has the same IP address.
            "rate_limits": {"codes": "10000/hour"},
        }
