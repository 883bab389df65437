"""Configuration, read from the environment. `SMTP__HOST` sets `settings.smtp.host`."""

from decimal import Decimal
from pathlib import Path
from typing import Annotated, Literal
from zoneinfo import ZoneInfo

from flask import current_app
from pydantic import AfterValidator, BaseModel, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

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
    client_id: str
    client_secret: SecretStr
    webhook_id: str
    timeout_seconds: float = 8


class SepaSettings(BaseModel):
    creditor_id: str
    iban: str
    bic: str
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
    uploads: str = "200/hour"
    messages: str = "30/minute"
    abuse_reports: str = "20/hour"
    views: str = "300/minute"


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_nested_delimiter="__", hide_input_in_errors=True)

    public_url: BaseUrl
    database_url: str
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
    rate_table_directory: Path | None = None

    company: CompanySettings
    links: LinkSettings
    smtp: SmtpSettings
    paypal: PayPalSettings
    sepa: SepaSettings | None = None
    storage: StorageSettings = StorageSettings()
    rate_limits: RateLimitSettings = RateLimitSettings()


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
