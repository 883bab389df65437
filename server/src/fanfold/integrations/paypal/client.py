import httpx

from fanfold.settings import PayPalSettings


class PayPalClient:
    """HTTP client of PayPal's REST API."""

    def __init__(self, settings: PayPalSettings) -> None:
        self._http = httpx.Client(base_url=settings.api_url, timeout=settings.timeout_seconds)
