"""Configuration, read from the environment. `SMTP__HOST` sets `settings.smtp.host`."""

from decimal import Decimal
from pathlib import Path
from typing import Annotated, Literal
from zoneinfo import ZoneInfo

import limits
from cryptography.fernet import Fernet
from flask import current_app
from pydantic import (
    AfterValidator,
    BaseModel,
    DirectoryPath,
    Field,
    SecretStr,
    ValidationError,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict, SettingsError
from schwifty import BIC, IBAN

from fanfold.core.addresses import Address

BaseUrl = Annotated[str, Field(pattern=r"^https?://"), AfterValidator(lambda url: url.rstrip("/"))]
Percentage = Annotated[Decimal, Field(ge=0, le=100)]


class CompanySettings(BaseModel):
    """The platform company, which is the seller of record and the sender of every parcel."""

    legal_address: Address
    warehouse_address: Address
    vat_id: str
    support_email: str
    # Sets the dates on documents, and therefore the boundaries of a VAT quarter.
    time_zone: ZoneInfo = ZoneInfo("Europe/Berlin")


class SmtpSettings(BaseModel):
    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender_email: str


class PayPalSettings(BaseModel):
    api_url: BaseUrl = "https://api-m.paypal.com"
    web_url: BaseUrl = "https://www.paypal.com"
    client_id: Annotated[str, Field(min_length=1)]
    client_secret: Annotated[SecretStr, Field(min_length=1)]
    webhook_id: Annotated[str, Field(min_length=1)]
    timeout_seconds: float = 8


class SepaSettings(BaseModel):
    creditor_id: str
    iban: IBAN
    bic: BIC
    # Replaces the built-in wording with the one that the bank approved.
    mandate_text: str | None = None


class StorageSettings(BaseModel):
    """Files go to `s3_bucket` if it is set, and otherwise to `directory`."""

    directory: Path = Path("/var/lib/fanfold")
    s3_bucket: str | None = None
    s3_endpoint_url: BaseUrl | None = None


class LinkSettings(BaseModel):
    terms_url: str
    privacy_url: str
    support_url: str
    app_store_url: str | None = None
    play_store_url: str | None = None
    apple_team_id: str | None = None
    android_certificate_fingerprints: list[str] = []


class RateLimitSettings(BaseModel):
    """Limits in Flask-Limiter's notation, per account or, before sign-in, per IP address."""

    codes: str = "60/hour"
    orders: str = "60/hour"
    unknown_discount_codes: str = "30/hour"
    uploads: str = "200/hour"
    messages: str = "30/minute"
    abuse_reports: str = "20/hour"
    account_exports: str = "10/hour"
    views: str = "300/minute"

    @field_validator("*")
    @classmethod
    def check_notation(cls, limit: str) -> str:
        # Flask-Limiter would ignore an invalid limit and leave its routes unlimited.
        try:
            limits.parse_many(limit)
        except ValueError:
            raise ValueError('expected a limit such as "60/hour"') from None
        return limit


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_nested_delimiter="__", hide_input_in_errors=True)

    public_url: BaseUrl
    database_url: Annotated[str, Field(pattern=r"^postgres[\w+]*://")]
    redis_url: str
    redis_key_prefix: str = "fanfold"
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    # Fernet keys. The first encrypts, and all of them decrypt.
    encryption_keys: Annotated[tuple[SecretStr, ...], Field(min_length=1)]
    trusted_proxy_count: Annotated[int, Field(ge=0)] = 0
    # Without it, every carrier webhook is refused.
    carrier_webhook_secret: SecretStr | None = None

    basic_fee_percent: Percentage = Decimal(0)
    premium_fee_percent: Percentage = Decimal(10)
    return_window_days: Annotated[int, Field(ge=0)] = 14
    rate_table_directory: DirectoryPath | None = None

    company: CompanySettings
    links: LinkSettings
    smtp: SmtpSettings
    paypal: PayPalSettings
    sepa: SepaSettings | None = None
    storage: StorageSettings = StorageSettings()
    rate_limits: RateLimitSettings = RateLimitSettings()

    @field_validator("encryption_keys")
    @classmethod
    def check_key_format(cls, keys: tuple[SecretStr, ...]) -> tuple[SecretStr, ...]:
        for key in keys:
            Fernet(key.get_secret_value())
        return keys


def load_settings() -> Settings:
    """Read the environment, or exit with a message that names each invalid variable."""
    try:
        return Settings()
    except SettingsError as error:
        raise SystemExit(f"Invalid JSON in an environment variable: {error}") from None
    except ValidationError as error:
        lines = [
            f"  {'__'.join(map(str, details['loc'])).upper()}: {details['msg']}"
            for details in error.errors()
        ]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
